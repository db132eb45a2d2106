import { ApiError, found } from '@pickup/core/api-error';
import { createClass, createTimetable, listTimetables } from '@pickup/core/contract/timetables';
import type { Day } from '@pickup/core/seoul-time';
import { timetableOn } from '@pickup/core/timetable/calendar';
import type { Db } from '../../db/database.ts';
import { lockRoster } from '../../db/roster-lock.ts';
import type { Api } from '../../http/api.ts';

/** The timetable in force on a day. An academy's first is made here, so hold the roster's lock. */
export async function timetableIdOn(db: Db, day: Day): Promise<string> {
  const inForce = timetableOn(await db.selectFrom('timetable').selectAll().execute(), day);
  if (inForce) return inForce.id;
  const first = await db.insertInto('timetable').defaultValues().returning('id').executeTakeFirst();
  return found(first).id;
}

export async function requireTimetable(db: Db, id: string): Promise<string> {
  return found(
    await db.selectFrom('timetable').select('id').where('id', '=', id).executeTakeFirst(),
  ).id;
}

export function serveTimetables(api: Api): void {
  api.serve(listTimetables, ({ inAcademy }) =>
    inAcademy(async (db) => {
      const [timetables, classes] = await Promise.all([
        db
          .selectFrom('timetable')
          .selectAll()
          .orderBy('fromDay', (order) => order.nullsFirst())
          .execute(),
        db.selectFrom('class').selectAll().orderBy('startTime').execute(),
      ]);
      return timetables.map((timetable) => ({
        ...timetable,
        classes: classes.filter(({ timetableId }) => timetableId === timetable.id),
      }));
    }),
  );

  api.serve(createTimetable, ({ body, today, inAcademy }) =>
    inAcademy(async (db) => {
      if (body.fromDay < today) throw new ApiError('day_passed');
      await lockRoster(db);
      return db
        .insertInto('timetable')
        .values(body)
        .onConflict((conflict) => conflict.doNothing())
        .returningAll()
        .executeTakeFirstOrThrow(() => new ApiError('timetable_exists'));
    }),
  );

  api.serve(createClass, ({ params, body, inAcademy }) =>
    inAcademy(async (db) =>
      db
        .insertInto('class')
        .values({ ...body, timetableId: await requireTimetable(db, params.id) })
        .returningAll()
        .executeTakeFirstOrThrow(),
    ),
  );
}
