import { ApiError } from '@pickup/core/api-error';
import type { Point, Reporting } from '@pickup/core/contract/trips';
import { PACES } from '@pickup/core/points';
import type { Fix } from '@/platform/location-types';
import { markUploaded, pointsOwedTo, signal, type Ledger } from './ledger';
import type { Recording, SeenTrip } from './trip-machine';

export interface TripServer {
  latestTrip: (routeId: string) => Promise<SeenTrip | null>;
  upload: (tripId: string, points: Point[]) => Promise<Reporting>;
  report: (tripId: string, fix: Fix) => Promise<Reporting>;
}

interface LedgerHandle {
  get: () => Ledger;
  update: (change: (ledger: Ledger) => Ledger) => void;
}

const WORTH_REPEATING = [401, 408, 429];

/** Turns a refusal that no repeat can change into null, and passes any other failure on. */
function refusedForGood(error: unknown): null {
  const final =
    error instanceof ApiError && error.status < 500 && !WORTH_REPEATING.includes(error.status);
  if (final) return null;
  throw error;
}

export async function checkRoute(
  ledger: LedgerHandle,
  server: TripServer,
  routeId: string,
): Promise<void> {
  // A recording that changes during the request is newer than the answer.
  const asked = ledger.get().recordings.filter((recording) => recording.routeId === routeId);
  const trip = await server.latestTrip(routeId).catch(refusedForGood);
  ledger.update((now) => signal(now, (each) => asked.includes(each), { type: 'SEEN', trip }));
}

/** Resolves to the pace to keep from now on. */
export async function reportFix(server: TripServer, tripId: string, fix: Fix): Promise<number> {
  const answer = await server.report(tripId, fix).catch(refusedForGood);
  return answer?.paceMs ?? PACES.unseen;
}

export async function uploadOwed(
  ledger: LedgerHandle,
  server: TripServer,
  recording: Recording,
  setPace: (tripId: string, pace: number) => void,
): Promise<void> {
  const points = pointsOwedTo(ledger.get(), recording);
  if (recording.tripId === null || points.length === 0) return;

  const answer = await server.upload(recording.tripId, points).catch(refusedForGood);
  if (answer) setPace(recording.tripId, answer.paceMs);
  const state = answer?.state;
  const isThis = ({ localId }: Recording): boolean => localId === recording.localId;
  ledger.update((now) => markUploaded(now, recording, points));
  if (state === 'active') return;
  ledger.update((now) => signal(now, isThis, { type: state === 'ended' ? 'END' : 'DROP' }));
}
