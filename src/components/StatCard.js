import { StyleSheet } from 'react-native';
import { colors, space, tones } from '../theme';
import { Card } from './Card';
import { Text } from './Text';

/** One of a Row of headline figures. A long figure takes room from its neighbours. */
export function StatCard({ icon: Icon, tone, label, value, onPress }) {
  return (
    <Card onPress={onPress} style={styles.card}>
      <Icon size={22} color={tones[tone]?.text ?? colors.navy} />
      <Text variant="caption" align="center">
        {label}
      </Text>
      <Text variant="figure" align="center">
        {value}
      </Text>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {
    flexGrow: 1,
    flexShrink: 1,
    minWidth: '24%',
    alignItems: 'center',
    gap: 2,
    paddingHorizontal: space.xs,
  },
});
