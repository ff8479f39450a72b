import { countOf } from '@nameplate/common/text';
import { Card } from '../../components/Card';
import { Pill } from '../../components/Pill';
import { ProgressBar } from '../../components/ProgressBar';
import { Text } from '../../components/Text';
import { useFormat } from '../../utils/useFormat';

const TITLE = 'AI use this month';

export function AiUseCard({ allowance: { used, left, freeCalls, renewsOn } }) {
  const format = useFormat();
  if (left === null) {
    return (
      <Card title={TITLE} aside={<Pill label="No limit" tone="good" />}>
        <Text variant="figure">{countOf(used, 'call')}</Text>
      </Card>
    );
  }
  const remainder =
    left > 0 ? { label: `${left} left` } : { label: 'Used up', tone: 'bad' };
  return (
    <Card title={TITLE} aside={<Pill {...remainder} />}>
      <Text variant="figure">
        {freeCalls - left} of {freeCalls} free calls used
      </Text>
      <ProgressBar fraction={used / freeCalls} />
      <Text variant="caption">
        The count starts again on {format.date(renewsOn, 'D MMMM')}
      </Text>
    </Card>
  );
}
