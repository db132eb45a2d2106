import { DAY } from '@pickup/core/seoul-time';
import * as z from 'zod';
import { academyStore } from '@/session';

const PREFIX = 'answer/';
const Entry = z.object({ savedAt: z.number(), answer: z.unknown() });

/** A phone that never reconnects cannot be told to forget children, so it forgets by itself. */
export const hasExpired = (savedAt: number, now: number): boolean => now - savedAt > 3 * DAY;

export const saveAnswer = (name: string, answer: unknown): Promise<void> =>
  academyStore.set(PREFIX + name, { savedAt: Date.now(), answer });

export const forgetAnswer = (name: string): Promise<void> => academyStore.remove(PREFIX + name);

export async function savedAnswer(name: string): Promise<z.infer<typeof Entry> | null> {
  const entry = Entry.safeParse(await academyStore.get(PREFIX + name)).data;
  if (entry && !hasExpired(entry.savedAt, Date.now())) return entry;
  if (entry) await forgetAnswer(name);
  return null;
}

export async function forgetExpiredAnswers(): Promise<void> {
  for (const name of await academyStore.names()) {
    if (name.startsWith(PREFIX)) await savedAnswer(name.slice(PREFIX.length));
  }
}
