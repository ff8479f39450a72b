// Takes out what holds digits or names but is no part of the order. Every
// repetition is bounded, so that no text can make a pattern slow.
import { isTalk } from '../language/talk.js';
import { is, isKind, termsOf } from '../language/tokens.js';
import { isGoods } from './words.js';

/** Stand in the text where a new message starts, and where something was taken out. */
export const NEW_TURN = '¶';
export const GAP = '¤';

const pattern = (...parts) =>
  new RegExp(String.raw(...parts).replace(/\n\s*/g, ''), 'giu');

const CLOCK = String.raw`(?:[上下]午 ?)?\d{1,2}:\d\d(?::\d\d)?(?: ?[ap]\.?m\b\.?)?`;
const DAY = String.raw`(?:\d{1,4}[\-/.年]\d{1,2}[\-/.月]\d{1,4}日?)`;
const MONTH = String.raw`(?:jan|feb|mar|apr|may|jun|jul|aug|sept?|oct|nov|dec)(?:r?uary|ch|il|e|y|ust|ember|ober)?\b`;
const AMOUNT = String.raw`\d{1,9}(?:,\d{3}){0,3}(?:\.\d{1,2})?`;
const NUMERAL = String.raw`[\d一二两三四五六七八九十百千万]{1,8}`;

const REFERENCES = [
  pattern`^(?:[\-*•·>#]{1,3} |\(?\d{1,2}(?:[\)、]|\.(?!\d)))`,
  pattern`(?:https?://|www\.)\S{1,500}|(?<![\w.])[\w.]{1,64}@[a-z][\w.\-]{1,99}|@\p{L}{1,20}`,
  pattern`
    (?:\b(?:serial|s/n|imei|order ?(?:no\b|number|#)|invoice|po\b|ref\b)|序列号|单号)
    (?: ?no\b| number)?[.:# \-]{0,3}[a-z\-]{0,9}\d[\w\-]{0,30}`,
  pattern`(?:额定|\brated |\bmade ?in ?).{0,60}`,
];

const PRICES = [
  pattern`
    (?:[$¥€£₹@]|\b(?:usd|rmb|cny|eur|gbp|aud|rs\.)) ?${AMOUNT}k?
    (?: ?(?:each|ea\b|/ ?\p{L}{1,5})|一[台个件])?`,
  pattern`
    (?<![a-z\d])(?:${AMOUNT}|${NUMERAL}) ?
    (?:元|块钱|块(?![电滤])|dollars?|bucks|euros?|pounds|quid|yuan|rmb\b|usd\b|%|percent|折)
    (?: ?each|[/一每][台个件])?`,
  pattern`\b(?:at|for) ${AMOUNT} (?:each|apiece)`,
  pattern`(?<![\w.\-])(?:(?<!,)\d{1,3}(?:,\d{3}){1,3}(?:\.\d\d)?|\d{2,9}\.\d\d)(?!\w|\.\d)`,
];

const TIMES = [
  pattern`${CLOCK}|(?<![\w\-])(?:${DAY}|\d{1,2}/\d{1,2})(?![\w\-])`,
  pattern`\b\d{1,2}(?:\.\d\d)?(?: ?(?:-|to|and) ?\d{1,2})? ?(?:[ap]m|o.?clock)\b|\bbetween \d{1,2} and \d{1,2}\b`,
  pattern`\b\d{1,2}(?:st|nd|rd|th)? (?:of )?${MONTH}|\b${MONTH} \d{1,2}(?:st|nd|rd|th)?\b`,
  pattern`\b\d{1,2}(?:st|nd|rd|th)\b(?! gen)|(?:周|星期|礼拜)[一二三四五六日天]`,
  pattern`${NUMERAL} ?(?:个?(?:月|小时|星期|工作日|人)|分钟|[年日号天周]|点(?!${NUMERAL}[匹升米]))`,
];

const ADDRESSES = [
  pattern`(?:\baddress|\baddr|地址) ?(?::|是|is\b).{0,120}?(?=[。;]|\. |,.{0,9}[台个套]|$)`,
  pattern`
    \b\d{1,5}[a-z]?,? ?(?:(?!to |at |for |and )[a-z]{2,15} ?){1,2}?
    (?:street|road|avenue|boulevard|terrace|crescent|highway|(?<= )(?:st|rd|ave|lane|blvd))\b`,
  pattern`(?<=\b(?:to|at) )\d{1,5}[a-z]? (?:[a-z]{2,15} ){1,2}(?:drive|way|court|close|place|square|gardens)\b`,
  pattern`\b(?:apt|apartment|suite|flat|room|floor|building|block|level|(?<!\d ?|one )unit|no(?=\.))\.? ?#?\d{1,5}[a-z]?\b`,
  pattern`[^\P{sc=Han}台个套到至]{2}[省市区县镇村](?:\p{sc=Han}{0,12}[省市区县镇村路街道巷](?!由))?`,
  pattern`\p{sc=Han}{2}(?:[路街巷弄](?= ${GAP})|大道|花园|大厦)|${NUMERAL} ?(?:[楼栋幢室层弄]|单元)`,
];

const NOISE = [...REFERENCES, ...PRICES, ...TIMES, ...ADDRESSES];

const PHONE = pattern`
  (?:(?:\b(?:(?:tele)?phone|mobile|cell|tel)(?: number| no)?(?: is)?|手机号?码?)[.: ]{0,3}|(?<![a-z\d\-]))
  (\+?\(?\d{1,15}\)?(?:[ .\-]\(?\d{2,11}\)?){0,4})(?![a-z\d])`;
const LEAST_PHONE_DIGITS = 7;

/** A barcode or part number in the catalogue is no phone number, nor is a quantity before a price. */
function isPhone(number, catalogue) {
  const digitsOf = text => text.replace(/\D/g, '');
  const first = digitsOf(number.split(' ')[0]);
  return (
    digitsOf(number).length >= LEAST_PHONE_DIGITS &&
    !/^[1-9]\d? /.test(number) &&
    !(first.length >= LEAST_PHONE_DIGITS && catalogue.hasCode(first))
  );
}

const STAMP = pattern`
  ^\[?(?:${DAY},? ?)?${CLOCK}(?:, ?${DAY})?\]?(?: -)? ?|
  ^[^:\d]{1,30}[ \[\(](?:${DAY},? ?)?${CLOCK}[\]\)]?(?::|$)`;
const LABEL = /^[^:]{1,30}:(?!\d\d|\/)/;

/** "Ann:" starts a message, but "Fridge X:" and "Qty:" belong to it. */
function isHeader(text, catalogue) {
  const terms = termsOf(text);
  const isOfOrder = term =>
    isKind(term) ||
    is(term, 'quantity', 'want', 'cancel', 'change') ||
    (is(term, 'code') && isGoods(term, catalogue));
  const isName = terms.every(term => !isTalk(term) && catalogue.has(term.key));
  return (
    !isName && !terms.some(isOfOrder) && !/addr|地址|^[a-z]+ \d+:$/i.test(text)
  );
}

export function withoutNoise(line, catalogue) {
  const drop = header => (isHeader(header, catalogue) ? '' : header);
  const body = line.replace(STAMP, drop).replace(LABEL, drop).trim();
  const gap = ` ${GAP} `;
  const text = NOISE.reduce(
    (rest, noise) => rest.replace(noise, gap),
    body,
  ).replace(PHONE, (phone, number) =>
    isPhone(number, catalogue) ? gap : phone,
  );
  return body === line ? text : `${NEW_TURN} ${text}`;
}
