import { isAboutGoods } from '../../sales/dimensions.js';
import { sumsBehind } from '../../sales/measures.js';
import {
  UNITS,
  unitAround,
  unitToChart,
  unitsEarlier,
  unitsIn,
} from './calendar.js';
import { misunderstood, onlyKey } from './misunderstood.js';
import { has, ofType, scan } from './scan.js';
import { rolling } from './times.js';
import {
  breakdownIn,
  checkRivals,
  impliedBreakdown,
  keysOf,
  measuresIn,
  namedIn,
  rankingIn,
  settleNames,
} from './what.js';
import { settleDates } from './when.js';

const USUAL_DAYS = 30;
const USUAL_PARTS = { day: 30, week: 12, month: 12, quarter: 8, year: 3 };
const MOST_PARTS = 400;

function readTokens(prompt, names, user) {
  const tokens = scan(prompt, names);
  const unknown = ofType(tokens, 'unknown').map(token => token.text);
  if (unknown.length > 0)
    throw misunderstood(
      `“${unknown.join(' ')}” was not understood. Check the spelling, or try an example.`,
    );
  if (
    tokens.every(
      ({ type, text }) => type === 'filler' && !/^(sales|doing)$/.test(text),
    )
  )
    throw misunderstood('Say what to report on, or try an example.');
  return settleNames(tokens, user);
}

function usualPeriod({ by, cadence }) {
  if (cadence) return rolling(UNITS[cadence].days, 'day');
  if (!UNITS[by]) return rolling(USUAL_DAYS, 'day');
  const count = USUAL_PARTS[by];
  const on = today => ({
    ...unitsEarlier(unitAround(today, by), by, count - 1),
    to: today,
  });
  return { unit: by, count, on };
}

/** "Weekly" names the period in "weekly brief", and the breakdown in "weekly sales in May". */
function settleShape(tokens, named, today) {
  const cadence = onlyKey(keysOf(tokens, 'cadence'), 'Name one period.');
  const isTrend = has(tokens, 'trend');
  const asked =
    breakdownIn(tokens) ??
    (isTrend ? undefined : impliedBreakdown(tokens, named));
  const isPeriodic = asked || has(tokens, 'brief');
  const usual =
    isPeriodic && !isTrend
      ? { by: asked, cadence }
      : { by: asked ?? cadence ?? (isTrend && 'month') };
  const { period, before } = settleDates(tokens, usualPeriod(usual), today);

  const spansSeveral = cadence && Math.round(unitsIn(period, cadence)) > 1;
  const overTime = spansSeveral ? cadence : isTrend && unitToChart(period);
  if (overTime && asked && !UNITS[asked])
    throw misunderstood('Ask for one breakdown at a time.');
  return { period, before, by: asked || overTime || null };
}

function checkAnswerable({ measures, named, by, period, order }) {
  const countsSales = sumsBehind(measures).includes('orders');
  if (countsSales && [by, ...Object.keys(named)].some(isAboutGoods))
    throw misunderstood(
      'One sale can hold many products. For goods, ask for units instead.',
    );
  if (UNITS[by] && unitsIn(period, by) > MOST_PARTS)
    throw misunderstood(`That is too many ${by}s to list. Shorten the period.`);
  if (UNITS[by] && ['rise', 'fall'].includes(order))
    throw misunderstood(`Ask for the best or the worst ${by}s instead.`);
}

/**
 * Reads a typed request as `{ measures, named, by, order, limit, period, before }`
 * and the `storeIds` that it covers. Every word must be accounted for.
 */
export function understand(prompt, names, { user, storeIds, today }) {
  const tokens = readTokens(prompt, names, user);
  const everyName = namedIn(tokens);
  const { store: stores, ...named } = everyName;
  const request = {
    named,
    measures: measuresIn(tokens, user),
    ...settleShape(tokens, everyName, today),
    ...rankingIn(tokens),
  };
  checkRivals(tokens, everyName, request.by);
  checkAnswerable(request);
  const isEverywhere = request.by === 'store' || has(tokens, 'everywhere');
  return {
    ...request,
    storeIds:
      stores?.map(({ key }) => key) ??
      (isEverywhere ? user.storeIds : storeIds),
  };
}
