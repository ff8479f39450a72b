import { DOCUMENT_TYPES } from '@nameplate/common/documentTypes';
import { capitalise } from '@nameplate/common/text';
import { Card } from '../../../components/Card';
import { Facts } from '../../../components/Facts';
import { SelectBox } from '../../../components/forms/SelectBox';
import { SwitchRow } from '../../../components/forms/SwitchRow';
import { PartyPicker } from '../../../components/pickers/PartyPicker';
import { useDraftField, useEdit } from '../../../store/editor';
import { asOpening, withParty } from '../../../store/editor/draft';
import { isCount } from '../../../store/editor/lines';
import { useSession } from '../../../store/session';
import { useToggle } from '../../../utils/useToggle';
import { NOBODY } from '../standing';
import { HeadingFact } from './HeadingFact';
import { PlaceFact, warehouseOptions } from './PlaceFact';
import { SourceFact } from './SourceFact';

function PartyFact({ draft, partyName }) {
  const edit = useEdit();
  const picking = useToggle();
  const { party, walkIn } = DOCUMENT_TYPES[draft.type];
  const noneLabel = walkIn && NOBODY[party];
  return (
    <>
      <HeadingFact
        field="partyId"
        label={capitalise(party)}
        value={partyName ?? (noneLabel || 'Choose')}
        onPress={picking.open}
      />
      <PartyPicker
        toggle={picking}
        type={party}
        storeId={draft.storeId}
        noneLabel={noneLabel}
        onPick={picked => edit(withParty, picked)}
      />
    </>
  );
}

function Destination({ draft }) {
  const { warehouses, otherWarehouses } = useSession();
  const others = [...warehouses, ...otherWarehouses].filter(
    ({ id }) => id !== draft.warehouseId,
  );
  return (
    <SelectBox
      label="Send to"
      hint={others.length === 0 && 'Add another warehouse in Settings first.'}
      options={warehouseOptions(others, draft.storeId)}
      {...useDraftField('toWarehouseId')}
    />
  );
}

/** Whom the document is made out to, where its goods are, and what it follows. */
export function HeadingCard({ draft, partyName }) {
  const edit = useEdit();
  return (
    <Card>
      <Facts>
        {DOCUMENT_TYPES[draft.type].party && (
          <PartyFact draft={draft} partyName={partyName} />
        )}
        <PlaceFact draft={draft} />
        <SourceFact draft={draft} />
      </Facts>
      {draft.type === 'transfer' && <Destination draft={draft} />}
      {isCount(draft) && (
        <SwitchRow
          label="Opening stock"
          hint="Goods come in at the cost you give, and are not profit"
          value={draft.isOpening}
          onChange={isOpening => edit(asOpening, isOpening)}
        />
      )}
    </Card>
  );
}
