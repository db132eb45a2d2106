export default `
alter table route add departure_stated boolean not null default true;

-- What files call these, so that one renamed in the app is still recognised.
alter table vehicle add imported_as text[] not null default '{}';
alter table route add imported_as text[] not null default '{}';
alter table visit add imported_as text[] not null default '{}', add imported_time text;

create table roster_import (
  id uuid primary key,
  academy_id uuid not null references academy,
  timetable_id uuid,
  made_timetable boolean not null,
  -- Null for an import that changed nothing.
  timetable_change jsonb,
  created int not null,
  updated int not null,
  created_at timestamptz not null,
  undone_at timestamptz,
  unique (academy_id, id),
  foreign key (academy_id, timetable_id) references timetable (academy_id, id)
    on delete set null (timetable_id)
);
call keep_within_academy('roster_import');

-- In this table and the next, guardians have a column of their own so that one can be erased alone.
create table import_change (
  academy_id uuid not null,
  import_id uuid not null,
  student_id uuid not null,
  change jsonb not null,
  guardians jsonb not null,
  primary key (student_id, import_id),
  foreign key (academy_id, import_id) references roster_import (academy_id, id) on delete cascade,
  foreign key (academy_id, student_id) references student (academy_id, id)
);
create index on import_change (import_id);
call keep_within_academy('import_change');

create table import_memory (
  academy_id uuid not null,
  student_id uuid primary key,
  memory jsonb not null,
  guardians jsonb,
  imported_at timestamptz not null,
  foreign key (academy_id, student_id) references student (academy_id, id)
);
create index on import_memory (academy_id);
call keep_within_academy('import_memory');

create table import_layout (
  academy_id uuid not null references academy,
  headers_hash text not null,
  fields text[] not null,
  imported_at timestamptz not null,
  primary key (academy_id, headers_hash)
);
call keep_within_academy('import_layout');
`;
