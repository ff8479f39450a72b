create table ai_usage (
  company_id uuid not null references companies,
  month date not null,
  calls int not null,
  primary key (company_id, month)
);

create table ai_reports (
  id uuid primary key default gen_random_uuid(),
  company_id uuid not null references companies,
  kind text not null check (kind in ('report', 'marketing', 'insight', 'forecast')),
  prompt text not null,
  output text not null,
  -- The figures behind the text, from which its charts are drawn again.
  content jsonb not null,
  -- What it covers, which decides who may open it.
  store_ids uuid[] not null,
  shows_cost boolean not null,
  created_by uuid not null,
  created_at timestamptz not null,
  foreign key (created_by, company_id) references users (id, company_id)
);
create index on ai_reports (company_id, created_at, id);
