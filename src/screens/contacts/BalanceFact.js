import { abs, isNegative, isZero } from '@nameplate/common/money';
import { Fact } from '../../components/Facts';
import { useFormat } from '../../utils/useFormat';

const LABELS = {
  customer: { owed: 'Owes us', ahead: 'Paid ahead' },
  supplier: { owed: 'We owe', ahead: 'Owes us' },
};

/** A party's balance, with words in place of a sign. */
export function BalanceFact({ party: { type, balance } }) {
  const format = useFormat();
  if (isZero(balance)) return <Fact label="Balance" value="Settled" />;
  const { owed, ahead } = LABELS[type];
  const look = isNegative(balance)
    ? { label: ahead, tone: 'good' }
    : { label: owed, tone: 'waiting' };
  return <Fact {...look} value={format.money(abs(balance))} />;
}
