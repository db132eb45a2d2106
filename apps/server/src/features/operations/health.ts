import type { FastifyInstance } from 'fastify';
import { sql } from 'kysely';
import type { Services } from '../../services.ts';

/** 200 while the database answers, and 503 while it does not. */
export function serveHealth(app: FastifyInstance, { database }: Services): void {
  // Anyone may ask, so callers share the query in flight rather than each taking a connection.
  let probe: Promise<unknown> | undefined;
  app.get('/healthz', { config: { access: 'anyone' } }, async (_, reply) => {
    reply.header('cache-control', 'no-store');
    try {
      await (probe ??= sql`select 1`
        .execute(database.acrossAcademies)
        .finally(() => (probe = undefined)));
      return { status: 'ready' };
    } catch {
      return reply.code(503).send({ status: 'database_unreachable' });
    }
  });
}
