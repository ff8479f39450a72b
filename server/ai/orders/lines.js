import { setImmediate as breathe } from 'node:timers/promises';
import { MAX_LINES } from '@nameplate/common/schemas/documents';
import { wordingKey } from './language/tokens.js';
import { matchProduct } from './matching/match.js';
import { Conversation } from './parsing/Conversation.js';
import { mentionsOf } from './parsing/message.js';

const CLOSEST_SHOWN = 3;

function matcherFor(catalogue) {
  const matches = new Map();
  return terms => {
    const key = wordingKey(terms);
    if (!matches.has(key)) matches.set(key, matchProduct(terms, catalogue));
    return matches.get(key);
  };
}

const toLine = ({ name, wording, qty = 1, product, confidence, closest }) => ({
  name,
  wording,
  qty,
  confidence,
  product,
  productId: product?.id ?? null,
  closest: closest.slice(0, CLOSEST_SHOWN),
});

/**
 * The lines that a message orders from a catalogue. It pauses after each mention,
 * so that a long message holds up no other request.
 */
export async function linesIn(message, catalogue) {
  const conversation = new Conversation(catalogue, matcherFor(catalogue));
  for await (const mention of mentionsOf(message, catalogue)) {
    conversation.hear(mention);
    await breathe();
  }
  return conversation.lines.slice(0, MAX_LINES).map(toLine);
}
