create table stock_levels (
  company_id uuid not null,
  product_id uuid not null,
  warehouse_id uuid not null,
  qty bigint not null default 0,
  value numeric(22, 2) not null default 0,
  reserved bigint not null default 0,
  -- Faulty goods, which count in qty and value but are not for sale.
  held bigint not null default 0,
  -- Goods on loan, which are ours but count in neither qty nor value.
  loaned bigint not null default 0,
  loaned_value numeric(22, 2) not null default 0,
  changed_in xid8 not null default pg_current_xact_id(),
  primary key (product_id, warehouse_id),
  constraint never_oversold check (reserved >= 0 and held >= 0 and qty >= reserved + held and loaned >= 0),
  constraint no_value_without_stock check (
    value >= 0 and (qty > 0 or value = 0) and loaned_value >= 0 and (loaned > 0 or loaned_value = 0)),
  foreign key (product_id, company_id) references products (id, company_id),
  foreign key (warehouse_id, company_id) references warehouses (id, company_id)
) with (fillfactor = 80);
create index on stock_levels (changed_in);
create trigger mark_changed before update on stock_levels for each row execute function mark_changed();

-- The journal behind stock_levels: each column is a change to its namesake.
create table stock_movements (
  id bigint generated always as identity,
  company_id uuid not null,
  cause_id uuid not null,
  document_id uuid,
  product_id uuid not null,
  warehouse_id uuid not null,
  -- A document type, or 'void', 'close', 'restock' or 'scrap'.
  kind text not null,
  qty bigint not null,
  value numeric(22, 2) not null,
  reserved bigint not null,
  held bigint not null,
  loaned bigint not null,
  loaned_value numeric(22, 2) not null,
  -- The pending outbound whose reservation `reserved` changes.
  reservation_id uuid,
  created_at timestamptz not null,
  -- When the goods moved: earlier than created_at for a document queued offline.
  moved_at timestamptz not null,
  primary key (product_id, warehouse_id, id),
  foreign key (product_id, warehouse_id) references stock_levels,
  foreign key (document_id, company_id) references documents (id, company_id),
  foreign key (reservation_id, company_id) references documents (id, company_id)
);
create index on stock_movements (document_id);
create index on stock_movements (reservation_id) where reservation_id is not null;
create trigger append_only before update or delete on stock_movements execute function refuse_change();

create table serial_units (
  id uuid not null,
  company_id uuid not null,
  product_id uuid not null,
  serial text not null,
  serial_key text collate "C" not null,
  status text not null check (status in ('in_stock', 'sold', 'loaned', 'returned', 'in_repair', 'scrapped')),
  -- Where it is or, once sold, the store that sold it.
  store_id uuid not null,
  warehouse_id uuid,
  customer_id uuid,
  sale_id uuid,
  sold_at timestamptz,
  reservation_id uuid,
  -- The bundle that it is inside. Such a unit is not counted on its own.
  parent_id uuid,
  -- The last document that moved it and still stands.
  last_document_id uuid,
  -- The document that brought it in was voided, so its serial is free again.
  is_void boolean not null,
  moved_at timestamptz not null,
  changed_in xid8 not null default pg_current_xact_id(),
  primary key (id, company_id),
  constraint serial_once unique (serial_key, company_id),
  foreign key (product_id, company_id) references products (id, company_id),
  foreign key (store_id, company_id) references stores (id, company_id),
  foreign key (warehouse_id, company_id) references warehouses (id, company_id),
  foreign key (customer_id, company_id) references parties (id, company_id),
  foreign key (sale_id, company_id) references documents (id, company_id),
  foreign key (parent_id, company_id) references serial_units (id, company_id)
);
create index on serial_units (product_id, serial_key);
create index on serial_units (customer_id) where customer_id is not null;
create index on serial_units (parent_id) where parent_id is not null;
create index on serial_units (reservation_id) where reservation_id is not null;
create index on serial_units (changed_in);
-- On an expression, or the planner would also use it for `=`, at which it is slow.
create index on serial_units using gin ((serial_key || '') gin_trgm_ops);
create trigger mark_changed before update on serial_units for each row execute function mark_changed();

create table serial_events (
  id bigint generated always as identity,
  company_id uuid not null,
  unit_id uuid not null,
  document_id uuid,
  store_id uuid not null,
  kind text not null,
  note text,
  -- The unit as it was, which a void restores. Null where the event created it.
  before jsonb,
  created_at timestamptz not null,
  primary key (unit_id, id),
  foreign key (unit_id, company_id) references serial_units (id, company_id),
  foreign key (document_id, company_id) references documents (id, company_id)
);
create index on serial_events (document_id);
create trigger append_only before update or delete on serial_events execute function refuse_change();
