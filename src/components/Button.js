import { ActivityIndicator, StyleSheet } from 'react-native';
import { colors, radius, size, space, tones } from '../theme';
import { Gradient } from './Gradient';
import { Row } from './Layout';
import { Text } from './Text';
import { Touchable } from './Touchable';

const KINDS = {
  primary: {
    color: colors.white,
    gradient: { from: colors.gloss, to: colors.navy, end: 0.55 },
  },
  outline: {
    color: colors.navy,
    gradient: { from: colors.white, to: colors.mint },
  },
  soft: { color: colors.navy, isSmall: true },
  danger: { color: tones.bad.text, isSmall: true },
  link: { color: colors.navy, isSmall: true },
};

/** `primary` and `outline` are the pills that end a screen; the others sit inside cards. */
export function Button({
  label,
  kind = 'primary',
  icon: Icon,
  small,
  isBusy,
  disabled,
  fill,
  onPress,
}) {
  const { color, gradient, isSmall = small } = KINDS[kind];
  return (
    <Touchable
      label={label}
      aria-busy={isBusy}
      disabled={disabled || isBusy}
      onPress={() => onPress()}
      style={[styles.button, styles[kind], fill && styles.fill]}
    >
      {gradient && <Gradient {...gradient} />}
      {isBusy ? (
        <ActivityIndicator aria-label="Working" color={color} />
      ) : (
        <Row style={styles.content}>
          {Icon && <Icon size={18} color={color} />}
          <Text
            variant={isSmall ? 'strong' : 'heading'}
            color={color}
            align="center"
            style={styles.label}
          >
            {label}
          </Text>
        </Row>
      )}
    </Touchable>
  );
}

const pill = { minHeight: size.button, borderRadius: radius.round };

const styles = StyleSheet.create({
  button: {
    minHeight: size.touch,
    paddingHorizontal: space.sm,
    borderRadius: radius.control,
    justifyContent: 'center',
    overflow: 'hidden',
  },
  primary: { ...pill, backgroundColor: colors.navy },
  outline: { ...pill, borderWidth: 1, borderColor: colors.navy },
  soft: { backgroundColor: colors.mint },
  danger: { backgroundColor: tones.bad.fill },
  fill: { flexGrow: 1, flexShrink: 1 },
  content: { justifyContent: 'center', gap: 6 },
  label: { flexShrink: 1 },
});
