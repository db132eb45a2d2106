import { setImmediate as nextLoopTurn } from 'node:timers/promises';
import { Medium } from '@pickup/core/contract/ladder';
import { millisOf } from '@pickup/core/seoul-time';
import type { Services } from '../../../services.ts';
import { gatewayFor } from './carriers.ts';
import { claimDue, type Claim } from './claims.ts';
import { dailyCap } from './daily-cap.ts';
import { findDue } from './find-due.ts';
import { after, LEASE } from './progress.ts';
import { recordProgress, type Settled } from './record.ts';
import { statusAnnouncer } from './status-announcer.ts';
import { takeTurns, type Settle } from './take-turns.ts';
import { renewLeases } from './upkeep.ts';

/** Finding what is due reads the whole queue, so one search serves several batches. */
const SEARCH_SIZE = 2000;
const BATCH_SIZE = 500;
/** Bounds memory and sockets. Reports may fill only half, so they never crowd out new messages. */
const MAX_IN_HAND = 4000;
/**
 * A gateway limits requests, and a batch takes as many whatever its size. So when this many are
 * waiting for it, new messages are left to gather in the queue, and then go as one batch.
 */
export const MAX_BATCHES_PREPARING = 6;

/** The messages that one process has leased, from their claim until their progress is stored. */
export interface Hand {
  /** Renews its leases, then claims what is due and sets it going. */
  takeMore: () => Promise<{ anyIsNew: boolean; moreIsDue: boolean }>;
  /** Stores what the gateway has answered. What cannot be stored now is kept for the next time. */
  record: () => Promise<void>;
  /** Resolves when the gateway has answered for all that is now in hand. */
  answered: () => Promise<unknown>;
}

/** Calls `onWork` whenever there is something to record, or the next in a line may be free to go. */
export function createHand(services: Services, onWork: () => void): Hand {
  const { database, settings, now } = services;
  const db = database.acrossAcademies;
  const leased = new Map<string, Claim>();
  const settled = new Map<string, Settled>();
  const batches = new Set<Promise<unknown>>();
  let preparing = 0;
  const announce = statusAnnouncer(services);

  // A process whose lease has run out can claim the same message again, under a later turn.
  const keyOf = ({ id, turn }: Claim): string => `${id} ${turn}`;

  const settle: Settle = (claim, progress) => {
    settled.set(keyOf(claim), { claim, progress });
    onWork();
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

  async function takeBatch(ids: string[]): Promise<Claim[]> {
    const mediaToPrepare = Medium.options.filter(
      (it) => gatewayFor(services, it)?.prepare !== undefined,
    );
    const claims = await claimDue(db, ids, {
      now: now(),
      mediaToPrepare,
      dailyCap: dailyCap(settings),
    });
    for (const claim of claims) leased.set(keyOf(claim), claim);

    // A batch leaves when all of it is prepared, so alerts get their own, one for each medium.
    const alerts = claims.filter(({ type }) => type === 'staff_alert');
    for (const batch of Map.groupBy(alerts, ({ medium }) => medium).values()) {
      startBatch(batch);
      await nextLoopTurn();
    }
    startBatch(claims.filter(({ type }) => type !== 'staff_alert'));
    return claims;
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
      let anyIsNew = false;
      for (let start = 0; start < ids.length; start += BATCH_SIZE) {
        const claims = await takeBatch(ids.slice(start, start + BATCH_SIZE));
        anyIsNew ||= claims.some(({ mayHaveLeft }) => !mayHaveLeft);
      }
      return { anyIsNew, moreIsDue: ids.length === SEARCH_SIZE };
    },

    async record() {
      const turns = [...settled.values()];
      if (turns.length === 0) return;
      const recorded = new Map((await recordProgress(db, turns, now())).map((it) => [it.id, it]));
      for (const { claim } of turns) {
        const { busy, newStatus } = recorded.get(claim.id) ?? {};
        if (busy) continue;
        const key = keyOf(claim);
        settled.delete(key);
        leased.delete(key);
        if (newStatus && claim.medium === 'text') announce(claim, newStatus);
      }
      onWork();
    },

    answered: () => Promise.all(batches),
  };
}
