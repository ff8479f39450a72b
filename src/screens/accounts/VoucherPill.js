import { VOUCHER_KINDS } from '@nameplate/common/accounts';
import { Pill } from '../../components/Pill';

const TONES = {
  receipt: 'good',
  income: 'good',
  payment: 'waiting',
  expense: 'waiting',
};

export function VoucherPill({ voucher: { kind, reversedAt } }) {
  if (reversedAt) return <Pill tone="bad" label="Reversed" />;
  return <Pill tone={TONES[kind]} label={VOUCHER_KINDS[kind].label} />;
}
