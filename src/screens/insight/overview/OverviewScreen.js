import Users from 'lucide-react-native/icons/users';
import { useList, useRecord } from '../../../api/queries';
import { Page } from '../../../components/Page';
import { Loaded } from '../../../components/States';
import { StoreSwitcher } from '../../../components/StoreSwitcher';
import { NoSalesYet } from '../../../components/ai/NoSalesYet';
import { useSession } from '../../../store/session';
import { useToggle } from '../../../utils/useToggle';
import { ScreenWithDefinitions } from '../ScreenWithDefinitions';
import { Overview } from './Overview';
import { SegmentSheet } from './SegmentSheet';

export function OverviewScreen({ navigation: { navigate } }) {
  const storeId = useSession(session => session.storeId);
  const query = useRecord('/ai/customers/overview', { storeId });
  const saved = useList('/ai/segments', { limit: 200 }).data ?? [];
  const picker = useToggle();
  const hasCustomers = query.data?.everyone.customers > 0;

  return (
    <ScreenWithDefinitions
      title="Customer insight"
      topics={['purchases', 'standings']}
      secondary={{
        label: 'Saved insights',
        onPress: () => navigate('SavedInsights'),
      }}
      primary={{
        label: 'Analyse a segment',
        disabled: !hasCustomers,
        onPress: picker.open,
      }}
    >
      <Page onRefresh={query.refetch}>
        <StoreSwitcher />
        <Loaded query={query}>
          {overview =>
            hasCustomers ? (
              <>
                <Overview overview={overview} saved={saved} />
                <SegmentSheet
                  toggle={picker}
                  overview={overview}
                  saved={saved}
                />
              </>
            ) : (
              <NoSalesYet
                icon={Users}
                title="No customers have bought yet"
                message="Name the customer on a sale, and this page learns whom to call, why, and with what offer."
              />
            )
          }
        </Loaded>
      </Page>
    </ScreenWithDefinitions>
  );
}
