export default `
-- An alert may now be about a run that has no trip.
alter table alert
  alter trip_id drop not null,
  drop first_told_ids,
  add route_id uuid,
  add day date,
  -- Its vehicle, or the route if it has none.
  add van_id uuid,
  -- Everyone whom it has ever named, so that erasing a child finds its messages.
  add named_ids uuid[] not null default '{}',
  add foreign key (academy_id, route_id) references route (academy_id, id);

update alert set route_id = trip.route_id, day = trip.day, named_ids = student_ids,
  van_id = coalesce(trip.vehicle_id, trip.route_id)
from trip where trip.id = trip_id;

alter table alert alter route_id set not null, alter day set not null, alter van_id set not null;

drop index one_open_alert_of_a_kind;
create unique index one_open_alert_of_a_kind on alert (trip_id, route_id, day, kind)
  nulls not distinct where cleared_at is null;

-- Each sweep asks which trips have lately ended, and which taps were lately withdrawn.
create index on trip (ended_at);
create index on withdrawal (created_at);

-- 0.1.0 stored every time once any was changed. One that was left at its default follows the new.
update alert_setting set times = times - 'leftAtAcademy' where times -> 'leftAtAcademy' = '3';
`;
