// Numbers in words. Each reader answers `{ value, length }` for the tokens from
// `at` on, or nothing.

const valuesOf = (words, valueAt) =>
  words.split(' ').map((word, index) => [word, valueAt(index)]);

const ENGLISH = new Map([
  ...valuesOf(
    'zero one two three four five six seven eight nine ten eleven twelve thirteen fourteen fifteen sixteen seventeen eighteen nineteen',
    index => index,
  ),
  ...valuesOf(
    'twenty thirty forty fifty sixty seventy eighty ninety',
    index => 20 + 10 * index,
  ),
]);
const ENGLISH_GROUPS = new Map([
  ['couple', 2],
  ['dozen', 12],
  ['hundred', 100],
  ['thousand', 1000],
]);

const CHINESE = new Map([
  ...valuesOf('零 一 二 三 四 五 六 七 八 九', index => index),
  ...valuesOf('两 兩 俩', () => 2),
  ['仨', 3],
  ['幺', 1],
]);
const CHINESE_GROUPS = new Map(
  valuesOf('十 百 千', index => 10 ** (index + 1)),
);
const LONGEST_CHINESE = 11;

function belowHundred(tokens, at) {
  const value = ENGLISH.get(tokens[at]?.key);
  if (value === undefined) return undefined;
  const units = ENGLISH.get(tokens[at + 1]?.key);
  return value >= 20 && units > 0 && units < 10
    ? { value: value + units, length: 2 }
    : { value, length: 1 };
}

/** What may stand before "dozen" or "hundred" in place of a numeral. */
function multiplier(tokens, at) {
  const { key, type } = tokens[at];
  if (key === 'half')
    return { value: 0.5, length: tokens[at + 1]?.key === 'a' ? 2 : 1 };
  if (type === 'number') return { value: Number(key), length: 1 };
  return { value: 1, length: key === 'a' ? 1 : 0 };
}

function english(tokens, at) {
  const plain = belowHundred(tokens, at);
  const { value, length } = plain ?? multiplier(tokens, at);
  const next = tokens[at + length]?.key;
  const link =
    next === 'hundred' && value < 10 && tokens[at + length + 1]?.key === 'and'
      ? 1
      : 0;
  const rest = belowHundred(tokens, at + length + 1 + link);
  if (plain && rest && next === 'point') {
    return {
      value: Number(`${value}.${rest.value}`),
      length: length + 1 + rest.length,
    };
  }
  const group = ENGLISH_GROUPS.get(next);
  if (!group) return plain;
  return group >= 100 && rest
    ? {
        value: value * group + rest.value,
        length: length + 1 + link + rest.length,
      }
    : { value: value * group, length: length + 1 };
}

/** Reads both 四百七十 and, digit by digit, 四七零. */
function chinese(tokens, at) {
  let [total, digits, length] = [0, 0, 0];
  for (; length < LONGEST_CHINESE; length += 1) {
    const key = tokens[at + length]?.key;
    const startsAnother = length > 0 && (key === '两' || (total && digits));
    if (CHINESE_GROUPS.has(key) && (digits || key === '十')) {
      total += (digits || 1) * CHINESE_GROUPS.get(key);
      digits = 0;
    } else if (CHINESE.has(key) && !startsAnother) {
      digits = digits * 10 + CHINESE.get(key);
    } else break;
  }
  if (length > 0 && tokens[at + length]?.key === '打')
    return { value: 12 * (total + digits), length: length + 1 };
  const tenths =
    tokens[at + length]?.key === '点' &&
    CHINESE.get(tokens[at + length + 1]?.key);
  if (length > 0 && tenths)
    return { value: total + digits + tenths / 10, length: length + 2 };
  // A lone numeral is more often part of a word, unless something is counted.
  const isInWord =
    length === 1 &&
    ['han', 'code', 'chat'].includes(tokens[at + 1]?.type) &&
    !'俩仨'.includes(tokens[at].key);
  return length > 0 && !isInWord
    ? { value: total + digits, length }
    : undefined;
}

export function numeralAt(tokens, at) {
  const numeral = (tokens[at].type === 'han' ? chinese : english)(tokens, at);
  return (
    numeral && {
      type: 'number',
      key: String(numeral.value),
      length: numeral.length,
    }
  );
}
