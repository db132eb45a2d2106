import { sql } from 'kysely';
import { Migrator, type Migration } from 'kysely/migration';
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
import retentionClock from './migrations/011-retention-clock.ts';
import timetables from './migrations/012-timetables.ts';
import vanTrips from './migrations/013-van-trips.ts';
import datedPlans from './migrations/014-dated-plans.ts';
import imports from './migrations/015-imports.ts';
import restoration from './migrations/016-restoration.ts';
import recordingLimit from './migrations/017-recording-limit.ts';
import crewLog from './migrations/018-crew-log.ts';
import plannedAlerts from './migrations/019-planned-alerts.ts';
import incidents from './migrations/020-incidents.ts';
import families from './migrations/021-families.ts';
import announcements from './migrations/022-announcements.ts';
import positions from './migrations/023-positions.ts';
import academiesLeftBehind from './migrations/024-academies-left-behind.ts';
import lostRights from './migrations/025-lost-rights.ts';
import { openPool } from './pool.ts';
import { kyselyOver } from './query-builder.ts';
import { LONG_WORK } from './time-limits.ts';
import { isUnavailable } from './unavailable.ts';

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
  '011-retention-clock': script(retentionClock),
  '012-timetables': script(timetables),
  '013-van-trips': script(vanTrips),
  '014-dated-plans': script(datedPlans),
  '015-imports': script(imports),
  '016-restoration': script(restoration),
  '017-recording-limit': script(recordingLimit),
  '018-crew-log': script(crewLog),
  '019-planned-alerts': script(plannedAlerts),
  '020-incidents': script(incidents),
  '021-families': script(families),
  '022-announcements': script(announcements),
  '023-positions': script(positions),
  '024-academies-left-behind': script(academiesLeftBehind),
  '025-lost-rights': script(lostRights),
};

/** Safe when servers start together: the migrator works in one transaction, under a lock. */
export async function migrate(
  connectionString: string,
  upTo?: keyof typeof MIGRATIONS,
): Promise<void> {
  const pool = openPool(connectionString, { size: 1, limits: LONG_WORK });
  const db = kyselyOver(pool.lease).withoutPlugins();
  const provider = { getMigrations: () => Promise.resolve(MIGRATIONS) };
  const migrator = new Migrator({ db, provider });
  const migrating = upTo ? migrator.migrateTo(upTo) : migrator.migrateToLatest();
  const { error, results } = await migrating.finally(pool.close);
  if (!error) return;
  const failure = `The database could not be migrated: ${reasonOf(error)}.`;
  if (isUnavailable(error)) throw new OperatorError(failure);
  const advice = results
    ? 'Its user must own it and be allowed to create roles.'
    : 'Its user must own it, and no later release may have opened it.';
  throw new OperatorError(`${failure} ${advice}`);
}
