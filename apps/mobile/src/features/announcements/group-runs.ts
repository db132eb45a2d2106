import type { RunChange, RunNews } from '@pickup/core/contract/announcements';

/** Runs that leave together. One with no time stands alone. */
export function byDeparture(runs: readonly RunNews[]): RunNews[][] {
  const keyOf = ({ departureTime, routeId }: RunNews): string => departureTime ?? routeId;
  return [...new Set(runs.map(keyOf))].map((key) => runs.filter((run) => keyOf(run) === key));
}

function changesOf(run: RunNews): RunChange[] {
  if (run.cancelled) return [{ kind: 'cancellation', cancelled: true }];
  if (run.over) return [];
  const changes: RunChange[] = [];
  if (run.delayMinutes > 0) changes.push({ kind: 'delay', minutes: run.delayMinutes });
  if (run.vehicleId !== run.usualVehicleId) {
    changes.push({ kind: 'van_change', vehicleId: run.vehicleId });
  }
  return changes;
}

export interface ChangedRuns {
  change: RunChange;
  runs: RunNews[];
}

/** Each change that still stands, with the runs that have it. */
export function byChange(runs: readonly RunNews[]): ChangedRuns[] {
  const groups = new Map<string, ChangedRuns>();
  for (const run of runs) {
    for (const change of changesOf(run)) {
      const key = JSON.stringify(change);
      groups.set(key, { change, runs: [...(groups.get(key)?.runs ?? []), run] });
    }
  }
  return [...groups.values()];
}

export const idsOf = (runs: readonly RunNews[]): string[] => runs.map(({ routeId }) => routeId);
