import { DOCUMENT_TYPES } from '@nameplate/common/documentTypes';
import { exceeds, isNegative } from '@nameplate/common/money';
import { countOf } from '@nameplate/common/text';
import { availableIn } from '../../utils/stock';
import { roomIn, takesSerials } from './serials';

/** A shortage matters more than any slip, and only the server can be sure of one. */
export const mayLackStock = ({ type, warehouseId, lines }) =>
  DOCUMENT_TYPES[type].serials === 'stock' &&
  lines.some(
    ({ product, qty }) =>
      product.stock && qty > availableIn(product, warehouseId),
  );

/**
 * A slip that the server would refuse, in the shape of its refusal. That answer would
 * come after the confirmation, or offline hours later, when the customer has gone.
 */
export function faultIn(draft, { lines, total, eligible, due }) {
  if (lines.length === 0) return { message: 'Add at least one line.' };
  const lacksSerials = line =>
    takesSerials(draft, line.product) && roomIn(line, 'serials') > 0;
  const short =
    !DOCUMENT_TYPES[draft.type].serialsOptional && lines.find(lacksSerials);
  if (short) {
    const wanted = countOf(roomIn(short, 'serials'), 'more serial');
    return {
      line: short.seq,
      message: `${short.product.name} needs ${wanted}.`,
    };
  }
  if (draft.type === 'transfer' && !draft.toWarehouseId)
    return { field: 'toWarehouseId', message: 'Choose where the goods go.' };
  if (isNegative(total))
    return { field: 'discount', message: 'The discount is too large.' };
  if (exceeds(draft.subsidyAmount, eligible))
    return { field: 'subsidyAmount', message: 'The subsidy is too large.' };
  if (isNegative(due))
    return { field: 'paid', message: 'That is more than is due.' };
  return null;
}
