import type { Services } from '../../../services.ts';
import { afterLookUp, afterSend, lookUp, notCalled, prepare, send } from './calls.ts';
import { carrierOf } from './carriers.ts';
import type { Claim } from './claims.ts';
import { envelopesOf, isWhole, packEnvelopes, withEach, type Envelope } from './envelope.ts';
import { noteLeaving } from './note-leaving.ts';
import { objectionTo } from './objections.ts';
import { advance, awaitReport, giveUp, type Progress } from './progress.ts';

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
  await sendAll(services, leaving, settle);
}

/** Gives the envelopes that may be sent now, and settles the other claims. */
async function readyToLeave(
  services: Services,
  claims: Claim[],
  settle: Settle,
): Promise<Envelope[]> {
  const now = services.now();
  const wanted: Claim[] = [];
  for (const claim of claims) {
    const objection = objectionTo(claim, now);
    if (objection) settle(claim, giveUp(claim, objection));
    else wanted.push(claim);
  }
  const envelopes = packEnvelopes(wanted);
  if (wanted.some((claim) => carrierOf(services, claim).prepare !== undefined)) {
    return clearToLeave(services, await prepareAll(services, envelopes, settle), settle);
  }
  // Their claim noted that they are leaving, but not who shares an envelope.
  const noneIsShared = envelopes.length === wanted.length;
  return noneIsShared ? envelopes : clearToLeave(services, envelopes, settle);
}

/** Gives the envelopes with their receipts, and settles those that the gateway refused. */
async function prepareAll(
  services: Services,
  envelopes: Envelope[],
  settle: Settle,
): Promise<Envelope[]> {
  const prepared = await Promise.all(
    envelopes.map(async (envelope) => {
      const answer = await prepare(services, envelope);
      if (answer.result !== 'failed')
        return withEach(envelope, { receipt: answer.receipt ?? null });
      const now = services.now();
      for (const claim of envelope) settle(claim, advance(claim, answer, now));
      return null;
    }),
  );
  return prepared.filter((envelope) => envelope !== null);
}

async function sendAll(services: Services, envelopes: Envelope[], settle: Settle): Promise<void> {
  await Promise.all(
    envelopes.map(async (envelope) => {
      const answer = await send(services, envelope);
      // One moment for all, so that they come due together.
      const now = services.now();
      for (const claim of envelope) settle(claim, afterSend(services, claim, answer, now));
    }),
  );
}

async function followUp(services: Services, claims: Claim[], settle: Settle): Promise<void> {
  const lookedUp = await Promise.all(
    envelopesOf(claims).map(async (envelope) => {
      const found = await lookUp(services, envelope[0]);
      const now = services.now();
      const stillWanted: Claim[] = [];
      for (const claim of envelope) {
        const progress = afterLookUp(services, claim, found, now);
        if (progress === 'repeat') stillWanted.push(claim);
        else settle(claim, progress);
      }
      return stillWanted;
    }),
  );
  const now = services.now();
  const repeats: Envelope[] = [];
  for (const envelope of envelopesOf(lookedUp.flat())) {
    // Part of an envelope never goes under a new key: the whole may have arrived, and be listed late.
    if (isWhole(envelope) || carrierOf(services, envelope[0]).repeatsInPart) repeats.push(envelope);
    else for (const claim of envelope) settle(claim, awaitReport(claim, now));
  }
  await sendAll(services, await clearToLeave(services, repeats, settle), settle);
}

/** Gives the envelopes that the database lets leave whole, and settles the claims of the rest. */
async function clearToLeave(
  services: Services,
  envelopes: Envelope[],
  settle: Settle,
): Promise<Envelope[]> {
  const { database, log } = services;
  const now = services.now();
  const calledAt = now.toISOString();
  const noted = await noteLeaving(database.acrossAcademies, envelopes.flat(), now).catch(
    (err: unknown) => {
      log.error({ err }, 'messages could not be noted as leaving');
      return new Set<string>();
    },
  );
  const leaving: Envelope[] = [];
  for (const envelope of envelopes) {
    if (envelope.every(({ id }) => noted.has(id))) {
      leaving.push(withEach(envelope, { leftAt: envelope[0].leftAt ?? calledAt, calledAt }));
    } else {
      for (const claim of envelope) settle(claim, notCalled(claim, now));
    }
  }
  return leaving;
}
