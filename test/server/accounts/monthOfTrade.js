import { addDoneJob } from '../../support/jobs.js';
import { advance, pay, reverse, spend, tillOf } from '../../support/money.js';
import { line, openShop } from '../../support/shop.js';

async function openThreeStores(server) {
  const shop = await openShop(server);
  await shop.patch('/company', { crossStoreReturns: true });
  return {
    shop,
    north: await shop.hire('manager', await shop.addStore('Northgate')),
    harbour: await shop.hire('manager', await shop.addStore('Harbour')),
    chen: await shop.addCustomer('Chen Yu'),
    li: await shop.addCustomer('Li Na'),
    wang: await shop.addCustomer('Wang Lei'),
    fridge: await shop.addProduct({
      cost: '3000',
      price: '4000',
      serialTracked: true,
      subsidyEligible: true,
    }),
    washer: await shop.addProduct({
      name: 'Washer',
      cost: '1500',
      price: '2199.50',
      subsidyEligible: true,
    }),
    cable: await shop.addProduct({ name: 'Cable', cost: '40', price: '49.90' }),
  };
}

/** Answers the owner, who works at Riverside, the two other managers and the customers. */
export async function tradeForAMonth(server) {
  const onMarch = day => server.clock.set(Date.UTC(2027, 2, day, 4));
  onMarch(1);
  const company = await openThreeStores(server);
  const { shop, north, harbour, chen, li, wang, fridge, washer, cable } =
    company;

  for (const [store, amount] of [
    [shop, '20000'],
    [north, '5000'],
    [harbour, '2000'],
  ])
    await store.post(`/accounts/${(await tillOf(store)).id}/opening-balance`, {
      amount,
    });
  await shop.post(`/parties/${chen.id}/opening-balance`, {
    storeId: shop.storeId,
    amount: '350.25',
  });
  await shop.buy(
    [
      line(fridge, ['F1', 'F2', 'F3', 'F4', 'F5']),
      line(washer, 4),
      line(cable, 3, { discount: '20' }),
    ],
    { paid: '10000' },
  );
  await shop.postDocument('transfer', [line(fridge, ['F4']), line(washer, 2)], {
    toWarehouseId: north.warehouseId,
  });

  onMarch(3);
  const order = await shop.postDocument('sales_preorder', [line(fridge)], {
    partyId: chen.id,
    paid: '500',
  });

  onMarch(6);
  const toChen = await shop.follow(order, 'sale', [line(fridge, ['F1'])], {
    subsidyAmount: '600',
    paid: '2900',
  });
  // The lines come to 3,871.28 and 2,128.72, with 580.69 and 319.31 of the subsidy.
  const toLi = await north.postDocument(
    'sale',
    [line(fridge, ['F4']), line(washer)],
    {
      partyId: li.id,
      discount: '199.50',
      subsidyAmount: '900',
      paid: '5100',
    },
  );

  onMarch(8);
  const toWang = await shop.sell(wang, [line(fridge, ['F2'])], {
    storeId: harbour.storeId,
    subsidyAmount: '600',
    paid: '2000',
  });
  await shop.sell(null, [line(cable)], { paid: '49.90' });
  const mistake = await shop.sell(wang, [line(washer)], { paid: '2199.50' });

  onMarch(12);
  await shop.voidDocument(mistake);
  await advance(shop, toChen.claim, 'submit', 'approve');
  await advance(shop, toLi.claim, 'submit', 'approve', 'settle');
  await advance(harbour, toWang.claim, 'submit', 'reject', 'bill');

  onMarch(18);
  await shop.follow(toLi, 'sale_return', [line(washer)], {
    ...harbour.place,
    paid: '1809.41',
  });
  await addDoneJob(shop, chen, { fee: '180', paid: '80' });
  await pay(shop, chen, '400');
  await pay(harbour, wang, '1250.50');

  onMarch(22);
  const supplier = await shop.supplier();
  await shop.postDocument(
    'purchase_return',
    [line(washer, 1, { unitPrice: '1450' })],
    { partyId: supplier.id },
  );
  await pay(shop, supplier, '5000');
  await north.post('/accounts/transfers', {
    fromAccountId: (await tillOf(north)).id,
    toAccountId: (await tillOf(shop)).id,
    amount: '2500',
  });
  await north.postDocument('sales_preorder', [line(washer)], {
    partyId: li.id,
    paid: '300',
  });

  onMarch(28);
  await spend(shop, 'Rent', '420.10');
  await spend(north, 'Rent', '310');
  await spend(harbour, 'Rent', '250');
  await reverse(harbour, await spend(harbour, 'Wages', '999'));
  await spend(shop, 'Recycling', '75.35', { kind: 'income' });
  return company;
}
