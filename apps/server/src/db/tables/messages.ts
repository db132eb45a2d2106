import type { MessageType, NoticeStatus } from '@pickup/core/contract/notice';
import type { Day } from '@pickup/core/seoul-time';
import type { AcademyOwned, Instant } from './columns.ts';

/** What a message's text is made from, as it stood when the message was queued. */
export interface MessageVariables {
  academy: string;
  student: string;
  [more: string]: string;
}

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
    recipient: string;
    variables: MessageVariables;
    status: NoticeStatus;
    failReason: string | null;
    day: Day;
    occurredAt: Instant;
    createdBy: string | null;
    createdAt: Instant;
    updatedAt: Instant;
  };
}
