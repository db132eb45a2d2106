// Neither a link nor anything learned about a route is stored: both are derived when needed.
export default `
create table link_setting (
  academy_id uuid primary key references academy,
  approach_messages boolean not null
);
call keep_within_academy('link_setting');

-- Ends every link to this child that was sent up to this moment.
create table link_revocation (
  student_id uuid primary key,
  academy_id uuid not null,
  revoked_at timestamptz not null,
  foreign key (academy_id, student_id) references student (academy_id, id) on delete cascade
);
call keep_within_academy('link_revocation');

-- A guardian's standing wish to be told when the van is about five minutes away.
create table approach_request (
  academy_id uuid not null,
  guardian_id uuid not null,
  leg text not null check (leg in ('pick_up', 'drop_off')),
  -- The boarding notice whose link asked. What withdraws that link withdraws the request.
  message_id uuid not null,
  primary key (academy_id, guardian_id, leg),
  foreign key (academy_id, guardian_id) references guardian (academy_id, id) on delete cascade
);
call keep_within_academy('approach_request');

-- The last ride on each route that a guardian was told of, so that none is told of twice.
create table approach_told (
  academy_id uuid not null,
  guardian_id uuid not null,
  route_id uuid not null,
  ride text not null,
  primary key (guardian_id, route_id),
  foreign key (academy_id, guardian_id) references guardian (academy_id, id) on delete cascade,
  foreign key (academy_id, route_id) references route (academy_id, id)
);
call keep_within_academy('approach_told');

-- The last fix of each route that a server has looked at, so that servers share the looking.
create table approach_look (
  route_id uuid primary key,
  academy_id uuid not null,
  last_point_at timestamptz not null,
  foreign key (academy_id, route_id) references route (academy_id, id)
);
call keep_within_academy('approach_look');
`;
