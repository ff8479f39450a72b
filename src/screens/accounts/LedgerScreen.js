import ArrowLeftRight from 'lucide-react-native/icons/arrow-left-right';
import Flag from 'lucide-react-native/icons/flag';
import Pencil from 'lucide-react-native/icons/pencil';
import { useList, useRecord } from '../../api/queries';
import { Button } from '../../components/Button';
import { FigureCard } from '../../components/FigureCard';
import { Row } from '../../components/Layout';
import { Screen } from '../../components/Screen';
import { EntryList } from './EntryList';

function Balance({ account, navigate }) {
  return (
    <FigureCard
      label={`Balance at ${account.storeName}`}
      amount={account.balance}
    >
      <Row>
        <Button
          fill
          kind="soft"
          icon={ArrowLeftRight}
          label="Transfer"
          onPress={() =>
            navigate('TransferForm', { fromAccountId: account.id })
          }
        />
        <Button
          fill
          kind="soft"
          icon={Flag}
          label="Opening balance"
          onPress={() => navigate('OpeningBalanceForm', { account })}
        />
      </Row>
    </FigureCard>
  );
}

export function LedgerScreen({ route, navigation: { navigate } }) {
  const path = `/accounts/${route.params.id}`;
  const { data: account } = useRecord(path);
  const entries = useList(`${path}/ledger`);
  return (
    <Screen
      title={account?.name ?? 'Account'}
      action={
        account && {
          icon: Pencil,
          label: 'Rename',
          onPress: () => navigate('AccountForm', { account }),
        }
      }
    >
      <EntryList
        query={entries}
        header={account && <Balance account={account} navigate={navigate} />}
        empty={{
          title: 'No money has moved yet',
          message:
            'If the account already holds some, enter its opening balance.',
        }}
      />
    </Screen>
  );
}
