import type { RunChange } from '@pickup/core/contract/announcements';
import type { Day } from '@pickup/core/seoul-time';
import type { Updateable } from 'kysely';
import type { Db } from '../../db/database.ts';
import type { Tables } from '../../db/tables.ts';

type Fields = Pick<
  Updateable<Tables['runException']>,
  'cancelled' | 'delayMinutes' | 'vehicleId' | 'announcedVehicleId'
>;

/** The van that each run's families were told of, by route. */
export async function loadAnnouncedVans(db: Db, day: Day): Promise<Map<string, string | null>> {
  const rows = await db.selectFrom('runException').selectAll().where('day', '=', day).execute();
  return new Map(rows.map((row) => [row.routeId, row.announcedVehicleId]));
}

async function setOnRuns(
  db: Db,
  routeIds: readonly string[],
  day: Day,
  fields: Fields,
): Promise<void> {
  await db
    .insertInto('runException')
    .values(routeIds.map((routeId) => ({ ...fields, routeId, day })))
    .onConflict((it) => it.columns(['academyId', 'day', 'routeId']).doUpdateSet(fields))
    .execute();
}

/** Has another vehicle make these routes' runs on one day, and tells nobody. */
export const changeVehicleOfRuns = (
  db: Db,
  routeIds: readonly string[],
  day: Day,
  vehicleId: string,
): Promise<void> => setOnRuns(db, routeIds, day, { vehicleId });

function fieldsOf(change: RunChange): Fields {
  switch (change.kind) {
    case 'delay':
      return { delayMinutes: change.minutes };
    case 'cancellation':
      // Families are told that a run which is on again keeps its usual time.
      return { cancelled: change.cancelled, delayMinutes: 0 };
    case 'van_change':
      return { vehicleId: change.vehicleId, announcedVehicleId: change.vehicleId };
  }
}

/** For a change that the runs' families are being told of. */
export const changeRuns = (
  db: Db,
  routeIds: readonly string[],
  day: Day,
  change: RunChange,
): Promise<void> => setOnRuns(db, routeIds, day, fieldsOf(change));
