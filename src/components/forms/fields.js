// Controls bound to a form from useSchemaForm. Each takes that `form` and a field `name`.
import { currencySymbol } from '@nameplate/common/currencies';
import { useController } from 'react-hook-form';
import { useSession } from '../../store/session';
import { ChoiceChips } from '../Chips';
import { Dropdown } from '../Dropdown';
import { DateBox } from './DateBox';
import { FieldFrame } from './FieldFrame';
import { SwitchRow } from './SwitchRow';
import { TextBox } from './TextBox';

export function useField(form, name) {
  const { field, fieldState } = useController({ control: form.control, name });
  return {
    value: field.value,
    onChange: field.onChange,
    error: fieldState.error?.message,
    input: { ref: field.ref, onBlur: field.onBlur },
  };
}

export function TextField({ form, name, parse = text => text, ...box }) {
  const { value, onChange, error, input } = useField(form, name);
  return (
    <TextBox
      {...input}
      value={String(value ?? '')}
      onChangeText={text => onChange(parse(text))}
      error={error}
      {...box}
    />
  );
}

export function MoneyField(props) {
  const { currency } = useSession(session => session.company);
  return (
    <TextField
      prefix={currencySymbol(currency)}
      inputMode="decimal"
      selectTextOnFocus
      {...props}
    />
  );
}

// Anything else stays as typed, for the schema to refuse.
const asWholeNumber = text => (/^\d{1,15}$/.test(text) ? Number(text) : text);

export function NumberField(props) {
  return (
    <TextField
      inputMode="numeric"
      parse={asWholeNumber}
      selectTextOnFocus
      {...props}
    />
  );
}

export function SwitchField({ form, name, ...row }) {
  return <SwitchRow {...useField(form, name)} {...row} />;
}

export function DateField({ form, name, ...box }) {
  return <DateBox {...useField(form, name)} {...box} />;
}

export function SelectField({ form, name, options, disabled, ...frame }) {
  const { value, onChange, error } = useField(form, name);
  return (
    <FieldFrame error={error} {...frame}>
      <Dropdown
        label={frame.label}
        options={options}
        value={value}
        onChange={onChange}
        hasError={Boolean(error)}
        disabled={disabled}
      />
    </FieldFrame>
  );
}

export function ChoiceField({ form, name, options, ...frame }) {
  const { value, onChange, error } = useField(form, name);
  return (
    <FieldFrame error={error} {...frame}>
      <ChoiceChips wrap options={options} value={value} onChange={onChange} />
    </FieldFrame>
  );
}
