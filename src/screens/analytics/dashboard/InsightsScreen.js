import { periodNamed } from '@nameplate/common/periods';
import { useIsFocused } from '@react-navigation/native';
import FileText from 'lucide-react-native/icons/file-text';
import TrendingUp from 'lucide-react-native/icons/trending-up';
import Users from 'lucide-react-native/icons/users';
import { useState } from 'react';
import { useRecord } from '../../../api/queries';
import { Column, Row } from '../../../components/Layout';
import { Page } from '../../../components/Page';
import { PeriodPicker } from '../../../components/PeriodPicker';
import { QuickCard } from '../../../components/QuickCard';
import { Screen } from '../../../components/Screen';
import { Loaded } from '../../../components/States';
import { StoreSwitcher } from '../../../components/StoreSwitcher';
import { useSession } from '../../../store/session';
import { useFormat } from '../../../utils/useFormat';
import { CallListCard } from '../../insight/CallListCard';
import { Dashboard } from './Dashboard';

const TOOLS = {
  CustomerInsight: { label: 'Customers', icon: Users },
  Forecasts: { label: 'Forecast', icon: TrendingUp },
  Reports: { label: 'Reports', icon: FileText },
};

export function InsightsScreen({ navigation: { navigate } }) {
  const format = useFormat();
  const storeId = useSession(session => session.storeId);
  const [period, setPeriod] = useState(() =>
    periodNamed('last30Days', format.today()),
  );
  // Every posting reloads it, so it rests while another screen is in front.
  const query = useRecord(
    '/ai/dashboard',
    { storeId, ...period },
    { enabled: useIsFocused() },
  );

  return (
    <Screen title="AI insights">
      <Page onRefresh={query.refetch}>
        <Row align="stretch">
          {Object.entries(TOOLS).map(([screen, tool]) => (
            <QuickCard
              key={screen}
              {...tool}
              onPress={() => navigate(screen)}
            />
          ))}
        </Row>
        <CallListCard evenIfEmpty />
        <Column gap="xs">
          <StoreSwitcher />
          <PeriodPicker value={period} onChange={setPeriod} />
        </Column>
        <Loaded query={query}>
          {dashboard => <Dashboard dashboard={dashboard} />}
        </Loaded>
      </Page>
    </Screen>
  );
}
