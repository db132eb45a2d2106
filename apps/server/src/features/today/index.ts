import { found } from '@pickup/core/api-error';
import {
  getStudentDay,
  getToday,
  listVans,
  type StudentDay,
  type Today,
} from '@pickup/core/contract/today';
import type { Day } from '@pickup/core/seoul-time';
import { sql } from 'kysely';
import type { Staff } from '../../access/caller.ts';
import { selectRoutes } from '../../access/route-reach.ts';
import type { Db } from '../../db/database.ts';
import { noticesOfEvents } from '../messages/index.ts';
import type { Feature } from '../../http/feature.ts';
import { isClosed, loadBoards, loadSeats } from '../board/index.ts';
import { selectEvents } from '../trips/index.ts';
import { seatsOf } from './seats.ts';
import { locateVans } from './vans.ts';

async function loadToday(db: Db, caller: Staff, day: Day): Promise<Today> {
  const [routes, students, closed] = await Promise.all([
    selectRoutes(db, caller, day).execute(),
    db
      .selectFrom('student')
      .select(['id', 'name', 'grade'])
      .where('deletedAt', 'is', null)
      .orderBy('name')
      .orderBy('id')
      .execute(),
    isClosed(db, day),
  ]);
  const runs = (await loadBoards(db, routes, day, loadSeats))
    .filter(({ route, trip }) => route.active || trip)
    .map((board) => ({ route: board.route, trip: board.trip, seats: seatsOf(board) }));
  return { day, closed, runs, students };
}

async function loadStudentDay(db: Db, id: string, day: Day): Promise<StudentDay> {
  // A child still aboard since an earlier day has that boarding in their day too.
  const firstDay = sql<Day>`least(${day}::date, (
    select min(boarded_at at time zone 'Asia/Seoul')::date from trip_student
    where student_id = ${id} and status = 'aboard'))`;
  const [, guardians, events, exceptions] = await Promise.all([
    db
      .selectFrom('student')
      .select('id')
      .where('id', '=', id)
      .where('deletedAt', 'is', null)
      .executeTakeFirst()
      .then(found),
    db
      .selectFrom('guardian')
      .select(['name', 'phone'])
      .where('studentId', '=', id)
      .where('removedAt', 'is', null)
      .orderBy('position')
      .execute(),
    selectEvents(db).where('studentId', '=', id).where('day', '>=', firstDay).execute(),
    db
      .selectFrom('dayException')
      .selectAll()
      .where('studentId', '=', id)
      .where('fromDay', '<=', day)
      .where('toDay', '>=', day)
      .orderBy('createdAt')
      .execute(),
  ]);
  const eventIds = events.map((event) => event.id);
  return { guardians, events, exceptions, notices: await noticesOfEvents(db, eventIds) };
}

export const today: Feature = (api, services) => {
  api.serve(getToday, ({ caller, today: day, inAcademy }) =>
    inAcademy((db) => loadToday(db, caller, day), 'snapshot'),
  );
  api.serve(listVans, ({ caller, inAcademy }) =>
    inAcademy((db) => locateVans(db, services, caller)),
  );
  api.serve(getStudentDay, ({ params, today: day, inAcademy }) =>
    inAcademy((db) => loadStudentDay(db, params.id, day)),
  );
};
