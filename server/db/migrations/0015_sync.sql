-- A phone's copy of a contact includes their balance.
alter table party_balances add changed_in xid8 not null default pg_current_xact_id();
create index on party_balances (changed_in);
create trigger mark_changed before update on party_balances for each row execute function mark_changed();
