import { SECOND } from '@pickup/core/seoul-time';
import { t } from './text/index.ts';

const TIMEOUT = 8 * SECOND;

class Refused extends Error {
  readonly code: string;

  constructor(code: string) {
    super(code);
    this.code = code;
  }
}

export const isRefused = (error: unknown, code: string): boolean =>
  error instanceof Refused && error.code === code;

export function explain(error: unknown): string {
  if (!(error instanceof Refused)) return t.noAnswer;
  const known: Partial<Record<string, string>> = t.refusals;
  return known[error.code] ?? t.refusals.internal;
}

export type Request = <Answer>(method: string, path: string, body?: object) => Promise<Answer>;

/** Calls the server below `prefix`. A refusal throws `Refused`. */
export function requestsTo(prefix: string, token = ''): Request {
  return async <Answer>(method: string, path: string, body?: object) => {
    const giveUp = new AbortController();
    window.setTimeout(() => giveUp.abort(), TIMEOUT);
    const response = await fetch(prefix + path, {
      method,
      headers: { authorization: `Bearer ${token}`, 'content-type': 'application/json' },
      body: JSON.stringify(body),
      signal: giveUp.signal,
    });
    const answer: unknown = response.status === 204 ? undefined : await response.json();
    if (!response.ok) throw new Refused((answer as { code: string }).code);
    return answer as Answer;
  };
}
