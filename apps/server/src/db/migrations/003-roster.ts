export default `
create table closure_day (
  academy_id uuid not null references academy,
  day date not null,
  primary key (academy_id, day)
);
call keep_within_academy('closure_day');

create table vehicle (
  id uuid primary key default gen_random_uuid(),
  academy_id uuid not null references academy,
  name text collate "C" not null,
  plate text not null default '',
  driver_name text not null default '',
  created_at timestamptz not null default now(),
  deleted_at timestamptz,
  unique (academy_id, id)
);
call keep_within_academy('vehicle');

create table route (
  id uuid primary key default gen_random_uuid(),
  academy_id uuid not null references academy,
  name text collate "C" not null,
  active boolean not null default true,
  direction text check (direction in ('to_academy', 'from_academy')),
  departure_time text,
  vehicle_id uuid,
  stops text[] not null default '{}',
  deleted_at timestamptz,
  unique (academy_id, id),
  foreign key (academy_id, vehicle_id) references vehicle (academy_id, id)
);
call keep_within_academy('route');

create table assignment (
  academy_id uuid not null,
  route_id uuid not null,
  user_id uuid not null,
  -- Set for a substitute; a regular chaperone has every day.
  day date,
  unique nulls not distinct (route_id, user_id, day),
  foreign key (academy_id, route_id) references route (academy_id, id),
  foreign key (academy_id, user_id) references app_user (academy_id, id) on delete cascade
);
create index on assignment (user_id);
create index on assignment (academy_id, day);
call keep_within_academy('assignment');

create table student (
  id uuid primary key default gen_random_uuid(),
  academy_id uuid not null references academy,
  name text collate "C" not null,
  name_initials text not null,
  grade text not null default '',
  deleted_at timestamptz,
  anonymised_at timestamptz,
  unique (academy_id, id)
);
call keep_within_academy('student');

create table guardian (
  id uuid primary key default gen_random_uuid(),
  academy_id uuid not null,
  student_id uuid not null,
  position smallint not null default 0,
  name text collate "C" not null,
  phone text not null,
  muted_types text[] not null default '{}',
  link_consent_at timestamptz,
  -- A withdrawal and a removal are remembered, so that an import undoes neither.
  link_consent_withdrawn boolean not null default false,
  removed_at timestamptz,
  unique (academy_id, id),
  foreign key (academy_id, student_id) references student (academy_id, id)
);
create index on guardian (student_id);
call keep_within_academy('guardian');

create table ride (
  academy_id uuid not null,
  student_id uuid not null,
  route_id uuid not null,
  stop_name text collate "C" not null,
  weekdays smallint[] not null default '{1,2,3,4,5,6,7}',
  primary key (student_id, route_id, stop_name),
  foreign key (academy_id, student_id) references student (academy_id, id),
  foreign key (academy_id, route_id) references route (academy_id, id)
);
create index on ride (academy_id, route_id);
call keep_within_academy('ride');

create table day_exception (
  id uuid primary key default gen_random_uuid(),
  academy_id uuid not null,
  student_id uuid not null,
  kind text not null check (kind in ('absence', 'no_show', 'other_ride', 'note')),
  from_day date not null,
  to_day date not null check (to_day >= from_day),
  route_id uuid,
  stop_name text,
  instead_of_route_id uuid,
  note text not null default '',
  source text not null default 'staff' check (source in ('staff', 'guardian')),
  created_by_name text not null,
  created_at timestamptz not null,
  foreign key (academy_id, student_id) references student (academy_id, id),
  foreign key (academy_id, route_id) references route (academy_id, id),
  foreign key (academy_id, instead_of_route_id) references route (academy_id, id)
);
create index on day_exception (academy_id, to_day);
create index on day_exception (student_id, to_day);
call keep_within_academy('day_exception');
`;
