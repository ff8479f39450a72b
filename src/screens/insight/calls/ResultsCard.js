import { Card } from '../../../components/Card';
import { Pill } from '../../../components/Pill';
import { ShareBar } from '../../../components/ShareBar';
import { useFormat } from '../../../utils/useFormat';

export function ResultsCard({ results: { contacted, bought, sales } }) {
  const format = useFormat();
  return (
    <Card
      title="Your recent calls"
      aside={
        bought > 0 && (
          <Pill tone="good" label={`${format.shortMoney(sales)} sold`} />
        )
      }
    >
      <ShareBar
        label={`${format.count(bought)} of ${format.count(contacted)} bought within 30 days`}
        fraction={bought / contacted}
      />
    </Card>
  );
}
