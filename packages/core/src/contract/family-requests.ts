import * as z from '../shaken/zod.ts';
import { endpoint } from './endpoint.ts';
import { ById, Day, Id, line, Name } from './fields.ts';

/** A guardian's wish for another stop or class on one day. */
export const FamilyRequest = z.object({
  id: Id,
  studentId: Id,
  day: Day,
  /** One of these two is set. */
  routeId: Id.nullable(),
  classId: Id.nullable(),
  /** Of the stop or the class. */
  name: z.string(),
  note: z.string(),
  state: z.enum(['waiting', 'accepted', 'refused']),
});
export type FamilyRequest = z.infer<typeof FamilyRequest>;

const about = { day: Day, note: line(100).default('') };

export const NewFamilyRequest = z.discriminatedUnion('kind', [
  z.object({ ...about, kind: z.literal('stop'), routeId: Id, stopName: Name }),
  z.object({ ...about, kind: z.literal('class'), classId: Id }),
]);
export type NewFamilyRequest = z.output<typeof NewFamilyRequest>;

export const WaitingRequest = FamilyRequest.extend({
  studentName: z.string(),
  guardianName: z.string(),
  routeName: z.string().nullable(),
  /** The route does not visit a stop of that name. */
  offRoute: z.boolean(),
});
export type WaitingRequest = z.infer<typeof WaitingRequest>;

export const makeRequest = endpoint({
  method: 'POST',
  path: '/family/students/:id/requests',
  access: 'guardian',
  summary: 'Ask for another stop or class on one day. It replaces a like request that still waits',
  params: ById,
  body: NewFamilyRequest,
  response: FamilyRequest,
});

export const takeBackRequest = endpoint({
  method: 'DELETE',
  path: '/family/students/:id/requests/:requestId',
  access: 'guardian',
  summary: 'Take back a request that has not been answered',
  params: ById.extend({ requestId: Id }),
});

export const listWaitingRequests = endpoint({
  method: 'GET',
  path: '/family-requests',
  access: 'admin',
  summary: 'Guardians’ unanswered requests for today or later, soonest first',
  response: z.array(WaitingRequest),
});

export const answerRequest = endpoint({
  method: 'POST',
  path: '/family-requests/:id/answer',
  access: 'admin',
  summary: 'Accept a request, which changes the plan, or refuse it. The guardians are told',
  params: ById,
  body: z.object({ accepted: z.boolean() }),
});
