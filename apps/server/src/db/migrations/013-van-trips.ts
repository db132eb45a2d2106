const EVENTS = `
drop view standing_event;

alter table event
  drop constraint event_type_check,
  add check (type in ('boarding', 'alighting', 'arrival', 'walking_departure', 'no_show',
    'accounted_for', 'did_not_ride')),
  add run_day date,
  add direction text check (direction in ('to_academy', 'from_academy')),
  add visit_id uuid,
  add place text check (place in ('stop', 'academy')),
  add received_by text;

update event set
  run_day = coalesce((select day from trip where id = event.trip_id), day),
  direction = route.direction,
  visit_id = (
    select visit.id from visit join stop on stop.id = stop_id
    where route_id = event.route_id and stop.name = event.stop_name),
  place = case
    when type in ('arrival', 'walking_departure') then 'academy'
    when type = 'accounted_for' or route.direction is null then null
    when (type = 'alighting') = (route.direction = 'from_academy') then 'stop'
    else 'academy' end
from route where route.id = event.route_id;
alter table event alter run_day set not null;
create index on event (academy_id, run_day) where type = 'no_show';

-- The boarding's link stays open, to say that the child did not ride.
alter table withdrawal add link_stays boolean not null default false;

create view standing_event with (security_invoker) as
  select * from event where not exists (select from withdrawal where event_id = event.id);

-- A no-show is an event, since its guardians are told of it, and also changes who is expected.
create view standing_exception with (security_invoker) as
  select id, academy_id, student_id, kind, from_day, to_day, route_id, visit_id, stop_name,
    direction, instead_of_route_id, carried, note, source, created_by_name, created_at
  from day_exception
  union all
  select id, academy_id, student_id, type, run_day, run_day, route_id, null, null,
    null, null, false, coalesce(reason, ''), 'staff', created_by_name, occurred_at
  from standing_event where type = 'no_show';

grant select on standing_event, standing_exception to pickup_academy;
`;

const BOARDINGS = `
-- A row is now one boarding on one trip. A child who is carried over to another trip keeps their
-- boarding, where 0.1.0 wrote a copy of it.
alter table trip_student add route_id uuid, add boarding_id uuid;

update trip_student set route_id = trip.route_id, boarding_id = (
  select id from standing_event
  where student_id = trip_student.student_id and route_id = trip.route_id and type = 'boarding'
    and occurred_at = boarded_at
  order by seq limit 1)
from trip where trip.id = trip_id;

delete from event where id in (
  select copy.id
  from standing_event copy join standing_event original using (student_id, route_id, type, occurred_at)
  where type = 'boarding' and copy.seq > original.seq and copy.trip_id <> original.trip_id
    and not exists (select from message where event_id = copy.id));

alter table trip_student
  alter route_id set not null,
  drop constraint trip_student_pkey,
  add primary key (trip_id, boarding_id),
  add foreign key (academy_id, route_id) references route (academy_id, id),
  add foreign key (academy_id, boarding_id) references event (academy_id, id);
create index on trip_student (boarding_id);
`;

const TRIPS = `
alter table trip
  add vehicle_name text not null default '',
  add plate text not null default '',
  add departed_at timestamptz,
  add departed_by_name text,
  -- Who ended it by moving its children to another van.
  add moved_by_name text,
  add continues_trip_id uuid,
  -- It made no run, as when its only boarding was withdrawn.
  add void boolean not null default false,
  add foreign key (academy_id, continues_trip_id) references trip (academy_id, id);
create index on trip (academy_id, ended_at);
create index on trip (continues_trip_id) where continues_trip_id is not null;
create index on alert (trip_id, raised_at);

update trip set vehicle_name = name, plate = vehicle.plate from vehicle where vehicle.id = vehicle_id;
update trip set void = true
where ended_at is not null and not exists (select from standing_event where trip_id = trip.id);

-- The runs that a trip has carried, under the names that their routes had then.
create table trip_run (
  academy_id uuid not null,
  trip_id uuid not null,
  route_id uuid not null,
  route_name text not null,
  joined_at timestamptz not null,
  primary key (trip_id, route_id),
  foreign key (academy_id, trip_id) references trip (academy_id, id),
  foreign key (academy_id, route_id) references route (academy_id, id)
);
create index on trip_run (route_id, joined_at);
call keep_within_academy('trip_run', 'select, insert');

insert into trip_run (academy_id, trip_id, route_id, route_name, joined_at)
select trip.academy_id, trip.id, route_id, name, started_at
from trip join route on route.id = route_id;

-- Each press of 출발, so that a repeat gets the same trip.
create table departure (
  academy_id uuid not null,
  local_id uuid not null,
  route_id uuid not null,
  trip_id uuid not null,
  primary key (academy_id, local_id),
  foreign key (academy_id, route_id) references route (academy_id, id),
  foreign key (academy_id, trip_id) references trip (academy_id, id)
);
call keep_within_academy('departure', 'select, insert');
`;

// Trips are judged void while the copies of boardings are still there to count.
export default EVENTS + TRIPS + BOARDINGS;
