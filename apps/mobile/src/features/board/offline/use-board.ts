import { getBoard, listRuns } from '@pickup/core/contract/board';
import type { Answer } from '@pickup/core/contract/endpoint';
import { HOUR, MINUTE, SECOND, seoulDay, type Day } from '@pickup/core/seoul-time';
import { useQuery } from '@tanstack/react-query';
import { useEffect, useMemo } from 'react';
import type * as z from 'zod';
import { call, isRefusal } from '@/api/client';
import { keyOf, queryClient } from '@/api/queries';
import { currentUser } from '@/session';
import { useNow } from '@/ui/use-now';
import { forgetAnswer, forgetExpiredAnswers, hasExpired, saveAnswer, savedAnswer } from './cache';
import { boardOnDay, runOnDay } from './next-day';
import { SavedBoard, SavedRuns } from './saved-shapes';

export type CrewBoard = Answer<typeof getBoard>;
type Runs = Answer<typeof listRuns>;

/** An answer about one day, of which the phone keeps a copy for when it has no signal. */
interface Source<Data> {
  name: string;
  queryKey: unknown[];
  /** Reads the copy, whichever release saved it. */
  schema: z.ZodType<Data>;
  ask: () => Promise<Data>;
  /** What a copy from an earlier day can still say. */
  onDay: (data: Data, day: Day) => Data;
}

export interface DayAnswer<Data> {
  data: Data | undefined;
  error: unknown;
  refetch: () => unknown;
  /** When `data` was fetched, if the server has failed to answer since. */
  staleSince: number | null;
  /** `data` was worked out from an earlier day's answer. */
  carriedOver: boolean;
}

const boardSource = (id: string): Source<CrewBoard> => ({
  name: `board/${id}`,
  queryKey: keyOf(getBoard, { params: { id } }),
  schema: SavedBoard,
  ask: () => call(getBoard, { params: { id } }),
  onDay: boardOnDay,
});

const runsSource: Source<Runs> = {
  name: 'runs',
  queryKey: keyOf(listRuns),
  schema: SavedRuns,
  ask: () => call(listRuns),
  onDay: ({ runs }, day) => ({
    day,
    closed: false,
    runs: runs.map((run) => runOnDay(run, day)),
  }),
};

/** The copy is a convenience, so a store that fails changes nothing else. */
const inPassing = (work: Promise<unknown>): void => void work.catch(() => undefined);

async function askAndSave<Data>({ name, ask }: Source<Data>): Promise<Data> {
  const academyId = currentUser()?.academyId;
  try {
    const answer = await ask();
    if (currentUser()?.academyId === academyId) inPassing(saveAnswer(name, answer));
    return answer;
  } catch (error) {
    if (isRefusal(error, 404)) inPassing(forgetAnswer(name));
    throw error;
  }
}

async function showSaved<Data>({ name, queryKey, schema }: Source<Data>): Promise<void> {
  const saved = await savedAnswer(name);
  const state = queryClient.getQueryState(queryKey);
  if (!saved || !state || state.data || isRefusal(state.error, 404)) return;
  queryClient.setQueryData(queryKey, schema.parse(saved.answer), { updatedAt: saved.savedAt });
}

function useDayAnswer<Data extends { day: Day }>(source: Source<Data>): DayAnswer<Data> {
  const now = useNow(MINUTE);
  const today = seoulDay(now);
  const { data, error, refetch, dataUpdatedAt, errorUpdatedAt } = useQuery({
    queryKey: source.queryKey,
    queryFn: () => askAndSave(source),
    refetchInterval: ({ state }) =>
      (state.data?.day !== today || state.errorUpdatedAt > state.dataUpdatedAt) && 5 * SECOND,
  });
  useEffect(() => inPassing(showSaved(source)), [source]);

  const usable = isRefusal(error, 404) || hasExpired(dataUpdatedAt, now) ? undefined : data;
  const carriedOver = seoulDay(dataUpdatedAt) < today;
  return {
    data: useMemo(
      () => (usable && carriedOver ? source.onDay(usable, today) : usable),
      [source, usable, carriedOver, today],
    ),
    staleSince: errorUpdatedAt > dataUpdatedAt ? dataUpdatedAt : null,
    carriedOver,
    error,
    refetch,
  };
}

export function boardQuery(routeId: string): {
  queryKey: unknown[];
  queryFn: () => Promise<CrewBoard>;
} {
  const source = boardSource(routeId);
  return { queryKey: source.queryKey, queryFn: () => askAndSave(source) };
}

export const useBoard = (routeId: string): DayAnswer<CrewBoard> =>
  useDayAnswer(useMemo(() => boardSource(routeId), [routeId]));

/** Also fetches a chaperone's boards ahead, so that one first opened in a tunnel has its numbers. */
export function useRuns(): DayAnswer<Runs> {
  const answer = useDayAnswer(runsSource);
  const runs = answer.data?.runs;
  useEffect(() => inPassing(forgetExpiredAnswers()), []);
  useEffect(() => {
    if (currentUser()?.role !== 'chaperone') return;
    for (const { route } of runs ?? []) {
      inPassing(queryClient.query({ ...boardQuery(route.id), staleTime: HOUR }));
    }
  }, [runs]);
  return answer;
}
