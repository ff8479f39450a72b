import { isPositive, negate } from '@nameplate/common/money';
import { AmountRow } from '../../../components/AmountRow';
import { useFormat } from '../../../utils/useFormat';

/** A line of a sum that is left out when there is nothing to it. */
export function SumRow({ amount, isDeducted, ...row }) {
  const format = useFormat();
  if (!isPositive(amount)) return null;
  return (
    <AmountRow
      {...row}
      value={format.money(isDeducted ? negate(amount) : amount)}
    />
  );
}
