import { api } from '../../api/client';

async function fromSale(saleId) {
  const { storeId, partyId, lines } = await api.get(`/documents/${saleId}`);
  const goods = lines.flatMap(({ product, serials }) =>
    (serials.length > 0 ? serials : ['']).map(serial => ({
      appliance: product.name,
      serial,
    })),
  );
  const likeliest = goods.find(item => item.serial) ?? goods[0];
  return {
    type: 'install',
    saleId,
    storeId,
    customerId: partyId,
    goods,
    ...likeliest,
  };
}

async function fromUnit(serial) {
  const { productName, customerId, storeId } = await api.get('/serials/trace', {
    serial,
  });
  // A trace names the owner only of a unit from one of the user's own stores.
  return {
    serial,
    appliance: productName,
    ...(customerId && { customerId, storeId }),
  };
}

async function fromCustomer(customerId) {
  const { name, phone, address } = await api.get(`/parties/${customerId}`);
  return { customerId, customerName: name, phone, address };
}

/** What a new job can be filled in with, from the sale, unit or customer that it was started at. */
export async function whatIsKnown({ type, customer, serial, saleId }) {
  const known = {
    ...(saleId && (await fromSale(saleId))),
    ...(serial && (await fromUnit(serial))),
    ...(type && { type }),
  };
  const customerId = customer?.id ?? known.customerId;
  return { ...known, ...(customerId && (await fromCustomer(customerId))) };
}
