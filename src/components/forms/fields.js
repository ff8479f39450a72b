// Controls bound to a form from useSchemaForm. Each takes that `form` and a field `name`.
import { useState } from 'react';
import { useController } from 'react-hook-form';
import { plainAmount } from '../../utils/typedAmount';
import { ChoiceChips } from '../Chips';
import { DateBox } from './DateBox';
import { FieldFrame } from './FieldFrame';
import { MoneyBox } from './MoneyBox';
import { SelectBox } from './SelectBox';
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

/** The form gets the amount respelled, while the box keeps it as it was typed. */
export function MoneyField({ form, name, ...box }) {
  const { value, onChange, error, input } = useField(form, name);
  const [typed, setTyped] = useState('');

  function type(text) {
    setTyped(text);
    onChange(plainAmount(text));
  }

  return (
    <MoneyBox
      {...input}
      value={plainAmount(typed) === value ? typed : String(value ?? '')}
      onChangeText={type}
      error={error}
      {...box}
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

export function SelectField({ form, name, ...box }) {
  return <SelectBox {...useField(form, name)} {...box} />;
}

export function ChoiceField({ form, name, options, ...frame }) {
  const { value, onChange, error } = useField(form, name);
  return (
    <FieldFrame error={error} {...frame}>
      <ChoiceChips wrap options={options} value={value} onChange={onChange} />
    </FieldFrame>
  );
}
