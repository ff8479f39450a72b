import { Text as NativeText, StyleSheet } from 'react-native';
import { tones, typography } from '../theme';

/** `variant` is a name in the theme's typography. Colour it by status `tone`, or by `color`. */
export function Text({
  variant = 'body',
  tone,
  color = tones[tone]?.text,
  align,
  fill,
  style,
  ...props
}) {
  return (
    <NativeText
      maxFontSizeMultiplier={1.6}
      style={[
        styles[variant],
        fill && styles.fill,
        color && { color },
        align && { textAlign: align },
        style,
      ]}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  ...typography,
  fill: { flex: 1, minWidth: 0 },
});
