import type { QueryClient, QueryFilters, QueryKey, QueryState } from '@/shaken/react-query';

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

type Amend = <Data>(
  queryKey: QueryKey,
  amend: (shown: Data) => Promise<Data | undefined>,
) => Promise<void>;

/**
 * Returns the way to bring an answer on screen up to date from a smaller one. It is fetched whole
 * instead if that fails or gives nothing, or if another fetch overlaps it, since either may be newer.
 */
export function answerAmender(client: QueryClient): Amend {
  const refresh = answerRefresher(client);
  return async <Data>(queryKey: QueryKey, amend: (shown: Data) => Promise<Data | undefined>) => {
    const settled = (): QueryState<Data> | undefined =>
      client.getQueryCache().find<Data>({ queryKey, type: 'active', fetchStatus: 'idle' })?.state;
    const before = settled();
    const shown = before?.status === 'success' ? before.data : undefined;
    const amended = shown && (await amend(shown).catch(() => undefined));
    if (amended && settled() === before) client.setQueryData(queryKey, amended);
    else refresh({ queryKey });
  };
}
