import { createActor, type Actor } from 'xstate';
import { isUnderWay, type PendingSend, type Phase, type SendRow } from './pending-send';
import { sendMachine, type SendPorts } from './send-machine';

export interface SendStorage {
  load: () => Promise<PendingSend[]>;
  save: (sends: PendingSend[]) => void;
}

export interface SendQueue {
  /** In tap order. The same array until something changes. */
  rows: () => readonly SendRow[];
  subscribe: (listener: () => void) => () => void;
  tap: (
    send: Pick<PendingSend, 'localId' | 'routeId' | 'type' | 'students' | 'receivedBy'>,
  ) => void;
  cancel: (localId: string) => void;
  retry: (localId: string) => void;
  dismiss: (localId: string) => void;
  /** Ends every countdown. No timer is involved, since a locked phone freezes them. */
  commitNow: () => void;
  /** For a page that is closing, and so cannot wait for one answer before the next request. */
  releaseAll: () => void;
  stop: () => void;
}

type SendActor = Actor<typeof sendMachine>;

const PHASES: Phase[] = ['cancellable', 'queued', 'sending', 'recovering', 'failed', 'partlySent'];

function rowsOf(actor: SendActor): SendRow[] {
  const snapshot = actor.getSnapshot();
  const phase = PHASES.find((each) => snapshot.matches(each));
  return phase ? [{ ...snapshot.context.send, phase }] : [];
}

/** If the app dies during a Retry, the earlier "not sent" no longer holds. */
function stored(row: SendRow): PendingSend {
  const { phase, ...send } = row;
  return isUnderWay(row) ? { ...send, problem: null } : send;
}

/** Runs a machine for each tap, lets one request out at a time in tap order, and stores them. */
export function createSendQueue(ports: SendPorts, storage: SendStorage): SendQueue {
  let actors: SendActor[] = [];
  let rows: SendRow[] = [];
  let life: 'restoring' | 'running' | 'stopped' = 'restoring';
  const listeners = new Set<() => void>();

  const signal = (type: 'GO' | 'CANCEL' | 'RETRY' | 'DISMISS') => (localId: string) =>
    actors.find((actor) => actor.getSnapshot().context.send.localId === localId)?.send({ type });
  const signalAll = (type: 'COMMIT' | 'GO'): void =>
    actors.forEach((actor) => actor.send({ type }));

  function publish(): void {
    actors = actors.filter((actor) => actor.getSnapshot().status === 'active');
    const latest = actors.flatMap(rowsOf);
    if (JSON.stringify(latest) === JSON.stringify(rows)) return;
    rows = latest;
    if (life === 'running') storage.save(rows.map(stored));
    listeners.forEach((listener) => listener());

    const next = rows.find(isUnderWay);
    const busy = rows.some(({ phase }) => phase === 'sending');
    if (next && !busy) signal('GO')(next.localId);
  }

  function start(send: PendingSend): SendActor {
    const actor = createActor(sendMachine, { input: { send, ports } }).start();
    actor.subscribe(publish);
    return actor;
  }

  void storage.load().then((sends) => {
    if (life === 'stopped') return;
    const restored = sends.map(start);
    actors = [...restored, ...actors];
    restored.forEach((actor) => actor.send({ type: 'RESTORE' }));
    life = 'running';
    storage.save(rows.map(stored));
  });

  return {
    rows: () => rows,
    subscribe(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
    tap(send) {
      const actor = start({ ...send, tappedAt: Date.now(), problem: null, skipped: [] });
      actors = [...actors, actor];
      actor.send({ type: 'TAP' });
    },
    cancel: signal('CANCEL'),
    retry: signal('RETRY'),
    dismiss: signal('DISMISS'),
    commitNow: () => signalAll('COMMIT'),
    releaseAll() {
      signalAll('COMMIT');
      signalAll('GO');
    },
    stop() {
      life = 'stopped';
      actors.forEach((actor) => actor.stop());
    },
  };
}
