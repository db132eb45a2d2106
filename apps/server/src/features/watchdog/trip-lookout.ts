import { setImmediate as nextLoopTurn } from 'node:timers/promises';
import { millisOf, MINUTE, SECOND } from '@pickup/core/seoul-time';
import { causesOfTrip } from '@pickup/core/watchdog/causes';
import { nextLookAt } from '@pickup/core/watchdog/deadline';
import type { Db } from '../../db/database.ts';
import type { Services } from '../../services.ts';
import { uncheckedTripIds } from '../runs/index.ts';
import { pack, type Packed } from './packed.ts';
import { glanceAtTrips, type Glance } from './trip-glances.ts';
import { extendPaths } from './trip-paths.ts';
import { loadLandmarks, loadPace, loadVisits } from './trip-plans.ts';
import { loadTripRecords, type TripRecord } from './trip-records.ts';
import { stepsFor, unstudied, type TripUnderWatch } from './watched-trips.ts';

/** For the rare edit that no stamp shows, such as a child's ride changed while they are aboard. */
const PLAN_KEPT_FOR = 15 * MINUTE;
/** After a restart every route must be learned again, and alerts must not wait for all of that. */
const STUDY_TIME = 3 * SECOND;

/** A few milliseconds' work, after which taps are served again. */
const TRIPS_AT_A_TIME = 50;

type Study = Partial<Pick<TripUnderWatch, 'visits' | 'pace' | 'landmarks'>>;

interface Memory {
  trip: TripUnderWatch;
  /** What has been read of its routes. That is most of its size, and seldom changes. */
  study?: Packed<Study>;
  glance?: Glance;
  plannedAt?: number;
  knowsPlaces?: boolean;
  /** When an alert may first fall due. It is dropped whenever anything is learned of the trip. */
  dueAt?: number;
}

export interface TripLookout {
  /** The trips whose alerts should change now. */
  lookOverAll: (now: Date) => Promise<TripRecord[]>;
  /** The same between two sweeps, of only those trips whose time has come. */
  lookAtDue: (now: Date) => Promise<TripRecord[]>;
  /** When the next one's time comes, as far as is known. */
  nextDueAt: () => number;
}

async function aFewAtATime<Trip>(
  trips: readonly Trip[],
  sift: (few: Trip[]) => Memory[] | Promise<Memory[]>,
): Promise<Memory[]> {
  const kept: Memory[] = [];
  for (let start = 0; start < trips.length; start += TRIPS_AT_A_TIME) {
    kept.push(...(await sift(trips.slice(start, start + TRIPS_AT_A_TIME))));
    await nextLoopTurn();
  }
  return kept;
}

/**
 * Remembers each trip from sweep to sweep, so that only what has changed is read and worked out.
 * It only points out trips: they are judged afresh before any alert changes.
 */
