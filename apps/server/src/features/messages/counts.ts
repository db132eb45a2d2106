import type { NoticeCounts } from '@pickup/core/contract/notices';
import type { Day } from '@pickup/core/seoul-time';
import { sql } from 'kysely';
import type { Db } from '../../db/database.ts';

type Month = NoticeCounts['months'][number] & { attemptsToday: number };

export async function countMessages(db: Db, today: Day, dailyCap: number): Promise<NoticeCounts> {
  const { rows } = await sql<Month>`
    select to_char(day, 'YYYY-MM') as month, sum(kakao) as kakao, sum(sms) as sms, sum(lms) as lms,
      coalesce(sum(attempts) filter (where day = ${today} and not to_staff), 0) as attempts_today
    from message_tally
    where day between (date_trunc('month', ${today}::date) - interval '11 months')::date and ${today}
    group by month order by month desc`.execute(db);
  // The tally also counts the attempts that the cap turned away.
  const attemptsToday = Math.min(rows[0]?.attemptsToday ?? 0, dailyCap);
  return { months: rows, attemptsToday, dailyCap };
}
