import type { OutgoingMessage } from '@pickup/core/dispatcher';
import { SECOND } from '@pickup/core/seoul-time';
import PQueue from 'p-queue';

/** What has been begun is finished before more is begun. */
const PRIORITIES = { lookup: 0, recovery: 1, open: 2, fill: 3, send: 4, alert: 5 };
export type Urgency = keyof typeof PRIORITIES;

export const urgencyOf = ({ variables }: OutgoingMessage, step: Urgency): Urgency =>
  variables.type === 'staff_alert' ? 'alert' : step;

export class TooBusy extends Error {
  override message = 'The request was not made, because its turn did not come in time';
}

export interface Pacer {
  /** Resolves when a request may start, or throws `TooBusy` at the `performance.now()` of `deadline`. */
  turn: (urgency: Urgency, deadline: number) => Promise<void>;
  /** Holds back every request for so many milliseconds. */
  rest: (duration: number) => void;
}

const queueOf = (perSecond: number): PQueue =>
  new PQueue({ interval: SECOND, intervalCap: Math.max(1, Math.floor(perSecond)), strict: true });

/** What look-ups may not use of the rate is kept free, so that a tap need not wait for the next second. */
export function createPacer(requestsPerSecond: number, shareForLookups = 1 / 4): Pacer {
  const requests = queueOf(requestsPerSecond);
  const lookups = queueOf(requestsPerSecond * shareForLookups);

  return {
    async turn(urgency, deadline) {
      const patience = new AbortController();
      const timeLeft = Math.max(0, deadline - performance.now());
      const timer = setTimeout(() => patience.abort(new TooBusy()), timeLeft);
      const waitIn = (queue: PQueue): Promise<void> =>
        queue.add(() => undefined, { priority: PRIORITIES[urgency], signal: patience.signal });
      try {
        if (urgency === 'lookup' || urgency === 'recovery') await waitIn(lookups);
        await waitIn(requests);
      } finally {
        clearTimeout(timer);
      }
      // A process that was frozen may get its turn before its timer fires.
      if (performance.now() > deadline) throw new TooBusy();
    },

    rest(duration) {
      if (requests.isPaused) return;
      requests.pause();
      setTimeout(() => requests.start(), duration);
    },
  };
}
