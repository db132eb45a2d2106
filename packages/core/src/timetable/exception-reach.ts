import type { DayException } from '../contract/roster-entities.ts';
import type { Role } from '../contract/user.ts';

/** Whether someone may record or undo an exception: every route that it touches must be theirs. */
export function mayChange(
  {
    routeId,
    insteadOfRouteId,
    carried,
  }: Pick<DayException, 'routeId' | 'insteadOfRouteId' | 'carried'>,
  role: Role,
  ownRoutes: readonly { id: string }[],
): boolean {
  if (!routeId) return role === 'admin';
  const owns = (touched: string): boolean => ownRoutes.some(({ id }) => id === touched);
  // Carrying a child takes them off no other route.
  return owns(routeId) && (!insteadOfRouteId || carried || owns(insteadOfRouteId));
}
