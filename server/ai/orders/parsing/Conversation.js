import { MAX_QTY } from '@nameplate/common/schemas/fields';
import { actOf, isProduct } from './intents.js';
import {
  inFull,
  isLeftOver,
  perUnitOf,
  pointsAt,
  refinement,
  replacedBy,
} from './references.js';

// How many items back "the fridge" or "2 each" can point.
const MEMORY = 30;

/** An item's quantity after an act. It is undefined while nobody has said how many. */
function quantityAfter(act, item, { count, turn, intent }) {
  const qty = count?.qty;
  const had = item.state === 'ordered' ? (item.qty ?? 1) : 0;
  if (act === 'cancel')
    return qty && intent === 'cancel' ? Math.max(had - qty, 0) : 0;
  // A repeat in one message adds up; a repeat in a later one only restates.
  const addsUp =
    act === 'more' || (act === 'want' && qty && item.qty && item.turn === turn);
  if (addsUp && had > 0) return Math.min(had + (qty ?? 1), MAX_QTY);
  return qty ?? (item.qty || undefined);
}

function apply(act, item, mention) {
  if (act === 'ask' && item.state === 'mentioned') item.state = 'asked';
  if (act === 'ask' || act === 'remark') return;
  // The line quotes every count that its quantity came from.
  if (item.state === 'ordered' && item.qty && mention.count)
    item.wording += ` … ${mention.wording}`;
  item.qty = quantityAfter(act, item, mention);
  item.state = item.qty === 0 ? 'mentioned' : 'ordered';
  item.turn = mention.turn;
}

/**
 * Follows a chat from mention to mention. Every product spoken of is an item,
 * whose `state` is `ordered`, `asked` about, or only `mentioned`.
 */
export class Conversation {
  #items = [];
  #topic;
  #each;
  #catalogue;
  #match;

  /** `match` answers `{ product, confidence, closest }` for a list of terms. */
  constructor(catalogue, match) {
    this.#catalogue = catalogue;
    this.#match = match;
  }

  /** What was ordered. If nothing was, what was asked about. */
  get lines() {
    const inState = state => this.#items.filter(item => item.state === state);
    const ordered = inState('ordered');
    return ordered.length > 0 ? ordered : inState('asked');
  }

  get #recent() {
    return this.#items.slice(-MEMORY);
  }

  hear(mention) {
    const { phrase, count } = mention;
    if (phrase && !isProduct(mention, this.#catalogue)) return;
    if (phrase) this.#hearProduct(perUnitOf(this.#topic, mention));
    else if (this.#topic) this.#hearOfTopic(mention);
    if (count && mention.isEach) this.#shareCount(mention);
  }

  #hearProduct(mention) {
    const { wording, line, lead } = mention;
    const { terms, name } = inFull(mention, this.#topic);
    const heard = {
      terms,
      name,
      wording,
      state: 'mentioned',
      ...this.#match(terms),
    };
    const act = actOf(mention, heard.product && terms.length > 1);
    const item =
      (act !== 'cancel' && this.#refined(mention)) ||
      this.#earlier(heard, act, mention) ||
      heard;

    if (item === heard && isLeftOver(heard, mention, this.#topic)) return;
    if (item === heard) this.#items.push(item);
    if (item.state !== 'ordered' && (act === 'swap' || act === 'change'))
      this.#makeWayFor(item, mention);
    if (this.#each?.line === line) item.qty ??= this.#each.count.qty;
    apply(act, item, mention);
    item.line = line;
    if (act !== 'remark' || !lead.has('for')) this.#topic = item;
  }

  /** "I'll take two", "make that 3" and "cancel that" are about the product last spoken of. */
  #hearOfTopic(mention) {
    const { count, intent, verdict, lead, isBare, isEach } = mention;
    if (isEach || intent === 'deny' || intent === 'insteadOf') return;
    const act = actOf(mention);
    const isAnswer = !this.#topic.qty && (isBare || count?.isMarked);
    const isMeant = count
      ? act !== 'want' || lead.has('cue') || lead.has('sorry') || isAnswer
      : verdict === 'cancelled' && isBare;
    if (isMeant) apply(act === 'want' ? 'change' : act, this.#topic, mention);
  }

  #shareCount(mention) {
    this.#each = mention;
    for (const item of this.#recent) {
      if (!item.qty && item.state !== 'mentioned')
        apply('change', item, mention);
    }
  }

  #refined(mention) {
    const topic = this.#topic;
    const whole = refinement(topic, mention, this.#match);
    return (
      whole &&
      Object.assign(topic, whole, {
        name: `${topic.name} ${mention.name}`,
        wording: `${topic.wording}, ${mention.wording}`,
      })
    );
  }

  #earlier({ terms, product }, act, { count, lead, turn }) {
    const isFurtherLine = item =>
      act === 'want' &&
      count &&
      item.qty &&
      item.turn === turn &&
      !lead.has('the');
    return (
      (product && this.#items.findLast(item => item.product === product)) ||
      this.#recent.findLast(
        item => !isFurtherLine(item) && pointsAt(terms, item),
      )
    );
  }

  #makeWayFor(item, mention) {
    const replaced = replacedBy(item.terms, mention, this.#topic, this.#recent);
    if (!replaced || replaced === item) return;
    item.qty ||= replaced.qty;
    replaced.state = 'mentioned';
  }
}
