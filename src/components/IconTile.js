import { StyleSheet, View } from 'react-native';
import { colors, radius, size, tones } from '../theme';

/** An icon on a tinted square. */
export function IconTile({ icon: Icon, tone, side = size.touch }) {
  const { text = colors.navy, fill = colors.mint } = tones[tone] ?? {};
  return (
    <View
      style={[
        styles.tile,
        { width: side, height: side, backgroundColor: fill },
      ]}
    >
      <Icon size={side / 2} color={text} />
    </View>
  );
}

const styles = StyleSheet.create({
  tile: {
    borderRadius: radius.card,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
