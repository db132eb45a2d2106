import { found } from '@pickup/core/api-error';
import type { Point, TripState } from '@pickup/core/contract/trips';
import { plausiblePoints, type Upload } from '@pickup/core/points';
import { sql } from 'kysely';
import type { Staff } from '../../access/caller.ts';
import { openPosition, sealPosition } from '../../crypto/position-cipher.ts';
import { batched } from '../../db/batched.ts';
import type { Db } from '../../db/database.ts';
import type { Services } from '../../services.ts';

export async function readPath(db: Db, { keyring }: Services, tripId: string): Promise<Point[]> {
  const rows = await db
    .selectFrom('locationPoint')
    .select(['academyId', 'tripId', 'recordedAt', 'keyId', 'iv', 'cipher'])
    .where('tripId', '=', tripId)
    .orderBy('recordedAt')
    .execute();
  return rows.map((row) => ({ recordedAt: row.recordedAt, ...openPosition(keyring, row) }));
}

interface Extension {
  routeId: string;
  state: TripState;
  stored: number;
}

type ExtendPath = (caller: Staff, tripId: string, upload: Upload) => Promise<Extension>;

/** Uploads are most of a server's requests, so those that arrive together share a commit. */
export function pathExtender({ database, keyring, now }: Services): ExtendPath {
  const store = batched(async (uploads: readonly object[]) => {
    const { rows } = await sql<Extension & { place: number }>`
      select * from store_uploads(${JSON.stringify(uploads)}, ${now()})`.execute(
      database.acrossAcademies,
    );
    return uploads.map((_, index) => rows.find(({ place }) => place === index + 1));
  });

  return async ({ id, name, academyId, locationConsent }, tripId, upload) => {
    const points = (locationConsent ? plausiblePoints(upload, now()) : []).map((point) => {
      const { keyId, iv, cipher } = sealPosition(keyring, { academyId, tripId }, point);
      const { phoneTime, time } = point;
      return { phoneTime, time, keyId, iv: iv.toString('hex'), cipher: cipher.toString('hex') };
    });
    return found(await store({ academy: academyId, trip: tripId, sender: id, name, points }));
  };
}
