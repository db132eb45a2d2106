import { ApiError } from '@pickup/core/api-error';
import {
  logIn,
  logOut,
  refreshSession,
  revokeSession,
  signUp,
} from '@pickup/core/contract/accounts';
import { HOUR, MINUTE } from '@pickup/core/seoul-time';
import { unusedLinkCode } from '../../access/codes.ts';
import { limitAttempts, limitFailures, type Allowance } from '../../access/throttle.ts';
import type { Feature } from '../../http/feature.ts';
import { hashNewPassword, isPassword } from './passwords.ts';
import {
  deviceTokenOf,
  endSession,
  endSessionOfToken,
  renewSession,
  startSession,
} from './sessions.ts';

/**
 * A device that has signed in before has an allowance of its own, which no stranger can use up.
 * The others go narrowest first, so that one guesser cannot exhaust the account's, or the address
 * that a carrier's phones share.
 */
function wrongPasswords(email: string, address: string, isKnownDevice: boolean): Allowance[] {
  const perMillis = 15 * MINUTE;
  if (isKnownDevice) return [{ key: ['login-known', email], attempts: 10, perMillis }];
  return [
    { key: ['login', email, address], attempts: 10, perMillis },
    { key: ['login-account', email], attempts: 100, perMillis },
    { key: ['login-address', address], attempts: 500, perMillis },
  ];
}

export const signIn: Feature = (api, services) => {
  const everyone = services.database.acrossAcademies;

  api.serve(signUp, async ({ body: { password, ...profile }, request, now }) => {
    const signUps = { key: ['sign-up', request.ip], attempts: 200, perMillis: HOUR };
    await limitAttempts(services, [signUps]);
    const passwordHash = await hashNewPassword(password);
    return everyone.transaction().execute(async (db) => {
      const user = await db
        .insertInto('appUser')
        .values({ ...profile, linkCode: await unusedLinkCode(db), createdAt: now })
        .onConflict((conflict) => conflict.column('email').doNothing())
        .returningAll()
        .executeTakeFirstOrThrow(() => new ApiError('email_taken'));
      await db.insertInto('credential').values({ authUid: user.authUid, passwordHash }).execute();
      return startSession(db, services, user);
    });
  });

  api.serve(logIn, async ({ body: { email, password, deviceToken }, request }) => {
    const account = await everyone
      .selectFrom('appUser')
      .innerJoin('credential', 'credential.authUid', 'appUser.authUid')
      .selectAll('appUser')
      .select('passwordHash')
      .where('email', '=', email)
      .executeTakeFirst();
    const isKnownDevice = account !== undefined && deviceToken === deviceTokenOf(services, account);

    return limitFailures(services, wrongPasswords(email, request.ip, isKnownDevice), async () => {
      const isRight = await isPassword(account?.passwordHash, password);
      if (!account || !isRight) throw new ApiError('wrong_credentials');
      const { passwordHash, ...user } = account;
      return everyone.transaction().execute(async (db) => {
        // A password that was changed while this one was being checked must leave no session.
        await db
          .selectFrom('credential')
          .select('authUid')
          .where('authUid', '=', user.authUid)
          .where('passwordHash', '=', passwordHash)
          .forShare()
          .executeTakeFirstOrThrow(() => new ApiError('wrong_credentials'));
        return startSession(db, services, user);
      });
    });
  });

  api.serve(refreshSession, ({ body }) => renewSession(services, body.refreshToken));

  api.serve(logOut, ({ caller }) => endSession(services, caller, caller.sessionId));

  api.serve(revokeSession, ({ body }) => endSessionOfToken(services, body.logoutToken));
};
