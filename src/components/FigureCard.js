import { isNegative } from '@nameplate/common/money';
import { useFormat } from '../utils/useFormat';
import { Card } from './Card';
import { Column, Row } from './Layout';
import { Text } from './Text';

/** A card headed by the one `amount` that its screen is about. */
export function FigureCard({ label, amount, aside, children }) {
  const format = useFormat();
  return (
    <Card>
      <Column>
        <Row>
          <Text variant="note" fill>
            {label}
          </Text>
          {aside}
        </Row>
        <Text variant="display" tone={isNegative(amount) && 'bad'}>
          {format.money(amount)}
        </Text>
      </Column>
      {children}
    </Card>
  );
}
