import type { Feature } from '../../http/feature.ts';
import { serveBoards } from './board.ts';
import { serveCarrying } from './carry.ts';
import { serveClassChanges } from './class-change.ts';
import { serveExceptions } from './exceptions.ts';
import { serveTaps } from './taps/endpoints.ts';
import { serveTrips } from './trips/endpoints.ts';

export { selectEvents } from './events.ts';
export { loadBoards, loadBoardsById, routesOfDay, studentIdsInSight } from './load-boards.ts';
export { lockChild } from './locks.ts';
export { uncheckedTripIds } from './trips/checks.ts';
export { startEndingIdleTrips } from './trips/idle-trips.ts';
export { isOnRecord, selectTripFacts, selectTrips } from './trips/select-trips.ts';

export const runs: Feature = (api, services) => {
  serveBoards(api);
  serveTaps(api, services);
  serveTrips(api, services);
  serveExceptions(api, services);
  serveClassChanges(api, services);
  serveCarrying(api, services);
};
