-- Money that is entered by hand, with no goods moving. Its amounts are in the
-- journals, under its id as their cause.
create table vouchers (
  id uuid primary key,
  company_id uuid not null,
  store_id uuid not null,
  -- The store that a transfer pays into.
  to_store_id uuid,
  kind text not null check (kind in (
    'receipt', 'payment', 'refund', 'offset', 'income', 'expense', 'transfer', 'opening')),
  number text collate "C" not null,
  party_id uuid,
  -- The account or party whose opening balance this is.
  opens_id uuid,
  category text,
  amount numeric(12, 2) not null,
  note text not null,
  date date not null,
  search_text text collate "C" not null,
  created_by uuid not null,
  created_at timestamptz not null,
  reversed_by uuid,
  reversed_at timestamptz,
  reversal_reason text,
  foreign key (store_id, company_id) references stores (id, company_id),
  foreign key (to_store_id, company_id) references stores (id, company_id),
  foreign key (party_id, company_id) references parties (id, company_id),
  foreign key (created_by, company_id) references users (id, company_id),
  foreign key (reversed_by, company_id) references users (id, company_id)
);
create index on vouchers (company_id, created_at, id);
create index on vouchers (company_id, kind, category) where category is not null;
create unique index one_opening_balance on vouchers (opens_id, store_id)
  where opens_id is not null and reversed_at is null;

-- The running total of party_entries for each document, job or voucher that has
-- ever been left unpaid or in credit. Ageing reads this, and not the whole journal.
create table open_items (
  company_id uuid not null,
  party_id uuid not null,
  store_id uuid not null,
  against_id uuid not null,
  opened_on date not null,
  -- Negative for credit.
  amount numeric(18, 2) not null,
  primary key (party_id, store_id, against_id),
  foreign key (party_id, company_id) references parties (id, company_id),
  foreign key (store_id, company_id) references stores (id, company_id)
);
create index on open_items (store_id, party_id) where amount <> 0;
insert into open_items
  select company_id, party_id, store_id, against_id, min(date), sum(amount)
  from party_entries group by 1, 2, 3, 4 having sum(amount) <> 0;

create table statement_agreements (
  company_id uuid not null,
  party_id uuid not null,
  store_id uuid not null,
  date date not null,
  balance numeric(18, 2) not null,
  agreed_by uuid not null,
  primary key (party_id, store_id),
  foreign key (party_id, company_id) references parties (id, company_id),
  foreign key (store_id, company_id) references stores (id, company_id),
  foreign key (agreed_by, company_id) references users (id, company_id)
);
