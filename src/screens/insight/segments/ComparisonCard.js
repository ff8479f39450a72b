import { Card } from '../../../components/Card';
import { Column } from '../../../components/Layout';
import { Pill } from '../../../components/Pill';
import { TableRow } from '../../../components/TableRow';
import { useInsightFormat } from '../useInsightFormat';

/** A segment's figures beside everyone's. */
export function ComparisonCard({ name, comparison: { segment, everyone } }) {
  const format = useInsightFormat();
  const rows = [
    ['Bought again', 'repeatPurchaseRate', format.percent],
    ['Typical gap', 'typicalGapDays', format.days],
    ['Average spend', 'averageSpend', format.wholeMoney],
    ['Chance of buying', 'chanceOfBuying', format.percent],
  ].filter(([, field]) => everyone[field] !== null);

  return (
    <Card
      title={name}
      aside={<Pill label={format.customers(segment.customers)} />}
    >
      <Column>
        <TableRow isHeader figures={['Segment', 'Everyone']} />
        {rows.map(([label, field, write]) => (
          <TableRow
            key={field}
            name={label}
            figures={[segment[field], everyone[field]].map(write)}
          />
        ))}
      </Column>
    </Card>
  );
}
