export const unique = items => [...new Set(items)];

/** Adds up a whole-number field. Amounts of money go through money.js. */
export const totalOf = (items, field) =>
  items.reduce((total, item) => total + item[field], 0);

export const indexBy = (items, field) =>
  new Map(items.map(item => [item[field], item]));

export function groupBy(items, keyOf) {
  const groups = new Map();
  for (const item of items) {
    const key = keyOf(item);
    if (!groups.has(key)) groups.set(key, []);
    groups.get(key).push(item);
  }
  return groups;
}

export function pick(record, fields) {
  const picked = {};
  for (const field of fields) picked[field] = record[field];
  return picked;
}
