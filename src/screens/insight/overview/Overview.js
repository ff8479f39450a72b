import { isManager } from '@nameplate/common/roles';
import { useNavigation } from '@react-navigation/native';
import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import Hourglass from 'lucide-react-native/icons/hourglass';
import Repeat from 'lucide-react-native/icons/repeat';
import Users from 'lucide-react-native/icons/users';
import { Card } from '../../../components/Card';
import { Column, Row } from '../../../components/Layout';
import { ListRow, RowCard } from '../../../components/ListRow';
import { SectionTitle } from '../../../components/SectionTitle';
import { ShareBar } from '../../../components/ShareBar';
import { StatCard } from '../../../components/StatCard';
import { useSession } from '../../../store/session';
import { AccuracyCard } from '../AccuracyCard';
import { useInsightFormat } from '../useInsightFormat';
import { OwnSegments } from './OwnSegments';
import { StandingsCard } from './StandingsCard';
import { TopCalls } from './TopCalls';

export function Overview({ overview, saved }) {
  const { navigate } = useNavigation();
  const { user, storeId } = useSession();
  const format = useInsightFormat();
  const { everyone, standings, cohorts, accuracy } = overview;
  const open = rules => navigate('Segment', { rules: { ...rules, storeId } });

  return (
    <>
      <Row align="stretch">
        <StatCard
          icon={Users}
          label="Customers"
          value={format.count(everyone.customers)}
          onPress={() => open({})}
        />
        <StatCard
          icon={Repeat}
          label="Bought again"
          value={format.percent(everyone.repeatPurchaseRate)}
        />
        <StatCard
          icon={CalendarClock}
          label="Typical gap"
          value={format.days(everyone.typicalGapDays)}
        />
      </Row>
      <StandingsCard standings={standings} onOpen={open} />
      <TopCalls storeId={storeId} />
      <SectionTitle>Who comes back</SectionTitle>
      <Card title="Bought again, by year of first purchase">
        <Column>
          {cohorts.map(({ firstYear, customers, repeatPurchaseRate }) => (
            <ShareBar
              key={firstYear}
              label={firstYear}
              note={format.customers(customers)}
              fraction={repeatPurchaseRate}
              onPress={() => open({ firstYear })}
            />
          ))}
        </Column>
      </Card>
      <AccuracyCard accuracy={accuracy} />
      <OwnSegments saved={saved} />
      <RowCard>
        {isManager(user) && (
          <ListRow
            icon={Hourglass}
            title="Service life"
            note="How long each category lasts"
            onPress={() => navigate('ServiceLives')}
          />
        )}
      </RowCard>
    </>
  );
}
