import { happensAtStop } from '../boarding/named-stop.ts';
import type { EventType } from '../boarding/rules.ts';
import type { BoardStudent } from '../contract/board.ts';
import type { Direction } from '../contract/roster-entities.ts';

type Child = Pick<BoardStudent, 'id' | 'stopName'>;

/**
 * The name under which trips share the place of a tap. Getting on and off are kept apart, since a
 * loop ends where it began. A child with no named stop has one of their own.
 */
export function stopOfTap(type: EventType, child: Child, direction: Direction | null): string {
  const atOwnStop = direction ? happensAtStop(type, direction) : type !== 'arrival';
  const way = type === 'boarding' ? 'on' : 'off';
  return atOwnStop ? `${way}:${child.stopName || child.id}` : way;
}

/** Where a child's next tap may come: with no direction, at their stop or at the academy. */
export function stopsAhead(
  child: Child & Pick<BoardStudent, 'status' | 'expectedToday'>,
  direction: Direction | null,
): string[] {
  if (child.status === 'aboard') {
    const types: EventType[] = direction ? ['alighting'] : ['alighting', 'arrival'];
    return types.map((type) => stopOfTap(type, child, direction));
  }
  const awaited = child.status === 'waiting' && child.expectedToday;
  return awaited ? [stopOfTap('boarding', child, direction)] : [];
}
