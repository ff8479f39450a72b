import pdfmake from 'pdfmake';
import { onA4 } from './a4.js';
import { FONTS } from './fonts.js';
import { asPoster } from './poster.js';
import { onRoll } from './roll.js';

const LAYOUTS = { a4: onA4, roll: onRoll, poster: asPoster };
const FONT_FILES = Object.values(FONTS).flatMap(Object.values);

pdfmake.setFonts(FONTS);
pdfmake.setUrlAccessPolicy(() => false);
pdfmake.setLocalAccessPolicy(path => FONT_FILES.includes(path));

export default function layOut({ layout, content }) {
  const info = { title: content.name, creator: 'Nameplate' };
  return pdfmake.createPdf({ info, ...LAYOUTS[layout](content) }).getBuffer();
}
