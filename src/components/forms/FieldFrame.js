import { StyleSheet } from 'react-native';
import { colors, radius, size, space, tones } from '../../theme';
import { Column } from '../Layout';
import { Text } from '../Text';

/** A label over a control, and under it the error or else the hint. */
export function FieldFrame({ label, hint, error, fill, children }) {
  return (
    <Column gap="xs" fill={fill}>
      {Boolean(label) && <Text variant="caption">{label}</Text>}
      {children}
      {Boolean(error) && (
        <Text variant="caption" tone="bad" role="alert">
          {error}
        </Text>
      )}
      {Boolean(hint) && !error && <Text variant="caption">{hint}</Text>}
    </Column>
  );
}

export const fieldStyles = StyleSheet.create({
  box: {
    minHeight: size.button,
    paddingHorizontal: space.md,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    borderWidth: 1,
    borderColor: colors.outline,
    borderRadius: radius.control,
    backgroundColor: colors.white,
  },
  rounded: {
    paddingHorizontal: space.lg,
    borderRadius: radius.round,
    backgroundColor: colors.page,
  },
  focused: { borderColor: colors.navy },
  wrong: { borderColor: tones.bad.text },
});
