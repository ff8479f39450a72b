import { useState } from 'react';
import { PickerBox } from '../../components/forms/PickerBox';
import { TextField, useField } from '../../components/forms/fields';
import { PartyPicker } from '../../components/pickers/PartyPicker';
import { useToggle } from '../../utils/useToggle';
import { fillIn } from './fillIn';

export function CustomerFields({ form, initialName }) {
  const picker = useToggle();
  const [name, setName] = useState(initialName);
  const { error } = useField(form, 'customerId');

  function choose(customer) {
    const { id: customerId, phone, address } = customer;
    setName(customer.name);
    fillIn(form, { customerId, phone, address });
  }

  return (
    <>
      <PickerBox
        label="Customer"
        text={name}
        error={error}
        onPress={picker.open}
      />
      <TextField form={form} name="phone" label="Phone" inputMode="tel" />
      <TextField form={form} name="address" label="Address" />
      <PartyPicker toggle={picker} onPick={choose} />
    </>
  );
}
