import { partyOpeningBalance } from '@nameplate/common/schemas/accounts';
import { api } from '../../../api/client';
import { Card } from '../../../components/Card';
import { Text } from '../../../components/Text';
import { FormScreen } from '../../../components/forms/FormScreen';
import { ChoiceField, MoneyField } from '../../../components/forms/fields';
import {
  DateAndNote,
  StoreField,
  useActiveStores,
  useVoucherForm,
} from './fields';

const sides = (positive, negative) => [
  { label: positive, value: false },
  { label: negative, value: true },
];
const SIDES = {
  account: sides('In the account', 'Overdrawn'),
  customer: sides('They owe us', 'They are in credit'),
  supplier: sides('We owe them', 'We are in credit'),
};

/** For an `account` or a `party`. */
export function OpeningBalanceFormScreen({ route }) {
  const { account, party } = route.params;
  const { stores } = useActiveStores();
  const form = useVoucherForm(partyOpeningBalance, {
    amount: '',
    isNegative: false,
    storeId: account?.storeId ?? stores[0]?.id,
  });
  const path = party ? `/parties/${party.id}` : `/accounts/${account.id}`;
  return (
    <FormScreen
      title="Opening balance"
      form={form}
      save={values => api.post(`${path}/opening-balance`, values)}
      done="Opening balance recorded"
    >
      <Card title={(party ?? account).name}>
        <Text variant="note">
          The balance from before you used Nameplate. It is entered once, and is
          not profit.
        </Text>
        <ChoiceField
          form={form}
          name="isNegative"
          options={SIDES[party?.type ?? 'account']}
        />
        <MoneyField form={form} name="amount" label="Amount" />
        {party && <StoreField form={form} />}
      </Card>
      <DateAndNote
        form={form}
        dateHint={party && 'A debt ages from this day.'}
      />
    </FormScreen>
  );
}
