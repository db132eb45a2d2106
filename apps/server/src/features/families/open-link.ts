import { found } from '@pickup/core/api-error';
import { DAY } from '@pickup/core/seoul-time';
import { sql } from 'kysely';
import { carriesLink } from '../../access/guardian-link.ts';
import type { Services } from '../../services.ts';

const LINK_LIFE = 7 * DAY;

/** Whom a living link speaks for, and the boarding that it was sent for. */
export interface Link {
  messageId: string;
  eventId: string;
  academyId: string;
  academyName: string;
  academyPhone: string;
  studentId: string;
  studentName: string;
  guardianId: string;
  guardianName: string;
}

/** A dead link answers exactly as one that never existed. */
export async function openLink({ database, now }: Services, messageId: string): Promise<Link> {
  const { rows } = await sql<Link>`
    select message.id as message_id, event_id,
      academy.id as academy_id, academy.name as academy_name, academy.phone as academy_phone,
      student.id as student_id, student.name as student_name,
      guardian.id as guardian_id, guardian.name as guardian_name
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
