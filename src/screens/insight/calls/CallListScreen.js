import { CALL_REASONS } from '@nameplate/common/insight';
import PhoneCall from 'lucide-react-native/icons/phone-call';
import { useRecord } from '../../../api/queries';
import { ChoiceChips } from '../../../components/Chips';
import { PagedList } from '../../../components/PagedList';
import { useSession } from '../../../store/session';
import { optionsFrom } from '../../../utils/options';
import { ScreenWithDefinitions } from '../ScreenWithDefinitions';
import { CallCard } from './CallCard';
import { ResultsCard } from './ResultsCard';

const FILTERS = [{ label: 'Most valuable' }, ...optionsFrom(CALL_REASONS)];

export function CallListScreen({ route, navigation: { navigate, setParams } }) {
  const { reason } = route.params;
  const storeId = useSession(session => session.storeId);
  const query = useRecord('/ai/calls', { storeId, reason });
  const { items, results } = query.data ?? {};

  return (
    <ScreenWithDefinitions
      title="This week’s calls"
      topics={['calls']}
      secondary={{
        label: 'Customer insight',
        onPress: () => navigate('CustomerInsight', {}, { pop: true }),
      }}
      toolbar={
        <ChoiceChips
          options={FILTERS}
          value={reason}
          onChange={value => setParams({ reason: value })}
        />
      }
    >
      <PagedList
        query={{ ...query, data: items }}
        keyOf={({ customer }) => customer.id}
        header={
          results?.contacted > 0 ? <ResultsCard results={results} /> : null
        }
        empty={{
          icon: PhoneCall,
          title: reason
            ? 'Nobody to call for this'
            : 'Nobody to call this week',
          message:
            'Customers appear here as their appliances age, warranties end and refills fall due.',
        }}
      >
        {suggestion => <CallCard suggestion={suggestion} storeId={storeId} />}
      </PagedList>
    </ScreenWithDefinitions>
  );
}
