import { ApiError } from '@pickup/core/api-error';
import { getMe, refreshSession, type SignedIn } from '@pickup/core/contract/accounts';
import { sendBatch } from '@pickup/core/contract/crew-log';
import {
  refusalIn,
  requestFor,
  type Answer,
  type AnyInput,
  type CallArguments,
  type Endpoint,
} from '@pickup/core/contract/endpoint';
import { MINUTE, SECOND } from '@pickup/core/seoul-time';
import { SERVER_URL } from '@/platform/server-address';
import { changeSession, keepUser, loadSession } from '@/session';
import ky, { isHTTPError, isTimeoutError } from '@/shaken/ky';
import { ConnectionError } from './connection-error';
import { noteContact } from './contact';

export const isRefusal = (error: unknown, status: number): boolean =>
  error instanceof ApiError && error.status === status;

/** Browsers refuse more than 64 KB of such requests, and a Korean letter takes three bytes. */
const MAX_KEEPALIVE_LENGTH = 10_000;

async function request(endpoint: Endpoint, input?: AnyInput, token?: string): Promise<unknown> {
  const { path, options } = requestFor(endpoint, input, token);
  let kind: ConnectionError['kind'] = 'offline';
  const answer = ky(SERVER_URL + path, {
    ...options,
    retry: 0,
    referrerPolicy: 'no-referrer',
    // A tap's request has to outlive a tab that is closing.
    keepalive: endpoint === sendBatch && JSON.stringify(input).length < MAX_KEEPALIVE_LENGTH,
    totalTimeout: endpoint.upload || endpoint.produces ? 2 * MINUTE : 8 * SECOND,
    timeout: false,
    hooks: { afterResponse: [() => void (kind = 'timeout')] },
  });
  try {
    const body = endpoint.response
      ? await answer.json()
      : new Uint8Array(await answer.arrayBuffer());
    noteContact(true);
    return endpoint.response || endpoint.produces ? body : undefined;
  } catch (error) {
    const refusal = isHTTPError(error) ? refusalIn(error.data) : null;
    noteContact(refusal !== null);
    throw refusal ?? new ConnectionError(isTimeoutError(error) ? 'timeout' : kind);
  }
}

let renewal: Promise<void> | undefined;

async function renew({ refreshToken }: SignedIn): Promise<void> {
  const isCurrent = (session: SignedIn | null): boolean => session?.refreshToken === refreshToken;
  if (!isCurrent(await loadSession())) return;
  const renewed = await request(refreshSession, { body: { refreshToken } }).catch(
    (error: unknown) => {
      if (isRefusal(error, 401)) return null;
      throw error;
    },
  );
  await changeSession((session) => (isCurrent(session) ? (renewed as SignedIn | null) : session));
}

/** Makes an attempt with the access token, and another if that had expired. Callers share one refresh. */
export async function withToken<Result>(
  attempt: (accessToken: string) => Promise<Result>,
): Promise<Result> {
  const session = await loadSession();
  if (!session) throw new ApiError('unauthenticated');
  try {
    return await attempt(session.accessToken);
  } catch (error) {
    // The user may have been unlinked or demoted.
    if (isRefusal(error, 403)) void Promise.allSettled([call(getMe).then(keepUser)]);
    if (!isRefusal(error, 401)) throw error;
    await (renewal ??= renew(session).finally(() => (renewal = undefined)));
    const renewed = await loadSession();
    if (renewed?.user.id !== session.user.id) throw error;
    return attempt(renewed.accessToken);
  }
}

/** Calls the server. It fails with an `ApiError` or a `ConnectionError`. */
export function call<E extends Endpoint>(
  endpoint: E,
  ...[input]: CallArguments<E>
): Promise<Answer<E>> {
  const attempt = (token?: string): Promise<Answer<E>> =>
    request(endpoint, input as AnyInput, token) as Promise<Answer<E>>;
  return endpoint.access === 'anyone' ? attempt() : withToken(attempt);
}

/** For an endpoint that answers with a file or a page. */
export function fetchBytes<E extends Endpoint & { produces: string }>(
  endpoint: E,
  ...input: CallArguments<E>
): Promise<Uint8Array<ArrayBuffer>> {
  return call(endpoint, ...input) as Promise<Uint8Array<ArrayBuffer>>;
}
