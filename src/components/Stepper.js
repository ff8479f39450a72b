import { MAX_QTY } from '@nameplate/common/schemas/fields';
import Minus from 'lucide-react-native/icons/minus';
import Plus from 'lucide-react-native/icons/plus';
import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { colors, fonts, radius, size } from '../theme';
import { IconButton } from './IconButton';
import { Input } from './Input';
import { Row } from './Layout';

const DIGIT_WIDTH = 10;

/** A quantity to step or type. `name` says of what, for screen readers. */
export function Stepper({ name, value, min = 1, max = MAX_QTY, onChange }) {
  // What is being typed, which may be empty for a moment.
  const [typed, setTyped] = useState(null);
  const shown = typed ?? String(value);

  function change(number, text = null) {
    setTyped(text);
    if (text !== '') onChange(Math.min(Math.max(number, min), max));
  }

  function type(text) {
    const digits = text.normalize('NFKC');
    if (/^\d*$/.test(digits)) change(Number(digits), digits);
  }

  const width =
    2 * size.touch + Math.max(shown.length * DIGIT_WIDTH, size.touch);
  const step = { color: colors.white, iconSize: 16 };
  return (
    <Row style={[styles.stepper, { width }]}>
      <IconButton
        {...step}
        icon={Minus}
        label={`Fewer ${name}`}
        disabled={value <= min}
        onPress={() => change(value - 1)}
      />
      <Input
        label={`Quantity of ${name}`}
        value={shown}
        inputMode="numeric"
        maxLength={7}
        selectTextOnFocus
        onChangeText={type}
        onBlur={() => setTyped(null)}
        style={styles.number}
      />
      <IconButton
        {...step}
        icon={Plus}
        label={`More ${name}`}
        disabled={value >= max}
        onPress={() => change(value + 1)}
      />
    </Row>
  );
}

const styles = StyleSheet.create({
  stepper: {
    gap: 0,
    borderRadius: radius.control,
    backgroundColor: colors.slate,
  },
  number: { fontFamily: fonts.bold, color: colors.white, textAlign: 'center' },
});
