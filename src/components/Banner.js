import { StyleSheet } from 'react-native';
import { radius, size, space, tones } from '../theme';
import { Text } from './Text';
import { Surface } from './Touchable';

export function Banner({
  icon: Icon,
  tone = 'waiting',
  onPress,
  style,
  children,
}) {
  return (
    <Surface
      onPress={onPress}
      style={[styles.banner, { backgroundColor: tones[tone].fill }, style]}
    >
      {Icon && <Icon size={18} color={tones[tone].text} />}
      <Text tone={tone} fill>
        {children}
      </Text>
    </Surface>
  );
}

const styles = StyleSheet.create({
  banner: {
    minHeight: size.touch,
    paddingHorizontal: space.md,
    paddingVertical: space.sm,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    borderRadius: radius.control,
  },
});
