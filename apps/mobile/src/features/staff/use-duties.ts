import { getAcademy } from '@pickup/core/contract/academy';
import type { Route } from '@pickup/core/contract/roster-entities';
import { listRoutes, listSubstitutes } from '@pickup/core/contract/routes';
import type { Day } from '@pickup/core/seoul-time';
import { useAnswer } from '@/api/queries';

/** Gives the routes that a member of staff has on a day: their own, their van's, and any they cover. */
export function useDuties(day: Day): ((userId: string) => Route[]) | undefined {
  const routes = useAnswer(listRoutes, { query: { day } }).data;
  const vehicles = useAnswer(getAcademy).data?.vehicles;
  const substitutes = useAnswer(listSubstitutes).data;
  if (!routes || !vehicles || !substitutes) return undefined;

  const crewOf = (route: Route): string[] => [
    ...route.chaperoneIds,
    ...(vehicles.find(({ id }) => id === route.vehicleId)?.chaperoneIds ?? []),
    ...substitutes.flatMap((it) => (it.routeId === route.id && it.day === day ? it.userId : [])),
  ];
  return (userId) => routes.filter((route) => route.active && crewOf(route).includes(userId));
}
