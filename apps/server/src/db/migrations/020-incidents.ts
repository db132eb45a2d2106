export default `
create table incident (
  id uuid primary key default gen_random_uuid(),
  academy_id uuid not null references academy,
  scope text not null,
  ladder text not null,
  alert_ids uuid[] not null default '{}',
  told_of uuid[] not null default '{}',
  climbed int not null default 0,
  climbed_at timestamptz not null,
  opened_at timestamptz not null,
  closed_at timestamptz,
  -- Only a drill is opened by a person.
  opened_by_name text,
  unique (academy_id, id)
);
create unique index one_open_incident on incident (academy_id, scope) where closed_at is null;
create index on incident (academy_id, opened_at);
call keep_within_academy('incident', 'select, insert, update');

create table acknowledgement (
  academy_id uuid not null,
  incident_id uuid not null,
  created_by uuid not null,
  created_by_name text not null,
  created_at timestamptz not null,
  primary key (incident_id, created_at, created_by),
  foreign key (academy_id, incident_id) references incident (academy_id, id)
);
call keep_within_academy('acknowledgement', 'select, insert');

alter table alert_setting add rungs jsonb not null default '{}';

-- It ends with its sign-in.
create table push_address (
  session_id uuid primary key references session on delete cascade,
  academy_id uuid not null references academy,
  user_id uuid not null,
  address jsonb not null
);
create unique index one_sign_in_for_a_device on push_address (md5(address::text));
create index on push_address (user_id);
call keep_within_academy('push_address', 'select');

alter table message
  add medium text not null default 'text',
  add incident_id uuid,
  add session_id uuid,
  add foreign key (academy_id, incident_id) references incident (academy_id, id);
create index on message (incident_id) where incident_id is not null;

comment on column message.medium is
  'A text, a call or a push. Only texts are in the log, and only their status is true.';
comment on column message.session_id is
  'For a push: the sign-in of the device that it is for.';
`;
