import {
  createTimetable,
  deleteTimetable,
  listTimetables,
  updateTimetable,
  type Class,
  type ListedTimetable,
} from '@pickup/core/contract/timetables';
import type { Day } from '@pickup/core/seoul-time';
import { sql } from 'kysely';
import type { Db } from '../../db/database.ts';
import { readTogether } from '../../db/read-together.ts';
import { lockRoster } from '../../db/roster-lock.ts';
import type { Api } from '../../http/api.ts';
import { notEndedBy } from './rides.ts';
import {
  changeTimetable,
  copyTimetable,
  removeTimetable,
  requireRoomAhead,
  requireTimetable,
} from './timetables.ts';

async function loadListed(db: Db, today: Day): Promise<ListedTimetable[]> {
  const { timetables, classes } = await readTogether(db, {
    timetables: sql<Omit<ListedTimetable, 'classes'>>`
      select id, name, from_day, to_day, cardinality(route_ids) as route_count,
        (select count(distinct student_id) from ride
          where route_id = any(route_ids) and ${notEndedBy(today)}) as student_count
      from timetable, lateral (select array(
        select id from route where timetable_id = timetable.id and deleted_at is null) as route_ids) own
      order by from_day nulls first, to_day`,
    classes: sql<Class>`select * from class order by start_time, name`,
  });
  return timetables.map((timetable) => ({
    ...timetable,
    classes: classes.filter(({ timetableId }) => timetableId === timetable.id),
  }));
}

export function serveTimetables(api: Api): void {
  api.serve(listTimetables, ({ today, inAcademy }) => inAcademy((db) => loadListed(db, today)));

  api.serve(createTimetable, ({ body: { copyOf, ...timetable }, today, inAcademy }) =>
    inAcademy(async (db) => {
      await lockRoster(db);
      if (copyOf) await requireTimetable(db, copyOf);
      await requireRoomAhead(db, timetable.fromDay, today);
      return copyTimetable(db, copyOf, timetable);
    }),
  );

  api.serve(updateTimetable, ({ params, body, today, inAcademy }) =>
    inAcademy(async (db) => {
      await lockRoster(db);
      return changeTimetable(db, params.id, body, today);
    }),
  );

  api.serve(deleteTimetable, ({ params, now, inAcademy }) =>
    inAcademy(async (db) => {
      await lockRoster(db);
      await removeTimetable(db, params.id, now);
    }),
  );
}
