import type { Today, TodayRun } from '@pickup/core/contract/today';
import { isOnRoad, vanOf } from '@pickup/core/runs/trip-rules';
import { isUnaccountedFor } from './children';

/** `unmade` was never driven, but has left no child certainly unaccounted for. */
export type RunState = 'late' | 'active' | 'missed' | 'planned' | 'ended' | 'unmade';

export function stateOf(run: TodayRun): RunState {
  if (run.minutesLate !== null) return 'late';
  if (isOnRoad(run)) return 'active';
  if (run.seats.some(isUnaccountedFor)) return 'missed';
  if (run.trip) return 'ended';
  return run.seats.some(({ standing }) => standing === 'waiting') ? 'planned' : 'unmade';
}

export interface VanDay {
  id: string;
  name: string;
  headCount: number;
  emptyCheckOwed: boolean;
  runs: TodayRun[];
  /** What it is doing or should be doing; else its next run; else its last. */
  current: TodayRun[];
}

function currentOf(runs: TodayRun[]): TodayRun[] {
  const due = [...runs.filter(isOnRoad), ...runs.filter((run) => stateOf(run) === 'late')];
  if (due.length > 0) return [...new Set(due)];
  const next = runs.find((run) => stateOf(run) === 'planned');
  return next ? [next] : runs.slice(-1);
}

/** Each van with its runs. A run that has a trip belongs to the van that really drove it. */
export function vanDaysOf({ runs, vehicles }: Pick<Today, 'runs' | 'vehicles'>): VanDay[] {
  const byVan = new Map<string, TodayRun[]>();
  for (const run of runs.filter(({ trip, seats }) => trip ?? seats.length > 0)) {
    const id = vanOf(run.trip ?? { vehicleId: run.vehicleId, routeId: run.route.id });
    byVan.set(id, [...(byVan.get(id) ?? []), run]);
  }
  const unchecked = runs.flatMap(({ van }) => van.uncheckedTrip ?? []).map(vanOf);
  const vans = Array.from(byVan, ([id, own]) => ({
    id,
    name: (vehicles.find((vehicle) => vehicle.id === id) ?? own[0]?.route)?.name ?? '',
    headCount: own.find(isOnRoad)?.van.headCount ?? 0,
    emptyCheckOwed: unchecked.includes(id),
    runs: own,
    current: currentOf(own),
  }));
  // 2호차 comes before 10호차.
  return vans.sort((a, b) => a.name.localeCompare(b.name, 'ko', { numeric: true }));
}
