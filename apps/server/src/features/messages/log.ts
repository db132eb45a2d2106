import {
  NOTICE_PAGE_SIZE,
  spansEveryDay,
  type NoticeFilter,
  type NoticePage,
} from '@pickup/core/contract/notices';
import { composeMessage } from '@pickup/core/messages/compose';
import type { Day } from '@pickup/core/seoul-time';
import { sql } from 'kysely';
import type { Db } from '../../db/database.ts';
import { selectNotices } from './outbox.ts';

/** Every page reads one day, one student or the failures, so that history never slows it. */
export async function readLog(db: Db, filter: NoticeFilter, today: Day): Promise<NoticePage> {
  const { date, routeId, studentId, type, status, before } = filter;
  const day = date ?? (spansEveryDay(filter) ? undefined : today);

  let query = selectNotices(db)
    .select([
      'variables',
      sql<string>`coalesce((select name from guardian where id = guardian_id), '')`.as(
        'guardianName',
      ),
      sql<string>`coalesce((select name from route where id = route_id), '')`.as('routeName'),
    ])
    .where((where) => where.and({ day, routeId, studentId, type }))
    .orderBy('seq', 'desc')
    .limit(NOTICE_PAGE_SIZE + 1);
  // A literal, since a prepared plan cannot match a parameter to the index of failures.
  if (status) query = query.where('status', '=', sql.lit(status));
  if (before) {
    query = query.where(
      'seq',
      '<',
      db.selectFrom('message').select('seq').where('id', '=', before),
    );
  }

  const rows = await query.execute();
  const notices = rows
    .slice(0, NOTICE_PAGE_SIZE)
    .map((row) => ({ ...row, text: composeMessage(row).text }));
  return { notices, next: rows.length > NOTICE_PAGE_SIZE ? (notices.at(-1)?.id ?? null) : null };
}
