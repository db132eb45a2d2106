// Fetches what a crew needs on the road, and keeps a copy for when there is no signal.
import { getAcademy } from '@pickup/core/contract/academy';
import {
  getBoard,
  getBoardsAhead,
  listRuns,
  type CrewBoard,
  type Run,
} from '@pickup/core/contract/board';
import { REFETCH_INTERVAL } from '@pickup/core/live/intervals';
import { runOf } from '@pickup/core/runs/board';
import { MINUTE } from '@pickup/core/seoul-time';
import { createStore } from 'zustand/vanilla';
import { call, isRefusal } from '@/api/client';
import { keyOf, queryClient } from '@/api/queries';
import { currentUser, whileLinked } from '@/session';
import { isOfRoute, NO_COPIES, withBoards, type Copies } from './copies';
import { loadCopies, removeCopy, saveCopy } from './shelf';

export const copies = createStore(() => NO_COPIES);

/** Counts what makes an answer on its way out of date: this phone's changes, and a sign-out. */
let epoch = 0;
let restoring: Promise<unknown> = Promise.resolve();

whileLinked(() => {
  let linked = true;
  restoring = loadCopies().then(
    (loaded) => {
      const answered = copies.getState().boards.map(({ answer }) => answer);
      if (linked) copies.setState(withBoards(loaded, answered, Date.now()));
    },
    () => undefined,
  );
  return () => {
    linked = false;
    epoch++;
    copies.setState(NO_COPIES, true);
  };
});

function keepBoards(boards: readonly CrewBoard[]): void {
  const savedAt = Date.now();
  copies.setState((kept) => withBoards(kept, boards, savedAt));
  for (const answer of boards) saveCopy(`board/${answer.route.id}`, { savedAt, answer });
}

function forgetBoards(which: (board: CrewBoard) => boolean): void {
  const { boards } = copies.getState();
  const gone = boards.filter(({ answer }) => which(answer));
  copies.setState({ boards: boards.filter((copy) => !gone.includes(copy)) });
  for (const { answer } of gone) removeCopy(`board/${answer.route.id}`);
}

function keep<Name extends Exclude<keyof Copies, 'boards'>>(
  name: Name,
  answer: NonNullable<Copies[Name]>['answer'],
): void {
  const copy = { savedAt: Date.now(), answer };
  copies.setState({ [name]: copy });
  saveCopy(name, copy);
}

/** For the boards that answer this phone's own change. */
export function keepAnswered(boards: readonly CrewBoard[]): void {
  epoch++;
  keepBoards(boards);
}

/** A board that comes during a change may be older or newer than its answer, so it is fetched again. */
export async function whileChanging<Result>(change: () => Promise<Result>): Promise<Result> {
  const { boards } = copies.getState();
  const result = await change();
  if (copies.getState().boards !== boards) {
    void queryClient.invalidateQueries({ queryKey: keyOf(getBoard) });
  }
  return result;
}

/** Screens read the copies. A query only fetches them, and knows when that failed. */
export interface CopyQuery {
  queryKey: unknown[];
  queryFn: () => Promise<null>;
}

function copyQuery<Data>(
  queryKey: unknown[],
  ask: () => Promise<Data>,
  take: (answer: Data) => void,
): CopyQuery {
  async function queryFn(): Promise<null> {
    const askedIn = epoch;
    const answer = await ask().finally(() => restoring);
    if (askedIn !== epoch) return queryFn();
    take(answer);
    return null;
  }
  return { queryKey, queryFn };
}

export const boardQuery = (id: string): CopyQuery =>
  copyQuery(
    keyOf(getBoard, { params: { id } }),
    () =>
      call(getBoard, { params: { id } }).catch((error: unknown) => {
        if (isRefusal(error, 404)) void restoring.then(() => forgetBoards(isOfRoute(id)));
        throw error;
      }),
    (board) => keepBoards([board]),
  );

const gistOf = ({ trip, expected, waiting, aboard }: Run): string =>
  [trip?.state, expected, waiting, aboard].join();

/** A board that is not open hears nothing of another phone's taps, but the list of runs does. */
function refreshOutdated(runs: readonly Run[]): void {
  for (const { answer: board } of copies.getState().boards) {
    const run = runs.find(isOfRoute(board.route.id));
    if (!run || gistOf(run) === gistOf(runOf(board))) continue;
    void Promise.allSettled([queryClient.query(boardQuery(run.route.id))]);
  }
}

const isOpen = ({ route }: CrewBoard): boolean =>
  queryClient.getQueryCache().find(boardQuery(route.id))?.isActive() === true;

export const runsQuery = copyQuery(
  keyOf(listRuns),
  () => call(listRuns),
  (answer) => {
    keep('runs', answer);
    refreshOutdated(answer.runs);
  },
);

/** Everything that must be on the phone without having been opened. */
export const aheadQuery = {
  ...copyQuery(
    keyOf(getBoardsAhead),
    () => Promise.all([call(getBoardsAhead), call(getAcademy)]),
    ([{ today, tomorrow }, { vehicles }]) => {
      const { day, closed, boards } = today;
      // An administrator has more runs than those they ride with.
      if (currentUser()?.role !== 'admin') {
        forgetBoards((board) => !isOpen(board) && !boards.some(isOfRoute(board.route.id)));
        keep('runs', { day, closed, runs: boards.map(runOf) });
      }
      keepBoards(boards);
      keep('tomorrow', tomorrow);
      keep('vehicles', vehicles);
    },
  ),
  staleTime: 5 * MINUTE,
  refetchInterval: REFETCH_INTERVAL,
};
