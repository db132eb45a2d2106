import { found } from '@pickup/core/api-error';
import type { Board, Rider } from '@pickup/core/contract/board';
import type { FamilyDay, FamilyRide } from '@pickup/core/contract/family';
import type { DayException, Route } from '@pickup/core/contract/roster-entities';
import type { RunException } from '@pickup/core/contract/timetables';
import { FAMILY_DAYS } from '@pickup/core/families/limits';
import { inOrderOfDeparture, plannedDay, rideOnBoard } from '@pickup/core/families/ride-days';
import { routesListing } from '@pickup/core/runs/board';
import type { ChildEvent, ChildFacts } from '@pickup/core/runs/rider';
import { addDays, seoulDay, type Day } from '@pickup/core/seoul-time';
import type { CalendarDay } from '@pickup/core/timetable/calendar';
import { sql } from 'kysely';
import { compiledOnce } from '../../db/compiled-once.ts';
import type { Db } from '../../db/database.ts';
import { selectTogether, type SelectsOf } from '../../db/read-together.ts';
import { loadBoards } from './load-boards.ts';
import {
  childrenIn,
  childSelects,
  loadChildren,
  withChildren,
  type ChildRows,
} from './load-children.ts';

/** One of a child's rides today, with the run that makes it. */
export interface RideToday {
  board: Board;
  rider: Rider;
  ride: FamilyRide;
  events: ChildEvent[];
}

function ridesOn(
  boards: readonly Board[],
  children: readonly ChildFacts[],
  now: Date,
): RideToday[] {
  return inOrderOfDeparture(boards).flatMap((board) =>
    children.flatMap((child) => {
      const rider = board.students.find(({ id }) => id === child.id);
      const ride = rider && rideOnBoard(board, rider, now);
      const events = child.events.filter((it) => it.routeId === board.route.id && !it.withdrawnAt);
      return ride ? { board, rider, ride, events } : [];
    }),
  );
}

export async function loadRidesToday(
  db: Db,
  studentIds: readonly string[],
  now: Date,
): Promise<RideToday[]> {
  const today = seoulDay(now);
  const { children } = await loadChildren(db, studentIds, today);
  const routeIds = children.flatMap((child) => [...routesListing(child)]);
  return ridesOn(await loadBoards(db, routeIds, today, now), children, now);
}

interface LaterRows {
  laterClosures: { day: Day }[];
  laterRunExceptions: RunException[];
  laterExceptions: DayException[];
}

const readFromToday = compiledOnce<{ studentId: string; today: Day }, ChildRows & LaterRows>(
  (_, { studentId, today }) => {
    const later: SelectsOf<LaterRows> = {
      laterClosures: sql`select day from closure_day where day > ${today}`,
      laterRunExceptions: sql`select * from run_exception where day > ${today}`,
      laterExceptions: sql`
        select * from day_exception where student_id = ${studentId} and to_day > ${today}
        order by created_at`,
    };
    return selectTogether(
      { ...childSelects(today), ...later },
      withChildren(sql`array[${studentId}]`, today),
    );
  },
);

export interface ChildsDays extends Pick<CalendarDay, 'timetables'> {
  /** Today as it stands, and the days after it as they are planned. */
  days: FamilyDay[];
  routes: Route[];
  /** Those routes' runs today. */
  boards: Board[];
}

export async function loadChildsDays(
  db: Db,
  studentId: string,
  now: Date,
  dayCount = FAMILY_DAYS,
): Promise<ChildsDays> {
  const today = seoulDay(now);
  const [answer] = await readFromToday(db, { studentId, today });
  const rows = found(answer);
  const { calendar, children } = childrenIn(rows, today);
  const routeIds = [
    ...children.flatMap((child) => [...routesListing(child)]),
    ...rows.laterExceptions.flatMap(({ routeId }) => routeId ?? []),
  ];
  const boards = await loadBoards(db, routeIds, today, now);
  const routes = boards.map(({ route }) => route);

  const { closed, timetables } = calendar;
  const schedule = { rides: rows.rides, exceptions: rows.laterExceptions };
  const laterDays = Array.from({ length: dayCount - 1 }, (_, index) => {
    const day = addDays(today, index + 1);
    return plannedDay(schedule, routes, {
      day,
      timetables,
      closed: rows.laterClosures.some((closure) => closure.day === day),
      runExceptions: rows.laterRunExceptions.filter((exception) => exception.day === day),
    });
  });
  const rides = ridesOn(boards, children, now).map(({ ride }) => ride);
  return { days: [{ day: today, closed, rides }, ...laterDays], routes, boards, timetables };
}
