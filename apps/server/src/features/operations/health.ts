import { setTimeout as sleep } from 'node:timers/promises';
import { SECOND } from '@pickup/core/seoul-time';
import type { FastifyInstance } from 'fastify';
import { answeredWithin, DatabaseUnreachable } from '../../db/unavailable.ts';
import type { Services } from '../../services.ts';
import { DUTIES, type Duty } from '../../vitals.ts';
import { MAX_WATCHDOG_LAG } from '../watchdog/index.ts';
import { MAX_DELIVERY_LAG } from './delivery-lag.ts';
import { proveStorage } from './prove-storage.ts';

type Status = 'ready' | 'database_unreachable' | 'database_unwritable' | `${Duty}_stalled`;

/** Each leaves time to replace a silent connection and try again. */
const STALLED_AFTER: Record<Duty, number> = {
  watchdog: MAX_WATCHDOG_LAG,
  delivery: MAX_DELIVERY_LAG,
};

// Together they keep the answer within 3 seconds.
const STORAGE_WAIT = 2.2 * SECOND;
const REST_BETWEEN_CHECKS = 200;

export async function statusOf({ database, vitals, log }: Services): Promise<Status> {
  try {
    await answeredWithin(STORAGE_WAIT, proveStorage(database));
  } catch (err) {
    log.warn({ err }, 'a tap could not be stored now');
    return err instanceof DatabaseUnreachable ? 'database_unreachable' : 'database_unwritable';
  }
  const stalled = DUTIES.find((duty) => vitals.silenceOf(duty) > STALLED_AFTER[duty]);
  return stalled ? `${stalled}_stalled` : 'ready';
}

/** 200 while this server is doing its job, and otherwise 503 with the reason. */
export function serveHealth(app: FastifyInstance, services: Services): void {
  // Anyone may ask, and a check writes. So callers share one, and the next follows after a rest.
  let checking: Promise<Status> | undefined;
  let rested = Promise.resolve();

  async function check(): Promise<Status> {
    await rested;
    const status = await statusOf(services);
    rested = sleep(REST_BETWEEN_CHECKS);
    checking = undefined;
    return status;
  }

  app.get('/healthz', { config: { access: 'anyone' } }, async (_, reply) => {
    checking ??= check();
    const status = await checking;
    reply.header('cache-control', 'no-store');
    return reply.code(status === 'ready' ? 200 : 503).send({ status });
  });
}
