export default `
-- One press of "I can see them aboard" leaves a row for each child.
create table sighting (
  academy_id uuid not null,
  trip_id uuid not null,
  student_id uuid not null,
  local_id uuid not null,
  seen_at timestamptz not null,
  created_by uuid not null,
  created_by_name text not null,
  created_at timestamptz not null,
  primary key (trip_id, student_id, local_id),
  foreign key (academy_id, trip_id) references trip (academy_id, id),
  foreign key (academy_id, student_id) references student (academy_id, id)
);
create index on sighting (academy_id, seen_at);
call keep_within_academy('sighting', 'select, insert');

-- When a sweep last stored every academy's alerts, by the database's own clock.
alter table watchdog_turn add swept_at timestamptz not null default now();
`;
