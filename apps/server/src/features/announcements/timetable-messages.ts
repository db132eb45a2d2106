import { weekInWords } from '@pickup/core/announcements/week-in-words';
import { ApiError } from '@pickup/core/api-error';
import { koreanDay } from '@pickup/core/families/korean-day';
import { seoulDay, type Day } from '@pickup/core/seoul-time';
import { sql } from 'kysely';
import { v7 as newId } from 'uuid';
import type { Db } from '../../db/database.ts';
import type { MessageDraft } from '../messages/index.ts';
import { loadChildren, loadListedIds, type Act } from '../runs/index.ts';
import { loadCalendar, routesOn } from '../timetable/index.ts';
import { draftsOf, type ChildNews } from './mailing.ts';

type Addressee = Pick<MessageDraft, 'studentId' | 'recipient'>;
const keyOf = ({ studentId, recipient }: Addressee): string => `${studentId} ${recipient}`;

/** The week that each number was last told of each child. A message that failed told nobody. */
async function loadLastTold(db: Db): Promise<Map<string, string>> {
  const { rows } = await sql<Addressee & { week: string }>`
    select distinct on (student_id, recipient) student_id, recipient, variables ->> 'week' as week
    from message
    where type = 'announcement' and variables ->> 'news' = 'timetable'
      and (state = 'sent' or unfinished)
    order by student_id, recipient, seq desc`.execute(db);
  return new Map(rows.map((row) => [keyOf(row), row.week]));
}

/** For each guardian whose child's stops or times from a day on are not what they were last told. */
export async function timetableDrafts(act: Act, fromDay: Day): Promise<MessageDraft[]> {
  const { db, caller, now } = act;
  const today = seoulDay(now);
  if (fromDay < today) throw new ApiError('day_passed');
  const routes = await routesOn(db, caller, today, await loadCalendar(db, fromDay));
  const routesById = new Map(routes.map((route) => [route.id, route]));
  const listedIds = await loadListedIds(db, [...routesById.keys()], fromDay);
  const [{ children }, lastTold] = await Promise.all([
    loadChildren(db, listedIds, fromDay),
    loadLastTold(db),
  ]);

  const days = koreanDay(fromDay);
  const news = children.flatMap((child): ChildNews[] => {
    const week = weekInWords(child.rides, routesById, fromDay).join('\n');
    return week ? [{ child, routeId: null, variables: { news: 'timetable', days, week } }] : [];
  });
  const drafts = await draftsOf(act, newId(), news);
  return drafts.filter((draft) => lastTold.get(keyOf(draft)) !== draft.variables.week);
}
