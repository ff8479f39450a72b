import { groupBy } from '@nameplate/common/lists';
import { isNegative, sumOf } from '@nameplate/common/money';
import { countOf } from '@nameplate/common/text';
import { useNavigation } from '@react-navigation/native';
import Plus from 'lucide-react-native/icons/plus';
import Store from 'lucide-react-native/icons/store';
import Wallet from 'lucide-react-native/icons/wallet';
import { useRecord } from '../../../api/queries';
import { Button } from '../../../components/Button';
import { FigureCard } from '../../../components/FigureCard';
import { ListRow, RowCard } from '../../../components/ListRow';
import { Page } from '../../../components/Page';
import { SectionTitle } from '../../../components/SectionTitle';
import { Loaded } from '../../../components/States';
import { useFormat } from '../../../utils/useFormat';

function StoreAccounts({ accounts, navigate }) {
  const format = useFormat();
  return (
    <>
      <SectionTitle>{accounts[0].storeName}</SectionTitle>
      <RowCard>
        {accounts.map(({ id, name, balance }) => (
          <ListRow
            key={id}
            icon={Wallet}
            title={name}
            value={format.money(balance)}
            tone={isNegative(balance) && 'bad'}
            onPress={() => navigate('Ledger', { id })}
          />
        ))}
      </RowCard>
    </>
  );
}

function StoreDebts({ debts, navigate }) {
  const format = useFormat();
  if (debts.length === 0) return null;
  return (
    <>
      <SectionTitle>Between stores</SectionTitle>
      <RowCard>
        {debts.map(({ debtorId, creditorId, ...debt }) => (
          <ListRow
            key={debtorId + creditorId}
            icon={Store}
            title={debt.debtorName}
            note={`owes ${debt.creditorName}`}
            value={format.money(debt.amount)}
            onPress={() => navigate('StoreDebt', { debtorId, creditorId })}
          />
        ))}
      </RowCard>
    </>
  );
}

export function CashTab({ storeId }) {
  const { navigate } = useNavigation();
  const accounts = useRecord('/accounts', { storeId });
  const debts = useRecord('/store-debts', { storeId });
  return (
    <Page onRefresh={() => Promise.all([accounts.refetch(), debts.refetch()])}>
      <Loaded query={accounts}>
        {({ items }) => (
          <>
            <FigureCard
              label={`Held in ${countOf(items.length, 'account')}`}
              amount={sumOf(items, 'balance')}
            >
              <Button
                kind="soft"
                icon={Plus}
                label="Add an account"
                onPress={() => navigate('AccountForm')}
              />
            </FigureCard>
            {[...groupBy(items, account => account.storeId)].map(
              ([id, own]) => (
                <StoreAccounts key={id} accounts={own} navigate={navigate} />
              ),
            )}
            <Loaded query={debts}>
              {page => <StoreDebts debts={page.items} navigate={navigate} />}
            </Loaded>
          </>
        )}
      </Loaded>
    </Page>
  );
}
