// What can be told about a priced document without looking at stock.
import { DOCUMENT_TYPES } from '@nameplate/common/documentTypes';
import {
  MAX_AMOUNT,
  exceeds,
  isNegative,
  isZero,
} from '@nameplate/common/money';
import { codeKey } from '@nameplate/common/text';
import { conflict, invalid } from '../../http/refusals.js';

export function checkAmounts(document) {
  for (const { product, amount, seq } of document.lines) {
    if (isNegative(amount)) {
      throw invalid(
        `lines.${seq - 1}.discount`,
        `The discount on ${product.name} is more than its price.`,
        { line: seq },
      );
    }
  }
  if (isNegative(document.total))
    throw invalid('discount', 'The discount is more than the total.');
  if (exceeds(document.subtotal, MAX_AMOUNT))
    throw invalid('lines', `The lines may total at most ${MAX_AMOUNT}.`);
}

export function checkFieldsApply(document) {
  const { type } = document;
  const { label, paidLabel } = DOCUMENT_TYPES[type];
  const applies = {
    paid: paidLabel,
    discount: type !== 'sale_return',
    refund: type === 'sale',
    subsidyAmount: type === 'sale',
  };
  const stray = Object.keys(applies).find(
    field => !applies[field] && !isZero(document[field]),
  );
  if (stray)
    throw invalid(
      stray,
      `${stray}: does not apply to this ${label.toLowerCase()}.`,
    );
  if (document.isOpening && type !== 'stocktake')
    throw invalid('isOpening', 'Only a stocktake can be opening stock.');
  if (document.isExchange && (type !== 'sale_return' || !isZero(document.paid)))
    throw invalid(
      'isExchange',
      'An exchange starts with a sale return that refunds nothing.',
    );
}

export function checkStoresActive(places) {
  const closed = places.find(place => place && !place.isActive);
  if (closed)
    throw conflict(
      'store_inactive',
      `${closed.storeName} is inactive, so nothing can be posted there.`,
    );
}

function checkSerialsDiffer(lines) {
  const seen = new Set();
  for (const line of lines) {
    for (const serial of [...line.serials, ...line.componentSerials]) {
      const key = codeKey(serial);
      if (seen.has(key))
        throw conflict('serial_repeated', `${serial} is listed twice.`, {
          line: line.seq,
        });
      seen.add(key);
    }
  }
}

export function checkComplete(document) {
  const { party, walkIn, takesDisabled } = DOCUMENT_TYPES[document.type];
  checkStoresActive([document.store, document.warehouse, document.toWarehouse]);
  if (document.lines.length === 0)
    throw invalid('lines', 'Add at least one line.');
  if (party && !walkIn && !document.partyId)
    throw invalid('partyId', `Choose a ${party}.`);

  for (const { product, qty, seq, draws } of document.lines) {
    if (qty === 0 && document.type !== 'stocktake') {
      throw invalid(
        `lines.${seq - 1}.qty`,
        `Enter a quantity for ${product.name}.`,
        { line: seq },
      );
    }
    // What was ordered or lent before a product was disabled can still be delivered.
    if (product.status === 'disabled' && !takesDisabled && draws.length === 0) {
      throw conflict('product_disabled', `${product.name} is disabled.`, {
        line: seq,
      });
    }
  }
  checkSerialsDiffer(document.lines);
}
