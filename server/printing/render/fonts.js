import { fileURLToPath } from 'node:url';

const fileOf = name =>
  fileURLToPath(import.meta.resolve(`@expo-google-fonts/${name}.ttf`));

export const FONTS = {
  Mulish: {
    normal: fileOf('mulish/400Regular/Mulish_400Regular'),
    bold: fileOf('mulish/700Bold/Mulish_700Bold'),
  },
  Noto: {
    normal: fileOf('noto-sans-sc/400Regular/NotoSansSC_400Regular'),
    bold: fileOf('noto-sans-sc/600SemiBold/NotoSansSC_600SemiBold'),
  },
};

// Mulish has Latin, Cyrillic, punctuation and currency signs. A PDF has no font fallback.
const BEYOND_MULISH =
  /[^\n -\u02ff\u0400-\u0481\u048a-\u04ff\u1e00-\u1eff\u2010-\u20bf™−]+/u;
// A word this long would push its column off the paper.
const LONG_WORD = /[!-\u02ff]{25,}/u;
const EITHER = new RegExp(`(${BEYOND_MULISH.source}|${LONG_WORD.source})`, 'u');

function styled(run) {
  if (BEYOND_MULISH.test(run)) return { text: run, font: 'Noto' };
  return LONG_WORD.test(run) ? { text: run, wordBreak: 'break-all' } : run;
}

/** A paragraph whose every character is set in a font that has it. */
export function words(content, style) {
  const printable = content.normalize().replace(/(?!\n)\p{Cc}/gu, ' ');
  return {
    text: printable.split(EITHER).filter(Boolean).map(styled),
    ...style,
  };
}
