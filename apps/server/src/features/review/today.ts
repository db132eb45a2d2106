import { ApiError, found } from '@pickup/core/api-error';
import type { Board, Rider } from '@pickup/core/contract/board';
import {
  getStudentDay,
  getToday,
  getTodayRuns,
  type StudentDay,
  type Today,
  type TodayRider,
  type TodayRun,
  type TodayRuns,
} from '@pickup/core/contract/today';
import { minutesLate } from '@pickup/core/runs/lateness';
import { nextVisit, routeLine } from '@pickup/core/runs/route-line';
import { hasGoneOn, standingOf } from '@pickup/core/runs/standing';
import { isActive } from '@pickup/core/runs/trip-rules';
import { seoulDay, type Day } from '@pickup/core/seoul-time';
import { sql } from 'kysely';
import type { Staff } from '../../access/caller.ts';
import type { Db } from '../../db/database.ts';
import type { Api, Context } from '../../http/api.ts';
import type { Services } from '../../services.ts';
import { noticesOfEvents } from '../messages/index.ts';
import { loadBoards, routesOfDay, selectEvents } from '../runs/index.ts';
import { loadCalendar } from '../timetable/index.ts';
import { locateVans } from '../tracking/index.ts';

function todayRiderOf(rider: Rider, board: Board, now: Date): TodayRider | null {
  const { id, direction, stopName, plannedTime, stated, exceptions } = rider;
  const standing = standingOf(rider, board, now);
  if (!standing) return null;
  const carrying = exceptions.find(({ carried, routeId }) => carried && routeId === board.route.id);
  return {
    studentId: id,
    direction,
    stopName,
    plannedTime,
    standing,
    stated,
    seenSince: hasGoneOn(rider, board),
    carriedBy: carrying?.createdByName ?? null,
  };
}

function runOf(board: Board, now: Date): TodayRun {
  const { route, vehicleId, departureTime, trip, van, visits, students } = board;
  const position = ({ visitId }: Rider): number => visits.findIndex(({ id }) => id === visitId);
  const riders = students.toSorted((a, b) => position(a) - position(b));
  const next = trip && isActive(trip) ? nextVisit(routeLine(board, students)) : undefined;
  return {
    route,
    vehicleId,
    departureTime,
    trip,
    van,
    next: next ?? null,
    minutesLate: minutesLate(board, now),
    seats: riders.flatMap((rider) => todayRiderOf(rider, board, now) ?? []),
  };
}

const runsOf = (boards: readonly Board[], now: Date): TodayRun[] =>
  boards.filter(({ route, trip }) => route.active || trip).map((board) => runOf(board, now));

async function loadToday(db: Db, caller: Staff, now: Date): Promise<Today> {
  const day = seoulDay(now);
  const calendar = await loadCalendar(db, day);
  const [routes, students, allVehicles] = await Promise.all([
    routesOfDay(db, caller, calendar),
    db
      .selectFrom('student')
      .select(['id', 'name', 'grade'])
      .where('deletedAt', 'is', null)
      .orderBy('name')
      .orderBy('id')
      .execute(),
    db.selectFrom('vehicle').select(['id', 'name']).orderBy('name').execute(),
  ]);
  const routeIds = routes.map(({ id }) => id);
  const runs = runsOf(await loadBoards(db, routeIds, day, now), now);
  const inUse = new Set(runs.flatMap(({ vehicleId, trip }) => [vehicleId, trip?.vehicleId]));
  const vehicles = allVehicles.filter(({ id }) => inUse.has(id));
  return { day, asOf: now.toISOString(), closed: calendar.closed, vehicles, runs, students };
}

async function loadRuns(
  services: Services,
  { query: { routeIds }, caller, now, today, inAcademy }: Context<typeof getTodayRuns>,
): Promise<TodayRuns> {
  const boards = await services.recentBoards.read(caller.academyId, routeIds);
  if (boards.length < new Set(routeIds).size) throw new ApiError('not_found');
  const onRoad = boards.flatMap(({ trip }) => (trip && isActive(trip) ? trip : []));
  const trips = [...new Map(onRoad.map((trip) => [trip.id, trip])).values()];
  const vans = await inAcademy((db) => locateVans(db, services, caller, trips, boards), 'snapshot');
  return { day: today, asOf: now.toISOString(), runs: runsOf(boards, now), vans };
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

export function serveToday(api: Api, services: Services): void {
  api.serve(getToday, ({ caller, now, inAcademy }) =>
    inAcademy((db) => loadToday(db, caller, now), 'snapshot'),
  );

  api.serve(getTodayRuns, (context) => loadRuns(services, context));

  api.serve(getStudentDay, ({ params, today: day, inAcademy }) =>
    inAcademy((db) => loadStudentDay(db, params.id, day)),
  );
}
