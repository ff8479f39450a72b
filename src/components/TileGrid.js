import { StyleSheet, View } from 'react-native';
import { fonts, space } from '../theme';
import { IconTile } from './IconTile';
import { Text } from './Text';
import { Touchable } from './Touchable';

const COLUMNS = 4;

/** `tiles` are `{ label, icon, onPress }`. */
export function TileGrid({ tiles }) {
  const width = `${Math.floor(100 / Math.min(tiles.length, COLUMNS))}%`;
  return (
    <View style={styles.grid}>
      {tiles.map(({ label, icon, onPress }) => (
        <Touchable
          key={label}
          onPress={onPress}
          style={[styles.tile, { width }]}
        >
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
  tile: { alignItems: 'center', gap: space.xs },
  label: { fontFamily: fonts.semiBold },
});
