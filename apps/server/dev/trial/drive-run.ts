import { getBoard, type Board } from '@pickup/core/contract/board';
import type { Call } from '../../src/http/client.ts';
import { drive, type Pace } from '../../src/replay/drive.ts';
import { writeScript } from '../../src/replay/script.ts';
import { VANS, type InventedVan } from './hanbit.ts';
import { inventItinerary } from './itinerary.ts';

/** The invented van whose stops a route still has. */
export const inventedVanOf = ({ route }: Board): InventedVan | undefined =>
  VANS.find(({ stops }) => stops.some(({ name }) => route.stops.includes(name)));

/** Carries the children whom a route expects today, starting now. */
export async function driveRun(phone: Call, pace: Pace, routeId: string): Promise<void> {
  const board = await phone(getBoard, { params: { id: routeId } });
  const van = inventedVanOf(board);
  const script = van && writeScript(board, inventItinerary(van, pace.now()));
  if (script) await drive(phone, pace, script);
}
