import { useNavigation } from '@react-navigation/native';
import Plug from 'lucide-react-native/icons/plug';
import Wrench from 'lucide-react-native/icons/wrench';
import { Card } from '../../components/Card';
import { Fact, Facts } from '../../components/Facts';
import { IconTile } from '../../components/IconTile';
import { Text } from '../../components/Text';
import { useSession } from '../../store/session';
import { size } from '../../theme';
import { useFormat } from '../../utils/useFormat';
import { JobStatusPill } from './JobStatusPill';
import { Stars } from './Stars';
import { timeFactOf, titleOf } from './wording';

const ICONS = { install: Plug, repair: Wrench };

export function JobCard({ job }) {
  const navigation = useNavigation();
  const format = useFormat();
  const showsOneStore = useSession(session => Boolean(session.storeId));
  const place = showsOneStore
    ? { label: 'Address', value: job.address }
    : { label: 'Store', value: job.storeName };
  const remark = job.ratingComment ? `“${job.ratingComment}”` : job.note;
  return (
    <Card
      lead={<IconTile icon={ICONS[job.type]} side={size.tile} />}
      title={titleOf(job)}
      aside={<JobStatusPill job={job} />}
      onPress={() => navigation.push('Job', { id: job.id })}
    >
      <Facts>
        <Fact label="Customer" value={job.customerName} />
        <Fact {...timeFactOf(job, format)} />
        <Fact label="Technician" value={job.technicianName ?? 'Not assigned'} />
        {job.rating ? (
          <Fact label="Rating">
            <Stars rating={job.rating} />
          </Fact>
        ) : (
          <Fact {...place} />
        )}
      </Facts>
      {Boolean(remark) && (
        <Text variant="note" numberOfLines={2}>
          {remark}
        </Text>
      )}
    </Card>
  );
}
