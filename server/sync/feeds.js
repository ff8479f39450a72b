// What a phone keeps. Each feed selects the rows that meet `changed(table)`, or
// in a first round all that the phone should have.
import { seesCost } from '@nameplate/common/roles';
import { PARTIES_ON_PHONE } from '@nameplate/common/schemas/sync';
import { sql, when } from '../db/sql.js';
import {
  PARTY_FIELDS,
  balancesIn,
  partyVisibleTo,
} from '../parties/queries.js';
import { PRODUCT_FIELDS } from '../products/queries.js';
import { LEVEL_FIELDS } from '../stock/queries.js';

const products = {
  orderBy: { id: 'p.id' },
  select: ({ company }, changed) => sql`
    select ${PRODUCT_FIELDS}, p.search_text, p.sku_key, p.barcode_key,
      array(select product_id from accessory_fits where accessory_id = p.id) as fit_ids
    from products p where p.company_id = ${company.id} and ${changed('p')}`,
};

const levels = {
  orderBy: { productId: 'l.product_id', warehouseId: 'l.warehouse_id' },
  select: ({ storeIds }, changed) => sql`
    select ${LEVEL_FIELDS} from stock_levels l join warehouses w on w.id = l.warehouse_id
    where w.store_id = any(${storeIds}) and ${changed('l')}`,
};

const isOnHand = storeIds => sql`(
  u.store_id = any(${storeIds}) and u.warehouse_id is not null and u.parent_id is null and not u.is_void)`;

const units = {
  // Units of one product lie together on the phone, which then packs them tightly.
  orderBy: { productId: 'u.product_id', serialKey: 'u.serial_key' },
  select: ({ storeIds }, changed) => sql`
    select u.id, u.serial, u.serial_key, u.status, u.product_id, u.warehouse_id, u.reservation_id
    from serial_units u where ${isOnHand(storeIds)} and ${changed('u')}`,
};

const goneUnits = {
  isRemoval: true,
  orderBy: { id: 'u.id' },
  select: ({ company, storeIds }, changed) => sql`
    select u.id from serial_units u
    where u.company_id = ${company.id} and ${changed('u')} and not ${isOnHand(storeIds)}
      and (select bool_or((e.before ->> 'storeId')::uuid = any(${storeIds}))
           from serial_events e where e.unit_id = u.id)`,
};

/** When a contact `p` was added, or the end of the day on which they last traded. */
const activeAt = lastEntryOn => sql`greatest(p.created_at, ${lastEntryOn} + 1)`;

const recentPartyIds = user => sql`
  select p.id from parties p
  left join party_balances b on b.party_id = p.id and b.store_id = any(${user.storeIds})
  where ${partyVisibleTo(user)}
  group by p.id order by ${activeAt(sql`max(b.last_entry_on)`)} desc, p.id limit ${PARTIES_ON_PHONE}`;

const changedPartyIds = (user, changed) => sql`
  select id from parties where ${changed('parties')}
  union select party_id from party_balances b where b.store_id = any(${user.storeIds}) and ${changed('b')}`;

const parties = {
  orderBy: { id: 'p.id' },
  select({ user, storeIds }, changed, isFirstRound) {
    const ids = isFirstRound
      ? recentPartyIds(user)
      : changedPartyIds(user, changed);
    const lastEntryOn = sql`(
      select max(last_entry_on) from party_balances where party_id = p.id and store_id = any(${storeIds}))`;
    return sql`
      select ${PARTY_FIELDS}, p.search_text, ${balancesIn(storeIds)} as balances,
        ${activeAt(lastEntryOn)} as active_at
      from parties p where p.id = any(array(${ids})) and ${partyVisibleTo(user)}`;
  },
};

const goneParties = {
  isRemoval: true,
  orderBy: { id: 'p.id' },
  select: ({ user }, changed) => sql`
    select p.id from parties p
    where p.company_id = ${user.companyId} and ${changed('p')} and not (${partyVisibleTo(user)})
      ${when(!seesCost(user), sql`and p.type = 'customer'`)}`,
};

export const FEEDS = {
  products,
  levels,
  units,
  goneUnits,
  parties,
  goneParties,
};
