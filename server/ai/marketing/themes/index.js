// A theme is what can be said of every product of a sort: why people want one and
// what to ask them. It claims no feature, since one model may lack it.
import { kindOf, termsOf } from '../../orders/language/tokens.js';
import { ELECTRONICS } from './electronics.js';
import { ACCESSORY, ANYTHING } from './general.js';
import { HOME } from './home.js';
import { KITCHEN } from './kitchen.js';

const THEMES = [...KITCHEN, ...HOME, ...ELECTRONICS];

export function themeOf({ name, category, isAccessory }) {
  const kind = kindOf(termsOf(name)) ?? kindOf(termsOf(category));
  if (isAccessory || kind?.type === 'accessory') return ACCESSORY;
  return THEMES.find(({ kinds }) => kinds.includes(kind?.key)) ?? ANYTHING;
}
