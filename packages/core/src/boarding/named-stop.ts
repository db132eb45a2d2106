import type { Direction } from '../contract/roster-entities.ts';
import type { EventType } from './rules.ts';

/** Whether an event happens at the child's own stop: going home, they board at the academy. */
export const happensAtStop = (type: EventType, direction: Direction | null): boolean =>
  (type === 'boarding' && direction === 'to_academy') ||
  (type === 'alighting' && direction === 'from_academy');
