import pdfmake from 'pdfmake';
import { onA4 } from './a4.js';
import { FONTS } from './fonts.js';
import { onRoll } from './roll.js';

const LAYOUTS = { a4: onA4, roll: onRoll };
const FONT_FILES = Object.values(FONTS).flatMap(Object.values);

pdfmake.setFonts(FONTS);
pdfmake.setUrlAccessPolicy(() => false);
pdfmake.setLocalAccessPolicy(path => FONT_FILES.includes(path));

export default function render(given) {
  const printout = {
    ...given,
    letterhead: given.letterhead.filter(Boolean),
    facts: given.facts.filter(fact => fact.value),
    rows: given.rows.map(row => ({ notes: [], ...row })),
    name: given.number ?? given.title,
  };
  return pdfmake
    .createPdf({
      info: { title: printout.name, creator: 'Nameplate' },
      ...LAYOUTS[printout.paper](printout),
    })
    .getBuffer();
}
