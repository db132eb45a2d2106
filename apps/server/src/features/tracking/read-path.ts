import type { Point } from '@pickup/core/contract/trips';
import type { Fix } from '@pickup/core/geo';
import { sql } from 'kysely';
import { openPosition, type PointOwner } from '../../crypto/position-cipher.ts';
import type { Given } from '../../db/compiled-once.ts';
import type { Db } from '../../db/database.ts';
import { inMillis } from '../../db/in-millis.ts';
import { readTogether, type SelectsOf } from '../../db/read-together.ts';
import type { Services } from '../../services.ts';

export interface PathRows {
  trips: (PointOwner & { pointCount: number })[];
  points: { recordedAt: number; keyId: string; iv: string; cipher: string }[];
}

/** For `selectTogether`; `pathIn` takes their rows. They leave out the points up to `after`. */
export const pathSelects = (
  tripId: Given<string>,
  after: Given<number> = 0,
): SelectsOf<PathRows> => ({
  trips: sql`
    select current_academy() as academy_id, ${tripId}::uuid as trip_id, count(*) as point_count
    from location_point where trip_id = ${tripId}`,
  points: sql`
    select ${inMillis(sql`recorded_at`)} as recorded_at, key_id,
      encode(iv, 'hex') as iv, encode(cipher, 'hex') as cipher
    from location_point
    where trip_id = ${tripId} and ${inMillis(sql`recorded_at`)} > ${after}
    order by location_point.recorded_at`,
});

export function pathIn(
  rows: PathRows,
  { keyring }: Pick<Services, 'keyring'>,
): (Omit<Point, 'recordedAt'> & Fix)[] {
  return rows.trips.flatMap(({ academyId, tripId }) =>
    rows.points.map(({ recordedAt, keyId, iv, cipher }) => ({
      recordedAt,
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
  const path = pathIn(await readTogether(db, pathSelects(tripId)), services);
  return path.map((fix) => ({ ...fix, recordedAt: new Date(fix.recordedAt).toISOString() }));
}
