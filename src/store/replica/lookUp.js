import { listDocuments } from './documents.js';
import { getParty, listParties } from './parties.js';
import {
  getProduct,
  listProductLabels,
  listProducts,
  listStock,
} from './products.js';
import { listUnits, resolveCode, traceSerial } from './units.js';

const LOOKUPS = {
  '/codes': resolveCode,
  '/documents': listDocuments,
  '/parties': listParties,
  '/parties/:id': getParty,
  '/products': listProducts,
  '/products/:id': getProduct,
  '/products/labels': listProductLabels,
  '/serials': listUnits,
  '/serials/trace': traceSerial,
  '/stock': listStock,
};

const FINAL_ID = /[0-9a-f-]{36}$/;

/**
 * Answers `GET path` as the server would, or undefined if the copy cannot.
 *
 * replica             the copy
 * stores, warehouses  the user's
 * unsentParties       contacts added offline
 * seen                the server's last answer to this same call, if kept
 * opened(path)        all kept answers under a path
 */
export function lookUp(known, path, query = {}) {
  const [id] = FINAL_ID.exec(path) ?? [];
  const warehouses = known.warehouses.filter(
    ({ storeId }) => !query.storeId || storeId === query.storeId,
  );
  const answer = LOOKUPS[path.replace(FINAL_ID, ':id')];
  return answer?.({ ...known, warehouses }, { ...query, id });
}
