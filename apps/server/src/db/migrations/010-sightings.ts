export default `
-- When a sweep last stored every academy's alerts, by the database's own clock.
alter table watchdog_turn add swept_at timestamptz not null default now();
`;
