import { countOf } from '@nameplate/common/text';
import { useIsFocused, useNavigation } from '@react-navigation/native';
import PhoneCall from 'lucide-react-native/icons/phone-call';
import { useRecord } from '../../api/queries';
import { ListRow, RowCard } from '../../components/ListRow';
import { useSession } from '../../store/session';

/** Home's way to the call list. It loads by itself, and only while Home is in front. */
export function CallListCard() {
  const { navigate } = useNavigation();
  const storeId = useSession(session => session.storeId);
  const { data } = useRecord(
    '/ai/calls',
    { storeId },
    { enabled: useIsFocused() },
  );
  const first = data?.items[0];
  if (!first) return null;
  return (
    <RowCard>
      <ListRow
        icon={PhoneCall}
        title={`${countOf(data.items.length, 'customer')} worth a call this week`}
        note={`${first.customer.name}: ${first.summary}`}
        onPress={() => navigate('CallList')}
      />
    </RowCard>
  );
}
