import { StyleSheet, View } from 'react-native';
import { radius, tones } from '../theme';
import { Text } from './Text';

export function Pill({ label, tone = 'neutral' }) {
  return (
    <View style={[styles.pill, { backgroundColor: tones[tone].fill }]}>
      <Text variant="tag" tone={tone}>
        {label}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  pill: {
    paddingHorizontal: 10,
    paddingVertical: 3,
    borderRadius: radius.round,
  },
});
