export default `
alter table watchdog_turn add left_behind jsonb not null default '{}';
comment on column watchdog_turn.left_behind is
  'For each academy whose alerts the last sweep could not store: when a sweep last did.';
`;
