-- The money journals. In each, document_id names the document whose posting or
-- void wrote the entry, and cause_id names whichever record did: that document,
-- a voucher, a job or a subsidy claim.

create table ledger_entries (
  id bigint generated always as identity,
  company_id uuid not null,
  cause_id uuid not null,
  document_id uuid,
  date date not null,
  is_reversal boolean not null,
  account_id uuid not null,
  kind text not null check (kind in ('income', 'expense', 'receipt', 'payment')),
  -- Positive for money in.
  amount numeric(12, 2) not null,
  primary key (account_id, id),
  foreign key (account_id, company_id) references accounts (id, company_id),
  foreign key (document_id, company_id) references documents (id, company_id)
);
create index on ledger_entries (cause_id);

create table party_entries (
  id bigint generated always as identity,
  company_id uuid not null,
  cause_id uuid not null,
  document_id uuid,
  date date not null,
  is_reversal boolean not null,
  party_id uuid not null,
  store_id uuid not null,
  -- The document, job or voucher whose debt or credit this changes.
  against_id uuid not null,
  -- Entries of kind 'offset' come in pairs that move credit between documents.
  kind text not null,
  -- Positive where a customer owes us more, or we owe a supplier more.
  amount numeric(12, 2) not null,
  primary key (party_id, id),
  foreign key (party_id, company_id) references parties (id, company_id),
  foreign key (store_id, company_id) references stores (id, company_id),
  foreign key (document_id, company_id) references documents (id, company_id)
);
create index on party_entries (cause_id);
create index on party_entries (against_id);

create table party_balances (
  company_id uuid not null,
  party_id uuid not null,
  store_id uuid not null,
  balance numeric(18, 2) not null,
  last_entry_on date not null,
  primary key (party_id, store_id),
  foreign key (party_id, company_id) references parties (id, company_id),
  foreign key (store_id, company_id) references stores (id, company_id)
) with (fillfactor = 80);

-- Revenue and cost of goods, a row for each line sold. Returns and voids are negative.
create table sales_entries (
  id bigint generated always as identity,
  company_id uuid not null,
  cause_id uuid not null,
  document_id uuid not null,
  date date not null,
  is_reversal boolean not null,
  -- The rest describes the sale, also in the entries of its return.
  sale_id uuid not null,
  store_id uuid not null,
  party_id uuid,
  salesperson_id uuid not null,
  channel text not null,
  -- The day of the order's first delivery, so that its parts are one purchase.
  purchased_on date not null,
  product_id uuid not null,
  qty int not null,
  revenue numeric(12, 2) not null,
  cost numeric(22, 2) not null,
  primary key (cause_id, id),
  foreign key (document_id, company_id) references documents (id, company_id),
  foreign key (product_id, company_id) references products (id, company_id)
);
create index on sales_entries (store_id, date);
create index on sales_entries (party_id) where party_id is not null;
create index on sales_entries (product_id, date);

-- Everything in a store's profit besides sales and their cost.
create table profit_entries (
  id bigint generated always as identity primary key,
  company_id uuid not null,
  cause_id uuid not null,
  document_id uuid,
  date date not null,
  is_reversal boolean not null,
  store_id uuid not null,
  kind text not null check (kind in ('stock_difference', 'service_fee', 'income', 'expense')),
  category text,
  -- Positive for a gain.
  amount numeric(22, 2) not null,
  foreign key (store_id, company_id) references stores (id, company_id),
  foreign key (document_id, company_id) references documents (id, company_id)
);
create index on profit_entries (store_id, date);
create index on profit_entries (cause_id);

create table store_debt_entries (
  id bigint generated always as identity primary key,
  company_id uuid not null,
  cause_id uuid not null,
  document_id uuid,
  date date not null,
  is_reversal boolean not null,
  debtor_id uuid not null,
  creditor_id uuid not null check (creditor_id <> debtor_id),
  amount numeric(22, 2) not null,
  foreign key (debtor_id, company_id) references stores (id, company_id),
  foreign key (creditor_id, company_id) references stores (id, company_id),
  foreign key (document_id, company_id) references documents (id, company_id)
);
create index on store_debt_entries (company_id);
create index on store_debt_entries (cause_id);

create table subsidy_orders (
  id uuid primary key default gen_random_uuid(),
  company_id uuid not null,
  store_id uuid not null,
  document_id uuid not null,
  customer_id uuid not null,
  status text not null default 'draft'
    check (status in ('draft', 'submitted', 'approved', 'settled', 'rejected')),
  -- How a claim that the scheme will not pay has ended.
  outcome text check (outcome in ('billed', 'written_off', 'withdrawn')),
  account_id uuid,
  created_at timestamptz not null,
  settled_at timestamptz,
  unique (id, company_id),
  foreign key (store_id, company_id) references stores (id, company_id),
  foreign key (document_id, company_id) references documents (id, company_id),
  foreign key (customer_id, company_id) references parties (id, company_id),
  foreign key (account_id, company_id) references accounts (id, company_id)
);
create index on subsidy_orders (document_id);
-- A claim is live while someone other than the buyer bears its amount.
create unique index one_live_claim on subsidy_orders (document_id)
  where outcome is null or outcome = 'written_off';

-- What the scheme owes is the sum of these. A claim's amount is the sum of its
-- 'claim' and 'return' entries, which are kept by line of the sale.
create table subsidy_entries (
  id bigint generated always as identity primary key,
  company_id uuid not null,
  cause_id uuid not null,
  document_id uuid,
  date date not null,
  is_reversal boolean not null,
  claim_id uuid not null,
  line_seq int,
  kind text not null
    check (kind in ('claim', 'return', 'settlement', 'repayment', 'billed', 'written_off', 'withdrawn')),
  amount numeric(12, 2) not null,
  foreign key (claim_id, company_id) references subsidy_orders (id, company_id),
  foreign key (document_id, company_id) references documents (id, company_id)
);
create index on subsidy_entries (claim_id);
create index on subsidy_entries (cause_id);

create trigger append_only before update or delete on ledger_entries execute function refuse_change();
create trigger append_only before update or delete on party_entries execute function refuse_change();
create trigger append_only before update or delete on sales_entries execute function refuse_change();
create trigger append_only before update or delete on profit_entries execute function refuse_change();
create trigger append_only before update or delete on store_debt_entries execute function refuse_change();
create trigger append_only before update or delete on subsidy_entries execute function refuse_change();
