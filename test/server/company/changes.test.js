import assert from 'node:assert/strict';
import { test } from 'node:test';
import { startTestServer } from '../../support/server.js';
import { line, openShop } from '../../support/shop.js';
import { openStockedShop } from '../../support/stockedShop.js';

const server = await startTestServer();

test("the currency and a store's code are fixed by the first numbered record of any kind", async () => {
  const shop = await openShop(server);
  const { storeId } = shop;
  const setCurrency = currency => shop.patch('/company', { currency });
  const setCode = code => shop.patch(`/stores/${storeId}`, { code });
  assert.equal((await setCurrency('EUR')).currency, 'EUR');
  assert.equal((await setCode('R1')).code, 'R1');

  const { id } = await shop.addCustomer();
  await shop.post(`/parties/${id}/opening-balance`, { storeId, amount: '50' });
  await assert.rejects(setCurrency('USD'), { code: 'currency_fixed' });
  await assert.rejects(setCode('R2'), { code: 'code_fixed' });
});

test('a customer with goods on loan from one store cannot be kept to another', async () => {
  const { shop, cable, chen } = await openStockedShop(server);
  const clerk = await shop.hire('sales', await shop.addStore());
  await shop.postDocument('loan_out', [line(cable)], { partyId: chen.id });

  await assert.rejects(
    clerk.patch(`/parties/${chen.id}`, { sharedAcrossStores: false }),
    { code: 'trades_elsewhere' },
  );
});

test('a salesperson is told that suppliers are for managers', async () => {
  const clerk = await (await openShop(server)).hire('sales');
  await assert.rejects(
    clerk.post('/parties', { type: 'supplier', name: 'Frost Trading' }),
    { status: 403 },
  );
});
