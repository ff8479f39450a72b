-- A sale return whose credit is kept for the sale that will follow it.
alter table documents add column is_exchange boolean not null default false;
