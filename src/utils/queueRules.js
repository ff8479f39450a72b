// How the documents in the queue bear on each other.
import { draftOf } from '@nameplate/common/drafts';
import { codeKey } from '@nameplate/common/text';
import { nounOf } from './documentNames';

const HANDS_OVER = ['sale', 'loan_out', 'purchase_return'];
const BRINGS_NO_GOODS = [...HANDS_OVER, 'sales_preorder', 'pending_outbound'];

const contentOf = draft =>
  JSON.stringify({ ...draftOf(draft), queuedAt: null });

export const isUnchanged = (draft, sent) =>
  contentOf(draft) === contentOf(sent);

const productIdsOf = ({ lines }) =>
  lines
    .flatMap(line => [line, ...(line.product?.components ?? [])])
    .map(({ productId }) => productId);

function shareProduct(one, other) {
  const ids = new Set(productIdsOf(one));
  return productIdsOf(other).some(id => ids.has(id));
}

/** Whether a draft follows an earlier one, or needs goods that the earlier one brings in. */
export const dependsOn = (draft, earlier) =>
  draft.sourceDocumentId === earlier.id ||
  (!BRINGS_NO_GOODS.includes(earlier.type) &&
    (earlier.toWarehouseId ?? earlier.warehouseId) === draft.warehouseId &&
    shareProduct(draft, earlier));

/** Whether a draft may be the other one, entered again. */
export const mayRepeat = (draft, other) =>
  draft.type === other.type &&
  (draft.partyId ?? null) === (other.partyId ?? null) &&
  shareProduct(draft, other);

const serialsHandedOver = draft =>
  HANDS_OVER.includes(draft.type)
    ? draft.lines.flatMap(line => line.serials ?? [])
    : [];

/** The refusal for handing over a unit that one of the `queued` drafts already does. */
export function clashWith(queued, draft) {
  for (const other of queued.filter(({ id }) => id !== draft.id)) {
    const taken = new Set(serialsHandedOver(other).map(codeKey));
    const serial = serialsHandedOver(draft).find(each =>
      taken.has(codeKey(each)),
    );
    if (serial) {
      return {
        code: 'already_queued',
        message: `${serial} is already on a ${nounOf(other)} that is waiting to post.`,
        line: draft.lines.findIndex(line => line.serials?.includes(serial)) + 1,
      };
    }
  }
  return null;
}
