import type { Board } from '@pickup/core/contract/board';
import type { LinkView, Unseen, VanPosition } from '@pickup/core/contract/link-view';
import type { Watch } from '@pickup/core/families/watch';
import type { Fix } from '@pickup/core/geo';
import { latestPosition } from '@pickup/core/latest-position';
import { millisOf } from '@pickup/core/seoul-time';
import { TILE_PATH } from '@pickup/core/tiles';
import type { Db } from '../../db/database.ts';
import type { Services } from '../../services.ts';
import { dropUnfoundedForecast } from '../tracking/index.ts';
import { readTrip, type TripReading } from './trip-readings.ts';

/** All that a guardian is shown of a van: where it is, and when it reaches their own child's stop. */
export function vanIn(
  { trip, forecast }: TripReading,
  reported: Fix | undefined,
  studentId: string,
  watch: Watch,
): VanPosition | Unseen {
  if (!trip.recorded && !reported) return 'not_recorded';
  const lastFix = latestPosition(forecast.lastFix, reported);
  // An earlier fix could show where another child got on. A trip's first cannot.
  const earliest = watch.earliestFix <= millisOf(trip.startedAt) ? 0 : watch.earliestFix;
  const next = forecast.nextStops.get(studentId);
  if (!next || !lastFix || millisOf(lastFix.recordedAt) < earliest) return 'no_fix_yet';
  return {
    lat: lastFix.lat,
    lng: lastFix.lng,
    recordedAt: new Date(lastFix.recordedAt).toISOString(),
    stop: next.place,
    estimate: next.estimate,
  };
}

export async function sightVan(
  db: Db,
  services: Services,
  studentId: string,
  watch: Watch | Unseen,
  boards: readonly Board[],
): Promise<VanPosition | Unseen> {
  if (typeof watch === 'string') return watch;
  await dropUnfoundedForecast(db, watch.tripId);
  const reading = await readTrip(db, services, watch.tripId, boards);
  return vanIn(reading, services.positions.latestOf(watch.tripId), studentId, watch);
}

/** What either page needs to know of the server. */
export function surroundings(services: Services): Pick<LinkView, 'now' | 'trial' | 'tiles'> {
  const { TILE_URL, TILE_ATTRIBUTION: attribution } = services.settings;
  return {
    now: services.now().toISOString(),
    trial: services.messageViewerUrl !== null,
    tiles: TILE_URL ? { url: services.publicUrl() + TILE_PATH, attribution } : null,
  };
}
