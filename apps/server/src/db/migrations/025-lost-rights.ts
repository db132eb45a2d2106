export default `
-- The same word as before, now as a line of the bus between servers.
create or replace function announce_lost_right() returns trigger language plpgsql as $$
declare
  academy uuid;
begin
  if tg_table_name = 'session' then
    select academy_id into academy from app_user where id = old.user_id;
  else
    academy := old.academy_id;
  end if;
  if academy is not null then
    perform pg_notify('changes', 'change ' || json_build_object('academyId', academy, 'rightsOnly', true));
  end if;
  return null;
end $$;
`;
