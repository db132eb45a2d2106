import { found } from '@pickup/core/api-error';
import type { Point, TripState } from '@pickup/core/contract/trips';
import { MAX_RECORDING, plausiblePoints, type Upload } from '@pickup/core/points';
import { sql, type RawBuilder } from 'kysely';
import { openPosition, sealPosition } from '../../crypto/position-cipher.ts';
import { batched } from '../../db/batched.ts';
import type { Db } from '../../db/database.ts';
import { hasCode, LOCK_NOT_AVAILABLE } from '../../db/unavailable.ts';
import type { StaffContext } from '../../http/api.ts';
import type { Services } from '../../services.ts';

export async function readPath(
  db: Db,
  { keyring }: Pick<Services, 'keyring'>,
  tripId: string,
): Promise<Point[]> {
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

type ExtendPath = (sender: StaffContext, tripId: string, upload: Upload) => Promise<Extension>;

/** Uploads are most of a server's requests, so those that arrive together share a commit. */
export function pathExtender({ database, keyring, now }: Services): ExtendPath {
  const maxRecording = `${MAX_RECORDING} ms`;
  const storing = (uploads: readonly object[]): RawBuilder<Extension> =>
    sql`select * from store_uploads(${JSON.stringify(uploads)}, ${now()}, ${maxRecording})`;

  // It gives up quickly on a locked trip, which would hold up every other academy's upload in it.
  const storeTogether = batched(async (uploads: readonly object[]) => {
    const { rows } = await sql<Extension & { place: number }>`${storing(uploads)}
      where (select set_config('lock_timeout', '100ms', true)) is not null`.execute(
      database.acrossAcademies,
    );
    return uploads.map((_, index) => rows.find(({ place }) => place === index + 1));
  });

  return async ({ caller, inAcademy }, tripId, upload) => {
    const { id, name, academyId, locationConsent } = caller;
    const points = (locationConsent ? plausiblePoints(upload, now()) : []).map((point) => {
      const { keyId, iv, cipher } = sealPosition(keyring, { academyId, tripId }, point);
      const { phoneTime, time } = point;
      return { phoneTime, time, keyId, iv: iv.toString('hex'), cipher: cipher.toString('hex') };
    });
    const sealed = { academy: academyId, trip: tripId, sender: id, name, points };
    try {
      return found(await storeTogether(sealed));
    } catch (error) {
      if (!hasCode(error, LOCK_NOT_AVAILABLE)) throw error;
      const { rows } = await inAcademy((db) => storing([sealed]).execute(db));
      return found(rows[0]);
    }
  };
}
