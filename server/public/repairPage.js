import { repairRequest } from '@nameplate/common/schemas/jobs';
import { Refusal } from '../http/refusals.js';
import { requestRepair } from '../jobs/requests.js';
import { readForm, show } from './pages.js';
import { findStorefront } from './storefront.js';

const SENT = {
  isGood: true,
  title: 'We have your request',
  message: 'We will call you to arrange a visit.',
};
const CLOSED = {
  title: 'This store has closed',
  message: 'It no longer takes repair requests.',
};

export async function showRepairPage(context, { params, query }, reply) {
  const front = await findStorefront(context, params.storeId);
  if (!front.store.isActive)
    return show(reply, 'notice', { ...front, ...CLOSED }, 410);
  return 'sent' in query
    ? show(reply, 'notice', { ...front, ...SENT })
    : show(reply, 'repair', front);
}

export async function takeRepairRequest(context, { params, body }, reply) {
  const front = await findStorefront(context, params.storeId);
  if (!front.store.isActive)
    return show(reply, 'notice', { ...front, ...CLOSED }, 410);
  const again = (fault, status) =>
    show(reply, 'repair', { ...front, values: body, ...fault }, status);

  const { data, errors } = readForm(repairRequest, body);
  if (errors) return again({ errors }, 400);
  try {
    await requestRepair(context, front, data);
  } catch (error) {
    if (!(error instanceof Refusal)) throw error;
    return again({ refusal: error.message }, error.status);
  }
  // Redirected, so that reloading the answer sends nothing twice.
  reply.code(303).header('location', '?sent');
  return '';
}
