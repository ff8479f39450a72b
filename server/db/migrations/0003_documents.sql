create function refuse_change() returns trigger language plpgsql as $$
begin
  raise '% is a journal: add a reversing entry instead', tg_table_name;
end $$;

create table documents (
  id uuid primary key,
  company_id uuid not null,
  store_id uuid not null,
  type text not null check (type in (
    'purchase', 'purchase_return', 'sales_preorder', 'pending_outbound', 'sale', 'sale_return',
    'loan_out', 'loan_return', 'transfer', 'stocktake', 'assembly', 'disassembly')),
  status text not null check (status in ('draft', 'posted', 'voided')),
  number text collate "C",
  party_id uuid,
  warehouse_id uuid not null,
  to_warehouse_id uuid,
  to_store_id uuid,
  account_id uuid,
  source_document_id uuid,
  job_id uuid,
  -- The first document of the order that this one belongs to.
  order_id uuid,
  -- An order or loan of which something is left.
  is_open boolean not null default false,
  discount numeric(12, 2) not null,
  total numeric(12, 2) not null,
  paid numeric(12, 2) not null,
  refund numeric(12, 2) not null,
  subsidy_amount numeric(12, 2) not null,
  use_credit boolean not null,
  -- A sale return whose credit is kept for the sale that will follow it.
  is_exchange boolean not null default false,
  is_opening boolean not null,
  channel text not null check (channel in ('shop', 'phone', 'online', 'trade')),
  due_date date,
  -- For a sale, the day of its order's first delivery.
  purchased_on date,
  note text not null,
  -- Tells a retry of a posting from an attempt to edit it.
  draft_hash bytea not null,
  created_by uuid not null,
  -- When it was last saved or, once posted, the time of posting.
  saved_at timestamptz not null,
  queued_at timestamptz,
  posted_at timestamptz,
  closed_at timestamptz,
  voided_at timestamptz,
  voided_by uuid,
  void_reason text,
  unique (id, company_id),
  foreign key (store_id, company_id) references stores (id, company_id),
  foreign key (to_store_id, company_id) references stores (id, company_id),
  foreign key (party_id, company_id) references parties (id, company_id),
  foreign key (warehouse_id, company_id) references warehouses (id, company_id),
  foreign key (to_warehouse_id, company_id) references warehouses (id, company_id),
  foreign key (account_id, company_id) references accounts (id, company_id),
  foreign key (source_document_id, company_id) references documents (id, company_id),
  foreign key (order_id, company_id) references documents (id, company_id),
  foreign key (created_by, company_id) references users (id, company_id),
  foreign key (voided_by, company_id) references users (id, company_id)
) with (fillfactor = 90);
create unique index number_once on documents (number, company_id) where number is not null;
-- On an expression, or the planner would also use it for `=`, at which it is slow.
create index on documents using gin ((number || '') gin_trgm_ops);
create index on documents (company_id, saved_at, id);
create index on documents (type, company_id, saved_at, id);
create index on documents (party_id, saved_at, id) where party_id is not null;
create index on documents (source_document_id) where source_document_id is not null;
create index on documents (order_id) where order_id is not null;
create index on documents (company_id, saved_at, id) where is_open;
create index on documents (company_id, saved_at, id) where status <> 'posted';

create table document_lines (
  company_id uuid not null,
  document_id uuid not null,
  seq int not null,
  id uuid not null default gen_random_uuid(),
  product_id uuid not null,
  qty int not null check (qty >= 0),
  unit_price numeric(12, 2) not null,
  discount numeric(12, 2) not null,
  -- After the line's discount and its share of the document's.
  net numeric(12, 2) not null,
  cost numeric(22, 2),
  serials jsonb not null,
  component_serials jsonb not null,
  faulty boolean not null,
  counted_at timestamptz,
  -- What posting found or made: a count's differences, a bundle's parts.
  outcome jsonb,
  primary key (document_id, seq),
  foreign key (document_id, company_id) references documents (id, company_id) on delete cascade,
  foreign key (product_id, company_id) references products (id, company_id)
);
create index on document_lines (product_id);

-- What following documents took of a line. The line less these is what is left.
create table line_uses (
  id bigint generated always as identity primary key,
  company_id uuid not null,
  document_id uuid not null,
  source_document_id uuid not null,
  source_seq int not null,
  qty int not null,
  net numeric(12, 2) not null,
  cost numeric(22, 2) not null,
  foreign key (document_id, company_id) references documents (id, company_id),
  foreign key (source_document_id, company_id) references documents (id, company_id)
);
create index on line_uses (source_document_id, source_seq);
create index on line_uses (document_id);
create trigger append_only before update or delete on line_uses execute function refuse_change();

create table document_counters (
  store_id uuid not null references stores,
  type text not null,
  date date not null,
  last int not null,
  primary key (store_id, type, date)
) with (fillfactor = 70);
