import { nextSteps } from '@pickup/core/watchdog/steps';
import { sql } from 'kysely';
import pLimit from 'p-limit';
import { afterCommit } from '../../db/database.ts';
import type { Services } from '../../services.ts';
import { takeStep } from './take-step.ts';
import { loadWatchedTrips } from './watched-trips.ts';

/** Few enough to leave most of the connection pool to sends. */
const ACADEMIES_AT_ONCE = 3;

/** Looks over every academy's vans in one read, then attends to the few that need something. */
export async function sweep(services: Services): Promise<void> {
  const { database, log } = services;
  const now = services.now();
  const trips = await loadWatchedTrips(database.acrossAcademies, services, now);
  const due = trips.filter((trip) => nextSteps(trip, now).length > 0);

  await pLimit(ACADEMIES_AT_ONCE).map(
    Map.groupBy(due, ({ academyId }) => academyId),
    ([academyId, own]) =>
      attend(
        services,
        academyId,
        own.map(({ id }) => id),
      ).catch((err: unknown) => log.error({ err, academyId }, 'could not update alerts')),
  );
}

/** Reads the trips again under a lock, so that of two overlapping sweeps only one acts. */
function attend(services: Services, academyId: string, tripIds: string[]): Promise<void> {
  return services.database.withAcademy(academyId, async (db) => {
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
