import { DOCUMENT_TYPES } from '@nameplate/common/documentTypes';
import { useList } from '../../../api/queries';
import { obstacleToTaking } from '../../../store/editor/scanning';

const NAMES_ITS_UNITS = ['sale', 'loan_out', 'purchase'];

/** Which units to ask the server for, or nothing where serials are new to us. */
function unitsWanted(draft, field) {
  const { warehouseId, partyId } = draft;
  const onHand = { warehouseId, onHand: true };
  if (field === 'componentSerials') return draft.type === 'assembly' && onHand;
  return {
    stock: onHand,
    counted: onHand,
    sold: { status: 'sold', customerId: partyId },
    loaned: { status: 'loaned', customerId: partyId },
  }[DOCUMENT_TYPES[draft.type].serials];
}

/** A list query whose `data` is the serials of a product that can be ticked onto the draft. */
export function useOfferedSerials({ draft, field, productId, q }) {
  const source = draft.sources.find(({ type }) =>
    NAMES_ITS_UNITS.includes(type),
  );
  const ofSource =
    source?.lines.filter(line => line.productId === productId) ?? [];
  const wanted = ofSource.length === 0 && unitsWanted(draft, field);
  const query = useList(
    '/serials',
    { productId, q, ...wanted },
    { enabled: Boolean(wanted) },
  );

  if (!wanted) return { data: ofSource.flatMap(line => line.leftSerials) };
  const mustBeFree = wanted.onHand && draft.type !== 'stocktake';
  const units = (query.data ?? []).filter(
    unit => !mustBeFree || !obstacleToTaking(draft, unit),
  );
  return { ...query, data: units.map(unit => unit.serial) };
}
