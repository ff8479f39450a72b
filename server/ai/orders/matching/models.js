import { distance } from 'fastest-levenshtein';

// What a camera or a hurried reader takes for a digit.
const LOOKALIKES = { o: 0, i: 1, l: 1, z: 2, s: 5, g: 6, b: 8, q: 9 };
const byShape = code =>
  code.replace(/[oilzsgbq]/g, letter => LOOKALIKES[letter]);

const isDigit = character => character >= '0' && character <= '9';

/** "470" is part of "BCD470W", but "47" is not: it cuts a number in two. */
function isPartOf(part, whole) {
  const at = whole.indexOf(part);
  const cuts = edge => isDigit(whole[edge - 1]) && isDigit(whole[edge]);
  return at >= 0 && part.length > 1 && !cuts(at) && !cuts(at + part.length);
}

/** Up to the end of the last long number. What follows is mostly colour or market. */
const stemOf = code => /^.*\d\d/.exec(code)?.[0] ?? code;

/**
 * How a model number that was `said` stands to one that is `listed`, if at all.
 * To WM3900HW, WM3900 is `part`, WM3900HWA `longer`, WM3900W `respelt`, WM3900HB
 * a `variant` and WM4000HW a `sibling`.
 */
export function relationOf(said, listed) {
  if (said === listed) return 'same';
  if (
    said.length > 4 &&
    said.length === listed.length &&
    byShape(said) === byShape(listed)
  )
    return 'part';
  if (isPartOf(said, listed)) return 'part';
  const shorter = Math.min(said.length, listed.length);
  if (shorter < 3) return undefined;
  if (shorter > Math.max(3, said.length / 2) && isPartOf(listed, said))
    return 'longer';
  if (shorter > 3 && listed.startsWith(said)) return 'respelt';
  if (shorter > 4 && said.length > shorter + 2 && said.startsWith(listed))
    return 'longer';

  const edits = distance(said, listed);
  if (stemOf(said) === stemOf(listed)) {
    const onlyAddsLetters = edits === Math.abs(said.length - listed.length);
    return onlyAddsLetters ? 'respelt' : 'variant';
  }
  return edits <= shorter / 2 ? 'sibling' : undefined;
}
