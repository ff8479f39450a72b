import { StyleSheet, View } from 'react-native';
import { colors, space } from '../theme';

/** Children from top to bottom. `gap` is a name in the theme's space; `fill` takes the room left. */
export function Column({ gap, fill, style, ...props }) {
  return <View style={[gaps[gap], fill && styles.fill, style]} {...props} />;
}

/** Children side by side. */
export function Row({ gap = 'sm', align = 'center', wrap, style, ...props }) {
  return (
    <Column
      gap={gap}
      style={[styles.row, { alignItems: align }, wrap && styles.wrap, style]}
      {...props}
    />
  );
}

export function Divider() {
  return <View style={styles.divider} />;
}

const gaps = StyleSheet.create(
  Object.fromEntries(
    Object.entries(space).map(([name, gap]) => [name, { gap }]),
  ),
);

const styles = StyleSheet.create({
  fill: { flex: 1 },
  row: { flexDirection: 'row' },
  wrap: { flexWrap: 'wrap' },
  divider: { height: 1, backgroundColor: colors.line },
});
