import { getRunWatch } from '@pickup/core/contract/alerts';
import { pinned, type Landmark } from '@pickup/core/watchdog/landmark';
import { paceOf, type Pace } from '@pickup/core/watchdog/legs';
import { watchedVisits, type WatchedVisit } from '@pickup/core/watchdog/visits';
import { sql } from 'kysely';
import { requireRoute } from '../../access/route-reach.ts';
import type { Db } from '../../db/database.ts';
import type { Api } from '../../http/api.ts';
import { loadBoards } from '../runs/index.ts';
import { pinnedPositions } from '../timetable/index.ts';
import { learnLandmarks, loadPastTaps } from '../tracking/index.ts';
import { loadAlertTimes } from './alert-times.ts';
import type { PathOpener } from './trip-paths.ts';
import type { TripRecord } from './trip-records.ts';

/** When the class that each route brings begins. */
async function loadClassStarts(db: Db, routeIds: readonly string[]): Promise<Map<string, string>> {
  const rows = await db
    .selectFrom('route')
    .innerJoin('class', 'class.id', 'bringsClassId')
    .select(['route.id', 'startTime'])
    .where(sql<boolean>`route.id = any(${routeIds})`)
    .execute();
  return new Map(rows.map(({ id, startTime }) => [id, startTime]));
}

export async function loadVisits(
  db: Db,
  { routeIds, day }: TripRecord,
  now: Date,
): Promise<WatchedVisit[]> {
  const [boards, classStarts] = await Promise.all([
    loadBoards(db, routeIds, day, now),
    loadClassStarts(db, routeIds),
  ]);
  return boards.flatMap((board) => watchedVisits(board, classStarts.get(board.route.id)));
}

export const loadPace = async (db: Db, { routeIds }: TripRecord): Promise<Pace> =>
  paceOf(await loadPastTaps(db, routeIds));

/**
 * Where a trip's stops are pinned, or else were learned to be. Positions that will not open leave
 * the van watched by its taps.
 */
export async function loadLandmarks(
  db: Db,
  services: PathOpener,
  { id: tripId, routeIds }: TripRecord,
): Promise<Map<string, Landmark>> {
  try {
    const [landmarks, visits] = await Promise.all([
      learnLandmarks(db, services, routeIds),
      db
        .selectFrom('visit')
        .select(['id', 'stopId'])
        .where(sql<boolean>`route_id = any(${routeIds})`)
        .execute(),
    ]);
    const stopIds = visits.map(({ stopId }) => stopId);
    const pins = await pinnedPositions(db, services.keyring, stopIds);
    for (const { id, stopId } of visits) {
      const pin = pins.get(stopId);
      if (pin) landmarks.set(id, pinned(pin, landmarks.get(id)));
    }
    return landmarks;
  } catch (err) {
    services.log.error({ err, tripId }, 'the watchdog could not learn where the stops are');
    return new Map();
  }
}

export function serveRunWatch(api: Api): void {
  api.serve(getRunWatch, ({ params: { id }, caller, today, inAcademy }) =>
    inAcademy(async (db) => {
      await requireRoute(db, caller, today, id);
      const [times, classStarts, pastTaps] = await Promise.all([
        loadAlertTimes(db),
        loadClassStarts(db, [id]),
        loadPastTaps(db, [id]),
      ]);
      return { times, classStart: classStarts.get(id) ?? null, pastTaps };
    }),
  );
}
