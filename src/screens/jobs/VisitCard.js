import { useNavigation } from '@react-navigation/native';
import { Card } from '../../components/Card';
import { Fact, Facts } from '../../components/Facts';
import { callPhone } from '../../utils/handOver';
import { useFormat } from '../../utils/useFormat';
import { timeFactOf } from './wording';

export function VisitCard({ job }) {
  const { push } = useNavigation();
  const format = useFormat();
  return (
    <Card>
      <Facts>
        <Fact
          label="Customer"
          value={job.customerName}
          onPress={() => push('Party', { id: job.customerId })}
        />
        <Fact
          label="Phone"
          value={job.phone}
          onPress={() => callPhone(job.phone)}
        />
        <Fact label="Address" value={job.address} wide />
        <Fact label="Technician" value={job.technicianName ?? 'Not assigned'} />
        <Fact {...timeFactOf(job, format)} />
        <Fact label="Store" value={job.storeName} />
        <Fact
          label="Started"
          value={job.startedAt && format.dateTime(job.startedAt)}
        />
        <Fact label="Requested online by" value={job.requestedBy} />
      </Facts>
    </Card>
  );
}
