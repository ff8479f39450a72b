import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';
import { DOCUMENT_TYPES } from '@nameplate/common/documentTypes';
import { pay } from '../../support/money.js';
import { pagesOf, textOf } from '../../support/pdf.js';
import { startTestServer } from '../../support/server.js';
import { line, openShop } from '../../support/shop.js';
import { openStockedShop } from '../../support/stockedShop.js';

const server = await startTestServer();

const pdfOf = (person, { id }, query) =>
  person.get(`/documents/${id}/pdf`, query);
const print = async (...request) => textOf(await pdfOf(...request));

function assertSays(text, ...phrases) {
  for (const phrase of phrases)
    assert.ok(text.includes(phrase), `"${phrase}" is not in: ${text}`);
}

for (const paper of ['a4', 'roll']) {
  test(`a sale on ${paper} has its serials and sums, in Latin and Chinese`, async () => {
    const { shop, tv, cable } = await openStockedShop(server);
    const buyer = await shop.addCustomer('陈雨 Łuk <b>&amp;', {
      address: 'No font has these: مرحبا สวัสดี 🏠\t\u0007',
    });
    const sale = await shop.sell(
      buyer,
      [line(tv, ['A1', 'A2']), line(cable, 2, { discount: '8' })],
      { discount: '40', subsidyAmount: '600', paid: '1000' },
    );
    await pay(shop, buyer, '400');
    assertSays(
      await print(shop, sale, { paper }),
      sale.number,
      '陈雨 Łuk <b>&amp;',
      '1 Vista TV',
      'Serials: A1, A2',
      '2 HDMI cable',
      'Subtotal ¥6,040.00 Discount −¥40.00 Total ¥6,000.00 Subsidy ¥600.00',
      'Paid ¥1,000.00 Paid or credited since ¥400.00 Due ¥4,000.00',
    );
  });

  test(`a long document on ${paper} heads and numbers every page, and loses no serial`, async () => {
    const { shop, tv, cable } = await openStockedShop(server);
    const serials = Array.from({ length: 1000 }, (_, index) => `SN${index}`);
    const lines = [...Array(199).fill(line(cable)), line(tv, serials)];
    const pages = await pagesOf(
      await pdfOf(shop, await shop.buy(lines), { paper }),
    );

    pages.forEach((page, index) =>
      assertSays(page, `Page ${index + 1} of ${pages.length}`),
    );
    // The last page may hold only the totals.
    pages.slice(0, -1).forEach(page => assertSays(page, '# Item'));
    assertSays(pages.join(), '199 HDMI cable', '200 Vista TV');
    assert.deepEqual(pages.join().match(/SN\d+/g), serials);
  });
}

test('every type of document prints what matters about it', async () => {
  const { shop, tv, cable, chen, purchase } = await openStockedShop(server);
  const kit = await shop.addProduct({
    name: 'Cable kit',
    components: [{ productId: cable.id, qty: 2 }],
  });
  const { warehouseId: toWarehouseId } = await shop.addWarehouse();
  const order = await shop.postDocument(
    'sales_preorder',
    [line(tv), line(cable, 4)],
    { partyId: chen.id, paid: '500' },
  );
  const loan = await shop.postDocument('loan_out', [line(cable)], {
    partyId: chen.id,
    dueDate: '2099-03-04',
  });
  const printed = [];
  async function check(document, phrase) {
    assertSays(
      await print(shop, document),
      DOCUMENT_TYPES[document.type].label,
      document.number,
      phrase,
    );
    printed.push(document.type);
    return document;
  }

  await check(purchase, 'Due ¥4,100.00');
  await check(order, 'Deposit ¥500.00 Due on delivery ¥2,599.00');
  const outbound = await check(
    await shop.follow(order, 'pending_outbound', [line(tv, ['A1'])]),
    order.number,
  );
  const sale = await check(
    await shop.follow(outbound, 'sale', [line(tv, ['A1'])]),
    'Deposit or credit used ¥500.00 Paid ¥0.00 Due ¥2,499.00',
  );
  await check(
    await shop.follow(sale, 'sale_return', [line(tv, ['A1'])], { paid: '200' }),
    'Set against debt ¥2,499.00 Refunded ¥200.00 Credit left ¥300.00',
  );
  await check(
    await shop.follow(purchase, 'purchase_return', [line(cable)]),
    'Set against debt ¥10.00',
  );
  await check(loan, 'Return by 4 Mar 2099');
  await check(
    await shop.follow(loan, 'loan_return', [line(cable)]),
    loan.number,
  );
  await check(
    await shop.postDocument('transfer', [line(cable)], { toWarehouseId }),
    'To Riverside · Back room',
  );
  await check(
    await shop.postDocument('assembly', [line(kit)]),
    '2 × HDMI cable',
  );
  await check(
    await shop.postDocument('disassembly', [line(kit)]),
    '2 × HDMI cable',
  );
  await check(
    await shop.postDocument('stocktake', [line(tv, ['A1'])]),
    'Missing: A2 2 1 −1',
  );
  assert.deepEqual(printed.sort(), Object.keys(DOCUMENT_TYPES).sort());
});

test('a draft and a voided document say so', async () => {
  const { shop, cable, chen } = await openStockedShop(server);
  const count = await shop.put(
    `/documents/${randomUUID()}`,
    shop.draft('stocktake', [line(cable)]),
  );
  const empty = await shop.put(
    `/documents/${randomUUID()}`,
    shop.draft('sale', []),
  );
  assertSays(await print(shop, count), 'DRAFT');
  assertSays(await print(shop, empty, { paper: 'roll' }), 'DRAFT');

  const voided = await shop.voidDocument(await shop.sell(chen, [line(cable)]));
  assertSays(
    await print(shop, voided),
    'VOIDED',
    'Voided by Mei Lin: Entered by mistake',
  );
});

test("cost is on no customer's paper, and a salesperson cannot print a purchase", async () => {
  const shop = await openShop(server);
  const fridge = await shop.addProduct({ cost: '1873.41' });
  const purchase = await shop.buy([line(fridge)]);
  const sale = await shop.sell(await shop.addCustomer(), [line(fridge)]);

  assert.doesNotMatch(await print(shop, sale), /873\.41/);
  await assert.rejects(print(await shop.hire('sales'), purchase), {
    status: 404,
  });
  await assert.rejects(print(await openShop(server), sale), { status: 404 });
});

test("a manager's template gives the store's paper, header, footer and prices", async () => {
  const { shop, cable, chen } = await openStockedShop(server);
  const sam = await shop.hire('sales');
  const path = `/stores/${shop.storeId}/printer-template`;
  const template = {
    paper: 'roll',
    header: 'Tax no. 9131',
    footer: '谢谢惠顾',
    showsPrices: false,
  };
  await assert.rejects(sam.put(path, template), { status: 403 });
  await shop.put(path, template);

  const pdf = await pdfOf(sam, await shop.sell(chen, [line(cable, 3)]));
  const [, width] = /MediaBox \[0 0 ([\d.]+)/.exec(pdf.toString('latin1'));
  assert.equal(Math.round((width / 72) * 25.4), 80);
  const text = await textOf(pdf);
  assertSays(text, 'Tax no. 9131', '谢谢惠顾', 'Quantity 3');
  assert.doesNotMatch(text, /¥/);

  const testPage = await shop.get(`/stores/${shop.storeId}/test-page`, {
    showsPrices: true,
  });
  assertSays(await textOf(testPage), 'Tax no. 9131', 'Due ¥79.00');
});
