import type { Outcome, OutgoingMessage } from '@pickup/core/dispatcher';
import { composeMessage } from '@pickup/core/messages/compose';
import { isTrouble } from '@pickup/core/messages/fail-reasons';
import { millisOf } from '@pickup/core/seoul-time';
import { secretOf } from '../../../access/guardian-link.ts';
import type { Services } from '../../../services.ts';
import { askGateway } from './ask-gateway.ts';
import { carrierOf } from './carriers.ts';
import type { Claim } from './claims.ts';
import { HEAD_START } from './line.ts';
import { objectionTo } from './objections.ts';
import { advance, awaitGateway, awaitReport, putBack, unconfirmed } from './progress.ts';
import type { Progress } from './progress.ts';

// A carrier's three calls for one message, and what each answer or silence means for it.

/** It messages nobody, so no answer is a certain failure. */
export async function prepare(services: Services, claim: Claim): Promise<Outcome> {
  const carrier = carrierOf(services, claim);
  const outcome = await askGateway(services.log, () =>
    carrier.prepare?.(outgoing(services, claim)),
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

export async function send(services: Services, claim: Claim): Promise<Progress> {
  const { log, now } = services;
  const carrier = carrierOf(services, claim);
  // This process or its database stood still, and the next in line may have gone meanwhile.
  const stalled = now().getTime() - millisOf(claim.calledAt ?? 0) > HEAD_START / 3;
  if (stalled) return notCalled(claim, now());

  const handover = { receipt: claim.receipt ?? undefined, repeat: claim.mayHaveLeft || undefined };
  const outcome = await askGateway(log, () => carrier.send(outgoing(services, claim), handover));
  if (claim.mayHaveLeft) return afterRepeat(claim, outcome, now());
  if (outcome) return advance(claim, outcome, now());
  return carrier.lookup ? inDoubt(claim, now()) : unconfirmed(claim);
}

function afterRepeat(claim: Claim, outcome: Outcome | null | undefined, now: Date): Progress {
  // The gateway has just answered a look-up, so it may be this message alone that hangs.
  if (!outcome) return { ...awaitGateway(claim, 'gateway_unavailable', now), holdsLine: false };
  if (outcome.result !== 'failed') return advance(claim, outcome, now);
  // That this call was refused says nothing of the one whose answer was lost.
  return isTrouble(outcome.reason)
    ? awaitGateway(claim, outcome.reason, now)
    : awaitReport(claim, now);
}

export async function lookUp(services: Services, claim: Claim): Promise<Progress | 'repeat'> {
  const { log, now } = services;
  const carrier = carrierOf(services, claim);
  const found = await askGateway(log, () =>
    carrier.lookup?.({
      reference: referenceOf(claim),
      recipient: claim.recipient,
      sentAt: new Date(claim.leftAt ?? claim.occurredAt),
      receipt: claim.receipt ?? undefined,
    }),
  );
  // Only a final report can show that a message which was held back had arrived after all.
  const isNoNews = found?.result === 'accepted' && claim.failReason === 'superseded';
  if (found && !isNoNews) return advance(claim, found, now());

  const objection = objectionTo(services, claim);
  const unknown = awaitReport(claim, now());
  if (objection === 'superseded' && !claim.accepted) {
    return { ...unknown, state: 'failed', failReason: objection };
  }
  if (objection || claim.withdrawn) return unknown;
  if (found === null) return 'repeat';
  const gatewayIsAway = carrier.lookup && !claim.accepted;
  return gatewayIsAway ? awaitGateway(claim, 'gateway_unavailable', now()) : unknown;
}

const referenceOf = ({ id, attempt }: Claim): string => `${id}-${attempt}`;

function outgoing(services: Services, claim: Claim): OutgoingMessage {
  return {
    ...composeMessage(claim, secretOf(services, claim)),
    reference: referenceOf(claim),
    recipient: claim.recipient,
    fallback_sms: true,
  };
}
