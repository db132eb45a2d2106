import type { Outcome } from '@pickup/core/dispatcher';
import { isTrouble } from '@pickup/core/messages/fail-reasons';
import { millisOf, MINUTE } from '@pickup/core/seoul-time';
import type { Services } from '../../../services.ts';
import { askGateway } from './ask-gateway.ts';
import { carrierOf } from './carriers.ts';
import type { Claim } from './claims.ts';
import { outgoing, referenceOf, type Envelope } from './envelope.ts';
import { HEAD_START } from './line.ts';
import { objectionTo } from './objections.ts';
import { advance, awaitGateway, awaitReport, putBack, unconfirmed } from './progress.ts';
import type { Progress } from './progress.ts';

// A carrier's three calls for one envelope, and what each answer or silence means for a claim in it.

/** Undefined is silence. */
type Answer = Outcome | null | undefined;

/** No request is under way for this long, and no listing lags so far. */
export const NO_TRACE_FOR = 2 * MINUTE;

/** It messages nobody, so no answer is a certain failure. */
export async function prepare(services: Services, envelope: Envelope): Promise<Outcome> {
  const carrier = carrierOf(services, envelope[0]);
  const outcome = await askGateway(services.log, () =>
    carrier.prepare?.(outgoing(services, envelope)),
  );
  return outcome ?? { result: 'failed', reason: 'gateway_unavailable' };
}

/** Where a message stands when `send` was not called after all. */
export const notCalled = (claim: Claim, now: Date): Progress =>
  claim.mayHaveLeft ? inDoubt(claim, now) : putBack(claim);

/** Its line waits for the look-up, which tells a lost call from a gateway that is away. */
const inDoubt = (claim: Claim, now: Date): Progress => ({
  ...awaitReport(claim, now),
  holdsLine: true,
});

export async function send(services: Services, envelope: Envelope): Promise<Answer | 'not called'> {
  const { log, now } = services;
  const [claim] = envelope;
  const carrier = carrierOf(services, claim);
  // This process or its database stood still, and the next in line may have gone meanwhile.
  const stalled = now().getTime() - millisOf(claim.calledAt ?? 0) > HEAD_START / 3;
  if (stalled) return 'not called';

  const handover = { receipt: claim.receipt ?? undefined, repeat: claim.mayHaveLeft || undefined };
  return askGateway(log, () => carrier.send(outgoing(services, envelope), handover));
}

export function afterSend(
  services: Services,
  claim: Claim,
  answer: Answer | 'not called',
  now: Date,
): Progress {
  if (answer === 'not called') return notCalled(claim, now);
  if (claim.mayHaveLeft) return afterRepeat(claim, answer, now);
  if (answer) return advance(claim, answer, now);
  return carrierOf(services, claim).lookup ? inDoubt(claim, now) : unconfirmed(claim);
}

function afterRepeat(claim: Claim, outcome: Answer, now: Date): Progress {
  // The gateway has just answered a look-up, so it may be this message alone that hangs.
  if (!outcome) return { ...awaitGateway(claim, 'gateway_unavailable', now), holdsLine: false };
  if (outcome.result !== 'failed') return advance(claim, outcome, now);
  // That this call was refused says nothing of the one whose answer was lost.
  return isTrouble(outcome.reason)
    ? awaitGateway(claim, outcome.reason, now)
    : awaitReport(claim, now);
}

export function lookUp(services: Services, claim: Claim): Promise<Answer> {
  const carrier = carrierOf(services, claim);
  return askGateway(services.log, () =>
    carrier.lookup?.({
      reference: referenceOf(claim),
      recipient: claim.recipient,
      sentAt: new Date(claim.leftAt ?? claim.occurredAt),
      receipt: claim.receipt ?? undefined,
    }),
  );
}

export function afterLookUp(
  services: Services,
  claim: Claim,
  found: Answer,
  now: Date,
): Progress | 'repeat' {
  // Only a final report can show that a message which was held back had arrived after all.
  const isNoNews = found?.result === 'accepted' && claim.failReason === 'superseded';
  if (found && !isNoNews) return advance(claim, found, now);

  const objection = objectionTo(services, claim);
  const unknown = awaitReport(claim, now);
  if (objection === 'superseded' && !claim.accepted) {
    return { ...unknown, state: 'failed', failReason: objection };
  }
  if (objection || claim.withdrawn) return unknown;
  if (found === null) return 'repeat';
  const gatewayIsAway = carrierOf(services, claim).lookup && !claim.accepted;
  return gatewayIsAway ? awaitGateway(claim, 'gateway_unavailable', now) : unknown;
}

/**
 * For a claim whose envelope must not be repeated, since a sibling's part is no longer true. Once
 * the gateway has long shown no trace of it, it never arrived, and the claim makes a new attempt.
 */
export function notRepeatable(claim: Claim, now: Date): Progress {
  const neverArrived = millisOf(now) - millisOf(claim.calledAt ?? now) >= NO_TRACE_FOR;
  if (!neverArrived) return awaitReport(claim, now);
  return { ...putBack(claim), attempt: claim.attempt + 1 };
}
