import type { NoticeStatus } from '@pickup/core/contract/notice';
import { sql } from 'kysely';
import type { Db } from '../../../db/database.ts';
import type { Claim } from './claims.ts';
import { PROGRESS_COLUMNS } from './progress.ts';

export interface Recorded {
  id: string;
  /** Another transaction has its row, so nothing was stored. */
  busy: boolean;
  /** Null unless people now see something else. */
  newStatus: NoticeStatus | null;
}

/**
 * Stores how far each claim came, and ends its turn. One whose turn has moved on is left out.
 * It waits for no message's lock, so one stuck transaction cannot stop delivery.
 * A message that was withdrawn meanwhile never turns red.
 */
export async function recordProgress(
  db: Db,
  claims: readonly Claim[],
  now: Date,
): Promise<Recorded[]> {
  const ids = claims.map(({ id }) => id);
  const { rows } = await sql<Recorded>`
    with next as materialized (
      select * from json_to_recordset(${JSON.stringify(claims, ['id', 'turn', ...PROGRESS_COLUMNS])})
        as next (id uuid, turn int, state text, channel text, "failReason" text, trouble text,
          "dueAt" timestamptz, attempt int, retried boolean, "leftAt" timestamptz,
          "calledAt" timestamptz, accepted boolean, "holdsLine" boolean, receipt text,
          "sharedBy" uuid[])
    ), held as materialized (
      select next.*, withdrawn and (next.state = 'failed' or "leftAt" is null) as dropped,
        (message.state, fail_reason) is distinct from (next.state, "failReason") as changed
      from next join message using (id, turn) where message.id = any(${ids})
      for no key update of message skip locked
    ), recorded as (
      update message set
        turn = held.turn + 1,
        state = case when dropped then 'withdrawn' else held.state end,
        fail_reason = case when not dropped then "failReason" end,
        due_at = case when not (dropped and "leftAt" is null) then "dueAt" end,
        updated_at = case when changed then ${now} else updated_at end,
        channel = held.channel, trouble = held.trouble, attempt = held.attempt,
        retried = held.retried, left_at = "leftAt", called_at = "calledAt",
        accepted = held.accepted, holds_line = "holdsLine", receipt = held.receipt,
        shared_by = "sharedBy"
      from held where message.id = held.id and message.id = any(${ids})
      returning message.id, academy_id, day, type = 'staff_alert' as to_staff, message.channel,
        case when changed then status end as new_status,
        coalesce(shared_by[1] = message.id, true) as is_charged
    ), counted as (
      insert into message_tally as tally (academy_id, day, to_staff, kakao, sms, lms)
      select academy_id, day, to_staff, count(*) filter (where channel = 'kakao'),
        count(*) filter (where channel = 'sms'), count(*) filter (where channel = 'lms')
      from recorded where channel is not null and is_charged
      group by academy_id, day, to_staff order by academy_id, day, to_staff
      on conflict (academy_id, day, to_staff) do update set kakao = tally.kakao + excluded.kakao,
        sms = tally.sms + excluded.sms, lms = tally.lms + excluded.lms
    )
    select id, false as busy, new_status from recorded
    union all
    select id, true, null from next
    where id not in (select id from recorded)
      and turn = (select turn from message where message.id = next.id)`.execute(db);
  return rows;
}
