import type { Alert } from '@pickup/core/contract/alerts';
import { SWEEP_INTERVAL } from '@pickup/core/watchdog/deadline';
import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';
import { createStore } from 'zustand/vanilla';
import { logState } from '@/log';
import { isWaiting, type LogEntry } from '@/log/entry';
import { isAnsweredHere, takenBetween } from './answered-here';

/** Time for a sweep to end an alert whose answer has arrived, and for the app to hear of that. */
const KEPT_FOR = 2 * SWEEP_INTERVAL;

const justTaken = createStore<{ entries: LogEntry[] }>(() => ({ entries: [] }));

logState.subscribe((after, before) => {
  const taken = takenBetween(before.entries, after.entries);
  if (taken.length === 0) return;
  justTaken.setState(({ entries }) => ({ entries: [...entries, ...taken] }));
  setTimeout(() => {
    justTaken.setState(({ entries }) => ({ entries: entries.slice(taken.length) }));
  }, KEPT_FOR);
});

interface Answers {
  unanswered: Alert[];
  /** An alert has been answered on this device, and the server has yet to hear. */
  isAnyUnsent: boolean;
}

/** Leaves out the alerts that this device knows to be out of date. */
export function useAnswers(alerts: readonly Alert[]): Answers {
  const unsent = useStore(
    logState,
    useShallow(({ entries }) => entries.filter(isWaiting)),
  );
  const taken = useStore(justTaken).entries;
  const open = alerts.filter((alert) => !isAnsweredHere(alert, taken));
  const unanswered = open.filter((alert) => !isAnsweredHere(alert, [...taken, ...unsent]));
  return { unanswered, isAnyUnsent: unanswered.length < open.length };
}
