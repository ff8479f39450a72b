// Every phrase that a request may hold besides names and periods, as patterns.
import { UNIT } from './times.js';

const NOUNS = {
  store: 'stores?|shops?|branch(?:es)?|locations?|outlets?',
  salesperson:
    'sales ?(?:people|persons?|m[ae]n|staff|team|reps?)|staff(?: members?)?|employees?|reps?|team',
  channel: 'channels?',
  customer: 'customers?|clients?|buyers?|spenders?',
  category: '(?:product )?(?:categor(?:y|ies)|departments?)',
  brand: 'brands?|manufacturers?',
  product: 'products?|models?|skus?|items?',
  weekday: 'weekdays?|days? of (?:the )?week',
};
const UNCOUNTED = `${NOUNS.store}|${NOUNS.salesperson}|${NOUNS.channel}|${NOUNS.customer}|${NOUNS.category}|${NOUNS.brand}|models|skus|${UNIT}s`;
const COUNT = '(?:how many|number of|count of)';

const MEASURES = {
  sales: 'revenue|turnover|takings|value|amount|money|by sales',
  units: `units?|quantit(?:y|ies)|qty|volumes?|pieces|items sold|${COUNT}(?: items| products|(?! (?:${UNCOUNTED})))`,
  orders: `${COUNT} (?:sales|orders|transactions)|orders|transactions|(?:sales?|order) count`,
  averageSale:
    '(?:average|avg|mean) (?:sale|order|ticket|basket|transaction|spend)(?: value| size)?|aov',
  returns: 'returns|refunds|returned|refunded',
  grossProfit: '(?:gross )?profits?|profitable|profitability|earnings',
  margin: '(?:gross )?(?:profit )?margins?',
};

const MOST =
  'top|best|most|highest|biggest|largest|leading|strongest|busiest|fastest|popular|better|more';
const LEAST =
  'bottom|worst|least|lowest|smallest|weakest|slowest|quietest|poorest|fewest|worse';
const MOVES = {
  rise: 'gr[eo]w|grown|growing|rose|rises?|risen|rising|risers|increased?|improved?|gained|gainers|went up|up',
  fall: 'fell|falls?|fallen|falling|fallers|drops?|dropped|dropping|declined?|declining|decreased?|shrank|shrinking|losers|went down|down',
};

const CADENCES = {
  day: 'daily',
  week: 'weekly',
  month: 'monthly',
  quarter: 'quarterly',
  year: 'yearly|annual|annually',
};

const MARKERS = {
  compare: 'compares?|comparing|comparison|difference',
  against: 'vs|v|versus|against|than|compared (?:to|with)|relative to',
  to: 'to',
  until: 'through|thru|until|till|up to',
  since: 'since',
  // Known words that together ask for something else.
  unknown: `(?:per|each) (?:sale|order|unit|transaction)|(?:${MOST}|${LEAST})(?: \\d+)? sale|(?:biggest|largest|smallest) (?:orders?|transactions?)|(?:store|shop|branch) a`,
  who: 'who',
  what: 'what(?= (?:(?:did|have|has|is) )?(?:we )?(?:sold|sells?|selling))',
  trend: 'trends?|trending|over time|history',
  brief:
    'brief|briefing|reports?|summary|summari[sz]e|overview|recap|review|update|digest',
  everywhere: `(?:all|both) (?:(?:the|our|my) )?(?:stores|shops|branches)|company(?: wide)?|chain`,
  mine: 'my(?= (?:own )?(?:sales|performance|results|numbers))|(?:did|have|am) i',
};

// These add nothing to a request. A word that could change its meaning must never be listed.
const FILLERS = `a an the and or of for in on at by per each every with from between during over across about via
  i me my we us our you it they there all own please pls thanks hi hello can could would like want need let know
  show give get tell see write make made create generate prepare draft send run list display find
  how what which why is are was were be been do does did doing done has have had go going went much well
  sales sale sell sells sold selling take took taken bring brought business trading
  net total totals overall whole entire full only just quick short simple
  figures numbers results data stats performance perform performed performing analysis analyse analyze
  chart graph table breakdown break broken split mix grouped rank ranked ranking sorted
  changed change changes growth happened drove terms goods appliances`;

const each = (type, patterns) =>
  Object.entries(patterns).map(([key, pattern]) => [
    pattern,
    () => ({ type, key }),
  ]);

const ranks = Object.entries({ most: MOST, least: LEAST }).flatMap(
  ([key, words]) => {
    const rank = (...counts) => ({
      type: 'rank',
      key,
      count: counts.find(Boolean),
    });
    const pattern = `(?:([1-9]\\d{0,2}) )?(?:${words})(?: ?([1-9]\\d{0,2}))?`;
    return [
      [pattern, rank],
      [`${pattern} ?(?:sellers?|selling|performers?)`, rank],
    ];
  },
);

export const PHRASES = [
  ...each('measure', MEASURES),
  ...each('dimension', NOUNS),
  [
    'who(?: has| have)? (?:bought|buys|spent|spends)|who(?= returned)',
    () => ({ type: 'dimension', key: 'customer' }),
  ],
  ...ranks,
  ...each('move', MOVES),
  ...each('cadence', CADENCES),
  [
    `(?:end of )?${UNIT}(?: end| in)?(?= (?:${MARKERS.brief}))`,
    key => ({ type: 'cadence', key }),
  ],
  [
    `(?:by |per )?${UNIT}(?:s| by \\1)?(?! of (?:the )?week)`,
    key => ({ type: 'dimension', key }),
  ],
  ...Object.entries(MARKERS).map(([type, pattern]) => [
    pattern,
    () => ({ type }),
  ]),
  [
    `(?:break|broken) down|sum up|so far|to date|${FILLERS.trim().split(/\s+/).join('|')}`,
    () => ({ type: 'filler' }),
  ],
];
