import { found } from '@pickup/core/api-error';
import type { TripState } from '@pickup/core/contract/trips';
import type { Fix } from '@pickup/core/geo';
import { endOfPath } from '@pickup/core/latest-position';
import { MAX_RECORDING, plausiblePoints, type TimedPoint, type Upload } from '@pickup/core/points';
import { sql, type RawBuilder } from 'kysely';
import { sealPosition } from '../../crypto/position-cipher.ts';
import { batched } from '../../db/batched.ts';
import { compiledOnce, type Given } from '../../db/compiled-once.ts';
import { hasCode, LOCK_NOT_AVAILABLE } from '../../db/unavailable.ts';
import type { StaffContext } from '../../http/api.ts';
import type { Services } from '../../services.ts';

function latestAmong(points: readonly TimedPoint[], now: Date): Fix | undefined {
  const fixes = points.map(({ lat, lng, accuracy, time }) => ({
    lat,
    lng,
    accuracy,
    // A phone's clock that is ahead must not make its next positions seem late.
    recordedAt: Math.min(time, now.getTime()),
  }));
  return endOfPath(fixes.sort((a, b) => a.recordedAt - b.recordedAt));
}

interface Extension {
  routeId: string;
  state: TripState;
  stored: number;
  pointCount: number;
  lastPointAt: string;
}

interface Batch {
  uploads: Given<string>;
  now: Given<Date>;
}

const storing = ({ uploads, now }: Batch): RawBuilder<Extension> => sql`
  select *, total as point_count, total_until as last_point_at
  from store_uploads(${uploads}, ${now}, ${`${MAX_RECORDING} ms`})`;

/** A locked trip would hold up every other academy's upload in the batch. */
const storeUnlessLocked = compiledOnce<
  { uploads: string; now: Date },
  Extension & { place: number }
>(
  (_, batch) =>
    sql`${storing(batch)} where (select set_config('lock_timeout', '100ms', true)) is not null`,
);

type ExtendPath = (sender: StaffContext, tripId: string, upload: Upload) => Promise<Extension>;

/** Uploads are most of a server's requests, so those that arrive together share a commit. */
export function pathExtender({ database, keyring, now, positions }: Services): ExtendPath {
  const storeTogether = batched(async (uploads: readonly object[]) => {
    const batch = { uploads: JSON.stringify(uploads), now: now() };
    const rows = await storeUnlessLocked(database.acrossAcademies, batch);
    return uploads.map((_, index) => rows.find(({ place }) => place === index + 1));
  });

  async function store({ inAcademy }: StaffContext, upload: object): Promise<Extension> {
    try {
      return found(await storeTogether(upload));
    } catch (error) {
      if (!hasCode(error, LOCK_NOT_AVAILABLE)) throw error;
      const alone = storing({ uploads: JSON.stringify([upload]), now: now() });
      const { rows } = await inAcademy((db) => alone.execute(db));
      return found(rows[0]);
    }
  }

  return async (sender, tripId, upload) => {
    const { id, name, academyId, locationConsent } = sender.caller;
    const owner = { academyId, tripId };
    const plausible = locationConsent ? plausiblePoints(upload, now()) : [];
    const points = plausible.map((point) => {
      const { keyId, iv, cipher } = sealPosition(keyring, owner, point);
      const { phoneTime, time } = point;
      return { phoneTime, time, keyId, iv: iv.toString('hex'), cipher: cipher.toString('hex') };
    });
    const sealed = { academy: academyId, trip: tripId, sender: id, name, points };
    const extension = await store(sender, sealed);

    const latest = latestAmong(plausible, now());
    // Where some point was not stored, it may be one that must not be shown.
    const isWhole = extension.stored === points.length;
    if (latest && isWhole && extension.state === 'active') positions.report(owner, latest);
    return extension;
  };
}
