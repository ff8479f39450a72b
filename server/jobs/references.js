// Each refuses a record that a job of this store may not name.
import { sql } from '../db/sql.js';
import { found, invalid } from '../http/refusals.js';
import { partyVisibleTo } from '../parties/queries.js';

export async function findCustomer({ db, user }, { customerId, storeId }) {
  const customer = await db.row(sql`
    select name, phone, address, store_id from parties p
    where id = ${customerId} and type = 'customer' and ${partyVisibleTo(user)}`);
  found(customer, 'customer', { field: 'customerId' });
  if (customer.storeId && customer.storeId !== storeId) {
    throw invalid(
      'customerId',
      `${customer.name} is not shared with this store.`,
    );
  }
  return customer;
}

export async function checkSale({ db, user }, { saleId, customerId }) {
  const sale = await db.row(sql`
    select number, party_id from documents
    where id = ${saleId} and type = 'sale' and status = 'posted' and store_id = any(${user.storeIds})`);
  if (found(sale, 'sale').partyId && sale.partyId !== customerId)
    throw invalid('customerId', `${sale.number} is another customer's sale.`);
}
