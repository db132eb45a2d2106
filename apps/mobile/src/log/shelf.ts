import type { User } from '@pickup/core/contract/user';
import * as z from 'zod';
import { hasExpired } from '@/offline/copies';
import { academyStore, logStore } from '@/session';
import { LogEntry } from './entry';
import { FirstSends } from './first-sends';
import { isAmong, type Shelf } from './journal';

const Stored = z.object({ academyId: z.string().nullable(), entries: z.array(LogEntry) });

const isCurrent = ({ madeAt }: LogEntry): boolean => !hasExpired(madeAt, Date.now());

export const shelfOf = ({ id, academyId }: User): Shelf => ({
  async read() {
    const stored = Stored.safeParse(await logStore.get(id)).data;
    const entries = stored?.academyId === academyId ? stored.entries : [];
    const first = FirstSends.safeParse(await academyStore.get('sends')).data ?? [];
    return [...first.filter((it) => !isAmong(entries)(it)), ...entries].filter(isCurrent);
  },
  async write(entries) {
    await (entries.length > 0 ? logStore.set(id, { academyId, entries }) : logStore.remove(id));
    await academyStore.remove('sends');
  },
});

/** For the logs of people who have not signed in again. */
export async function forgetExpiredLogs(): Promise<void> {
  for (const name of await logStore.names()) {
    const stored = Stored.safeParse(await logStore.get(name)).data;
    if (!stored?.entries.some(isCurrent)) await logStore.remove(name);
  }
}
