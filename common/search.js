// What a record is found by, alike on the server and in the phone's offline copy.
import { barcodeKey, fold } from './text.js';

// "RF-28" and "138 0013" match however they are spaced.
const withoutSeparators = text => fold(text).replace(/[\s\-.()/+]/g, '');

export const searchText = (...fields) =>
  fields.filter(Boolean).map(withoutSeparators).join(' ');

/** The pieces of a query, all of which must be in a record's search text. */
export const searchWords = (query = '') =>
  query.split(/\s+/).map(withoutSeparators).filter(Boolean);

export const productSearchText = ({
  name,
  brand,
  model,
  sku,
  category,
  barcode,
}) => searchText(name, brand, model, sku, category, barcodeKey(barcode));

export const partySearchText = ({ name, phone }) => searchText(name, phone);
