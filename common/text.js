// Scanners and pasted text bring control and zero-width characters along.
const INVISIBLE = /[\p{Cc}\p{Cf}]/gu;
const ACCENTS = /[\u0300-\u036f]/g;

export const cleanCode = code => code.replace(INVISIBLE, '').trim();

/** How serials and SKUs are compared: without regard to case or width. */
export const codeKey = code => cleanCode(code.normalize('NFKC')).toUpperCase();

/** UPC-A, EAN-13 and GTIN-14 are one number with more or fewer leading zeros. */
export function barcodeKey(barcode) {
  const key = codeKey(barcode);
  return /^(\d{8}|\d{12,14})$/.test(key) ? key.padStart(14, '0') : key;
}

/** Text without case, width or accents. */
export const fold = text =>
  text
    .normalize('NFKD')
    .toLowerCase()
    .replace(ACCENTS, '')
    .replace(/ς/g, 'σ')
    .normalize('NFC');

export const countOf = (count, noun, plural = `${noun}s`) =>
  `${count} ${count === 1 ? noun : plural}`;

export const capitalise = text => text.charAt(0).toUpperCase() + text.slice(1);
