import assert from 'node:assert/strict';
import { afterEach, test } from 'node:test';
import { assertBooksWhole, assertFields } from '../../support/assertions.js';
import { startTestServer } from '../../support/server.js';
import { line, openShop } from '../../support/shop.js';
import { openStockedShop } from '../../support/stockedShop.js';

const server = await startTestServer();
afterEach(() => assertBooksWhole(server));

test('assembly turns components into bundles of their total value', async () => {
  const shop = await openShop(server);
  const phone = await shop.addProduct({ name: 'Phone', cost: '1500' });
  const cover = await shop.addProduct({ name: 'Case', cost: '20' });
  const bundle = await shop.addProduct({
    name: 'Bundle',
    components: [line(phone), line(cover)],
  });
  await shop.buy([line(phone, 5), line(cover, 5)]);
  await shop.postDocument('assembly', [line(bundle, 2)]);

  assert.deepEqual(
    [(await shop.stockOf(phone)).qty, (await shop.stockOf(cover)).qty],
    [3, 3],
  );
  assertFields(await shop.stockOf(bundle), { qty: 2, avgCost: '1520.00' });
  await assert.rejects(
    shop.postDocument('assembly', [line(bundle, 2), line(bundle, 2)]),
    /Phone: 4 needed, 3 available/,
  );
  await assert.rejects(shop.postDocument('assembly', [line(phone)]), {
    code: 'no_recipe',
  });
});

test("a set's value is shared over its parts by their usual cost", async () => {
  const shop = await openShop(server);
  const washer = await shop.addProduct({
    name: 'Washer',
    cost: '3000',
    serialTracked: true,
  });
  const dryer = await shop.addProduct({ name: 'Dryer', cost: '1000' });
  const set = await shop.addProduct({
    cost: '3300',
    serialTracked: true,
    components: [line(washer), line(dryer)],
  });
  await shop.buy([line(set, ['S1'])]);

  await assert.rejects(
    shop.postDocument('disassembly', [line(set, ['S1'])]),
    /Washer needs 1 serial/,
  );
  await shop.postDocument('disassembly', [
    line(set, ['S1'], { componentSerials: ['W1'] }),
  ]);
  assert.deepEqual(
    [(await shop.stockOf(washer)).value, (await shop.stockOf(dryer)).value],
    ['2475.00', '825.00'],
  );
  assert.equal((await shop.trace('W1')).status, 'in_stock');
});

test('a unit inside a bundle follows it, cannot be taken alone, and comes back out', async () => {
  const { shop, tv, cable, chen } = await openStockedShop(server);
  const kit = await shop.addProduct({
    name: 'TV kit',
    serialTracked: true,
    components: [line(tv), line(cable, 2)],
  });
  await shop.postDocument('assembly', [
    line(kit, ['K1'], { componentSerials: ['A1'] }),
  ]);
  await assert.rejects(shop.sell(chen, [line(tv, ['A1'])]), /inside a bundle/);

  await shop.sell(chen, [line(kit, ['K1'])]);
  assertFields(await shop.trace('A1'), {
    status: 'sold',
    customerName: 'Chen Yu',
    insideOf: { serial: 'K1', productName: 'TV kit' },
  });
  await assert.rejects(
    shop.postDocument('sale_return', [line(tv, ['A1'])]),
    /inside a bundle/,
  );

  await shop.postDocument('sale_return', [line(kit, ['K1'])]);
  await shop.patch(`/products/${kit.id}`, { components: [line(cable, 2)] });
  await shop.postDocument('disassembly', [line(kit, ['K1'])]);
  const unit = await shop.trace('A1');
  assertFields(unit, { status: 'in_stock', insideOf: null });
  assert.deepEqual(
    unit.events.map(event => event.kind),
    ['purchase', 'assembly', 'sale', 'sale_return', 'disassembly'],
  );
  assertFields(await shop.stockOf(tv), { qty: 2, value: '4000.00' });
});

async function openShopWithKit() {
  const { shop, tv } = await openStockedShop(server);
  const kit = await shop.addProduct({
    name: 'TV kit',
    serialTracked: true,
    components: [line(tv)],
  });
  await shop.postDocument('assembly', [
    line(kit, ['K1'], { componentSerials: ['A1'] }),
  ]);
  return { shop, tv, kit };
}

test('a count finds the part of a bundle that someone has unpacked', async () => {
  const { shop, tv, kit } = await openShopWithKit();
  const countedAt = server.clock().toISOString();
  const count = await shop.postDocument('stocktake', [
    line(tv, ['A1', 'A2'], { countedAt }),
    line(kit, [], { countedAt }),
  ]);
  assertFields(await shop.trace('A1'), { status: 'in_stock', insideOf: null });

  await shop.voidDocument(count);
  assert.equal((await shop.trace('A1')).insideOf.serial, 'K1');
});

test('the label of a bundle that was taken apart brings nothing into a count', async () => {
  const { shop, kit } = await openShopWithKit();
  await shop.postDocument('disassembly', [line(kit, ['K1'])]);
  const { lines } = await shop.postDocument('stocktake', [line(kit, ['K1'])]);

  assert.match(lines[0].outcome.flags[0].message, /was taken apart/);
  assert.equal((await shop.stockOf(kit)).qty, 0);
});

test('a recipe cannot be circular, or hide a serial in an untracked bundle', async () => {
  const { shop, tv, cable } = await openStockedShop(server);
  const pair = await shop.addProduct({ components: [line(cable, 2)] });
  const box = await shop.addProduct({ components: [line(pair, 5)] });

  await assert.rejects(
    shop.patch(`/products/${cable.id}`, { components: [line(box)] }),
    { code: 'circular_recipe' },
  );
  await assert.rejects(shop.addProduct({ components: [line(tv)] }), {
    code: 'untracked_bundle',
  });
});
