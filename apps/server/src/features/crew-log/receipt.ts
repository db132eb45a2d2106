import type { Receipt } from '@pickup/core/contract/crew-log';
import type { Notice } from '@pickup/core/contract/notice';
import { seoulDay } from '@pickup/core/seoul-time';
import { sql } from 'kysely';
import { loadCrewBoards, selectTrips, type Act } from '../runs/index.ts';
import type { KeptOutcome } from './outcomes.ts';
import { isRecentTrip } from './references.ts';

/** All that the phone would otherwise have to fetch. */
export async function receiptFor(
  { db, caller, now }: Act,
  outcomes: KeptOutcome[],
  notices: Notice[],
): Promise<Receipt> {
  const routeIds = [...new Set(outcomes.flatMap(({ routeId }) => routeId ?? []))];
  const [boards, trips] = await Promise.all([
    loadCrewBoards(db, caller, routeIds, seoulDay(now), now),
    selectTrips(db)
      .where(isRecentTrip(routeIds, now))
      .where(sql<boolean>`started_by = any(${outcomes.map(({ localId }) => localId)})`)
      .where('chaperoneId', '=', caller.id)
      .execute(),
  ]);
  return { outcomes, boards, trips, notices };
}
