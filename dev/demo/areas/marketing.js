import { pickProduct } from '../trade.js';

// [days ago, category, type, tone]
const TEXTS = [
  [18, 'Dishwasher', 'script', 'professional'],
  [9, 'Refrigerator', 'slogan', 'premium'],
  [4, 'Washing machine', 'post', 'friendly'],
  [1, 'TV', 'post', 'playful'],
];

export async function eachDay(day) {
  if (day.isTopUp) return;
  const [{ seller }] = day.stores;
  for (const [daysAgo, category, type, tone] of TEXTS) {
    if (daysAgo !== day.daysAgo) continue;
    const brief = { productId: pickProduct(day, category).id, type, tone };
    const { text } = await seller.post('/ai/marketing', brief);
    await seller.post('/ai/marketing/saved', { ...brief, text });
  }
}
