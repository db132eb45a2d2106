import type { Role } from '@pickup/core/contract/user';
import { seoulDay, type Day } from '@pickup/core/seoul-time';
import DataLoader from 'dataloader';
import { sql } from 'kysely';
import { withinSight } from '../../access/route-reach.ts';
import { compiledOnce } from '../../db/compiled-once.ts';
import type { Services } from '../../services.ts';

export interface Rights {
  academyId: string | null;
  role: Role;
  routeIds: string[];
}

/** Gives undefined for a session that has ended. */
export type ReadRights = (sessionId: string) => Promise<Rights | undefined>;

const holder = { id: sql.ref<string>('app_user.id'), role: sql.ref<Role>('app_user.role') };
const readOfSessions = compiledOnce<
  { sessionIds: readonly string[]; today: Day },
  Rights & { id: string }
>(
  (_, { sessionIds, today }) => sql`
    select session.id, academy_id, role, array(
      select id from route where academy_id = app_user.academy_id and ${withinSight(holder, today)}
    ) as route_ids
    from session join app_user on app_user.id = session.user_id
    where session.id = any(${sessionIds})`,
);

/** Reads what sessions may see now. All who ask in the same turn share one query. */
export function rightsReader({ database, now }: Services): ReadRights {
  const loader = new DataLoader(
    async (sessionIds: readonly string[]) => {
      const rows = await readOfSessions(database.acrossAcademies, {
        sessionIds,
        today: seoulDay(now()),
      });
      const bySession = new Map(rows.map((row) => [row.id, row]));
      return sessionIds.map((id) => bySession.get(id));
    },
    { cache: false },
  );
  return (sessionId) => loader.load(sessionId);
}
