import type { Direction, Visit } from '../contract/roster-entities.ts';

/** How a ride, an exception or an event names a child's stop. */
export interface NamedVisit {
  visitId?: string | null;
  stopName: string | null;
}

/**
 * The visit meant. Where a name fits several, as on a road driven out and back, a child is let off
 * at the first chance and collected at the last, and so rides least.
 */
export function findVisit<Known extends Pick<Visit, 'id' | 'stopName'>>(
  visits: readonly Known[],
  { visitId, stopName }: NamedVisit,
  direction: Direction | null,
): Known | undefined {
  const byId = visits.find(({ id }) => id === visitId);
  if (byId) return byId;
  const sameName = visits.filter((visit) => visit.stopName === stopName);
  return sameName.at(direction === 'to_academy' ? -1 : 0);
}
