// What the recorder must hear from the log.
import type { Board } from '@pickup/core/contract/board';
import { routeOf, type Receipt } from '@pickup/core/contract/crew-log';
import type { Recorder } from '@/recording/recorder';
import { isUnderWay, isWaiting, mayStartTrip, type LogEntry } from './entry';

export function tellOfAnswers(
  recorder: Recorder,
  { trips }: Receipt,
  answered: readonly LogEntry[],
): void {
  for (const { localId } of answered.filter(({ deed }) => mayStartTrip(deed))) {
    recorder.startAnswered(localId, trips.find(({ startedBy }) => startedBy === localId) ?? null);
  }
}

/** With no signal no server says that a trip is over, and recording must stop all the same. */
export function tellOfWaiting(
  recorder: Recorder,
  { before, after }: Record<'before' | 'after', readonly LogEntry[]>,
  knownBoards: () => readonly Board[],
): void {
  recorder.setLogWaiting(after.some(isWaiting));
  const routeIds = [...after, ...before].filter(isWaiting).map(({ deed }) => routeOf(deed));
  if (routeIds.length === 0 || after.some(isUnderWay)) return;
  for (const { route, trip } of knownBoards()) {
    if (routeIds.includes(route.id)) recorder.tripForeseen(route.id, trip?.state === 'active');
  }
}
