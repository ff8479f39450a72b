alter table subsidy_orders
  add column buyer_name text,
  -- Encrypted under DATA_KEY.
  add column sealed_id_number bytea,
  add column invoice_number text,
  add column application_ref text,
  add column old_appliance text,
  add column search_text text collate "C" not null;
create index on subsidy_orders (company_id, created_at, id);
create index on subsidy_orders (company_id, status, created_at, id);

create table subsidy_steps (
  id uuid primary key default gen_random_uuid(),
  position bigint generated always as identity,
  company_id uuid not null,
  claim_id uuid not null,
  action text not null
    check (action in ('submit', 'approve', 'settle', 'reject', 'bill', 'write-off', 'withdraw')),
  -- The status that undoing this step restores.
  status_before text not null,
  note text not null,
  created_by uuid not null,
  created_at timestamptz not null,
  undone_by uuid,
  undone_at timestamptz,
  foreign key (claim_id, company_id) references subsidy_orders (id, company_id),
  foreign key (created_by, company_id) references users (id, company_id),
  foreign key (undone_by, company_id) references users (id, company_id)
);
create index on subsidy_steps (claim_id, position);
