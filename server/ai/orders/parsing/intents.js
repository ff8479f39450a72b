import { is, isKind } from '../language/tokens.js';
import { isGoods } from './words.js';

/** Whether a phrase is meant as a product at all, known to the catalogue or not. */
export function isProduct(
  { phrase: { terms }, count, intent, lead, isBare, isForEach },
  catalogue,
) {
  const goods = terms.filter(term => isGoods(term, catalogue));
  if (goods.some(term => isKind(term) || is(term, 'code'))) return true;
  // "With 7 programmes" describes the product before it.
  if (lead.has('with') && count && !isForEach) return false;
  if (goods.length * 2 > terms.length) return true;
  const isWanted = intent === 'want' && !lead.has('chat');
  if (!count) return isWanted && lead.has('cue') && is(terms[0], 'code');
  if (count.isArticle) return isBare && !lead.has('cue');
  return (
    goods.length > 0 ||
    isBare ||
    isWanted ||
    (count.isMarked && !lead.has('chat'))
  );
}

/**
 * What a mention does to the order: `want`, `more`, `change`, `swap`, `cancel`,
 * `ask`, or nothing but `remark`. `isSpecific` if it picks out one product in several words.
 */
export function actOf({ intent, verdict, count, lead }, isSpecific) {
  const isCounted = count && !count.isArticle;
  if (
    ['cancelled', 'declined'].includes(verdict) ||
    ['cancel', 'deny', 'insteadOf'].includes(intent)
  )
    return 'cancel';
  if (verdict === 'instead' || intent === 'into') return 'swap';
  if (intent === 'remark') return 'remark';
  if (verdict === 'remarked' && !(isCounted && intent)) return 'remark';
  if (verdict === 'stocked' && !intent) return isCounted ? 'remark' : 'ask';
  if (isCounted) return intent && intent !== 'ask' ? intent : 'want';

  if (intent === 'ask') return 'ask';
  if (intent === 'change' || intent === 'swap') return intent;
  if (verdict === 'described' || lead.has('for')) return 'remark';
  if (lead.has('chat') && !isSpecific) return 'remark';
  return intent ?? 'want';
}
