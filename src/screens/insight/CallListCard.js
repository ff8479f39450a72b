import { countOf } from '@nameplate/common/text';
import { useIsFocused, useNavigation } from '@react-navigation/native';
import PhoneCall from 'lucide-react-native/icons/phone-call';
import { useRecord } from '../../api/queries';
import { ListRow, RowCard } from '../../components/ListRow';
import { useSession } from '../../store/session';

/** The way to the call list, with its best call. It loads by itself, and only while its screen is in front. */
export function CallListCard({ evenIfEmpty }) {
  const { navigate } = useNavigation();
  const storeId = useSession(session => session.storeId);
  const { data } = useRecord(
    '/ai/calls',
    { storeId },
    { enabled: useIsFocused() },
  );
  const first = data?.items[0];
  if (!first && !evenIfEmpty) return null;
  const words = first
    ? {
        title: `${countOf(data.items.length, 'customer')} worth a call this week`,
        note: `${first.customer.name}: ${first.summary}`,
      }
    : {
        title: 'This week’s calls',
        note: 'Whom to call, why, and with what offer',
      };
  return (
    <RowCard>
      <ListRow
        icon={PhoneCall}
        {...words}
        onPress={() => navigate('CallList')}
      />
    </RowCard>
  );
}
