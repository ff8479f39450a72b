// The one path by which every type of document is posted.
import { DOCUMENT_TYPES } from '@nameplate/common/documentTypes';
import { draftOf } from '@nameplate/common/drafts';
import { isPositive } from '@nameplate/common/money';
import { openClaim } from '../../subsidy/claims.js';
import {
  claimDocument,
  hashOf,
  noLongerDraft,
  prepareDraft,
} from '../drafts.js';
import { getDocument } from '../read.js';
import { withFlagsFor } from '../remarks.js';
import { effectsOf } from '../types/index.js';
import { checkPaid } from '../types/money.js';
import {
  announceDocument,
  numberDocument,
  writeDocument,
  writeEffects,
} from '../write.js';
import { checkComplete } from './checks.js';
import { checkNotAlreadyCounted } from './lateArrival.js';
import { checkSources } from './sources.js';
import { lockState } from './state.js';

function asPosted(document, { sources, purchasedOn, now }, effects) {
  const { staysOpen = false } = DOCUMENT_TYPES[document.type];
  const spelledAsKnown = serial => effects.units.find(serial)?.serial ?? serial;
  return {
    ...document,
    status: 'posted',
    postedAt: now,
    purchasedOn,
    isOpen: staysOpen,
    toStoreId: document.toWarehouse?.storeId,
    sourceDocumentId: sources[0]?.id,
    orderId: sources[0]?.orderId ?? (staysOpen ? document.id : null),
    lines: document.lines.map(line => ({
      ...line,
      cost: null,
      outcome: null,
      ...effects.lineResults.get(line.seq),
      serials: line.serials.map(spelledAsKnown),
      componentSerials: line.componentSerials.map(spelledAsKnown),
    })),
  };
}

async function plan(context, id, draft, stored) {
  const { document, sources } = await prepareDraft(context, id, draft, stored);
  checkSources(document, sources, context.company);
  checkComplete(document);
  const state = await lockState(context, document, sources);
  const effects = effectsOf(document, state);
  await checkNotAlreadyCounted(context, document, effects.stock);
  return { document: asPosted(document, state, effects), sources, effects };
}

/** What posting would come to, with every refusal but those about `paid` and the subsidy. It posts nothing. */
export async function previewDocument(context, id, draft) {
  const { document, effects } = await plan(
    context,
    id,
    draft,
    await claimDocument(context, id),
  );
  const lines = document.lines.map(line => withFlagsFor(context.user, line));
  return { ...document, lines, payable: effects.payable };
}

/** Posts the given draft, or else the stored one. A retry answers what was posted. */
export async function postDocument(context, id, given) {
  const stored = await claimDocument(context, id);
  if (stored && stored.status !== 'draft') {
    const isRetry = given
      ? stored.draftHash.equals(hashOf(context, given))
      : stored.status === 'posted';
    if (!isRetry) throw noLongerDraft(stored);
    return getDocument(context, id);
  }

  const draft = given ?? draftOf(await getDocument(context, id));
  const { document, sources, effects } = await plan(context, id, draft, stored);
  checkPaid(document, effects.payable, context.company.currency);

  const [, , , posted] = await Promise.all([
    writeDocument(
      context,
      given ? document : { ...document, draftHash: stored.draftHash },
    ),
    writeEffects(context, document, effects, document.type),
    // Last, because from here to the commit a store's postings take turns.
    numberDocument(context, document),
    getDocument(context, id),
  ]);
  announceDocument(
    context,
    document,
    [document.warehouse, ...sources].map(other => other.storeId),
  );
  if (!isPositive(document.subsidyAmount)) return posted;

  await openClaim(context, posted, document.subsidyAmount);
  return getDocument(context, id);
}
