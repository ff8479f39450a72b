import { useNavigation } from '@react-navigation/native';
import Bookmark from 'lucide-react-native/icons/bookmark';
import { useList } from '../../api/queries';
import { PagedList } from '../../components/PagedList';
import { SavedCard } from '../../components/ai/SavedCard';

export function SavedTexts({ onWrite }) {
  const { navigate } = useNavigation();
  const query = useList('/ai/reports', { kind: 'marketing' });
  return (
    <PagedList
      query={query}
      empty={{
        icon: Bookmark,
        title: 'No saved texts yet',
        message: 'What you save is kept here, for your colleagues too.',
        action: { label: 'Write one', onPress: onWrite },
      }}
    >
      {report => (
        <SavedCard
          report={report}
          onPress={() => navigate('MarketingText', { id: report.id })}
        />
      )}
    </PagedList>
  );
}
