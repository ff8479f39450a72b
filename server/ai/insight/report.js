import { formatMoney } from '@nameplate/common/currencies';
import { formatPercent, sentences } from '@nameplate/common/prose';
import { countOf } from '@nameplate/common/text';
import { atomically } from '../../http/context.js';
import { asAiCall } from '../allowance.js';
import { saveReport } from '../saved.js';
import { customerInsight } from './customer.js';
import { insightContent } from './responses.js';
import { segmentInsight } from './segments/insight.js';

function summarise(insight, { currency }) {
  const { purchases } = insight.purchaseFrequency;
  if (purchases === 0) return 'No purchases yet.';
  const [favourite] = insight.preferredCategories;
  const nextStep = insight.campaign ?? insight.suggestions[0];
  return sentences(
    insight.comparison &&
      `${countOf(insight.comparison.segment.customers, 'customer')}, of whom ${formatPercent(insight.repeatPurchaseRate)} bought again.`,
    `${countOf(purchases, 'purchase')} for ${formatMoney(insight.spent, currency)}.`,
    favourite &&
      `Top category: ${favourite.name} (${formatPercent(favourite.share)}).`,
    nextStep && `Next step: ${nextStep.title}.`,
  );
}

/** The work comes first, as it may wait for a refit. Only saving and counting need a transaction. */
export async function reportInsight(context, { customerId, segment }) {
  const insight = customerId
    ? await customerInsight(context, customerId)
    : await segmentInsight(context, segment);
  const { id, createdAt } = await atomically(context, inner =>
    asAiCall(inner, () =>
      saveReport(inner, {
        kind: 'insight',
        prompt: insight.name,
        output: summarise(insight, context.company),
        content: insight,
        schema: insightContent,
        storeIds: insight.storeIds,
      }),
    ),
  );
  return { ...insight, id, createdAt };
}
