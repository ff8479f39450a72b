-- A store without a row prints with the defaults.
create table printer_templates (
  company_id uuid not null,
  store_id uuid primary key,
  paper text not null check (paper in ('a4', 'roll')),
  header text not null,
  footer text not null,
  shows_prices boolean not null,
  foreign key (store_id, company_id) references stores (id, company_id)
);
