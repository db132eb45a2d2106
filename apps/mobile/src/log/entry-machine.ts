import { setup, transition } from '@/shaken/xstate';
import type { LogEntry } from './entry';

/**
 * - `HOLD`: it is certain that the server does not have it.
 * - `LOSE`: it left and no answer came, or the app was closed first.
 */
export type EntryEvent = 'COMMIT' | 'LEAVE' | 'HOLD' | 'LOSE' | 'ANSWER';

const entryMachine = setup({ types: { events: {} as { type: EntryEvent } } }).createMachine({
  id: 'entry',
  initial: 'cancellable',
  on: { ANSWER: '.answered' },
  states: {
    cancellable: { on: { COMMIT: 'queued', LOSE: 'unknown' } },
    queued: { on: { LEAVE: 'sending', HOLD: 'unsent', LOSE: 'unknown' } },
    sending: { on: { HOLD: 'unsent', LOSE: 'unknown' } },
    unknown: { on: { HOLD: 'unsent' } },
    unsent: { on: { LEAVE: 'resending' } },
    resending: { on: { HOLD: 'unsent', LOSE: 'unknown' } },
    answered: {},
  },
});

/** The machine is stepped rather than run, since the system can end the process at any moment. */
export function step(entry: LogEntry, type: EntryEvent): LogEntry {
  const before = entryMachine.resolveState({ value: entry.phase });
  const [after] = transition(entryMachine, before, { type });
  return after.value === entry.phase ? entry : { ...entry, phase: after.value };
}
