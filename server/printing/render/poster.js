import { words } from './fonts.js';
import { NAVY, codeOf } from './parts.js';

export const asPoster = ({ title, message, url, letterhead }) => ({
  pageSize: 'A4',
  pageMargins: [60, 90, 60, 40],
  defaultStyle: { font: 'Mulish', fontSize: 14, alignment: 'center' },
  content: [
    words(title, { fontSize: 48, bold: true, color: NAVY }),
    words(message, { fontSize: 20, margin: [30, 14, 30, 44] }),
    ...codeOf(url, { fit: 300 }),
    words(url, { fontSize: 9, margin: [0, 24, 0, 44] }),
    words(letterhead[0], { fontSize: 24, bold: true, color: NAVY }),
    ...letterhead.slice(1).map(line => words(line, { marginTop: 6 })),
  ],
});
