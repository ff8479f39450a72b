// Ways of naming a period. Each means `on(today)`, its dates. One that has a `unit`
// is compared with one such unit earlier, or `count` of them.
// One that `recurs`, such as "May", is the latest to have begun.
import { addDays, calendar } from '@nameplate/common/dates';
import { monthsFrom, unitAround, unitsEarlier } from './calendar.js';

const MONTHS =
  'jan(?:uary)? feb(?:ruary)? mar(?:ch)? apr(?:il)? may june? july? aug(?:ust)? sep(?:t|tember)? oct(?:ober)? nov(?:ember)? dec(?:ember)?'.split(
    ' ',
  );
const WEEKDAYS =
  'sunday monday tuesday wednesday thursday friday saturday'.split(' ');
const ORDINALS = ['first', 'second', 'third', 'fourth'];

export const MONTH = `(?:${MONTHS.join('|')})`;
export const UNIT = '(day|week|month|quarter|year)';
const YEAR = String.raw`(?:19[7-9]|20\d)\d`;
const OF_YEAR = `(?: (?:of |in )?(${YEAR}|this year|last year))?`;
const DAY = String.raw`(\d\d?)(?:st|nd|rd|th)?`;
const DAYS = `${DAY}(?: (?:to|and) ${DAY})?`;
const NTH = `(${ORDINALS.join('|')}|[1-4](?:st|nd|rd|th))`;

const oneDay = date => ({ from: date, to: date });
const monthNumber = name =>
  MONTHS.findIndex(month => month.startsWith(name.slice(0, 3)));
const ordinal = word => ORDINALS.indexOf(word) + 1 || parseInt(word, 10);

const unitsAgo = (unit, count) => ({
  unit,
  on: today => unitsEarlier(unitAround(today, unit), unit, Number(count)),
});

export const rolling = (count, unit) => ({
  unit,
  count: Number(count),
  on: today => ({
    from: unitsEarlier(oneDay(addDays(today, 1)), unit, Number(count)).from,
    to: today,
  }),
});

function yearly(year, periodIn, unit) {
  function on(today) {
    const current = calendar(today).year();
    const named = { 'this year': current, 'last year': current - 1 }[year];
    if (year) return periodIn(named ?? Number(year));
    return periodIn(periodIn(current).from > today ? current - 1 : current);
  }
  return { on, unit, recurs: !year };
}

const partOfYear = (nth, months, year, unit) =>
  yearly(year, its => monthsFrom(its, (nth - 1) * months, months), unit);
const quarter = (nth, year) => partOfYear(ordinal(nth), 3, year, 'quarter');
const half = (nth, year) => partOfYear(ordinal(nth), 6, year);

function daysOfMonth(first, last = first, month, year) {
  const dateIn = (its, day) =>
    monthsFrom(its, monthNumber(month), 1).from.slice(0, 8) +
    day.padStart(2, '0');
  return yearly(year, its => ({
    from: dateIn(its, first),
    to: dateIn(its, last),
  }));
}

/** The latest such day of the week, with so many days more. "Last" rules out one that is not over. */
const latest = (isPast, weekday, more = 0) => ({
  unit: 'week',
  on(today) {
    const limit = addDays(today, isPast ? -1 - more : 0);
    const back = (calendar(limit).day() - WEEKDAYS.indexOf(weekday) + 7) % 7;
    return { from: addDays(limit, -back), to: addDays(limit, more - back) };
  },
});

const PERIODS = [
  ['today', () => unitsAgo('day', 0)],
  ['yesterday', () => unitsAgo('day', 1)],
  [
    `(?:this|current|(?:for|of) the) ${UNIT}(?! before| of)`,
    unit => unitsAgo(unit, 0),
  ],
  [`${UNIT} (?:to date|so far)`, unit => unitsAgo(unit, 0)],
  ...['week', 'month', 'quarter', 'year'].map(unit => [
    `${unit[0]}td`,
    () => unitsAgo(unit, 0),
  ]),
  [`last ${UNIT}`, unit => ({ ...unitsAgo(unit, 1), steps: 'fromToday' })],
  [
    `(?:previous|prior) ${UNIT}`,
    unit => ({ ...unitsAgo(unit, 1), steps: 'fromOther' }),
  ],
  [`${UNIT} before (?:last|yesterday)`, unit => unitsAgo(unit, 2)],
  [`(\\d\\d?) ${UNIT}s? ago`, (count, unit) => unitsAgo(unit, count)],
  [`(?:(?:last|past|previous|recent) )?([1-9]\\d{0,2}) ${UNIT}s?`, rolling],
  [`(?:this )?past ${UNIT}`, unit => rolling(1, unit)],
  ['(?:last|past) fortnight', () => rolling(2, 'week')],
  [`(last )?(${WEEKDAYS.join('|')})`, latest],
  ['(?:(last )|this |the )weekend', isPast => latest(isPast, 'saturday', 1)],
  [`(?:q|quarter )([1-4])${OF_YEAR}`, quarter],
  [`${NTH} quarter${OF_YEAR}`, quarter],
  [`(${YEAR}) q([1-4])`, (year, nth) => quarter(nth, year)],
  [`h([12])${OF_YEAR}`, half],
  [`(first|second|1st|2nd) half(?: of the year)?${OF_YEAR}`, half],
  [
    `(?:month of )?(${MONTH})${OF_YEAR}`,
    (month, year) => partOfYear(monthNumber(month) + 1, 1, year, 'month'),
  ],
  [`${DAYS} (?:of )?(${MONTH})${OF_YEAR}`, daysOfMonth],
  [
    `(${MONTH}) ${DAYS}${OF_YEAR}`,
    (month, first, last, year) => daysOfMonth(first, last, month, year),
  ],
  [
    `(${YEAR})-(0[1-9]|1[0-2])`,
    (year, month) => partOfYear(month, 1, year, 'month'),
  ],
  [`(${YEAR}-\\d\\d-\\d\\d)`, date => ({ on: () => oneDay(date) })],
  [`(?:year )?(${YEAR})`, year => partOfYear(1, 12, year, 'year')],
];

// Ways of saying what to compare with. Each catches the unit to step back by, if any.
const STEPS = [
  `same (?:period|time|dates|days?|week|month|quarter) (?:of |in )?(?:last|the previous) ${UNIT}`,
  `(?:same (?:period|time) )?(?:a|the) ${UNIT} (?:before(?! last| yesterday)|earlier|ago)`,
  `${UNIT} (?:on|over) \\1`,
  '(?:previous|prior|last) period|period before',
];

export const TIME_PHRASES = [
  ...PERIODS.map(([pattern, mean]) => [
    pattern,
    (...parts) => ({ type: 'period', ...mean(...parts) }),
  ]),
  ...STEPS.map(pattern => [pattern, unit => ({ type: 'step', unit })]),
  ...['week', 'month', 'quarter', 'year'].map(unit => [
    `${unit[0]}o${unit[0]}`,
    () => ({ type: 'step', unit }),
  ]),
];
