import {
  CHANNEL_LABELS,
  DOCUMENT_TYPES,
} from '@nameplate/common/documentTypes';
import { capitalise } from '@nameplate/common/text';
import { useNavigation } from '@react-navigation/native';
import Ban from 'lucide-react-native/icons/ban';
import { Banner } from '../../../components/Banner';
import { Card } from '../../../components/Card';
import { Fact, Facts } from '../../../components/Facts';
import { Pill } from '../../../components/Pill';
import { useFormat } from '../../../utils/useFormat';
import { ProgressFact } from '../DocumentCard';
import {
  NOBODY,
  dueDateLabelOf,
  hasChannel,
  statusOf,
  titleOf,
} from '../standing';

export function FactsCard({ document }) {
  const { navigate } = useNavigation();
  const format = useFormat();
  const { party } = DOCUMENT_TYPES[document.type];
  const { partyId, jobId, dueDate, toWarehouseName, voidedAt } = document;
  const when = instant => instant && format.dateTime(instant);

  return (
    <Card
      title={titleOf(document)}
      aside={<Pill {...statusOf(document, format.today())} />}
    >
      {voidedAt && (
        <Banner icon={Ban} tone="bad">
          Voided by {document.voidedByName} on {when(voidedAt)}:{' '}
          {document.voidReason}
        </Banner>
      )}
      <Facts>
        {party && (
          <Fact
            label={capitalise(party)}
            value={document.partyName ?? NOBODY[party]}
            onPress={partyId && (() => navigate('Party', { id: partyId }))}
          />
        )}
        <Fact
          label={toWarehouseName ? 'From' : 'Store and warehouse'}
          value={`${document.storeName} · ${document.warehouseName}`}
        />
        <Fact
          label="To"
          value={
            toWarehouseName && `${document.toStoreName} · ${toWarehouseName}`
          }
        />
        <Fact label="Posted" value={when(document.postedAt)} />
        <Fact label="Made by" value={document.createdByName} />
        <Fact label="Queued offline" value={when(document.queuedAt)} />
        <Fact
          label="Channel"
          value={hasChannel(document) && CHANNEL_LABELS[document.channel]}
        />
        <Fact
          label={dueDateLabelOf(document)}
          value={dueDate && format.date(dueDate)}
        />
        <Fact label="Rest closed" value={when(document.closedAt)} />
        <Fact
          label="Parts for"
          value={jobId && 'After-sales job'}
          onPress={() => navigate('Job', { id: jobId })}
        />
        <ProgressFact document={document} />
        <Fact wide label="Note" value={document.note} />
      </Facts>
    </Card>
  );
}
