import type { Vehicle } from '../contract/academy.ts';
import type { RunPlan } from '../contract/plan.ts';
import type { Substitute } from '../contract/routes.ts';

export interface Crews {
  vehicles: readonly Pick<Vehicle, 'id' | 'chaperoneIds'>[];
  substitutes: readonly Pick<Substitute, 'routeId' | 'userId' | 'day'>[];
}

/** Who is to ride with a run: the day's substitutes, else its route's chaperones, else its van's. */
export function chaperonesOf(run: RunPlan, { vehicles, substitutes }: Crews): string[] {
  const standingIn = substitutes.filter(
    ({ routeId, day }) => routeId === run.route.id && day === run.day,
  );
  if (standingIn.length > 0) return standingIn.map(({ userId }) => userId);
  if (run.route.chaperoneIds.length > 0) return run.route.chaperoneIds;
  return vehicles.find(({ id }) => id === run.vehicleId)?.chaperoneIds ?? [];
}
