import type { Db } from '../../db/database.ts';
import type { Feature } from '../../http/feature.ts';
import { ownAccount } from './own-account.ts';
import { passwordReset } from './password-reset.ts';
import { hasRunOut } from './sessions.ts';
import { signIn } from './sign-in.ts';
import { staff } from './staff.ts';

export { recordConsent } from './consent.ts';
export { createAcademy } from './membership.ts';

export const accounts: Feature = (api, services) => {
  for (const part of [signIn, passwordReset, ownAccount, staff]) part(api, services);
};

/** Deletes the sessions, reset codes and counts of attempts that no longer have any effect. */
export async function sweepSignIns(db: Db, now: Date): Promise<void> {
  await db.deleteFrom('session').where(hasRunOut(now)).execute();
  for (const table of ['resetCode', 'throttle'] as const) {
    await db.deleteFrom(table).where('expiresAt', '<=', now.toISOString()).execute();
  }
}
