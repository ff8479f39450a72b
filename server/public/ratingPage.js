import { formatDate, localDate } from '@nameplate/common/dates';
import { JOB_TYPE_LABELS, STARS } from '@nameplate/common/jobs';
import { rating } from '@nameplate/common/schemas/jobs';
import { countOf } from '@nameplate/common/text';
import { findJobToRate, rateJob } from '../jobs/ratings.js';
import { readForm, show } from './pages.js';
import { findStorefront } from './storefront.js';

const THANKS = {
  isGood: true,
  title: 'Thank you for your rating',
  message: 'It has gone to the store, and helps us do better.',
};
const USED = {
  title: 'This visit has been rated',
  message: 'A rating link can be used only once.',
};
const CHOICES = STARS.map(stars => ({
  value: String(stars),
  label: countOf(stars, 'star'),
}));

async function readVisit(context, token) {
  const job = await findJobToRate(context, token);
  const front = await findStorefront(context, job.storeId);
  return {
    ...front,
    isRated: job.isRated,
    work: JOB_TYPE_LABELS[job.type].toLowerCase(),
    technician: job.technicianName,
    date: formatDate(localDate(job.endedAt, front.company.timeZone)),
    choices: CHOICES,
  };
}

export async function showRatingPage(context, { params }, reply) {
  const visit = await readVisit(context, params.token);
  return visit.isRated
    ? show(reply, 'notice', { ...visit, ...USED, isGood: true })
    : show(reply, 'rating', visit);
}

export async function takeRating(context, { params, body }, reply) {
  const visit = await readVisit(context, params.token);
  const { data, errors } = readForm(rating, body);
  if (errors)
    return show(reply, 'rating', { ...visit, values: body, errors }, 400);
  return (await rateJob(context, params.token, data))
    ? show(reply, 'notice', { ...visit, ...THANKS })
    : show(reply, 'notice', { ...visit, ...USED }, 409);
}
