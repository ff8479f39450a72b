import { useNavigation, useRoute } from '@react-navigation/native';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import { wasPosted } from '../api/attempts';
import { useIsOnline } from '../store/connection';
import { entriesIn, useDrafts } from '../store/drafts';
import { countEntries, useCopyAge } from '../utils/outboxSummary';
import { Banner } from './Banner';
import { Text } from './Text';

/** Such as "2 sales", or null. A posting that someone is watching is not yet waiting. */
const useCountIn = state =>
  useDrafts(drafts => {
    const entries = entriesIn(state, drafts).filter(
      entry => !drafts.watchedPlaces.includes(entry.place),
    );
    return entries.length > 0 ? countEntries(entries) : null;
  });

function CopyAge({ tone }) {
  const age = useCopyAge();
  return (
    <Text variant="caption" tone={tone}>
      {age ? `\nStock as of ${age}` : '\nStock is not on this phone yet'}
    </Text>
  );
}

function useNews(screen) {
  const isOnline = useIsOnline();
  const queued = useCountIn('queued');
  const refused = useCountIn('refused');
  const hasPosted = useDrafts(({ entries }) =>
    Object.values(entries).some(wasPosted),
  );
  // Over the editor, it would read as being about the open draft.
  if (refused && screen !== 'DocumentEditor') {
    const trouble = hasPosted
      ? 'to check: an earlier try was posted.'
      : 'could not be posted.';
    const text = `${isOnline ? '' : 'Offline. '}${refused} ${trouble}`;
    return { icon: CircleAlert, tone: 'bad', text };
  }
  if (!isOnline) {
    const text = `Offline.${queued ? ` ${queued} will post when you reconnect.` : ''}`;
    return { icon: CloudOff, tone: 'waiting', text };
  }
  const text = `${queued} waiting to post.`;
  return queued && { icon: CloudUpload, tone: 'waiting', text };
}

/** Says what is waiting or refused and how old the phone's copy is, and opens the outbox. */
export function OfflineBanner({ style }) {
  const navigation = useNavigation();
  const route = useRoute();
  const isOnline = useIsOnline();
  const news = useNews(route.name);
  if (!news || route.name === 'Outbox') return null;
  return (
    <Banner
      icon={news.icon}
      tone={news.tone}
      style={style}
      onPress={() => navigation.navigate('Outbox')}
    >
      {news.text}
      {!isOnline && <CopyAge tone={news.tone} />}
    </Banner>
  );
}
