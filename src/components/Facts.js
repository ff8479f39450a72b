import { StyleSheet, View } from 'react-native';
import { size, space } from '../theme';
import { Text } from './Text';
import { Surface } from './Touchable';

const LONGEST_IN_A_COLUMN = 40;

/** Lays Facts out in two columns. */
export function Facts({ children }) {
  return <View style={styles.grid}>{children}</View>;
}

/** A label over a `value` or over children, and nothing without either. `onPress` makes it a link. */
export function Fact({ label, value, tone, wide, onPress, children }) {
  const hasValue = Boolean(value) || value === 0;
  if (!hasValue && !children) return null;
  const isWide = wide || value?.length > LONGEST_IN_A_COLUMN;
  return (
    <Surface
      onPress={onPress}
      style={[styles.cell, isWide && styles.wide, onPress && styles.link]}
    >
      <Text variant="caption">{label}</Text>
      {hasValue && (
        <Text variant="strong" tone={tone}>
          {value}
          {onPress && '\u00A0›'}
        </Text>
      )}
      {children}
    </Surface>
  );
}

const styles = StyleSheet.create({
  grid: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    rowGap: space.sm,
  },
  cell: { width: '48.5%', gap: 1 },
  wide: { width: '100%' },
  // The touch target reaches into the gap below, so that rows stay evenly spaced.
  link: { minHeight: size.touch, paddingBottom: 7, marginBottom: -7 },
});
