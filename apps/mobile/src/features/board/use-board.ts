import type { CrewBoard } from '@pickup/core/contract/board';
import { routeOf } from '@pickup/core/contract/crew-log';
import { catchUpRuns } from '@pickup/core/runs/foresee/catch-up';
import { MINUTE, SECOND } from '@pickup/core/seoul-time';
import { useMemo } from 'react';
import { logState } from '@/log';
import type { LogEntry } from '@/log/entry';
import { layOver } from '@/log/lay-over';
import { boardQuery, copies, runsQuery, type CopyQuery } from '@/offline';
import { boardsOn, isOfRoute, runsOn, type Copies, type Copy, type Runs } from '@/offline/copies';
import { useUser } from '@/session';
import { useQuery } from '@/shaken/react-query';
import { useNow } from '@/ui/use-now';
import { useDeferredStore } from './use-deferred-store';

interface Known {
  kept: Copies;
  entries: readonly LogEntry[];
  /** Today's boards as the server last gave them. */
  confirmed: readonly CrewBoard[];
  /** The same, with the entries laid over them. */
  boards: readonly CrewBoard[];
  now: number;
}

export function useKnown(): Known {
  const user = useUser();
  const now = useNow(MINUTE);
  const kept = useDeferredStore(copies);
  const { entries } = useDeferredStore(logState);
  return useMemo(() => {
    const confirmed = boardsOn(kept, now);
    return { kept, entries, confirmed, boards: layOver(confirmed, entries, user), now };
  }, [entries, kept, now, user]);
}

interface Fetching {
  error: unknown;
  refetch: () => unknown;
  /** When the copy was fetched, if the server has failed to answer since. */
  staleSince: number | null;
}

function useFetching(query: CopyQuery, copy: Copy<unknown> | undefined): Fetching {
  const { error, refetch, errorUpdatedAt } = useQuery({
    ...query,
    refetchInterval: ({ state }) => state.errorUpdatedAt > state.dataUpdatedAt && 5 * SECOND,
  });
  const staleSince = copy && errorUpdatedAt > copy.savedAt ? copy.savedAt : null;
  return { error, refetch, staleSince };
}

/** One run as this phone knows it. */
export interface KnownRun {
  board: CrewBoard;
  confirmed: CrewBoard;
  entries: readonly LogEntry[];
}

export function knownRun(known: Known, routeId: string): KnownRun | undefined {
  const board = known.boards.find(isOfRoute(routeId));
  const confirmed = known.confirmed.find(isOfRoute(routeId));
  const entries = known.entries.filter(({ deed }) => routeOf(deed) === routeId);
  return board && confirmed && { board, confirmed, entries };
}

export function useBoard(routeId: string): Fetching & { run: KnownRun | undefined } {
  const known = useKnown();
  const copy = known.kept.boards.find(({ answer }) => answer.route.id === routeId);
  const run = useMemo(() => knownRun(known, routeId), [known, routeId]);
  return { ...useFetching(boardQuery(routeId), copy), run };
}

export function useRuns(): Fetching & { data: Runs | undefined } {
  const { kept, entries, boards, now } = useKnown();
  const data = useMemo(() => {
    const listed = runsOn(kept, now);
    const changed = entries.flatMap(({ deed }) => boards.filter(isOfRoute(routeOf(deed) ?? '')));
    return listed && { ...listed, runs: changed.reduce(catchUpRuns, listed.runs) };
  }, [boards, entries, kept, now]);
  return { ...useFetching(runsQuery, kept.runs ?? kept.tomorrow), data };
}
