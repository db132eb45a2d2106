import type { Ride } from '@pickup/core/contract/roster-entities';
import type { Day } from '@pickup/core/seoul-time';
import { sql } from 'kysely';
import type { Db } from '../../db/database.ts';

/** Puts the stops of these rides at the end of their routes, where the routes lack them. */
export async function addStops(
  db: Db,
  rides: readonly Pick<Ride, 'routeId' | 'stopName'>[],
): Promise<void> {
  await sql`
    with missing as (
      select route_id, stop_name, min(place) as place
      from unnest(
        ${rides.map(({ routeId }) => routeId)}::uuid[], ${rides.map(({ stopName }) => stopName)}::text[]
      ) with ordinality as used (route_id, stop_name, place)
      join route on route.id = route_id
      where stop_name <> '' and stop_name <> all(stops)
      group by route_id, stop_name
    )
    update route
    set stops = stops || array(select stop_name from missing where route_id = route.id order by place)
    where id in (select route_id from missing)`.execute(db);
}

/** Sets the driving order. Stops that children use and the order lacks go at its end. */
export async function setStops(db: Db, routeId: string, order: readonly string[]): Promise<void> {
  const used = await db
    .selectFrom('ride')
    .select('stopName')
    .distinct()
    .where('routeId', '=', routeId)
    .where('stopName', '<>', '')
    .orderBy('stopName')
    .execute();
  const stops = [...new Set([...order, ...used.map(({ stopName }) => stopName)])];
  await db.updateTable('route').set({ stops }).where('id', '=', routeId).execute();
}

/** Moves children to their stops' new names. Two stops given one name become one. */
export async function renameStops(
  db: Db,
  routeId: string,
  newNames: ReadonlyMap<string, string>,
  today: Day,
): Promise<void> {
  const from = [...newNames.keys()];
  const renamed = sql`route_id = ${routeId} and stop_name = any(${from})`;
  const newName = sql`(${[...newNames.values()]}::text[])[array_position(${from}::text[], stop_name)]`;

  const { rows: moved } = await sql`
    delete from ride where ${renamed}
    returning student_id as student, ${newName} as stop, weekdays`.execute(db);
  await Promise.all([
    sql`
      insert into ride (student_id, route_id, stop_name, weekdays)
      select student, ${routeId}::uuid, stop, array_agg(distinct day order by day)
      from json_to_recordset(${JSON.stringify(moved)}) as moved (student uuid, stop text, weekdays smallint[]),
        unnest(weekdays) as day
      group by student, stop
      on conflict (student_id, route_id, stop_name) do update
      set weekdays = array(select distinct unnest(ride.weekdays || excluded.weekdays) order by 1)`.execute(
      db,
    ),
    sql`update day_exception set stop_name = ${newName} where ${renamed} and to_day >= ${today}`.execute(
      db,
    ),
  ]);
}
