import { JOB_TYPE_LABELS } from '@nameplate/common/jobs';
import { useNavigation } from '@react-navigation/native';
import { Card } from '../../components/Card';
import { Fact, Facts } from '../../components/Facts';
import { Column, Row } from '../../components/Layout';
import { Text } from '../../components/Text';
import { useFormat } from '../../utils/useFormat';
import { JobStatusPill } from './JobStatusPill';
import { NOTE_LABELS } from './wording';

function WarrantyFact({ until }) {
  const format = useFormat();
  return until >= format.today() ? (
    <Fact label="Warranty" tone="good" value={`Until ${format.date(until)}`} />
  ) : (
    <Fact label="Warranty" value={`Ended ${format.date(until)}`} />
  );
}

function Paragraph({ label, text }) {
  return (
    <Fact label={label} wide>
      {Boolean(text) && <Text selectable>{text}</Text>}
    </Fact>
  );
}

/** What is to be done, and to which appliance. */
export function WorkCard({ job }) {
  const { push } = useNavigation();
  const { status, serial, sale, warrantyUntil } = job;
  return (
    <Card>
      <Column>
        <Row>
          <Text variant="note" fill>
            {job.number}
          </Text>
          <JobStatusPill job={{ status }} />
        </Row>
        <Text variant="figure">
          {job.appliance || JOB_TYPE_LABELS[job.type]}
        </Text>
      </Column>
      <Facts>
        <Paragraph label={NOTE_LABELS[job.type]} text={job.note} />
        <Paragraph
          label={status === 'cancelled' ? 'Why it was cancelled' : 'Work done'}
          text={job.outcome}
        />
        <Fact
          label="Serial"
          value={serial}
          onPress={job.serialUnitId && (() => push('SerialTrace', { serial }))}
        />
        {warrantyUntil && <WarrantyFact until={warrantyUntil} />}
        <Fact
          label="Sale"
          value={sale?.number}
          wide
          onPress={() => push('Document', { id: sale.id })}
        />
      </Facts>
    </Card>
  );
}
