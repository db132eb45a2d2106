import { sql } from 'kysely';
import { compiledOnce } from '../../../db/compiled-once.ts';
import type { Db } from '../../../db/database.ts';
import { mustWait } from './line.ts';

export interface Room {
  limit: number;
  /** Whether the worker can take more. There is always room for an alert. */
  forMessages: boolean;
  forReports: boolean;
}

/**
 * It limits nothing, but gets a plain scan of the queue's index, which crosses out finished messages
 * as it meets them. A bitmap scan would fetch each of them again in every round, until a vacuum.
 */
const alongTheIndex = sql`order by student_id, recipient, seq limit ${Number.MAX_SAFE_INTEGER}`;

const search = compiledOnce<Room & { now: Date }, { ids: string[] }>(
  (_, { limit, forMessages, forReports, now }) => sql`
    with due as materialized (
      select id, academy_id, student_id, recipient, seq, due_at, left_at, accepted,
        type = 'staff_alert' as urgent
      from message
      where unfinished and due_at <= ${now}
        and (type = 'staff_alert' or ${forMessages} and (not accepted or ${forReports}))
      ${alongTheIndex}
    ), ranked as materialized (
      select * from due
      order by urgent desc, accepted,
        row_number() over (partition by academy_id, urgent, accepted order by due_at, seq), due_at
    )
    select to_json(array(
      select id from ranked message
      where left_at is not null or not ${mustWait(now)} limit ${limit})) as ids`,
);

/**
 * The ids of the messages whose time has come: alerts first, then what has yet to reach the gateway,
 * then what only awaits its report. Within each of those, academies take turns.
 */
export async function findDue(db: Db, room: Room, now: Date): Promise<string[]> {
  const [found] = await search(db, { ...room, now });
  return found?.ids ?? [];
}
