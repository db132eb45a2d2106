// The alarm that the crew's phone keeps for itself, so that it rings with no signal and no server.
import { getRunWatch, RunWatch } from '@pickup/core/contract/alerts';
import type { Board } from '@pickup/core/contract/board';
import type { Deed } from '@pickup/core/contract/crew-log';
import type { Point } from '@pickup/core/contract/trips';
import { HOUR, MINUTE, SECOND, seoulDay } from '@pickup/core/seoul-time';
import * as z from '@pickup/core/shaken/zod';
import { OWN_FIXES, ownAlarmAt } from '@pickup/core/watchdog/own-alarm';
import { createStore } from 'zustand/vanilla';
import { call } from '@/api/client';
import { queryClient } from '@/api/queries';
import { logState } from '@/log';
import { knownBoards, onKnownChange } from '@/log/aboard';
import { isCancellable } from '@/log/entry';
import { boardQuery } from '@/offline';
import { ringAt } from '@/platform/alarm';
import { onFrontChange } from '@/platform/app-state';
import { recorder } from '@/recording';
import { academyStore, whileLinked } from '@/session';
import { textNow } from '@/text';
import { alarmText } from './text';

const RING_EVERY = 30 * SECOND;
const RINGS = 30;
/** While the app runs, an unanswered alarm is given a new set of rings this often. */
const RENEW_EVERY = 5 * MINUTE;
/** Another phone may have tapped the children off, so the board is fetched this long before. */
const LAST_LOOK = 15 * SECOND;
/** An iPhone keeps 64 scheduled notifications at most. */
const MOST_SCHEDULED = 60;
const SHELF = 'own-alarm';

/** By route: the server's last word on its pace, and this phone's last sighting and tap. */
const Knowledge = z.record(
  z.string(),
  RunWatch.extend({ seenAt: z.number(), tappedAt: z.number() }).partial(),
);
type Knowledge = z.infer<typeof Knowledge>;

interface TimedRun {
  board: Board;
  dueAt: number;
}

/** The runs whose alarm has gone off, and is yet to be answered. */
export const overdueRuns = createStore<{ runs: TimedRun[] }>(() => ({ runs: [] }));

const ringsFrom = (start: number): number[] =>
  Array.from({ length: RINGS }, (_, index) => start + index * RING_EVERY);

/** When an alarm's present set of rings starts, or started. */
const startOfRings = (dueAt: number, now: number): number =>
  dueAt > now ? dueAt : now - ((now - dueAt) % RENEW_EVERY);

/** A no-show is left out, since the office records those too. */
function stampOf(deed: Deed): { routeId: string; name: 'seenAt' | 'tappedAt' } | null {
  if (deed.kind === 'sighting') return { routeId: deed.routeId, name: 'seenAt' };
  if (deed.kind !== 'tap' || deed.type === 'no_show') return null;
  return { routeId: deed.routeId, name: 'tappedAt' };
}

function fetchBoards(runs: readonly TimedRun[]): void {
  void Promise.allSettled(runs.map(({ board }) => queryClient.query(boardQuery(board.route.id))));
}

/**
 * It watches only the trips that this person started, or on which this phone has tapped or seen a
 * child. A colleague at home would not hear of the children getting off, and would be alarmed every
 * day. Returns the way to stop.
 */
function keepOwnAlarm(userId: string): () => void {
  let known: Knowledge = {};
  let path: Point[] = [];
  let scheduled = '';
  let stopped = false;
  let timers: ReturnType<typeof setTimeout>[] = [];
  const askedAt = new Map<string, number>();

  function learn(routeId: string, news: Knowledge[string]): void {
    known = { ...known, [routeId]: { ...known[routeId], ...news } };
    void Promise.allSettled([academyStore.set(SHELF, known)]);
  }

  function noteDeeds(): void {
    for (const entry of logState.getState().entries) {
      const stamp = stampOf(entry.deed);
      if (!stamp || isCancellable(entry)) continue;
      const { routeId, name } = stamp;
      if (entry.madeAt > (known[routeId]?.[name] ?? 0)) learn(routeId, { [name]: entry.madeAt });
    }
  }

  function notePoint(): void {
    const point = recorder.ledger().queue.at(-1)?.point;
    if (!point || point.recordedAt <= (path.at(-1)?.recordedAt ?? '')) return;
    path = [...path, point].slice(-OWN_FIXES);
    reset();
  }

  function isOwn({ route, trip, day }: Board): boolean {
    if (trip?.chaperoneId === userId) return true;
    const { tappedAt = 0, seenAt = 0 } = known[route.id] ?? {};
    return seoulDay(Math.max(tappedAt, seenAt)) >= (trip?.day ?? day);
  }

  async function fetchPace(id: string): Promise<void> {
    if (Date.now() - (askedAt.get(id) ?? 0) < HOUR) return;
    askedAt.set(id, Date.now());
    const watch = await call(getRunWatch, { params: { id } }).catch(() => null);
    if (!watch) askedAt.delete(id);
    if (!watch || stopped) return;
    learn(id, watch);
    reset();
  }

  function reset(): void {
    if (stopped) return;
    noteDeeds();
    const now = Date.now();
    const runs = knownBoards().flatMap((board) => {
      const dueAt = isOwn(board) ? ownAlarmAt(board, { ...known[board.route.id], path }) : null;
      return dueAt === null ? [] : { board, dueAt };
    });
    for (const { board } of runs) void fetchPace(board.route.id);
    overdueRuns.setState({ runs: runs.filter(({ dueAt }) => dueAt <= now) });

    const starts = runs.map(({ dueAt }) => startOfRings(dueAt, now)).sort((a, b) => a - b);
    schedule(starts);

    timers.forEach(clearTimeout);
    if (runs.length === 0) return;
    const wait = Math.min(...starts.map((at) => (at > now ? at : at + RENEW_EVERY))) - now;
    timers = [setTimeout(reset, wait)];
    if (wait > LAST_LOOK) timers.push(setTimeout(() => fetchBoards(runs), wait - LAST_LOOK));
  }

  function schedule(starts: number[]): void {
    if (starts.join() === scheduled) return;
    scheduled = starts.join();
    const ahead = starts.flatMap(ringsFrom).filter((moment) => moment > Date.now());
    const moments = ahead.sort((a, b) => a - b).slice(0, MOST_SCHEDULED);
    ringAt(moments, textNow(alarmText).ownRing).catch(() => (scheduled = 'failed'));
  }

  async function restore(): Promise<void> {
    known = { ...Knowledge.safeParse(await academyStore.get(SHELF)).data, ...known };
  }

  void Promise.allSettled([restore()]).then(reset);
  const stops = [onKnownChange(reset), onFrontChange(reset), recorder.subscribe(notePoint)];
  return () => {
    stopped = true;
    stops.forEach((stop) => stop());
    timers.forEach(clearTimeout);
    overdueRuns.setState({ runs: [] });
    schedule([]);
  };
}

// Not tied to a screen: Android unmounts them all when the app is swiped away.
whileLinked((user) => keepOwnAlarm(user.id));
