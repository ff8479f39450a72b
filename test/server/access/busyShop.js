import { randomUUID } from 'node:crypto';
import { photoForm } from '../../support/client.js';
import { addJob } from '../../support/jobs.js';
import { labelPhoto } from '../../support/labels.js';
import { pay, tillOf } from '../../support/money.js';
import { line, newLogin, openShop } from '../../support/shop.js';

export const COST = '1873.41';
/** In every text that is for one store's eyes only. */
export const STORE_SECRET = 'Hushed';
/** In every text that the whole company shares. */
export const COMPANY_SECRET = 'Inhouse';

async function addPhoto(shop, jobId) {
  const form = photoForm(await labelPhoto({}));
  return shop.post(`/photos?jobId=${jobId}`, form);
}

/** A shop with one record of every kind, by the name of the field that would refer to it. */
export async function openBusyShop(server) {
  const shop = await openShop(server);
  const { storeId, warehouseId } = shop;
  const note = STORE_SECRET;
  const tv = await shop.addProduct({
    name: `${COMPANY_SECRET} TV`,
    category: 'TV',
    cost: COST,
    serialTracked: true,
    subsidyEligible: true,
  });
  const customer = await shop.addCustomer(note, { sharedAcrossStores: false });
  const shared = await shop.addCustomer(COMPANY_SECRET);
  const purchase = await shop.buy([line(tv, ['A1', 'A2', 'A3', 'A4', 'A5'])], {
    note,
  });
  const sale = await shop.sell(customer, [line(tv, ['A1'])], {
    note,
    subsidyAmount: '100',
  });
  const sharedSale = await shop.sell(shared, [line(tv, ['A2'])], { note });
  const order = await shop.postDocument('pending_outbound', [line(tv)], {
    partyId: shared.id,
    note,
  });
  const job = await addJob(shop, customer, { serial: 'A1', note });

  const ofStore = {
    storeId: { id: storeId },
    warehouseId: { id: warehouseId },
    accountId: await tillOf(shop),
    customerId: customer,
    documentId: sharedSale,
    saleId: sale,
    purchaseId: purchase,
    orderId: order,
    draftId: await shop.put(
      `/documents/${randomUUID()}`,
      shop.draft('purchase', [line(tv)], { note }),
    ),
    claimId: sale.claim,
    voucherId: await pay(shop, customer, '10', { note }),
    jobId: job,
    photoId: await addPhoto(shop, job.id),
    reportId: await shop
      .post('/ai/customer-insight', { customerId: customer.id })
      .then(async () => (await shop.list('/ai/reports'))[0]),
  };
  const ofCompany = {
    productId: tv,
    partyId: shared,
    supplierId: await shop.supplier(),
    technicianId: shop.user,
    inviteId: await shop.post('/invites', {
      login: newLogin(),
      role: 'hq',
      storeIds: [],
    }),
    segmentId: await shop.post('/ai/segments', { name: COMPANY_SECRET }),
  };
  const idsOf = records =>
    Object.fromEntries(
      Object.entries(records).map(([field, { id }]) => [field, id]),
    );
  return {
    shop,
    storeIds: idsOf(ofStore),
    ids: idsOf({ ...ofStore, ...ofCompany }),
  };
}
