import type { Board } from '@pickup/core/contract/board';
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
