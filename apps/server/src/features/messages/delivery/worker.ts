import { setTimeout as sleep } from 'node:timers/promises';
import { millisOf, SECOND } from '@pickup/core/seoul-time';
import DataLoader from 'dataloader';
import { Counter } from 'prom-client';
import type { Services } from '../../../services.ts';
import { claimDue, claimNew, recordProgress, renewLeases } from './claims.ts';
import type { Claim, ClaimTerms } from './claims.ts';
import { after, LEASE } from './progress.ts';
import { createDeliveryQueue, workDeliveryQueue } from './queue.ts';
import { takeTurn } from './take-turn.ts';

const SWEEP_INTERVAL = 250;
const RECORD_INTERVAL = 20;
const SHUTDOWN_GRACE = 5 * SECOND;
/** Bounds memory and sockets. Sweeps may fill only half, so look-ups never crowd out new messages. */
const MAX_IN_HAND = 2000;

/**
 * Delivers messages until the function it returns is called. Messages are claimed and recorded
 * many to a statement, but each goes to the gateway by itself, so a hanging call delays no other.
 */
export async function startDelivery(services: Services): Promise<() => Promise<void>> {
  const { database, dispatcher, changes, jobs, log, metrics, now } = services;
  const db = database.acrossAcademies;
  const terms = (): ClaimTerms => ({ now: now(), leavesAtOnce: !dispatcher.prepare });
  const inHand = new Map<Claim, Promise<void>>();
  const stopping = new AbortController();
  const statusChanges = new Counter({
    name: 'pickup_message_outcomes_total',
    help: 'Messages that delivery moved to a status',
    labelNames: ['status'],
    registers: [metrics],
  });

  const recorder = new DataLoader(
    async (claims: readonly Claim[]) => {
      await recordProgress(db, claims, now());
      return claims;
    },
    { cache: false, batchScheduleFn: (record) => setTimeout(record, RECORD_INTERVAL) },
  );

  async function carry(claim: Claim): Promise<void> {
    try {
      const progress = await takeTurn(services, claim);
      await recorder.load({ ...claim, ...progress });
      if (progress.status === claim.status && progress.failReason === claim.failReason) return;
      statusChanges.inc({ status: progress.status });
      changes.announce({ academyId: claim.academyId, routeId: claim.routeId ?? undefined });
    } catch (err) {
      log.error({ err }, 'a message’s progress was not stored; its lease will run out');
    } finally {
      inHand.delete(claim);
    }
  }

  function takeInHand(claims: Claim[]): void {
    for (const claim of claims) inHand.set(claim, carry(claim));
  }

  async function sweep(): Promise<void> {
    const present = terms();
    const ageing = [...inHand.keys()].filter(
      ({ dueAt }) => millisOf(dueAt ?? 0) - present.now.getTime() < LEASE / 2,
    );
    if (ageing.length > 0) await renewLeases(db, ageing, present.now);
    for (const claim of ageing) claim.dueAt = after(present.now, LEASE);

    const room = MAX_IN_HAND / 2 - inHand.size;
    if (room > 0) takeInHand(await claimDue(db, room, present));
  }

  async function keepSweeping(): Promise<void> {
    const { signal } = stopping;
    while (!signal.aborted) {
      await sweep().catch((err: unknown) => log.error({ err }, 'the delivery sweep failed'));
      await sleep(SWEEP_INTERVAL, undefined, { signal }).catch(() => undefined);
    }
  }

  await createDeliveryQueue(jobs);
  const stopWorking = await workDeliveryQueue(jobs, async (ids) => {
    while (inHand.size >= MAX_IN_HAND) await Promise.race(inHand.values());
    takeInHand(await claimNew(db, ids, terms()));
  });
  const sweeping = keepSweeping();

  return async () => {
    stopping.abort();
    await Promise.all([sweeping, stopWorking()]);
    await Promise.race([
      Promise.all(inHand.values()),
      sleep(SHUTDOWN_GRACE, undefined, { ref: false }),
    ]);
  };
}
