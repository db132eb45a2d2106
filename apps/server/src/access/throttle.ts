import { ApiError } from '@pickup/core/api-error';
import { sql } from 'kysely';
import type { Services } from '../services.ts';
import { keyedDigest } from './digest.ts';

export interface Allowance {
  /** What is being tried, and by whom. */
  key: string[];
  attempts: number;
  perMillis: number;
}

/**
 * Uses up one attempt, and says whether there was one left. Counts live in PostgreSQL, so that
 * neither a second server nor a restart gives a guesser more. rate-limiter-flexible's store there
 * also counts refused attempts, which `limitFailures` would never give back, and takes no clock.
 */
export async function spend(services: Services, allowance: Allowance): Promise<boolean> {
  const now = services.now();
  const expiresAt = new Date(now.getTime() + allowance.perMillis);
  const limit = Math.ceil(allowance.attempts * services.settings.RATE_LIMIT_FACTOR);
  const expired = sql<boolean>`throttle.expires_at <= ${now}`;
  const counted = await services.database.acrossAcademies
    .insertInto('throttle')
    .values({ digest: digestOf(services, allowance), attempts: 1, expiresAt })
    .onConflict((conflict) =>
      conflict
        .column('digest')
        .doUpdateSet({
          attempts: sql`case when ${expired} then 1 else throttle.attempts + 1 end`,
          expiresAt: sql`case when ${expired} then excluded.expires_at else throttle.expires_at end`,
        })
        .where(sql<boolean>`${expired} or throttle.attempts < ${limit}::numeric`),
    )
    .returning('digest')
    .executeTakeFirst();
  return counted !== undefined;
}

/** Uses up one attempt of each allowance in turn, and refuses at the first that has none left. */
export async function limitAttempts(services: Services, allowances: Allowance[]): Promise<void> {
  for (const allowance of allowances) {
    if (!(await spend(services, allowance))) throw new ApiError('rate_limited');
  }
}

/**
 * Runs `guess` if every allowance has room. It is counted beforehand, so that guesses made at once
 * cannot slip past the limit, and is given back if it succeeds.
 */
export async function limitFailures<Result>(
  services: Services,
  allowances: Allowance[],
  guess: () => Promise<Result>,
): Promise<Result> {
  await limitAttempts(services, allowances);
  const result = await guess();
  for (const allowance of allowances) {
    await services.database.acrossAcademies
      .updateTable('throttle')
      .set({ attempts: sql`greatest(attempts - 1, 0)` })
      .where('digest', '=', digestOf(services, allowance))
      .execute();
  }
  return result;
}

const digestOf = ({ keyring }: Services, { key }: Allowance): string =>
  keyedDigest(keyring, 'throttle', ...key);
