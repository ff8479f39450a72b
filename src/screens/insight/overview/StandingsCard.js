import { STANDINGS } from '@nameplate/common/insight';
import { StyleSheet, View } from 'react-native';
import { Card } from '../../../components/Card';
import { Column, Row } from '../../../components/Layout';
import { Text } from '../../../components/Text';
import { Touchable } from '../../../components/Touchable';
import { chartColors, colors, radius, size, space } from '../../../theme';
import { useFormat } from '../../../utils/useFormat';

const [blue, green, amber, , , grey] = chartColors;
const FILLS = {
  best: colors.navy,
  regular: blue,
  new: green,
  slipping_away: amber,
  quiet: grey,
};

/** The five standings as one bar, over a legend that opens each. */
export function StandingsCard({ standings, onOpen }) {
  const format = useFormat();
  return (
    <Card title="Segments">
      {/* The bar repeats the legend, so screen readers and keyboards skip it. */}
      <Row aria-hidden align="stretch" style={styles.bar}>
        {standings
          .filter(({ customers }) => customers > 0)
          .map(({ standing, customers }) => (
            <Touchable
              key={standing}
              role="none"
              tabIndex={-1}
              onPress={() => onOpen({ standing })}
              style={{ flex: customers, backgroundColor: FILLS[standing] }}
            />
          ))}
      </Row>
      <Row wrap style={styles.legend}>
        {standings.map(({ standing, customers, shareOfSales }) => (
          <Touchable
            key={standing}
            onPress={() => onOpen({ standing })}
            style={styles.entry}
          >
            <View style={[styles.dot, { backgroundColor: FILLS[standing] }]} />
            <Column fill>
              <Text>{STANDINGS[standing]}</Text>
              <Text variant="caption">
                {format.percent(shareOfSales)} of sales
              </Text>
            </Column>
            <Text variant="strong">{format.count(customers)}</Text>
          </Touchable>
        ))}
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  bar: { height: 18, gap: 2, borderRadius: 6, overflow: 'hidden' },
  legend: { gap: 0, justifyContent: 'space-between', marginBottom: -space.xs },
  entry: {
    width: '47%',
    minHeight: size.touch,
    flexDirection: 'row',
    gap: 6,
    paddingVertical: space.xs,
  },
  dot: { width: 8, height: 8, marginTop: 6, borderRadius: radius.round },
});
