import { currencySymbol } from '@nameplate/common/currencies';
import { ZERO, isZero } from '@nameplate/common/money';
import { amount as amountField } from '@nameplate/common/schemas/fields';
import { useState } from 'react';
import { Dropdown } from '../../../components/Dropdown';
import { FieldFrame } from '../../../components/forms/FieldFrame';
import { TextBox } from '../../../components/forms/TextBox';
import { useSession } from '../../../store/session';

// Some keypads have a comma where others have the point.
const readAmount = text =>
  /^[.,]?$/.test(text)
    ? ZERO
    : amountField.safeParse(text.replace(',', '.')).data;

/** Takes only what makes an amount, so that the totals can follow every key. */
export function AmountBox({ value, onChange, ...box }) {
  const { currency } = useSession(session => session.company);
  const [typed, setTyped] = useState(null);
  const isBeingTyped = typed !== null && readAmount(typed) === value;
  const resting = isZero(value) ? '' : value;

  function type(text) {
    const amount = readAmount(text);
    if (!amount) return;
    setTyped(text);
    onChange(amount);
  }

  return (
    <TextBox
      prefix={currencySymbol(currency)}
      placeholder={ZERO}
      inputMode="decimal"
      selectTextOnFocus
      value={isBeingTyped ? typed : resting}
      onChangeText={type}
      onBlur={() => setTyped(null)}
      {...box}
    />
  );
}

export function SelectBox({ label, hint, error, fill, ...dropdown }) {
  return (
    <FieldFrame label={label} hint={hint} error={error} fill={fill}>
      <Dropdown label={label} hasError={Boolean(error)} {...dropdown} />
    </FieldFrame>
  );
}
