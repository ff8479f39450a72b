// How a mention points back at what was said before. The `topic` is the item last spoken of.
import { MAX_QTY } from '@nameplate/common/schemas/fields';
import { is, isKind, kindOf, termsOf } from '../language/tokens.js';

const LONGEST_REFINED = 20;

const isDetail = term => is(term, 'size', 'colour', 'number');
const isSameKind = (terms, others) =>
  kindOf(terms)?.key === kindOf(others)?.key;

/** A mention's `terms` and `name` with what it leaves unsaid: after "two black kettles", "one white" is a kettle too. */
export function inFull({ phrase: { terms }, name }, topic) {
  if (!topic || !terms.every(isDetail)) return { terms, name };
  const unsaid = topic.terms.filter(
    term => !isDetail(term) && !is(term, 'code'),
  );
  return {
    terms: [...terms, ...unsaid],
    name: [name, ...unsaid.map(term => term.text)].join(' '),
  };
}

/** The topic's `terms` and match with the mention's added, if it goes on describing it: "Vista TV, 65 inch". */
export function refinement(topic, { phrase, count, line }, match) {
  if (!topic || (count && topic.qty) || topic.terms.length > LONGEST_REFINED)
    return undefined;
  const bothHave = test =>
    [topic, phrase].every(({ terms }) => terms.some(test));
  if (
    bothHave(isKind) &&
    (topic.product || !isSameKind(topic.terms, phrase.terms))
  )
    return undefined;
  if (['size', 'colour', 'code'].some(type => bothHave(term => is(term, type))))
    return undefined;

  const terms = [...topic.terms, ...phrase.terms];
  const whole = match(terms);
  const agrees = ({ product, closest }) =>
    product ? product === whole.product : closest.includes(whole.product);
  const isOne = whole.product
    ? agrees(topic) && agrees(match(phrase.terms))
    : topic.line === line &&
      phrase.terms.every(term => isDetail(term) || is(term, 'code')) &&
      !match(phrase.terms).product;
  return isOne ? { ...whole, terms } : undefined;
}

/** A stray size, or the tail of a long description, is not a further product. */
export function isLeftOver({ terms, product }, { count, intent, line }, topic) {
  if (count || terms.some(isKind)) return false;
  return (
    (!product && topic?.line === line) ||
    (!intent && terms.every(term => is(term, 'size', 'colour')))
  );
}

/** Whether the terms are a shorter way to name an item: "the fridge" for "Frost 470 L fridge". */
export function pointsAt(terms, item) {
  const fullName = [...item.terms, ...termsOf(item.product?.name ?? '')];
  return (
    (!kindOf(terms) || isSameKind(terms, fullName)) &&
    terms.every(({ key }) => fullName.some(term => term.key === key))
  );
}

/** The item that gives way in "change A to B" or "B instead". */
export function replacedBy(terms, { intent, lead, line }, topic, items) {
  const isLinked =
    ['to', 'for', 'with'].some(word => lead.has(word)) || lead.has('into');
  if (isLinked && topic?.line === line) return topic;
  const alike = items.findLast(
    item => item.state === 'ordered' && isSameKind(item.terms, terms),
  );
  return alike ?? (isLinked && intent ? topic : undefined);
}

/** In "3 TVs and two cables for each", the mention counts six. */
export function perUnitOf(topic, mention) {
  if (!mention.isForEach || !topic?.qty) return mention;
  const qty = Math.min((mention.count?.qty ?? 1) * topic.qty, MAX_QTY);
  return { ...mention, count: { ...mention.count, qty } };
}
