import { Row } from './Layout';
import { Text } from './Text';

/** One line of a sum: a label, and its figure at the far end. */
export function AmountRow({ label, value, isTotal, tone }) {
  return (
    <Row>
      <Text variant={isTotal ? 'strong' : 'body'} fill>
        {label}
      </Text>
      <Text variant={isTotal ? 'figure' : 'body'} tone={tone}>
        {value}
      </Text>
    </Row>
  );
}
