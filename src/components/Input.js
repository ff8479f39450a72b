import { BottomSheetTextInput } from '@gorhom/bottom-sheet';
import { useContext } from 'react';
import { StyleSheet, TextInput } from 'react-native';
import { colors, size, typography } from '../theme';
import { InSheet } from './sheetContext';

/** A bare text input in the app's type. */
export function Input({ label, style, ...props }) {
  const Field = useContext(InSheet) ? BottomSheetTextInput : TextInput;
  return (
    <Field
      aria-label={label}
      placeholderTextColor={colors.secondary}
      maxFontSizeMultiplier={1.6}
      style={StyleSheet.flatten([styles.input, style])}
      {...props}
    />
  );
}

// No line height: iOS would set a single line off centre.
const { lineHeight, ...type } = typography.input;

const styles = StyleSheet.create({
  input: {
    ...type,
    flex: 1,
    minWidth: 0,
    minHeight: size.touch,
    padding: 0,
    outlineWidth: 0,
    outlineStyle: 'solid',
  },
});
