import type { DayException } from '../../contract/roster-entities.ts';
import { spellsFrom, type Dated } from '../calendar.ts';
import type { CounterpartFinder } from './followers.ts';

type Scope = Pick<DayException, 'fromDay' | 'toDay' | 'routeId' | 'insteadOfRouteId'>;

export interface ExceptionPart {
  scope: Scope;
  timetableId: string;
  /** That timetable lacks its route, so it changes nothing and the child's own van expects them. */
  stranded: boolean;
}

/** An exception on a route, cut where the timetable changes. Each part names the routes of its days. */
export function partsOf(
  exception: Scope & { routeId: string },
  timetables: readonly Dated[],
  counterpartOf: CounterpartFinder<{ id: string }>,
): ExceptionPart[] {
  const { routeId, insteadOfRouteId } = exception;
  return spellsFrom(timetables, exception.fromDay)
    .filter(({ fromDay }) => fromDay <= exception.toDay)
    .map(({ timetable, fromDay, toDay }) => {
      const route = counterpartOf(routeId, timetable.id);
      const usual = route && counterpartOf(insteadOfRouteId ?? '', timetable.id);
      const scope = {
        fromDay,
        toDay: toDay && toDay < exception.toDay ? toDay : exception.toDay,
        routeId: route?.id ?? routeId,
        insteadOfRouteId: usual?.id ?? insteadOfRouteId,
      };
      return { scope, timetableId: timetable.id, stranded: !route };
    });
}
