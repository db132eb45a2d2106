import { Delivered } from '@pickup/core/contract/live';
import { setImmediate as nextLoopTurn } from 'node:timers/promises';
import { Medium } from '@pickup/core/contract/ladder';
import { millisOf } from '@pickup/core/seoul-time';
import { Counter } from 'prom-client';
import type { Services } from '../../../services.ts';
import { gatewayFor } from './carriers.ts';
import { claimDue, type Claim } from './claims.ts';
import { findDue } from './find-due.ts';
import { after, LEASE } from './progress.ts';
import { recordProgress } from './record.ts';
import { takeTurns, type Settle } from './take-turns.ts';
import { renewLeases } from './upkeep.ts';

/** Finding what is due reads the whole queue, so one search serves several batches. */
const SEARCH_SIZE = 2000;
const BATCH_SIZE = 200;
/** Bounds memory and sockets. Reports may fill only half, so they never crowd out new messages. */
const MAX_IN_HAND = 4000;
/**
 * A gateway limits requests, and a batch takes as many whatever its size. So when this many are
 * waiting for it, new messages are left to gather in the queue, and then go as one batch.
 */
export const MAX_BATCHES_PREPARING = 6;

/** The messages that one process has leased, from their claim until their progress is stored. */
export interface Hand {
  /** Renews its leases, then claims what is due and sets it going. True if more may be due. */
  takeMore: () => Promise<boolean>;
  /** Stores what the gateway has answered. What cannot be stored now is kept for the next time. */
  record: () => Promise<void>;
  /** Resolves when the gateway has answered for all that is now in hand. */
  answered: () => Promise<unknown>;
}

/** Calls `onAnswer` whenever there is something to record. */
export function createHand(services: Services, onAnswer: () => void): Hand {
  const { database, changes, metrics, now } = services;
  const db = database.acrossAcademies;
  const leased = new Map<string, Claim>();
  const settled = new Map<string, Claim>();
  const batches = new Set<Promise<unknown>>();
  let preparing = 0;
  const statusChanges = new Counter({
    name: 'pickup_message_outcomes_total',
    help: 'Messages that delivery moved to a status',
    labelNames: ['status'],
    registers: [metrics],
  });

  // A process whose lease has run out can claim the same message again, under a later turn.
  const keyOf = ({ id, turn }: Claim): string => `${id} ${turn}`;

  const settle: Settle = (claim, progress) => {
    settled.set(keyOf(claim), { ...claim, ...progress });
    onAnswer();
  };

  // Either way, since the clock may have stepped back.
  const withAgeingLease = (present: Date): Claim[] =>
    [...leased.values()].filter(
      ({ dueAt }) => Math.abs(present.getTime() + LEASE - millisOf(dueAt ?? 0)) > LEASE / 2,
    );

  function startBatch(claims: Claim[]): void {
    preparing++;
    const turns = takeTurns(services, claims, settle, () => preparing--);
    const batch = turns.finally(() => batches.delete(batch));
    batches.add(batch);
  }

  async function takeBatch(ids: string[]): Promise<void> {
    const mediaToPrepare = Medium.options.filter(
      (it) => gatewayFor(services, it)?.prepare !== undefined,
    );
    const claims = await claimDue(db, ids, { now: now(), mediaToPrepare });
    for (const claim of claims) leased.set(keyOf(claim), claim);

    // A batch leaves when all of it is prepared, so alerts get their own, one for each medium.
    const alerts = claims.filter(({ type }) => type === 'staff_alert');
    for (const batch of Map.groupBy(alerts, ({ medium }) => medium).values()) {
      startBatch(batch);
      await nextLoopTurn();
    }
    startBatch(claims.filter(({ type }) => type !== 'staff_alert'));
  }

  return {
    async takeMore() {
      const present = now();
      const ageing = withAgeingLease(present);
      if (ageing.length > 0) await renewLeases(db, ageing, present);
      for (const claim of ageing) claim.dueAt = after(present, LEASE);

      const room = {
        limit: SEARCH_SIZE,
        forMessages: leased.size < MAX_IN_HAND && preparing < MAX_BATCHES_PREPARING,
        forReports: leased.size < MAX_IN_HAND / 2,
      };
      const ids = await findDue(db, room, present);
      for (let start = 0; start < ids.length; start += BATCH_SIZE) {
        await takeBatch(ids.slice(start, start + BATCH_SIZE));
      }
      return ids.length === SEARCH_SIZE;
    },

    async record() {
      const claims = [...settled.values()];
      if (claims.length === 0) return;
      const recorded = new Map((await recordProgress(db, claims, now())).map((it) => [it.id, it]));
      for (const claim of claims) {
        const { busy, newStatus } = recorded.get(claim.id) ?? {};
        if (busy) continue;
        settled.delete(keyOf(claim));
        leased.delete(keyOf(claim));
        if (!newStatus || claim.medium !== 'text') continue;
        statusChanges.inc({ status: newStatus });
        const change = { academyId: claim.academyId, routeId: claim.routeId ?? undefined };
        // An alert shows whom its messages have reached, so those change more than themselves.
        const delivered =
          claim.type !== 'staff_alert' &&
          Delivered.safeParse({ id: claim.id, status: newStatus }).data;
        changes.announce(delivered ? { ...change, kind: 'delivery', delivered } : change);
      }
    },

    answered: () => Promise.all(batches),
  };
}
