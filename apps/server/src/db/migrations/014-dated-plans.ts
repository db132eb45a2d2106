export default `
alter table ride
  add from_day date,
  add to_day date check (to_day >= from_day),
  drop constraint ride_student_id_route_id_visit_id_stop_name_direction_key,
  add constraint one_ride_to_a_place
    unique nulls not distinct (student_id, route_id, visit_id, stop_name, direction, from_day);

alter table class add lineage_id uuid not null default gen_random_uuid();
alter table route
  add lineage_id uuid not null default gen_random_uuid(),
  add last_day date,
  add retimed_after date;
create index on route (lineage_id);
comment on column route.lineage_id is
  'Shared with its counterparts: the routes that it was copied from or to.';
comment on column route.last_day is
  'The last day on which its timetable is in force; null while there is none.';
comment on column route.retimed_after is
  'Its runs until this day left at another time, and say nothing of when it comes now.';

alter table stop
  add key_id text,
  add iv bytea,
  add cipher bytea,
  add check (num_nulls(key_id, iv, cipher) in (0, 3));

create table missed_edit (
  id uuid primary key default gen_random_uuid(),
  academy_id uuid not null,
  timetable_id uuid not null,
  from_day date,
  student_id uuid,
  route_id uuid,
  check (num_nulls(student_id, route_id) = 1),
  unique nulls not distinct (student_id, route_id, timetable_id),
  foreign key (academy_id, timetable_id) references timetable (academy_id, id) on delete cascade,
  foreign key (academy_id, student_id) references student (academy_id, id) on delete cascade,
  foreign key (academy_id, route_id) references route (academy_id, id)
);
create index on missed_edit (academy_id);
call keep_within_academy('missed_edit');
`;
