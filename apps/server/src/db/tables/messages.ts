import type { MessageType, NoticeStatus } from '@pickup/core/contract/notice';
import type { Outcome } from '@pickup/core/dispatcher';
import type { MessageVariables } from '@pickup/core/messages/compose';
import type { Trouble } from '@pickup/core/messages/fail-reasons';
import type { Day } from '@pickup/core/seoul-time';
import type { Generated, GeneratedAlways } from 'kysely';
import type { AcademyOwned, Instant } from './columns.ts';

export interface MessageTables {
  message: AcademyOwned & {
    id: string;
    /** The order in which messages were queued, whatever any clock said. */
    seq: GeneratedAlways<number>;
    type: MessageType;
    routeId: string | null;
    tripId: string | null;
    eventId: string | null;
    localId: string | null;
    studentId: string | null;
    guardianId: string | null;
    alertId: string | null;
    recipient: string;
    variables: MessageVariables;
    state: 'queued' | 'sent' | 'failed' | 'muted' | 'withdrawn';
    /** How it arrived; null until it has. */
    channel: Exclude<Outcome['result'], 'failed' | 'accepted'> | null;
    /** State and channel in one word, as the API and the exports show them. */
    status: GeneratedAlways<NoticeStatus>;
    failReason: string | null;
    withdrawn: Generated<boolean>;
    day: Day;
    occurredAt: Instant;
    createdBy: string | null;
    createdAt: Instant;
    updatedAt: Instant;
    /** When any worker may next take it up; null once nothing is left to do. */
    dueAt: Instant | null;
    /** It has a `dueAt`. The queue's index holds these rows alone. */
    unfinished: GeneratedAlways<boolean>;
    /** Rises whenever it changes hands. A worker's writes count only under its own turn. */
    turn: Generated<number>;
    /** Rises after each certain failure, which gives the next attempt a new reference. */
    attempt: Generated<number>;
    /** The one retry for a recipient who could not be reached is spent. */
    retried: Generated<boolean>;
    resentAt: Instant | null;
    /** Written before the gateway is called. While it is null, the message has reached nobody. */
    leftAt: Instant | null;
    /** Like `leftAt`, but a repeat moves it on. */
    calledAt: Instant | null;
    /** The gateway has said that it has this attempt. */
    accepted: Generated<boolean>;
    /** While it is unfinished, later messages about this child to this number must wait. */
    holdsLine: Generated<boolean>;
    receipt: string | null;
    /** A fault of the gateway or the account that this message met, even if it then went by SMS. */
    trouble: Trouble | null;
  };
  messageTally: AcademyOwned & {
    day: Day;
    toStaff: boolean;
    attempts: Generated<number>;
    kakao: Generated<number>;
    sms: Generated<number>;
    lms: Generated<number>;
  };
}
