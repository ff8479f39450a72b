import Eye from 'lucide-react-native/icons/eye';
import EyeOff from 'lucide-react-native/icons/eye-off';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors, space } from '../../theme';
import { IconButton } from '../IconButton';
import { Input } from '../Input';
import { Text } from '../Text';
import { FieldFrame, fieldStyles } from './FieldFrame';

/**
 * A labelled text input. With an `icon` it is the rounded kind, whose label is its
 * placeholder. `action` is the props of an IconButton at its far end.
 */
export function TextBox({
  label,
  hint,
  error,
  fill,
  icon: Icon,
  prefix,
  isSecret,
  action,
  onBlur,
  ...input
}) {
  const [isFocused, setIsFocused] = useState(false);
  const [isRevealed, setIsRevealed] = useState(false);
  const reveal = {
    icon: isRevealed ? EyeOff : Eye,
    label: isRevealed ? 'Hide characters' : 'Show characters',
    onPress: () => setIsRevealed(!isRevealed),
  };
  const button = isSecret ? reveal : action;
  return (
    <FieldFrame label={!Icon && label} hint={hint} error={error} fill={fill}>
      <View
        style={[
          fieldStyles.box,
          Icon && fieldStyles.rounded,
          isFocused && fieldStyles.focused,
          error && fieldStyles.wrong,
        ]}
      >
        {Icon && <Icon size={20} color={colors.slate} />}
        {Boolean(prefix) && <Text variant="note">{prefix}</Text>}
        <Input
          label={label}
          placeholder={Icon && label}
          secureTextEntry={isSecret && !isRevealed}
          {...(isSecret && { autoCapitalize: 'none', autoCorrect: false })}
          onFocus={() => setIsFocused(true)}
          onBlur={() => {
            setIsFocused(false);
            onBlur?.();
          }}
          style={input.multiline && styles.multiline}
          {...input}
        />
        {button && (
          <IconButton color={colors.slate} style={styles.button} {...button} />
        )}
      </View>
    </FieldFrame>
  );
}

const styles = StyleSheet.create({
  multiline: { minHeight: 88, paddingVertical: space.md, verticalAlign: 'top' },
  button: { marginRight: -space.md },
});
