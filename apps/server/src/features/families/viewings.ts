import { MINUTE } from '@pickup/core/seoul-time';
import { LRUCache } from 'lru-cache';
import { recordAudit } from '../../audit/record.ts';
import { afterCommit, type Db } from '../../db/database.ts';

/** A page that refreshes itself counts as one viewing for this long. */
const ONE_VIEWING = 10 * MINUTE;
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

/** Sees to it that the access log has an entry which covers this answer. */
export async function logViewing(db: Db, viewing: Viewing, now: Date): Promise<void> {
  const { through, guardianId, subjectId, detail, opening } = viewing;
  const key = [through, guardianId, subjectId, detail].join();
  if (!opening && now.getTime() - (lastLogged.get(key) ?? 0) <= ONE_VIEWING) return;
  // The log can never be changed, so it holds no name that may have to be erased.
  const actor = { id: guardianId, name: '' };
  await recordAudit(db, { action: 'link_viewed', actor, subjectId, detail, at: now });
  afterCommit(db, () => lastLogged.set(key, now.getTime()));
}
