import { conflict } from '../../server/http/refusals';
import { openHome, pasteOrder, see, tap, wait } from './support/app';

async function startSale() {
  const server = await openHome();
  await pasteOrder();
  await tap('Add to document');
  return server;
}

test('a refused sale marks its line, and posts once the reason is gone', async () => {
  const { records, switches } = await startSale();
  switches.refusal = conflict(
    'stock_shortage',
    'Not enough Fridge X in stock.',
    { line: 1 },
  );
  await tap('Post');
  await tap('Confirm');
  // In the toast, and on the line.
  expect(await see(switches.refusal.message)).toHaveLength(2);
  expect(records.documents.all()).toEqual([]);

  switches.refusal = null;
  await tap('Post');
  await tap('Confirm');
  await see('Sale posted');
  expect(records.documents.all()).toMatchObject([
    { type: 'sale', paid: '5998.00', lines: [{ qty: 2 }] },
  ]);
});

test('a sale that cannot reach the server waits, and posts when it is back', async () => {
  const { records, switches } = await startSale();
  await tap('Post');
  await see('Confirm');
  switches.isUnreachable = true;
  await tap('Confirm');
  await see('Sale queued');
  expect(records.documents.all()).toEqual([]);

  switches.isUnreachable = false;
  await wait(10_000);
  expect(records.documents.all()).toHaveLength(1);
});
