export default `
-- An academy with no row keeps the default times.
create table alert_setting (
  academy_id uuid primary key references academy,
  times jsonb not null
);
call keep_within_academy('alert_setting', 'select, insert, update');

create table alert (
  id uuid primary key default gen_random_uuid(),
  academy_id uuid not null,
  trip_id uuid not null,
  kind text not null,
  student_ids uuid[] not null,
  since timestamptz not null,
  raised_at timestamptz not null,
  first_told_ids uuid[] not null,
  escalated_at timestamptz,
  cleared_at timestamptz,
  foreign key (academy_id, trip_id) references trip (academy_id, id)
);
create unique index one_open_alert_of_a_kind on alert (trip_id, kind) where cleared_at is null;
create index on alert (academy_id) where cleared_at is null;
call keep_within_academy('alert', 'select, insert, update');

create index trips_without_empty_check on trip (ended_at)
  where ended_at is not null and empty_confirmed_at is null;

-- Servers take turns at the watchdog's sweep by claiming this table's one row.
create table watchdog_turn (taken_at timestamptz not null);
insert into watchdog_turn values ('epoch');

-- However a sign-in or a role ends, the academy's live streams hear of it and check their rights.
create function announce_lost_right() returns trigger language plpgsql as $$ begin
  if tg_table_name = 'session' then
    perform pg_notify('changes', academy_id::text) from app_user
    where id = old.user_id and academy_id is not null;
  elsif old.academy_id is not null then
    perform pg_notify('changes', old.academy_id::text);
  end if;
  return null;
end $$;
create trigger announce_lost_right after delete on session
  for each row execute function announce_lost_right();
create trigger announce_lost_right after delete or update of academy_id, role on app_user
  for each row execute function announce_lost_right();
`;
