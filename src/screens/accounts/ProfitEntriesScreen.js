import { PROFIT_FIGURES } from '@nameplate/common/accounts';
import { sumOf } from '@nameplate/common/money';
import { formatPeriod } from '@nameplate/common/periods';
import { useList, useRecord } from '../../api/queries';
import { FigureCard } from '../../components/FigureCard';
import { Screen } from '../../components/Screen';
import { EntryList } from './EntryList';

function amountIn(profit, figure, category) {
  if (!category) return profit[figure];
  const isWanted = row => row.figure === figure && row.category === category;
  return sumOf(profit.categories.filter(isWanted), 'amount');
}

export function ProfitEntriesScreen({ route }) {
  const { figure, category, ...scope } = route.params;
  const { data: profit } = useRecord('/profit', scope);
  const entries = useList('/profit/entries', route.params);
  return (
    <Screen title={category ?? PROFIT_FIGURES[figure]}>
      <EntryList
        query={entries}
        header={
          profit && (
            <FigureCard
              label={formatPeriod(scope)}
              amount={amountIn(profit, figure, category)}
            />
          )
        }
      />
    </Screen>
  );
}
