import type { Board } from '@pickup/core/contract/board';
import { isAboard } from '@pickup/core/runs/standing';
import { copies } from '@/offline';
import { boardsOn } from '@/offline/copies';
import { currentUser } from '@/session';
import { logState } from '.';
import { layOver } from './lay-over';

/** Today's runs by this phone's own knowledge: the server's last word, and all that is unsent. */
export function knownBoards(): readonly Board[] {
  const user = currentUser();
  const boards = boardsOn(copies.getState(), Date.now());
  return user ? layOver(boards, logState.getState().entries, user) : [];
}

/** Hears whenever `knownBoards` may have changed. Returns the way to stop. */
export function onKnownChange(listener: () => void): () => void {
  const stops = [copies.subscribe(listener), logState.subscribe(listener)];
  return () => stops.forEach((stop) => stop());
}

/** An administrator's device also holds the boards that they have only looked at. */
function isRiddenWith({ route, trip }: Board): boolean {
  const user = currentUser();
  if (user?.role !== 'admin' || !trip) return true;
  return trip.chaperoneId === user.id || route.chaperoneIds.includes(user.id);
}

/**
 * Gives this crew's runs that have somebody aboard, now and whenever a child gets on or off. Returns the way
 * to stop.
 */
export function watchAboard(listener: (runs: readonly Board[]) => void): () => void {
  let told: string | undefined;
  function tell(): void {
    const runs = knownBoards()
      .filter(isRiddenWith)
      .filter(({ students }) => students.some(isAboard));
    const who = runs.map(({ route, students }) => [
      route.id,
      students.filter(isAboard).map(({ id }) => id),
    ]);
    if (JSON.stringify(who) === told) return;
    told = JSON.stringify(who);
    listener(runs);
  }
  tell();
  return onKnownChange(tell);
}
