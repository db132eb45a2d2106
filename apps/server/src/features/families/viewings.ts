import { LRUCache } from 'lru-cache';
import { ONE_VIEWING } from '../../audit/location-views.ts';
import { recordAudit } from '../../audit/record.ts';
import { afterCommit, type Db } from '../../db/database.ts';

const lastLogged = new LRUCache<string, number>({ max: 50_000 });

interface Viewing {
  /** The id of the link's message, or of the sign-in. */
  through: string;
  guardianId: string;
  /** A trip or, for a family's page, a student. */
  subjectId: string;
  detail: '' | 'position' | 'family_page';
  /** The page was opened just now, so this is a new viewing whatever came before. */
  opening?: boolean;
}

const keyOf = ({ through, guardianId, subjectId, detail }: Viewing): string =>
  [through, guardianId, subjectId, detail].join();

/** A page that keeps itself current counts as one viewing for a while. */
export const isLogged = (viewing: Viewing, now: Date): boolean =>
  now.getTime() - (lastLogged.get(keyOf(viewing)) ?? 0) <= ONE_VIEWING;

/** Sees to it that the access log has an entry which covers this answer. */
export async function logViewing(db: Db, viewing: Viewing, now: Date): Promise<void> {
  const { guardianId, subjectId, detail, opening } = viewing;
  if (!opening && isLogged(viewing, now)) return;
  // The log can never be changed, so it holds no name that may have to be erased.
  const actor = { id: guardianId, name: '' };
  await recordAudit(db, { action: 'link_viewed', actor, subjectId, detail, at: now });
  afterCommit(db, () => lastLogged.set(keyOf(viewing), now.getTime()));
}
