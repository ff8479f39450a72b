import { formatPeriod } from '@nameplate/common/periods';
import { useNavigation } from '@react-navigation/native';
import ChartLine from 'lucide-react-native/icons/chart-line';
import { FigureCard } from '../../../components/FigureCard';
import { SectionTitle } from '../../../components/SectionTitle';
import { EmptyState } from '../../../components/States';
import { Text } from '../../../components/Text';
import { Lines } from '../../../components/charts/Lines';
import { chartColors } from '../../../theme';
import { useFormat } from '../../../utils/useFormat';
import { BestSellers } from '../BestSellers';
import { Change } from '../Change';
import { Ranking } from '../Ranking';
import { KeyFigures } from './KeyFigures';

const BREAKDOWNS = Object.entries({
  categories: 'By category',
  channels: 'By channel',
  stores: 'By store',
  salespeople: 'By salesperson',
});

function SalesCard({ dashboard, hasChart }) {
  const { before, sales, running } = dashboard;
  const format = useFormat();
  return (
    <FigureCard
      label="Net sales"
      amount={sales.now}
      aside={<Change pair={sales} />}
    >
      <Text variant="caption">
        Against {format.shortMoney(sales.before)} for {formatPeriod(before)}
      </Text>
      {hasChart && (
        <Lines
          label={`Running total of sales, reaching ${format.money(sales.now)} against ${format.money(sales.before)}`}
          name="Running total"
          nameBefore="The period before"
          points={running.map(point => ({
            label: format.date(point.date, 'D MMM'),
            value: Number(point.now),
            before: Number(point.before),
          }))}
        />
      )}
    </FigureCard>
  );
}

export function Dashboard({ dashboard }) {
  const { navigate } = useNavigation();
  const hasSales = dashboard.stores.length > 0;
  return (
    <>
      <SalesCard
        dashboard={dashboard}
        hasChart={hasSales && dashboard.running.length > 1}
      />
      <KeyFigures dashboard={dashboard} />
      <BestSellers products={dashboard.bestSellers} />
      {hasSales ? (
        <>
          <SectionTitle>Where sales came from</SectionTitle>
          {BREAKDOWNS.map(([field, title], index) => (
            <Ranking
              key={field}
              title={title}
              groups={dashboard[field]}
              color={chartColors[index]}
            />
          ))}
        </>
      ) : (
        <EmptyState
          icon={ChartLine}
          title="No sales in these dates"
          message="Charts appear here as soon as a sale is posted."
          action={{
            label: 'New sale',
            onPress: () =>
              navigate('DocumentEditor', { start: { type: 'sale' } }),
          }}
        />
      )}
    </>
  );
}
