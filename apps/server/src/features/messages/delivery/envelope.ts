import type { OutgoingMessage } from '@pickup/core/dispatcher';
import { composeShared, groupsOf, groupsThatShare, type Some } from '@pickup/core/messages/share';
import { NIL, v5 as idFrom } from 'uuid';
import { secretOf } from '../../../access/guardian-link.ts';
import type { Services } from '../../../services.ts';
import type { Claim } from './claims.ts';

/**
 * What the gateway takes as one message: a claim, or those of siblings who were tapped together.
 * Each keeps its own row, line and status, so any that cannot leave with the rest goes alone.
 */
export type Envelope = Some<Claim>;

export const referenceOf = ({ id, sharedBy, attempt }: Claim): string =>
  `${sharedBy ? idFrom(sharedBy.join(), NIL) : id}-${attempt}`;

export const withEach = ([first, ...others]: Envelope, fields: Partial<Claim>): Envelope => [
  { ...first, ...fields },
  ...others.map((claim) => ({ ...claim, ...fields })),
];

/** For claims that have reached nobody yet. */
export const packEnvelopes = (claims: readonly Claim[]): Envelope[] =>
  groupsOf(claims, ({ attempt }) => attempt)
    .flatMap((sameAttempt) => groupsThatShare(sameAttempt))
    .map((group) =>
      group.length > 1 ? withEach(group, { sharedBy: group.map(({ id }) => id) }) : group,
    );

/** For claims that were packed before. Another worker may hold part of an envelope. */
export const envelopesOf = (claims: readonly Claim[]): Envelope[] => groupsOf(claims, referenceOf);

export const isWhole = (envelope: Envelope): boolean =>
  envelope.length === (envelope[0].sharedBy?.length ?? 1);

/** Where these claims stand among all who first shared their envelope, unless they are all here. */
export const partsOf = (envelope: Envelope): number[] | undefined =>
  isWhole(envelope) ? undefined : envelope.map(({ id, sharedBy }) => sharedBy?.indexOf(id) ?? 0);

export function outgoing(services: Services, envelope: Envelope): OutgoingMessage {
  return {
    ...composeShared(envelope, (claim) => secretOf(services, claim)),
    reference: referenceOf(envelope[0]),
    recipient: envelope[0].recipient,
    fallback_sms: true,
  };
}
