import assert from 'node:assert/strict';
import { test } from 'node:test';
import { DIMENSION_LABELS, MEASURES } from '@nameplate/common/analytics';
import { textOf } from '../../support/pdf.js';
import { startTestServer } from '../../support/server.js';
import { openShop } from '../../support/shop.js';
import { figuresOf, openShopWithTwoMonths } from './twoMonths.js';

const server = await startTestServer();
const { shop, northgate, sam } = await openShopWithTwoMonths(server);

const ask = (prompt, person = shop) => person.post('/ai/reports', { prompt });
const pdfOf = ({ id }, person = shop) => person.get(`/ai/reports/${id}/pdf`);

test('a report says how it was understood, what changed and what drove it', async () => {
  const { output, content } = await ask('compare channels last month');
  assert.deepEqual(
    content.understood.map(({ label, value }) => `${label}: ${value}`),
    [
      'Figure: Net sales',
      'By: Channel',
      'Period: 1 – 31 Dec 2026',
      'Compared with: 1 – 30 Nov 2026',
      'Store: All stores',
    ],
  );
  assert.deepEqual(output.split(/(?<=\.)\s+/), [
    'Net sales came to ¥10,000 in December 2026, up 100% from ¥5,000 in November 2026.',
    'Units sold rose from 3 to 4.',
    'The average price of a unit rose from ¥1,666.67 to ¥2,500.',
    'Shop led with ¥6,000 (60% of the total), followed by Trade (¥3,000) and Online (¥1,000).',
    'The biggest rises in net sales came from Trade (up ¥3,000) and Online (up ¥1,000).',
  ]);
});

const ANSWERS = {
  'top 5 brands at Riverside in Q4': { Frost: '9000.00', Vista: '3000.00' },
  'worst sellers in December': {
    'Vista 65': '1000.00',
    'Frost 470': '9000.00',
  },
  'which categories fell last month': { TV: '1000.00' },
  'profit by store in December': { Riverside: '2653.18', Northgate: '1126.59' },
  'margin by brand in December': { Vista: '40.0', Frost: '37.6' },
  'how many fridges did Sam sell by store in 2026': { Riverside: '2' },
  'average sale by salesperson last month': {
    'Sam Zhou': '6000.00',
    'Mei Lin': '2000.00',
  },
  'number of sales by month in Q4': {
    'Oct 2026': '0',
    'Nov 2026': '1',
    'Dec 2026': '3',
  },
  'returns by product last month': { 'Vista 65': '1000.00' },
  'vt65 by channel in Q4': { Shop: '2000.00', Online: '1000.00' },
  'best 2 days in December': {
    'Sat 5 Dec': '6000.00',
    'Sun 20 Dec': '3000.00',
  },
  'busiest day of the week in December': {
    Saturday: '6000.00',
    Sunday: '5000.00',
  },
  'top customers last year': { 'Chen Yu': '15000.00' },
};
for (const [prompt, expected] of Object.entries(ANSWERS)) {
  test(prompt, async () => {
    const { rows, measures } = (await ask(prompt)).content;
    assert.deepEqual(figuresOf(rows, measures[0]), Object.entries(expected));
  });
}

test('every figure by every breakdown is worded or refused, with sales or without', async () => {
  for (const { label } of Object.values(MEASURES)) {
    for (const by of Object.values(DIMENSION_LABELS)) {
      for (const period of ['December', 'May']) {
        const prompt = `${label} by ${by} in ${period}`;
        const { body } = await shop.request('POST', '/ai/reports', { prompt });
        if (body.output)
          assert.doesNotMatch(
            body.output,
            /undefined|null|NaN|false|Infinity|–\.|\(–\)/,
            prompt,
          );
        else assert.match(body.message, /^One sale can hold many/, prompt);
      }
    }
  }
});

test('the chosen store applies unless the request names others', async () => {
  const salesOf = async prompt =>
    (await shop.post(`/ai/reports?storeId=${northgate.storeId}`, { prompt }))
      .content.total.sales.now;
  assert.equal(await salesOf('sales in December'), '3000.00');
  assert.equal(await salesOf('Riverside in December'), '7000.00');
  assert.equal(await salesOf('all stores in December'), '10000.00');
});

test('a report is saved, reopened and printed with its chart and table', async () => {
  const report = await ask('brands at Riverside in December');
  const reopened = await sam.get(`/ai/reports/${report.id}`);
  assert.deepEqual(reopened.content, report.content);
  const text = await textOf(await pdfOf(report, sam));
  assert.match(text, /Net sales at Riverside came to ¥7,000/);
  assert.match(text, /Frost ¥6,000\sVista ¥1,000/);
  assert.match(text, /Vista ¥1,000 ¥2,000 −50% 1/);
});

test('profit and other stores reach a salesperson by no road', async () => {
  for (const prompt of [
    'profit at Riverside in Q4',
    'margins at Riverside in Q4',
    'Northgate in Q4',
  ]) {
    await assert.rejects(ask(prompt, sam), { code: 'not_understood' });
    const report = await ask(prompt);
    await assert.rejects(sam.get(`/ai/reports/${report.id}`), { status: 404 });
    await assert.rejects(pdfOf(report, sam), { status: 404 });
  }
  const own = await ask('compare all stores in December', sam);
  assert.deepEqual(figuresOf(own.content.rows), [['Riverside', '7000.00']]);
});

test('only a report that is written counts, and every example is one', async () => {
  const empty = await openShop(server);
  const { code, examples } = await ask('sales on Mars', empty).catch(
    error => error,
  );
  assert.equal(code, 'not_understood');
  assert.deepEqual(await empty.list('/ai/reports'), []);

  for (let call = 0; call < 20; call += 1)
    await ask(examples[call % examples.length], empty);
  const quota = { code: 'quota_exceeded' };
  await assert.rejects(ask('weekly sales brief', empty), quota);
  await assert.rejects(empty.post('/ai/forecast', {}), quota);
  const saved = await empty.list('/ai/reports');
  assert.match(await textOf(await pdfOf(saved.at(-1), empty)), /came to ¥0/);
});
