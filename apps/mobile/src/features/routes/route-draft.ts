import { Day, Name, Weekday } from '@pickup/core/contract/fields';
import type { Route } from '@pickup/core/contract/roster-entities';
import { NewRoute } from '@pickup/core/contract/routes';
import * as z from '@pickup/core/shaken/zod';
import { addMinutes, minutesOf } from '@pickup/core/timetable/times';
import { EVERY_DAY } from '@pickup/core/timetable/weekdays';
import { TypedTime } from '@/ui/typed-time';
import type { Form } from '@/ui/use-form';

/** null while it is not a time. */
export const timeTyped = (typed: string): string | null => TypedTime.safeParse(typed).data ?? null;

/** A visit keeps its distance from the departure when that moves. */
export function shiftTyped(typed: string, fromDeparture: string, toDeparture: string): string {
  const time = timeTyped(typed);
  return time ? addMinutes(time, minutesOf(toDeparture) - minutesOf(fromDeparture)) : typed;
}

const VisitDraft = z.object({
  id: z.string().optional(),
  stopName: Name,
  plannedTime: TypedTime,
  orderStated: z.boolean(),
  savedName: z.string().nullable(),
  savedAs: z.object({ id: z.string() }).nullable(),
});

export type TypedVisit = z.input<typeof VisitDraft>;

export const NEW_VISIT: TypedVisit = {
  stopName: '',
  plannedTime: '',
  orderStated: true,
  savedName: null,
  savedAs: null,
};

/** The same times, given out again from the earliest on; null if they are in order already. */
export function withTimesInOrder(visits: readonly TypedVisit[]): TypedVisit[] | null {
  const times = visits.flatMap(({ plannedTime }) => timeTyped(plannedTime) ?? []);
  const queue = [...times].sort();
  if (queue.every((time, index) => time === times[index])) return null;
  return visits.map((visit) =>
    timeTyped(visit.plannedTime) ? { ...visit, plannedTime: queue.shift() ?? '' } : visit,
  );
}

/**
 * A stop is renamed, and keeps what was learned of it, when all its visits are given one name that
 * is new to the route. Any other change of name sends that visit to another stop.
 */
function renamedStopsOf(
  visits: z.output<typeof VisitDraft>[],
  savedNames: string[],
): { from: string; to: string }[] {
  const kept = visits.filter(({ savedName }) => savedName !== null);
  return [...new Set(savedNames)].flatMap((from) => {
    const to = kept.find(({ savedName }) => savedName === from)?.stopName;
    if (to === undefined || savedNames.includes(to)) return [];
    const alone = kept.every((visit) => (visit.savedName === from) === (visit.stopName === to));
    return alone ? { from, to } : [];
  });
}

const WeekdayDraft = z.object({
  weekday: Weekday,
  departureTime: TypedTime,
  savedAs: z.object({ weekday: Weekday }),
});

/** A route as its form holds it. What the form does not show is not sent, and so stays. */
export const RouteDraft = NewRoute.required()
  .pick({
    name: true,
    chaperoneIds: true,
    active: true,
    direction: true,
    departureStated: true,
    vehicleId: true,
    bringsClassId: true,
    takesHomeClassId: true,
    ridersConfirmed: true,
  })
  .extend({
    fromDay: Day.nullable(),
    departureTime: TypedTime,
    /** The last whole departure time, by which the visits are timed. */
    timedFrom: z.string().nullable(),
    weekdayTimes: z.array(WeekdayDraft),
    visits: z.array(VisitDraft),
    savedNames: z.array(z.string()),
  })
  .transform((draft) => ({
    route: NewRoute.parse({
      ...draft,
      fromDay: draft.fromDay ?? undefined,
      weekdayTimes: draft.weekdayTimes.filter(({ departureTime }) => departureTime),
    }),
    renamedStops: renamedStopsOf(draft.visits, draft.savedNames),
  }));

export type RouteFormState = Form<z.input<typeof RouteDraft>, z.output<typeof RouteDraft>>;

export function draftOfRoute(route?: Route): z.input<typeof RouteDraft> {
  const { departureTime = null, weekdayTimes = [], visits = [] } = route ?? {};
  return {
    name: route?.name ?? '',
    chaperoneIds: route?.chaperoneIds ?? [],
    active: route?.active ?? true,
    direction: route?.direction ?? null,
    vehicleId: route?.vehicleId ?? null,
    bringsClassId: route?.bringsClassId ?? null,
    takesHomeClassId: route?.takesHomeClassId ?? null,
    fromDay: null,
    ridersConfirmed: route?.ridersConfirmed ?? true,
    departureTime: departureTime ?? '',
    departureStated: route?.departureStated ?? true,
    timedFrom: departureTime,
    weekdayTimes: EVERY_DAY.map((weekday) => ({
      weekday,
      departureTime: weekdayTimes.find((it) => it.weekday === weekday)?.departureTime ?? '',
      savedAs: { weekday },
    })),
    visits: visits.map(({ id, stopName, plannedTime, orderStated }) => ({
      id,
      stopName,
      plannedTime: plannedTime ?? '',
      orderStated,
      savedName: stopName,
      savedAs: { id },
    })),
    savedNames: visits.map(({ stopName }) => stopName),
  };
}
