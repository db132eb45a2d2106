import type { Point } from '@pickup/core/contract/trips';
import { sql } from 'kysely';
import { openPosition, type PointOwner } from '../../crypto/position-cipher.ts';
import type { Given } from '../../db/compiled-once.ts';
import type { Db } from '../../db/database.ts';
import { readTogether, type SelectsOf } from '../../db/read-together.ts';
import type { Services } from '../../services.ts';

export interface PathRows {
  owners: PointOwner[];
  points: { recordedAt: string; keyId: string; iv: string; cipher: string }[];
}

/** For `selectTogether`; `pathIn` takes their rows. */
export const pathSelects = (tripId: Given<string>): SelectsOf<PathRows> => ({
  owners: sql`select current_academy() as academy_id, ${tripId}::uuid as trip_id`,
  points: sql`
    select recorded_at, key_id, encode(iv, 'hex') as iv, encode(cipher, 'hex') as cipher
    from location_point where trip_id = ${tripId} order by recorded_at`,
});

export function pathIn(rows: PathRows, { keyring }: Pick<Services, 'keyring'>): Point[] {
  return rows.owners.flatMap(({ academyId, tripId }) =>
    rows.points.map(({ recordedAt, keyId, iv, cipher }) => ({
      recordedAt: new Date(recordedAt).toISOString(),
      ...openPosition(keyring, {
        academyId,
        tripId,
        keyId,
        iv: Buffer.from(iv, 'hex'),
        cipher: Buffer.from(cipher, 'hex'),
      }),
    })),
  );
}

export async function readPath(
  db: Db,
  services: Pick<Services, 'keyring'>,
  tripId: string,
): Promise<Point[]> {
  return pathIn(await readTogether(db, pathSelects(tripId)), services);
}
