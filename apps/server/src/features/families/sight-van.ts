import { found } from '@pickup/core/api-error';
import type { LinkView, Unseen, VanPosition } from '@pickup/core/contract/link-view';
import type { Watch } from '@pickup/core/families/watch';
import { millisOf } from '@pickup/core/seoul-time';
import type { Db } from '../../db/database.ts';
import type { Services } from '../../services.ts';
import { selectTrips } from '../runs/index.ts';
import { forecast, loadRidersOf } from '../tracking/index.ts';

/** All that a guardian is shown of a van: where it is, and when it reaches their own child's stop. */
export async function sightVan(
  db: Db,
  services: Services,
  studentId: string,
  watch: Watch | Unseen,
): Promise<VanPosition | Unseen> {
  if (typeof watch === 'string') return watch;
  const trip = found(await selectTrips(db).where('id', '=', watch.tripId).executeTakeFirst());
  if (!trip.recorded) return 'not_recorded';

  const riders = await loadRidersOf(db, trip, services.now());
  const { lastFix, nextStops } = await forecast(db, services, trip, riders);
  // An earlier fix could show where another child got on. A trip's first cannot.
  const earliest = watch.earliestFix <= millisOf(trip.startedAt) ? 0 : watch.earliestFix;
  const next = nextStops.get(studentId);
  if (!next || !lastFix || millisOf(lastFix.recordedAt) < earliest) return 'no_fix_yet';
  return {
    lat: lastFix.lat,
    lng: lastFix.lng,
    recordedAt: new Date(lastFix.recordedAt).toISOString(),
    stop: next.place,
    estimate: next.estimate,
  };
}

/** What either page needs to know of the server. */
export function surroundings(services: Services): Pick<LinkView, 'now' | 'trial' | 'tiles'> {
  const { TILE_URL: url, TILE_ATTRIBUTION: attribution } = services.settings;
  return {
    now: services.now().toISOString(),
    trial: services.messageViewerUrl !== null,
    tiles: url ? { url, attribution } : null,
  };
}
