import { createHmac, randomBytes } from 'node:crypto';
import DataLoader from 'dataloader';
import { isHTTPError } from 'ky';
import * as z from 'zod';
import { gatewayClient } from '../http.ts';
import type { SolapiSettings } from './settings.ts';

const Group = z.object({ groupId: z.string() });

const Added = z.object({ messageId: z.string().nullish(), statusCode: z.string() });
const AddedList = z.object({ resultList: z.tuple([Added]) });

const Report = z.object({
  status: z.string().nullish(),
  statusCode: z.string().nullish(),
  type: z.string().nullish(),
  replacement: z.union([z.boolean(), z.number()]).nullish(),
});
export type Report = z.infer<typeof Report>;

const ReportPage = z.object({
  messageList: z.record(z.string(), Report),
  nextKey: z.string().nullish(),
});

export interface SolapiApi {
  /** Makes a group that holds this one message, unsent. */
  openGroup: (message: object) => Promise<z.infer<typeof Group> & z.infer<typeof Added>>;
  sendGroup: (groupId: string) => Promise<unknown>;
  /** Undefined while the listing lags. */
  report: (messageId: string) => Promise<Report | undefined>;
}

/** SOLAPI allows few reads, so the look-ups of one moment share a request. */
const GATHER_LOOKUPS_FOR = 20;

export function solapiApi(settings: SolapiSettings, now: () => Date): SolapiApi {
  const { SOLAPI_URL, SOLAPI_API_KEY, SOLAPI_API_SECRET, GATEWAY_TIMEOUT_MS } = settings;
  const http = gatewayClient(SOLAPI_URL, GATEWAY_TIMEOUT_MS, () => {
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

  async function listReports(ids: readonly string[]): Promise<(Report | undefined)[]> {
    const reports: Record<string, Report> = {};
    let startKey: string | undefined;
    // No page is empty, so this bound ends a listing that would go round in circles.
    for (let pagesLeft = ids.length; pagesLeft > 0; pagesLeft--) {
      const searchParams = { messageIds: JSON.stringify(ids), limit: ids.length, startKey };
      const page = await http.get('messages/v4/list', { searchParams }).json(ReportPage);
      Object.assign(reports, page.messageList);
      if (!page.nextKey) break;
      startKey = page.nextKey;
    }
    return ids.map((id) => reports[id]);
  }

  const reports = new DataLoader(listReports, {
    cache: false,
    maxBatchSize: 100,
    batchScheduleFn: (list) => setTimeout(list, GATHER_LOOKUPS_FOR),
  });

  return {
    async openGroup(message) {
      const { groupId } = await http.post('messages/v4/groups', { json: {} }).json(Group);
      const { resultList } = await http
        .put(`${groupPath(groupId)}/messages`, { json: { messages: [message] } })
        .json(AddedList);
      return { groupId, ...resultList[0] };
    },
    sendGroup: (groupId) => http.post(`${groupPath(groupId)}/send`).json(Group),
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
