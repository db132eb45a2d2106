import { found } from '@pickup/core/api-error';
import {
  linkStaff,
  listStaff,
  setStaffRole,
  signOutStaff,
  unlinkStaff,
} from '@pickup/core/contract/staff';
import type { User } from '@pickup/core/contract/user';
import { MINUTE } from '@pickup/core/seoul-time';
import { unusedLinkCode } from '../../access/codes.ts';
import { limitFailures } from '../../access/throttle.ts';
import { recordAudit } from '../../audit/record.ts';
import type { Db } from '../../db/database.ts';
import type { Feature } from '../../http/feature.ts';
import { dismissFromCrews } from '../timetable/index.ts';
import { changeMembership, join } from './membership.ts';

const withoutCode = (user: User): User => ({ ...user, linkCode: '' });

const findMember = (db: Db, academyId: string, id: string): Promise<User> =>
  db
    .selectFrom('appUser')
    .selectAll()
    .where('academyId', '=', academyId)
    .where('id', '=', id)
    .executeTakeFirst()
    .then(found);

export const staff: Feature = (api, services) => {
  const { database } = services;

  api.serve(listStaff, async ({ inAcademy }) => {
    const users = await inAcademy((db) =>
      db.selectFrom('appUser').selectAll().orderBy('name').orderBy('id').execute(),
    );
    return users.map(withoutCode);
  });

  api.serve(linkStaff, ({ caller, body, now }) => {
    const { academyId } = caller;
    const guesses = { key: ['link', academyId], attempts: 10, perMillis: 15 * MINUTE };
    return limitFailures(services, [guesses], () =>
      changeMembership(database, academyId, async (db) => {
        const user = await join(db, { academyId, linkCode: body.linkCode, role: 'chaperone' });
        await recordAudit(db, {
          action: 'staff_linked',
          actor: caller,
          subjectId: user.id,
          at: now,
        });
        return withoutCode(user);
      }),
    );
  });

  api.serve(setStaffRole, ({ caller, params: { id }, body: { role }, now }) =>
    changeMembership(database, caller.academyId, async (db) => {
      const user = await findMember(db, caller.academyId, id);
      if (user.role !== role) {
        await db.updateTable('appUser').set({ role }).where('id', '=', id).execute();
        const entry = { actor: caller, subjectId: id, detail: role, at: now };
        await recordAudit(db, { action: 'role_changed', ...entry });
      }
      return withoutCode({ ...user, role });
    }),
  );

  api.serve(signOutStaff, async ({ caller, params, request }) => {
    const db = database.acrossAcademies;
    const { id } = await findMember(db, caller.academyId, params.id);
    await db.deleteFrom('session').where('userId', '=', id).execute();
    request.log.info({ userId: id, by: caller.id }, 'signed out everywhere');
  });

  api.serve(unlinkStaff, ({ caller, params, now }) =>
    changeMembership(database, caller.academyId, async (db) => {
      const { id } = await findMember(db, caller.academyId, params.id);
      // Holds off an assignment being made at this moment, which would outlive the link.
      await db.selectFrom('appUser').select('id').where('id', '=', id).forUpdate().execute();
      await dismissFromCrews(db, id);
      const linkCode = await unusedLinkCode(db);
      await db
        .updateTable('appUser')
        .set({
          academyId: null,
          role: 'chaperone',
          locationConsent: null,
          liveConsent: null,
          linkCode,
        })
        .where('id', '=', id)
        .execute();
      await recordAudit(db, { action: 'staff_unlinked', actor: caller, subjectId: id, at: now });
    }),
  );
};
