import { ApiError, found } from '@pickup/core/api-error';
import type { Timetable, TimetableChange } from '@pickup/core/contract/timetables';
import { seoulDay, type Day } from '@pickup/core/seoul-time';
import { laterOf, timetableOn } from '@pickup/core/timetable/calendar';
import type { Db } from '../../db/database.ts';
import { FIRST_DAY, loadTimetables } from './calendar.ts';
import { retireRoute } from './change-route.ts';
import { copyContents } from './copy.ts';
import { followCalendar } from './follow-calendar.ts';

// Hold the roster's lock for all that is here.

/** Timetables that have yet to end. An edit is carried through each of them. */
const MAX_TIMETABLES_AHEAD = 30;

type NewTimetable = Omit<Timetable, 'id'> & { fromDay: Day };

/** The timetable in force on a day. An academy's first is made here. */
export async function timetableIdOn(db: Db, day: Day): Promise<string> {
  const inForce = timetableOn(await loadTimetables(db), day);
  if (inForce) return inForce.id;
  const first = await db.insertInto('timetable').defaultValues().returning('id').executeTakeFirst();
  return found(first).id;
}

const firstTimetableId = (db: Db): Promise<string> => timetableIdOn(db, FIRST_DAY);

export const requireTimetable = async (db: Db, id: string): Promise<Timetable> =>
  found((await loadTimetables(db)).find((timetable) => timetable.id === id));

/** Call it before adding a timetable that begins on `fromDay`. */
export async function requireRoomAhead(db: Db, fromDay: Day, today: Day): Promise<void> {
  if (fromDay < today) throw new ApiError('day_passed');
  const ahead = (await loadTimetables(db)).filter((it) => (it.toDay ?? it.fromDay ?? '') >= today);
  if (ahead.length >= MAX_TIMETABLES_AHEAD) throw new ApiError('too_many_timetables');
}

/**
 * Adds a timetable with another's classes, routes, crews and rides, or with none if `fromId` is
 * null. Exceptions and substitutes of its days move to its routes.
 */
export async function copyTimetable(
  db: Db,
  fromId: string | null,
  { name, fromDay, toDay }: NewTimetable,
): Promise<Timetable> {
  await firstTimetableId(db);
  const copy = await db
    .insertInto('timetable')
    .values({ name, fromDay, toDay })
    .onConflict((conflict) => conflict.doNothing())
    .returningAll()
    .executeTakeFirstOrThrow(() => new ApiError('timetable_exists'));
  if (fromId) await copyContents(db, fromId, { id: copy.id, fromDay });
  await followCalendar(db, await loadTimetables(db), fromDay);
  return copy;
}

/** The timetable to edit for a change from a later day: one that begins then, copied if need be. */
export async function timetableIdFrom(db: Db, fromDay: Day, today: Day): Promise<string> {
  const inForce = await requireTimetable(db, await timetableIdOn(db, fromDay));
  if (inForce.fromDay === fromDay) return inForce.id;
  await requireRoomAhead(db, fromDay, today);
  return (await copyTimetable(db, inForce.id, { ...inForce, fromDay })).id;
}

function refuseNewDates(was: Timetable, { fromDay, toDay }: Timetable, today: Day): void {
  if (was.fromDay === null || fromDay === null) throw new ApiError('first_timetable');
  const moved = [
    ...(fromDay === was.fromDay ? [] : [fromDay, was.fromDay]),
    ...(toDay === was.toDay ? [] : [toDay, was.toDay]),
  ];
  if (moved.some((day) => day !== null && day < today)) throw new ApiError('day_passed');
  if (toDay && toDay < fromDay) throw new ApiError('bad_input', 'toDay must not be before fromDay');
}

/** An edit from a day within a vacation cuts it into parts, which have one name and one end. */
const arePartsOfOne = (a: Timetable, b: Timetable): boolean =>
  a.toDay !== null && a.toDay === b.toDay && a.name === b.name;

const datesOf = ({ fromDay, toDay }: Timetable): string => [fromDay, toDay].join();

export async function changeTimetable(
  db: Db,
  id: string,
  change: TimetableChange,
  today: Day,
): Promise<Timetable> {
  const before = await loadTimetables(db);
  const was = found(before.find((timetable) => timetable.id === id));
  const changed = { ...was, ...change };
  const moved = datesOf(changed) !== datesOf(was);
  if (moved) refuseNewDates(was, changed, today);

  const { name, toDay } = changed;
  const after = before.map((it) => {
    if (it === was) return changed;
    const beginsInTime = toDay === null || laterOf(toDay, it.fromDay) === toDay;
    return arePartsOfOne(it, was) && beginsInTime ? { ...it, name, toDay } : it;
  });
  if (new Set(after.map(datesOf)).size < after.length) throw new ApiError('timetable_exists');
  for (const timetable of after.filter((it) => !before.includes(it))) {
    await db.updateTable('timetable').set(timetable).where('id', '=', timetable.id).execute();
  }
  if (moved) await followCalendar(db, after, today);
  return changed;
}

/** Its exceptions and substitutes move to the timetables that take its days. */
export async function removeTimetable(db: Db, id: string, now: Date): Promise<void> {
  const { fromDay } = await requireTimetable(db, id);
  if (fromDay === null) throw new ApiError('first_timetable');
  const timetableId = await firstTimetableId(db);
  const others = (await loadTimetables(db)).filter((timetable) => timetable.id !== id);
  await followCalendar(db, others, seoulDay(now));

  const routes = await db
    .selectFrom('route')
    .select('id')
    .where('timetableId', '=', id)
    .where('deletedAt', 'is', null)
    // The order in which a send locks them.
    .orderBy('id')
    .execute();
  for (const route of routes) await retireRoute(db, route.id, now);
  // Deleted routes stay for their past trips, in the one timetable that never goes.
  await db.updateTable('route').set({ timetableId }).where('timetableId', '=', id).execute();
  await db.deleteFrom('class').where('timetableId', '=', id).execute();
  await db.deleteFrom('timetable').where('id', '=', id).execute();
}
