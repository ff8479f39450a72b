import { Matrix, solve } from 'ml-matrix';

const NUDGE = 1e-4;
const MAX_STEPS = 100;
const MAX_MOVE = 2;
const SETTLED = 1e-6;
const DAMPINGS = [1e-6, 1e-2, 1, 10, 1e2, 1e3, 1e4, 1e5, 1e6, 1e8];

function derivatives(cost, { point, value }) {
  const nudged = (by, ...axes) =>
    cost(point.map((x, axis) => (axes.includes(axis) ? x + by : x)));
  const above = point.map((_, axis) => nudged(NUDGE, axis));
  const below = point.map((_, axis) => nudged(-NUDGE, axis));
  const curvature = Matrix.diag(
    above.map((up, i) => up + below[i] - 2 * value),
  );
  for (let i = 0; i < point.length; i++) {
    for (let j = 0; j < i; j++) {
      const twist = nudged(NUDGE, i, j) - above[i] - above[j] + value;
      curvature.set(i, j, twist).set(j, i, twist);
    }
  }
  return {
    slope: Matrix.columnVector(
      above.map((up, i) => (up - below[i]) / (2 * NUDGE)),
    ),
    curvature: curvature.div(NUDGE ** 2),
  };
}

/** Newton's step, damped until it leads downhill. */
function stepDown(cost, from) {
  const { slope, curvature } = derivatives(cost, from);
  for (const damping of DAMPINGS) {
    const damped = Matrix.eye(slope.rows).mul(damping).add(curvature);
    const move = solve(damped, slope, true).to1DArray();
    if (Math.hypot(...move) > MAX_MOVE) continue;
    const point = from.point.map((x, axis) => x - move[axis]);
    const value = cost(point);
    if (value < from.value) return { point, value };
  }
  return from;
}

/** The point near `start` at which a smooth function of a few numbers is least. */
export function minimise(cost, start) {
  let best = { point: start, value: cost(start) };
  for (let step = 0; step < MAX_STEPS; step++) {
    const before = best.value;
    best = stepDown(cost, best);
    if (before - best.value < SETTLED) break;
  }
  return best.point;
}

/**
 * The positive parameters that best explain the data. A log-normal prior of
 * strength `pull` holds them near `usual`, where the data say little.
 */
export function fitPositive(logLikelihood, usual, pull) {
  const names = Object.keys(usual);
  const centre = Object.values(usual).map(Math.log);
  const parametersAt = point =>
    Object.fromEntries(names.map((name, i) => [name, Math.exp(point[i])]));
  const cost = point =>
    (pull / 2) * Math.hypot(...point.map((x, i) => x - centre[i])) ** 2 -
    logLikelihood(parametersAt(point));
  return parametersAt(minimise(cost, centre));
}
