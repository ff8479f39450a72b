import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { after, test } from 'node:test';
import { evaluate } from '../../../bench/evaluate/customers.js';
import { cells, readTable } from '../../../bench/evaluate/table.js';

const folder = await mkdtemp(join(tmpdir(), 'nameplate-'));
after(() => rm(folder, { recursive: true }));

async function fileOf(content) {
  const path = join(folder, `${randomUUID()}.csv`);
  await writeFile(path, content);
  return path;
}

const read = async content =>
  readTable(await fileOf(content), {
    customer_id: cells.name,
    date: cells.date,
    amount: cells.number,
  });

test('a table is read as a spreadsheet saves it', async () => {
  const saved =
    '\uFEFFSales, 2024\r\n\r\nAmount;Note;Date;Customer ID\r\n 29.90 ;"a;b";2024/1/5 09:30;007\r\n;;;\r\n';
  assert.deepEqual(await read(saved), [
    { customer_id: '007', date: '2024-01-05', amount: 29.9 },
  ]);
});

test('what would be a guess is refused, with its line and cause', async () => {
  const header = 'customer_id,date,amount\n"two\nlines",2024-01-05,1\n';
  const faults = [
    ['1,01/02/2024,5', /line 4: date is "01\/02\/2024"/],
    ['1,2024-02-30,5', /line 4: date is "2024-02-30"/],
    ['1,2024-01-05,"1,234"', /line 4: amount is "1,234"/],
    ['1,2024-01-05,1,234', /line 4: More values than columns/],
    ['1,2024-01-05', /line 4: amount is ""/],
  ];
  for (const [row, message] of faults)
    await assert.rejects(read(header + row), message);
  await assert.rejects(read('id,date\n'), /needs a header row/);
  await assert.rejects(read(Buffer.from(header, 'utf16le')), /not UTF-8/);
});

test('the evaluation nets refunds, and learns nothing from after the cut-off', async t => {
  const log = t.mock.method(console, 'log', () => {}).mock;
  async function rowsFor(...rows) {
    const path = await fileOf(
      ['customer_id,date,category,brand,quantity,amount', ...rows].join('\n'),
    );
    await evaluate(path, {
      rows: true,
      cutoff: '2024-06-30',
      until: '2024-12-31',
    });
    return log.calls
      .at(-1)
      .arguments[0].split('\n')
      .map(row => JSON.parse(row));
  }
  const past = [
    'a,2024-01-05,TV,,1,900',
    'a,2024-03-05,TV,,1,500',
    'b,2024-02-01,TV,,1,700',
    'b,2024-02-09,TV,,-1,-700',
  ];
  const rows = await rowsFor(...past);
  assert.deepEqual(
    rows.map(row => row.customerId),
    ['a'],
  );
  assert.deepEqual(
    await rowsFor(...past, 'a,2024-07-01,TV,,-1,-500', 'c,2024-08-01,TV,,1,9'),
    rows,
  );
});
