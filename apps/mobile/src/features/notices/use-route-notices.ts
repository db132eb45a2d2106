import type { Notice } from '@pickup/core/contract/notice';
import { listNotices } from '@pickup/core/contract/notices';
import type { UseQueryResult } from '@tanstack/react-query';
import { useAnswer } from '@/api/queries';

/** Today's notices on a route, the oldest first. */
export const useRouteNotices = (routeId: string): UseQueryResult<Notice[]> =>
  useAnswer(listNotices, { query: { routeId } });
