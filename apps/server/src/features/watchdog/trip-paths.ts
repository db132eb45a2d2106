import { MAX_ALERT_MINUTES } from '@pickup/core/contract/alerts';
import { millisOf, MINUTE } from '@pickup/core/seoul-time';
import type { WatchedTrip } from '@pickup/core/watchdog/watched-trip';
import { sql, type Selectable } from 'kysely';
import { openPosition } from '../../crypto/position-cipher.ts';
import type { Db } from '../../db/database.ts';
import { inMillis } from '../../db/in-millis.ts';
import type { Tables } from '../../db/tables.ts';
import type { Services } from '../../services.ts';

export type PathOpener = Pick<Services, 'keyring' | 'log'>;
type Path = WatchedTrip['path'];
type Followed = Pick<WatchedTrip, 'times' | 'lastTapAt' | 'path'> & { id: string };
type SealedPoint = Selectable<Tables['locationPoint']>;

/** Kept beyond what a rule measures, to show how the van came there and to bridge missing fixes. */
const SPARE_MINUTES = 3;

const neededFrom = ({ lastTapAt, times }: Followed): number =>
  millisOf(lastTapAt) - (times.passedStop + SPARE_MINUTES) * MINUTE;

/** A path that will not open must not blind the watchdog to that van's taps, or to other vans. */
function openPath({ keyring, log }: PathOpener, points: SealedPoint[]): Path {
  try {
    return points.map((point) => ({
      recordedAt: millisOf(point.recordedAt),
      ...openPosition(keyring, point),
    }));
  } catch (err) {
    log.error({ err, tripId: points[0]?.tripId }, 'the watchdog could not decrypt a path');
    return [];
  }
}

/** Brings each trip's `path` up to date, and decrypts only the points that it lacks. */
export async function extendPaths(
  db: Db,
  services: PathOpener,
  trips: readonly Followed[],
): Promise<void> {
  if (trips.length === 0) return;
  const knownUntil = trips.map((trip) =>
    millisOf(trip.path.at(-1)?.recordedAt ?? neededFrom(trip)),
  );
  // Compared as instants, a plan could go through every van's recent points for each trip.
  const { rows } = await sql<SealedPoint>`
    select point.*
    from unnest(${trips.map(({ id }) => id)}::uuid[], ${knownUntil}::bigint[]) known (id, until),
      lateral (
        select * from location_point
        where trip_id = known.id and ${inMillis(sql`recorded_at`)} > until order by recorded_at) point
  `.execute(db);

  const pointsOf = Map.groupBy(rows, ({ tripId }) => tripId);
  for (const trip of trips) {
    const path = [...trip.path, ...openPath(services, pointsOf.get(trip.id) ?? [])];
    const longestLookBack = (MAX_ALERT_MINUTES + SPARE_MINUTES) * MINUTE;
    const from = Math.max(
      neededFrom(trip),
      millisOf(path.at(-1)?.recordedAt ?? 0) - longestLookBack,
    );
    trip.path = path.filter(({ recordedAt }) => millisOf(recordedAt) >= from);
  }
}
