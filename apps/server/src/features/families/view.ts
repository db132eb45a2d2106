import type { LinkView } from '@pickup/core/contract/link-view';
import { MINUTE, seoulDay } from '@pickup/core/seoul-time';
import { LRUCache } from 'lru-cache';
import { recordAudit } from '../../audit/record.ts';
import { afterCommit, type Db } from '../../db/database.ts';
import type { Services } from '../../services.ts';
import { loadRideDays } from './absence.ts';
import { loadWishes } from './approach-wishes.ts';
import type { Link } from './open-link.ts';
import { describeBoarding, loadBoarding, sightVan } from './boarding.ts';

/** A page that refreshes itself counts as one viewing for this long. */
const ONE_VIEWING = 10 * MINUTE;
const lastLogged = new LRUCache<string, number>({ max: 20_000 });

/** What the link shows now. No answer leaves without an entry in the access log that covers it. */
export async function viewLink(
  db: Db,
  services: Services,
  link: Link,
  { refresh }: { refresh: boolean },
): Promise<LinkView> {
  const now = services.now();
  const { TILE_URL: url, TILE_ATTRIBUTION: attribution } = services.settings;
  const [boarding, approach, days] = await Promise.all([
    loadBoarding(db, link),
    loadWishes(db, link.guardianId),
    loadRideDays(db, link, seoulDay(now)),
  ]);
  const van = await sightVan(db, services, link, boarding);

  const detail = typeof van === 'string' ? '' : 'position';
  const viewing = link.messageId + detail;
  if (!refresh || now.getTime() - (lastLogged.get(viewing) ?? 0) > ONE_VIEWING) {
    // The log can never be changed, so it holds no name that may have to be erased.
    const actor = { id: link.guardianId, name: '' };
    await recordAudit(db, {
      action: 'link_viewed',
      actor,
      subjectId: boarding.tripId,
      detail,
      at: now,
    });
    afterCommit(db, () => lastLogged.set(viewing, now.getTime()));
  }

  return {
    van,
    approach,
    days,
    now: now.toISOString(),
    trial: services.messageViewerUrl !== null,
    academy: { name: link.academyName, phone: link.academyPhone },
    student: link.studentName,
    ride: describeBoarding(boarding, link),
    tiles: url ? { url, attribution } : null,
  };
}
