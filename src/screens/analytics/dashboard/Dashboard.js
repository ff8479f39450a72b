import { formatPeriod } from '@nameplate/common/periods';
import ChartLine from 'lucide-react-native/icons/chart-line';
import { FigureCard } from '../../../components/FigureCard';
import { SectionTitle } from '../../../components/SectionTitle';
import { Text } from '../../../components/Text';
import { NoSalesYet } from '../../../components/ai/NoSalesYet';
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

function SalesCard({ dashboard }) {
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
      {running.length > 1 && (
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

function Breakdowns({ dashboard }) {
  const shown = BREAKDOWNS.filter(
    ([field]) => field !== 'stores' || dashboard.stores.length > 1,
  );
  return (
    <>
      <SectionTitle>Where sales came from</SectionTitle>
      {shown.map(([field, title], index) => (
        <Ranking
          key={field}
          title={title}
          groups={dashboard[field]}
          color={chartColors[index]}
        />
      ))}
    </>
  );
}

export function Dashboard({ dashboard }) {
  const hasSales = dashboard.stores.length > 0;
  return (
    <>
      {hasSales ? (
        <SalesCard dashboard={dashboard} />
      ) : (
        <NoSalesYet
          icon={ChartLine}
          title="No sales in these dates"
          message="Charts appear here as soon as a sale is posted."
        />
      )}
      <KeyFigures dashboard={dashboard} />
      <BestSellers products={dashboard.bestSellers} />
      {hasSales && <Breakdowns dashboard={dashboard} />}
    </>
  );
}
