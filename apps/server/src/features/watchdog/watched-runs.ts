import { RUN_KINDS } from '@pickup/core/contract/alert-kind';
import { vanOf } from '@pickup/core/runs/trip-rules';
import type { Day } from '@pickup/core/seoul-time';
import { causesOfRun } from '@pickup/core/watchdog/run-causes';
import { nextSteps } from '@pickup/core/watchdog/steps';
import type { Db } from '../../db/database.ts';
import { loadBoards } from '../runs/index.ts';
import { loadAlertTimes } from './alert-times.ts';
import type { Verdict } from './take-step.ts';

export interface RunKey {
  routeId: string;
  day: Day;
}

export interface RunVerdict extends Verdict {
  /** When its first alert falls due, or fell due; `Infinity` if it has no cause for one. */
  dueAt: number;
}

/** Judges one academy's runs by their boards as they stand now. */
export async function judgeRuns(db: Db, runs: readonly RunKey[], now: Date): Promise<RunVerdict[]> {
  if (runs.length === 0) return [];
  const loadingBoards = Array.from(
    Map.groupBy(runs, ({ day }) => day),
    ([day, own]) =>
      loadBoards(
        db,
        own.map(({ routeId }) => routeId),
        day,
        now,
      ),
  );
  const [boards, times, alerts] = await Promise.all([
    Promise.all(loadingBoards),
    loadAlertTimes(db),
    db
      .selectFrom('alert')
      .select(['id', 'kind', 'routeId', 'day', 'studentIds', 'since', 'raisedAt'])
      .where('clearedAt', 'is', null)
      .where('kind', 'in', RUN_KINDS)
      .execute(),
  ]);

  return boards.flat().map((board) => {
    const { route, day, trip, vehicleId } = board;
    const open = alerts.filter((alert) => alert.routeId === route.id && alert.day === day);
    const vanId = vanOf(trip ?? { vehicleId, routeId: route.id });
    return {
      subject: { tripId: trip?.id ?? null, routeId: route.id, day, vanId },
      steps: nextSteps(open, (at) => causesOfRun(board, times, at), now),
      dueAt: Math.min(...causesOfRun(board, times, now.getTime()).map(({ dueAt }) => dueAt)),
    };
  });
}
