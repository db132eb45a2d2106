export default `
-- A deleted student's rides, kept until they are restored or anonymised. The visit may go
-- meanwhile, so its stop's name is kept too.
create table former_ride (
  academy_id uuid not null,
  student_id uuid not null,
  route_id uuid not null,
  visit_id uuid,
  stop_name text collate "C" not null,
  direction text check (direction in ('to_academy', 'from_academy')),
  weekdays smallint[] not null,
  weekdays_stated boolean not null,
  from_day date,
  to_day date,
  foreign key (academy_id, student_id) references student (academy_id, id) on delete cascade,
  foreign key (academy_id, route_id) references route (academy_id, id) on delete cascade
);
create index on former_ride (student_id);
create index on former_ride (academy_id, route_id);
call keep_within_academy('former_ride');
`;
