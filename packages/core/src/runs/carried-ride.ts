import type { Carrying } from '../contract/board.ts';
import type { RunPlan } from '../contract/plan.ts';
import type { DayException } from '../contract/roster-entities.ts';
import type { Moment } from '../seoul-time.ts';
import { findVisit } from '../timetable/visits.ts';
import { riderOf, type ChildFacts } from './rider.ts';
import { isAwaited } from './standing.ts';

type CarriedRide = Pick<DayException, 'direction' | 'visitId' | 'stopName' | 'insteadOfRouteId'>;

/**
 * The place on a run of a child whom its crew takes along: the stop of their own next ride that
 * way, unless the crew chose a visit. null if the run expects them anyway.
 */
export function carriedRide(
  child: ChildFacts,
  run: RunPlan,
  ownRuns: readonly RunPlan[],
  wish: Pick<Carrying, 'direction' | 'visitId'>,
  now: Moment,
): CarriedRide | null {
  if (riderOf(child, run, now).expectedToday && !wish.visitId) return null;

  // Carrying a child again replaces the first time, so it starts from their day without that.
  const earlier = child.exceptions.find(
    ({ carried, routeId }) => carried && routeId === run.route.id,
  );
  const uncarried = { ...child, exceptions: child.exceptions.filter((it) => it !== earlier) };
  const wanted = wish.direction ?? earlier?.direction ?? run.route.direction;
  const sameWay = ownRuns
    .map((own) => ({ routeId: own.route.id, rider: riderOf(uncarried, own, now) }))
    .filter(
      ({ rider }) =>
        (rider.expectedToday || rider.rides.length > 0) && (!wanted || rider.direction === wanted),
    );
  const replaced = sameWay.find(({ rider }) => isAwaited(rider));
  const usual = (replaced ?? sameWay[0])?.rider;
  const direction = wanted ?? usual?.direction ?? null;
  const stopName = usual?.stopName ?? '';
  const visit = findVisit(run.visits, { visitId: wish.visitId, stopName }, direction);
  return {
    direction,
    visitId: visit?.id ?? null,
    stopName: visit?.stopName ?? stopName,
    insteadOfRouteId: replaced && replaced.routeId !== run.route.id ? replaced.routeId : null,
  };
}
