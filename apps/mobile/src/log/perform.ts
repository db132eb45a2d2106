import { ApiError } from '@pickup/core/api-error';
import type { Deed, Outcome } from '@pickup/core/contract/crew-log';
import { crewLog } from '.';
import type { LogEntry } from './entry';

/** Without an outcome it waits on the phone, and must not look done. */
export interface Performed {
  localId: string;
  outcome?: Outcome;
}

/** Logs what a button or a form does. The server's refusal is thrown, to be shown there. */
export async function perform(deed: Deed, labels?: LogEntry['labels']): Promise<Performed> {
  const log = crewLog();
  const { localId, outcome } = await log.add(deed, labels);
  if (outcome?.refusal) log.discard(localId);
  // Namesakes are a question rather than an error.
  if (outcome?.refusal && !outcome.namesakes) throw new ApiError(outcome.refusal);
  return { localId, outcome };
}
