export default `
-- What became of each entry of a phone's log, so that a repeat gets the same outcome.
create table log_entry (
  academy_id uuid not null references academy,
  created_by uuid not null,
  local_id uuid not null,
  route_id uuid,
  occurred_at timestamptz not null,
  refusal text,
  skipped jsonb not null,
  made_id uuid,
  primary key (academy_id, created_by, local_id),
  foreign key (academy_id, route_id) references route (academy_id, id) on delete cascade
);
create index on log_entry (academy_id, created_by, occurred_at);
call keep_within_academy('log_entry', 'select, insert');

-- The attempts that a phone has been told never arrived.
create table abandoned_batch (
  academy_id uuid not null references academy,
  created_by uuid not null,
  id uuid not null,
  primary key (academy_id, created_by, id)
);
call keep_within_academy('abandoned_batch', 'select, insert');

-- It ended only because no tap came, and taps may yet turn out to have been made.
alter table trip add lapsed boolean not null default false;
`;
