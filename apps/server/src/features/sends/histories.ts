import type { Send } from '@pickup/core/contract/sends';
import { addDays, seoulDay } from '@pickup/core/seoul-time';
import { sql } from 'kysely';
import type { Db } from '../../db/database.ts';

interface History {
  id: string;
  lastEventAt: string | null;
  correctedAt: string | null;
  /** Has boarded another van since boarding this one. */
  changedVans: boolean;
}

/** What a tap may have been overtaken by. A stamp in the future is from before the clock was set back. */
export async function loadHistories(
  db: Db,
  { routeId, studentIds }: Send,
  now: Date,
): Promise<Map<string, History>> {
  const recent = sql`student_id = child.id and day >= ${addDays(seoulDay(now), -1)}`;
  const { rows } = await sql<History>`
    select id,
      (select max(occurred_at) from standing_event where ${recent} and occurred_at <= ${now}
      ) as last_event_at,
      (select max(created_at) from event join withdrawal on event_id = event.id
        where ${recent} and route_id = ${routeId} and created_at <= ${now}) as corrected_at,
      (select route_id <> ${routeId} from standing_event where ${recent} and type = 'boarding'
        order by seq desc limit 1) is true as changed_vans
    from unnest(${studentIds}::uuid[]) as child (id)`.execute(db);
  return new Map(rows.map((history) => [history.id, history]));
}
