import { StyleSheet, View } from 'react-native';
import { fonts, space } from '../theme';
import { IconTile } from './IconTile';
import { Text } from './Text';
import { Touchable } from './Touchable';

/** `tiles` of `{ label, icon, onPress }`, four to a line. */
export function TileGrid({ tiles }) {
  return (
    <View style={styles.grid}>
      {tiles.map(({ label, icon, onPress }) => (
        <Touchable key={label} onPress={onPress} style={styles.tile}>
          <IconTile icon={icon} />
          <Text variant="tag" align="center" style={styles.label}>
            {label}
          </Text>
        </Touchable>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', rowGap: space.md },
  tile: { width: '25%', alignItems: 'center', gap: space.xs },
  label: { fontFamily: fonts.semiBold },
});
