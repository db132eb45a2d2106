export default `
create table app_user (
  id uuid primary key default gen_random_uuid(),
  auth_uid uuid not null unique default gen_random_uuid(),
  academy_id uuid references academy,
  name text collate "C" not null,
  phone text not null,
  email text not null unique check (email = lower(email)),
  link_code text not null unique,
  role text not null default 'chaperone' check (role in ('chaperone', 'admin')),
  location_consent boolean,
  created_at timestamptz not null default now(),
  unique (academy_id, id)
);
call keep_within_academy('app_user', 'select, update');

-- The academy role has no grant on the tables below, so no administrator's query can read them.
create table credential (
  auth_uid uuid primary key references app_user (auth_uid) on delete cascade,
  password_hash text not null
);

create table session (
  id uuid primary key default gen_random_uuid(),
  user_id uuid not null references app_user on delete cascade,
  -- The newest refresh token that has been used. It and its successor are accepted.
  used_generation integer not null default 0,
  refreshed_at timestamptz,
  created_at timestamptz not null default now()
);
create index on session (user_id);

create table reset_code (
  digest text primary key,
  user_id uuid not null references app_user on delete cascade,
  expires_at timestamptz not null
);

create table throttle (
  digest text primary key,
  attempts integer not null,
  expires_at timestamptz not null
);
`;
