export default `
-- The time that retention goes by, which lags behind a clock that has jumped. It has one row.
create table retention_clock (
  believed timestamptz,
  last_reading timestamptz,
  jumped_to timestamptz,
  millis_since_jump int not null default 0
);
create unique index on retention_clock ((true));

-- From the data, because the clock may be wrong at this very start.
insert into retention_clock (believed) select greatest(
  (select max(created_at) from academy),
  (select max(recorded_at) from location_point));
`;
