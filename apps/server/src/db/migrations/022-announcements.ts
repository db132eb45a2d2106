export default `
alter table run_exception
  add delay_minutes int not null default 0 check (delay_minutes >= 0),
  add cancelled boolean not null default false,
  add announced_vehicle_id uuid,
  add foreign key (academy_id, announced_vehicle_id) references vehicle (academy_id, id);

comment on column run_exception.announced_vehicle_id is
  'The van that families were told of. A crew may move to another before telling them.';

-- The first answer to each local_id, so that a late repeat cannot undo what was announced since.
create table announcement (
  academy_id uuid not null references academy,
  local_id uuid not null,
  children int not null,
  messages int not null,
  created_at timestamptz not null,
  primary key (academy_id, local_id)
);
call keep_within_academy('announcement', 'select, insert');

create index on message (academy_id) where type = 'announcement';

alter table message add shared_by uuid[];

comment on column message.shared_by is
  'If this attempt left as one with siblings'' messages: all their ids, its own among them.';
`;
