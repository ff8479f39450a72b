-- The key lets a purchase serve only one company.
create table subscriptions (
  app_store text not null check (app_store in ('apple', 'google')),
  -- Apple's original transaction id, or Google's purchase token.
  token text not null,
  company_id uuid not null references companies,
  paid_until timestamptz not null,
  will_renew boolean not null,
  -- Google may go on calling a token active after a newer one has taken its place.
  is_replaced boolean not null default false,
  checked_at timestamptz not null,
  primary key (app_store, token)
);
create index on subscriptions (company_id);
