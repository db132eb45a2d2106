import { TODAY_INTERVAL } from '@pickup/core/live/intervals';
import {
  getToday,
  getTodayRuns,
  listVans,
  type Today,
  type TodayRuns,
  type Van,
} from '@pickup/core/contract/today';
import { outdatesRun, routesInMotion, withRuns, withVans } from '@pickup/core/live/amend';
import { gathering } from '@pickup/core/live/gather';
import type { Staleness } from '@pickup/core/live/outdated';
import { useEffect } from 'react';
import { call } from '@/api/client';
import { keyOf, queryClient } from '@/api/queries';
import { focusManager } from '@/shaken/react-query';
import { answerAmender } from './refresh-answers';

const amendAnswer = answerAmender(queryClient);

/** Fetches only the runs that have changed, with their vans, and lays them over Today. */
const refreshRunsOfToday = gathering((routeIds) => {
  let asking: Promise<TodayRuns> | undefined;
  const fetchRuns = (): Promise<TodayRuns> =>
    (asking ??= call(getTodayRuns, { query: { routeIds: routeIds.join() } }));
  return Promise.all([
    amendAnswer<Today>(keyOf(getToday), async (today) => withRuns(today, await fetchRuns())),
    amendAnswer<Van[]>(keyOf(listVans), async (vans) => withVans(vans, await fetchRuns())),
  ]);
});

export function refreshToday(change: Staleness): void {
  const shown = queryClient.getQueryState<Today>(keyOf(getToday));
  const today = shown?.fetchStatus === 'idle' ? shown.data : undefined;
  if (change.routeId && outdatesRun(today, change)) refreshRunsOfToday([change.routeId]);
}

function refreshRunsInMotion(): void {
  const today = queryClient.getQueryData<Today>(keyOf(getToday));
  if (focusManager.isFocused()) refreshRunsOfToday(today ? routesInMotion(today) : []);
}

/** Keeps Today up with the clock. */
export function useTodayClock(): void {
  useEffect(() => {
    const timer = setInterval(refreshRunsInMotion, TODAY_INTERVAL);
    return () => clearInterval(timer);
  }, []);
}
