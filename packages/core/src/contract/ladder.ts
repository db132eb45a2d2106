import * as z from '../shaken/zod.ts';
import { AlertTimes } from './alerts.ts';
import { endpoint } from './endpoint.ts';
import { ById, Id, Instant, Name, TypedMobile } from './fields.ts';
import { Acknowledgement } from './incidents.ts';
import { Version } from './version.ts';

const MAX_RUNG_MINUTES = 10;
const Minutes = z.int().min(1).max(MAX_RUNG_MINUTES);

export const LadderSettings = z.object({
  /** Minutes from the alert to messaging the crew. */
  crew: Minutes,
  /** Minutes from the alert to messaging the administrators. It is one of the alert times too. */
  escalation: AlertTimes.shape.escalation,
  /** Minutes from then to the first round of calls, and between rounds. */
  calls: Minutes,
  /** Someone who is called too, and needs no account. */
  emergencyContact: z.object({ name: Name, phone: TypedMobile }).nullable(),
});
export type LadderSettings = z.infer<typeof LadderSettings>;

const SavedLadder = LadderSettings.extend({
  version: Version,
  /** Whether this server's gateway places calls, and whether the server sends push. */
  canCall: z.boolean(),
  canPush: z.boolean(),
});
export type SavedLadder = z.infer<typeof SavedLadder>;

export const getLadder = endpoint({
  method: 'GET',
  path: '/academy/ladder',
  access: 'admin',
  summary: 'When each person is told of an alert that nobody has answered',
  response: SavedLadder,
});

export const setLadder = endpoint({
  method: 'PUT',
  path: '/academy/ladder',
  access: 'admin',
  summary: 'Change the ladder’s times and its emergency contact',
  body: LadderSettings.extend({ version: Version.optional() }),
  response: SavedLadder,
});

/** `text` goes by KakaoTalk or SMS. */
export const Medium = z.enum(['text', 'push', 'call']);
export type Medium = z.infer<typeof Medium>;

/**
 * The best that came of the tries, the best first. `answered` is a key pressed in a call. A push or a
 * call is `delivered` once the service has put it through, whether or not anyone noticed.
 */
export const ReachResult = z.enum(['answered', 'delivered', 'waiting', 'failed', 'not_needed']);
export type ReachResult = z.infer<typeof ReachResult>;

/** The tries to reach one person by one medium. */
export const Reach = z.object({
  name: z.string(),
  phone: z.string(),
  medium: Medium,
  firstAt: Instant,
  tries: z.int(),
  result: ReachResult,
});
export type Reach = z.infer<typeof Reach>;

export const IncidentRecord = z.object({
  id: Id,
  openedAt: Instant,
  closedAt: Instant.nullable(),
  reaches: z.array(Reach),
  acknowledgements: z.array(Acknowledgement),
  /** The numbers of those who acknowledged, to match them with `reaches`. */
  answeredPhones: z.array(z.string()),
});
export type IncidentRecord = z.infer<typeof IncidentRecord>;

export const listTripIncidents = endpoint({
  method: 'GET',
  path: '/trips/:id/incidents',
  access: 'admin',
  summary: 'Who was told of a trip’s alerts, how, and who said that they were checking',
  params: ById,
  response: z.array(IncidentRecord),
});

export const MAX_DRILLS_PER_DAY = 3;

export const startDrill = endpoint({
  method: 'POST',
  path: '/drills',
  access: 'admin',
  summary: 'Message, push to and call all staff and the emergency contact, labelled as a drill',
});

export const getLatestDrill = endpoint({
  method: 'GET',
  path: '/drills/latest',
  access: 'admin',
  summary: 'Whom the latest drill reached',
  response: z.object({ drill: IncidentRecord.nullable() }),
});
