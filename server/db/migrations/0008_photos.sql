create table photos (
  id uuid primary key default gen_random_uuid(),
  company_id uuid not null,
  position bigint generated always as identity,
  job_id uuid,
  claim_id uuid,
  -- Both are JPEGs, sealed under DATA_KEY.
  picture bytea not null,
  thumbnail bytea not null,
  created_at timestamptz not null,
  check (num_nonnulls(job_id, claim_id) = 1),
  foreign key (claim_id, company_id) references subsidy_orders (id, company_id)
);
create index on photos (job_id) where job_id is not null;
create index on photos (claim_id) where claim_id is not null;
-- Ciphertext does not compress, so PostgreSQL need not try.
alter table photos alter picture set storage external, alter thumbnail set storage external;
