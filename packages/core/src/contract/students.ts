import { MUTABLE_TYPES } from '../runs/taps.ts';
import * as z from '../shaken/zod.ts';
import { EVERY_DAY, inWeekOrder, shareADay } from '../timetable/weekdays.ts';
import { OnDay } from './day-span.ts';
import { endpoint } from './endpoint.ts';
import { ById, Day, Id, line, Name, StopName, TypedMobile, Weekday } from './fields.ts';
import { Direction, Student } from './roster-entities.ts';
import { Version } from './version.ts';

export const MAX_GUARDIANS = 8;
export const MAX_RIDES = 50;
export const MAX_CONSENTS_AT_ONCE = 5000;

export const Grade = line(30);

const GuardianInput = z.object({
  name: Name,
  phone: TypedMobile,
  /** Where either is left out, a known guardian keeps what they had. */
  mutedTypes: z.array(z.enum(MUTABLE_TYPES)).max(MUTABLE_TYPES.length).optional(),
  linkConsent: z.boolean().optional(),
});

const RideInput = z.object({
  routeId: Id,
  stopName: StopName.default(''),
  /** Which visit, where the route has several of that name. */
  visitId: Id.nullish(),
  /** By default the route's. */
  direction: Direction.nullish(),
  /** By default all seven, as a guess. */
  weekdays: z.array(Weekday).min(1).max(7).overwrite(inWeekOrder).optional(),
  weekdaysStated: z.boolean().optional(),
});
export type RideInput = z.output<typeof RideInput>;

/** A run sees a child once, and two rides that differ only in their weekdays are one. */
function ridesClash(a: RideInput, b: RideInput): boolean {
  const alike =
    a.stopName === b.stopName &&
    (a.visitId ?? null) === (b.visitId ?? null) &&
    (a.direction ?? null) === (b.direction ?? null);
  const sameDay = shareADay(a.weekdays ?? EVERY_DAY, b.weekdays ?? EVERY_DAY);
  return a.routeId === b.routeId && (alike || sameDay);
}

/** Faults `field` of each item that clashes with an earlier one. */
const noClash =
  <Item>(field: keyof Item, rule: string, message: string, clash: (a: Item, b: Item) => boolean) =>
  (items: Item[], context: z.RefinementCtx): void => {
    // An overlong list is refused already, and comparing all its pairs would be slow.
    for (const [index, item] of items.slice(0, MAX_RIDES).entries()) {
      if (items.slice(0, index).some((earlier) => clash(earlier, item))) {
        context.addIssue({ code: 'custom', path: [index, field], message, params: { rule } });
      }
    }
  };

export const StudentInput = z.object({
  name: Name,
  grade: Grade.default(''),
  /** Where either is left out, a known student keeps what they had. */
  note: line(100).optional(),
  handoverTo: z.array(Name).max(MAX_GUARDIANS).nullish(),
  /** A guardian is known by their phone: another number is another guardian. */
  guardians: z
    .array(GuardianInput)
    .min(1)
    .max(MAX_GUARDIANS)
    .superRefine(
      noClash('phone', 'repeated', 'repeats another guardian’s', (a, b) => a.phone === b.phone),
    ),
  rides: z
    .array(RideInput)
    .max(MAX_RIDES)
    .superRefine(
      noClash(
        'routeId',
        'overlapping',
        'is ridden twice, which needs another stop and other weekdays',
        ridesClash,
      ),
    )
    .default([]),
  day: Day.optional().describe('The day whose rides were read and edited; today by default'),
  fromDay: Day.optional().describe(
    'The day from which the change of rides holds; `day` by default. All else changes at once.',
  ),
});
export type StudentInput = z.output<typeof StudentInput>;

export const StudentChange = StudentInput.extend({ version: Version.optional() });
export type StudentChange = z.output<typeof StudentChange>;

/** With the rides that hold on one day. */
export const StudentOnDay = Student.extend({
  /** The next day on which their week changes within that day's timetable. */
  ridesChangeOn: Day.nullable(),
});
export type StudentOnDay = z.infer<typeof StudentOnDay>;

const VersionedStudent = StudentOnDay.extend({ version: Version });

export const listStudents = endpoint({
  method: 'GET',
  path: '/students',
  access: 'staff',
  summary: 'The academy’s students by name; for a chaperone, those of their routes',
  query: OnDay,
  response: z.array(VersionedStudent),
});

export const listDeletedStudents = endpoint({
  method: 'GET',
  path: '/students/deleted',
  access: 'admin',
  summary: 'Deleted students who are not yet anonymised',
  response: z.array(Student),
});

export const getStudent = endpoint({
  method: 'GET',
  path: '/students/:id',
  access: 'staff',
  summary: 'One student',
  params: ById,
  query: OnDay,
  response: VersionedStudent,
});

export const createStudent = endpoint({
  method: 'POST',
  path: '/students',
  access: 'admin',
  summary: 'Add a student with their guardians and rides',
  body: StudentInput,
  response: VersionedStudent,
});

export const updateStudent = endpoint({
  method: 'PUT',
  path: '/students/:id',
  access: 'admin',
  summary: 'Replace a student’s details, guardians and rides',
  params: ById,
  body: StudentChange,
  response: VersionedStudent,
});

export const deleteStudent = endpoint({
  method: 'DELETE',
  path: '/students/:id',
  access: 'admin',
  summary: 'Delete a student who is not aboard; their past notices stay',
  params: ById,
});

export const setLinkConsent = endpoint({
  method: 'PUT',
  path: '/guardians/link-consent',
  access: 'admin',
  summary: 'Record or withdraw guardians’ consent to the link that shows the van',
  body: z.object({
    guardianIds: z.array(Id).min(1).max(MAX_CONSENTS_AT_ONCE),
    granted: z.boolean(),
    /** Of these guardians' students, in any order. */
    versions: z.array(Version).max(MAX_CONSENTS_AT_ONCE).optional(),
  }),
  response: z.object({ changed: z.int() }),
});
