import { Card } from '../../components/Card';
import { Text } from '../../components/Text';

export function AccuracyCard({ accuracy }) {
  return (
    <Card title="How far to trust the predictions">
      <Text variant="note">{accuracy.summary}</Text>
    </Card>
  );
}
