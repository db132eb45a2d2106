import type { Board, Rider } from '@pickup/core/contract/board';
import type { FamilyDay, FamilyRide } from '@pickup/core/contract/family';
import type { DayException, Route } from '@pickup/core/contract/roster-entities';
import { FAMILY_DAYS } from '@pickup/core/families/limits';
import { inOrderOfDeparture, plannedDay, rideOnBoard } from '@pickup/core/families/ride-days';
import { routesListing } from '@pickup/core/runs/board';
import type { ChildEvent } from '@pickup/core/runs/rider';
import { addDays, seoulDay, type Day } from '@pickup/core/seoul-time';
import type { CalendarDay } from '@pickup/core/timetable/calendar';
import { sql } from 'kysely';
import type { Db } from '../../db/database.ts';
import { readTogether } from '../../db/read-together.ts';
import { calendarSelects, selectRides, selectRoutes } from '../timetable/index.ts';
import { loadBoardsById } from './load-boards.ts';
import { loadChildren } from './load-children.ts';

/** One of a child's rides today, with the run that makes it. */
export interface RideToday {
  board: Board;
  rider: Rider;
  ride: FamilyRide;
  events: ChildEvent[];
}

export async function loadRidesToday(
  db: Db,
  studentIds: readonly string[],
  now: Date,
): Promise<RideToday[]> {
  const today = seoulDay(now);
  const { children } = await loadChildren(db, studentIds, today);
  const routeIds = children.flatMap((child) => [...routesListing(child)]);
  const boards = inOrderOfDeparture(await loadBoardsById(db, routeIds, today, now));
  return boards.flatMap((board) =>
    children.flatMap((child) => {
      const rider = board.students.find(({ id }) => id === child.id);
      const ride = rider && rideOnBoard(board, rider, now);
      const events = child.events.filter((it) => it.routeId === board.route.id && !it.withdrawnAt);
      return ride ? { board, rider, ride, events } : [];
    }),
  );
}

export interface ChildsDays extends Pick<CalendarDay, 'timetables'> {
  /** Today as it stands, and the days after it as they are planned. */
  days: FamilyDay[];
  routes: Route[];
}

export async function loadChildsDays(db: Db, studentId: string, now: Date): Promise<ChildsDays> {
  const today = seoulDay(now);
  const [ridesToday, { timetables, closures, runExceptions, ...child }] = await Promise.all([
    loadRidesToday(db, [studentId], now),
    readTogether(db, {
      timetables: calendarSelects(today).timetables,
      closures: sql<{ day: Day }>`select day from closure_day where day >= ${today}`,
      runExceptions: sql<CalendarDay['runExceptions'][number]>`
        select * from run_exception where day > ${today}`,
      rides: selectRides(sql`student_id = ${studentId}`),
      exceptions: sql<DayException>`
        select * from day_exception where student_id = ${studentId} and to_day > ${today}
        order by created_at`,
    }),
  ]);
  const mentions = [...child.rides, ...child.exceptions, ...ridesToday.map(({ ride }) => ride)];
  const routes = await selectRoutes(db)
    .where(sql<boolean>`id = any(${mentions.flatMap(({ routeId }) => routeId ?? [])})`)
    .execute();

  const days = Array.from({ length: FAMILY_DAYS }, (_, index) => {
    const day = addDays(today, index);
    const closed = closures.some((closure) => closure.day === day);
    if (day === today) return { day, closed, rides: ridesToday.map(({ ride }) => ride) };
    const ofDay = runExceptions.filter((exception) => exception.day === day);
    return plannedDay(child, routes, { day, closed, timetables, runExceptions: ofDay });
  });
  return { days, routes, timetables };
}
