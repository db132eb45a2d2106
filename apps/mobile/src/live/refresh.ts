import type { Delivered } from '@pickup/core/contract/live';
import type { Notice } from '@pickup/core/contract/notice';
import { listNotices } from '@pickup/core/contract/notices';
import { withDelivery } from '@pickup/core/live/amend';
import { isOutdated, type Held, type Staleness } from '@pickup/core/live/outdated';
import { isEcho } from '@/api/echoes';
import { keyOf, queryClient } from '@/api/queries';
import { isSaving, refetchUnlessSaved } from '@/api/saves';
import type { Query } from '@/shaken/react-query';
import { hearGrowth } from './path-growth';
import { answerRefresher } from './refresh-answers';
import { refreshToday } from './refresh-today';

const refreshAnswers = answerRefresher(queryClient);

function heldBy({ queryKey, state }: Query): Held {
  const [path, input] = queryKey as [string, Held['input']];
  const isKnown = state.status === 'success' && state.fetchStatus === 'idle';
  return { path, input, answer: isKnown ? state.data : undefined };
}

function showDelivery(routeId: string, delivered: Delivered): void {
  queryClient.setQueryData<Notice[]>(
    keyOf(listNotices, { query: { routeId } }),
    (notices) => notices && withDelivery(notices, delivered),
  );
}

/** Shows what a change itself tells, and fetches whatever else it has outdated. */
export function refresh(heard: Staleness): void {
  const { routeId, delivered, path, batchId } = heard;
  if (heard.scope === 'academy' && isSaving()) {
    refetchUnlessSaved(() => refreshAnswers({}));
    // A screen that is still loading is not fetched again after the save, so it is done now.
    refreshAnswers({ predicate: ({ state }) => state.data === undefined });
    return;
  }
  if (path) hearGrowth(path);
  if (routeId && delivered) showDelivery(routeId, delivered);
  refreshToday(heard);
  const change = { ...heard, isOwn: isEcho(batchId) };
  refreshAnswers({ predicate: (query) => isOutdated(heldBy(query), change) });
}
