import { TROUBLES } from '../messages/fail-reasons.ts';
import * as z from '../shaken/zod.ts';
import { endpoint } from './endpoint.ts';
import { ById, Day, filter, Id, Instant } from './fields.ts';
import { MessageType, Notice, NoticeStatus } from './notice.ts';

export const listNotices = endpoint({
  method: 'GET',
  path: '/notices',
  access: 'staff',
  summary: 'Today’s notices to guardians on the caller’s routes, the oldest first',
  query: z.object({
    routeId: filter(Id),
    since: filter(Instant).describe(
      'Gives those changed since a little before then, recent days’ too, so that none is missed',
    ),
  }),
  response: z.array(Notice),
});

export const LoggedNotice = Notice.extend({
  /** Empty for a message to staff. */
  guardianName: z.string(),
  routeName: z.string(),
  /** As it was sent, but for the guardian's link and any sibling's name. */
  text: z.string(),
});
export type LoggedNotice = z.infer<typeof LoggedNotice>;

export const NOTICE_PAGE_SIZE = 50;

export const NoticeFilter = z.object({
  date: Day.optional().describe('Without it: every day for a student or for failures, else today'),
  routeId: Id.optional(),
  studentId: Id.optional(),
  type: MessageType.optional(),
  status: NoticeStatus.optional(),
  before: Id.optional().describe('The `next` of the previous page'),
});
export type NoticeFilter = z.infer<typeof NoticeFilter>;

/** Whether a filter is narrow enough to need no date. */
export const spansEveryDay = ({ studentId, status }: NoticeFilter): boolean =>
  studentId !== undefined || status === 'failed';

export const NoticePage = z.object({ notices: z.array(LoggedNotice), next: Id.nullable() });
export type NoticePage = z.infer<typeof NoticePage>;

export const getNoticeLog = endpoint({
  method: 'GET',
  path: '/notices/log',
  access: 'admin',
  summary: 'A page of the academy’s messages, the newest first',
  query: NoticeFilter,
  response: NoticePage,
});

export const resendNotice = endpoint({
  method: 'POST',
  path: '/notices/:id/resend',
  access: 'admin',
  summary: 'Send a failed notice again, to the guardian’s present number',
  params: ById,
  response: Notice,
});

export const NoticeCounts = z.object({
  /** Delivered messages in each of the last twelve months that had any, the newest first. */
  months: z.array(
    z.object({
      month: z.string(),
      kakao: z.int(),
      sms: z.int(),
      lms: z.int().describe('Texts too long for one SMS'),
      won: z.int().nullable().describe('At the operator’s present prices; null if one is not set'),
    }),
  ),
  attemptsToday: z.int(),
  dailyCap: z.int(),
});
export type NoticeCounts = z.infer<typeof NoticeCounts>;

export const getNoticeCounts = endpoint({
  method: 'GET',
  path: '/notices/counts',
  access: 'admin',
  summary: 'Delivered messages by month and channel, and how much of today’s cap is used',
  response: NoticeCounts,
});

export const GatewayState = z.object({
  trouble: z.object({ reason: z.enum(TROUBLES), lastSeenAt: Instant }).nullable(),
});
export type GatewayState = z.infer<typeof GatewayState>;

export const getGatewayState = endpoint({
  method: 'GET',
  path: '/notices/gateway',
  access: 'admin',
  summary:
    'A fault of the gateway or its account that is holding up the academy’s messages, if any',
  response: GatewayState,
});
