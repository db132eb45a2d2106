import {
  refusalIn,
  requestFor,
  type Answer,
  type AnyInput,
  type CallArguments,
  type Endpoint,
} from '@pickup/core/contract/endpoint';
import ky from 'ky';

export type Call = <E extends Endpoint>(
  endpoint: E,
  ...input: CallArguments<E>
) => Promise<Answer<E>>;

type Token = string | undefined;

/** Calls a server's public API from Node, as a phone would. A refusal throws its `ApiError`. */
export function apiClient(serverUrl: string, accessToken?: () => Token | Promise<Token>): Call {
  return async <E extends Endpoint>(endpoint: E, ...[input]: CallArguments<E>) => {
    const { path, options } = requestFor(endpoint, input as AnyInput, await accessToken?.());
    const response = await ky(serverUrl + path, {
      ...options,
      retry: 0,
      timeout: 60_000,
      throwHttpErrors: false,
    });
    const isJson = response.headers.get('content-type')?.includes('application/json');
    const body: unknown = isJson ? await response.json() : undefined;
    if (!response.ok) throw refusalIn(body) ?? new Error(`${path} answered ${response.status}`);
    return body as Answer<E>;
  };
}
