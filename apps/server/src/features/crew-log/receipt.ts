import type { Receipt } from '@pickup/core/contract/crew-log';
import type { Notice } from '@pickup/core/contract/notice';
import type { Trip } from '@pickup/core/contract/trips';
import { seoulDay } from '@pickup/core/seoul-time';
import { sql } from 'kysely';
import { compiledOnce } from '../../db/compiled-once.ts';
import { loadCrewBoards, selectTrips, type Act } from '../runs/index.ts';
import type { KeptOutcome } from './outcomes.ts';
import { isRecentTrip } from './references.ts';

const readStartedTrips = compiledOnce<
  { routeIds: string[]; localIds: string[]; callerId: string; now: Date },
  Trip
>((db, { routeIds, localIds, callerId, now }) =>
  selectTrips(db)
    .where(isRecentTrip(routeIds, now))
    .where(sql<boolean>`started_by = any(${localIds})`)
    .where('chaperoneId', '=', callerId),
);

/** All that the phone would otherwise have to fetch. */
export async function receiptFor(
  { db, caller, now }: Act,
  outcomes: KeptOutcome[],
  notices: Notice[],
): Promise<Receipt> {
  const routeIds = [...new Set(outcomes.flatMap(({ routeId }) => routeId ?? []))];
  const localIds = outcomes.map(({ localId }) => localId);
  const [boards, trips] = await Promise.all([
    loadCrewBoards(db, caller, routeIds, seoulDay(now), now),
    readStartedTrips(db, { routeIds, localIds, callerId: caller.id, now }),
  ]);
  // Closing a trip accounts for the children of every run on it.
  const alsoEnded = boards
    .flatMap(({ trip }) => (trip?.endedAt ? trip.routeIds : []))
    .filter((id) => !routeIds.includes(id));
  if (alsoEnded.length > 0) {
    boards.push(...(await loadCrewBoards(db, caller, [...new Set(alsoEnded)], seoulDay(now), now)));
  }
  return { outcomes, boards, trips, notices };
}
