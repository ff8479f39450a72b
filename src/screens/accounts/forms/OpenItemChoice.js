import { indexBy } from '@nameplate/common/lists';
import { ZERO } from '@nameplate/common/money';
import Square from 'lucide-react-native/icons/square';
import SquareCheck from 'lucide-react-native/icons/square-check';
import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { Button } from '../../../components/Button';
import { Card } from '../../../components/Card';
import { Column, Row } from '../../../components/Layout';
import { Text } from '../../../components/Text';
import { Touchable } from '../../../components/Touchable';
import { colors, size } from '../../../theme';
import { useFormat } from '../../../utils/useFormat';

const SHOWN_AT_A_TIME = 10;

function Item({ item, share, isChosen, onPress }) {
  const format = useFormat();
  const Box = isChosen ? SquareCheck : Square;
  return (
    <Touchable role="checkbox" aria-checked={isChosen} onPress={onPress}>
      <Row style={styles.item}>
        <Box size={22} color={isChosen ? colors.navy : colors.slate} />
        <Column fill>
          <Text variant="strong">
            {item.label}, {format.date(item.date)}
          </Text>
          <Text variant="caption">{item.cause?.number}</Text>
        </Column>
        <Column>
          <Text
            variant={share ? 'strong' : 'note'}
            tone={share && 'good'}
            align="right"
          >
            {format.money(share?.amount ?? ZERO)}
          </Text>
          <Text variant="caption" align="right">
            of {format.money(item.amount)}
          </Text>
        </Column>
      </Row>
    </Touchable>
  );
}

/** Open items to tick, each with the share of the payment that it would take. */
export function OpenItemChoice({ items, chosenIds, shares, onChange }) {
  const [count, setCount] = useState(SHOWN_AT_A_TIME);
  if (items.length === 0) return null;

  const sharesById = indexBy(shares, 'againstId');
  const isChosen = item => chosenIds.includes(item.againstId);
  const shown = items.filter((item, index) => index < count || isChosen(item));
  const toggle = tapped =>
    onChange(
      items
        .filter(item => isChosen(item) !== (item === tapped))
        .map(item => item.againstId),
    );

  return (
    <Card title="Set against">
      <Text variant="caption">Oldest first, unless you tick some.</Text>
      {shown.map(item => (
        <Item
          key={item.againstId}
          item={item}
          share={sharesById.get(item.againstId)}
          isChosen={isChosen(item)}
          onPress={() => toggle(item)}
        />
      ))}
      {shown.length < items.length && (
        <Button
          kind="link"
          label={`Show more (${items.length - shown.length} left)`}
          onPress={() => setCount(count * 2)}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  item: { minHeight: size.touch },
});
