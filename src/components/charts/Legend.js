import { StyleSheet, View } from 'react-native';
import { radius, space } from '../../theme';
import { Row } from '../Layout';
import { Text } from '../Text';

/** Says what the colours of a chart stand for. `entries` are `{ label, color }`. */
export function Legend({ entries }) {
  return (
    <Row wrap gap={null} style={styles.legend}>
      {entries.map(({ label, color }) => (
        <Row key={label} gap="xs">
          <View style={[styles.dot, { backgroundColor: color }]} />
          <Text variant="caption">{label}</Text>
        </Row>
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  legend: { justifyContent: 'center', columnGap: space.md },
  dot: { width: 8, height: 8, borderRadius: radius.round },
});
