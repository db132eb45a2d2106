import type { Run } from '@pickup/core/contract/board';
import { isLeftOpen } from '@pickup/core/runs/trip-rules';
import { millisOf, MINUTE, seoulDay, seoulMoment, type Moment } from '@pickup/core/seoul-time';

/** A van that has not left this long after its time is no longer the next to go. */
const LATE_AT_MOST = 45 * MINUTE;

/** In the order in which a chaperone needs them. `untapped` has ended without an expected child. */
const TO_DO = ['leftOpen', 'onTrip', 'untapped', 'ahead'] as const;
const STAGES = [...TO_DO, 'passed', 'ended', 'nobody'] as const;
export type Stage = (typeof STAGES)[number];

export interface StagedRun extends Run {
  stage: Stage;
}

export const isToDo = ({ stage }: StagedRun): boolean => STAGES.indexOf(stage) < TO_DO.length;

const timeOf = ({ departureTime }: Run): string => departureTime ?? '24:00';

/** Its van has already made a later run. */
const isOvertaken = (run: Run, runs: readonly Run[]): boolean =>
  run.route.vehicleId !== null &&
  runs.some(
    ({ route, trip, departureTime }) =>
      route.vehicleId === run.route.vehicleId &&
      trip?.state === 'ended' &&
      (departureTime ?? '') > timeOf(run),
  );

function stageOf(run: Run, runs: readonly Run[], now: Moment): Stage {
  const { trip, departureTime, expected, waiting, duty } = run;
  if (trip?.state === 'active') return isLeftOpen(trip, now) ? 'leftOpen' : 'onTrip';
  if (trip) return waiting > 0 && duty === 'chaperone' ? 'untapped' : 'ended';
  if (waiting === 0) return expected > 0 ? 'ended' : 'nobody';
  if (!departureTime) return 'ahead';
  const lateBy = millisOf(now) - millisOf(seoulMoment(seoulDay(now), departureTime));
  const isLongPast = run.route.departureStated && lateBy > LATE_AT_MOST;
  return isLongPast || isOvertaken(run, runs) ? 'passed' : 'ahead';
}

/** The day's runs with the next one first. */
export function orderRuns(runs: readonly Run[], now: Moment): StagedRun[] {
  return runs
    .map((run) => ({ ...run, stage: stageOf(run, runs, now) }))
    .sort(
      (a, b) =>
        STAGES.indexOf(a.stage) - STAGES.indexOf(b.stage) || timeOf(a).localeCompare(timeOf(b)),
    );
}
