// A phone with no signal has no ids for what it has made, so it gives the localId of the entry.
import { found } from '@pickup/core/api-error';
import {
  MAX_ENTRY_AGE,
  type Deed,
  type DeedOf,
  type Outcome,
} from '@pickup/core/contract/crew-log';
import { MAX_TAP_AGE, STALE_AFTER } from '@pickup/core/runs/taps';
import { addDays, seoulDay } from '@pickup/core/seoul-time';
import { sql, type RawBuilder } from 'kysely';
import type { Given } from '../../db/compiled-once.ts';
import type { Act } from '../runs/index.ts';

/** The outcomes of the caller's earlier entries, by localId. */
export type Earlier = ReadonlyMap<string, Outcome>;

/** The child whom a carrying found, or the exception that an entry recorded. */
export const idMeant = (earlier: Earlier, idOrLocalId: string): string =>
  earlier.get(idOrLocalId)?.madeId ?? idOrLocalId;

/** Every id in a deed that may be an earlier entry's localId. */
export function referencesIn(deed: Deed): string[] {
  if (deed.kind === 'exception_undone') return [deed.exceptionId];
  return 'tripId' in deed ? [deed.tripId, ...studentIdsIn(deed)] : studentIdsIn(deed);
}

/** The children whom a deed names by id or localId. */
export function studentIdsIn(deed: Deed): string[] {
  switch (deed.kind) {
    case 'tap':
    case 'closure':
      return deed.children.map(({ studentId }) => studentId);
    case 'correction':
      return [deed.studentId];
    case 'exception':
      return [deed.exception.studentId];
    case 'sighting':
      return deed.studentIds ?? [];
    default:
      return [];
  }
}

/** Whether one of these routes joined the row `trip` within the time that an entry may wait. */
export const isRecentTrip = (
  routeIds: Given<readonly string[]>,
  now: Given<Date>,
): RawBuilder<boolean> =>
  sql`trip.id = any(array(
    select trip_id from trip_run
    where route_id = any(${routeIds})
      and joined_at >= ${now}::timestamptz - ${`${MAX_ENTRY_AGE} ms`}::interval))`;

/** Where the phone thought it had begun a trip and had only joined one, the run's own is meant. */
export async function tripMeant(
  { db, now }: Act,
  { routeId, tripId }: { routeId: string; tripId: string },
  earlier: Earlier,
): Promise<string> {
  if (!earlier.has(tripId)) return tripId;
  const { rows } = await sql<{ id: string }>`
    select id from trip
    where day >= ${addDays(seoulDay(now), -1)} and (started_by = ${tripId}
      or ${isRecentTrip([routeId], now)} and started_at > ${new Date(now.getTime() - MAX_TAP_AGE)})
    order by started_by = ${tripId} desc, started_at <= ${now} desc, started_at desc
    limit 1`.execute(db);
  return found(rows[0]).id;
}

/** None if the tap skipped the child, and so left nothing to correct. */
export async function eventMeant(
  { db, now }: Act,
  { routeId, studentId, type, eventId }: DeedOf<'correction'>,
): Promise<string | undefined> {
  const isMeant = eventId
    ? sql`id = any(array(select unnest(event_ids) from send where local_id = ${eventId}) || ${eventId}::uuid)`
    : sql`occurred_at <= ${new Date(now.getTime() + STALE_AFTER)}`;
  const { rows } = await sql<{ id: string }>`
    select id from standing_event
    where student_id = ${studentId} and route_id = ${routeId} and type = ${type} and ${isMeant}
    order by seq desc limit 1`.execute(db);
  return rows[0]?.id;
}
