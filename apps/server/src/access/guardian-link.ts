import { createHmac, timingSafeEqual } from 'node:crypto';
import type { MessageType } from '@pickup/core/contract/notice';
import { CODE_DIGITS } from '@pickup/core/families/limits';
import { sql } from 'kysely';
import type { Services } from '../services.ts';

export const LINK_PATH = '/ride';
export const FAMILY_PATH = '/family';

const ID_BYTES = 16;
const SIGNATURE_BYTES = 16;

/**
 * Whether the row `message` may carry a link, and so whether that link opens: it tells of a
 * boarding or an approach, and since it was queued neither the boarding, the consent, the guardian's
 * number nor the student has been withdrawn. Consent given again revives no earlier link.
 */
export const carriesLink = sql<boolean>`(message.type in ('boarding', 'approach') and exists (
  select from guardian join student on student.id = guardian.student_id
  where guardian.id = message.guardian_id and guardian.phone = message.recipient
    and guardian.link_consent_at <= message.created_at
    and guardian.removed_at is null and student.deleted_at is null
    and not exists (select from withdrawal where withdrawal.event_id = message.event_id and not link_stays)
    and not exists (
      select from link_revocation
      where link_revocation.student_id = student.id and revoked_at >= message.created_at)))`;

/** A message's id with its signature: 43 characters, which keeps the message short. */
function tokenFor({ keyring }: Pick<Services, 'keyring'>, id: Buffer): string {
  const signature = createHmac('sha256', keyring.keyFor('guardian-link')).update(id).digest();
  return Buffer.concat([id, signature], ID_BYTES + SIGNATURE_BYTES).toString('base64url');
}

/** The token is in the fragment, which no request line, Referer header or link preview carries. */
export function linkFor(
  services: Pick<Services, 'keyring' | 'publicUrl'>,
  messageId: string,
  path = LINK_PATH,
): string {
  const token = tokenFor(services, Buffer.from(messageId.replaceAll('-', ''), 'hex'));
  return `${services.publicUrl()}${path}#${token}`;
}

/** The sign-in code that a message carries. */
export function codeFor({ keyring }: Pick<Services, 'keyring'>, messageId: string): string {
  const digest = createHmac('sha256', keyring.keyFor('family-code')).update(messageId).digest();
  return String(digest.readUIntBE(0, 6) % 10 ** CODE_DIGITS).padStart(CODE_DIGITS, '0');
}

/** A message's link or code. It is derived as the message leaves, so it is stored nowhere. */
export function secretOf(
  services: Pick<Services, 'keyring' | 'publicUrl'>,
  message: { id: string; type: MessageType; eventId: string | null; carriesLink: boolean },
): string | undefined {
  if (message.type === 'family_code') return codeFor(services, message.id);
  if (message.type === 'family_invitation') return linkFor(services, message.id, FAMILY_PATH);
  if (!message.carriesLink) return undefined;
  // Before boarding there is no ride to show. The family's page asks who is looking.
  return message.eventId ? linkFor(services, message.id) : services.publicUrl() + FAMILY_PATH;
}

/** The id of the message that a token was made for, or null if this server did not make it. */
export function messageIdIn(services: Pick<Services, 'keyring'>, token: string): string | null {
  const id = Buffer.from(token, 'base64url').subarray(0, ID_BYTES);
  const [given, genuine] = [Buffer.from(token), Buffer.from(tokenFor(services, id))];
  const matches = given.length === genuine.length && timingSafeEqual(given, genuine);
  return matches ? id.toString('hex') : null;
}
