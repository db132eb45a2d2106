import type { Services } from '../../../services.ts';
import { lookUp, notCalled, prepare, send } from './calls.ts';
import { carrierOf } from './carriers.ts';
import { noteLeaving, type Claim } from './claims.ts';
import { objectionTo } from './objections.ts';
import { advance, giveUp, type Progress } from './progress.ts';

/** Ends a claim's turn. */
export type Settle = (claim: Claim, progress: Progress) => void;

/**
 * Moves each claimed message one step on: sends it, or learns what became of it. The calls of each
 * step are made in one turn of the event loop, so that an adapter can join them in one request.
 * Each message is settled as soon as its own answer comes. `onPrepared` is called once, when none
 * of them waits to be prepared any more. They are all of one medium.
 */
export async function takeTurns(
  services: Services,
  claims: readonly Claim[],
  settle: Settle,
  onPrepared: () => void,
): Promise<void> {
  const unsent = claims.filter(({ mayHaveLeft }) => !mayHaveLeft);
  const unanswered = claims.filter(({ mayHaveLeft, accepted }) => mayHaveLeft && !accepted);
  const unreported = claims.filter(({ accepted }) => accepted);
  await Promise.all([
    attempt(services, unsent, settle, onPrepared),
    // Apart, so that no repeat waits for a slow report.
    followUp(services, unanswered, settle),
    followUp(services, unreported, settle),
  ]);
}

async function attempt(
  services: Services,
  claims: Claim[],
  settle: Settle,
  onPrepared: () => void,
): Promise<void> {
  const leaving = await readyToLeave(services, claims, settle).finally(onPrepared);
  await Promise.all(leaving.map(async (claim) => settle(claim, await send(services, claim))));
}

/** Gives the claims that may be sent now, and settles the rest. */
async function readyToLeave(services: Services, claims: Claim[], settle: Settle): Promise<Claim[]> {
  const wanted: Claim[] = [];
  for (const claim of claims) {
    const objection = objectionTo(services, claim);
    if (objection) settle(claim, giveUp(claim, objection));
    else wanted.push(claim);
  }
  if (wanted.every((claim) => !carrierOf(services, claim).prepare)) return wanted;
  return clearToLeave(services, await prepareAll(services, wanted, settle), settle);
}

/** Gives the claims with their receipts, and settles those that the gateway refused. */
async function prepareAll(services: Services, claims: Claim[], settle: Settle): Promise<Claim[]> {
  const prepared = await Promise.all(
    claims.map(async (claim) => {
      const answer = await prepare(services, claim);
      if (answer.result !== 'failed') return { ...claim, receipt: answer.receipt ?? null };
      settle(claim, advance(claim, answer, services.now()));
      return null;
    }),
  );
  return prepared.filter((claim) => claim !== null);
}

async function followUp(services: Services, claims: Claim[], settle: Settle): Promise<void> {
  const lookedUp = await Promise.all(
    claims.map(async (claim) => {
      const progress = await lookUp(services, claim);
      if (progress === 'repeat') return claim;
      settle(claim, progress);
      return null;
    }),
  );
  const repeats = lookedUp.filter((claim) => claim !== null);
  const leaving = await clearToLeave(services, repeats, settle);
  await Promise.all(leaving.map(async (claim) => settle(claim, await send(services, claim))));
}

/** Gives the claims that the database lets leave, and settles the rest. */
async function clearToLeave(services: Services, claims: Claim[], settle: Settle): Promise<Claim[]> {
  const { database, log, now } = services;
  const leaving = await noteLeaving(database.acrossAcademies, claims, now()).catch(
    (err: unknown) => {
      log.error({ err }, 'messages could not be noted as leaving');
      return [];
    },
  );
  const leavingIds = new Set(leaving.map(({ id }) => id));
  for (const claim of claims) {
    if (!leavingIds.has(claim.id)) settle(claim, notCalled(claim, now()));
  }
  return leaving;
}
