import { is, mergeRuns, tokenise } from '../language/tokens.js';
import { typoReader } from '../matching/spelling.js';
import { withCounts } from './counts.js';
import { mentionsIn, splitAt } from './mentions.js';
import { GAP, NEW_TURN, withoutNoise } from './noise.js';
import { withSpaces } from './spacing.js';
import { figureReader, markNames, splitMultipliers } from './words.js';

const LONGEST_QUOTE = 200;

const linesOf = message =>
  message
    .replace(/[①-⑳]/g, '\n')
    .normalize('NFKC')
    .replace(/[\p{Cf}\p{Me}\p{Variation_Selector}]/gu, '')
    .replace(/\t/g, ' | ')
    .replace(/ {2,}/g, ' ')
    .replace(/\b(\d{1,2}) in 1\b/gi, '$1-in-1')
    .split(/[\r\n]+/);

function tokensOf(text, catalogue) {
  const words = [typoReader(catalogue), figureReader(catalogue)].reduce(
    mergeRuns,
    tokenise(text),
  );
  const tokens = splitMultipliers(words, catalogue);
  markNames(tokens, catalogue);
  return withCounts(tokens, catalogue);
}

/** In a table, "3 | Fridge X | 2" is the third row and asks for two. */
function rowNumberIn(tokens, row) {
  const [first, ...rest] = tokens.filter(
    token => !is(token, 'mark', 'number', 'counter'),
  );
  const counts = rest.filter(token => is(token, 'count', 'and'));
  const isRow =
    first?.qty === row &&
    !first.isMarked &&
    counts.length === 1 &&
    is(rest.at(-1), 'count');
  return isRow && rest.length > 1 ? first : undefined;
}

/** The text from the first to the last of these tokens, as it was written. */
function quote(text, ...tokens) {
  const places = tokens
    .filter(Boolean)
    .flatMap(({ start, end }) => [start, end]);
  return text
    .slice(Math.min(...places), Math.max(...places))
    .slice(0, LONGEST_QUOTE)
    .replace(new RegExp(`[ |${GAP}]+`, 'g'), ' ')
    .toWellFormed();
}

/**
 * Yields what a message says of products. A mention knows its `name` and whole
 * `wording` as they were written, its `line`, and in which `turn` of a chat it came.
 */
export function* mentionsOf(message, catalogue) {
  let turn = 0;
  let row = 1;
  for (const [line, written] of linesOf(message).entries()) {
    const text = withSpaces(withoutNoise(written.trim(), catalogue), catalogue);
    if (text.startsWith(NEW_TURN)) turn += 1;
    const tokens = tokensOf(text, catalogue);
    const rowNumber = rowNumberIn(tokens, row);
    if (rowNumber) row += 1;

    for (const sentence of splitAt(
      tokens,
      token => is(token, 'stop') || token === rowNumber,
    )) {
      if (sentence.some(token => is(token, 'confirm'))) turn += 1;
      for (const mention of mentionsIn(sentence, catalogue)) {
        const name = quote(text, mention.phrase);
        const wording = quote(text, mention.phrase, mention.count);
        yield { ...mention, name, wording, line, turn };
      }
    }
  }
}
