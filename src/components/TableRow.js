import { StyleSheet } from 'react-native';
import { colors, radius, size, space } from '../theme';
import { Row } from './Layout';
import { Text } from './Text';
import { Surface } from './Touchable';

/** A `name` and two figures, with any `note` under them. */
export function TableRow({
  name,
  figures: [first, second],
  note,
  isHeader,
  onPress,
}) {
  const variant = usual => (isHeader ? 'tag' : usual);
  return (
    <Surface
      onPress={onPress}
      style={[
        styles.row,
        isHeader ? styles.header : styles.line,
        onPress && styles.target,
      ]}
    >
      <Row>
        <Text variant={variant('body')} fill>
          {name}
          {onPress && '\u00A0›'}
        </Text>
        <Text variant={variant('strong')} align="right">
          {first}
        </Text>
        <Text variant={variant('note')} align="right" style={styles.last}>
          {second}
        </Text>
      </Row>
      {Boolean(note) && <Text variant="caption">{note}</Text>}
    </Surface>
  );
}

const styles = StyleSheet.create({
  row: {
    paddingHorizontal: space.xs,
    paddingVertical: space.sm,
    justifyContent: 'center',
  },
  header: { borderRadius: radius.control, backgroundColor: colors.page },
  line: {
    borderBottomWidth: 1,
    borderColor: colors.line,
  },
  target: { minHeight: size.touch },
  last: { minWidth: '30%' },
});
