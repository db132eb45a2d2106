import type { Board } from '@pickup/core/contract/board';
import { RECHECK_INTERVAL, type PathGrowth } from '@pickup/core/contract/live';
import { millisOf, seoulDay } from '@pickup/core/seoul-time';
import { LRUCache } from 'lru-cache';
import type { Change, Changes } from './changes.ts';

/**
 * Today's boards of these routes, as of the last change that this process has heard of. They are for
 * showing vans on the road, and nothing is decided by them. Call it outside any transaction.
 */
export type RecentBoards = (academyId: string, routeIds: readonly string[]) => Promise<Board[]>;

export type LoadBoards = (academyId: string, routeIds: string[], now: Date) => Promise<Board[]>;

interface Kept {
  academyId: string;
  askedAt: Date;
  /** Kept from before it is read, so that a change which comes meanwhile removes it. */
  board: Promise<Board | undefined>;
  growth?: PathGrowth;
}

/** Half of a board's size, and of no use to an onlooker. */
const withoutContacts = (board: Board): Board => ({
  ...board,
  students: board.students.map((rider) => ({ ...rider, guardians: [], rides: [] })),
});

function withGrowth(board: Board, growth: PathGrowth | undefined): Board {
  const { trip } = board;
  if (!trip || trip.id !== growth?.tripId || growth.pointCount <= trip.pointCount) return board;
  const { pointCount, lastPointAt } = growth;
  const grown = { ...trip, recorded: true, pointCount, lastPointAt };
  const activeTrips = board.van.activeTrips.map((it) => (it.id === trip.id ? grown : it));
  return { ...board, trip: grown, van: { ...board.van, activeTrips } };
}

/** Today and guardians' streams share one reading of each run on the road. */
export function recentBoardsOn(
  changes: Pick<Changes, 'onAny'>,
  now: () => Date,
  load: LoadBoards,
): RecentBoards {
  const byRoute = new LRUCache<string, Kept>({ ttl: RECHECK_INTERVAL, ttlAutopurge: true });
  const keyOf = (academyId: string, routeId: string): string => `${academyId} ${routeId}`;

  function hear({ academyId, routeId, path, kind, rightsOnly }: Change): void {
    if (rightsOnly || kind === 'delivery') return;
    if (!routeId) {
      const own = [...byRoute.entries()].filter(([, kept]) => kept.academyId === academyId);
      for (const [key] of own) byRoute.delete(key);
      return;
    }
    const kept = byRoute.get(keyOf(academyId, routeId));
    if (!path) byRoute.delete(keyOf(academyId, routeId));
    else if (kept && path.lastPointAt >= (kept.growth?.lastPointAt ?? '')) kept.growth = path;
  }
  changes.onAny(hear);

  function keep(key: string, kept: Kept): void {
    const drop = (): unknown => byRoute.peek(key) === kept && byRoute.delete(key);
    byRoute.set(key, kept);
    kept.board.then((board) => board?.trip?.state === 'active' || drop(), drop);
  }

  return async (academyId, routeIds) => {
    const askedAt = now();
    const isFresh = (kept: Kept | undefined): boolean =>
      kept !== undefined &&
      seoulDay(kept.askedAt) === seoulDay(askedAt) &&
      Math.abs(millisOf(askedAt) - millisOf(kept.askedAt)) < RECHECK_INTERVAL;

    const wanted = new Map(routeIds.map((id) => [id, byRoute.get(keyOf(academyId, id))]));
    const missingIds = [...wanted.keys()].filter((id) => !isFresh(wanted.get(id)));
    if (missingIds.length > 0) {
      const loading = load(academyId, missingIds, askedAt).then((it) => it.map(withoutContacts));
      for (const id of missingIds) {
        const board = loading.then((boards) => boards.find(({ route }) => route.id === id));
        const kept = { academyId, askedAt, board };
        wanted.set(id, kept);
        keep(keyOf(academyId, id), kept);
      }
    }

    const boards = Array.from(wanted.values(), async (kept) => {
      const board = await kept?.board;
      return board ? [withGrowth(board, kept?.growth)] : [];
    });
    return (await Promise.all(boards)).flat();
  };
}
