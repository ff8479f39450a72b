// Fragments for documents under the name d.
import { typesOpenTo } from '@nameplate/common/documentTypes';
import { nameFrom, sql } from '../db/sql.js';

export const documentVisibleTo = ({ user, storeIds }) => sql`
  d.company_id = ${user.companyId} and d.type = any(${typesOpenTo(user)})
  and (d.store_id = any(${storeIds}) or d.to_store_id = any(${storeIds}))`;

export const SUMMARY_FIELDS = sql`
  d.*, ${nameFrom('stores', 'd.store_id')} as store_name,
  ${nameFrom('parties', 'd.party_id')} as party_name,
  ${nameFrom('warehouses', 'd.warehouse_id')} as warehouse_name,
  ${nameFrom('warehouses', 'd.to_warehouse_id')} as to_warehouse_name,
  ${nameFrom('stores', 'd.to_store_id')} as to_store_name,
  (select coalesce(sum(amount), 0.00) from party_entries where against_id = d.id) as due`;
