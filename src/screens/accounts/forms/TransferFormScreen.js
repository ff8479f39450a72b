import { newTransfer } from '@nameplate/common/schemas/accounts';
import { useNavigation } from '@react-navigation/native';
import Wallet from 'lucide-react-native/icons/wallet';
import { api } from '../../../api/client';
import { useRecord } from '../../../api/queries';
import { Card } from '../../../components/Card';
import { Screen } from '../../../components/Screen';
import { EmptyState } from '../../../components/States';
import { FormLoader } from '../../../components/forms/FormLoader';
import { FormScreen } from '../../../components/forms/FormScreen';
import { MoneyField } from '../../../components/forms/fields';
import {
  AccountField,
  DateAndNote,
  useActiveStores,
  useVoucherForm,
} from './fields';

const TITLE = 'Transfer money';

function TransferForm({ destinations, start }) {
  const { accounts } = useActiveStores();
  const firstOf = storeId =>
    destinations.find(account => account.storeId === storeId)?.id;
  const form = useVoucherForm(newTransfer, {
    fromAccountId:
      start.fromAccountId ?? firstOf(start.fromStoreId) ?? accounts[0]?.id,
    toAccountId: firstOf(start.toStoreId),
    amount: start.amount ?? '',
  });
  return (
    <FormScreen
      title={TITLE}
      form={form}
      save={values => api.post('/accounts/transfers', values)}
      saveLabel="Transfer"
      done="Transfer recorded"
    >
      <Card>
        <MoneyField form={form} name="amount" label="Amount" />
        <AccountField
          form={form}
          name="fromAccountId"
          label="From"
          accounts={accounts}
        />
        <AccountField
          form={form}
          name="toAccountId"
          label="To"
          hint="Money sent to another store counts against what is owed to it."
          accounts={destinations}
        />
      </Card>
      <DateAndNote form={form} />
    </FormScreen>
  );
}

function OnlyOneAccount() {
  const { replace } = useNavigation();
  return (
    <Screen title={TITLE}>
      <EmptyState
        icon={Wallet}
        title="There is only one account"
        message="A transfer moves money from one account to another."
        action={{
          label: 'Add an account',
          onPress: () => replace('AccountForm'),
        }}
      />
    </Screen>
  );
}

export function TransferFormScreen({ route }) {
  return (
    <FormLoader title={TITLE} query={useRecord('/accounts/destinations')}>
      {({ items }) =>
        items.length > 1 ? (
          <TransferForm destinations={items} start={route.params} />
        ) : (
          <OnlyOneAccount />
        )
      }
    </FormLoader>
  );
}
