import { sql, when } from '../db/sql.js';

// Each query answers the rows at fault, with their company_id.
const CHECKS = {
  'Stock levels equal their movements': sql`
    select l.* from stock_levels l
    left join (
      select product_id, warehouse_id, sum(qty) qty, sum(value) as value, sum(reserved) reserved,
        sum(held) held, sum(loaned) loaned, sum(loaned_value) loaned_value
      from stock_movements group by 1, 2) m using (product_id, warehouse_id)
    where (l.qty, l.value, l.reserved, l.held, l.loaned, l.loaned_value) <> (
      coalesce(m.qty, 0), coalesce(m.value, 0), coalesce(m.reserved, 0),
      coalesce(m.held, 0), coalesce(m.loaned, 0), coalesce(m.loaned_value, 0))`,

  'Tracked quantities equal their units': sql`
    select p.company_id, p.name, warehouse_id, l.qty, u.units
    from stock_levels l
    full join (
      select product_id, warehouse_id, count(*) units, count(reservation_id) reserved,
        count(*) filter (where status = 'returned') held
      from serial_units where warehouse_id is not null and parent_id is null
      group by 1, 2) u using (product_id, warehouse_id)
    join products p on p.id = product_id and p.serial_tracked
    where coalesce(l.qty, 0) <> coalesce(u.units, 0) or l.held <> coalesce(u.held, 0)
      or l.reserved < u.reserved`,

  'Goods on loan equal what is left of the loans': sql`
    select company_id, product_id, sum(qty) as qty, sum(value) as value from (
      select company_id, product_id, loaned as qty, loaned_value as value from stock_levels where loaned > 0
      union all
      select l.company_id, l.product_id, -l.qty, -l.cost
      from documents d join document_lines l on l.document_id = d.id
      where d.type = 'loan_out' and d.status = 'posted'
      union all
      select l.company_id, l.product_id, u.qty, u.cost
      from documents d join document_lines l on l.document_id = d.id
      join line_uses u on u.source_document_id = d.id and u.source_seq = l.seq
      where d.type = 'loan_out') parts
    group by 1, 2 having sum(qty) <> 0 or sum(value) <> 0`,

  'Only open orders hold reservations': sql`
    select d.company_id, d.number, sum(m.reserved) as reserved
    from stock_movements m join documents d on d.id = m.reservation_id
    group by d.id, m.product_id
    having sum(m.reserved) < 0 or (sum(m.reserved) > 0 and not d.is_open)`,

  'Documents total their lines': sql`
    select d.company_id, d.number, d.total, sum(l.net) as lines
    from documents d join document_lines l on l.document_id = d.id
    group by d.id having d.total <> sum(l.net)`,

  'Account balances equal their ledgers': sql`
    select a.company_id, a.name, a.balance, sum(e.amount) as ledger
    from accounts a left join ledger_entries e on e.account_id = a.id
    group by a.id having a.balance <> coalesce(sum(e.amount), 0)`,

  'Party balances equal their entries': sql`
    select company_id, party_id, store_id, b.balance, e.entries from party_balances b
    full join (
      select company_id, party_id, store_id, sum(amount) entries
      from party_entries group by 1, 2, 3) e using (company_id, party_id, store_id)
    where coalesce(b.balance, 0) <> coalesce(e.entries, 0)`,

  'Open items equal their entries': sql`
    select company_id, party_id, against_id, i.amount, e.entries from open_items i
    full join (
      select company_id, party_id, store_id, against_id, sum(amount) entries
      from party_entries group by 1, 2, 3, 4) e using (company_id, party_id, store_id, against_id)
    where coalesce(i.amount, 0) <> coalesce(e.entries, 0)`,

  'Vouchers moved their amount, or nothing once reversed': sql`
    select v.company_id, v.number, v.amount, m.moved from vouchers v, lateral (
      select greatest(sum(amount) filter (where amount > 0), -sum(amount) filter (where amount < 0), 0) as moved
      from (
        select sum(amount) as amount from ledger_entries where cause_id = v.id and v.party_id is null group by account_id
        union all
        select sum(amount) from party_entries where cause_id = v.id group by against_id) sides) m
    where m.moved <> case when v.reversed_at is null then abs(v.amount) else 0 end`,

  'The scheme owes exactly the open claims': sql`
    select c.company_id, c.id, c.status, c.outcome, sum(e.amount) as owed
    from subsidy_orders c join subsidy_entries e on e.claim_id = c.id
    group by c.id
    having sum(e.amount) < 0 or sum(e.amount) <> coalesce(sum(e.amount) filter (
      where e.kind in ('claim', 'return') and c.status <> 'settled' and c.outcome is null), 0)`,

  'Live claims cover only goods that are still sold': sql`
    select c.company_id, d.number, l.seq, sum(e.amount) as share
    from subsidy_orders c join subsidy_entries e on e.claim_id = c.id
    join documents d on d.id = c.document_id
    join document_lines l on l.document_id = d.id and l.seq = e.line_seq
    where c.outcome is null or c.outcome = 'written_off'
    group by c.id, d.id, l.document_id, l.seq
    having sum(e.amount) <> 0 and (d.status <> 'posted' or l.qty = (
      select sum(qty) from line_uses where source_document_id = d.id and source_seq = l.seq))`,

  // Opening stock and opening balances are the owner's own, so have no other side.
  'What each entry adds to a store equals its profit': sql`
    select company_id, cause_id, store_id, sum(amount) as unexplained from (
      select m.company_id, m.cause_id, w.store_id, m.value + m.loaned_value as amount
      from stock_movements m join warehouses w on w.id = m.warehouse_id
      union all
      select e.company_id, e.cause_id, a.store_id, e.amount
      from ledger_entries e join accounts a on a.id = e.account_id
      union all
      select e.company_id, e.cause_id, c.store_id, e.amount
      from subsidy_entries e join subsidy_orders c on c.id = e.claim_id
      union all
      select e.company_id, e.cause_id, e.store_id,
        case p.type when 'customer' then e.amount else -e.amount end
      from party_entries e join parties p on p.id = e.party_id
      union all select company_id, cause_id, creditor_id, amount from store_debt_entries
      union all select company_id, cause_id, debtor_id, -amount from store_debt_entries
      union all select company_id, cause_id, store_id, cost - revenue from sales_entries
      union all select company_id, cause_id, store_id, -amount from profit_entries) entries
    where not exists (select from documents d where d.id = cause_id and d.is_opening)
      and not exists (select from vouchers v where v.id = cause_id and v.kind = 'opening')
    group by 1, 2, 3 having sum(amount) <> 0`,
};

/** Recomputes every running total, for one company or all. Answers each check with its faults. */
export async function checkBooks(db, companyId) {
  const results = [];
  for (const [name, query] of Object.entries(CHECKS)) {
    const faults = await db.rows(
      sql`select * from (${query}) fault ${when(companyId, sql`where company_id = ${companyId}`)} limit 20`,
      { replan: true },
    );
    results.push({ name, faults });
  }
  return results;
}
