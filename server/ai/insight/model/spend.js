// How much people spend: Gamma-Gamma. A customer's purchases scatter, with shape
// p, round a mean of their own, and those means vary by q and gamma.
import { median, sum } from 'd3-array';
import { gammaln } from 'simple-statistics';
import { fitPositive } from './minimise.js';

function logLikelihood({ p, q, gamma }, spenders) {
  const byCount = [];
  return sum(spenders, ({ count, average }) => {
    const shape = p * count;
    byCount[count] ??=
      gammaln(shape + q) - gammaln(shape) - gammaln(q) + q * Math.log(gamma);
    return (
      byCount[count] +
      shape * Math.log(count * average) -
      (shape + q) * Math.log(gamma + count * average)
    );
  });
}

/** `spenders` each have a `count` of purchases and their `average` amount. */
export function fitSpend(spenders, { pull = 1 } = {}) {
  const paying = spenders.filter(({ average }) => average > 0);
  if (paying.length === 0) return { p: 1, q: 1, gamma: 0 };
  // Only with q above 1 is the mean finite.
  const withQ = ({ p, excess, gamma }) => ({ p, q: 1 + excess, gamma });
  return withQ(
    fitPositive(
      parameters => logLikelihood(withQ(parameters), paying),
      { p: 3, excess: 3, gamma: median(paying, ({ average }) => average) },
      pull,
    ),
  );
}

/** A customer's own average, drawn towards everyone's while they have bought little. */
export const nextAmount = ({ p, q, gamma }, { count, average }) =>
  (p * (gamma + count * average)) / (p * count + q - 1);
