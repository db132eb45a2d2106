import { found } from '@pickup/core/api-error';
import {
  getBoard,
  listRouteStudents,
  listRuns,
  type Board,
  type Duty,
  type Run,
} from '@pickup/core/contract/board';
import type { Answer } from '@pickup/core/contract/endpoint';
import { isAboard, isAwaited } from '@pickup/core/runs/standing';
import { routesInReach, withinReach, withinSight } from '../../access/route-reach.ts';
import type { Api, Context } from '../../http/api.ts';
import { loadCalendar } from '../timetable/index.ts';
import { loadBoards, loadBoardsById, routesOfDay } from './load-boards.ts';

const dutyOf = (inReach: boolean): Duty => (inReach ? 'chaperone' : 'driver');

function runOf({ route, departureTime, trip, van, students }: Board, duty: Duty): Run {
  return {
    route,
    duty,
    departureTime,
    trip,
    van,
    expected: students.filter(({ expectedToday }) => expectedToday).length,
    waiting: students.filter(isAwaited).length,
    aboard: students.filter(isAboard).length,
  };
}

function openBoard(context: Context<typeof getBoard>): Promise<Answer<typeof getBoard>> {
  const { params, caller, now, today, inAcademy } = context;
  return inAcademy(async (db) => {
    const [seen, [board]] = await Promise.all([
      db
        .selectFrom('route')
        .select(withinReach(caller, today).as('inReach'))
        .where('id', '=', params.id)
        .where(withinSight(caller, today))
        .executeTakeFirst(),
      loadBoardsById(db, [params.id], today, now),
    ]);
    return { duty: dutyOf(found(seen).inReach), ...found(board) };
  }, 'snapshot');
}

export function serveBoards(api: Api): void {
  api.serve(getBoard, openBoard);

  api.serve(listRouteStudents, async (context) => (await openBoard(context)).students);

  api.serve(listRuns, ({ caller, now, today, inAcademy }) =>
    inAcademy(async (db) => {
      const calendar = await loadCalendar(db, today);
      const routes = await routesOfDay(db, caller, calendar);
      const routeIds = routes.map(({ id }) => id);
      const [boards, inReach] = await Promise.all([
        loadBoards(db, routes, today, now),
        routesInReach(db, caller, today, routeIds),
      ]);
      const runs = boards.map((board) =>
        runOf(board, dutyOf(inReach.some(({ id }) => id === board.route.id))),
      );
      return { day: today, closed: calendar.closed, runs };
    }, 'snapshot'),
  );
}
