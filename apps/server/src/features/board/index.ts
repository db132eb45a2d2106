import { found } from '@pickup/core/api-error';
import {
  getBoard,
  listRouteStudents,
  listRuns,
  type Board,
  type Run,
} from '@pickup/core/contract/board';
import { requireRoute, selectRoutes } from '../../access/route-reach.ts';
import type { Context } from '../../http/api.ts';
import type { Feature } from '../../http/feature.ts';
import { loadBoards, type BoardOf } from './load-boards.ts';
import { loadRiders, type Rider } from './riders.ts';
import { loadSeats, type Seat } from './seats.ts';

export { isClosed } from './is-closed.ts';
export { loadBoards, loadRiders, loadSeats, type BoardOf, type Rider, type Seat };

function runOf({ route, trip, students }: BoardOf<Seat>): Run {
  const expected = students.filter(({ expectedToday }) => expectedToday);
  return {
    route,
    trip,
    expected: expected.length,
    waiting: expected.filter(({ status }) => status === 'waiting').length,
    aboard: students.filter(({ status }) => status === 'aboard').length,
  };
}

function openBoard({ params, caller, today, inAcademy }: Context<typeof getBoard>): Promise<Board> {
  return inAcademy(async (db) => {
    const route = await requireRoute(db, caller, today, params.id);
    const [opened] = await loadBoards(db, [route], today, loadRiders);
    return found(opened);
  }, 'snapshot');
}

export const board: Feature = (api) => {
  api.serve(getBoard, openBoard);
  api.serve(listRouteStudents, async (context) => (await openBoard(context)).students);

  api.serve(listRuns, async ({ caller, today, inAcademy }) => {
    const boards = await inAcademy(
      async (db) =>
        loadBoards(db, await selectRoutes(db, caller, today).execute(), today, loadSeats),
      'snapshot',
    );
    return { day: today, closed: boards.some(({ closed }) => closed), runs: boards.map(runOf) };
  });
};
