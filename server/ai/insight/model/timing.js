// When people buy: MBG/NBD. Each customer buys at a rate drawn from
// Gamma(r, alpha), and after each purchase leaves for good with a chance drawn
// from Beta(a, b). BG/NBD is the same, except that nobody leaves after the first.
import { max, sum } from 'd3-array';
import { fitPositive } from './minimise.js';

const NEGLIGIBLE = 1e-7;

export const softplus = x => (x > 30 ? x : Math.log1p(Math.exp(x)));

/** How many chances to leave a customer let pass before their latest purchase. */
const staysOf = ({ leavesAtOnce }, repeats) =>
  leavesAtOnce ? repeats : repeats - 1;

function logOddsOfHavingLeft(timing, { repeats, span, age }) {
  const { r, alpha, a, b } = timing;
  const stays = staysOf(timing, repeats);
  if (stays < 0) return -Infinity;
  return (
    Math.log(a / (b + stays)) +
    (r + repeats) * Math.log((alpha + age) / (alpha + span))
  );
}

function logLikelihood(timing, buyers, mostRepeats) {
  const { r, alpha, a, b } = timing;
  const logStay = repeats => {
    const stays = staysOf(timing, repeats);
    return stays < 0 ? 0 : Math.log((b + stays) / (a + b + stays));
  };
  const byRepeats = [r * Math.log(alpha) + logStay(0)];
  for (let n = 1; n <= mostRepeats; n++)
    byRepeats.push(byRepeats[n - 1] + Math.log(r + n - 1) + logStay(n));

  let total = 0;
  for (const buyer of buyers) {
    total +=
      byRepeats[buyer.repeats] -
      (r + buyer.repeats) * Math.log(alpha + buyer.age) +
      softplus(logOddsOfHavingLeft(timing, buyer));
  }
  return total;
}

export function fitTiming(buyers, { pull = 1, leavesAtOnce = true } = {}) {
  const mostRepeats = max(buyers, buyer => buyer.repeats);
  const daysPerRepeat =
    (sum(buyers, buyer => buyer.age) + 1) /
    (sum(buyers, buyer => buyer.repeats) + 1);
  const fitted = fitPositive(
    ({ r, alpha, a, b }) =>
      logLikelihood({ r, alpha, a, b, leavesAtOnce }, buyers, mostRepeats),
    { r: 1, alpha: daysPerRepeat, a: 0.5, b: 4 },
    pull,
  );
  return { ...fitted, leavesAtOnce };
}

/**
 * Sums, for each n, the chance of having time for an nth purchase and of staying
 * to make it. The closed form needs 2F1, which overflows for frequent buyers.
 */
function purchasesIfActive(timing, { repeats, age }, days) {
  const { r, alpha, a, b } = timing;
  const shape = r + repeats;
  const share = days / (alpha + age + days);
  const stayed = b + staysOf(timing, repeats);
  let logExactly = shape * Math.log1p(-share);
  let hasTime = -Math.expm1(logExactly);
  let stays = 1;
  let total = 0;
  for (let n = 1; hasTime * stays > NEGLIGIBLE; n++) {
    total += hasTime * stays;
    logExactly += Math.log((share * (shape + n - 1)) / n);
    hasTime -= Math.exp(logExactly);
    stays *= (stayed + n) / (a + stayed + n);
  }
  return total;
}

/** `comeback` is the share of those who seem to have left that have only paused. */
function chanceActive(timing, buyer) {
  const { comeback = 0 } = timing;
  const stayed = Math.exp(-softplus(logOddsOfHavingLeft(timing, buyer)));
  return stayed + comeback * (1 - stayed);
}

export const purchasesWithin = (timing, buyer, days) =>
  chanceActive(timing, buyer) * purchasesIfActive(timing, buyer, days);

export const chanceWithin = (timing, buyer, days) =>
  chanceActive(timing, buyer) *
  (1 - (1 + days / (timing.alpha + buyer.age)) ** -(timing.r + buyer.repeats));
