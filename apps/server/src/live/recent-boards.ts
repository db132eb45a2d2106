import type { Board } from '@pickup/core/contract/board';
import type { PathGrowth } from '@pickup/core/contract/live';
import { RECHECK_INTERVAL } from '@pickup/core/live/intervals';
import { millisOf, seoulDay } from '@pickup/core/seoul-time';
import { LRUCache } from 'lru-cache';
import type { Change, Changes } from './changes.ts';

/**
 * The runs on the road, as of the last change that this process has heard of, so that all who look
 * at one share a reading of it. No tap, message or alert is decided by them alone.
 */
export interface RecentBoards {
  /** Today's boards of these routes. Call it outside any transaction. */
  read: (academyId: string, routeIds: readonly string[]) => Promise<Board[]>;
  /** Has a batch applied and keeps the boards that it answers with, unless more changed meanwhile. */
  keepFrom: <Answer extends { boards: Board[] }>(
    batch: Batch,
    apply: () => Promise<Answer>,
  ) => Promise<Answer>;
}

interface Batch {
  academyId: string;
  batchId: string;
}

export type LoadBoards = (academyId: string, routeIds: string[], now: Date) => Promise<Board[]>;

interface Kept {
  academyId: string;
  askedAt: Date;
  /** Kept from before it is read, so that a change which comes meanwhile removes it. */
  board: Promise<Board | undefined>;
  /** The batch whose changes it already shows. */
  batchId?: string;
}

/** Half of a board's size, and of no use to an onlooker. */
const withoutContacts = (board: Board): Board => ({
  ...board,
  students: board.students.map((rider) => ({ ...rider, guardians: [], rides: [] })),
});

function withGrowth(board: Board, growth: PathGrowth | undefined): Board {
  const { trip } = board;
  if (!trip || !growth || growth.pointCount <= trip.pointCount) return board;
  const { pointCount, lastPointAt } = growth;
  const grown = { ...trip, recorded: true, pointCount, lastPointAt };
  const activeTrips = board.van.activeTrips.map((it) => (it.id === trip.id ? grown : it));
  return { ...board, trip: grown, van: { ...board.van, activeTrips } };
}

const altersBoards = ({ rightsOnly, positionOnly, kind }: Change): boolean =>
  !rightsOnly && !positionOnly && kind !== 'delivery';

const outdates = (change: Change, { academyId, batchId }: Kept | Batch): boolean =>
  change.academyId === academyId && (!batchId || change.batchId !== batchId);

const isFresh = (kept: Kept | undefined, now: Date): boolean =>
  kept !== undefined &&
  seoulDay(kept.askedAt) === seoulDay(now) &&
  Math.abs(millisOf(now) - millisOf(kept.askedAt)) < RECHECK_INTERVAL;

export function recentBoardsOn(
  changes: Pick<Changes, 'onAny' | 'onGap'>,
  now: () => Date,
  load: LoadBoards,
): RecentBoards {
  const byRoute = new LRUCache<string, Kept>({ ttl: RECHECK_INTERVAL, ttlAutopurge: true });
  /** A path's growth names only one of the routes that its trip carries. */
  const growthOfTrip = new LRUCache<string, PathGrowth>({
    ttl: RECHECK_INTERVAL,
    ttlAutopurge: true,
  });
  const keyOf = (academyId: string, routeId: string): string => `${academyId} ${routeId}`;
  /** The batches being applied, less those that another change has overtaken. */
  const applying = new Set<Batch>();

  function forget(change: Change): void {
    const keys = change.routeId ? [keyOf(change.academyId, change.routeId)] : [...byRoute.keys()];
    for (const key of keys) {
      const kept = byRoute.peek(key);
      if (kept && outdates(change, kept)) byRoute.delete(key);
    }
    for (const batch of applying) if (outdates(change, batch)) applying.delete(batch);
  }

  function forgetAll(): void {
    byRoute.clear();
    applying.clear();
  }

  function grow({ path }: Change): void {
    if (!path || path.pointCount <= (growthOfTrip.get(path.tripId)?.pointCount ?? 0)) return;
    growthOfTrip.set(path.tripId, path);
  }

  changes.onAny((change) => (altersBoards(change) ? forget(change) : grow(change)));
  changes.onGap(forgetAll);

  function keep(routeId: string, kept: Kept): Kept {
    const key = keyOf(kept.academyId, routeId);
    const drop = (): unknown => byRoute.peek(key) === kept && byRoute.delete(key);
    byRoute.set(key, kept);
    kept.board.then((board) => board?.trip?.state === 'active' || drop(), drop);
    return kept;
  }

  return {
    async read(academyId, routeIds) {
      const askedAt = now();
      const wanted = new Map(routeIds.map((id) => [id, byRoute.get(keyOf(academyId, id))]));
      const missingIds = [...wanted.keys()].filter((id) => !isFresh(wanted.get(id), askedAt));
      let loading: Promise<Board[]> | undefined;
      for (const id of missingIds) {
        loading ??= load(academyId, missingIds, askedAt).then((it) => it.map(withoutContacts));
        const board = loading.then((boards) => boards.find(({ route }) => route.id === id));
        wanted.set(id, keep(id, { academyId, askedAt, board }));
      }

      const boards = Array.from(wanted.values(), async (kept) => {
        const board = await kept?.board;
        return board ? [withGrowth(board, growthOfTrip.get(board.trip?.id ?? ''))] : [];
      });
      return (await Promise.all(boards)).flat();
    },

    async keepFrom(batch, apply) {
      const askedAt = now();
      applying.add(batch);
      try {
        const answer = await apply();
        for (const board of applying.has(batch) ? answer.boards : []) {
          if (board.day !== seoulDay(askedAt)) continue;
          keep(board.route.id, {
            ...batch,
            askedAt,
            board: Promise.resolve(withoutContacts(board)),
          });
        }
        return answer;
      } finally {
        applying.delete(batch);
      }
    },
  };
}
