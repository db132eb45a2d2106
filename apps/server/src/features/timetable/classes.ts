import { found } from '@pickup/core/api-error';
import { createClass, deleteClass, updateClass } from '@pickup/core/contract/timetables';
import type { Day } from '@pickup/core/seoul-time';
import { sql } from 'kysely';
import type { Db } from '../../db/database.ts';
import { lockRoster } from '../../db/roster-lock.ts';
import type { Api } from '../../http/api.ts';
import { loadSuccessorIds } from './calendar.ts';
import { copyClasses } from './copy.ts';
import { requireTimetable } from './timetables.ts';

/** A class, and those of its counterparts in succeeding timetables that are still like it. */
async function holdWithCopies(db: Db, id: string, today: Day): Promise<string[]> {
  await lockRoster(db);
  const { timetableId, lineageId, name, startTime, endTime } = found(
    await db.selectFrom('class').selectAll().where('id', '=', id).executeTakeFirst(),
  );
  const classes = await db
    .selectFrom('class')
    .select('id')
    .where((row) => row.and({ lineageId, name, startTime, endTime }))
    .where('timetableId', 'in', [timetableId, ...(await loadSuccessorIds(db, timetableId, today))])
    .execute();
  return classes.map((it) => it.id);
}

export function serveClasses(api: Api): void {
  api.serve(createClass, ({ params, body, today, inAcademy }) =>
    inAcademy(async (db) => {
      await lockRoster(db);
      await requireTimetable(db, params.id);
      const added = await db
        .insertInto('class')
        .values({ ...body, timetableId: params.id })
        .returningAll()
        .executeTakeFirstOrThrow();
      for (const successorId of await loadSuccessorIds(db, params.id, today)) {
        await copyClasses(db, sql`id = ${added.id}`, successorId);
      }
      return added;
    }),
  );

  api.serve(updateClass, ({ params: { id }, body, today, inAcademy }) =>
    inAcademy(async (db) => {
      const changed = await db
        .updateTable('class')
        .set(body)
        .where('id', 'in', await holdWithCopies(db, id, today))
        .returningAll()
        .execute();
      return found(changed.find((it) => it.id === id));
    }),
  );

  api.serve(deleteClass, ({ params: { id }, today, inAcademy }) =>
    inAcademy(async (db) => {
      const ids = await holdWithCopies(db, id, today);
      await db.deleteFrom('class').where('id', 'in', ids).execute();
    }),
  );
}
