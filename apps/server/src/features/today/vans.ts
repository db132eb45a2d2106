import type { Van } from '@pickup/core/contract/today';
import { withoutSpikes } from '@pickup/core/geo';
import { millisOf, seoulDay } from '@pickup/core/seoul-time';
import { sql } from 'kysely';
import type { Staff } from '../../access/caller.ts';
import { selectRoutes } from '../../access/route-reach.ts';
import { recordLocationViews } from '../../audit/location-views.ts';
import { openPosition } from '../../crypto/position-cipher.ts';
import type { Db } from '../../db/database.ts';
import type { Services } from '../../services.ts';
import { loadBoards, loadSeats } from '../board/index.ts';
import { estimateArrivals } from '../families/index.ts';

/** The two fixes before the latest are enough to tell whether it is a spike. */
async function positionOf(
  db: Db,
  { keyring, now }: Services,
  tripId: string,
): Promise<Van['position']> {
  const rows = await db
    .selectFrom('locationPoint')
    .selectAll()
    .where('tripId', '=', tripId)
    .orderBy('recordedAt', 'desc')
    .limit(3)
    .execute();
  const fixes = rows.map((row) => ({ recordedAt: row.recordedAt, ...openPosition(keyring, row) }));
  const latest = withoutSpikes(fixes.reverse()).at(-1);
  return latest ? { ...latest, ageMs: millisOf(now()) - millisOf(latest.recordedAt) } : null;
}

export async function locateVans(db: Db, services: Services, viewer: Staff): Promise<Van[]> {
  const now = services.now();
  const today = seoulDay(now);
  const routes = await selectRoutes(db, viewer, today)
    .where(sql<boolean>`exists (select from trip where route_id = route.id and ended_at is null)`)
    .execute();
  const boards = await loadBoards(db, routes, today, loadSeats);

  const vans = await Promise.all(
    boards
      .flatMap((board) => (board.trip ? { board, trip: board.trip } : []))
      .map(async ({ board, trip: { id: tripId, routeId, routeName } }) => {
        const [position, arrivals] = await Promise.all([
          positionOf(db, services, tripId),
          estimateArrivals(db, services, board),
        ]);
        const estimates = Array.from(arrivals, ([studentId, estimate]) => ({
          studentId,
          estimate,
        }));
        return { tripId, routeId, routeName, position, estimates };
      }),
  );
  const seen = vans.filter(({ position }) => position).map(({ tripId }) => tripId);
  await recordLocationViews(db, viewer, seen, now);
  return vans;
}
