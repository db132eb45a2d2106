import * as z from '../shaken/zod.ts';
import { DaySpan } from './day-span.ts';
import { endpoint } from './endpoint.ts';
import { ById, Day, Id, line, StopName } from './fields.ts';
import { DayException, Direction } from './roster-entities.ts';

const Note = line(100);

const about = { studentId: Id, note: Note.default('') };
/** null covers all of the child's routes, and so is for administrators alone. */
const RouteOrAll = Id.nullable().default(null);

export const NewAbsence = DaySpan.safeExtend({
  ...about,
  kind: z.literal('absence'),
  routeId: RouteOrAll,
});

/** Expected today, and not at the stop. The guardians are told, as by a send of this type. */
export const NewNoShow = z.object({ ...about, kind: z.literal('no_show'), routeId: Id });

export const NewOtherRide = z.object({
  ...about,
  kind: z.literal('other_ride'),
  day: Day,
  routeId: Id,
  stopName: StopName,
  visitId: Id.nullable().default(null),
  /** By default that of the ride which it replaces, or else the route's. */
  direction: Direction.nullable().default(null),
  /** The usual route, which then does not expect the child. */
  insteadOfRouteId: Id.nullable().default(null),
});

export const NewNote = DaySpan.safeExtend({
  ...about,
  kind: z.literal('note'),
  routeId: RouteOrAll,
  note: Note.min(1),
});

export const NewException = z.discriminatedUnion('kind', [
  NewAbsence,
  NewNoShow,
  NewOtherRide,
  NewNote,
]);
export type NewException = z.output<typeof NewException>;

export const listExceptions = endpoint({
  method: 'GET',
  path: '/exceptions',
  access: 'admin',
  summary: 'Exceptions that last until today or later, soonest first',
  response: z.array(DayException),
});

export const createException = endpoint({
  method: 'POST',
  path: '/exceptions',
  access: 'staff',
  summary: 'Record an absence, a no-show, another van or stop, or a note',
  body: NewException,
  response: DayException,
});

export const deleteException = endpoint({
  method: 'DELETE',
  path: '/exceptions/:id',
  access: 'staff',
  summary: 'Undo an exception; a chaperone can undo those that touch only their own routes',
  params: ById,
});
