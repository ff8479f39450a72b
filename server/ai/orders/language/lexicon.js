import { GOODS } from './goods.js';
import { TALK } from './talk.js';

export const isHan = text => /^\p{sc=Han}/u.test(text);

export function singular(word) {
  if (word.length < 4 || !/[^su]s$/.test(word)) return word;
  return word.replace(/(?<=..)ies$/, 'y').replace(/(?<=ch|sh|x|ss)es$|s$/, '');
}

// A tree of phrases, with a branch for each word or Chinese character.
const root = { branches: new Map() };

function plant(words, meaning) {
  let node = root;
  for (const word of words) {
    if (!node.branches.has(word))
      node.branches.set(word, { branches: new Map() });
    node = node.branches.get(word);
  }
  node.meaning = meaning;
}

const joined = phrase => phrase.replaceAll('_', '');
const phrasesIn = text => text.trim().split(/\s+/);

function learn(phrase, type, name) {
  const meaning = { type, key: joined(name) };
  plant(isHan(phrase) ? [...phrase] : phrase.split('_'), meaning);
  plant([joined(phrase)], meaning);
}

for (const [type, text] of Object.entries(TALK)) {
  for (const phrase of phrasesIn(text)) learn(phrase, type, phrase);
}
for (const [type, text] of Object.entries(GOODS)) {
  for (const synonyms of text.trim().split(/[\n,]/).map(phrasesIn)) {
    for (const phrase of synonyms) learn(phrase, type, synonyms[0]);
  }
}

const follow = ({ branches }, word) =>
  branches.get(word) ?? branches.get(singular(word));

/** The `{ type, key }` of one word, if it is listed. */
export const meaningOf = word => follow(root, word)?.meaning;

export const TRADE_WORDS = [...root.branches.keys()].filter(
  word => !isHan(word) && meaningOf(word)?.type in GOODS,
);

/** The longest listed phrase that starts at a token: its meaning and `length`. */
export function phraseAt(tokens, start) {
  let longest;
  let node = root;
  for (let at = start; at < tokens.length; at += 1) {
    node = follow(node, tokens[at].key);
    if (!node) break;
    if (node.meaning) longest = { ...node.meaning, length: at - start + 1 };
  }
  return longest;
}
