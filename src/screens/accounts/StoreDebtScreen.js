import { ZERO } from '@nameplate/common/money';
import { useList, useRecord } from '../../api/queries';
import { FigureCard } from '../../components/FigureCard';
import { Screen } from '../../components/Screen';
import { Text } from '../../components/Text';
import { useSession } from '../../store/session';
import { EntryList } from './EntryList';

export function StoreDebtScreen({ route, navigation: { navigate } }) {
  const user = useSession(session => session.user);
  const { data: debts } = useRecord('/store-debts');
  // A transfer made from here may clear the debt, or turn it round.
  const pair = Object.values(route.params);
  const debt = debts?.items.find(
    other => pair.includes(other.debtorId) && pair.includes(other.creditorId),
  );
  const { debtorId, creditorId, amount = ZERO } = debt ?? route.params;
  const entries = useList('/store-debts/entries', { debtorId, creditorId });
  const payOff = {
    label: 'Pay by transfer',
    onPress: () =>
      navigate('TransferForm', {
        fromStoreId: debtorId,
        toStoreId: creditorId,
        amount,
      }),
  };

  return (
    <Screen
      title="Between stores"
      primary={debt && user.storeIds.includes(debtorId) && payOff}
    >
      <EntryList
        isDebt
        query={entries}
        header={
          debts && (
            <FigureCard
              label={
                debt
                  ? `${debt.debtorName} owes ${debt.creditorName}`
                  : 'Settled'
              }
              amount={amount}
            >
              <Text variant="caption">
                Goods count at cost. A transfer of money pays the debt off.
              </Text>
            </FigureCard>
          )
        }
      />
    </Screen>
  );
}
