import { afterCommit, type Db } from '../../db/database.ts';
import type { Services } from '../../services.ts';
import type { LockedRoute } from './locks.ts';

/** A board shows whether each child is aboard another van, so a tap changes all of theirs. */
export function announceBoards(db: Db, { changes }: Services, route: LockedRoute): void {
  const { id, academyId, childRouteIds } = route;
  afterCommit(db, () => {
    for (const routeId of new Set([id, ...childRouteIds])) changes.announce({ academyId, routeId });
  });
}
