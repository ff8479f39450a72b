// MBG/NBD sees only dates. Two small regressions learn, from the shop's own past,
// how far it errs for big spenders, for those who are speeding up, and so on.
import { deviation, max, mean, sum } from 'd3-array';
import { gapsOf } from '../purchases.js';
import { minimise } from './minimise.js';
import { softplus } from './timing.js';

const MOST_DEVIATIONS = 2.5;
const FREQUENT_REPEATS = 5;
const NEW_FOR_DAYS = 60;

const MEASURES = {
  amount: buyer => Math.log1p(Math.max(buyer.average, 0)),
  breadth: buyer => Math.log(buyer.breadth),
  count: buyer => Math.log(buyer.count),
  span: buyer => buyer.span,
};

export const scalesOf = buyers =>
  Object.fromEntries(
    Object.entries(MEASURES).map(([name, measure]) => [
      name,
      {
        centre: mean(buyers, measure),
        spread: Math.max(deviation(buyers, measure) ?? 0, 0.01),
      },
    ]),
  );

/** Above zero for someone who has lately bought faster than they used to. */
function momentumOf({ timing, memory }, { purchases, repeats, age }) {
  const today = purchases[0].day + age;
  const lately = sum(purchases.slice(1), ({ day }) =>
    Math.exp((day - today) / memory),
  );
  const rate = (timing.r + repeats) / (timing.alpha + age);
  const usually = -rate * memory * Math.expm1(-age / memory);
  return Math.log((lately + 2) / (usually + 2));
}

/** Above zero once a frequent buyer's silence outlasts every gap of theirs. */
function latenessOf({ purchases, repeats, span, age }) {
  if (repeats < FREQUENT_REPEATS) return 0;
  return Math.tanh(Math.max((age - span) / max(gapsOf(purchases)) - 1, 0));
}

export function traitsOf(model, buyer) {
  // Capped, so that one huge buyer cannot bend the rest.
  const standard = name => {
    const { centre, spread } = model.scales[name];
    const deviations = (MEASURES[name](buyer) - centre) / spread;
    return Math.max(Math.min(deviations, MOST_DEVIATIONS), -MOST_DEVIATIONS);
  };
  return {
    level: 1,
    amount: standard('amount'),
    breadth: standard('breadth'),
    count: standard('count'),
    span: standard('span'),
    frequency: Math.log1p(buyer.repeats / FREQUENT_REPEATS),
    momentum: momentumOf(model, buyer),
    lateness: latenessOf(buyer),
    newness: Math.exp(-buyer.age / NEW_FOR_DAYS),
  };
}

// Each trait's prior: the weight that it starts from, and how far it may stray.
const CHANCE = {
  priors: {
    level: [0, 0.1],
    amount: [0.2, 0.1],
    breadth: [0.1, 0.1],
    count: [0, 0.1],
    span: [0, 0.1],
    momentum: [0, 0.1],
    newness: [0, 0.1],
    lateness: [0, 0.5],
  },
  loss: ({ logOdds, bought }, shift) =>
    softplus(bought > 0 ? -logOdds - shift : logOdds + shift),
};
const PURCHASES = {
  priors: {
    level: [0, 0.02],
    amount: [0.1, 0.07],
    breadth: [0, 0.07],
    frequency: [0, 0.04],
    momentum: [0, 0.07],
    lateness: [0, 0.3],
  },
  loss: ({ expected, bought }, shift) =>
    expected * Math.exp(shift) - bought * shift,
};

function dot(weights, values) {
  let total = 0;
  for (let i = 0; i < weights.length; i++) total += weights[i] * values[i];
  return total;
}

function fitWeights({ priors, loss }, trials) {
  const names = Object.keys(priors);
  const rows = trials.map(({ traits }) => names.map(name => traits[name]));
  const strain = (weight, i) => {
    const [usual, leeway] = priors[names[i]];
    return ((weight - usual) / leeway) ** 2 / 2;
  };
  const fitted = minimise(
    weights =>
      sum(weights, strain) +
      trials.reduce(
        (total, trial, i) => total + loss(trial, dot(weights, rows[i])),
        0,
      ),
    names.map(name => priors[name][0]),
  );
  return Object.fromEntries(names.map((name, i) => [name, fitted[i]]));
}

/** A trial is an uncorrected prediction for a past period, with what was then `bought`. */
export const fitCorrections = trials => ({
  chance: fitWeights(CHANCE, trials),
  purchases: fitWeights(PURCHASES, trials),
});

export const shiftOf = (weights, traits) =>
  sum(Object.keys(weights), name => weights[name] * traits[name]);
