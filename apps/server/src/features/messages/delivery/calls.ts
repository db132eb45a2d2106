import type { Outcome } from '@pickup/core/dispatcher';
import { isTrouble } from '@pickup/core/messages/fail-reasons';
import { millisOf } from '@pickup/core/seoul-time';
import type { Services } from '../../../services.ts';
import { askGateway } from './ask-gateway.ts';
import { carrierOf } from './carriers.ts';
import type { Claim } from './claims.ts';
import { outgoing, partsOf, referenceOf, type Envelope } from './envelope.ts';
import { HEAD_START } from './line.ts';
import { objectionTo } from './objections.ts';
import { advance, awaitGateway, awaitReport, putBack, unconfirmed } from './progress.ts';
import type { Progress } from './progress.ts';

// A carrier's three calls for one envelope, and what each answer or silence means for a claim in it.

/** Undefined is silence. */
type Answer = Outcome | null | undefined;

const NEVER_ARRIVED: Outcome = { result: 'failed', reason: 'gateway_unavailable' };

/** It messages nobody, so no answer is a certain failure. */
export async function prepare(services: Services, envelope: Envelope): Promise<Outcome> {
  const carrier = carrierOf(services, envelope[0]);
  const outcome = await askGateway(services.log, () =>
    carrier.prepare?.(outgoing(services, envelope)),
  );
  return outcome ?? NEVER_ARRIVED;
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

  const handover = {
    receipt: claim.receipt ?? undefined,
    repeat: claim.mayHaveLeft || undefined,
    parts: partsOf(envelope),
  };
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

/** Of all the calls under one reference the gateway takes one, which may not have named this child. */
function afterCallTaken(claim: Claim, outcome: Outcome, now: Date): Progress {
  const { parts } = outcome;
  if (!parts || !claim.sharedBy) return advance(claim, outcome, now);
  const named = claim.sharedBy.filter((_, place) => parts.includes(place));
  if (!named.includes(claim.id)) return advance(claim, NEVER_ARRIVED, now);
  const progress = advance(claim, outcome, now);
  // Not before the end, since its reference is made from those who first shared it.
  return progress.state === 'sent' ? { ...progress, sharedBy: named } : progress;
}

function afterRepeat(claim: Claim, outcome: Answer, now: Date): Progress {
  // The gateway has just answered a look-up, so it may be this message alone that hangs.
  if (!outcome) return { ...awaitGateway(claim, 'gateway_unavailable', now), holdsLine: false };
  if (outcome.result !== 'failed') return afterCallTaken(claim, outcome, now);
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
  if (found && !isNoNews) return afterCallTaken(claim, found, now);

  const objection = objectionTo(claim, now);
  const unknown = awaitReport(claim, now);
  if (objection === 'superseded' && !claim.accepted) {
    return { ...unknown, state: 'failed', failReason: objection };
  }
  if (objection || claim.withdrawn) return unknown;
  if (found === null) return 'repeat';
  const gatewayIsAway = carrierOf(services, claim).lookup && !claim.accepted;
  return gatewayIsAway ? awaitGateway(claim, 'gateway_unavailable', now) : unknown;
}
