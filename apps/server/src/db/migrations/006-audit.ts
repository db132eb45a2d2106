export default `
create table audit_entry (
  id bigint generated always as identity,
  academy_id uuid not null references academy,
  action text not null,
  actor_id uuid,
  actor_name text not null,
  subject_id uuid,
  detail text not null default '',
  created_at timestamptz not null,
  primary key (academy_id, id)
);
call keep_within_academy('audit_entry', 'select, insert');
`;
