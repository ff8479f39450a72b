import { countOf } from '@nameplate/common/text';
import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import PackageMinus from 'lucide-react-native/icons/package-minus';
import ScanBarcode from 'lucide-react-native/icons/scan-barcode';
import TrendingUp from 'lucide-react-native/icons/trending-up';
import Wrench from 'lucide-react-native/icons/wrench';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useRecord } from '../../api/queries';
import { AreaGrid } from '../../components/AreaGrid';
import { Card } from '../../components/Card';
import { Column, Row } from '../../components/Layout';
import { ListRow, RowCard } from '../../components/ListRow';
import { OfflineBanner } from '../../components/OfflineBanner';
import { Page } from '../../components/Page';
import { RoundButton } from '../../components/RoundButton';
import { SectionTitle } from '../../components/SectionTitle';
import { StatCard } from '../../components/StatCard';
import { Loaded } from '../../components/States';
import { Bars } from '../../components/charts/Bars';
import { HOME_AREAS } from '../../config/areas';
import { useSession } from '../../store/session';
import { colors } from '../../theme';
import { useFormat } from '../../utils/useFormat';
import { CallListCard } from '../insight/CallListCard';
import { FirstSteps } from './FirstSteps';
import { HomeHeader } from './HomeHeader';

function Today({ home, navigate }) {
  const format = useFormat();
  return (
    <>
      {!home.hasDocuments && <FirstSteps hasProducts={home.hasProducts} />}
      <SectionTitle>Today</SectionTitle>
      <Row align="stretch">
        <StatCard
          icon={TrendingUp}
          tone="good"
          label="Sales"
          value={format.shortMoney(home.salesToday)}
          onPress={() =>
            navigate('Documents', {
              type: 'sale',
              from: format.today(),
              to: format.today(),
            })
          }
        />
        <StatCard
          icon={PackageMinus}
          tone="waiting"
          label="Low stock"
          value={format.count(home.lowStock)}
          onPress={() => navigate('StockLookup', { lowStock: true })}
        />
        <StatCard
          icon={Wrench}
          tone="neutral"
          label="Open jobs"
          value={format.count(home.openJobs)}
          onPress={() => navigate('Jobs')}
        />
      </Row>
    </>
  );
}

function ThisWeek({ home, navigate }) {
  const format = useFormat();
  const points = home.week.map(({ date, sales }) => ({
    label: format.date(date, 'ddd'),
    value: Number(sales),
    isCurrent: date === format.today(),
  }));
  return (
    <>
      <SectionTitle>Sales, last 7 days</SectionTitle>
      <Card>
        <Bars
          label={points
            .map(day => `${day.label} ${format.money(day.value)}`)
            .join(', ')}
          points={points}
        />
      </Card>
      <CallListCard />
      <RowCard>
        {home.overdueLoans > 0 && (
          <ListRow
            icon={CalendarClock}
            title={`${countOf(home.overdueLoans, 'loan')} overdue`}
            onPress={() =>
              navigate('Documents', { type: 'loan_out', status: 'overdue' })
            }
          />
        )}
      </RowCard>
    </>
  );
}

export function HomeScreen({ navigation: { navigate } }) {
  const storeId = useSession(session => session.storeId);
  const query = useRecord('/home', { storeId });
  return (
    <View
      style={[styles.screen, { paddingBottom: useSafeAreaInsets().bottom }]}
    >
      <HomeHeader />
      <Column fill>
        <Page onRefresh={query.refetch}>
          <OfflineBanner />
          <Loaded query={query}>
            {home => <Today home={home} navigate={navigate} />}
          </Loaded>
          <Card>
            <AreaGrid areas={HOME_AREAS} onOpen={navigate} />
          </Card>
          {query.data?.hasDocuments && (
            <ThisWeek home={query.data} navigate={navigate} />
          )}
        </Page>
        <RoundButton
          icon={ScanBarcode}
          label="Scan"
          onPress={() => navigate('Scanner')}
        />
      </Column>
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, backgroundColor: colors.page },
});
