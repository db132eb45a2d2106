import {
  refusalIn,
  requestFor,
  type AnyInput,
  type CallInput,
  type Endpoint,
} from '@pickup/core/contract/endpoint';
import { fetch } from 'expo/fetch';
import { withToken } from '@/api/client';
import { ConnectionError } from '@/api/connection-error';
import { SERVER_URL } from '@/platform/server-address';
import type { StreamParts } from './follow-stream';

export function opening<E extends Endpoint & { produces: 'text/event-stream' }>(
  endpoint: E,
  input: CallInput<E>,
): StreamParts['open'] {
  return (signal) =>
    withToken(async (token) => {
      const { path, options } = requestFor(endpoint, input as AnyInput, token);
      const query = new URLSearchParams(options.searchParams as Record<string, string>).toString();
      const headers = { ...options.headers, accept: endpoint.produces };
      const response = await fetch(`${SERVER_URL}${path}?${query}`, { headers, signal });
      if (response.ok && response.body) return response.body;
      throw refusalIn(await response.json()) ?? new ConnectionError('offline');
    });
}
