import type { Outcome, OutgoingMessage } from '@pickup/core/dispatcher';
import { composeMessage } from '@pickup/core/messages/compose';
import type { FailReason } from '@pickup/core/messages/fail-reasons';
import { millisOf } from '@pickup/core/seoul-time';
import { linkFor } from '../../../access/guardian-link.ts';
import type { Services } from '../../../services.ts';
import { askGateway } from './ask-gateway.ts';
import { noteLeaving, type Claim } from './claims.ts';
import { dailyCap } from './daily-cap.ts';
import { advance, giveUp, shelfLife, unconfirmed, type Progress } from './progress.ts';

const STILL_UNKNOWN: Outcome = { result: 'accepted' };
const GATEWAY_DOWN: Outcome = { result: 'failed', reason: 'gateway_unavailable' };

/** Moves a claimed message one step on: sends it, or learns what became of it. */
export function takeTurn(services: Services, claim: Claim): Promise<Progress> {
  return claim.mayHaveLeft ? followUp(services, claim) : attempt(services, claim);
}

async function attempt(services: Services, claim: Claim): Promise<Progress> {
  const { dispatcher, database, log, now } = services;
  const objection = objectionTo(services, claim);
  if (objection) return giveUp(claim, objection);

  const message = outgoing(services, claim);
  let leaving = claim;
  if (dispatcher.prepare) {
    const prepared = (await askGateway(log, () => dispatcher.prepare?.(message))) ?? GATEWAY_DOWN;
    if (prepared.result === 'failed') return advance(claim, prepared, now());
    leaving = { ...claim, leftAt: now().toISOString(), receipt: prepared.receipt ?? null };
    if (!(await noteLeaving(database.acrossAcademies, leaving))) return claim;
  }

  const receipt = leaving.receipt ?? undefined;
  const outcome = await askGateway(log, () => dispatcher.send(message, { receipt }));
  if (!outcome && !dispatcher.lookup) return unconfirmed(leaving);
  return advance(leaving, outcome ?? STILL_UNKNOWN, now());
}

async function followUp(services: Services, claim: Claim): Promise<Progress> {
  const { dispatcher, log, now } = services;
  const found = await askGateway(log, () =>
    dispatcher.lookup?.({
      reference: referenceOf(claim),
      recipient: claim.recipient,
      sentAt: new Date(claim.leftAt ?? claim.occurredAt),
      receipt: claim.receipt ?? undefined,
    }),
  );
  const outcome = found === null ? await repeat(services, claim) : found;
  return advance(claim, outcome ?? STILL_UNKNOWN, now());
}

async function repeat(services: Services, claim: Claim): Promise<Outcome> {
  const { dispatcher, database, log } = services;
  const wanted =
    !objectionTo(services, claim) && (await noteLeaving(database.acrossAcademies, claim));
  if (!wanted) return STILL_UNKNOWN;

  const handover = { receipt: claim.receipt ?? undefined, repeat: true };
  const outcome = await askGateway(log, () => dispatcher.send(outgoing(services, claim), handover));
  // That this call was refused says nothing of the one whose answer was lost.
  return outcome && outcome.result !== 'failed' ? outcome : STILL_UNKNOWN;
}

function objectionTo({ settings, now }: Services, claim: Claim): FailReason | null {
  if (claim.recipientRemoved) return 'recipient_removed';
  const age = now().getTime() - millisOf(claim.resentAt ?? claim.occurredAt);
  if (age > shelfLife(claim.type)) return 'too_late';
  return claim.nthToday > dailyCap(settings) ? 'daily_cap' : null;
}

const referenceOf = ({ id, attempt }: Claim): string => `${id}-${attempt}`;

function outgoing(services: Services, claim: Claim): OutgoingMessage {
  return {
    ...composeMessage(claim, claim.carriesLink ? linkFor(services, claim.id) : undefined),
    reference: referenceOf(claim),
    recipient: claim.recipient,
    fallback_sms: true,
  };
}
