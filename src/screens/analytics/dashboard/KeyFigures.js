import { StyleSheet } from 'react-native';
import { Card } from '../../../components/Card';
import { Row } from '../../../components/Layout';
import { Text } from '../../../components/Text';
import { Change } from '../Change';
import { useFigure } from '../useFigure';

function KeyFigure({ label, pair, measure = 'sales', note }) {
  const figure = useFigure();
  return (
    <Card style={styles.card}>
      <Row gap="xs" style={styles.heading}>
        <Text variant="caption">{label}</Text>
        <Change pair={pair} />
      </Row>
      <Text variant="figure">{figure(measure, pair.now)}</Text>
      <Text variant="caption">
        {note ?? `Before: ${figure(measure, pair.before)}`}
      </Text>
    </Card>
  );
}

export function KeyFigures({ dashboard }) {
  const { profit, stockValue, units, averageSale } = dashboard;
  return (
    <Row wrap align="stretch">
      {profit && <KeyFigure label="Profit" pair={profit} />}
      <KeyFigure label="Units sold" measure="units" pair={units} />
      <KeyFigure label="Average sale" pair={averageSale} />
      {Boolean(stockValue) && (
        <KeyFigure
          label="Stock value"
          pair={{ now: stockValue, before: null }}
          note="Now, loans included"
        />
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  card: { flexGrow: 1, minWidth: '48.6%', gap: 2 },
  heading: { minHeight: 22, justifyContent: 'space-between' },
});
