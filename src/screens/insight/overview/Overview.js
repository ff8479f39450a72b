import { isManager } from '@nameplate/common/roles';
import { useNavigation } from '@react-navigation/native';
import Bookmark from 'lucide-react-native/icons/bookmark';
import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import Hourglass from 'lucide-react-native/icons/hourglass';
import ListFilter from 'lucide-react-native/icons/list-filter';
import Repeat from 'lucide-react-native/icons/repeat';
import Users from 'lucide-react-native/icons/users';
import { useRecord } from '../../../api/queries';
import { Card } from '../../../components/Card';
import { Column, Row } from '../../../components/Layout';
import { ListRow, RowCard } from '../../../components/ListRow';
import { SectionTitle } from '../../../components/SectionTitle';
import { ShareBar } from '../../../components/ShareBar';
import { StatCard } from '../../../components/StatCard';
import { Loaded } from '../../../components/States';
import { Text } from '../../../components/Text';
import { useSession } from '../../../store/session';
import { AccuracyCard } from '../AccuracyCard';
import { CallCard } from '../calls/CallCard';
import { useInsightFormat } from '../useInsightFormat';
import { StandingsCard } from './StandingsCard';

const CALLS_SHOWN = 4;

function TopCalls({ storeId }) {
  const { navigate } = useNavigation();
  const query = useRecord('/ai/calls', { storeId });
  return (
    <>
      <SectionTitle
        action={{ label: 'See all', onPress: () => navigate('CallList') }}
      >
        Worth a call this week
      </SectionTitle>
      <Loaded query={query}>
        {({ items }) =>
          items.length === 0 ? (
            <Card>
              <Text variant="note">Nobody is due a call this week.</Text>
            </Card>
          ) : (
            items
              .slice(0, CALLS_SHOWN)
              .map(call => (
                <CallCard
                  key={call.customer.id}
                  suggestion={call}
                  storeId={storeId}
                />
              ))
          )
        }
      </Loaded>
    </>
  );
}

function OwnSegments({ saved }) {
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
