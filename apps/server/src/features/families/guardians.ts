import { ApiError, found } from '@pickup/core/api-error';
import type { ListedGuardian } from '@pickup/core/contract/guardians';
import { toInvite } from '@pickup/core/families/passes';
import { seoulDay } from '@pickup/core/seoul-time';
import type { Db } from '../../db/database.ts';
import { lockRoster } from '../../db/roster-lock.ts';
import type { Services } from '../../services.ts';
import { opensBy, passLasts, sendPasses } from './passes.ts';
import { selectSignIns } from './sign-ins.ts';

const INVITATIONS_IN_A_DAY = 3;

/** The academy's guardians, or just the one with `id`. */
export async function loadGuardians(db: Db, now: Date, id?: string): Promise<ListedGuardian[]> {
  const [guardians, invitations, signIns] = await Promise.all([
    db
      .selectFrom('guardian')
      .innerJoin('student', 'student.id', 'studentId')
      .select(['guardian.id', 'guardian.name', 'phone', 'studentId', 'grade'])
      .select(['student.name as studentName', opensBy.as('opensBy')])
      .where('removedAt', 'is', null)
      .where('deletedAt', 'is', null)
      .where((row) => row.and({ 'guardian.id': id }))
      .orderBy('student.name')
      .orderBy('studentId')
      .orderBy('position')
      .execute(),
    db
      .selectFrom('familyPass')
      .innerJoin('guardian', 'guardian.id', 'guardianId')
      .select(['phone', 'createdAt'])
      .where('removedAt', 'is', null)
      .where(passLasts('family_invitation', now))
      .orderBy('createdAt')
      .execute(),
    selectSignIns(db, now).execute(),
  ]);
  const invitedAt = new Map(invitations.map(({ phone, createdAt }) => [phone, createdAt]));
  const signInsOf = Map.groupBy(signIns, ({ phone }) => phone);
  return guardians.map((guardian) => ({
    ...guardian,
    invitedAt: invitedAt.get(guardian.phone) ?? null,
    signIns: guardian.opensBy === 'consent' ? (signInsOf.get(guardian.phone) ?? []) : [],
  }));
}

export const requireGuardian = async (db: Db, now: Date, id: string): Promise<ListedGuardian> =>
  found((await loadGuardians(db, now, id))[0]);

async function invite(db: Db, services: Services, guardians: ListedGuardian[]): Promise<void> {
  const academy = await db
    .selectFrom('academy')
    .select(['id as academyId', 'name as academyName'])
    .executeTakeFirstOrThrow();
  const addressees = guardians.map((it) => ({ ...it, ...academy, guardianId: it.id }));
  await sendPasses(db, services, 'family_invitation', addressees);
}

/** Returns how many numbers it invited. Pressed twice, it invites nobody twice. */
export async function inviteEveryone(db: Db, services: Services): Promise<number> {
  await lockRoster(db);
  const guardians = toInvite(await loadGuardians(db, services.now()));
  await invite(db, services, guardians);
  return guardians.length;
}

export async function inviteOne(db: Db, services: Services, id: string): Promise<void> {
  await lockRoster(db);
  const guardian = await requireGuardian(db, services.now(), id);
  if (!guardian.opensBy) throw new ApiError('consent_needed');
  const sentToday = await db
    .selectFrom('message')
    .select('id')
    .where((row) => row.and({ studentId: guardian.studentId, guardianId: id }))
    .where((row) => row.and({ type: 'family_invitation', day: seoulDay(services.now()) }))
    .execute();
  if (sentToday.length >= INVITATIONS_IN_A_DAY) throw new ApiError('invited_enough');
  await invite(db, services, [guardian]);
}

export async function endSignIns(db: Db, phone: string, id: string | undefined): Promise<void> {
  await db
    .deleteFrom('familySignIn')
    .where((row) => row.and({ phone, id }))
    .execute();
  if (id) return;
  const holders = db.selectFrom('guardian').select('id').where('phone', '=', phone);
  await db.deleteFrom('familyPass').where('guardianId', 'in', holders).execute();
}
