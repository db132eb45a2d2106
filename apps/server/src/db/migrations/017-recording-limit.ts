export default `
drop function store_uploads;

-- Stores many phones' uploads, each under its own academy's row-level security. A point counts by
-- when it was recorded, so a backlog is kept after its trip has ended. The phone stops by itself at
-- max_recording, but one that fails to must not follow its owner home.
create function store_uploads(uploads json, received_at timestamptz, max_recording interval)
returns table (place bigint, route_id uuid, state text, stored int,
  total int, total_until timestamptz)
language plpgsql set role = pickup_academy as $$
declare
  upload record;
  own trip;
  latest timestamptz;
begin
  for upload in
    select * from rows from (json_to_recordset(uploads)
      as (academy text, trip uuid, sender uuid, name text, points json)) with ordinality
    order by trip
  loop
    perform set_config('app.academy_id', upload.academy, true);
    select * into own from trip
    where id = upload.trip and chaperone_id = upload.sender for no key update;
    continue when not found;

    with added as (
      insert into location_point (trip_id, phone_time, recorded_at, key_id, iv, cipher)
      select own.id, to_timestamp("phoneTime" / 1000), recorded_at,
        "keyId", decode(iv, 'hex'), decode(cipher, 'hex')
      from json_to_recordset(upload.points)
        as point ("phoneTime" float8, time float8, "keyId" text, iv text, cipher text),
        to_timestamp(time / 1000) as recorded_at
      -- The first fix is taken at the tap, by a clock that may be a little behind.
      where recorded_at between own.started_at - interval '15 s'
        and least(own.ended_at, own.started_at + max_recording)
      on conflict do nothing
      returning recorded_at
    )
    select count(*), max(recorded_at) into stored, latest from added;

    if stored > 0 then
      update trip set recorded = true, point_count = point_count + stored,
        last_point_at = greatest(last_point_at, latest)
      where id = own.id;
    end if;
    if stored > 0 and own.point_count = 0 then
      insert into audit_entry (action, actor_id, actor_name, subject_id, created_at)
      values ('location_collected', upload.sender, upload.name, own.id, received_at);
    end if;
    select upload.ordinality, own.route_id, own.state, own.point_count + stored,
      greatest(own.last_point_at, latest)
    into place, route_id, state, total, total_until;
    return next;
  end loop;
end $$;
`;
