-- The product that someone picked by hand for a wording in an order.
create table order_wordings (
  company_id uuid not null,
  key text not null,
  product_id uuid not null,
  primary key (company_id, key),
  foreign key (product_id, company_id) references products (id, company_id)
);
