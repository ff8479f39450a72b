// What to say instead of an offer, while a job is open or was rated poorly.
import { JOB_TYPE_LABELS } from '@nameplate/common/jobs';
import { sentences, stacked } from '@nameplate/common/prose';
import { applianceNamedIn } from '../appliances.js';
import { greeting } from './wording.js';

const poorRating = (job, { rating, comment }) => ({
  title: 'Put the service right first',
  summary: `Rated their ${job} ${rating} of 5.`,
  detail: comment && `“${comment}”`,
  pitch: `I am sorry that your ${job} fell short. May I call you, so that we can put it right?`,
});

const openJob = job => ({
  title: 'Follow up on the job first',
  summary: `Their ${job} is not finished yet.`,
  pitch: `We have not forgotten your ${job}. Is there anything you need from us in the meantime?`,
});

export function wordConcern(context, customer) {
  const { concern } = customer;
  const job = sentences(
    applianceNamedIn(concern.appliance)?.noun,
    JOB_TYPE_LABELS[concern.type].toLowerCase(),
  );
  const words = (concern.rating ? poorRating : openJob)(job, concern);
  return {
    title: words.title,
    summary: words.summary,
    reason: stacked(`${words.summary} Offers can wait.`, words.detail),
    message: sentences(
      greeting(context, { ...customer, storeName: concern.store }),
      words.pitch,
    ),
  };
}
