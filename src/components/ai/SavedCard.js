import { useFormat } from '../../utils/useFormat';
import { Card } from '../Card';
import { Text } from '../Text';

/** An item of `GET /ai/reports`, with the start of its text. */
export function SavedCard({ report, onPress }) {
  const format = useFormat();
  return (
    <Card title={report.prompt} onPress={onPress}>
      <Text variant="note" numberOfLines={3}>
        {report.output.replace(/\s+/g, ' ')}
      </Text>
      <Text variant="caption">
        {format.dateTime(report.createdAt)} · {report.createdByName}
      </Text>
    </Card>
  );
}
