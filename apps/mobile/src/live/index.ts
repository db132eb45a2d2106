import { listAlerts, listRepeatedSightings } from '@pickup/core/contract/alerts';
import { getBoard, listRuns } from '@pickup/core/contract/board';
import type { Endpoint } from '@pickup/core/contract/endpoint';
import { streamChanges } from '@pickup/core/contract/live';
import { getGatewayState, getNoticeLog, listNotices } from '@pickup/core/contract/notices';
import { getStudentDay, getToday, listVans } from '@pickup/core/contract/today';
import { getTrip, listTrips, type Trip } from '@pickup/core/contract/trips';
import type { QueryFilters } from '@tanstack/react-query';
import { useEffect, useState } from 'react';
import { isEcho } from '@/api/echoes';
import { keyOf, queryClient } from '@/api/queries';
import { onFrontChange } from '@/platform/app-state';
import { recorder } from '@/recording';
import { useSession } from '@/session';
import { opening } from './open-stream';
import { hearGrowth } from './path-growth';
import { answerRefresher } from './refresh-answers';
import { stayCurrent, type LiveParts, type Staleness } from './stay-current';

export { useGrownTrip } from './path-growth';
export { followVans, useVanMoves } from './van-moves';

const filtersFor = (...endpoints: Endpoint[]): QueryFilters[] =>
  endpoints.map((endpoint) => ({ queryKey: keyOf(endpoint) }));

/** The answers that a tap, a delivery report or an alert can change. */
const ON_THE_ROAD = filtersFor(getBoard, listRuns, listAlerts, listNotices);
const AT_THE_DESK = filtersFor(
  listRepeatedSightings,
  listTrips,
  getToday,
  listVans,
  getStudentDay,
  getNoticeLog,
  getGatewayState,
);

function outdatedBy({ scope, routeId, batchId }: Staleness): QueryFilters[] {
  if (scope === 'academy') return [{}];
  const trips: QueryFilters = {
    queryKey: keyOf(getTrip),
    predicate({ state }) {
      const trip = state.data as Trip | undefined;
      return !trip || (routeId ? trip.routeId === routeId : trip.state === 'active');
    },
  };
  if (isEcho(batchId)) return [trips, ...AT_THE_DESK];
  return scope === 'position' ? [trips] : [trips, ...ON_THE_ROAD, ...AT_THE_DESK];
}

const refreshAnswers = answerRefresher(queryClient);

const parts: LiveParts = {
  open: opening(streamChanges, { query: { watched: 'true' } }),
  refresh(staleness) {
    if (staleness.path) hearGrowth(staleness.path);
    outdatedBy(staleness).forEach(refreshAnswers);
  },
  onWatched() {
    if (useSession.getState().session?.user.liveConsent) recorder.askPace();
  },
};

export function useInFront(): boolean {
  const [inFront, setInFront] = useState(true);
  useEffect(() => onFrontChange(setInFront), []);
  return inFront;
}

/** Keeps every screen current while the app is in front. Mount it once. */
export function useLiveUpdates(): void {
  const inFront = useInFront();
  useEffect(() => (inFront ? stayCurrent(parts) : undefined), [inFront]);
}
