import { STARS } from '@nameplate/common/jobs';
import { countOf } from '@nameplate/common/text';
import Star from 'lucide-react-native/icons/star';
import { StyleSheet } from 'react-native';
import { useList } from '../../api/queries';
import { Avatar } from '../../components/Avatar';
import { Card } from '../../components/Card';
import { Column, Row } from '../../components/Layout';
import { PagedList } from '../../components/PagedList';
import { ProgressBar } from '../../components/ProgressBar';
import { Screen } from '../../components/Screen';
import { Text } from '../../components/Text';
import { useSession } from '../../store/session';
import { Stars } from './Stars';

const BEST_FIRST = [...STARS].reverse();

function Spread({ technician: { average, rated, counts } }) {
  return (
    <Row gap="lg">
      <Column gap="xs">
        <Text variant="display">{average.toFixed(1)}</Text>
        <Stars rating={average} size={16} />
        <Text variant="caption">{countOf(rated, 'rating')}</Text>
      </Column>
      <Column fill>
        {BEST_FIRST.map(stars => (
          <Row key={stars} align="flex-start">
            <Text variant="caption">{stars}</Text>
            <Column fill style={styles.bar}>
              <ProgressBar fraction={counts[stars - 1] / rated} />
            </Column>
            <Text variant="caption" align="right" style={styles.count}>
              {counts[stars - 1]}
            </Text>
          </Row>
        ))}
      </Column>
    </Row>
  );
}

export function RatingsScreen({ navigation }) {
  const storeId = useSession(session => session.storeId);
  const query = useList('/jobs/ratings', { storeId });
  const openJobs = ({ id, name }) =>
    navigation.push('Jobs', { technician: { id, name }, status: 'done' });
  return (
    <Screen title="Ratings">
      <PagedList
        query={query}
        empty={{
          icon: Star,
          title: 'No ratings yet',
          message:
            'Complete a job, then share its rating link with the customer.',
        }}
      >
        {technician => (
          <Card
            lead={<Avatar name={technician.name} />}
            title={technician.name}
            aside={
              <Text variant="caption">
                {countOf(technician.done, 'job')} done ›
              </Text>
            }
            onPress={() => openJobs(technician)}
          >
            {technician.rated > 0 ? (
              <Spread technician={technician} />
            ) : (
              <Text variant="note">Not rated yet.</Text>
            )}
          </Card>
        )}
      </PagedList>
    </Screen>
  );
}

const styles = StyleSheet.create({
  bar: { marginTop: -1 },
  count: { minWidth: 24 },
});
