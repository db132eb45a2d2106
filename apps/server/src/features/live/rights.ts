import type { Role } from '@pickup/core/contract/user';
import { seoulDay } from '@pickup/core/seoul-time';
import DataLoader from 'dataloader';
import { sql } from 'kysely';
import { withinSight } from '../../access/route-reach.ts';
import type { Services } from '../../services.ts';

export interface Rights {
  academyId: string | null;
  role: Role;
  routeIds: string[];
}

/** Gives undefined for a session that has ended. */
export type ReadRights = (sessionId: string) => Promise<Rights | undefined>;

/** Reads what sessions may see now. All who ask in the same turn share one query. */
export function rightsReader({ database, now }: Services): ReadRights {
  const holder = { id: sql.ref<string>('app_user.id'), role: sql.ref<Role>('app_user.role') };
  const loader = new DataLoader(
    async (sessionIds: readonly string[]) => {
      const { rows } = await sql<Rights & { id: string }>`
        select session.id, academy_id, role, array(
          select id from route
          where academy_id = app_user.academy_id and ${withinSight(holder, seoulDay(now()))}
        ) as route_ids
        from session join app_user on app_user.id = session.user_id
        where session.id = any(${sessionIds})`.execute(database.acrossAcademies);
      const bySession = new Map(rows.map((row) => [row.id, row]));
      return sessionIds.map((id) => bySession.get(id));
    },
    { cache: false },
  );
  return (sessionId) => loader.load(sessionId);
}
