import { JOB_TYPE_LABELS } from '@nameplate/common/jobs';
import { useNavigation } from '@react-navigation/native';
import { Card } from '../../components/Card';
import { Fact, Facts } from '../../components/Facts';
import { Pill } from '../../components/Pill';
import { Text } from '../../components/Text';
import { callPhone } from '../../utils/handOver';
import { useFormat } from '../../utils/useFormat';
import { JobStatusPill } from './JobStatusPill';
import { timeFactOf } from './wording';

export function VisitCard({ job }) {
  const { push } = useNavigation();
  const format = useFormat();
  return (
    <Card
      title={job.number}
      aside={<JobStatusPill job={{ status: job.status }} />}
    >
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

function WarrantyPill({ until }) {
  return until >= useFormat().today() ? (
    <Pill tone="good" label="Under warranty" />
  ) : (
    <Pill tone="quiet" label="Out of warranty" />
  );
}

function Paragraph({ label, text }) {
  return (
    <Fact label={label} wide>
      {Boolean(text) && <Text selectable>{text}</Text>}
    </Fact>
  );
}

export function WorkCard({ job }) {
  const { push } = useNavigation();
  const format = useFormat();
  const { serial, sale, warrantyUntil } = job;
  return (
    <Card
      title={JOB_TYPE_LABELS[job.type]}
      aside={warrantyUntil && <WarrantyPill until={warrantyUntil} />}
    >
      <Facts>
        <Fact label="Appliance" value={job.appliance || 'Not named'} wide />
        <Fact
          label="Serial"
          value={serial}
          onPress={job.serialUnitId && (() => push('SerialTrace', { serial }))}
        />
        <Fact
          label="Warranty until"
          value={warrantyUntil && format.date(warrantyUntil)}
        />
        <Fact
          label="Sale"
          value={sale?.number}
          wide
          onPress={() => push('Document', { id: sale.id })}
        />
        <Paragraph label="What is wanted" text={job.note} />
        <Paragraph
          label={
            job.status === 'cancelled' ? 'Why it was cancelled' : 'Work done'
          }
          text={job.outcome}
        />
      </Facts>
    </Card>
  );
}
