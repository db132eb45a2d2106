import type { Direction } from '../../contract/roster-entities.ts';
import { minutesOf } from '../../timetable/times.ts';
import type { TimetableDraft } from './draft.ts';
import { CLASS_LINKS, type ClassRecord, type RouteRecord, type VehicleRecord } from './records.ts';
import { runName } from './run-name.ts';

/** With a longer break between two classes, the van comes back before it goes out again. */
const LONGEST_LOOP_MINUTES = 40;

const OPPOSITE = { to_academy: 'from_academy', from_academy: 'to_academy' } as const;

/** The class that ends just before this one is brought, or starts just after it is taken home. */
function neighbour(
  classes: readonly ClassRecord[],
  lesson: ClassRecord,
  direction: Direction,
): ClassRecord | undefined {
  const breakTo = (other: ClassRecord): number =>
    direction === 'to_academy'
      ? minutesOf(lesson.startTime) - minutesOf(other.endTime)
      : minutesOf(other.startTime) - minutesOf(lesson.endTime);
  return classes
    .filter((other) => breakTo(other) > 0 && breakTo(other) <= LONGEST_LOOP_MINUTES)
    .sort((a, b) => breakTo(a) - breakTo(b))[0];
}

/** The route on which a van brings a class or takes it home. Between two classes it is one loop. */
export function classRun(
  draft: TimetableDraft,
  vehicle: VehicleRecord,
  lesson: ClassRecord,
  direction: Direction,
): RouteRecord {
  const { timetable } = draft;
  const link = CLASS_LINKS[direction];
  const otherLink = CLASS_LINKS[OPPOSITE[direction]];
  const known = draft.routesOf(vehicle).find((route) => route[link] === lesson.id);
  if (known) return known;

  const nearest = neighbour(timetable.classes, lesson, direction);
  const mutual = nearest && neighbour(timetable.classes, nearest, OPPOSITE[direction]) === lesson;
  const loop = {
    vehicleId: vehicle.id,
    direction: null,
    visits: [],
    bringsClassId: null,
    takesHomeClassId: null,
    [link]: lesson.id,
    [otherLink]: mutual ? nearest.id : null,
  };
  const givenToAnotherVan = draft
    .routesNamed(runName(loop, timetable))
    .find((route) => route[link] === lesson.id);
  const otherHalf = draft
    .routesOf(vehicle)
    .find((route) => mutual && route[otherLink] === nearest.id && !route[link]);
  const route = givenToAnotherVan ?? otherHalf ?? draft.addRoute(loop);
  route[link] = lesson.id;
  return route;
}
