import * as z from '@pickup/core/shaken/zod';
import { hasExpired } from '@/offline/copies';
import { LogEntry, whatOf } from './entry';

/** What is left of an entry that can no longer be sent. It names no child, so it need not expire. */
const Loss = z.object({
  localId: z.string(),
  /** Missing if the entry could not be read. */
  expired: z
    .object({
      madeAt: z.number(),
      what: z.string(),
      children: z.number(),
      mayHaveGone: z.boolean(),
    })
    .optional(),
});
export type Loss = z.infer<typeof Loss>;

export interface StoredLog {
  entries: readonly LogEntry[];
  losses: readonly Loss[];
}

// Read one by one, so that an entry that cannot be read costs no other.
const Stored = z
  .object({
    entries: z.array(LogEntry.nullable().catch(null)),
    losses: z.array(Loss).catch([]),
  })
  .catch({ entries: [null], losses: [] });

function lossOf({ localId, madeAt, deed, phase, outcome }: LogEntry): Loss {
  const named = 'children' in deed ? deed.children : [];
  const leftOut = outcome && !outcome.refusal ? outcome.skipped : named;
  const expired = {
    madeAt,
    what: whatOf(deed),
    children: leftOut.length,
    mayHaveGone: phase !== 'unsent' && phase !== 'answered',
  };
  return { localId, expired };
}

/** Takes whatever the phone's store holds. An entry that is too old or unreadable becomes a loss. */
export function readLog(stored: unknown, now: number): StoredLog {
  if (stored === undefined) return { entries: [], losses: [] };
  const log = Stored.parse(stored);
  const entries: LogEntry[] = [];
  const losses = [...log.losses];
  for (const entry of log.entries) {
    if (!entry) losses.push({ localId: `unreadable ${losses.length}` });
    else if (hasExpired(entry.madeAt, now)) losses.push(lossOf(entry));
    else entries.push(entry);
  }
  return { entries, losses };
}
