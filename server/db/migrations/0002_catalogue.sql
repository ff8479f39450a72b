-- Phones fetch only what changed. A transaction id tells that safely, where a
-- timestamp would miss a slow transaction that commits after a later one.
create function mark_changed() returns trigger language plpgsql as $$
begin
  new.changed_in := pg_current_xact_id();
  return new;
end $$;

create table products (
  id uuid primary key default gen_random_uuid(),
  company_id uuid not null references companies,
  sku text not null,
  sku_key text not null,
  barcode text not null,
  barcode_key text,
  name text not null,
  category text not null,
  brand text not null,
  model text not null,
  unit text not null,
  cost numeric(12, 2) not null check (cost >= 0),
  price numeric(12, 2) not null check (price >= 0),
  serial_tracked boolean not null,
  is_accessory boolean not null,
  subsidy_eligible boolean not null,
  subsidy_category text,
  low_stock_level int not null,
  warranty_months int not null,
  status text not null check (status in ('active', 'disabled')),
  search_text text collate "C" not null,
  changed_in xid8 not null default pg_current_xact_id(),
  unique (id, company_id),
  constraint sku_once unique (sku_key, company_id),
  constraint barcode_once unique (barcode_key, company_id)
);
create index on products (company_id, status, name, id);
create index on products (changed_in);
create index on products using gin (search_text gin_trgm_ops) with (fastupdate = off);
create trigger mark_changed before update on products for each row execute function mark_changed();

create table accessory_fits (
  company_id uuid not null,
  accessory_id uuid not null,
  product_id uuid not null,
  primary key (accessory_id, product_id),
  foreign key (accessory_id, company_id) references products (id, company_id),
  foreign key (product_id, company_id) references products (id, company_id)
);
create index on accessory_fits (product_id);

create table bundle_components (
  id uuid primary key default gen_random_uuid(),
  company_id uuid not null,
  parent_product_id uuid not null,
  child_product_id uuid not null,
  seq int not null,
  qty int not null check (qty > 0),
  unique (parent_product_id, child_product_id),
  foreign key (parent_product_id, company_id) references products (id, company_id),
  foreign key (child_product_id, company_id) references products (id, company_id)
);
create index on bundle_components (child_product_id);

create table parties (
  id uuid primary key default gen_random_uuid(),
  company_id uuid not null references companies,
  -- The store that an unshared party belongs to.
  store_id uuid,
  type text not null check (type in ('customer', 'supplier')),
  name text not null,
  phone text not null,
  address text not null,
  note text not null,
  shared_across_stores boolean not null,
  search_text text collate "C" not null,
  created_at timestamptz not null,
  changed_in xid8 not null default pg_current_xact_id(),
  unique (id, company_id),
  check (shared_across_stores or store_id is not null),
  foreign key (store_id, company_id) references stores (id, company_id)
);
create index on parties (company_id, name, id);
create index on parties (company_id, name, id) where type = 'supplier';
create index on parties (changed_in);
create index on parties using gin (search_text gin_trgm_ops) with (fastupdate = off);
create trigger mark_changed before update on parties for each row execute function mark_changed();

create table accounts (
  id uuid primary key default gen_random_uuid(),
  company_id uuid not null,
  store_id uuid not null,
  position bigint generated always as identity,
  name text not null,
  balance numeric(18, 2) not null default 0,
  unique (id, company_id),
  constraint account_name_once unique (store_id, name),
  foreign key (store_id, company_id) references stores (id, company_id)
) with (fillfactor = 50);
