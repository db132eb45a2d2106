import * as z from '../shaken/zod.ts';
import { endpoint } from './endpoint.ts';
import { ById, Id, Instant } from './fields.ts';

// What every member of staff needs of an incident. What administrators need is in ladder.ts.

export const Acknowledgement = z.object({
  /** null for a key that was pressed in a call. */
  userId: Id.nullable(),
  name: z.string(),
  at: Instant,
});
export type Acknowledgement = z.infer<typeof Acknowledgement>;

/** How far the effort to reach a person has come. All the alerts of one van share it. */
export const IncidentState = z.object({
  id: Id,
  /** Who has said, in the last five minutes, that they are checking. The ladder waits for them. */
  checking: z.array(Acknowledgement),
  /** What is being repeated: `messages` where the gateway has no calls. `ended` at the bound. */
  repeating: z.enum(['calls', 'messages', 'ended']).nullable(),
  /** The phone that was recording the trip has gone silent. */
  vanUnreachable: z.boolean(),
});
export type IncidentState = z.infer<typeof IncidentState>;

export const acknowledgeAlert = endpoint({
  method: 'POST',
  path: '/alerts/:id/acknowledgement',
  access: 'staff',
  summary: 'Say “I am checking”: everyone sees who, and the ladder pauses for five minutes',
  params: ById,
});

export const getOpenDrill = endpoint({
  method: 'GET',
  path: '/drills/open',
  access: 'staff',
  summary: 'The drill that is waiting for the caller’s answer, if any',
  response: z.object({ drill: z.object({ id: Id, startedByName: z.string() }).nullable() }),
});

export const answerDrill = endpoint({
  method: 'POST',
  path: '/drills/open/acknowledgement',
  access: 'staff',
  summary: 'Say that the drill reached the caller',
});
