import type { NoticeCounts } from '@pickup/core/contract/notices';
import type { Day } from '@pickup/core/seoul-time';
import { sql } from 'kysely';
import type { Db } from '../../db/database.ts';
import type { Settings } from '../../settings.ts';
import { dailyCap } from './delivery/daily-cap.ts';

type Month = Omit<NoticeCounts['months'][number], 'won'> & { attemptsToday: number };

/** Null if a channel that was used has no price: a part of the cost would pass for the whole. */
function costOf({ kakao, sms, lms }: Month, settings: Settings): number | null {
  const channels = [
    { count: kakao, price: settings.PRICE_KAKAO_WON },
    { count: sms, price: settings.PRICE_SMS_WON },
    { count: lms, price: settings.PRICE_LMS_WON },
  ];
  if (channels.some(({ count, price }) => count > 0 && price === undefined)) return null;
  return Math.round(channels.reduce((sum, { count, price = 0 }) => sum + count * price, 0));
}

export async function countMessages(db: Db, today: Day, settings: Settings): Promise<NoticeCounts> {
  const { rows } = await sql<Month>`
    select to_char(day, 'YYYY-MM') as month, sum(kakao) as kakao, sum(sms) as sms, sum(lms) as lms,
      coalesce(sum(attempts) filter (where day = ${today} and not to_staff), 0) as attempts_today
    from message_tally
    where day between (date_trunc('month', ${today}::date) - interval '11 months')::date and ${today}
    group by month order by month desc`.execute(db);
  const cap = dailyCap(settings);
  // The tally also counts the attempts that the cap turned away.
  const attemptsToday = Math.min(rows[0]?.attemptsToday ?? 0, cap);
  const months = rows.map((month) => ({ ...month, won: costOf(month, settings) }));
  return { months, attemptsToday, dailyCap: cap };
}
