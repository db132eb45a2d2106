import { ApiError, found } from '@pickup/core/api-error';
import type { Rider } from '@pickup/core/contract/board';
import type { RunPlan } from '@pickup/core/contract/plan';
import type { Departure, Trip } from '@pickup/core/contract/trips';
import { setOutOn, tripOfRun } from '@pickup/core/runs/board';
import { isAwaited } from '@pickup/core/runs/standing';
import { MAX_TAP_AGE } from '@pickup/core/runs/taps';
import { hasLapsed, isLeftOpen, type TripFacts } from '@pickup/core/runs/trip-rules';
import { seoulDay } from '@pickup/core/seoul-time';
import { v7 as newId } from 'uuid';
import { inOrder } from '../../../db/in-order.ts';
import type { Act } from '../act.ts';
import { loadBoards } from '../load-boards.ts';
import { lockOwnRuns } from '../locks.ts';
import { requireTrip, selectVanTrips } from './select-trips.ts';
import { endTrip, insertTrip, joinTrip } from './trip-life.ts';

interface FirstStep {
  run: RunPlan;
  /** The active trips of the run and of its van. */
  trips: readonly TripFacts[];
  /** The children who board now or, at 출발, are about to. */
  boarding: readonly Rider[];
  localId: string;
  at: Date;
}

/** The trip on which a run sets out, and the means to write what that takes. */
export function setOut(
  act: Act,
  { run, trips, boarding, localId, at }: FirstStep,
): { tripId: string; write: () => Promise<unknown> } {
  const { route, vehicleId, day } = run;
  const { trip: joined, givenUp } = setOutOn(run, trips, boarding, at);
  if (joined?.routeIds.includes(route.id)) {
    return { tripId: joined.id, write: () => Promise.resolve() };
  }

  const id = joined?.id ?? newId();
  const write = (): Promise<unknown> =>
    inOrder(
      ...givenUp.map((trip) => () => endTrip(act.db, trip.id, trip.lastTapAt)),
      () =>
        joined ??
        insertTrip(act, { id, routeId: route.id, vehicleId, localId, day, startedAt: at }),
      () => joinTrip(act.db, id, [route.id], at),
    );
  return { tripId: id, write };
}

/** 출발: the crew starts a trip before anyone has boarded, or says that it has left the academy. */
export async function depart(act: Act, { localId, routeId, ageMs }: Departure): Promise<Trip> {
  const { db, now } = act;
  const at = new Date(now.getTime() - Math.min(ageMs, MAX_TAP_AGE));
  const day = seoulDay(at);
  const [, first, [board], trips] = await inOrder(
    () => lockOwnRuns(act, { routeIds: [routeId] }),
    () => db.selectFrom('departure').selectAll().where('localId', '=', localId).executeTakeFirst(),
    () => loadBoards(db, [routeId], day, at),
    () => selectVanTrips(db, [routeId], day).execute(),
  );
  if (first && first.routeId !== routeId) throw new ApiError('local_id_reused');
  if (first) return requireTrip(db, first.tripId);
  if (ageMs > MAX_TAP_AGE) throw new ApiError('tap_too_old');

  const run = found(board);
  const own = tripOfRun(run, trips);
  if (own && isLeftOpen(own, at) && !hasLapsed(own, at)) throw new ApiError('trip_left_open');
  const boarding = run.students.filter(isAwaited);
  const { tripId, write } = setOut(act, { run, trips, boarding, localId, at });
  await inOrder(
    write,
    () => db.insertInto('departure').values({ localId, routeId, tripId }).execute(),
    () =>
      db
        .updateTable('trip')
        .set({ departedAt: at, departedByName: act.caller.name })
        .where('id', '=', tripId)
        .where('departedAt', 'is', null)
        .execute(),
  );
  return requireTrip(db, tripId);
}
