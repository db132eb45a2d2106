import { hash } from 'node:crypto';
import { ApiError } from '@pickup/core/api-error';
import { DAY, HOUR, millisOf } from '@pickup/core/seoul-time';
import { sql, type RawBuilder } from 'kysely';
import type { Services } from '../services.ts';

/** One guardian of one child. */
export interface Guardianship {
  academyId: string;
  academyName: string;
  academyPhone: string;
  studentId: string;
  studentName: string;
  guardianId: string;
  guardianName: string;
}

/** A number that a browser has proved, and the children who are open to it. */
export interface Family {
  signInId: string;
  phone: string;
  children: Guardianship[];
}

const IDLE_LIFE = 90 * DAY;
export const LONGEST_LIFE = 365 * DAY;

/** From the rows `academy`, `student` and `guardian`. */
export const guardianshipColumns = sql`
  academy.id as academy_id, academy.name as academy_name, academy.phone as academy_phone,
  student.id as student_id, student.name as student_name,
  guardian.id as guardian_id, guardian.name as guardian_name`;

/** Whether the row `family_sign_in` has yet to run out. */
export const signInLasts = (now: Date): RawBuilder<boolean> => sql`(
  family_sign_in.seen_at > ${new Date(now.getTime() - IDLE_LIFE)}
  and family_sign_in.created_at > ${new Date(now.getTime() - LONGEST_LIFE)})`;

/** The token is 256 random bits, so its plain hash gives nothing away. */
export const digestOfToken = (token: string): string => hash('sha256', token, 'base64url');

/** Gives the family behind an Authorization header. Its children are read afresh every time. */
export async function admitFamily(services: Services, authorization = ''): Promise<Family> {
  const db = services.database.acrossAcademies;
  const now = services.now();
  const token = authorization.replace(/^Bearer /i, '');
  const { rows } = await sql<Guardianship & { signInId: string; phone: string; seenAt: string }>`
    select family_sign_in.id as sign_in_id, guardian.phone, seen_at, ${guardianshipColumns}
    from family_sign_in
    join guardian using (academy_id, phone)
    join student on student.id = guardian.student_id
    join academy on academy.id = guardian.academy_id
    where token_digest = ${digestOfToken(token)} and ${signInLasts(now)}
      and link_consent_at is not null and removed_at is null and deleted_at is null
    order by student.name, academy.name, student.id`.execute(db);
  if (!rows[0]) throw new ApiError('unauthenticated');

  const { signInId, phone, seenAt } = rows[0];
  if (now.getTime() - millisOf(seenAt) > HOUR) {
    await db.updateTable('familySignIn').set({ seenAt: now }).where('id', '=', signInId).execute();
  }
  return { signInId, phone, children: rows };
}
