import { ERRORS, isErrorCode } from '@pickup/core/api-error';
import { CANCEL_WINDOW } from '@pickup/core/runs/taps';
import { SECOND } from '@pickup/core/seoul-time';
import { assign, enqueueActions, fromPromise, setup } from 'xstate';
import type { PendingSend, Problem } from './pending-send';

export const LOOK_UP_EVERY = 5 * SECOND;

/** What the server made of a send that it has. */
export interface Receipt {
  skipped: PendingSend['skipped'];
}

export interface SendPorts {
  post: (send: PendingSend) => Promise<Receipt>;
  /** Resolves to null when the server answers that it lacks the send. */
  lookUp: (send: PendingSend) => Promise<Receipt | null>;
  problemOf: (error: unknown) => Problem;
  /** A person has asked for it: at the tap, and again at each Retry. */
  onAsked: (send: PendingSend) => void;
  onCancelled: (send: PendingSend) => void;
  onCommitted: (send: PendingSend, receipt: Receipt) => void;
  onFailed: (send: PendingSend) => void;
  onDismissed: (send: PendingSend) => void;
}

interface Context {
  send: PendingSend;
  ports: SendPorts;
}

/** A failed Retry says nothing of an earlier attempt, unless the server judged the tap itself. */
function problemAfter(earlier: Problem | null, latest: Problem): Problem {
  const judged = isErrorCode(latest) && ERRORS[latest].status === 409;
  return earlier === 'unknown' && !judged ? 'unknown' : latest;
}

/** One tap, from its three seconds to the server's answer. Only `GO` makes a request leave. */
export const sendMachine = setup({
  types: {
    context: {} as Context,
    input: {} as Context,
    events: {} as {
      type: 'TAP' | 'RESTORE' | 'CANCEL' | 'COMMIT' | 'GO' | 'RETRY' | 'DISMISS';
    },
  },
  actors: {
    post: fromPromise<Receipt, Context>(({ input }) => input.ports.post(input.send)),
    lookUp: fromPromise<Receipt | null, Context>(({ input }) => input.ports.lookUp(input.send)),
  },
  actions: {
    tell: ({ context }, port: 'onAsked' | 'onCancelled' | 'onFailed' | 'onDismissed') =>
      context.ports[port](context.send),
    setProblem: assign(({ context }, problem: Problem) => ({
      send: { ...context.send, problem: problemAfter(context.send.problem, problem) },
    })),
    accept: enqueueActions(({ context: { send, ports }, enqueue }, receipt: Receipt | null) => {
      if (!receipt) return;
      enqueue.assign({ send: { ...send, problem: null, skipped: receipt.skipped } });
      enqueue(() => ports.onCommitted(send, receipt));
    }),
  },
  guards: {
    someSkipped: ({ context }) => context.send.skipped.length > 0,
    hasProblem: ({ context }) => context.send.problem !== null,
    mayHaveArrived: ({ context }) => !isErrorCode(context.send.problem ?? ''),
  },
}).createMachine({
  id: 'send',
  context: ({ input }) => input,
  initial: 'new',
  states: {
    new: {
      on: {
        TAP: { target: 'cancellable', actions: { type: 'tell', params: 'onAsked' } },
        RESTORE: [
          { guard: 'someSkipped', target: 'partlySent' },
          { guard: 'hasProblem', target: 'failed.lookingUp' },
          { target: 'recovering' },
        ],
      },
    },
    cancellable: {
      after: { [CANCEL_WINDOW]: 'queued' },
      on: {
        COMMIT: 'queued',
        CANCEL: { target: 'gone', actions: { type: 'tell', params: 'onCancelled' } },
      },
    },
    queued: { on: { GO: 'sending' } },
    sending: {
      invoke: {
        src: 'post',
        input: ({ context }) => context,
        onDone: {
          target: 'committed',
          actions: { type: 'accept', params: ({ event }) => event.output },
        },
        onError: {
          target: 'failed',
          actions: [
            {
              type: 'setProblem',
              params: ({ context, event }) => context.ports.problemOf(event.error),
            },
            { type: 'tell', params: 'onFailed' },
          ],
        },
      },
    },
    recovering: {
      invoke: {
        src: 'lookUp',
        input: ({ context }) => context,
        onDone: [
          {
            guard: ({ event }) => event.output !== null,
            target: 'committed',
            actions: { type: 'accept', params: ({ event }) => event.output },
          },
          { target: 'failed', actions: { type: 'setProblem', params: 'interrupted' } },
        ],
        onError: { target: 'failed', actions: { type: 'setProblem', params: 'unknown' } },
      },
    },
    failed: {
      on: {
        RETRY: { target: 'queued', actions: { type: 'tell', params: 'onAsked' } },
        DISMISS: { target: 'gone', actions: { type: 'tell', params: 'onDismissed' } },
      },
      initial: 'resting',
      states: {
        resting: { after: { [LOOK_UP_EVERY]: { guard: 'mayHaveArrived', target: 'lookingUp' } } },
        lookingUp: {
          invoke: {
            src: 'lookUp',
            input: ({ context }) => context,
            onDone: [
              {
                guard: ({ event }) => event.output !== null,
                target: '#send.committed',
                actions: { type: 'accept', params: ({ event }) => event.output },
              },
              { target: 'resting' },
            ],
            onError: 'resting',
          },
        },
      },
    },
    committed: { always: [{ guard: 'someSkipped', target: 'partlySent' }, { target: 'gone' }] },
    partlySent: { on: { DISMISS: 'gone' } },
    gone: { type: 'final' },
  },
});
