// Model-labelled requests, typed on Thursday 7 January 2027.
import assert from 'node:assert/strict';
import { test } from 'node:test';
import { startTestServer } from '../../support/server.js';
import { openShopWithTwoMonths } from './twoMonths.js';

const server = await startTestServer();
const { shop } = await openShopWithTwoMonths(server);
await shop.hire('sales', shop.place, 'April Wu');

async function readingOf(prompt) {
  const { content } = await shop.post('/ai/reports', { prompt });
  return content.understood.map(({ value }) => value).join(' | ');
}

const READINGS = {
  'weekly sales brief': 'Net sales | Day | 1 – 7 Jan 2027 | 25 – 31 Dec 2026',
  'monthly report for October': 'Day | 1 – 31 Oct 2026 | 1 – 30 Sep 2026',
  'weekly sales in December': 'Week | 1 – 31 Dec 2026',
  'year in review': 'Month | 8 Jan 2026 – 7 Jan 2027',
  'sales by month report': 'Net sales | Month',
  'monthly sales trend': 'Month | 1 Feb 2026 – 7 Jan 2027',
  'How did we do yesterday?': '6 Jan 2027 | 5 Jan 2027',
  'sales this week': '4 – 7 Jan 2027 | 28 – 31 Dec 2026',
  'what did we sell last weekend': '2 – 3 Jan 2027 | 26 – 27 Dec 2026',
  'the last seven days': '1 – 7 Jan 2027 | 25 – 31 Dec 2026',
  'past 3 months': '8 Oct 2026 – 7 Jan 2027 | 8 Jul – 7 Oct 2026',
  'year-to-date profit': 'Gross profit | Day | 1 – 7 Jan 2027 | 1 – 7 Jan 2026',
  'sales in April': '1 – 30 Apr 2026',
  'sales since March': '1 Mar 2026 – 7 Jan 2027',
  'sales 1-15 December': '1 – 15 Dec 2026',
  '2026-11-03 - 2026-11-20': '3 – 20 Nov 2026',
  'Oct-Dec by brand': 'Brand | 1 Oct – 31 Dec 2026',
  'from October to December 2025': '1 Oct – 31 Dec 2025',
  'second quarter of last year': '1 Apr – 30 Jun 2026 | 1 Jan – 31 Mar 2026',
  'compare October and December': '1 – 31 Dec 2026 | 1 – 31 Oct 2026',
  'December vs last year': '1 – 31 Dec 2026 | 1 – 31 Dec 2025',
  'last month vs the month before': '1 – 31 Dec 2026 | 1 – 30 Nov 2026',
  'Q4 yoy': '1 Oct – 31 Dec 2026 | 1 Oct – 31 Dec 2025',
  'top ten products by units': 'Units sold | Product, 10 highest',
  '5 worst-selling brands': 'Brand, 5 lowest',
  'fastest growing categories': 'Category, 10 biggest rises',
  'who sold the most': 'Salesperson',
  'who bought the most': 'Customer',
  'Riverside vs Northgate': 'Net sales | Store',
  'sales at the Northgate store': 'Net sales | Day',
  'shop vs online': 'Shop and Online',
  "Sam's televisions": 'Sam Zhou | TV',
  'my sales': 'Mei Lin',
  'orders last week': 'Number of sales',
};

const NOT_UNDERSTOOD = [
  'hello',
  'write a poem',
  'top 5 brands at Westfield',
  'sales at store A',
  'sales excluding online',
  'stock value by store',
  'how many customers do we have',
  'profit per sale',
  'biggest sale last month',
  'top 10% of products',
  'top 500 products',
  'best and worst brands',
  'sales by store and brand',
  'Riverside vs online',
  'Riverside vs Northgate by month',
  'how did April do',
  'sales last summer',
  'sales in 2031',
  'sales until March',
  'sales on 31 February',
  'sales on 01/02/2026',
  'sales in March and July',
  'sales by day for 5 years',
  'sales in the last 999 years',
];

test('requests are understood as people word them', async () => {
  for (const [prompt, expected] of Object.entries(READINGS)) {
    const reading = await readingOf(prompt);
    assert.ok(reading.includes(expected), `${prompt}: ${reading}`);
  }
});

test('a request with any part that is not understood gets no report', async () => {
  for (const prompt of NOT_UNDERSTOOD)
    await assert.rejects(readingOf(prompt), { code: 'not_understood' }, prompt);
});
