import { sql } from 'kysely';
import pLimit from 'p-limit';
import { afterCommit } from '../../db/database.ts';
import type { Services } from '../../services.ts';
import { academiesToTell, tellPeople } from './incidents/climb.ts';
import { lockWatchdog } from './lock.ts';
import { runLookout, type RunGlance } from './run-lookout.ts';
import { takeStep } from './take-step.ts';
import { tripLookout, type TripLookout } from './trip-lookout.ts';
import type { TripRecord } from './trip-records.ts';
import { judgeRuns, type RunKey } from './watched-runs.ts';
import { judgeTrips } from './watched-trips.ts';

/** Few enough to leave most of the connection pool to sends. */
const ACADEMIES_AT_ONCE = 3;
/** A locked academy gives up its place after this long, and is tried again by the next sweep. */
const LOCK_TIMEOUT = '2s';

interface Lookouts {
  trips: TripLookout;
  runsDue: ReturnType<typeof runLookout>;
}

const knownLookouts = new WeakMap<Services, Lookouts>();

function lookoutsOf(services: Services): Lookouts {
  const lookouts = knownLookouts.get(services) ?? {
    trips: tripLookout(services),
    runsDue: runLookout(services),
  };
  knownLookouts.set(services, lookouts);
  return lookouts;
}

export interface Round {
  /** The academies whose alerts could not be stored. All the others' were. */
  failedIds: string[];
  /** When the next alert about a trip may fall due. */
  nextDueAt: number;
}

/** Looks over every academy's vans and runs, then attends to the few that need something. */
export async function sweep(services: Services): Promise<Round> {
  const lookouts = lookoutsOf(services);
  const now = services.now();
  const [trips, runs, toTell] = await Promise.all([
    lookouts.trips.lookOverAll(now),
    lookouts.runsDue(now),
    academiesToTell(services.database.acrossAcademies, now),
  ]);
  return attendToEach(services, trips, runs, toTell);
}

/** Raises what has fallen due since the last sweep, so that it need not wait for the next. */
export async function meetDeadlines(services: Services): Promise<Round> {
  return attendToEach(services, await lookoutsOf(services).trips.lookAtDue(services.now()));
}

async function attendToEach(
  services: Services,
  trips: TripRecord[],
  runs: RunGlance[] = [],
  toTell: string[] = [],
): Promise<Round> {
  const tripsOf = Map.groupBy(trips, ({ academyId }) => academyId);
  const runsOf = Map.groupBy(runs, ({ academyId }) => academyId);
  const academyIds = new Set([...tripsOf.keys(), ...toTell, ...runsOf.keys()]);
  const failedIds: string[] = [];

  await pLimit(ACADEMIES_AT_ONCE).map(academyIds, async (academyId) => {
    const tripIds = tripsOf.get(academyId)?.map(({ id }) => id) ?? [];
    try {
      await attend(services, academyId, tripIds, runsOf.get(academyId));
    } catch (err) {
      failedIds.push(academyId);
      services.log.error({ err, academyId }, 'could not update alerts');
    }
  });
  return { failedIds, nextDueAt: lookoutsOf(services).trips.nextDueAt() };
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
