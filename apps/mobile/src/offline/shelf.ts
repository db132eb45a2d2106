// Each copy is stored under a name of its own, so that a tap rewrites one board and no more.
// TanStack Query's persisters keep only queries, and most boards come without one of their own.
import { Vehicle } from '@pickup/core/contract/academy';
import { DayBoards } from '@pickup/core/contract/board';
import * as z from '@pickup/core/shaken/zod';
import { academyStore } from '@/session';
import { hasExpired, NO_COPIES, withBoards, type Copies, type Copy } from './copies';
import { SavedBoard, SavedRuns } from './saved-shapes';

export type CopyName = Exclude<keyof Copies, 'boards'> | `board/${string}`;

const PREFIX = 'answer/';
const Saved = z.object({ savedAt: z.number(), answer: z.unknown() });
const SHAPES: Record<string, z.ZodType | undefined> = {
  runs: SavedRuns,
  tomorrow: DayBoards,
  vehicles: z.array(Vehicle),
};

// The server can give each of them again, so a store that fails changes nothing else.
export const saveCopy = (name: CopyName, copy: Copy<unknown>): void =>
  void Promise.allSettled([academyStore.set(PREFIX + name, copy)]);

export const removeCopy = (name: CopyName): void =>
  void Promise.allSettled([academyStore.remove(PREFIX + name)]);

function withSaved(copies: Copies, saved: Copy<unknown> & { name: string }): Copies {
  const { name, savedAt } = saved;
  if (name.startsWith('board/')) {
    const board = SavedBoard.safeParse(saved.answer).data;
    return board ? withBoards(copies, [board], savedAt) : copies;
  }
  const answer = SHAPES[name]?.safeParse(saved.answer).data;
  return answer ? { ...copies, [name]: { savedAt, answer } } : copies;
}

/** Reads them in the order in which they came, and deletes those that have expired. */
export async function loadCopies(): Promise<Copies> {
  const saved = [];
  for (const key of (await academyStore.names()).filter((it) => it.startsWith(PREFIX))) {
    const copy = Saved.safeParse(await academyStore.get(key)).data;
    if (!copy || hasExpired(copy.savedAt, Date.now())) await academyStore.remove(key);
    else saved.push({ ...copy, name: key.slice(PREFIX.length) });
  }
  return saved.sort((a, b) => a.savedAt - b.savedAt).reduce(withSaved, NO_COPIES);
}
