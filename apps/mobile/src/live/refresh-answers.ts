import type { QueryClient, QueryFilters } from '@tanstack/react-query';

/**
 * Returns the way to fetch answers again. A request on its way may have been answered before the
 * change, so it is followed by one more; cancelling it instead would starve a slow connection.
 */
export function answerRefresher(client: QueryClient): (filters: QueryFilters) => void {
  const queued = new Set<string>();
  const patiently = { cancelRefetch: false };

  return (filters) => {
    for (const { queryKey, queryHash } of client.getQueryCache().findAll(filters)) {
      if (queued.has(queryHash)) continue;
      queued.add(queryHash);
      const query = { queryKey, exact: true };
      void client.refetchQueries({ ...query, fetchStatus: 'fetching' }, patiently).then(() => {
        queued.delete(queryHash);
        return client.invalidateQueries(query, patiently);
      });
    }
  };
}
