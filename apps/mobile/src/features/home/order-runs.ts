import type { Run } from '@pickup/core/contract/board';
import { millisOf, MINUTE, seoulDay, seoulMoment, type Moment } from '@pickup/core/seoul-time';

/** A van that has not left this long after its time is no longer the next to go. */
const LATE_AT_MOST = 45 * MINUTE;

/** In the order in which a chaperone needs them. */
const STAGES = ['onTrip', 'unchecked', 'ahead', 'passed', 'ended', 'nobody'] as const;
export type Stage = (typeof STAGES)[number];

export interface StagedRun extends Run {
  stage: Stage;
}

function stageOf({ route, trip, expected, waiting }: Run, now: Moment): Stage {
  if (trip?.state === 'active') return 'onTrip';
  if (trip) return trip.emptyConfirmedAt ? 'ended' : 'unchecked';
  if (waiting === 0 || !route.active) return expected > 0 && route.active ? 'ended' : 'nobody';
  if (!route.departureTime) return 'ahead';
  const lateBy = millisOf(now) - millisOf(seoulMoment(seoulDay(now), route.departureTime));
  return lateBy > LATE_AT_MOST ? 'passed' : 'ahead';
}

/** The day's runs with the next one first. */
export function orderRuns(runs: readonly Run[], now: Moment): StagedRun[] {
  const timeOf = ({ route }: Run): string => route.departureTime ?? '24:00';
  return runs
    .map((run) => ({ ...run, stage: stageOf(run, now) }))
    .sort(
      (a, b) =>
        STAGES.indexOf(a.stage) - STAGES.indexOf(b.stage) || timeOf(a).localeCompare(timeOf(b)),
    );
}
