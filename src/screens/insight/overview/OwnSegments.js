import { useNavigation } from '@react-navigation/native';
import Bookmark from 'lucide-react-native/icons/bookmark';
import ListFilter from 'lucide-react-native/icons/list-filter';
import { ListRow, RowCard } from '../../../components/ListRow';
import { SectionTitle } from '../../../components/SectionTitle';
import { useInsightFormat } from '../useInsightFormat';

export function OwnSegments({ saved }) {
  const { navigate } = useNavigation();
  const format = useInsightFormat();
  return (
    <>
      <SectionTitle>Your segments</SectionTitle>
      <RowCard>
        {saved.map(segment => (
          <ListRow
            key={segment.id}
            icon={Bookmark}
            title={segment.name}
            note={format.segment(segment.rules)}
            onPress={() => navigate('Segment', segment)}
          />
        ))}
        <ListRow
          icon={ListFilter}
          title="Build a segment"
          note="By store, what they own, spend and last purchase"
          onPress={() => navigate('SegmentForm')}
        />
      </RowCard>
    </>
  );
}
