import { useSyncExternalStore } from 'react';
import { onFrontChange } from '@/platform/app-state';
import { onPageClose } from '@/platform/page-close';
import { academyStore, onForget } from '@/session';
import { hasExpired } from '../offline/cache';
import { PendingSend, type SendRow } from './pending-send';
import { ports } from './ports';
import { createSendQueue, type SendQueue, type SendStorage } from './send-queue';

// A store that fails must not stop a notice.
const storage: SendStorage = {
  async load() {
    const saved = await academyStore.get('sends').catch(() => null);
    const sends = PendingSend.array().safeParse(saved).data ?? [];
    return sends.filter(({ tappedAt }) => !hasExpired(tappedAt, Date.now()));
  },
  save: (sends) => void academyStore.set('sends', sends).catch(() => undefined),
};

let queue: SendQueue | undefined;

/** The signed-in user's queue. It outlives the board, since a send does. */
export const sendQueue = (): SendQueue => (queue ??= createSendQueue(ports, storage));

onFrontChange((inFront) => {
  if (!inFront) queue?.commitNow();
});
onPageClose(() => queue?.releaseAll());
onForget(() => {
  queue?.stop();
  queue = undefined;
});

export function useSends(): readonly SendRow[] {
  const { subscribe, rows } = sendQueue();
  return useSyncExternalStore(subscribe, rows);
}
