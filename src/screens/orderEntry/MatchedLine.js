import { useNavigation } from '@react-navigation/native';
import Pencil from 'lucide-react-native/icons/pencil';
import Trash from 'lucide-react-native/icons/trash';
import { StyleSheet } from 'react-native';
import { Card } from '../../components/Card';
import { IconButton } from '../../components/IconButton';
import { Column, Row } from '../../components/Layout';
import { ProgressBar } from '../../components/ProgressBar';
import { Stepper } from '../../components/Stepper';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { colors, size, space } from '../../theme';
import { useFormat } from '../../utils/useFormat';

function Confidence({ line: { confidence, isPicked, isRemembered } }) {
  const format = useFormat();
  if (isPicked)
    return (
      <Text variant="caption" tone="good">
        Picked by hand
      </Text>
    );
  return (
    <>
      <Row>
        <Text variant="caption" fill>
          {isRemembered ? 'Picked by hand before' : 'Confidence'}
        </Text>
        <Text variant="strong">{format.percent(confidence)}</Text>
      </Row>
      <ProgressBar fraction={confidence} />
    </>
  );
}

export function MatchedLine({ line, proposal, onSearch }) {
  const { push } = useNavigation();
  const { id, name } = line.product;
  const tool = { color: colors.slate, iconSize: 18 };
  return (
    <Card style={styles.card}>
      <Row>
        <Touchable
          role="link"
          onPress={() => push('Product', { id })}
          style={styles.product}
        >
          <Text variant="strong">{name}</Text>
          <Text variant="caption" numberOfLines={2}>
            “{line.wording}”
          </Text>
        </Touchable>
        <Stepper
          name={name}
          value={line.qty}
          onChange={qty => proposal.setQty(line, qty)}
        />
      </Row>
      <Row style={styles.foot}>
        <Column fill style={styles.confidence}>
          <Confidence line={line} />
        </Column>
        <IconButton
          {...tool}
          icon={Pencil}
          label={`Change ${name}`}
          onPress={onSearch}
        />
        <IconButton
          {...tool}
          icon={Trash}
          label={`Remove ${name}`}
          onPress={() => proposal.remove(line)}
        />
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 2, paddingBottom: space.sm },
  product: { flex: 1, minHeight: size.touch, justifyContent: 'center' },
  foot: { gap: 0 },
  confidence: { marginRight: space.sm },
});
