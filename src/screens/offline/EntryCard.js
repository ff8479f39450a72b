import { DOCUMENT_TYPES, priceFieldOf } from '@nameplate/common/documentTypes';
import { capitalise } from '@nameplate/common/text';
import { wasPosted } from '../../api/attempts';
import { Banner } from '../../components/Banner';
import { Card } from '../../components/Card';
import { Fact, Facts } from '../../components/Facts';
import { Pill } from '../../components/Pill';
import { labelOf } from '../../utils/documentNames';
import { useFormat } from '../../utils/useFormat';
import { NOBODY, statusOf } from '../documents/standing';
import { EntryActions } from './EntryActions';

function goodsOf({ lines: [first, ...others] }) {
  if (!first) return 'None yet';
  const more = others.length > 0 ? ` and ${others.length} more` : '';
  return `${first.qty} × ${first.product.name}${more}`;
}

/** A document that only this phone has, with what can be done about it. */
export function EntryCard({ entry }) {
  const format = useFormat();
  const { draft, state, refusal, waitsFor, queuedAt, updatedAt } = entry;
  const { party } = DOCUMENT_TYPES[draft.type];

  return (
    <Card
      title={labelOf(draft)}
      aside={
        <Pill {...statusOf({ status: wasPosted(entry) ? 'posted' : state })} />
      }
    >
      <Facts>
        {party && (
          <Fact
            label={capitalise(party)}
            value={draft.partyName ?? NOBODY[party]}
          />
        )}
        {priceFieldOf(draft) && (
          <Fact label="Total" value={format.money(draft.total)} />
        )}
        <Fact label="Items" value={goodsOf(draft)} />
        <Fact
          label={queuedAt ? 'Queued on' : 'Saved on'}
          value={format.dateTime(queuedAt ?? updatedAt)}
        />
      </Facts>
      {refusal && <Banner tone="bad">{refusal.message}</Banner>}
      {waitsFor && (
        <Banner>{`This posts once ${waitsFor} has gone through.`}</Banner>
      )}
      <EntryActions entry={entry} />
    </Card>
  );
}
