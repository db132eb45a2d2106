import { createStore, type StoreApi } from 'zustand/vanilla';
import { oneAtATime } from '@/recording/one-at-a-time';
import type { LogEntry } from './entry';
import { step, type EntryEvent } from './entry-machine';
import type { Loss, StoredLog } from './stored-log';

export interface LogState {
  /** In the order in which they were made. */
  entries: readonly LogEntry[];
  /** What will never be sent, until a person dismisses it. */
  losses: readonly Loss[];
  /** The server has answered since the last attempt failed. */
  reachable: boolean;
  /** A person has asked for all that wait to be sent, and that is being tried. */
  pressed: boolean;
  /** The phone's store failed, so the entries would not outlive the app. */
  unsaved: boolean;
}

export const EMPTY_LOG: LogState = {
  entries: [],
  losses: [],
  reachable: false,
  pressed: false,
  unsaved: false,
};

export interface Shelf {
  read: () => Promise<StoredLog>;
  write: (log: StoredLog) => Promise<void>;
}

export interface Journal {
  state: StoreApi<LogState>;
  entries: () => readonly LogEntry[];
  /** Takes effect at once, and is stored as soon as it can be. */
  update: (change: (entries: readonly LogEntry[]) => readonly LogEntry[]) => void;
  move: (which: readonly LogEntry[], event: EntryEvent, fields?: Partial<LogEntry>) => void;
  dismissLosses: () => void;
  /** Never rejects: a store that fails must not stop a notice. */
  save: () => Promise<void>;
  /** Resolves after the first try at reading what was stored. */
  opened: Promise<void>;
  isClosed: () => boolean;
  close: () => void;
}

export const isAmong =
  (some: readonly { localId: string }[]) =>
  ({ localId }: { localId: string }): boolean =>
    some.some((it) => it.localId === localId);

/** The entries, in memory and on the phone's store. */
export function openJournal(shelf: Shelf): Journal {
  const state = createStore(() => EMPTY_LOG);
  const entries = (): readonly LogEntry[] => state.getState().entries;
  /** All that has been held or dismissed here. Other entries on the shelf are another tab's. */
  const ownIds = new Set<string>();
  let restored = false;
  let closed = false;

  function update(change: (entries: readonly LogEntry[]) => readonly LogEntry[]): void {
    if (closed) return;
    const changed = change(entries());
    for (const { localId } of changed) ownIds.add(localId);
    state.setState({ entries: changed });
    void save();
  }

  const save = oneAtATime(async () => {
    try {
      const stored = await shelf.read();
      if (!restored) update((made) => [...stored.entries.map((it) => step(it, 'LOSE')), ...made]);
      restored = true;
      const others = stored.entries.filter(({ localId }) => !ownIds.has(localId));
      const losses = stored.losses.filter(({ localId }) => !ownIds.has(localId));
      if (losses.length !== state.getState().losses.length) state.setState({ losses });
      if (!closed) await shelf.write({ entries: [...others, ...entries()], losses });
      if (state.getState().unsaved) state.setState({ unsaved: false });
    } catch {
      state.setState({ unsaved: true });
    }
  });

  return {
    state,
    entries,
    update,
    move(which, event, fields) {
      if (which.length === 0) return;
      update((all) =>
        all.map((it) => (isAmong(which)(it) ? { ...step(it, event), ...fields } : it)),
      );
    },
    dismissLosses() {
      for (const { localId } of state.getState().losses) ownIds.add(localId);
      state.setState({ losses: [] });
      void save();
    },
    save,
    opened: save(),
    isClosed: () => closed,
    close: () => void (closed = true),
  };
}
