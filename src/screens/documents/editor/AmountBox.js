import { ZERO, isZero } from '@nameplate/common/money';
import { amount as amountField } from '@nameplate/common/schemas/fields';
import { useState } from 'react';
import { MoneyBox } from '../../../components/forms/MoneyBox';
import { plainAmount } from '../../../utils/typedAmount';

// An empty box, or one with only the point so far, is zero.
const readAmount = text =>
  amountField.safeParse(plainAmount(text).replace(/^\.?$/, '0'));

/**
 * Hands on an amount at every key, so that the totals follow. Text that is no amount
 * is marked, and the amount goes back to what it was before the typing began.
 */
export function AmountBox({ value, onChange, error, ...box }) {
  const [lastTyped, setTyped] = useState(null);
  const typed = lastTyped?.amount === value ? lastTyped : null;

  function type(text) {
    const before = typed?.before ?? value;
    const { data: amount = before, error: fault } = readAmount(text);
    setTyped({ text, amount, before, fault: fault?.issues[0].message });
    onChange(amount);
  }

  return (
    <MoneyBox
      placeholder={ZERO}
      value={typed?.text ?? (isZero(value) ? '' : value)}
      error={typed?.fault ?? error}
      onChangeText={type}
      onBlur={() => !typed?.fault && setTyped(null)}
      {...box}
    />
  );
}
