import { indexBy } from '@nameplate/common/lists';
import { sumOf } from '@nameplate/common/money';
import { countOf } from '@nameplate/common/text';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import { AmountRow } from '../../../components/AmountRow';
import { Card } from '../../../components/Card';
import { PagedList } from '../../../components/PagedList';
import { Sheet } from '../../../components/Sheet';
import { Text } from '../../../components/Text';
import { useFormat } from '../../../utils/useFormat';
import { differs } from '../lines/counts';
import { DifferenceCard } from './DifferenceCard';

/** What posting a count would adjust, from the server's `preview` of it. */
export function CountReview({ toggle, draft, preview, onDoubt, onAccept }) {
  const format = useFormat();
  const counted = indexBy(draft.lines, 'productId');
  const different = preview.lines.filter(line => differs(line.outcome));
  return (
    <Sheet
      tall
      toggle={toggle}
      title="Review the differences"
      buttons={{
        secondary: { label: 'Keep counting', onPress: toggle.close },
        primary: { label: 'Post', onPress: onAccept },
      }}
    >
      <PagedList
        query={{ data: different }}
        keyOf={line => line.productId}
        header={
          <Card>
            <Text variant="note">
              {countOf(preview.lines.length, 'product')} counted,{' '}
              {countOf(different.length, 'difference')}
            </Text>
            <AmountRow
              isTotal
              label="Change in stock value"
              value={format.money(sumOf(preview.lines, 'cost'))}
            />
          </Card>
        }
        empty={{
          icon: CircleCheck,
          tone: 'good',
          title: 'Everything matches the book',
          message: 'Posting records the count, and adjusts nothing.',
        }}
      >
        {line => (
          <DifferenceCard
            onDoubt={onDoubt}
            name={counted.get(line.productId)?.product.name}
            line={line}
          />
        )}
      </PagedList>
    </Sheet>
  );
}
