import { sql } from 'kysely';
import type { Db } from '../../../db/database.ts';
import { mustWait } from './line.ts';

export interface Room {
  limit: number;
  /** Whether the worker can take more. There is always room for an alert. */
  forMessages: boolean;
  forReports: boolean;
}

/**
 * The ids of the messages whose time has come: alerts first, then what has yet to reach the gateway,
 * then what only awaits its report. Within each of those, academies take turns.
 */
export async function findDue(db: Db, room: Room, now: Date): Promise<string[]> {
  const { rows } = await sql<{ id: string }>`
    with due as materialized (
      select id, academy_id, student_id, recipient, seq, due_at, left_at, accepted,
        type = 'staff_alert' as urgent
      from message
      where unfinished and due_at <= ${now}
        and (type = 'staff_alert' or ${room.forMessages} and (not accepted or ${room.forReports}))
    ), ranked as materialized (
      select * from due
      order by urgent desc, accepted,
        row_number() over (partition by academy_id, urgent, accepted order by due_at, seq), due_at
    )
    select id from ranked message
    where left_at is not null or not ${mustWait(now)} limit ${room.limit}`.execute(db);
  return rows.map(({ id }) => id);
}
