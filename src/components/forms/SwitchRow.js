import { StyleSheet, Switch } from 'react-native';
import { colors, size } from '../../theme';
import { Text } from '../Text';
import { Touchable } from '../Touchable';
import { Row } from '../Layout';
import { FieldFrame } from './FieldFrame';

export function SwitchRow({ label, hint, error, value, onChange, disabled }) {
  return (
    <Row>
      {/* The label widens the switch's touch target, and is no control of its own. */}
      <Touchable
        role="none"
        accessible={false}
        tabIndex={-1}
        onPress={() => !disabled && onChange(!value)}
        style={styles.label}
      >
        <FieldFrame hint={hint} error={error}>
          <Text variant="strong">{label}</Text>
        </FieldFrame>
      </Touchable>
      <Switch
        aria-label={label}
        value={value}
        onValueChange={onChange}
        disabled={disabled}
        style={disabled && styles.disabled}
        trackColor={{ false: colors.outline, true: colors.navy }}
        thumbColor={colors.white}
        activeThumbColor={colors.white}
      />
    </Row>
  );
}

const styles = StyleSheet.create({
  disabled: { opacity: 0.45 },
  label: { flex: 1, minHeight: size.touch, justifyContent: 'center' },
});
