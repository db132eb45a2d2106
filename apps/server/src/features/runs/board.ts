import { found } from '@pickup/core/api-error';
import {
  getBoard,
  getBoardsAhead,
  listRouteStudents,
  listRuns,
  type Board,
  type CrewBoard,
  type DayBoards,
} from '@pickup/core/contract/board';
import { runOf } from '@pickup/core/runs/board';
import { addDays, type Day } from '@pickup/core/seoul-time';
import type { Staff } from '../../access/caller.ts';
import type { Db } from '../../db/database.ts';
import type { Api, Context } from '../../http/api.ts';
import { loadCalendar } from '../timetable/index.ts';
import { loadBoards } from './load-boards.ts';
import { routesInSight, routesOfDay, type RouteInSight } from './routes-of-day.ts';

const withDuties = (boards: readonly Board[], inSight: readonly RouteInSight[]): CrewBoard[] =>
  boards.flatMap((board) => {
    const duty = inSight.find(({ id }) => id === board.route.id)?.duty;
    return duty ? { ...board, duty } : [];
  });

/** The runs of those of these routes that the caller may read, in one round trip. */
export async function loadCrewBoards(
  db: Db,
  caller: Staff,
  routeIds: readonly string[],
  day: Day,
  now: Date,
): Promise<CrewBoard[]> {
  const [inSight, boards] = await Promise.all([
    routesInSight(db, caller, day, routeIds),
    loadBoards(db, routeIds, day, now),
  ]);
  return withDuties(boards, inSight);
}

async function loadDay(db: Db, caller: Staff, day: Day, now: Date): Promise<DayBoards> {
  const calendar = await loadCalendar(db, day);
  const routes = await routesOfDay(db, caller, calendar);
  const routeIds = routes.map(({ id }) => id);
  const boards = await loadBoards(db, routeIds, day, now);
  return { day, closed: calendar.closed, boards: withDuties(boards, routes) };
}

async function openBoard(context: Context<typeof getBoard>): Promise<CrewBoard> {
  const { params, caller, now, today, inAcademy } = context;
  const [board] = await inAcademy(
    (db) => loadCrewBoards(db, caller, [params.id], today, now),
    'snapshot',
  );
  return found(board);
}

export function serveBoards(api: Api): void {
  api.serve(getBoard, openBoard);

  api.serve(listRouteStudents, async (context) => (await openBoard(context)).students);

  api.serve(listRuns, ({ caller, now, today, inAcademy }) =>
    inAcademy(async (db) => {
      const { day, closed, boards } = await loadDay(db, caller, today, now);
      return { day, closed, runs: boards.map(runOf) };
    }, 'snapshot'),
  );

  api.serve(getBoardsAhead, ({ caller, now, today, inAcademy }) =>
    inAcademy(async (db) => {
      // An administrator's phone keeps the runs that they ride with, and not the whole academy.
      const crew: Staff = { ...caller, role: 'chaperone' };
      const [first, second] = await Promise.all([
        loadDay(db, crew, today, now),
        loadDay(db, crew, addDays(today, 1), now),
      ]);
      return { today: first, tomorrow: second };
    }, 'snapshot'),
  );
}
