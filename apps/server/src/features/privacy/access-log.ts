import type { AccessLogEntry, getAccessLog } from '@pickup/core/contract/audit';
import type { Answer, ParsedInput } from '@pickup/core/contract/endpoint';
import { sql } from 'kysely';
import type { Db } from '../../db/database.ts';

const PAGE_SIZE = 100;

// The log cannot be changed, so it holds no child's or guardian's name: they are looked up here.
const actorName = sql<string>`
  coalesce(nullif(actor_name, ''), (select name from guardian where id = actor_id), '')`;

const subject = sql<AccessLogEntry['subject']>`(
  select json_build_object('id', subject_id, 'name', name) from (
    select route.name || ' · ' || trip.day as name
    from trip join route on route.id = trip.route_id where trip.id = subject_id
    union all select name from student where id = subject_id
    union all select name from app_user where id = subject_id
  ) named limit 1)`;

export async function accessLogPage(
  db: Db,
  { action, before }: ParsedInput<typeof getAccessLog>['query'],
): Promise<Answer<typeof getAccessLog>> {
  let query = db
    .selectFrom('auditEntry')
    .select([
      'id',
      'action',
      'detail',
      'createdAt',
      actorName.as('actorName'),
      subject.as('subject'),
    ])
    .orderBy('id', 'desc')
    .limit(PAGE_SIZE + 1);
  if (action) query = query.where('action', '=', action);
  if (before) query = query.where('id', '<', Number(before));

  const rows = await query.execute();
  const entries = rows.slice(0, PAGE_SIZE).map((row) => ({ ...row, id: String(row.id) }));
  return { entries, next: rows.length > PAGE_SIZE ? (entries.at(-1)?.id ?? null) : null };
}
