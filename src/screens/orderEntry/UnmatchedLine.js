import Search from 'lucide-react-native/icons/search';
import Trash from 'lucide-react-native/icons/trash';
import { StyleSheet } from 'react-native';
import { Card } from '../../components/Card';
import { Chip } from '../../components/Chips';
import { IconButton } from '../../components/IconButton';
import { Column, Row } from '../../components/Layout';
import { Stepper } from '../../components/Stepper';
import { Text } from '../../components/Text';
import { space, tones } from '../../theme';
import { useFormat } from '../../utils/useFormat';

/** Namesakes are told apart by their SKU. */
const labelOf = ({ id, name, sku }, others) =>
  others.some(other => other.id !== id && other.name === name)
    ? `${sku} · ${name}`
    : name;

export function UnmatchedLine({ line, proposal, onSearch }) {
  const format = useFormat();
  const { name, closest } = line;
  return (
    <Card tone="bad" style={styles.card}>
      <Row>
        <Column fill>
          <Text variant="strong" tone="bad" numberOfLines={3}>
            No match for “{name}”
          </Text>
          <Text variant="caption">
            {closest.length > 0
              ? `Confidence ${format.percent(line.confidence)}. Closest:`
              : 'Nothing like it in your catalogue.'}
          </Text>
        </Column>
        <Stepper
          name={name}
          value={line.qty}
          onChange={qty => proposal.setQty(line, qty)}
        />
      </Row>
      <Row wrap gap={null} style={styles.choices}>
        {closest.map(product => (
          <Chip
            key={product.id}
            label={labelOf(product, closest)}
            onPress={() => proposal.pick(line, product)}
          />
        ))}
        <Chip icon={Search} label="Pick a product" onPress={onSearch} />
        <IconButton
          icon={Trash}
          iconSize={18}
          color={tones.bad.text}
          label={`Remove ${name}`}
          onPress={() => proposal.remove(line)}
          style={styles.remove}
        />
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: space.xs, paddingBottom: space.sm },
  choices: { columnGap: space.sm },
  remove: { marginLeft: 'auto' },
});
