import type { NoticeStatus } from '@pickup/core/contract/notice';
import { sql } from 'kysely';
import { compiledOnce } from '../../../db/compiled-once.ts';
import type { Db } from '../../../db/database.ts';
import type { Claim } from './claims.ts';
import { heldRow } from './held-row.ts';
import type { Progress } from './progress.ts';

/** A claim whose turn is over, and how far it came. */
export interface Settled {
  claim: Claim;
  progress: Progress;
}

export interface Recorded {
  id: string;
  /** Another transaction has its row, so nothing was stored. */
  busy: boolean;
  /** Null unless people now see something else. */
  newStatus: NoticeStatus | null;
}

const record = compiledOnce<{ claims: string; now: Date }, Recorded>(
  (_, { claims, now }) => sql`
    with claim as materialized (
      select * from json_to_recordset(${claims})
        as claim (id uuid, turn int, state text, channel text, "failReason" text, trouble text,
          "dueAt" timestamptz, attempt int, retried boolean, "leftAt" timestamptz,
          "calledAt" timestamptz, accepted boolean, "holdsLine" boolean, receipt text,
          "sharedBy" uuid[])
    ), next as (
      select claim.*, place, withdrawn and (claim.state = 'failed' or "leftAt" is null) as dropped,
        (held.state, fail_reason) is distinct from (claim.state, "failReason") as changed
      from claim, ${heldRow}
    ), recorded as (
      update message set
        turn = next.turn + 1,
        state = case when dropped then 'withdrawn' else next.state end,
        fail_reason = case when not dropped then "failReason" end,
        due_at = case when not (dropped and "leftAt" is null) then "dueAt" end,
        updated_at = case when changed then ${now} else updated_at end,
        channel = next.channel, trouble = next.trouble, attempt = next.attempt,
        retried = next.retried, left_at = "leftAt", called_at = "calledAt",
        accepted = next.accepted, holds_line = "holdsLine", receipt = next.receipt,
        shared_by = "sharedBy"
      from next where message.ctid = next.place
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
    select id, true, null from claim
    where case when id not in (select id from recorded)
      then turn = (select turn from message where message.id = claim.id) end`,
);

const toStore = ({
  claim,
  progress,
}: Settled): Record<'id' | 'turn' | keyof Progress, unknown> => ({
  id: claim.id,
  turn: claim.turn,
  state: progress.state,
  channel: progress.channel,
  failReason: progress.failReason,
  trouble: progress.trouble,
  dueAt: progress.dueAt,
  attempt: progress.attempt,
  retried: progress.retried,
  leftAt: progress.leftAt,
  calledAt: progress.calledAt,
  accepted: progress.accepted,
  holdsLine: progress.holdsLine,
  receipt: progress.receipt,
  sharedBy: progress.sharedBy,
});

/**
 * Stores how far each claim came, and ends its turn. One whose turn has moved on is left out.
 * It waits for no message's lock, so one stuck transaction cannot stop delivery.
 * A message that was withdrawn meanwhile never turns red.
 */
export const recordProgress = (
  db: Db,
  settled: readonly Settled[],
  now: Date,
): Promise<Recorded[]> => record(db, { claims: JSON.stringify(settled.map(toStore)), now });
