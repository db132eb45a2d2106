import type { MessageType, NoticeStatus } from '@pickup/core/contract/notice';
import type { MessageVariables } from '@pickup/core/messages/compose';
import type { Trouble } from '@pickup/core/messages/fail-reasons';
import type { Day } from '@pickup/core/seoul-time';
import type { Generated } from 'kysely';
import type { AcademyOwned, Instant } from './columns.ts';

export interface MessageTables {
  message: AcademyOwned & {
    id: string;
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
    status: NoticeStatus;
    failReason: string | null;
    withdrawn: Generated<boolean>;
    day: Day;
    occurredAt: Instant;
    createdBy: string | null;
    createdAt: Instant;
    updatedAt: Instant;
    /** When any worker may next take it up; null once nothing is left to do. */
    dueAt: Instant | null;
    /** Rises whenever it changes hands. A worker's writes count only under its own turn. */
    turn: Generated<number>;
    /** Rises after each certain failure, which gives the next attempt a new reference. */
    attempt: Generated<number>;
    /** The one automatic retry is spent. */
    retried: Generated<boolean>;
    resentAt: Instant | null;
    /** Written before the gateway is called. While it is null, the message has reached nobody. */
    leftAt: Instant | null;
    receipt: string | null;
    /** A fault of the account that this message met, even if it then went by SMS. */
    trouble: Trouble | null;
  };
  messageTally: AcademyOwned & {
    day: Day;
    toStaff: boolean;
    attempts: Generated<number>;
    kakao: Generated<number>;
    sms: Generated<number>;
  };
}
