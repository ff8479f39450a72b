import { StyleSheet, View } from 'react-native';
import { colors, radius, space } from '../theme';

/** It repeats the figure beside it, so screen readers skip it. */
export function ProgressBar({ fraction, color = colors.navy }) {
  const width = `${Math.min(Math.max(fraction || 0, 0), 1) * 100}%`;
  return (
    <View aria-hidden style={styles.track}>
      <View style={[styles.bar, { width, backgroundColor: color }]} />
    </View>
  );
}

const styles = StyleSheet.create({
  track: {
    marginTop: space.xs,
    padding: 2,
    borderRadius: radius.round,
    backgroundColor: colors.mint,
  },
  bar: { height: 6, borderRadius: radius.round },
});
