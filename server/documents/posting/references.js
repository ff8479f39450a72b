import { DOCUMENT_TYPES } from '@nameplate/common/documentTypes';
import { indexBy, unique } from '@nameplate/common/lists';
import { jsonRecord, sql } from '../../db/sql.js';
import { checkStore } from '../../http/access.js';
import { found, invalid } from '../../http/refusals.js';
import { partyVisibleTo } from '../../parties/queries.js';
import { PRODUCT_ON_LINE } from '../../products/queries.js';

function selectReferences({ user, company }, draft) {
  const warehouse = id =>
    jsonRecord(sql`
      select w.id, w.name, s.id as "storeId", s.name as "storeName", s.is_active as "isActive"
      from warehouses w join stores s on s.id = w.store_id
      where w.id = ${id} and w.company_id = ${company.id}`);
  return sql`
    select ${warehouse(draft.warehouseId)} as warehouse, ${warehouse(draft.toWarehouseId)} as to_warehouse,
      ${jsonRecord(sql`
        select name as "storeName", is_active as "isActive" from stores where id = ${draft.storeId}`)} as store,
      ${jsonRecord(sql`
        select p.type, p.name, p.store_id as "storeId" from parties p
        where p.id = ${draft.partyId} and ${partyVisibleTo(user)}`)} as party,
      ${jsonRecord(sql`
        select customer_id as "customerId", rating is null and status <> 'cancelled' as "takesParts"
        from service_jobs where id = ${draft.jobId} and store_id = ${draft.storeId}`)} as job,
      array(select id from accounts where store_id = ${draft.storeId} order by position) as account_ids`;
}

function checkWarehouses(user, draft, { warehouse, toWarehouse }) {
  checkStore(
    user,
    found(warehouse, 'warehouse', { field: 'warehouseId' }).storeId,
  );
  if (
    warehouse.storeId !== draft.storeId &&
    !DOCUMENT_TYPES[draft.type].anyWarehouse
  ) {
    throw invalid('warehouseId', 'Choose a warehouse of this store.');
  }
  if (!draft.toWarehouseId) return;
  if (draft.type !== 'transfer')
    throw invalid('toWarehouseId', 'Only a transfer has a destination.');
  found(toWarehouse, 'warehouse', { field: 'toWarehouseId' });
}

function checkParty(draft, party) {
  if (!draft.partyId) return;
  const wanted = DOCUMENT_TYPES[draft.type].party;
  if (!wanted)
    throw invalid(
      'partyId',
      'This type of document has no customer or supplier.',
    );
  if (found(party, wanted, { field: 'partyId' }).type !== wanted)
    throw invalid('partyId', `Choose a ${wanted}.`);
  if (party.storeId && party.storeId !== draft.storeId) {
    throw invalid('partyId', `${party.name} is not shared with this store.`);
  }
}

function checkJob({ jobId, type, partyId }, job) {
  if (!jobId) return;
  const { customerId, takesParts } = found(job, 'job', { field: 'jobId' });
  if (type !== 'sale' || partyId !== customerId)
    throw invalid('partyId', "A job's parts are sold to its customer.");
  if (!takesParts)
    throw invalid(
      'jobId',
      'That job has been rated or cancelled, and takes no more parts.',
    );
}

/** The draft with the records that it names, once each is known to be one that this user may use. */
export async function withReferences(context, draft) {
  const { db, user, company } = context;
  const productIds = unique(draft.lines.map(line => line.productId));
  const [{ accountIds, party, job, ...places }, products] = await Promise.all([
    db.row(selectReferences(context, draft)),
    // The lock keeps serial tracking from changing under us.
    db.rows(sql`
      select ${PRODUCT_ON_LINE}, p.company_id from products p where p.id = any(${productIds}) for key share`),
  ]);

  checkWarehouses(user, draft, places);
  checkParty(draft, party);
  checkJob(draft, job);
  const accountId = draft.accountId ?? accountIds[0];
  if (!accountIds.includes(accountId))
    throw invalid('accountId', 'Choose an account of this store.');

  const byId = indexBy(
    products.filter(product => product.companyId === company.id),
    'id',
  );
  const lines = draft.lines.map((line, index) => ({
    ...line,
    product: found(byId.get(line.productId), 'product', {
      field: `lines.${index}.productId`,
      line: index + 1,
    }),
  }));
  return {
    ...draft,
    ...places,
    partyName: party?.name ?? null,
    accountId,
    lines,
  };
}
