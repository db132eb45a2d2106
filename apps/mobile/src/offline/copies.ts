// What the phone last heard from the server, and what that says of today.
import type { Vehicle } from '@pickup/core/contract/academy';
import type { CrewBoard, DayBoards, listRuns } from '@pickup/core/contract/board';
import { MAX_ENTRY_AGE } from '@pickup/core/contract/crew-log';
import type { Answer } from '@pickup/core/contract/endpoint';
import { runOf } from '@pickup/core/runs/board';
import { catchUp, catchUpRuns } from '@pickup/core/runs/foresee/catch-up';
import { isAboard } from '@pickup/core/runs/standing';
import { seoulDay } from '@pickup/core/seoul-time';
import { boardOnDay, plannedBoard, runOnDay } from './next-day';

export type Runs = Answer<typeof listRuns>;

export interface Copy<Data> {
  savedAt: number;
  answer: Data;
}

export interface Copies {
  boards: readonly Copy<CrewBoard>[];
  runs?: Copy<Runs>;
  tomorrow?: Copy<DayBoards>;
  vehicles?: Copy<Vehicle[]>;
}

export const NO_COPIES: Copies = { boards: [] };

/** A phone that never reconnects cannot be told to forget children, so it forgets by itself. */
export const hasExpired = (savedAt: number, now: number): boolean => now - savedAt > MAX_ENTRY_AGE;

export const isOfRoute =
  (routeId: string) =>
  ({ route }: { route: { id: string } }): boolean =>
    route.id === routeId;

/** Takes boards that agree with each other, and brings every older copy up to date with them. */
export function withBoards(copies: Copies, newer: readonly CrewBoard[], savedAt: number): Copies {
  const { boards, runs } = copies;
  const older = boards
    .filter(({ answer }) => !newer.some(isOfRoute(answer.route.id)))
    .map((copy) => ({ ...copy, answer: newer.reduce(catchUp, copy.answer) }));
  return {
    ...copies,
    boards: [...older, ...newer.map((answer) => ({ savedAt, answer }))],
    runs: runs && {
      ...runs,
      answer: { ...runs.answer, runs: newer.reduce(catchUpRuns, runs.answer.runs) },
    },
  };
}

const planOf = ({ tomorrow }: Copies, now: number): DayBoards | undefined =>
  tomorrow?.answer.day === seoulDay(now) && seoulDay(tomorrow.savedAt) < seoulDay(now)
    ? tomorrow.answer
    : undefined;

/** A copy's age goes by the phone's own clock, so that a wrong clock spoils no fresh answer. */
const isOfToday = ({ savedAt }: Copy<unknown>, now: number): boolean =>
  seoulDay(savedAt) >= seoulDay(now);

export function boardsOn(copies: Copies, now: number): CrewBoard[] {
  const planned = planOf(copies, now)?.boards.map(plannedBoard) ?? [];
  const kept = copies.boards.filter(({ savedAt }) => !hasExpired(savedAt, now));
  const fresh = kept.filter((copy) => isOfToday(copy, now)).map(({ answer }) => answer);
  const carriedOver = kept
    .filter((copy) => !isOfToday(copy, now))
    .map(({ answer }) =>
      boardOnDay(answer, seoulDay(now), planned.find(isOfRoute(answer.route.id))),
    );
  const unseen = planned.filter(
    ({ route }) => !kept.some(({ answer }) => answer.route.id === route.id),
  );
  return [...fresh, ...[...carriedOver, ...unseen].map((board) => fresh.reduce(catchUp, board))];
}

export function runsOn(copies: Copies, now: number): Runs | undefined {
  const { runs } = copies;
  const day = seoulDay(now);
  if (runs && isOfToday(runs, now)) return runs.answer;

  const plan = planOf(copies, now);
  if (plan && plan.boards.length > 0) {
    const boards = boardsOn(copies, now).filter(
      ({ route, students }) => plan.boards.some(isOfRoute(route.id)) || students.some(isAboard),
    );
    return { day, closed: plan.closed, runs: boards.map(runOf) };
  }
  if (!runs || hasExpired(runs.savedAt, now)) return undefined;
  return { day, closed: false, runs: runs.answer.runs.map((run) => runOnDay(run, day)) };
}
