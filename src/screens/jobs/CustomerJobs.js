import { useNavigation } from '@react-navigation/native';
import { useRecord } from '../../api/queries';
import { Card } from '../../components/Card';
import { ListRow, RowCard } from '../../components/ListRow';
import { SectionTitle } from '../../components/SectionTitle';
import { Loaded } from '../../components/States';
import { Text } from '../../components/Text';
import { useFormat } from '../../utils/useFormat';
import { JobStatusPill } from './JobStatusPill';
import { timeFactOf, titleOf } from './wording';

const SHOWN = 3;

/** A section of a customer's page, with their latest jobs. */
export function CustomerJobs({ customer: { id, name } }) {
  const { push } = useNavigation();
  const format = useFormat();
  const query = useRecord('/jobs', { customerId: id, limit: SHOWN });
  const customer = { id, name };

  const jobRows = ({ items, nextCursor }) => (
    <RowCard>
      {items.map(job => (
        <ListRow
          key={job.id}
          title={titleOf(job)}
          note={timeFactOf(job, format).value}
          aside={<JobStatusPill job={job} />}
          onPress={() => push('Job', { id: job.id })}
        />
      ))}
      {nextCursor && (
        <ListRow
          title="All their jobs"
          onPress={() => push('Jobs', { customer, status: 'all' })}
        />
      )}
    </RowCard>
  );

  return (
    <>
      <SectionTitle
        action={{
          label: 'New job',
          onPress: () => push('JobForm', { customer }),
        }}
      >
        After-sales
      </SectionTitle>
      {query.data?.items.length === 0 ? (
        <Card>
          <Text variant="note">No installations or repairs yet.</Text>
        </Card>
      ) : (
        <Loaded query={query}>{jobRows}</Loaded>
      )}
    </>
  );
}
