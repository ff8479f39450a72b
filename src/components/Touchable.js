import { Pressable, StyleSheet, View } from 'react-native';

/** Anything that can be tapped: it has a role, and shows that it is pressed or disabled. */
export function Touchable({ label, disabled, style, ...props }) {
  return (
    <Pressable
      role="button"
      aria-label={label}
      disabled={disabled}
      style={({ pressed }) => [
        style,
        pressed && styles.pressed,
        disabled && styles.disabled,
      ]}
      {...props}
    />
  );
}

/** A Touchable if it has an `onPress`, and otherwise a plain View. */
export function Surface({ onPress, ...props }) {
  return onPress ? (
    <Touchable onPress={onPress} {...props} />
  ) : (
    <View {...props} />
  );
}

const styles = StyleSheet.create({
  pressed: { opacity: 0.7 },
  disabled: { opacity: 0.45 },
});
