// Pairs phrases with their quantities, and works out what is being said of each.
import { isLeadingCue, isTrailingCue } from '../language/talk.js';
import { is } from '../language/tokens.js';
import { withPhrases } from './phrases.js';

const REACH = 4;

/** Cuts a list at each separator, dropping the separators and any empty piece. */
export function splitAt(tokens, isSeparator) {
  const pieces = [[]];
  for (const token of tokens) {
    if (isSeparator(token)) pieces.push([]);
    else pieces.at(-1).push(token);
  }
  return pieces.filter(piece => piece.length > 0);
}

/** The phrase that a count could belong to on one side, with nothing but small words between. */
function phraseBeside(tokens, at, step) {
  for (let distance = 1; distance <= REACH; distance += 1) {
    const token = tokens[at + step * distance];
    if (is(token, 'phrase')) return token.count ? undefined : token;
    const isSmall =
      is(token, 'polite', 'more', 'each', 'number') ||
      (step < 0 && is(token, 'want', 'change', 'into', 'cancel', 'remark'));
    if (!isSmall) break;
  }
  return undefined;
}

/** Marked counts choose first. A clause that starts with a product and ends with a count has them all after. */
function pairCounts(tokens) {
  const parts = tokens.filter(token => is(token, 'count') || token.isGoods);
  const usualSide =
    is(parts[0], 'phrase') && is(parts.at(-1), 'count') ? 'after' : 'before';
  for (const isMarked of [true, undefined]) {
    tokens.forEach((count, at) => {
      if (!is(count, 'count') || count.isMarked !== isMarked) return;
      const earlier = !count.isArticle && phraseBeside(tokens, at, -1);
      const later = phraseBeside(tokens, at, 1);
      const prefersLater =
        later?.isGoods &&
        ((count.side ?? usualSide) === 'before' || !earlier?.isGoods);
      count.phrase = prefersLater ? later : earlier || later;
      if (count.phrase) count.phrase.count = count;
    });
  }
}

/** "Actually, send 3" is still a `change`, and "cancel the order" still `cancel`. */
function intentAfter(intent, cue, lead) {
  const isJustAfter = lead.has('cue') && !lead.has('chat');
  if (cue === 'want' && isJustAfter && intent !== 'ask')
    return intent === 'deny' ? 'cancel' : intent;
  if (
    cue === 'more' &&
    isJustAfter &&
    ['ask', 'remark', 'cancel'].includes(intent)
  )
    return intent;
  return cue;
}

const endsInForEach = tokens =>
  is(tokens.at(-3), 'phrase') &&
  is(tokens.at(-2), 'for', 'with') &&
  is(tokens.at(-1), 'each');

function mentionsInClause(tokens, inherited) {
  const mentions = [];
  const clause = {
    isBare: tokens.every(token => !is(token, 'chat', 'described', 'for')),
    isEach: tokens.some(token => is(token, 'each')),
  };
  let intent = inherited;
  // The types and keys of what was said since the last cue or mention.
  let lead = new Set();

  function judge(verdict) {
    if (mentions.length === 0) mentions.push({ ...clause, lead });
    mentions.at(-1).verdict ??= verdict;
  }

  for (const token of tokens) {
    const phrase = is(token, 'phrase') ? token : token.phrase;
    const count = is(token, 'count') ? token : token.count;
    if (isLeadingCue(token)) {
      intent = intentAfter(intent, token.type, lead);
      lead = new Set(['cue', token.type]);
    } else if (isTrailingCue(token)) {
      judge(token.type);
      lead.add('chat');
    } else if (!phrase && !count) {
      lead.add(token.type).add(token.key);
      if (token.key === 'so') intent = undefined;
    } else if (token.end === Math.max(phrase?.end ?? 0, count?.end ?? 0)) {
      mentions.push({ ...clause, phrase, count, intent, lead });
      if (intent === 'deny') intent = undefined;
      lead = new Set(phrase && !phrase.isGoods ? ['chat'] : []);
    }
  }
  if (intent === 'cancel' && lead.has('cue') && !lead.has('chat')) {
    judge('cancelled');
    intent = undefined;
  }
  const last = mentions.at(-1);
  if (last) last.isForEach = endsInForEach(tokens);
  if (lead.has('more') && last?.count)
    last.intent = intentAfter(last.intent, 'more', last.lead);
  // A "no" or "sorry" on its own takes back what was said.
  if (tokens.length === 1 && lead.has('sorry')) intent = 'change';
  if (intent === 'deny') intent = clause.isBare ? 'change' : undefined;
  return { mentions, intent };
}

/**
 * A mention has a `phrase`, a `count` or both. Its `intent` is the cue before it,
 * which holds to the end of the sentence, and its `verdict` the cue after it.
 */
export function mentionsIn(sentence, catalogue) {
  let intent;
  const clauses = splitAt(
    sentence,
    token => is(token, 'and') && !token.isInName,
  );
  return clauses.flatMap(clause => {
    const tokens = withPhrases(clause, catalogue);
    pairCounts(tokens);
    // After "cancel the TV", neither "2 fridges" nor "just the fridge" is cancelled.
    const isFresh = tokens.some(
      token =>
        (is(token, 'count') && !token.isArticle) ||
        ['just', 'only', '就'].includes(token.key),
    );
    const lapses =
      isFresh && ['cancel', 'insteadOf', 'swap', 'into'].includes(intent);
    const read = mentionsInClause(tokens, lapses ? undefined : intent);
    ({ intent } = read);
    return read.mentions;
  });
}
