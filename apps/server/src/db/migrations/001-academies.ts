/** Academy queries run as this role, which row-level security binds whoever owns the tables. */
export const CREATE_ACADEMY_ROLE = `
do $$ begin
  if not exists (select from pg_roles where rolname = 'pickup_academy') then
    create role pickup_academy nologin;
  end if;
exception when duplicate_object or unique_violation then null;
end $$;
do $$ begin
  grant pickup_academy to current_user;
exception when unique_violation then null;
  when insufficient_privilege then
    if not pg_has_role('pickup_academy', 'member') then raise; end if;
end $$;
`;

export default `${CREATE_ACADEMY_ROLE}
create function current_academy() returns uuid language sql stable
  return nullif(current_setting('app.academy_id', true), '')::uuid;

-- Every table with an academy_id goes through this.
create procedure keep_within_academy(target regclass, privileges text default 'select, insert, update, delete')
language plpgsql as $$ begin
  execute format('alter table %s alter academy_id set default current_academy()', target);
  execute format('alter table %s enable row level security', target);
  execute format('create policy own_academy on %s using (academy_id = current_academy())', target);
  execute format('grant %s on %s to pickup_academy', privileges, target);
end $$;

create table academy (
  id uuid primary key default gen_random_uuid(),
  name text collate "C" not null,
  phone text not null default '',
  created_at timestamptz not null default now()
);
alter table academy enable row level security;
create policy own_academy on academy using (id = current_academy());
grant select, update on academy to pickup_academy;
`;
