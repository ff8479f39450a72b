import { StyleSheet, View } from 'react-native';
import { useSession } from '../store/session';
import { fonts, space } from '../theme';
import { IconTile } from './IconTile';
import { Text } from './Text';
import { Touchable } from './Touchable';

/** Tiles for those of the `areas` that the user's role may use. */
export function AreaGrid({ areas, onOpen }) {
  const { role } = useSession(session => session.user);
  return (
    <View style={styles.grid}>
      {areas
        .filter(area => area.roles?.includes(role) ?? true)
        .map(({ label, screen, icon }) => (
          <Touchable
            key={screen}
            onPress={() => onOpen(screen)}
            style={styles.tile}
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
  tile: { width: '25%', alignItems: 'center', gap: space.xs },
  label: { fontFamily: fonts.semiBold },
});
