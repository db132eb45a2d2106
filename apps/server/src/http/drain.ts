import { SECOND } from '@pickup/core/seoul-time';
import type { FastifyInstance } from 'fastify';

// By then the phone has stopped waiting for its answer.
const GRACE = 8 * SECOND;

/** On close, requests in flight get their answers, and no connection can keep the server up. */
export function drainOnClose(app: FastifyInstance): void {
  app.addHook('preClose', (done) => {
    const { server } = app;
    const sweep = setInterval(() => server.closeIdleConnections(), 50).unref();
    const deadline = setTimeout(() => server.closeAllConnections(), GRACE).unref();
    server.once('close', () => {
      clearInterval(sweep);
      clearTimeout(deadline);
    });
    done();
  });
}
