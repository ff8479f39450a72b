import { StyleSheet, View } from 'react-native';
import { colors, radius, size } from '../theme';
import { Text } from './Text';

const initialsOf = name =>
  name
    .split(/\s+/, 2)
    .map(word => Array.from(word)[0])
    .join('')
    .toUpperCase();

/** A person's or a firm's initials, to stand beside the name. */
export function Avatar({ name }) {
  return (
    <View aria-hidden style={styles.disc}>
      <Text variant="tag" color={colors.white} allowFontScaling={false}>
        {initialsOf(name)}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  disc: {
    width: size.tile,
    height: size.tile,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.round,
    backgroundColor: colors.slate,
  },
});
