// The alarm that the crew's phone keeps for itself, so that it rings with no signal and no server.
import { getRunWatch, RunWatch } from '@pickup/core/contract/alerts';
import type { Board } from '@pickup/core/contract/board';
import { HOUR, SECOND } from '@pickup/core/seoul-time';
import { ownAlarmAt } from '@pickup/core/watchdog/own-alarm';
import * as z from 'zod';
import { createStore } from 'zustand/vanilla';
import { call } from '@/api/client';
import { logState } from '@/log';
import { knownBoards, onKnownChange } from '@/log/aboard';
import { ringAt } from '@/platform/alarm';
import { onFrontChange } from '@/platform/app-state';
import { academyStore, whileLinked } from '@/session';
import { textNow } from '@/text';
import { alarmText } from './text';

const RING_EVERY = 30 * SECOND;
const RINGS = 30;
/** An iPhone keeps 64 scheduled notifications at most. */
const MOST_SCHEDULED = 60;
const SHELF = 'own-alarm';

/** By route: the server's last word on its pace, and when the crew last saw its children. */
const Knowledge = z.record(z.string(), RunWatch.extend({ seenAt: z.number() }).partial());
type Knowledge = z.infer<typeof Knowledge>;

interface TimedRun {
  board: Board;
  dueAt: number;
}

/** The runs whose alarm has gone off, and is yet to be answered. */
export const overdueRuns = createStore<{ runs: TimedRun[] }>(() => ({ runs: [] }));

const ringsFrom = (dueAt: number): number[] =>
  Array.from({ length: RINGS }, (_, index) => dueAt + index * RING_EVERY);

/**
 * It watches only the trips that this person started. A colleague at home would not hear of the
 * children getting off, and would be alarmed every day. Returns the way to stop.
 */
function keepOwnAlarm(userId: string): () => void {
  let known: Knowledge = {};
  let scheduled = '';
  let stopped = false;
  let timer: ReturnType<typeof setTimeout> | undefined;
  const askedAt = new Map<string, number>();

  function learn(routeId: string, news: Knowledge[string]): void {
    known = { ...known, [routeId]: { ...known[routeId], ...news } };
    void Promise.allSettled([academyStore.set(SHELF, known)]);
  }

  function noteSightings(): void {
    for (const { deed, madeAt } of logState.getState().entries) {
      if (deed.kind !== 'sighting') continue;
      if (madeAt > (known[deed.routeId]?.seenAt ?? 0)) learn(deed.routeId, { seenAt: madeAt });
    }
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
    noteSightings();
    const now = Date.now();
    const runs = knownBoards().flatMap((board) => {
      const isOwn = board.trip?.chaperoneId === userId;
      const dueAt = isOwn ? ownAlarmAt(board, known[board.route.id]) : null;
      return dueAt === null ? [] : { board, dueAt };
    });
    for (const { board } of runs) void fetchPace(board.route.id);
    overdueRuns.setState({ runs: runs.filter(({ dueAt }) => dueAt <= now) });

    const dues = runs.map(({ dueAt }) => dueAt).sort((a, b) => a - b);
    const next = dues.find((dueAt) => dueAt > now);
    clearTimeout(timer);
    if (next) timer = setTimeout(reset, next - now);
    schedule(dues);
  }

  function schedule(dues: number[]): void {
    if (dues.join() === scheduled) return;
    scheduled = dues.join();
    const ahead = dues.flatMap(ringsFrom).filter((moment) => moment > Date.now());
    const moments = ahead.sort((a, b) => a - b).slice(0, MOST_SCHEDULED);
    ringAt(moments, textNow(alarmText).ownRing).catch(() => (scheduled = 'failed'));
  }

  async function restore(): Promise<void> {
    known = { ...Knowledge.safeParse(await academyStore.get(SHELF)).data, ...known };
  }

  void Promise.allSettled([restore()]).then(reset);
  const stops = [onKnownChange(reset), onFrontChange(reset)];
  return () => {
    stopped = true;
    stops.forEach((stop) => stop());
    clearTimeout(timer);
    overdueRuns.setState({ runs: [] });
    schedule([]);
  };
}

// Not tied to a screen: Android unmounts them all when the app is swiped away.
whileLinked((user) => keepOwnAlarm(user.id));
