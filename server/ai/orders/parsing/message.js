import { setImmediate as breathe } from 'node:timers/promises';
import { is, tokenise } from '../language/tokens.js';
import { withTyposMended } from '../matching/spelling.js';
import { withCounts } from './counts.js';
import { withDictationMended } from './dictation.js';
import { mentionsIn, splitAt } from './mentions.js';
import { withNames } from './names.js';
import { GAP, NEW_TURN, withoutNoise } from './noise.js';
import { withSpaces } from './spacing.js';

const LONGEST_QUOTE = 200;
// Of "2-3 kettles" or "2 or 3 kettles", two are certain.
const QUANTITY_RANGE =
  /(?<!\S)([1-9])(?:-| or )(?:[2-9]|10)(?= [a-z]|[台个])/gi;
// An endless line is cut at a stop, or else at a space, or else anywhere.
const LINE = /.{1,800}$|.{1,800}[.,;!?。](?!\d)|.{1,800} |.{1,800}/gmu;

const linesOf = message =>
  message
    .replace(/[①-⑳]/g, '\n')
    .normalize('NFKC')
    .replace(/[\p{Cf}\p{Me}\p{Variation_Selector}]/gu, '')
    .replace(/\t/g, ' | ')
    .replace(/ {2,}/g, ' ')
    .replace(/\b(\d{1,2}) in 1\b/gi, '$1-in-1')
    .replace(QUANTITY_RANGE, '$1')
    .match(LINE) ?? [];

const STEPS = [withTyposMended, withDictationMended, withNames, withCounts];

const tokensOf = (text, catalogue) =>
  STEPS.reduce((tokens, step) => step(tokens, catalogue), tokenise(text));

/** In a table, "3 | Fridge X | 2" is the third row and asks for two. */
function rowNumberIn(tokens, row) {
  const [first, ...rest] = tokens.filter(
    token => !is(token, 'mark', 'number', 'counter'),
  );
  if (!is(first, 'count') || first.isMarked || !is(rest.at(-1), 'count'))
    return undefined;
  const hasOwnCell = tokens[tokens.indexOf(first) + 1].key === '|';
  const isNextRow =
    first.qty === row &&
    rest.filter(token => is(token, 'count', 'and')).length === 1;
  return hasOwnCell || isNextRow ? first : undefined;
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
export async function* mentionsOf(message, catalogue) {
  let turn = 0;
  let row = 1;
  for (const [line, written] of linesOf(message).entries()) {
    await breathe();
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
