// Puts words together. Every joiner leaves out the parts that are missing.

const joinWith =
  separator =>
  (...parts) =>
    parts.filter(Boolean).join(separator);

export const sentences = joinWith(' ');
export const paragraphs = joinWith('\n\n');

/** One part to a line. */
export const stacked = joinWith('\n');

/** "Repair · Frost 470 L fridge" */
export const dotted = joinWith(' · ');

/** "A, B and C" */
export const inWords = (names, conjunction = 'and') =>
  joinWith(` ${conjunction} `)(names.slice(0, -1).join(', '), names.at(-1));

export const formatPercent = fraction => `${Math.round(100 * fraction)}%`;

/** "HDMI cable, 2 m" would break a sentence in two, so it becomes "HDMI cable (2 m)". */
export const midSentence = productName =>
  productName.replace(/^([^,()]+), ([^()]+)$/, '$1 ($2)');

/** A store as its customers know it: "Bright Home Riverside". */
export function shopName(companyName, storeName = '') {
  if (companyName.includes(storeName)) return companyName;
  return storeName.includes(companyName)
    ? storeName
    : `${companyName} ${storeName}`;
}
