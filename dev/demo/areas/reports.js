// A few saved reports and forecasts from the last days, by how many days ago.
const ASKED = {
  5: ({ hq }) =>
    hq.post('/ai/reports', { prompt: 'Profit by store last month' }),
  4: ({ hq }) => hq.post('/ai/forecast', { category: 'Air conditioner' }),
  3: ({ hq }) =>
    hq.post('/ai/reports', { prompt: 'Compare channels last quarter' }),
  2: ({ stores: [{ manager }] }) =>
    manager.post('/ai/reports', { prompt: 'Weekly sales brief' }),
  1: ({ stores: [{ manager }] }) => manager.post('/ai/forecast', {}),
};

export async function eachDay(day) {
  if (!day.isTopUp) await ASKED[day.daysAgo]?.(day);
}
