import { found } from '@pickup/core/api-error';
import { DAY } from '@pickup/core/seoul-time';
import { sql } from 'kysely';
import { guardianshipColumns, type Guardianship } from '../../access/family.ts';
import { carriesLink } from '../../access/guardian-link.ts';
import { compiledOnce } from '../../db/compiled-once.ts';
import type { Services } from '../../services.ts';

const LINK_LIFE = 7 * DAY;

/** Whom a living link speaks for, and the boarding that it was sent for. */
export interface Link extends Guardianship {
  messageId: string;
  eventId: string;
}

const readLink = compiledOnce<{ messageId: string; sentAfter: Date }, Link>(
  (_, { messageId, sentAfter }) => sql`
    select message.id as message_id, event_id, ${guardianshipColumns}
    from message
    join academy on academy.id = message.academy_id
    join student on student.id = message.student_id
    join guardian on guardian.id = message.guardian_id
    where message.id = ${messageId} and ${carriesLink} and message.created_at > ${sentAfter}`,
);

/** A dead link answers exactly as one that never existed. */
export async function openLink({ database, now }: Services, messageId: string): Promise<Link> {
  const sentAfter = new Date(now().getTime() - LINK_LIFE);
  const [link] = await readLink(database.acrossAcademies, { messageId, sentAfter });
  return found(link);
}
