import type { Notice } from '@pickup/core/contract/notice';
import { listNotices } from '@pickup/core/contract/notices';
import { useAnswer } from '@/api/queries';
import type { UseQueryResult } from '@/shaken/react-query';

/** Today's notices on a route, the oldest first. */
export const useRouteNotices = (routeId: string): UseQueryResult<Notice[]> =>
  useAnswer(listNotices, { query: { routeId } });
