export default `
create table audit_entry (
  id bigint generated always as identity,
  academy_id uuid not null references academy,
  action text not null,
  actor_id uuid,
  actor_name text not null,
  subject_id uuid,
  detail text not null default '',
  created_at timestamptz not null,
  primary key (academy_id, id)
);
create index on audit_entry (academy_id, action, id);
create index on audit_entry (subject_id);
call keep_within_academy('audit_entry', 'select, insert');

-- Append-only for the server's own role too, which no grant confines.
create function refuse_change() returns trigger language plpgsql as $$ begin
  raise '% is append-only', tg_table_name;
end $$;
create trigger append_only before update or delete or truncate on audit_entry
  execute function refuse_change();

-- Fingerprints of two keys in the secrets file. It has one row.
create table keys_in_use (signing text not null, location text not null);
create unique index on keys_in_use ((true));

-- Has a row from a backup's loading until its sign-ins and waiting messages are ended.
create table unfinished_restore (loaded_at timestamptz not null default now());

-- Retention finds what is due without reading what it has already dealt with.
create index on student (deleted_at) where deleted_at is not null and anonymised_at is null;
create index on guardian (removed_at) where removed_at is not null and phone <> '';
create index on location_point (recorded_at);
`;
