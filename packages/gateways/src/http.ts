import type { Outcome } from '@pickup/core/dispatcher';
import ky, { isHTTPError, type KyInstance } from 'ky';

const NO_CONNECTION = new Set<unknown>(['ECONNREFUSED', 'ENOTFOUND', 'EAI_AGAIN']);

/** Whether a request certainly did nothing. After a 5xx, a reset or a time-out, nobody knows. */
export function turnedAway(error: unknown): boolean {
  if (isHTTPError(error)) return error.response.status === 429;
  if (!(error instanceof Error)) return false;
  return ('code' in error && NO_CONNECTION.has(error.code)) || turnedAway(error.cause);
}

export const UNAVAILABLE: Outcome = { result: 'failed', reason: 'gateway_unavailable' };

/** A client that repeats only what was turned away, and asks for `credentials` anew each time. */
export function gatewayClient(
  prefix: string,
  timeout: number,
  credentials: () => [header: string, value: string],
): KyInstance {
  const authorise = ({ request }: { request: Request }): void =>
    request.headers.set(...credentials());
  return ky.create({
    prefix,
    timeout,
    redirect: 'error',
    maxResponseSize: 4_000_000,
    retry: {
      limit: 3,
      methods: ['get', 'post', 'put'],
      maxRetryAfter: 5000,
      jitter: (delay) => delay * (1 + Math.random()),
      // Undefined leaves the wait to ky, which honours Retry-After.
      shouldRetry: ({ error }) => (turnedAway(error) ? undefined : false),
    },
    hooks: { beforeRequest: [authorise], beforeRetry: [authorise] },
  });
}
