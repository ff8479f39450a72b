import { PROFIT_FIGURES } from '@nameplate/common/accounts';
import { isNegative, isPositive, isZero } from '@nameplate/common/money';
import { formatPeriod, periodNamed } from '@nameplate/common/periods';
import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { useRecord } from '../../../api/queries';
import { AmountRow } from '../../../components/AmountRow';
import { FigureCard } from '../../../components/FigureCard';
import { Column } from '../../../components/Layout';
import { ListRow, RowCard } from '../../../components/ListRow';
import { Page } from '../../../components/Page';
import { PeriodPicker } from '../../../components/PeriodPicker';
import { SectionTitle } from '../../../components/SectionTitle';
import { Loaded } from '../../../components/States';
import { Text } from '../../../components/Text';
import { Bars } from '../../../components/charts/Bars';
import { space } from '../../../theme';
import { useFormat } from '../../../utils/useFormat';

const toneOf = profit => (isNegative(profit) ? 'bad' : 'good');

function Headline({ report: { profit, netSales, series }, period }) {
  const format = useFormat();
  const margin = [profit, netSales].every(isPositive) && (
    <Text tone="good">{format.percent(profit / netSales)} of net sales</Text>
  );
  return (
    <FigureCard label={`Profit, ${formatPeriod(period)}`} amount={profit}>
      {margin}
      {series.every(part => isZero(part.profit)) ? (
        <Text variant="note">
          Nothing was earned or spent. Try other dates.
        </Text>
      ) : (
        <Bars
          label={series
            .map(part => `${part.label} ${format.money(part.profit)}`)
            .join(', ')}
          points={series.map(part => ({
            label: part.label,
            value: Number(part.profit),
            isCurrent: part.to === format.today(),
          }))}
        />
      )}
    </FigureCard>
  );
}

function Figures({ report, scope }) {
  const { navigate } = useNavigation();
  const format = useFormat();
  const row = ({ figure, category, amount = report[figure] }) => (
    <ListRow
      key={figure + category}
      title={category ?? PROFIT_FIGURES[figure]}
      value={format.money(amount)}
      onPress={() => navigate('ProfitEntries', { ...scope, figure, category })}
    />
  );
  return (
    <>
      <RowCard>
        {Object.keys(PROFIT_FIGURES).map(figure => row({ figure }))}
        <Column style={styles.total}>
          <AmountRow
            isTotal
            label="Profit"
            value={format.money(report.profit)}
            tone={toneOf(report.profit)}
          />
        </Column>
      </RowCard>
      {report.categories.length > 0 && (
        <SectionTitle>Income and expenses</SectionTitle>
      )}
      <RowCard>{report.categories.map(row)}</RowCard>
    </>
  );
}

function ByStore({ stores, period }) {
  const { navigate } = useNavigation();
  const format = useFormat();
  return (
    <>
      <SectionTitle>By store</SectionTitle>
      <RowCard>
        {stores.map(({ storeId, name, netSales, profit }) => (
          <ListRow
            key={storeId}
            title={name}
            note={`Sales ${format.money(netSales)}`}
            value={format.money(profit)}
            tone={toneOf(profit)}
            onPress={() => navigate('StoreProfit', { storeId, name, period })}
          />
        ))}
      </RowCard>
      <SectionTitle>All stores together</SectionTitle>
    </>
  );
}

export function ProfitTab({ storeId, firstPeriod }) {
  const format = useFormat();
  const [period, setPeriod] = useState(
    firstPeriod ?? periodNamed('last30Days', format.today()),
  );
  const scope = { ...period, storeId };
  const query = useRecord('/profit', scope);
  return (
    <Page onRefresh={query.refetch}>
      <PeriodPicker value={period} onChange={setPeriod} />
      <Loaded query={query}>
        {report => (
          <>
            <Headline report={report} period={period} />
            {report.stores.length > 1 && (
              <ByStore stores={report.stores} period={period} />
            )}
            <Figures report={report} scope={scope} />
          </>
        )}
      </Loaded>
    </Page>
  );
}

const styles = StyleSheet.create({ total: { paddingVertical: space.md } });
