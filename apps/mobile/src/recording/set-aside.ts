// A ledger whose owner was signed out from elsewhere waits for them, as their unsent entries do.
import type { User } from '@pickup/core/contract/user';
import * as z from '@pickup/core/shaken/zod';
import { hasExpired } from '@/offline/copies';
import { currentUser, pointStore } from '@/session';
import { Ledger } from './ledger';

const SetAside = z.object({ academyId: z.string(), savedAt: z.number(), ledger: Ledger });

async function readUnexpired(userId: string): Promise<z.infer<typeof SetAside> | undefined> {
  const kept = SetAside.safeParse(await pointStore.get(userId)).data;
  return kept && !hasExpired(kept.savedAt, Date.now()) ? kept : undefined;
}

export async function setAside({ id, academyId }: User, ledger: Ledger | null): Promise<void> {
  if (!ledger || ledger.recordings.length === 0) return;
  await pointStore.set(id, { academyId, savedAt: Date.now(), ledger });
}

/** Null if they left none at this academy, or have been signed out again meanwhile. */
export async function takeBack({ id, academyId }: User): Promise<Ledger | null> {
  const kept = await readUnexpired(id);
  if (!kept || currentUser()?.id !== id) return null;
  void Promise.allSettled([pointStore.remove(id)]);
  return kept.academyId === academyId ? kept.ledger : null;
}

/** Erases the old points of people who have not signed in again. */
export async function expireSetAside(): Promise<void> {
  for (const userId of await pointStore.names()) {
    if (!(await readUnexpired(userId))) await pointStore.remove(userId);
  }
}
