import { found } from '@pickup/core/api-error';
import { watchOf, type Watch } from '@pickup/core/families/watch';
import { admitFamily, type Family, type Guardianship } from '../../access/family.ts';
import { messageIdIn } from '../../access/guardian-link.ts';
import type { Services } from '../../services.ts';
import { loadRidesToday } from '../runs/index.ts';
import { loadBoarding, watchOfBoarding } from './boarding.ts';
import { openLink, type Link } from './open-link.ts';

/** A guardian who may see a van now, for one child's sake. */
export interface VanWatcher extends Guardianship {
  /** The id of the link's message, or of the sign-in. */
  through: string;
  routeId: string;
  watch: Watch;
  /** When the tap was made that gave the child their present status; null before the first. */
  statusSince: string | null;
}

export async function watcherByLink(
  { database, now }: Services,
  link: Link,
): Promise<VanWatcher | undefined> {
  const boarding = await database.withAcademy(link.academyId, (db) => loadBoarding(db, link));
  const watch = watchOfBoarding(boarding, now());
  if (typeof watch === 'string') return undefined;
  const { routeId, boardedAt } = boarding;
  return { ...link, through: link.messageId, routeId, watch, statusSince: boardedAt };
}

/** One for each of the child's rides whose van may be seen. */
export async function watchersInFamily(
  { database, now }: Services,
  { signInId: through }: Family,
  child: Guardianship,
): Promise<VanWatcher[]> {
  const rides = await database.withAcademy(
    child.academyId,
    (db) => loadRidesToday(db, [child.studentId], now()),
    'snapshot',
  );
  return rides.flatMap(({ board, rider }) => {
    const watch = watchOf(board, rider, now());
    if (typeof watch === 'string') return [];
    const statusSince = rider.statusEvent?.occurredAt ?? null;
    return { ...child, through, routeId: board.route.id, watch, statusSince };
  });
}

async function findWatcher(services: Services, token: string): Promise<VanWatcher | undefined> {
  const messageId = messageIdIn(services, token);
  if (messageId) return watcherByLink(services, await openLink(services, messageId));
  const family = await admitFamily(services, token);
  const ofEach = family.children.map((child) => watchersInFamily(services, family, child));
  return (await Promise.all(ofEach)).flat()[0];
}

/** Gives the id of the link or sign-in behind a header, provided that it shows a van now. */
export async function admitVanWatcher(services: Services, authorization: string): Promise<string> {
  return found(await findWatcher(services, authorization.replace(/^Bearer /i, ''))).through;
}
