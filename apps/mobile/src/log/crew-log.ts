import { Deed, type Outcome } from '@pickup/core/contract/crew-log';
import type { Done } from '@pickup/core/runs/foresee/done';
import { CANCEL_WINDOW } from '@pickup/core/runs/taps';
import type { StoreApi } from 'zustand/vanilla';
import { createCourier, type CourierPorts } from './courier';
import { isCancellable, isUnderWay, type LogEntry } from './entry';
import { isAmong, openJournal, type LogState, type Shelf } from './journal';
import { isUnmatchedName, renamed } from './settle';

export interface LogPorts extends CourierPorts {
  shelf: Shelf;
  onMade: (entry: LogEntry) => void;
  /** A person cancelled or discarded it. */
  onDropped: (entry: LogEntry) => void;
}

export interface CrewLog {
  state: StoreApi<LogState>;
  /** Resolves once the entry is answered; with no outcome, once it has to wait or is cancelled. */
  add: (deed: Deed, labels?: LogEntry['labels']) => Promise<{ localId: string; outcome?: Outcome }>;
  /** Only while it counts down. */
  cancel: (localId: string) => void;
  /** For an entry that is not sent, or that the server refused. */
  discard: (localId: string) => void;
  dismissLosses: () => void;
  /** The one press. */
  sendAll: () => Promise<void>;
  /** Says which child a typed name meant, and sends what was done with them. */
  identify: (localId: string, studentId: string) => void;
  /** Sends again, with their own times, the entries that were refused whole. */
  repeatRefused: () => void;
  /** Ends every countdown. No timer is involved, since a locked phone freezes them. */
  commitNow: () => Promise<void>;
  /** The same for a page that is closing. */
  release: () => void;
  /** For when the signal, or the phone's store, may have come or gone. */
  recheck: () => Promise<void>;
  close: () => void;
}

/** One person's ordered log of all that they do on their runs. */
export function openCrewLog(ports: LogPorts): CrewLog {
  const journal = openJournal(ports.shelf);
  const { state, entries, update } = journal;
  const awaited = new Map<string, (outcome?: Outcome) => void>();
  const courier = createCourier(journal, {
    ...ports,
    onReceipt(receipt, answered) {
      ports.onReceipt(receipt, answered);
      for (const outcome of receipt.outcomes) awaited.get(outcome.localId)?.(outcome);
    },
  });
  state.subscribe(() => {
    for (const [localId, resolve] of awaited) {
      if (isAmong(entries().filter(isUnderWay))({ localId })) continue;
      resolve();
      awaited.delete(localId);
    }
  });
  void courier.attend();

  const find = (id: string): LogEntry | undefined => entries().find((it) => it.localId === id);

  function commit(which: readonly LogEntry[]): Promise<void> {
    journal.move(which, 'COMMIT');
    return courier.attend();
  }

  function drop(entry: LogEntry): void {
    update((all) => all.filter((it) => it !== entry));
    ports.onDropped(entry);
  }

  /** Under new keys, since the old ones have had their answer. */
  function replace(old: readonly LogEntry[], deeds: (Done & Pick<LogEntry, 'labels'>)[]): void {
    const afresh = deeds
      .reduce((sofar, { localId }) => renamed(sofar, localId, ports.newId()), deeds)
      .map((done): LogEntry => ({ ...done, phase: 'queued', outcome: undefined }));
    update((all) => [...all.filter((entry) => !old.includes(entry)), ...afresh]);
    void courier.attend();
  }

  return {
    state,
    add(deed, labels = {}) {
      const localId = ports.newId();
      const entry: LogEntry = {
        localId,
        // One entry that the server could not read would hold up all the rest.
        deed: Deed.parse(deed),
        labels,
        madeAt: ports.now(),
        phase: deed.kind === 'tap' ? 'cancellable' : 'queued',
      };
      update((all) => [...all, entry]);
      ports.onMade(entry);
      return new Promise((resolve) => {
        awaited.set(localId, (outcome) => resolve({ localId, outcome }));
        if (isCancellable(entry)) setTimeout(() => void commit([entry]), CANCEL_WINDOW);
        else void courier.attend();
      });
    },
    cancel(localId) {
      const entry = find(localId);
      if (entry && isCancellable(entry)) drop(entry);
      void courier.attend();
    },
    discard(localId) {
      const entry = find(localId);
      if (entry?.phase === 'unsent' || entry?.phase === 'answered') drop(entry);
      void courier.attend();
    },
    dismissLosses: journal.dismissLosses,
    sendAll() {
      state.setState({ pressed: true });
      return courier.attend();
    },
    identify(localId, studentId) {
      const entry = find(localId);
      if (entry?.deed.kind !== 'carrying') return;
      const labels = { [studentId]: entry.deed.child.name };
      const deeds = renamed(entry.stranded ?? [], localId, studentId);
      replace(
        [entry],
        deeds.map((done) => ({ ...done, labels })),
      );
    },
    repeatRefused() {
      const refused = entries().filter((it) => it.outcome?.refusal && !isUnmatchedName(it));
      replace(refused, refused);
    },
    commitNow: () => commit(entries().filter(isCancellable)),
    release() {
      void commit(entries().filter(isCancellable));
      courier.overtake();
    },
    recheck() {
      if (state.getState().unsaved) void journal.save();
      return courier.attend();
    },
    close: journal.close,
  };
}
