import type { Board } from '@pickup/core/contract/board';
import { copies } from '@/offline';
import { boardsOn } from '@/offline/copies';
import { currentUser } from '@/session';
import { logState } from '.';
import { isCancellable } from './entry';
import { layOver } from './lay-over';

/** Today's runs by this phone's own knowledge: the server's last word, and all that is unsent. */
export function knownBoards(): readonly Board[] {
  const user = currentUser();
  const boards = boardsOn(copies.getState(), Date.now());
  return user ? layOver(boards, logState.getState().entries, user) : [];
}

/** Long enough for a countdown to be drawn. */
const AFTER_DRAWING = 200;

/** Hears whenever `knownBoards` may have changed. Returns the way to stop. */
export function onKnownChange(listener: () => void): () => void {
  let later: ReturnType<typeof setTimeout> | undefined;
  const stopCopies = copies.subscribe(listener);
  const stopLog = logState.subscribe(({ entries }, before) => {
    const latest = entries.at(-1);
    const isNewTap = latest && isCancellable(latest) && !before.entries.includes(latest);
    clearTimeout(later);
    // Locking the phone would freeze this timer, but that also ends the countdown.
    if (isNewTap) later = setTimeout(listener, AFTER_DRAWING);
    else listener();
  });
  return () => {
    stopCopies();
    stopLog();
    clearTimeout(later);
  };
}
