import type { Rider } from '../contract/board.ts';
import type { Place } from '../contract/trips.ts';
import { placeOf } from '../runs/place.ts';
import { DEPARTURE, RETURN } from '../runs/route-line.ts';
import { isAboard, isAwaited } from '../runs/standing.ts';
import type { EventType } from '../runs/taps.ts';

type Child = Pick<Rider, 'id' | 'direction' | 'visitId' | 'stopName'>;

/**
 * The key under which trips share the place of a tap: its visit, which outlasts renaming. A child
 * with no stop has a key of their own. null where the tap could have been anywhere.
 */
export function stopOfTap(type: EventType, place: Place | null, child: Child): string | null {
  if (place === 'academy') return type === 'boarding' ? DEPARTURE : RETURN;
  const ownStop = child.visitId ?? (child.stopName || child.id);
  if (child.direction) return place && ownStop;
  // With no direction, either end of the ride may be the academy.
  return `${type} ${ownStop}`;
}

/** Where a child's next tap may come: with no direction, at their stop or at the academy. */
export function stopsAhead(rider: Rider): string[] {
  const nextTaps: EventType[] = [];
  if (isAwaited(rider)) nextTaps.push('boarding');
  if (isAboard(rider)) nextTaps.push('alighting');
  if (isAboard(rider) && !rider.direction) nextTaps.push('arrival');
  return nextTaps.flatMap((type) => stopOfTap(type, placeOf(type, rider), rider) ?? []);
}