export function tripLookout(services: Pick<Services, 'database' | 'keyring' | 'log'>): TripLookout {
  const { acrossAcademies, withAcademy } = services.database;
  const memories = new Map<string, Memory>();

  function remember(record: TripRecord): void {
    const memory = memories.get(record.id) ?? { trip: unstudied(record) };
    const known = memory.trip;
    const isListed = (id: string): boolean =>
      memory.study?.().visits?.some(({ gettingOff }) => gettingOff.includes(id)) ?? false;
    const hasNewcomer = record.aboard.some(
      ({ id }) => !known.aboard.some((child) => child.id === id) && !isListed(id),
    );
    const plannedAt =
      hasNewcomer || known.planStamp !== record.planStamp ? undefined : memory.plannedAt;
    memories.set(record.id, {
      ...memory,
      trip: { ...known, ...record },
      plannedAt,
      dueAt: undefined,
    });
  }

  async function catchUp(glances: Glance[], now: Date): Promise<Memory[]> {
    const idsOf = (wanted: (glance: Glance) => boolean): string[] =>
      glances.filter(wanted).map(({ id }) => id);
    const changedIds = idsOf(({ id, digest }) => memories.get(id)?.glance?.digest !== digest);
    const endedIds = idsOf(({ hasEnded }) => hasEnded);
    (await loadTripRecords(acrossAcademies, changedIds)).forEach(remember);
    const unchecked = await uncheckedTripIds(acrossAcademies, endedIds, now);

    const current: Memory[] = [];
    const moved: TripUnderWatch[] = [];
    for (const glance of glances) {
      const memory = memories.get(glance.id);
      if (!memory) continue;
      const { trip } = memory;
      const hasMoved = glance.pointCount !== (memory.glance?.pointCount ?? 0) && !glance.hasEnded;
      if (hasMoved) moved.push(trip);
      if (hasMoved || trip.awaitsEmptyCheck !== unchecked.has(trip.id)) memory.dueAt = undefined;
      trip.awaitsEmptyCheck = unchecked.has(trip.id);
      memory.glance = glance;
      current.push(memory);
    }
    await extendPaths(acrossAcademies, services, moved);
    return current;
  }

  async function readPlan(db: Db, memory: Memory, now: Date): Promise<void> {
    const known = memory.study?.();
    const [visits, pace] = await Promise.all([
      loadVisits(db, memory.trip, now),
      known?.pace ?? loadPace(db, memory.trip),
    ]);
    memory.study = pack({ ...known, visits, pace });
    memory.plannedAt = millisOf(now);
  }

  async function readPlaces(db: Db, memory: Memory): Promise<void> {
    const landmarks = await loadLandmarks(db, services, memory.trip);
    memory.study = pack({ ...memory.study?.(), landmarks });
    memory.knowsPlaces = true;
  }

  /** Plans before places, and the vans that have been silent longest first. */
  async function study(current: Memory[], now: Date): Promise<void> {
    const stopAt = performance.now() + STUDY_TIME;
    const carrying = current.filter(({ trip }) => trip.aboard.length > 0);

    async function readEach(wanted: Memory[], read: typeof readPlan): Promise<void> {
      wanted.sort((a, b) => millisOf(a.trip.lastTapAt) - millisOf(b.trip.lastTapAt));
      for (const memory of wanted) {
        if (performance.now() > stopAt) return;
        const { id: tripId, academyId } = memory.trip;
        await withAcademy(academyId, (db) => read(db, memory, now)).catch((err: unknown) =>
          services.log.error({ err, tripId }, 'the watchdog could not read a plan'),
        );
        memory.dueAt = undefined;
      }
    }

    const lacksPlan = ({ plannedAt = 0 }: Memory): boolean =>
      Math.abs(millisOf(now) - plannedAt) > PLAN_KEPT_FOR;
    const lacksPlaces = ({ knowsPlaces, plannedAt, trip }: Memory): boolean =>
      !knowsPlaces && plannedAt !== undefined && trip.path.length > 0;
    await readEach(carrying.filter(lacksPlan), readPlan);
    await readEach(carrying.filter(lacksPlaces), readPlaces);
  }

  function needsAttention(memory: Memory, now: Date): boolean {
    try {
      const isQuiet = memory.trip.openAlerts.length === 0;
      if (isQuiet && (memory.dueAt ?? 0) > now.getTime()) return false;
      const trip = { ...memory.trip, ...memory.study?.() };
      const causes = causesOfTrip(trip, now.getTime());
      const ahead = causes.filter(({ dueAt }) => dueAt > now.getTime());
      memory.dueAt = nextLookAt(ahead, now.getTime());
      return isQuiet ? ahead.length < causes.length : stepsFor(trip, now).length > 0;
    } catch {
      // The sweep judges it again and reports the fault, while the other academies go ahead.
      return true;
    }
  }

  async function look(glances: Glance[], now: Date): Promise<TripRecord[]> {
    const current = await aFewAtATime(glances, (few) => catchUp(few, now));
    await study(current, now);
    const due = await aFewAtATime(current, (few) => few.filter((it) => needsAttention(it, now)));
    // If a fresh look finds nothing to do, it was this memory that was out of date.
    for (const { trip, dueAt } of due) memories.set(trip.id, { trip: unstudied(trip), dueAt });
    return due.map(({ trip }) => trip);
  }

  return {
    async lookOverAll(now) {
      const glances = await glanceAtTrips(acrossAcademies, now);
      const watched = new Set(glances.map(({ id }) => id));
      for (const id of memories.keys()) if (!watched.has(id)) memories.delete(id);
      return look(glances, now);
    },
    async lookAtDue(now) {
      const due = [...memories.values()].filter(({ dueAt = Infinity }) => dueAt <= now.getTime());
      for (const memory of due) memory.dueAt = undefined;
      const ids = due.map(({ trip }) => trip.id);
      return look(await glanceAtTrips(acrossAcademies, now, ids), now);
    },
    nextDueAt: () =>
      memories.values().reduce((next, { dueAt = Infinity }) => Math.min(next, dueAt), Infinity),
  };
}
