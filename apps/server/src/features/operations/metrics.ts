import { hash, timingSafeEqual } from 'node:crypto';
import { ApiError } from '@pickup/core/api-error';
import { SECOND } from '@pickup/core/seoul-time';
import type { FastifyInstance } from 'fastify';
import { collectDefaultMetrics, Gauge, Histogram } from 'prom-client';
import type { Services } from '../../services.ts';
import { waitingMessages } from './waiting-messages.ts';

const digest = (text: string): Buffer => hash('sha256', text, 'buffer');

/** Prometheus metrics, for whoever has `METRICS_TOKEN`. Without that setting there are none. */
export function serveMetrics(app: FastifyInstance, services: Services): void {
  const { settings, metrics } = services;
  const token = settings.METRICS_TOKEN;
  if (token) {
    collectDefaultMetrics({ register: metrics });
    timeRequests(app, services);
    watchBacklog(services);
  }

  app.get('/metrics', { config: { access: 'operator' } }, async ({ headers }, reply) => {
    if (!token) throw new ApiError('not_found');
    if (!timingSafeEqual(digest(headers.authorization ?? ''), digest(`Bearer ${token}`))) {
      throw new ApiError('unauthenticated');
    }
    const text = await metrics.metrics();
    return reply.header('cache-control', 'no-store').type(metrics.contentType).send(text);
  });
}

function timeRequests(app: FastifyInstance, { metrics }: Services): void {
  const durations = new Histogram({
    name: 'pickup_request_seconds',
    help: 'Time to answer a request',
    labelNames: ['method', 'endpoint', 'status'],
    buckets: [0.01, 0.025, 0.05, 0.1, 0.25, 1, 8],
    registers: [metrics],
  });
  app.addHook('onResponse', ({ method, routeOptions }, { statusCode, elapsedTime }, done) => {
    // The endpoint's pattern, since each id would otherwise start a series of its own.
    const labels = { method, endpoint: routeOptions.url ?? 'none', status: statusCode };
    durations.observe(labels, elapsedTime / SECOND);
    done();
  });
}

function watchBacklog({ metrics, database, now }: Services): void {
  const db = database.acrossAcademies;
  const gauge = (name: string, help: string, read: () => Promise<number>): Gauge =>
    new Gauge({
      name,
      help,
      registers: [metrics],
      // The other metrics matter most while the database is away.
      async collect() {
        this.set(await read().catch(() => NaN));
      },
    });

  gauge('pickup_waiting_messages', 'Messages whose outcome is not yet known', () =>
    waitingMessages(db, now()).then(({ count }) => count),
  );
  gauge('pickup_longest_wait_seconds', 'How long the oldest of them has waited', () =>
    waitingMessages(db, now()).then(({ longestWait }) => longestWait / SECOND),
  );
  gauge('pickup_active_trips', 'Vans on the road', async () => {
    const { count } = await db
      .selectFrom('trip')
      .select(db.fn.countAll<number>().as('count'))
      .where('endedAt', 'is', null)
      .executeTakeFirstOrThrow();
    return count;
  });
}
