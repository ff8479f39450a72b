const CURRENCY_SIGN = /[$£¥€]/;
const GROUPING_SPACE = / (?=\d{3}\b)/g;
const GROUPED_BY_COMMAS = /^[1-9]\d{0,2}(,\d{3})+(\.\d{0,2}|,\d{3})$/;
const DECIMAL_COMMA = /^([1-9]\d{0,2}(\.\d{3})+|\d*),\d{0,2}$/;

/**
 * Respells "¥1,299.00", "1.299,00" and a keypad's "29,90" with a plain point. What
 * could mean two amounts, such as "1,299", is left for the schema to refuse.
 */
export function plainAmount(typed) {
  const text = typed
    .normalize('NFKC')
    .replace(CURRENCY_SIGN, '')
    .trim()
    .replace(GROUPING_SPACE, '');
  if (GROUPED_BY_COMMAS.test(text)) return text.replace(/,/g, '');
  return DECIMAL_COMMA.test(text)
    ? text.replace(/\./g, '').replace(',', '.')
    : text;
}
