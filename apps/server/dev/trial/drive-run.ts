import { getBoard, type Board } from '@pickup/core/contract/board';
import type { Call } from '../../src/http/client.ts';
import { drive, type Pace } from '../../src/replay/drive.ts';
import { writeScript } from '../../src/replay/script.ts';
import { VANS, type InventedVan } from './hanbit.ts';
import { inventItinerary } from './itinerary.ts';
import { reportPositions } from './report-positions.ts';

/** The invented van whose stops a route still has. */
export const inventedVanOf = ({ route }: Board): InventedVan | undefined =>
  VANS.find(({ stops }) => stops.some(({ name }) => route.stops.includes(name)));

/** Carries the children whom a route expects today, starting now. */
export async function driveRun(
  phone: Call,
  pace: Pace,
  routeId: string,
  { live = false } = {},
): Promise<void> {
  const board = await phone(getBoard, { params: { id: routeId } });
  const van = inventedVanOf(board);
  const itinerary = van && inventItinerary(van, pace.now());
  const script = itinerary && writeScript(board, itinerary);
  if (!script) return;
  const setOut = Promise.withResolvers<string>();
  await Promise.all([
    drive(phone, pace, script, setOut.resolve),
    live && setOut.promise.then((tripId) => reportPositions(phone, pace, tripId, itinerary.fixes)),
  ]);
}
