import { createHmac, randomBytes } from 'node:crypto';
import DataLoader from 'dataloader';
import { isHTTPError } from 'ky';
import * as z from 'zod';
import { LARGEST_BATCH, share } from '../gather.ts';
import { gatewayClient, type IsLate } from '../http.ts';
import type { Urgency } from '../pacer.ts';
import { lookUpInterval } from './rhythm.ts';
import type { SolapiSettings } from './settings.ts';

const Group = z.object({
  groupId: z.string(),
  status: z.string().nullish(),
  count: z.object({ total: z.number().nullish() }).nullish(),
});
export type Group = z.infer<typeof Group>;

const Added = z.object({
  messageId: z.string().nullish(),
  statusCode: z.string(),
  customFields: z.object({ reference: z.string().nullish() }).nullish(),
});
export type Added = z.infer<typeof Added>;
const AddedList = z.object({ resultList: z.array(Added) });

const AllRemoved = z.object({ errorCount: z.literal([0, '0']) });

const Flag = z.union([z.boolean(), z.number()]).nullish();

const Report = z.object({
  status: z.string().nullish(),
  statusCode: z.string().nullish(),
  type: z.string().nullish(),
  replacement: Flag,
  voiceReplied: Flag,
});
export type Report = z.infer<typeof Report>;

const ReportPage = z.object({
  messageList: z.record(z.string(), Report),
  nextKey: z.string().nullish(),
});

export interface SolapiApi {
  openGroup: (urgency: Urgency) => Promise<Group>;
  add: (groupId: string, messages: object[], urgency: Urgency) => Promise<Added[]>;
  /** Throws unless all of them are gone. */
  remove: (groupId: string, messageIds: string[], urgency: Urgency) => Promise<unknown>;
  sendGroup: (groupId: string, urgency: Urgency, isLate: IsLate) => Promise<Group>;
  /** SOLAPI deletes only a group that is unsent, and never sends one that is deleted. */
  deleteGroup: (groupId: string) => Promise<Group>;
  group: (groupId: string) => Promise<Group>;
  /** The ids of a group's messages. Some are missing while the listing lags. */
  listedIn: (groupId: string) => Promise<string[]>;
  /** Undefined while the listing lags. */
  report: (messageId: string) => Promise<Report | undefined>;
}

export function solapiApi(settings: SolapiSettings, now: () => Date): SolapiApi {
  const { SOLAPI_URL, SOLAPI_API_KEY, SOLAPI_API_SECRET } = settings;
  const http = gatewayClient(SOLAPI_URL, settings, () => {
    const date = now().toISOString();
    const salt = randomBytes(16).toString('hex');
    const signature = createHmac('sha256', SOLAPI_API_SECRET)
      .update(date + salt)
      .digest('hex');
    return [
      'authorization',
      `HMAC-SHA256 apiKey=${SOLAPI_API_KEY}, date=${date}, salt=${salt}, signature=${signature}`,
    ];
  });

  async function list(filter: object, limit: number): Promise<Record<string, Report>> {
    const reports: Record<string, Report> = {};
    let startKey: string | undefined;
    // No page is empty, so this bound ends a listing that would go round in circles.
    for (let pagesLeft = limit; pagesLeft > 0; pagesLeft--) {
      const searchParams = { ...filter, limit, startKey };
      const page = await http('lookup').get('messages/v4/list', { searchParams }).json(ReportPage);
      Object.assign(reports, page.messageList);
      if (!page.nextKey) break;
      startKey = page.nextKey;
    }
    return reports;
  }

  async function listReports(ids: readonly string[]): Promise<(Report | undefined)[]> {
    const listed = await list({ messageIds: JSON.stringify(ids) }, ids.length);
    return ids.map((id) => listed[id]);
  }

  const reports = new DataLoader(listReports, {
    cache: false,
    maxBatchSize: 100,
    batchScheduleFn: (list) => setTimeout(list, lookUpInterval(settings)),
  });

  return {
    // Siblings' messages go to the same number.
    openGroup: (urgency) =>
      http(urgency)
        .post('messages/v4/groups', { json: { allowDuplicates: true } })
        .json(Group),
    async add(groupId, messages, urgency) {
      const request = http(urgency).put(`${groupPath(groupId)}/messages`, { json: { messages } });
      return (await request.json(AddedList)).resultList;
    },
    remove: (groupId, messageIds, urgency) =>
      http(urgency)
        .delete(`${groupPath(groupId)}/messages`, { json: { messageIds } })
        .json(AllRemoved),
    sendGroup: (groupId, urgency, isLate) =>
      http(urgency, isLate)
        .post(`${groupPath(groupId)}/send`)
        .json(Group),
    deleteGroup: share((groupId) => http('fill').delete(groupPath(groupId)).json(Group)),
    group: share((groupId) => http('lookup').get(groupPath(groupId)).json(Group)),
    listedIn: share(async (groupId) => Object.keys(await list({ groupId }, LARGEST_BATCH))),
    report: (messageId) => reports.load(messageId),
  };
}

const groupPath = (groupId: string): string => `messages/v4/groups/${encodeURIComponent(groupId)}`;

const Refusal = z.object({ errorCode: z.string() });

/** The code with which SOLAPI itself refused a request; undefined for any other failure. */
export const refusalCode = (error: unknown): string | undefined =>
  isHTTPError(error) && error.response.status < 500
    ? Refusal.safeParse(error.data).data?.errorCode
    : undefined;
