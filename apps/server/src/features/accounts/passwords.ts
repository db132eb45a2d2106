import { hash, verify } from '@node-rs/argon2';
import { ApiError } from '@pickup/core/api-error';
import { MINUTE } from '@pickup/core/seoul-time';
import type { Caller } from '../../access/caller.ts';
import { limitFailures } from '../../access/throttle.ts';
import type { Db } from '../../db/database.ts';
import type { Services } from '../../services.ts';

// OWASP's choice for argon2id, which is the library's default algorithm.
const COST = { memoryCost: 19_456, timeCost: 2, parallelism: 1 };

/** The hash to store for a newly chosen password. One that guessers try first is refused. */
export async function hashNewPassword(password: string): Promise<string> {
  // Loaded on first use: the list is large, and would slow every start.
  const { dictionary } = await import('@zxcvbn-ts/language-common');
  if (dictionary['passwords-common'].includes(password.toLowerCase())) {
    throw new ApiError('common_password');
  }
  return hash(password, COST);
}

/** Takes as long when there is no hash, so that the time does not tell who has an account. */
export function isPassword(passwordHash: string | undefined, password: string): Promise<boolean> {
  return passwordHash ? verify(passwordHash, password) : hash(password, COST).then(() => false);
}

/** Asked before a change that somebody holding an unlocked phone must not be able to make. */
export function confirmPassword(
  services: Services,
  caller: Caller,
  password: string,
): Promise<void> {
  const guesses = { key: ['confirm', caller.sessionId], attempts: 10, perMillis: 15 * MINUTE };
  return limitFailures(services, [guesses], async () => {
    const credential = await services.database.acrossAcademies
      .selectFrom('credential')
      .innerJoin('appUser', 'appUser.authUid', 'credential.authUid')
      .select('passwordHash')
      .where('appUser.id', '=', caller.id)
      .executeTakeFirst();
    if (!(await isPassword(credential?.passwordHash, password)))
      throw new ApiError('wrong_password');
  });
}

/** Replaces a password, and ends every reset code and sign-in but the one to keep. */
export async function replacePassword(
  db: Db,
  userId: string,
  passwordHash: string,
  keptSessionId: string | null = null,
): Promise<void> {
  await db
    .updateTable('credential')
    .set({ passwordHash })
    .where('authUid', '=', db.selectFrom('appUser').select('authUid').where('id', '=', userId))
    .execute();
  await db.deleteFrom('resetCode').where('userId', '=', userId).execute();
  await db
    .deleteFrom('session')
    .where('userId', '=', userId)
    .where('id', 'is distinct from', keptSessionId)
    .execute();
}
