import {
  dismissMissedEdits,
  listMissedEdits,
  type MissedEdit,
} from '@pickup/core/contract/timetables';
import type { Day } from '@pickup/core/seoul-time';
import { firstDayInForce, laterOf } from '@pickup/core/timetable/calendar';
import { sql, type RawBuilder } from 'kysely';
import type { Db } from '../../db/database.ts';
import { readTogether } from '../../db/read-together.ts';
import type { Api } from '../../http/api.ts';
import { calendarSelects } from './calendar.ts';

export type Miss = { timetableId: string; fromDay?: Day } & (
  { studentId: string } | { routeId: string }
);

export async function recordMissedEdits(db: Db, misses: readonly Miss[]): Promise<void> {
  if (misses.length === 0) return;
  await sql`
    insert into missed_edit (timetable_id, student_id, route_id, from_day)
    select "timetableId", "studentId", "routeId", min("fromDay")
    from json_to_recordset(${JSON.stringify(misses)})
      as ("timetableId" uuid, "studentId" uuid, "routeId" uuid, "fromDay" date)
    group by 1, 2, 3
    on conflict (student_id, route_id, timetable_id) do update set from_day = excluded.from_day
  `.execute(db);
}

export async function forgetMissedEdits(db: Db, which: RawBuilder<unknown>): Promise<void> {
  await sql`delete from missed_edit where ${which}`.execute(db);
}

async function loadMissedEdits(db: Db, today: Day): Promise<MissedEdit[]> {
  const { timetables, missed } = await readTogether(db, {
    timetables: calendarSelects(today).timetables,
    missed: sql<Omit<MissedEdit, 'day'> & { fromDay: Day | null }>`
      select missed_edit.*, coalesce(student.name, route.name) as name
      from missed_edit
        left join student on student.id = student_id left join route on route.id = route_id
      where coalesce(student.deleted_at, route.deleted_at) is null
      order by name`,
  });
  return missed
    .flatMap(({ fromDay, ...edit }) => {
      const day = firstDayInForce(timetables, edit.timetableId, laterOf(today, fromDay));
      return day ? { ...edit, day } : [];
    })
    .sort((a, b) => a.day.localeCompare(b.day));
}

export function serveMissedEdits(api: Api): void {
  api.serve(listMissedEdits, ({ today, inAcademy }) =>
    inAcademy((db) => loadMissedEdits(db, today)),
  );

  api.serve(dismissMissedEdits, ({ body, inAcademy }) =>
    inAcademy((db) => forgetMissedEdits(db, sql`id = any(${body.ids})`)),
  );
}
