import type { Feature } from '../../http/feature.ts';
import { serveBoards } from './board.ts';
import { serveCarrying } from './carry.ts';
import { serveClassChanges } from './class-change.ts';
import { serveExceptions } from './exceptions.ts';
import { serveTaps } from './taps/endpoints.ts';
import { serveTrips } from './trips/endpoints.ts';

export { perform, type Act } from './act.ts';
export { loadCrewBoards } from './board.ts';
export { carry, childrenNamed, limitGuesses } from './carry.ts';
export { loadChildsDays, loadRidesToday, type ChildsDays, type RideToday } from './childs-days.ts';
export { moveToClass } from './class-change.ts';
export { selectEvents } from './events.ts';
export { record as recordRunException, undo as undoRunException } from './exceptions.ts';
export { listedOn, loadListedIds } from './listed.ts';
export { boardLoader, boardsOfTrips, loadBoards } from './load-boards.ts';
export { loadChildren } from './load-children.ts';
export { lockChild, lockOwnRuns } from './locks.ts';
export { routesOfDay } from './routes-of-day.ts';
export { commitSend } from './taps/commit-send.ts';
export { withdraw } from './taps/withdraw.ts';
export { tellGuardians } from './tell-guardians.ts';
export { moveToVan } from './trips/change-van.ts';
export { checkBelts, checkEmptyVan, uncheckedTripIds } from './trips/checks.ts';
export { closeTrip } from './trips/close-trip.ts';
export { startEndingIdleTrips } from './trips/idle-trips.ts';
export { isOnRecord, requireTrip, selectTrips } from './trips/select-trips.ts';
export { depart } from './trips/set-out.ts';
export { endTripIfOver, endTripOfRunIfOver, resumeLapsedTrip } from './trips/trip-life.ts';

export const runs: Feature = (api, services) => {
  serveBoards(api);
  serveTaps(api, services);
  serveTrips(api, services);
  serveExceptions(api, services);
  serveClassChanges(api, services);
  serveCarrying(api, services);
};
