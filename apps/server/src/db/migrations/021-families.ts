const CHOICES = `
-- A request is now the guardian's own choice, for or against, and no longer hangs on a link.
delete from approach_request using guardian
  where guardian.id = guardian_id and link_consent_at is null;
alter table approach_request drop message_id, add wanted boolean not null default true;
alter table link_setting add approach_by_default boolean not null default false,
  add muted_by_default text[] not null default '{}';
alter table guardian add chose_notices boolean not null default false;
`;

const SIGN_INS = `
-- A code or an invitation that has not been used. The secret itself is derived from the message's id.
create table family_pass (
  message_id uuid primary key,
  academy_id uuid not null,
  guardian_id uuid not null,
  type text not null check (type in ('family_code', 'family_invitation')),
  created_at timestamptz not null,
  foreign key (academy_id, guardian_id) references guardian (academy_id, id) on delete cascade
);
create index on family_pass (guardian_id);
call keep_within_academy('family_pass');

-- One browser has a row in each academy that it opens, so a director sees and ends only their own.
create table family_sign_in (
  id uuid not null,
  academy_id uuid not null references academy,
  token_digest text not null,
  phone text not null,
  device text not null,
  created_at timestamptz not null,
  seen_at timestamptz not null,
  primary key (id, academy_id)
);
create index on family_sign_in (token_digest);
create index on family_sign_in (phone);
create index on family_sign_in (academy_id);
call keep_within_academy('family_sign_in');

create index on guardian (phone);
`;

const REQUESTS = `
create table family_request (
  id uuid primary key default gen_random_uuid(),
  academy_id uuid not null,
  student_id uuid not null,
  guardian_id uuid not null,
  day date not null,
  -- Another stop on this route, or another class.
  route_id uuid,
  class_id uuid,
  -- That stop's or class's name.
  name text not null,
  note text not null,
  state text not null default 'waiting' check (state in ('waiting', 'accepted', 'refused')),
  created_at timestamptz not null,
  check (num_nonnulls(route_id, class_id) = 1),
  foreign key (academy_id, student_id) references student (academy_id, id) on delete cascade,
  foreign key (academy_id, guardian_id) references guardian (academy_id, id) on delete cascade,
  foreign key (academy_id, route_id) references route (academy_id, id) on delete cascade,
  foreign key (academy_id, class_id) references class (academy_id, id) on delete cascade
);
create index on family_request (student_id, day);
create index on family_request (academy_id, day) where state = 'waiting';
call keep_within_academy('family_request');

alter table day_exception add guardian_id uuid,
  add foreign key (academy_id, guardian_id) references guardian (academy_id, id) on delete cascade;
create index on day_exception (guardian_id) where guardian_id is not null;
update day_exception set guardian_id = (
  select id from guardian
  where student_id = day_exception.student_id and name = created_by_name
    and coalesce(removed_at, 'infinity') >= day_exception.created_at
  order by link_consent_at limit 1)
where source = 'guardian';
`;

// Forms, imports, undoing and erasure all change guardians, and none of them may forget this. It
// waits for the commit, because a save removes every guardian and then brings back those who stay.
const ENDINGS = `
create function end_empty_sign_ins(academy uuid, phones text[]) returns void language sql as $$
  delete from family_sign_in where academy_id = academy and phone = any(phones) and not exists (
    select from guardian join student on student.id = student_id
    where guardian.academy_id = academy and guardian.phone = family_sign_in.phone
      and link_consent_at is not null and removed_at is null and deleted_at is null)
$$;

create function after_guardian_ends() returns trigger language plpgsql as $$ begin
  perform end_empty_sign_ins(old.academy_id, array[old.phone]);
  -- What a wrong number said must not keep a van from a child.
  if exists (select from guardian where id = old.id and removed_at is not null) then
    delete from day_exception
      where guardian_id = old.id and to_day >= (new.removed_at at time zone interval '9 hours')::date;
    delete from family_request
      where student_id = old.student_id and guardian_id = old.id and state = 'waiting';
  end if;
  return null;
end $$;

create constraint trigger guardian_ends after update on guardian initially deferred for each row
  when (old.phone <> new.phone
    or old.removed_at is null and new.removed_at is not null
    or old.link_consent_at is not null and new.link_consent_at is null)
  execute function after_guardian_ends();

create function after_student_ends() returns trigger language plpgsql as $$ begin
  perform end_empty_sign_ins(old.academy_id, array(select phone from guardian where student_id = old.id));
  delete from family_request where student_id = old.id;
  return null;
end $$;

create constraint trigger student_ends after update on student initially deferred for each row
  when (old.deleted_at is null and new.deleted_at is not null)
  execute function after_student_ends();
`;

export default CHOICES + SIGN_INS + REQUESTS + ENDINGS;
