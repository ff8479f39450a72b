-- Tables carry company_id inside their foreign keys, so that the database
-- itself refuses a reference to another company's record.
create extension if not exists pg_trgm;

create table companies (
  id uuid primary key default gen_random_uuid(),
  name text not null,
  currency text not null,
  time_zone text not null,
  cross_store_returns boolean not null default false,
  plan text not null default 'free' check (plan in ('free', 'pro')),
  plan_expires_at timestamptz
);

create table stores (
  id uuid primary key default gen_random_uuid(),
  company_id uuid not null references companies,
  position bigint generated always as identity,
  name text not null,
  code text not null,
  address text not null default '',
  phone text not null default '',
  is_active boolean not null default true,
  unique (id, company_id),
  constraint store_code_once unique (company_id, code)
);

create table warehouses (
  id uuid primary key default gen_random_uuid(),
  company_id uuid not null,
  store_id uuid not null,
  position bigint generated always as identity,
  name text not null,
  unique (id, company_id),
  constraint warehouse_name_once unique (store_id, name),
  foreign key (store_id, company_id) references stores (id, company_id)
);

create table users (
  id uuid primary key default gen_random_uuid(),
  company_id uuid not null references companies,
  -- The phone number or e-mail address that they sign in with.
  auth_user_id text not null constraint login_once unique,
  password_hash text not null,
  name text not null,
  role text not null check (role in ('hq', 'manager', 'sales')),
  is_active boolean not null default true,
  unique (id, company_id)
);
create index on users (company_id);

create table user_stores (
  company_id uuid not null,
  user_id uuid not null,
  store_id uuid not null,
  primary key (user_id, store_id),
  foreign key (user_id, company_id) references users (id, company_id),
  foreign key (store_id, company_id) references stores (id, company_id)
);

create table sessions (
  token_hash bytea primary key,
  user_id uuid not null references users,
  expires_at timestamptz not null
);
create index on sessions (user_id);

create table invites (
  id uuid primary key default gen_random_uuid(),
  company_id uuid not null references companies,
  login text not null,
  role text not null check (role in ('hq', 'manager', 'sales')),
  store_ids uuid[] not null,
  code_hash bytea not null,
  tries_left int not null,
  expires_at timestamptz not null,
  unique (login, company_id)
);

create table sign_in_codes (
  user_id uuid primary key references users,
  code_hash bytea not null,
  tries_left int not null,
  expires_at timestamptz not null
);

create table rate_limits (
  key bytea primary key,
  hits int not null,
  expires_at timestamptz not null
);

create table idempotency_keys (
  user_id uuid not null references users,
  key text not null,
  request_hash bytea not null,
  answer bytea,
  expires_at timestamptz not null,
  primary key (user_id, key)
);
