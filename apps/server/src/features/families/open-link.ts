import { found } from '@pickup/core/api-error';
import { DAY } from '@pickup/core/seoul-time';
import { sql } from 'kysely';
import { guardianshipColumns, type Guardianship } from '../../access/family.ts';
import { carriesLink } from '../../access/guardian-link.ts';
import type { Services } from '../../services.ts';

const LINK_LIFE = 7 * DAY;

/** Whom a living link speaks for, and the boarding that it was sent for. */
export interface Link extends Guardianship {
  messageId: string;
  eventId: string;
}

/** A dead link answers exactly as one that never existed. */
export async function openLink({ database, now }: Services, messageId: string): Promise<Link> {
  const { rows } = await sql<Link>`
    select message.id as message_id, event_id, ${guardianshipColumns}
    from message
    join academy on academy.id = message.academy_id
    join student on student.id = message.student_id
    join guardian on guardian.id = message.guardian_id
    where message.id = ${messageId} and ${carriesLink}
      and message.created_at > ${new Date(now().getTime() - LINK_LIFE)}`.execute(
    database.acrossAcademies,
  );
  return found(rows[0]);
}
