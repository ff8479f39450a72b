import { MAX_PAYMENT_PARTS } from '@nameplate/common/schemas/accounts';
import Plus from 'lucide-react-native/icons/plus';
import X from 'lucide-react-native/icons/x';
import { useFieldArray } from 'react-hook-form';
import { Button } from '../../../components/Button';
import { Column, Row } from '../../../components/Layout';
import { MoneyField } from '../../../components/forms/fields';
import { AccountField } from './fields';

/** An amount and an account, or several such pairs. */
export function PaymentParts({ form, accounts, accountLabel }) {
  const { fields, append, remove } = useFieldArray({
    control: form.control,
    name: 'parts',
  });
  const usedIds = form.watch('parts').map(part => part.accountId);
  const unused = accounts.find(account => !usedIds.includes(account.id));
  const numbered = (label, index) =>
    index > 0 ? `${label} ${index + 1}` : label;

  return (
    <>
      {fields.map((field, index) => (
        <Row key={field.id} align="flex-start">
          <MoneyField
            fill
            form={form}
            name={`parts.${index}.amount`}
            label={numbered('Amount', index)}
          />
          <Column fill>
            <AccountField
              form={form}
              name={`parts.${index}.accountId`}
              label={numbered(accountLabel, index)}
              accounts={accounts}
            />
          </Column>
        </Row>
      ))}
      {accounts.length > 1 && (
        <Row>
          {unused && fields.length < MAX_PAYMENT_PARTS && (
            <Button
              fill
              kind="soft"
              icon={Plus}
              label="Another account"
              onPress={() => append({ accountId: unused.id, amount: '' })}
            />
          )}
          {fields.length > 1 && (
            <Button
              fill
              kind="soft"
              icon={X}
              label="Remove last"
              onPress={() => remove(fields.length - 1)}
            />
          )}
        </Row>
      )}
    </>
  );
}
