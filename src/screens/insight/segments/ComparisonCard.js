import { StyleSheet } from 'react-native';
import { Card } from '../../../components/Card';
import { Divider, Row } from '../../../components/Layout';
import { Pill } from '../../../components/Pill';
import { Text } from '../../../components/Text';
import { useInsightFormat } from '../useInsightFormat';

function TableRow({ label, own, others, isHeading }) {
  return (
    <Row>
      <Text fill>{label}</Text>
      <Text variant={isHeading ? 'caption' : 'strong'} style={styles.figure}>
        {own}
      </Text>
      <Text variant={isHeading ? 'caption' : 'note'} style={styles.figure}>
        {others}
      </Text>
    </Row>
  );
}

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
      <TableRow isHeading own="Segment" others="Everyone" />
      <Divider />
      {rows.map(([label, field, write]) => (
        <TableRow
          key={field}
          label={label}
          own={write(segment[field])}
          others={write(everyone[field])}
        />
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  figure: { minWidth: '26%', textAlign: 'right' },
});
