// Categories are free text, and often as broad as "Kitchen". These patterns tell
// what a product is, so that a fridge is replaced by a fridge. The first match
// wins. Years of service are NAHB's (2007) and, for electronics, the Consumer
// Electronics Association's; kinds that they do not cover have none.
import { midSentence } from '@nameplate/common/prose';

const APPLIANCES = [
  [
    'compact fridge',
    9,
    /\b(mini|compact|bar)[ -]?(fridge|refrigerator)|小冰箱/,
  ],
  ['fridge', 13, /fridge|refrigerat|冰箱/],
  ['freezer', 11, /freezer|冰柜|冷柜/],
  ['dishwasher', 9, /dish ?washer|洗碗机/],
  ['pressure washer', null, /pressure washer/],
  ['washer', 10, /washer|washing machine|洗衣机/],
  ['hair dryer', null, /hair ?dryer|吹风/],
  ['dryer', 13, /dryer|干衣机|烘干机/],
  ['microwave', 9, /microwave|微波炉/],
  ['hood', 14, /\b(range)?hoods?\b|烟机/],
  ['rice cooker', null, /rice cooker|电饭/],
  ['multicooker', null, /(multi|slow|pressure)[ -]?cooker|压力锅/],
  ['hob', 15, /gas (hob|cooktop)|燃气灶/],
  ['hob', 13, /\bhobs?\b|cooktop|灶|电磁炉/],
  ['cooker', 15, /gas (range|cooker|stove)/],
  ['cooker', 13, /(electric|induction) range|cooker|stove|^ranges?$/],
  ['central air conditioner', 15, /central air|中央空调/],
  ['air conditioner', 10, /air[ -]?con|空调/],
  ['water heater', 10, /gas water heater|燃气热水器/],
  ['water heater', 11, /water heater|热水器/],
  ['dehumidifier', 8, /dehumidifier|除湿机/],
  ['water purifier', null, /water purifier|净水/],
  ['air purifier', null, /air purifier|净化器/],
  ['vacuum cleaner', null, /vacuum|吸尘器/],
  ['oven', null, /\bovens?\b|烤箱/],
  ['soundbar', null, /sound ?bar|回音壁/],
  [
    'TV',
    7,
    /\b(tvs?|televisions?)\b(?! ?(stand|wall|mount|box|stick|remote))|电视(?!柜|盒|挂)/,
  ],
  ['laptop', 6, /laptop|notebook|笔记本/],
  ['tablet', 5, /\btablets?\b|平板电脑/],
  ['phone', 3, /\b(smart)?phones?\b(?! ?(case|charger|holder))|手机(?!壳|膜)/],
].map(([noun, years, pattern]) => ({ noun, years, pattern }));

// Two in one: whoever has a washer-dryer lacks no dryer.
const SECOND_KINDS = Object.entries({
  dryer: /washer[ /-]?dryer|洗烘/i,
  freezer: /fridge[ /-]?freezer/i,
});

// People do buy a second wall mount, but for a second TV and not as a refill.
const LASTING_ACCESSORY =
  /\b(mount|bracket|stand|hose|duct|cable|charger|adapter|remote|case|mouse|keyboard)s?\b|[支挂]架|底座|[水烟]管|线|充电器|遥控|壳|鼠标|键盘/i;

export const mayRunOut = accessory => !LASTING_ACCESSORY.test(accessory.name);

const NAMES_SEVERAL = /\band\b|[&/,、和与]/i;

/** A "TV with soundbar" is a TV. */
export function applianceNamedIn(text) {
  const [head] = text.toLowerCase().split(' with ');
  return APPLIANCES.find(({ pattern }) => pattern.test(head));
}

export const applianceInCategory = category =>
  NAMES_SEVERAL.test(category) ? undefined : applianceNamedIn(category);

/**
 * Adds a product's `kind`, which it shares with whatever would take its place, the
 * `noun` to call it by, and its years of service: the shop's own, or else the usual.
 */
export function withKind(product) {
  const { name, category, isAccessory, ownYears } = product;
  const ownName = midSentence(name);
  if (isAccessory)
    return { kind: null, noun: ownName, years: null, ...product };
  const appliance = applianceNamedIn(name) ?? applianceInCategory(category);
  return {
    kind: appliance?.noun ?? (category || name),
    secondKind: SECOND_KINDS.find(([, pattern]) => pattern.test(name))?.[0],
    noun: appliance?.noun ?? ownName,
    years: ownYears ?? appliance?.years ?? null,
    ...product,
  };
}

/** "a hood" or, for a plain category, "something from the Personal care range". */
export function oneOfKind(kind) {
  if (!APPLIANCES.some(({ noun }) => noun === kind))
    return `something from the ${kind} range`;
  return `${/^[aeiou]/.test(kind) ? 'an' : 'a'} ${kind}`;
}
