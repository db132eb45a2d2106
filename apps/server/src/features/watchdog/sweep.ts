import { sql } from 'kysely';
import pLimit from 'p-limit';
import { afterCommit } from '../../db/database.ts';
import type { Services } from '../../services.ts';
import { academiesToTell, tellPeople } from './incidents/climb.ts';
import { lockWatchdog } from './lock.ts';
import { runLookout } from './run-lookout.ts';
import { takeStep } from './take-step.ts';
import { tripLookout } from './trip-lookout.ts';
import { judgeRuns, type RunKey } from './watched-runs.ts';
import { judgeTrips } from './watched-trips.ts';

/** Few enough to leave most of the connection pool to sends. */
const ACADEMIES_AT_ONCE = 3;
/** A locked academy gives up its place after this long, and is tried again by the next sweep. */
const LOCK_TIMEOUT = '2s';

interface Lookouts {
  tripsDue: ReturnType<typeof tripLookout>;
  runsDue: ReturnType<typeof runLookout>;
}

const lookoutsOf = new WeakMap<Services, Lookouts>();

/**
 * Looks over every academy's vans and runs, then attends to the few that need something.
 * If an academy's alerts cannot be stored, it fails once it has stored all the others'.
 */
export async function sweep(services: Services): Promise<void> {
  const lookouts = lookoutsOf.get(services) ?? {
    tripsDue: tripLookout(services),
    runsDue: runLookout(services),
  };
  lookoutsOf.set(services, lookouts);

  const now = services.now();
  const [trips, runs, toTell] = await Promise.all([
    lookouts.tripsDue(now),
    lookouts.runsDue(now),
    academiesToTell(services.database.acrossAcademies, now),
  ]);
  const tripsOf = Map.groupBy(trips, ({ academyId }) => academyId);
  const runsOf = Map.groupBy(runs, ({ academyId }) => academyId);
  const academyIds = new Set([...tripsOf.keys(), ...toTell, ...runsOf.keys()]);
  let failures = 0;

  await pLimit(ACADEMIES_AT_ONCE).map(academyIds, async (academyId) => {
    const tripIds = tripsOf.get(academyId)?.map(({ id }) => id) ?? [];
    try {
      await attend(services, academyId, tripIds, runsOf.get(academyId));
    } catch (err) {
      failures += 1;
      services.log.error({ err, academyId }, 'could not update alerts');
    }
  });
  if (failures > 0) throw new Error(`The alerts of ${failures} academies were not stored`);
}

/**
 * Judges the trips and runs again under a lock, so that of two overlapping sweeps only one acts.
 * Alerts change and their messages are queued in one transaction, so neither happens alone.
 */
export function attend(
  services: Services,
  academyId: string,
  tripIds: readonly string[],
  runs: readonly RunKey[] = [],
): Promise<void> {
  return services.database.withAcademy(academyId, async (db) => {
    await sql`select set_config('lock_timeout', ${LOCK_TIMEOUT}, true)`.execute(db);
    await lockWatchdog(db, academyId);
    const now = services.now();
    const verdicts = await Promise.all([
      judgeTrips(db, services, tripIds, now),
      judgeRuns(db, runs, now),
    ]);
    for (const { subject, steps } of verdicts.flat()) {
      for (const step of steps) await takeStep(db, subject, step, now);
      afterCommit(db, () => services.changes.announce({ academyId, routeId: subject.routeId }));
    }
    await tellPeople({ db, services, academyId, now });
  });
}
