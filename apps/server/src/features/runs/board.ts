import { found } from '@pickup/core/api-error';
import {
  getBoard,
  getBoardsAhead,
  listRouteStudents,
  listRuns,
  type CrewBoard,
  type DayBoards,
} from '@pickup/core/contract/board';
import { runOf } from '@pickup/core/runs/board';
import { addDays, type Day } from '@pickup/core/seoul-time';
import { sql } from 'kysely';
import type { Staff } from '../../access/caller.ts';
import { routesInReach, withinReach, withinSight } from '../../access/route-reach.ts';
import { compiledOnce } from '../../db/compiled-once.ts';
import type { Db } from '../../db/database.ts';
import type { Api, Context } from '../../http/api.ts';
import { loadCalendar } from '../timetable/index.ts';
import { loadBoards, loadBoardsById, routesOfDay } from './load-boards.ts';

const dutyOf = (inReach: boolean): CrewBoard['duty'] => (inReach ? 'chaperone' : 'driver');

const readSight = compiledOnce<
  Staff & { routeIds: readonly string[]; day: Day },
  { id: string; inReach: boolean }
>((db, { id, role, routeIds, day }) =>
  db
    .selectFrom('route')
    .select(['id', withinReach({ id, role }, day).as('inReach')])
    .where(sql<boolean>`id = any(${routeIds})`)
    .where(withinSight({ id, role }, day)),
);

/** The runs of those of these routes that the caller may read, in one round trip. */
export async function loadCrewBoards(
  db: Db,
  caller: Staff,
  routeIds: readonly string[],
  day: Day,
  now: Date,
): Promise<CrewBoard[]> {
  const [inSight, boards] = await Promise.all([
    readSight(db, { ...caller, routeIds, day }),
    loadBoardsById(db, routeIds, day, now),
  ]);
  return boards.flatMap((board) => {
    const seen = inSight.find(({ id }) => id === board.route.id);
    return seen ? { ...board, duty: dutyOf(seen.inReach) } : [];
  });
}

async function loadDay(db: Db, caller: Staff, day: Day, now: Date): Promise<DayBoards> {
  const calendar = await loadCalendar(db, day);
  const routes = await routesOfDay(db, caller, calendar);
  const routeIds = routes.map(({ id }) => id);
  const [boards, inReach] = await Promise.all([
    loadBoards(db, routes, day, now),
    routesInReach(db, caller, day, routeIds),
  ]);
  return {
    day,
    closed: calendar.closed,
    boards: boards.map((board) => ({
      ...board,
      duty: dutyOf(inReach.some(({ id }) => id === board.route.id)),
    })),
  };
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
