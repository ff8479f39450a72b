import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { Children, Fragment } from 'react';
import { StyleSheet } from 'react-native';
import { colors, size, space } from '../theme';
import { Card } from './Card';
import { IconTile } from './IconTile';
import { Column, Divider } from './Layout';
import { Text } from './Text';
import { Surface } from './Touchable';

/** An `icon` or any `lead`, a title with a `note` under it, and a `value` or any `aside` at the far end. */
export function ListRow({
  icon,
  lead,
  title,
  note,
  value,
  tone,
  aside,
  onPress,
}) {
  return (
    <Surface onPress={onPress} style={styles.row}>
      {icon ? <IconTile icon={icon} side={size.tile} /> : lead}
      <Column fill>
        <Text variant="strong">{title}</Text>
        {Boolean(note) && <Text variant="caption">{note}</Text>}
      </Column>
      {value !== undefined && (
        <Text variant="strong" tone={tone}>
          {value}
        </Text>
      )}
      {aside}
      {onPress && aside === undefined && (
        <ChevronRight size={18} color={colors.slate} />
      )}
    </Surface>
  );
}

/** A card of rows with lines between them. */
export function RowCard({ children }) {
  const rows = Children.toArray(children);
  if (rows.length === 0) return null;
  return (
    <Card style={styles.card}>
      {rows.map((row, index) => (
        <Fragment key={row.key}>
          {index > 0 && <Divider />}
          {row}
        </Fragment>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: size.button,
    paddingVertical: space.sm,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
  },
  card: { paddingVertical: 2, gap: 0 },
});
