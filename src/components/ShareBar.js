import { StyleSheet } from 'react-native';
import { size } from '../theme';
import { useFormat } from '../utils/useFormat';
import { Row } from './Layout';
import { ProgressBar } from './ProgressBar';
import { Text } from './Text';
import { Surface } from './Touchable';

/** A label and a percentage over a bar. */
export function ShareBar({ label, note, fraction, onPress }) {
  const format = useFormat();
  return (
    <Surface onPress={onPress} style={onPress && styles.target}>
      <Row>
        <Text fill>{label}</Text>
        {Boolean(note) && <Text variant="caption">{note}</Text>}
        <Text variant="strong" align="right" style={styles.figure}>
          {format.percent(fraction)}
          {onPress && '\u00A0›'}
        </Text>
      </Row>
      <ProgressBar fraction={fraction} />
    </Surface>
  );
}

const styles = StyleSheet.create({
  target: { minHeight: size.touch, justifyContent: 'center' },
  figure: { minWidth: size.touch },
});
