import * as z from 'zod';
import { isLoopback } from '../loopback.ts';

function isLocal({ hostname, searchParams }: URL): boolean {
  const host = searchParams.getAll('host').at(-1) || hostname || process.env.PGHOST || 'localhost';
  return isLoopback(host) || /^(\/|%2F)/i.test(host);
}

/** A database on another machine is reached over TLS, with its certificate checked. */
export const DatabaseUrl = z
  .url({
    protocol: /^postgres(ql)?$/,
    abort: true,
    error: 'must be like postgresql://user:password@host/name',
  })
  .transform((text, context) => {
    const url = new URL(text);
    if (isLocal(url)) return text;
    if (!['require', 'verify-full'].includes(url.searchParams.get('sslmode') ?? 'require')) {
      context.addIssue(
        'needs sslmode=verify-full for another machine; add sslrootcert=FILE for a private authority',
      );
    }
    url.searchParams.set('sslmode', 'verify-full');
    return url.href;
  });
