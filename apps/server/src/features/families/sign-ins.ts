import type { FamilySignIn } from '@pickup/core/contract/family-sign-in';
import { PASS_LIFE } from '@pickup/core/families/passes';
import { sql, type RawBuilder, type SelectQueryBuilder } from 'kysely';
import { digestOfToken, signInLasts, type Family } from '../../access/family.ts';
import type { Db } from '../../db/database.ts';
import type { Tables } from '../../db/tables.ts';

const BROWSERS_FOR_A_NUMBER = 10;

/** The browsers of a family's number that open one of its academies. A number can change hands. */
export const signInsOf = ({ phone, children }: Family): RawBuilder<boolean> => sql`id in (
  select id from family_sign_in
  where phone = ${phone} and academy_id = any(${children.map(({ academyId }) => academyId)}))`;

export function selectSignIns(
  db: Db,
  now: Date,
): SelectQueryBuilder<Tables, 'familySignIn', FamilySignIn & { phone: string }> {
  return db
    .selectFrom('familySignIn')
    .select(['id', 'phone', 'device', 'createdAt', 'seenAt'])
    .distinct()
    .where(signInLasts(now))
    .orderBy('createdAt');
}

export async function isSignedIn(db: Db, token: string, now: Date): Promise<boolean> {
  const own = await selectSignIns(db, now)
    .where('tokenDigest', '=', digestOfToken(token))
    .execute();
  return own.length > 0;
}

/** Remembers a browser, in place of the longest unused if the number has too many. */
export async function addSignIn(
  db: Db,
  browser: Record<'id' | 'tokenDigest' | 'phone' | 'device', string>,
  now: Date,
): Promise<void> {
  const surplus = db
    .selectFrom('familySignIn')
    .select('id')
    .where('phone', '=', browser.phone)
    .orderBy('seenAt', 'desc')
    .offset(BROWSERS_FOR_A_NUMBER - 1);
  await db.deleteFrom('familySignIn').where('id', 'in', surplus).execute();
  await db
    .insertInto('familySignIn')
    .values({ ...browser, createdAt: now, seenAt: now })
    .execute();
}

export async function sweepFamilySignIns(db: Db, now: Date): Promise<void> {
  await db
    .deleteFrom('familySignIn')
    .where((row) => row.not(signInLasts(now)))
    .execute();
  const oldest = new Date(now.getTime() - PASS_LIFE.family_invitation);
  await db.deleteFrom('familyPass').where('createdAt', '<', oldest.toISOString()).execute();
}
