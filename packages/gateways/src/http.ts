import type { Outcome } from '@pickup/core/dispatcher';
import { SECOND } from '@pickup/core/seoul-time';
import ky, { isHTTPError, type KyInstance } from 'ky';
import { createPacer, TooBusy, type Urgency } from './pacer.ts';

const NO_CONNECTION = new Set<unknown>(['ECONNREFUSED', 'ENOTFOUND', 'EAI_AGAIN']);

/** Whether a request certainly did nothing. After a 5xx, a reset or a time-out, nobody knows. */
export function turnedAway(error: unknown): boolean {
  if (error instanceof TooBusy) return true;
  if (isHTTPError(error)) return error.response.status === 429;
  if (!(error instanceof Error)) return false;
  return ('code' in error && NO_CONNECTION.has(error.code)) || turnedAway(error.cause);
}

export const UNAVAILABLE: Outcome = { result: 'failed', reason: 'gateway_unavailable' };

export const accepted = (receipt: object): Outcome => ({
  result: 'accepted',
  receipt: JSON.stringify(receipt),
});

/** A worker that took longer between preparing and sending was frozen, and its news may be stale. */
export const SEND_WITHIN = 30 * SECOND;

/** How long a request may wait to start. It outlasts the five seconds over which SOLAPI counts. */
const PATIENCE = 6 * SECOND;

/** Soon after `send` is called the next message in line may go, and this one must not follow it. */
const LEAVE_WITHIN = 5 * SECOND;

export type IsLate = () => boolean;

export function startLeaving(now: () => Date): IsLate {
  const calledAt = now().getTime();
  return () => now().getTime() - calledAt > LEAVE_WITHIN;
}

/** Gives the client for one request, which is not started once it `isLate`. */
export type GatewayClient = (urgency: Urgency, isLate?: IsLate) => KyInstance;

/** Paces requests, repeats only what was turned away, and asks for `credentials` anew each time. */
export function gatewayClient(
  prefix: string,
  limits: { GATEWAY_TIMEOUT_MS: number; GATEWAY_RATE: number },
  credentials: () => [header: string, value: string],
  shareForLookups?: number,
): GatewayClient {
  const pacer = createPacer(limits.GATEWAY_RATE, shareForLookups);

  function shouldRetry({ error }: { error: Error }): false | undefined {
    if (!turnedAway(error)) return false;
    // Another server may be using the account, so all of this one's requests give way.
    if (isHTTPError(error)) pacer.rest(restAfter(error.response));
    // Undefined leaves the wait to ky, which honours Retry-After.
    return undefined;
  }

  const client = ky.create({
    prefix,
    timeout: limits.GATEWAY_TIMEOUT_MS,
    // Both gateways want it even on a request with no body.
    headers: { 'content-type': 'application/json;charset=UTF-8' },
    redirect: 'error',
    maxResponseSize: 4_000_000,
    retry: {
      limit: 8,
      methods: ['get', 'post', 'put', 'delete'],
      maxRetryAfter: PATIENCE,
      backoffLimit: SECOND,
      jitter: (delay) => delay * (1 + Math.random()),
      shouldRetry,
    },
  });

  return (urgency, isLate) => {
    const deadline = performance.now() + PATIENCE;
    const start = async ({ request }: { request: Request }): Promise<void> => {
      await pacer.turn(urgency, deadline);
      if (isLate?.()) throw new TooBusy();
      request.headers.set(...credentials());
    };
    return client.extend({ hooks: { beforeRequest: [start], beforeRetry: [start] } });
  };
}

function restAfter({ headers }: Response): number {
  const seconds = parseInt(headers.get('retry-after') ?? '');
  return Number.isNaN(seconds) ? SECOND : Math.min(seconds * SECOND, PATIENCE);
}
