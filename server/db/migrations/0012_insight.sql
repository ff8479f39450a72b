-- The shop's own service life for a category. Zero means that it is never replaced.
create table service_lives (
  company_id uuid not null references companies,
  category text not null,
  years int not null check (years >= 0),
  primary key (company_id, category)
);

create table customer_segments (
  id uuid primary key default gen_random_uuid(),
  company_id uuid not null,
  name text not null,
  rules jsonb not null,
  created_by uuid not null,
  foreign key (created_by, company_id) references users (id, company_id)
);
create index on customer_segments (company_id, name, id);

create table customer_contacts (
  id uuid primary key default gen_random_uuid(),
  company_id uuid not null,
  store_id uuid not null,
  party_id uuid not null,
  outcome text not null
    check (outcome in ('interested', 'not_interested', 'no_answer', 'snoozed', 'do_not_contact')),
  note text not null,
  -- The day on which the customer may be on the call list again; null for never.
  rests_until date,
  created_by uuid not null,
  created_at timestamptz not null,
  foreign key (store_id, company_id) references stores (id, company_id),
  foreign key (party_id, company_id) references parties (id, company_id),
  foreign key (created_by, company_id) references users (id, company_id)
);
create index on customer_contacts (party_id, created_at);
create index on customer_contacts (company_id, created_at);

-- What was learned from the sales of one set of stores. This table and the next
-- are made from the journals and remade when missing, so neither is logged.
create unlogged table customer_studies (
  id bigint generated always as identity primary key,
  company_id uuid not null references companies,
  -- A digest of the stores' ids.
  scope text not null unique,
  -- Stands for everything that it was made from, besides the latest sales and repairs.
  stamp text not null,
  findings jsonb not null,
  made_on date not null,
  made_at timestamptz not null
);

-- It has no foreign keys: checking them would lock every customer during a refit.
create unlogged table customer_profiles (
  study_id bigint not null,
  party_id uuid not null,
  -- How many of the customer's latest sales entries and repairs it takes in.
  events int not null,
  standing text not null,
  purchases int not null,
  spent numeric(18, 2) not null,
  first_purchase_on date not null,
  last_purchase_on date not null,
  typical_gap_days real,
  chance_of_buying double precision,
  expected_purchases double precision,
  expected_spend numeric(22, 2),
  categories text[] not null,
  brands text[] not null,
  reasons text[] not null,
  call_value real,
  primary key (study_id, party_id)
);
create index on customer_profiles (study_id, spent, party_id);
create index on customer_profiles (study_id, call_value desc, party_id) where call_value is not null;

create index on products (company_id, category, price) where status = 'active';
