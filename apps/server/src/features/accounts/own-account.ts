import { found } from '@pickup/core/api-error';
import {
  changePassword,
  deleteAccount,
  getMe,
  Profile,
  setLocationConsent,
  updateProfile,
} from '@pickup/core/contract/accounts';
import type { User } from '@pickup/core/contract/user';
import { recordAudit } from '../../audit/record.ts';
import type { Db } from '../../db/database.ts';
import type { Feature } from '../../http/feature.ts';
import { requireVersion, withVersion } from '../../http/version.ts';
import { consentAfter, recordConsent } from './consent.ts';
import { changeMembership } from './membership.ts';
import { confirmPassword, hashNewPassword, replacePassword } from './passwords.ts';
import { announceAccountChange } from './sessions.ts';

const updateUser = (db: Db, id: string, fields: Partial<User>): Promise<User> =>
  db
    .updateTable('appUser')
    .set(fields)
    .where('id', '=', id)
    .returningAll()
    .executeTakeFirst()
    .then(found);

const deleteUser = (db: Db, id: string): Promise<unknown> =>
  db.deleteFrom('appUser').where('id', '=', id).execute();

export const ownAccount: Feature = (api, services) => {
  const { database, log } = services;
  const everyone = database.acrossAcademies;

  api.serve(getMe, async ({ caller }) => {
    const user = await everyone
      .selectFrom('appUser')
      .selectAll()
      .where('id', '=', caller.id)
      .executeTakeFirst();
    return withVersion(Profile, found(user));
  });

  api.serve(updateProfile, async ({ caller, body: { version, ...profile } }) => {
    const user = await everyone.transaction().execute(async (db) => {
      const current = await db
        .selectFrom('appUser')
        .selectAll()
        .where('id', '=', caller.id)
        .forNoKeyUpdate()
        .executeTakeFirst();
      requireVersion(Profile, found(current), version);
      return updateUser(db, caller.id, profile);
    });
    announceAccountChange(services, user);
    return withVersion(Profile, user);
  });

  api.serve(setLocationConsent, ({ caller, body, now }) =>
    caller.academyId
      ? database.withAcademy(caller.academyId, (db) =>
          recordConsent(db, services, caller, body, now),
        )
      : updateUser(everyone, caller.id, consentAfter(caller, body)),
  );

  api.serve(changePassword, async ({ caller, body }) => {
    await confirmPassword(services, caller, body.currentPassword);
    const passwordHash = await hashNewPassword(body.password);
    await everyone
      .transaction()
      .execute((db) => replacePassword(db, caller.id, passwordHash, caller.sessionId));
    log.info({ userId: caller.id }, 'password changed');
    announceAccountChange(services, caller);
  });

  api.serve(deleteAccount, async ({ caller, body, now }) => {
    await confirmPassword(services, caller, body.currentPassword);
    if (caller.academyId) {
      await changeMembership(database, caller.academyId, async (db) => {
        await recordAudit(db, { action: 'erased', actor: caller, subjectId: caller.id, at: now });
        await deleteUser(db, caller.id);
      });
    } else {
      await deleteUser(everyone, caller.id);
    }
    log.info({ userId: caller.id }, 'account deleted');
    announceAccountChange(services, caller);
  });
};
