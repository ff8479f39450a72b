import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { colors, radius, shadows, space } from '../theme';
import { Text } from './Text';
import { Touchable } from './Touchable';

export function QuickCard({ label, icon: Icon, onPress }) {
  return (
    <Touchable onPress={onPress} style={styles.card}>
      <View style={styles.wave}>
        <Svg
          width="100%"
          height="100%"
          viewBox="0 0 120 32"
          preserveAspectRatio="none"
        >
          <Path
            d="M0 14C18 2 34 6 54 12S96 14 120 0V32H0Z"
            fill={colors.mint}
          />
        </Svg>
      </View>
      <Text variant="strong">{label}</Text>
      <View style={styles.icon}>
        <Icon size={30} color={colors.navy} />
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  card: {
    ...shadows.card,
    flex: 1,
    minHeight: 88,
    paddingVertical: 10,
    paddingLeft: 10,
    justifyContent: 'space-between',
    overflow: 'hidden',
    borderRadius: radius.large,
    backgroundColor: colors.white,
  },
  wave: { position: 'absolute', left: 0, right: 0, bottom: 0, height: 32 },
  icon: { alignSelf: 'flex-end', marginRight: space.md },
});
