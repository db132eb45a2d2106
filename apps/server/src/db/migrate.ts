import { Kysely, PostgresDialect, sql } from 'kysely';
import { Migrator, type Migration } from 'kysely/migration';
import pg from 'pg';
import { OperatorError, reasonOf } from '../operator-error.ts';
import academies from './migrations/001-academies.ts';
import accounts from './migrations/002-accounts.ts';
import roster from './migrations/003-roster.ts';
import trips from './migrations/004-trips.ts';
import messages from './migrations/005-messages.ts';
import audit from './migrations/006-audit.ts';
import alerts from './migrations/007-alerts.ts';
import guardianLinks from './migrations/008-guardian-links.ts';
import deliveryOrder from './migrations/009-delivery-order.ts';
import sightings from './migrations/010-sightings.ts';
import retentionClock from './migrations/012-retention-clock.ts';

const script = (text: string): Migration => ({
  async up(db) {
    await sql.raw(text).execute(db);
  },
});

/** A released migration never changes: add the next one instead. */
const MIGRATIONS = {
  '001-academies': script(academies),
  '002-accounts': script(accounts),
  '003-roster': script(roster),
  '004-trips': script(trips),
  '005-messages': script(messages),
  '006-audit': script(audit),
  '007-alerts': script(alerts),
  '008-guardian-links': script(guardianLinks),
  '009-delivery-order': script(deliveryOrder),
  '010-sightings': script(sightings),
  '012-retention-clock': script(retentionClock),
};

/** Safe when servers start together: the migrator works in one transaction, under a lock. */
export async function migrate(connectionString: string): Promise<void> {
  const pool = new pg.Pool({ connectionString });
  await using db = new Kysely<unknown>({ dialect: new PostgresDialect({ pool }) });
  const provider = { getMigrations: () => Promise.resolve(MIGRATIONS) };
  const { error, results } = await new Migrator({ db, provider }).migrateToLatest();
  if (!error) return;
  const advice = results
    ? 'Its user must own it and be allowed to create roles.'
    : 'Its user must own it, and no later release may have opened it.';
  throw new OperatorError(`The database could not be migrated: ${reasonOf(error)}. ${advice}`);
}
