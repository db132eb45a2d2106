import { nextSteps } from '@pickup/core/watchdog/steps';
import { sql } from 'kysely';
import pLimit from 'p-limit';
import { afterCommit } from '../../db/database.ts';
import type { Services } from '../../services.ts';
import { takeStep } from './take-step.ts';
import { loadWatchedTrips } from './watched-trips.ts';

/** Few enough to leave most of the connection pool to sends. */
const ACADEMIES_AT_ONCE = 3;
/** A locked academy gives up its place after this long, and is tried again by the next sweep. */
const LOCK_TIMEOUT = '2s';

/**
 * Looks over every academy's vans in one read, then attends to the few that need something.
 * If an academy's alerts cannot be stored, it fails once it has stored all the others'.
 */
export async function sweep(services: Services): Promise<void> {
  const now = services.now();
  const trips = await loadWatchedTrips(services.database.acrossAcademies, services, now);
  let failures = 0;

  await pLimit(ACADEMIES_AT_ONCE).map(
    Map.groupBy(trips, ({ academyId }) => academyId),
    async ([academyId, own]) => {
      try {
        const due = own.filter((trip) => nextSteps(trip, now).length > 0).map(({ id }) => id);
        if (due.length > 0) await attend(services, academyId, due);
      } catch (err) {
        failures += 1;
        services.log.error({ err, academyId }, 'could not update alerts');
      }
    },
  );
  if (failures > 0) throw new Error(`The alerts of ${failures} academies were not stored`);
}

/** Reads the trips again under a lock, so that of two overlapping sweeps only one acts. */
export function attend(services: Services, academyId: string, tripIds: string[]): Promise<void> {
  return services.database.withAcademy(academyId, async (db) => {
    await sql`select set_config('lock_timeout', ${LOCK_TIMEOUT}, true)`.execute(db);
    await sql`select pg_advisory_xact_lock(hashtext('watchdog'), hashtext(${academyId}))`.execute(
      db,
    );
    const now = services.now();
    for (const trip of await loadWatchedTrips(db, services, now, tripIds)) {
      for (const step of nextSteps(trip, now)) await takeStep({ db, services, trip, now }, step);
      afterCommit(db, () => services.changes.announce({ academyId, routeId: trip.routeId }));
    }
  });
}
