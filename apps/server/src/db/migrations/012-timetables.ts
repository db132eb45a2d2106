const TIMETABLES = `
create table timetable (
  id uuid primary key default gen_random_uuid(),
  academy_id uuid not null references academy,
  name text not null default '',
  from_day date,
  to_day date check (to_day >= from_day),
  unique (academy_id, id),
  unique nulls not distinct (academy_id, from_day, to_day)
);
call keep_within_academy('timetable');
insert into timetable (academy_id) select id from academy;

create table class (
  id uuid primary key default gen_random_uuid(),
  academy_id uuid not null,
  timetable_id uuid not null,
  name text collate "C" not null,
  start_time text not null,
  end_time text not null,
  unique (academy_id, id),
  foreign key (academy_id, timetable_id) references timetable (academy_id, id)
);
call keep_within_academy('class');

alter table route
  add timetable_id uuid,
  add weekday_times jsonb not null default '[]',
  add brings_class_id uuid,
  add takes_home_class_id uuid,
  add riders_confirmed boolean not null default false;
update route set timetable_id = (select id from timetable where academy_id = route.academy_id);
alter table route
  alter timetable_id set not null,
  alter riders_confirmed set default true,
  add foreign key (academy_id, timetable_id) references timetable (academy_id, id),
  add foreign key (academy_id, brings_class_id) references class (academy_id, id)
    on delete set null (brings_class_id),
  add foreign key (academy_id, takes_home_class_id) references class (academy_id, id)
    on delete set null (takes_home_class_id);
create index on route (timetable_id);
create index on route (vehicle_id);
`;

const VISITS = `
create table stop (
  id uuid primary key default gen_random_uuid(),
  academy_id uuid not null references academy,
  name text collate "C" not null,
  unique (academy_id, id)
);
call keep_within_academy('stop');

create table visit (
  id uuid not null default gen_random_uuid(),
  academy_id uuid not null,
  route_id uuid not null,
  stop_id uuid not null,
  position int not null,
  planned_time text,
  order_stated boolean not null,
  -- A copy of a route keeps its visits' ids, and with them what was learned.
  primary key (route_id, id, academy_id),
  foreign key (academy_id, route_id) references route (academy_id, id),
  foreign key (academy_id, stop_id) references stop (academy_id, id)
);
create index on visit (stop_id);
call keep_within_academy('visit');

insert into stop (academy_id, name) select distinct academy_id, unnest(stops) from route;

-- Nothing tells a list that the director ordered from one that grew as children were added.
insert into visit (academy_id, route_id, stop_id, position, order_stated)
select route.academy_id, route.id, stop.id, place - 1, false
from route, unnest(stops) with ordinality as listed (name, place), stop
where (stop.academy_id, stop.name) = (route.academy_id, listed.name);

alter table ride
  add visit_id uuid,
  add direction text check (direction in ('to_academy', 'from_academy')),
  add weekdays_stated boolean not null default false;
update ride set weekdays_stated = cardinality(weekdays) < 7, visit_id = (
  select visit.id from visit join stop on stop.id = stop_id
  where route_id = ride.route_id and name = ride.stop_name);
-- The name stays only for a stop that its route does not list.
update ride set stop_name = '' where visit_id is not null;
alter table ride
  drop constraint ride_pkey,
  alter stop_name set default '',
  add unique nulls not distinct (student_id, route_id, visit_id, stop_name, direction),
  add foreign key (academy_id, route_id, visit_id) references visit (academy_id, route_id, id);
`;

const CREWS_AND_EXCEPTIONS = `
alter table vehicle add seats smallint;

create table crew_member (
  academy_id uuid not null,
  vehicle_id uuid not null,
  user_id uuid not null,
  duty text not null check (duty in ('chaperone', 'driver')),
  primary key (vehicle_id, user_id, duty),
  foreign key (academy_id, vehicle_id) references vehicle (academy_id, id),
  foreign key (academy_id, user_id) references app_user (academy_id, id) on delete cascade
);
create index on crew_member (user_id);
call keep_within_academy('crew_member');

alter table student add note text not null default '', add handover_to text[];

alter table day_exception
  add visit_id uuid,
  add direction text check (direction in ('to_academy', 'from_academy')),
  add carried boolean not null default false;

create table run_exception (
  academy_id uuid not null,
  route_id uuid not null,
  day date not null,
  vehicle_id uuid,
  primary key (academy_id, day, route_id),
  foreign key (academy_id, route_id) references route (academy_id, id),
  foreign key (academy_id, vehicle_id) references vehicle (academy_id, id)
);
call keep_within_academy('run_exception');
`;

export default TIMETABLES + VISITS + CREWS_AND_EXCEPTIONS;
