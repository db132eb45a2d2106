import { setImmediate as nextLoopTurn, setTimeout as sleep } from 'node:timers/promises';
import { SECOND } from '@pickup/core/seoul-time';
import type { Services } from '../../../services.ts';
import { repeating, type Worker } from '../../../workers.ts';
import { createHand } from './hand.ts';
import { showHeldUp, undoClockStep } from './upkeep.ts';

/** How soon it finds retries, look-ups and what another server left behind. */
const POLL_INTERVAL = 250;
/** Lets the messages of a rush gather, so that they share statements and requests. */
const BATCH_INTERVAL = 50;
/** Lets the gateway's answers gather likewise, after a round that sent nothing new. */
const ROUND_INTERVAL = 20;
const SHUTDOWN_GRACE = 5 * SECOND;

async function tendQueue({ database, changes, now }: Services): Promise<void> {
  await undoClockStep(database.acrossAcademies, now());
  for (const { academyId, routeId } of await showHeldUp(database.acrossAcademies, now())) {
    changes.announce({ academyId, routeId: routeId ?? undefined });
  }
}

/** Delivers messages. The `message` table is the queue, and any number of servers may work it. */
export const startDelivery: Worker = async (services) => {
  const { dispatcher, log, outbox, vitals } = services;
  let stopping = false;
  let work: PromiseWithResolvers<void> = Promise.withResolvers();
  const wake = (): void => work.resolve();
  const hand = createHand(services, wake);
  const batchInterval = Math.max(BATCH_INTERVAL, dispatcher.batchInterval ?? 0);

  async function round(): Promise<void> {
    const begunAt = performance.now();
    const { anyIsNew, moreIsDue } = await hand.takeMore();
    // What is answered at once is stored in this round.
    await nextLoopTurn();
    await hand.record();
    vitals.beat('delivery');
    const nextAt = begunAt + (anyIsNew ? batchInterval : ROUND_INTERVAL);
    if (moreIsDue) wake();
    else await sleep(Math.max(0, nextAt - performance.now()));
  }

  async function keepWorking(): Promise<void> {
    while (!stopping) {
      work = Promise.withResolvers();
      await round().catch((err: unknown) => log.error({ err }, 'a round of delivery failed'));
      await work.promise;
    }
  }

  async function finish(): Promise<void> {
    await Promise.all([working, stopTending()]);
    await Promise.race([hand.answered(), sleep(SHUTDOWN_GRACE - SECOND, null, { ref: false })]);
    await hand.record().catch((err: unknown) => log.error({ err }, 'answers were left unstored'));
  }

  const stopTending = await repeating('tending the message queue', SECOND, tendQueue)(services);
  const polling = setInterval(wake, POLL_INTERVAL);
  outbox.on('queued', wake);
  const working = keepWorking();

  return async () => {
    stopping = true;
    clearInterval(polling);
    wake();
    // Whatever is left over is taken up by the next server, once its lease runs out.
    await Promise.race([finish(), sleep(SHUTDOWN_GRACE, null, { ref: false })]);
  };
};
