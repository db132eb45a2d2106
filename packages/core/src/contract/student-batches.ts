import * as z from '../shaken/zod.ts';
import { DaySpan } from './day-span.ts';
import { endpoint } from './endpoint.ts';
import { NewAbsence } from './exceptions.ts';
import { ById, Id } from './fields.ts';
import { StudentInput } from './students.ts';

export const MAX_STUDENTS_AT_ONCE = 500;

/** Sorted, which is the order in which children are locked. */
const studentIds = z
  .array(Id)
  .min(1)
  .max(MAX_STUDENTS_AT_ONCE)
  .overwrite((ids) => [...new Set(ids)].sort());

export const createAbsences = endpoint({
  method: 'POST',
  path: '/students/absences',
  access: 'admin',
  summary: 'Record the same absence, from all their routes, for several students',
  body: DaySpan.safeExtend({ studentIds, note: NewAbsence.shape.note }),
});

export const transferRides = endpoint({
  method: 'POST',
  path: '/routes/:id/transfers',
  access: 'admin',
  summary: 'Move several students’ rides to another route, with their stops and weekdays',
  params: ById,
  body: StudentInput.pick({ day: true, fromDay: true }).extend({ studentIds, toRouteId: Id }),
});

export const deleteStudents = endpoint({
  method: 'POST',
  path: '/students/deletion',
  access: 'admin',
  summary: 'Delete several students, or none if one of them is aboard',
  body: z.object({ studentIds }),
});
