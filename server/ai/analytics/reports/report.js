import {
  DIMENSION_LABELS,
  MEASURES,
  reportExamples,
} from '@nameplate/common/analytics';
import { formatPeriod } from '@nameplate/common/periods';
import { inWords, sentences } from '@nameplate/common/prose';
import { listStores } from '../../../company/stores.js';
import { saveReport } from '../../saved.js';
import { report } from '../responses.js';
import { nameOfStores } from '../sales/stores.js';
import { readFacts } from './facts.js';
import { NOT_UNDERSTOOD } from './language/misunderstood.js';
import { readNames } from './language/names.js';
import { understand } from './language/understand.js';
import { writeProse } from './wording/prose.js';

const ORDER_WORDS = {
  most: 'highest',
  least: 'lowest',
  rise: 'biggest rises',
  fall: 'biggest falls',
};

async function readRequest(context, prompt) {
  const names = await readNames(context, prompt);
  try {
    return understand(prompt, names, context);
  } catch (error) {
    if (error.code === NOT_UNDERSTOOD) {
      const [store] = await listStores(context);
      error.place.examples = reportExamples(store.name);
    }
    throw error;
  }
}

const namesOf = all => inWords(all.map(({ name }) => name));

/** "for Frost at Riverside", or nothing for all that the user sees. */
function subjectOf({ user }, { named, storeIds }, place) {
  const names = Object.values(named).map(namesOf).join(' / ');
  return sentences(
    names && `for ${names}`,
    storeIds.length < user.storeIds.length && `at ${place}`,
  );
}

/** How the request was understood, as labels and values. */
function describe({ named, limit }, facts, place) {
  const { measures, by, order, rows, period, before, isOverTime } = facts;
  const isCut = !isOverTime && (order || rows.length === limit);
  return Object.entries({
    Figure: MEASURES[measures[0]].label,
    By:
      DIMENSION_LABELS[by] +
      (isCut ? `, ${limit} ${ORDER_WORDS[order ?? 'most']}` : ''),
    Period: formatPeriod(period),
    'Compared with': formatPeriod(before),
    Store: place,
    ...Object.fromEntries(
      Object.entries(named).map(([dimension, all]) => [
        DIMENSION_LABELS[dimension],
        namesOf(all),
      ]),
    ),
  }).map(([label, value]) => ({ label, value }));
}

/** Answers a typed request, and saves the report for those who may see all that it covers. */
export async function writeReport(context, prompt) {
  const request = await readRequest(context, prompt);
  const scoped = { ...context, storeIds: request.storeIds };
  const [facts, place] = await Promise.all([
    readFacts(scoped, request),
    nameOfStores(scoped),
  ]);
  return saveReport(scoped, {
    kind: 'report',
    prompt,
    output: writeProse(
      { ...facts, subject: subjectOf(context, request, place) },
      context.company.currency,
    ),
    content: {
      ...facts,
      title: `${MEASURES[facts.measures[0]].label} by ${DIMENSION_LABELS[facts.by].toLowerCase()}`,
      understood: describe(request, facts, place),
    },
    schema: report,
  });
}
