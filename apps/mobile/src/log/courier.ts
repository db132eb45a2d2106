import { ApiError } from '@pickup/core/api-error';
import {
  MAX_ENTRIES_PER_BATCH,
  routeOf,
  type Entry,
  type Outcome,
  type Receipt,
} from '@pickup/core/contract/crew-log';
import { SECOND } from '@pickup/core/seoul-time';
import { oneAtATime } from '@/recording/one-at-a-time';
import { awaitsPress, isCancellable, isWaiting, type LogEntry } from './entry';
import { isAmong, type Journal } from './journal';
import { settle } from './settle';

const ASK_EVERY = 5 * SECOND;

export interface CourierPorts {
  send: (batchId: string, entries: Entry[]) => Promise<Receipt>;
  /** Once this has answered, what it does not list has not arrived and never will. */
  abandon: (batchId: string, localIds: string[]) => Promise<Receipt>;
  /** A guess, which costs one more request when it is wrong. */
  seemsOutOfReach: () => boolean;
  newId: () => string;
  now: () => number;
  /** Called before the answered entries leave the log. */
  onReceipt: (receipt: Receipt, answered: readonly LogEntry[]) => void;
  onFailed: () => void;
  /** The server can be reached again, and entries await the press. */
  onReachable: () => void;
}

export interface Courier {
  /** Sends what may go, and finds out about what is unknown. Never rejects. */
  attend: () => Promise<void>;
  /** For a page that is closing, and so cannot wait for the answer to the batch on its way. */
  overtake: () => void;
}

/** None of the batch's routes is this person's any more. */
function outOfReach(entries: readonly LogEntry[]): Receipt {
  const outcomes = entries
    .filter(({ deed }) => routeOf(deed))
    .map(({ localId }): Outcome => ({ localId, refusal: 'not_found', skipped: [], madeId: null }));
  return { outcomes, boards: [], trips: [], notices: [] };
}

/** Takes the log to the server, one batch at a time. */
export function createCourier(journal: Journal, ports: CourierPorts): Courier {
  const { state, entries, move } = journal;
  let nextTry: ReturnType<typeof setTimeout> | undefined;

  /** Nothing passes a tap that can still be cancelled. */
  function due(): LogEntry[] {
    const counting = entries().findIndex(isCancellable);
    return entries()
      .slice(0, counting < 0 ? undefined : counting)
      .filter(({ phase }) => phase === 'queued' || phase === 'unsent');
  }

  function holdDue(): void {
    const fresh = due().filter(({ phase }) => phase === 'queued');
    move(fresh, 'HOLD');
    if (fresh.length > 0) ports.onFailed();
  }

  function accept(receipt: Receipt): void {
    if (journal.isClosed() || receipt.outcomes.length === 0) return;
    const answered = entries().filter(isAmong(receipt.outcomes));
    const inLogOrder = answered.flatMap((entry) => receipt.outcomes.filter(isAmong([entry])));
    ports.onReceipt(receipt, answered);
    journal.update((all) => settle(all, inLogOrder));
  }

  /** Says whether the server answered. */
  async function ask(): Promise<boolean> {
    const waiting = entries().filter(isWaiting);
    const localIds = waiting.slice(0, MAX_ENTRIES_PER_BATCH).map(({ localId }) => localId);
    const lost = waiting.find(({ phase, batchId }) => phase === 'unknown' && batchId);
    const receipt = await ports.abandon(lost?.batchId ?? ports.newId(), localIds).catch(() => null);
    if (!receipt) return false;
    accept(receipt);
    move(waiting, 'HOLD');
    return true;
  }

  /** Says whether the server took the batch. */
  async function send(batch: readonly LogEntry[]): Promise<boolean> {
    const batchId = ports.newId();
    move(batch, 'LEAVE', { batchId });
    // Were the app to die now, "not sent" would no longer be true.
    if (batch.some(isWaiting)) await journal.save();
    const now = ports.now();
    const aged = batch.map(({ localId, deed, madeAt }) => ({
      localId,
      deed,
      ageMs: Math.max(0, now - madeAt),
    }));
    try {
      accept(await ports.send(batchId, aged));
      return true;
    } catch (error) {
      const refusal = error instanceof ApiError && error.status < 500 ? error.code : null;
      if (refusal === 'not_found') accept(outOfReach(batch));
      state.setState({ reachable: false });
      move(batch, refusal ? 'HOLD' : 'LOSE');
      ports.onFailed();
      return false;
    }
  }

  /** Says whether the server can be reached afterwards. */
  async function sendDue(pressed: boolean): Promise<boolean> {
    // A request that fails may have arrived. So in doubt, one that carries nothing goes first.
    const inDoubt = entries().some(isWaiting) || ports.seemsOutOfReach();
    if (inDoubt && !(await ask())) return false;
    if (!pressed && entries().some(awaitsPress)) return true;
    while (due().length > 0 && !journal.isClosed()) {
      if (!(await send(due().slice(0, MAX_ENTRIES_PER_BATCH)))) return ask();
    }
    return true;
  }

  const makeRound = oneAtATime(async () => {
    clearTimeout(nextTry);
    await journal.opened;
    if (journal.isClosed()) return;
    const { pressed } = state.getState();
    const hasWork = due().length > 0 || entries().some(isWaiting);
    const reachable = hasWork && (await sendDue(pressed));
    if (journal.isClosed()) return;

    const isHeld = entries().some(awaitsPress);
    if (entries().some(isWaiting) || (hasWork && !reachable)) holdDue();
    if (reachable && isHeld && !state.getState().reachable) ports.onReachable();
    state.setState(pressed ? { reachable, pressed: false } : { reachable });
    if (entries().some(isWaiting) && !(reachable && isHeld)) {
      nextTry = setTimeout(() => void makeRound(), ASK_EVERY);
    }
  });

  return {
    attend() {
      // At once, since in a dead spot the round under way takes its whole time-out.
      if (!state.getState().pressed && entries().some(awaitsPress)) holdDue();
      return makeRound();
    },
    overtake() {
      const onItsWay = entries().filter(({ phase }) => phase === 'sending');
      if (onItsWay.length > 0 && due().length > 0) void send([...onItsWay, ...due()]);
    },
  };
}
