import { currencySymbol } from '@nameplate/common/currencies';
import { useSession } from '../../store/session';
import { TextBox } from './TextBox';

/** A TextBox with the company's currency sign and a keypad for amounts. */
export function MoneyBox(props) {
  const { currency } = useSession(session => session.company);
  return (
    <TextBox
      prefix={currencySymbol(currency)}
      inputMode="decimal"
      selectTextOnFocus
      {...props}
    />
  );
}
