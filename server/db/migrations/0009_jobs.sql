create table service_jobs (
  id uuid primary key default gen_random_uuid(),
  company_id uuid not null,
  store_id uuid not null,
  number text collate "C" not null,
  type text not null check (type in ('install', 'repair')),
  status text not null check (status in ('requested', 'scheduled', 'in_progress', 'done', 'cancelled')),
  is_open boolean not null generated always as (status not in ('done', 'cancelled')) stored,
  customer_id uuid not null,
  phone text not null default '',
  address text not null default '',
  appliance text not null default '',
  -- As it was typed. serial_unit_id is set too if we sold that unit.
  serial text not null default '',
  serial_unit_id uuid,
  sale_id uuid,
  -- What is wanted, and then what was done or why it was cancelled.
  note text not null default '',
  outcome text not null default '',
  technician_id uuid,
  scheduled_at timestamptz,
  minutes int not null default 60 check (minutes > 0),
  fee numeric(12, 2) not null default 0 check (fee >= 0),
  -- What was paid on completion. Later receipts are party entries against the job's id.
  paid numeric(12, 2) not null default 0 check (paid between 0 and fee),
  account_id uuid,
  rating_token text not null unique default replace(gen_random_uuid()::text, '-', ''),
  rating int check (rating between 1 and 5),
  rating_comment text,
  -- The name given on the public page; null for a job that staff made.
  requested_by text,
  search_text text collate "C" not null default '',
  created_at timestamptz not null,
  started_at timestamptz,
  ended_at timestamptz,
  -- Its place in a list: when it ended, is due or was asked for.
  listed_at timestamptz not null generated always as (coalesce(ended_at, scheduled_at, created_at)) stored,
  unique (id, company_id),
  unique (id, store_id),
  unique (number, company_id),
  check (rating is null or status = 'done'),
  foreign key (store_id, company_id) references stores (id, company_id),
  foreign key (customer_id, company_id) references parties (id, company_id),
  foreign key (serial_unit_id, company_id) references serial_units (id, company_id),
  foreign key (sale_id, company_id) references documents (id, company_id),
  foreign key (account_id, company_id) references accounts (id, company_id),
  foreign key (technician_id, company_id) references users (id, company_id)
);
create index on service_jobs (company_id, listed_at, id);
create index on service_jobs (company_id, status, listed_at, id);
create index on service_jobs (store_id, listed_at, id) where is_open;
create index on service_jobs (customer_id);
create index on service_jobs (technician_id, scheduled_at);
create index on service_jobs (store_id, scheduled_at);
create index on service_jobs (store_id) include (technician_id, rating) where status = 'done';
create index on service_jobs (serial_unit_id) where serial_unit_id is not null;
create index on service_jobs using gin (search_text gin_trgm_ops) with (fastupdate = off);

-- Parts are sold by the store that does the job.
alter table documents add foreign key (job_id, store_id) references service_jobs (id, store_id);
create index on documents (job_id) where job_id is not null;

alter table serial_events
  add job_id uuid,
  add foreign key (job_id, company_id) references service_jobs (id, company_id);

alter table photos add foreign key (job_id, company_id) references service_jobs (id, company_id);
