import { found } from '@pickup/core/api-error';
import type { LocationConsent, User } from '@pickup/core/contract/user';
import type { Caller } from '../../access/caller.ts';
import { recordAudit } from '../../audit/record.ts';
import { afterCommit, type Db } from '../../db/database.ts';
import type { Services } from '../../services.ts';
import { announceAccountChange } from './sessions.ts';

async function wasWithdrawnBetween(db: Db, userId: string, from: Date, to: Date): Promise<boolean> {
  const withdrawal = await db
    .selectFrom('auditEntry')
    .select('action')
    .where((row) => row.and({ action: 'consent_changed', subjectId: userId, detail: 'withdrawn' }))
    .where('createdAt', '>', from.toISOString())
    .where('createdAt', '<=', to.toISOString())
    .executeTakeFirst();
  return withdrawal !== undefined;
}

export function consentAfter(
  before: Caller,
  { granted, live }: LocationConsent,
): Pick<Caller, 'locationConsent' | 'liveConsent'> {
  return { locationConsent: granted, liveConsent: granted ? (live ?? before.liveConsent) : null };
}

/** A consent that arrives late does not overrule a withdrawal made since. */
export async function recordConsent(
  db: Db,
  services: Services,
  caller: Caller,
  wanted: LocationConsent,
  at: Date,
): Promise<User> {
  const granted = wanted.granted && !(await wasWithdrawnBetween(db, caller.id, at, services.now()));
  const user = await db
    .updateTable('appUser')
    .set(consentAfter(caller, { ...wanted, granted }))
    .where('id', '=', caller.id)
    .returningAll()
    .executeTakeFirst()
    .then(found);
  if (caller.locationConsent === granted && caller.liveConsent === user.liveConsent) return user;

  const extent = user.liveConsent ? 'granted_live' : 'granted';
  const detail = granted ? extent : 'withdrawn';
  await recordAudit(db, {
    action: 'consent_changed',
    actor: caller,
    subjectId: caller.id,
    detail,
    at,
  });
  afterCommit(db, () => announceAccountChange(services, user));
  return user;
}
