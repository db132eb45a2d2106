import { ApiError } from '@pickup/core/api-error';
import {
  requestPasswordReset,
  RESET_CODE_LENGTH,
  RESET_CODE_MINUTES,
  resetPassword,
} from '@pickup/core/contract/accounts';
import { MINUTE } from '@pickup/core/seoul-time';
import { randomCode } from '../../access/codes.ts';
import { keyedDigest } from '../../access/digest.ts';
import { limitAttempts, limitFailures, spend } from '../../access/throttle.ts';
import type { Feature } from '../../http/feature.ts';
import { hashNewPassword, replacePassword } from './passwords.ts';
import { mailResetCode } from './reset-mail.ts';
import { announceAccountChange, startSession } from './sessions.ts';

const LIFETIME = RESET_CODE_MINUTES * MINUTE;

/**
 * A stranger can spoil nobody's reset: neither a wrong guess nor a newer code ends a code, and
 * mail is held back only while the inbox already has codes that work.
 */
export const passwordReset: Feature = (api, services) => {
  const { settings, keyring, log } = services;
  const everyone = services.database.acrossAcademies;
  const digestOf = (email: string, code: string): string =>
    keyedDigest(keyring, 'reset-code', email, code);

  async function sendCode(smtpUrl: string, email: string, now: Date): Promise<void> {
    const user = await everyone
      .selectFrom('appUser')
      .select('id')
      .where('email', '=', email)
      .executeTakeFirst();
    const mails = { key: ['reset-mail', email], attempts: 3, perMillis: LIFETIME };
    if (!user || !(await spend(services, mails))) return;
    const code = randomCode(RESET_CODE_LENGTH);
    const expiresAt = new Date(now.getTime() + LIFETIME);
    await everyone
      .insertInto('resetCode')
      .values({ digest: digestOf(email, code), userId: user.id, expiresAt })
      .execute();
    await mailResetCode(services, smtpUrl, { to: email, code });
  }

  api.serve(requestPasswordReset, async ({ body: { email }, request, now }) => {
    await limitAttempts(services, [
      { key: ['reset-request', email, request.ip], attempts: 10, perMillis: LIFETIME },
      { key: ['reset-request-address', request.ip], attempts: 200, perMillis: LIFETIME },
    ]);
    if (!settings.SMTP_URL) return { serverSendsMail: false };
    // Not awaited: how long it takes, and whether it fails, would tell who has an account.
    sendCode(settings.SMTP_URL, email, now).catch((err: unknown) =>
      log.error({ err }, 'could not mail a reset code'),
    );
    return { serverSendsMail: true };
  });

  api.serve(resetPassword, async ({ body: { email, code, password }, request, now }) => {
    const guesses = [
      { key: ['reset', email, request.ip], attempts: 10, perMillis: LIFETIME },
      { key: ['reset-address', request.ip], attempts: 200, perMillis: LIFETIME },
    ];
    const signedIn = await limitFailures(services, guesses, () =>
      everyone.transaction().execute(async (db) => {
        const user = await db
          .deleteFrom('resetCode')
          .using('appUser')
          .whereRef('appUser.id', '=', 'resetCode.userId')
          .where('digest', '=', digestOf(email, code))
          .where('expiresAt', '>', now.toISOString())
          .returningAll('appUser')
          .executeTakeFirstOrThrow(() => new ApiError('wrong_reset_code'));
        await replacePassword(db, user.id, await hashNewPassword(password));
        return startSession(db, services, user);
      }),
    );
    log.info({ userId: signedIn.user.id }, 'password reset');
    announceAccountChange(services, signedIn.user);
    return signedIn;
  });
};
