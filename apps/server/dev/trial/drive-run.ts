import { getBoard, type Board } from '@pickup/core/contract/board';
import type { Call } from '../../src/http/client.ts';
import { drive, type Pace } from '../../src/replay/drive.ts';
import { planJourney } from '../../src/replay/journey.ts';
import { VANS, type InventedVan } from './hanbit.ts';
import { inventTimetable, USUAL_LEG } from './timetable.ts';

/** The invented van whose stops a route still has. */
export const vanOf = ({ route }: Board): InventedVan | undefined =>
  VANS.find(({ stops }) => stops.some(({ name }) => route.stops.includes(name)));

/** Carries the children whom a route expects today, starting now. */
export async function driveRun(phone: Call, pace: Pace, routeId: string): Promise<void> {
  const board = await phone(getBoard, { params: { id: routeId } });
  const van = vanOf(board);
  const riders = board.students.filter(({ expectedToday }) => expectedToday);
  // A pick-up run begins at its first stop, so that there is no wait for the first notice.
  const departsAt = pace.now() - (board.route.direction === 'to_academy' ? USUAL_LEG : 0);
  const journey = van && planJourney(board.route, inventTimetable(van, riders, departsAt));
  if (journey) await drive(phone, pace, journey);
}
