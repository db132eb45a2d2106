import { ApiError } from '@pickup/core/api-error';
import type { Role, User } from '@pickup/core/contract/user';
import { sql } from 'kysely';
import { unusedLinkCode } from '../../access/codes.ts';
import { recordAudit } from '../../audit/record.ts';
import type { Database, Db, Work } from '../../db/database.ts';

/**
 * One change to who belongs to an academy, refused if it leaves no administrator. Joining and
 * leaving cross the academy's border, so row-level security does not confine `work`.
 */
export function changeMembership<Result>(
  database: Database,
  academyId: string,
  work: Work<Result>,
): Promise<Result> {
  return database.acrossAcademies.transaction().execute(async (db) => {
    // The lock keeps two administrators from removing each other at once.
    await sql`select set_config('app.academy_id', ${academyId}, true),
      pg_advisory_xact_lock(hashtext('membership'), hashtext(${academyId}))`.execute(db);
    const result = await work(db);
    await db
      .selectFrom('appUser')
      .select('id')
      .where('academyId', '=', academyId)
      .where('role', '=', 'admin')
      .executeTakeFirstOrThrow(() => new ApiError('last_admin'));
    return result;
  });
}

interface Joining {
  academyId: string;
  linkCode: string;
  role: Role;
}

/** Links whoever waits with this code. The code changes, so it cannot be used again. */
export async function join(db: Db, { academyId, linkCode, role }: Joining): Promise<User> {
  return db
    .updateTable('appUser')
    .set({ academyId, role, linkCode: await unusedLinkCode(db) })
    .where('linkCode', '=', linkCode)
    .where('academyId', 'is', null)
    .returningAll()
    .executeTakeFirstOrThrow(() => new ApiError('unknown_link_code'));
}

/** Creates an academy, and returns its first administrator. */
export function createAcademy(
  database: Database,
  { name, linkCode, at }: { name: string; linkCode: string; at: Date },
): Promise<User> {
  const academyId = crypto.randomUUID();
  return changeMembership(database, academyId, async (db) => {
    await db.insertInto('academy').values({ id: academyId, name, createdAt: at }).execute();
    const admin = await join(db, { academyId, linkCode, role: 'admin' });
    const entry = { actor: { id: null, name: '' }, subjectId: admin.id, detail: admin.role, at };
    await recordAudit(db, { action: 'role_changed', ...entry });
    return admin;
  });
}
