import { useNavigation } from '@react-navigation/native';
import { Button } from '../../../components/Button';
import { ListRow, RowCard } from '../../../components/ListRow';
import { Sheet } from '../../../components/Sheet';
import { AllowanceNote } from '../../../components/ai/AllowanceNote';
import { useSession } from '../../../store/session';
import { useInsightFormat } from '../useInsightFormat';

/** Picks the segment to analyse. Empty standings are left out, as a call would be wasted on them. */
export function SegmentSheet({ toggle, overview, saved }) {
  const { navigate } = useNavigation();
  const format = useInsightFormat();
  const storeId = useSession(session => session.storeId);
  const groups = [overview.everyone, ...overview.standings];

  function leaveFor(...destination) {
    toggle.close();
    navigate(...destination);
  }

  return (
    <Sheet toggle={toggle} title="Analyse a segment">
      <RowCard>
        {groups
          .filter(({ customers }) => customers > 0)
          .map(({ standing, customers }) => (
            <ListRow
              key={standing ?? 'all'}
              title={format.segment({ standing })}
              value={format.count(customers)}
              onPress={() =>
                leaveFor('Insight', { segment: { standing, storeId } })
              }
            />
          ))}
        {saved.map(({ id, name }) => (
          <ListRow
            key={id}
            title={name}
            onPress={() => leaveFor('Insight', { segment: id })}
          />
        ))}
      </RowCard>
      <AllowanceNote />
      <Button
        kind="outline"
        label="Build a segment"
        onPress={() => leaveFor('SegmentForm')}
      />
    </Sheet>
  );
}
