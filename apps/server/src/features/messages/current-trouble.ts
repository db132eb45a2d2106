import { NOTICE_TYPES } from '@pickup/core/runs/taps';
import type { GatewayState } from '@pickup/core/contract/notices';
import type { Trouble } from '@pickup/core/messages/fail-reasons';
import { DAY, seoulDay } from '@pickup/core/seoul-time';
import { sql } from 'kysely';
import type { Db } from '../../db/database.ts';
import { after } from './delivery/progress.ts';

/** Friday's trouble is still shown on Monday, before the first van leaves. */
const REMEMBERED_FOR = 4 * DAY;

/**
 * The latest fault of the gateway or the account, unless a message that left after it has shown it
 * to be over. An outage ends with nobody's help, so it counts only while a message waits for that.
 */
export async function currentTrouble(db: Db, now: Date): Promise<GatewayState['trouble']> {
  // Later stamps were made by a clock that was wrong.
  const tomorrow = after(now, DAY);
  const { rows } = await sql<{ reason: Trouble; lastSeenAt: string }>`
    select trouble as reason, updated_at as last_seen_at
    from (
      select * from message
      where trouble is not null and updated_at between ${after(now, -REMEMBERED_FOR)} and ${tomorrow}
        and medium = 'text'
        and (trouble <> 'gateway_unavailable' or unfinished and fail_reason = trouble)
      order by updated_at desc limit 1
    ) latest
    where not exists (
      select from message
      where day >= latest.day and left_at > latest.updated_at and left_at < ${tomorrow}
      and medium = 'text' and case latest.trouble
        when 'template_rejected' then status = 'sent_kakao' and type = latest.type
        when 'channel_rejected' then status = 'sent_kakao'
        when 'sender_unregistered' then status = 'sent_sms'
        when 'daily_cap' then state = 'sent' and type = any(${NOTICE_TYPES})
        else state = 'sent' end)`.execute(db);
  const [trouble = null] = rows;
  const capLifted =
    trouble?.reason === 'daily_cap' && seoulDay(trouble.lastSeenAt) !== seoulDay(now);
  return capLifted ? null : trouble;
}
