import { setTimeout } from 'node:timers/promises';
import { sql } from 'kysely';
import type { Db } from '../db/database.ts';
import { createKeyring, type Keyring } from './keyring.ts';
import { openPosition, sealPosition } from './position-cipher.ts';
import { readSecrets, replaceSecrets } from './secrets-file.ts';
import { newestKeyIds, withNewKey, type KeyKind } from './secrets.ts';
import { KEY_REFRESH_MILLIS, keysInUse } from './site-keyring.ts';

const POINTS_PER_BATCH = 2000;

const untilServersHaveRead = (): Promise<void> => setTimeout(2 * KEY_REFRESH_MILLIS);

/** The id of a key that is in the file and not yet in use. It adds one unless one is waiting. */
export function addKey(file: string, db: Db, kind: KeyKind): Promise<string> {
  return db.transaction().execute(async (locked) => {
    // Two commands at once would each write a file without the other's key.
    await sql`select pg_advisory_xact_lock(hashtext('secrets file'))`.execute(locked);
    const [inUse, secrets] = await Promise.all([keysInUse(locked), readSecrets(file)]);
    const newest = newestKeyIds(secrets)[kind];
    if (newest !== inUse[kind]) return newest;
    const extended = withNewKey(secrets, kind);
    await replaceSecrets(file, extended);
    return newestKeyIds(extended)[kind];
  });
}

/** Running servers all learn the new key before any of them uses it. */
export async function switchKey(file: string, db: Db, kind: KeyKind): Promise<string> {
  const id = await addKey(file, db, kind);
  await untilServersHaveRead();
  await db.transaction().execute(async (together) => {
    await together.updateTable('keysInUse').set(kind, id).execute();
    if (kind === 'signing') await together.deleteFrom('session').execute();
  });
  await untilServersHaveRead();
  return id;
}

/** Seals every stored point with the key in use, a batch at a time. Returns how many changed. */
export async function resealPoints(file: string, db: Db): Promise<number> {
  const inUse = await keysInUse(db);
  const keyring = createKeyring(await readSecrets(file), inUse);
  let resealed = 0;
  let rest = sql<boolean>`true`;
  for (;;) {
    const points = await db
      .selectFrom('locationPoint')
      .select(['academyId', 'tripId', 'phoneTime', 'keyId', 'iv', 'cipher'])
      .where('keyId', '<>', inUse.location)
      .where(rest)
      .orderBy('tripId')
      .orderBy('phoneTime')
      .limit(POINTS_PER_BATCH)
      .execute();
    const last = points.at(-1);
    if (!last) return resealed;
    await reseal(db, keyring, points);
    resealed += points.length;
    rest = sql`(trip_id, phone_time) > (${last.tripId}, ${last.phoneTime})`;
  }
}

type StoredPoint = Parameters<typeof openPosition>[1] & { phoneTime: string };

async function reseal(db: Db, keyring: Keyring, points: StoredPoint[]): Promise<void> {
  const sealed = points.map((point) => sealPosition(keyring, point, openPosition(keyring, point)));
  await sql`
    update location_point point set key_id = fresh.key_id, iv = fresh.iv, cipher = fresh.cipher
    from unnest(
      ${points.map(({ tripId }) => tripId)}::uuid[],
      ${points.map(({ phoneTime }) => phoneTime)}::timestamptz[],
      ${sealed.map(({ keyId }) => keyId)}::text[],
      ${sealed.map(({ iv }) => iv)}::bytea[],
      ${sealed.map(({ cipher }) => cipher)}::bytea[]
    ) fresh (trip_id, phone_time, key_id, iv, cipher)
    where point.trip_id = fresh.trip_id and point.phone_time = fresh.phone_time`.execute(db);
}
