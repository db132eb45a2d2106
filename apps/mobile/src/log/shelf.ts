import type { User } from '@pickup/core/contract/user';
import * as z from '@pickup/core/shaken/zod';
import { academyStore, loadSession, logStore } from '@/session';
import { FirstSends } from './first-sends';
import { isAmong, type Shelf } from './journal';
import { readLog } from './stored-log';

const Owner = z.object({ academyId: z.string().optional() }).catch({});

const merged = <Item extends { localId: string }>(
  older: readonly Item[],
  newer: readonly Item[],
): Item[] => [...older.filter((it) => !isAmong(newer)(it)), ...newer];

export const shelfOf = ({ id, academyId }: User): Shelf => ({
  async read() {
    const stored = await logStore.get(id);
    const isOfThisAcademy = (Owner.parse(stored).academyId ?? academyId) === academyId;
    const own = readLog(isOfThisAcademy ? stored : undefined, Date.now());
    const firstSends = FirstSends.safeParse(await academyStore.get('sends')).data ?? [];
    const first = readLog({ entries: firstSends }, Date.now());
    return {
      entries: merged(first.entries, own.entries),
      losses: merged(first.losses, own.losses),
    };
  },
  async write(log) {
    const isEmpty = log.entries.length === 0 && log.losses.length === 0;
    await (isEmpty ? logStore.remove(id) : logStore.set(id, { ...log, academyId }));
    await academyStore.remove('sends');
  },
});

/** Erases the children from the old entries of people who have not signed in again. */
export async function expireOtherLogs(): Promise<void> {
  for (const userId of await logStore.names()) {
    const stored = await logStore.get(userId);
    if (userId === (await loadSession())?.user.id) continue;
    await logStore.set(userId, { ...Owner.parse(stored), ...readLog(stored, Date.now()) });
  }
}
