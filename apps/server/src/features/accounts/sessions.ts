import { ApiError } from '@pickup/core/api-error';
import type { SignedIn } from '@pickup/core/contract/accounts';
import type { User } from '@pickup/core/contract/user';
import { addDays, HOUR, seoulDay, seoulMoment } from '@pickup/core/seoul-time';
import { jwtVerify, SignJWT } from 'jose';
import { sql, type RawBuilder } from 'kysely';
import { signAccessToken } from '../../access/access-token.ts';
import { keyedDigest } from '../../access/digest.ts';
import { believedTime } from '../../db/believed-time.ts';
import type { Db } from '../../db/database.ts';
import type { Services } from '../../services.ts';

const IDLE_DAYS = 30;
const ABSOLUTE_DAYS = 180;

/** Sessions run out only at four in the morning, when no van is on the road. */
export function hasRunOut(now: Date): RawBuilder<boolean> {
  const day = seoulDay(now.getTime() - 4 * HOUR);
  const daysAgo = (days: number): Date => seoulMoment(addDays(day, -days), '04:00');
  return sql`(created_at < ${daysAgo(ABSOLUTE_DAYS)}
    or coalesce(refreshed_at, created_at) < ${daysAgo(IDLE_DAYS)})`;
}

/** Proves that a device has signed in to this account before. It opens nothing. */
export const deviceTokenOf = ({ keyring }: Services, { authUid }: User): string =>
  keyedDigest(keyring, 'device-token', authUid);

type Purpose = 'refresh-token' | 'logout-token';

interface Claims {
  sub: string;
  generation: number;
}

const sign = ({ keyring }: Services, purpose: Purpose, claims: Claims): Promise<string> =>
  new SignJWT({ ...claims })
    .setProtectedHeader({ alg: 'HS256' })
    .setAudience(purpose)
    .sign(keyring.keyFor(purpose));

async function claimsOf({ keyring }: Services, purpose: Purpose, token: string): Promise<Claims> {
  const expected = { algorithms: ['HS256'], audience: purpose };
  const { payload } = await jwtVerify<Claims>(token, keyring.keyFor(purpose), expected).catch(
    () => {
      throw new ApiError('unauthenticated');
    },
  );
  return payload;
}

async function tokensFor(services: Services, user: User, claims: Claims): Promise<SignedIn> {
  return {
    user,
    deviceToken: deviceTokenOf(services, user),
    accessToken: await signAccessToken(services, claims.sub),
    refreshToken: await sign(services, 'refresh-token', claims),
    logoutToken: await sign(services, 'logout-token', claims),
  };
}

const userOfSession = (db: Db, sessionId: string): Promise<User | undefined> =>
  db
    .selectFrom('session')
    .innerJoin('appUser', 'appUser.id', 'session.userId')
    .selectAll('appUser')
    .where('session.id', '=', sessionId)
    .executeTakeFirst();

export async function startSession(db: Db, services: Services, user: User): Promise<SignedIn> {
  const { id } = await db
    .insertInto('session')
    .values({ userId: user.id, createdAt: services.now() })
    .returning('id')
    .executeTakeFirstOrThrow();
  services.log.info({ userId: user.id }, 'signed in');
  return tokensFor(services, user, { sub: id, generation: 1 });
}

/**
 * Trades a refresh token for its successor. Until that has been used the trade can be repeated,
 * so a lost reply signs nobody out. An older token can only be a copy, and ends the session.
 */
export async function renewSession(services: Services, refreshToken: string): Promise<SignedIn> {
  const db = services.database.acrossAcademies;
  const now = services.now();
  const { sub, generation } = await claimsOf(services, 'refresh-token', refreshToken);
  const user = await userOfSession(db, sub);
  if (!user) throw new ApiError('unauthenticated');

  async function renewAt(time: Date): Promise<boolean> {
    const { numUpdatedRows } = await db
      .updateTable('session')
      .set({ usedGeneration: generation, refreshedAt: time })
      .where('id', '=', sub)
      .where('usedGeneration', '<=', generation)
      .where((eb) => eb.not(hasRunOut(time)))
      .executeTakeFirst();
    return numUpdatedRows > 0;
  }
  // A clock that has jumped ahead must not sign out the crews on the road.
  const renewed = (await renewAt(now)) || (await renewAt(await believedTime(db, now)));
  if (renewed) return tokensFor(services, user, { sub, generation: generation + 1 });

  await endSession(services, user, sub);
  throw new ApiError('unauthenticated');
}

type Member = Pick<User, 'id' | 'academyId'>;

export async function endSession(
  services: Services,
  user: Member,
  sessionId: string,
): Promise<void> {
  await services.database.acrossAcademies
    .deleteFrom('session')
    .where('id', '=', sessionId)
    .execute();
  services.log.info({ userId: user.id }, 'signed out');
  announceAccountChange(services, user);
}

/** For a logout that was made with no signal. The session may have ended since. */
export async function endSessionOfToken(services: Services, logoutToken: string): Promise<void> {
  const { sub } = await claimsOf(services, 'logout-token', logoutToken);
  const user = await userOfSession(services.database.acrossAcademies, sub);
  if (user) await endSession(services, user, sub);
}

/** Has the academy's screens reload, and its live streams check their right to stay open. */
export function announceAccountChange({ changes }: Services, { academyId }: Member): void {
  if (academyId) changes.announce({ academyId });
}
