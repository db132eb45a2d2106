import { listAlerts, listRepeatedSightings } from '@pickup/core/contract/alerts';
import { getBoard, listRuns } from '@pickup/core/contract/board';
import { refusalIn, requestFor, type Endpoint } from '@pickup/core/contract/endpoint';
import { streamChanges } from '@pickup/core/contract/live';
import { getGatewayState, getNoticeLog, listNotices } from '@pickup/core/contract/notices';
import { getStudentDay, getToday, listVans } from '@pickup/core/contract/today';
import { getTrip, listTrips, type Trip } from '@pickup/core/contract/trips';
import type { QueryFilters } from '@tanstack/react-query';
import { fetch } from 'expo/fetch';
import { useEffect, useState } from 'react';
import { withToken } from '@/api/client';
import { ConnectionError } from '@/api/connection-error';
import { isEcho } from '@/api/echoes';
import { keyOf, queryClient } from '@/api/queries';
import { onFrontChange } from '@/platform/app-state';
import { SERVER_URL } from '@/platform/server-address';
import { answerRefresher } from './refresh-answers';
import { stayCurrent, type LiveParts, type Staleness } from './stay-current';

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
  if (scope === 'route' || !routeId) return [trips, ...ON_THE_ROAD, ...AT_THE_DESK];
  const board = keyOf(getBoard, { params: { id: routeId } });
  return [trips, { queryKey: board }, { queryKey: keyOf(listVans) }];
}

const refreshAnswers = answerRefresher(queryClient);

const parts: LiveParts = {
  open: (signal) =>
    withToken(async (token) => {
      const { path, options } = requestFor(streamChanges, {}, token);
      const headers = { ...options.headers, accept: streamChanges.produces };
      const response = await fetch(SERVER_URL + path, { headers, signal });
      if (response.ok && response.body) return response.body;
      throw refusalIn(await response.json()) ?? new ConnectionError('offline');
    }),
  refresh: (staleness) => outdatedBy(staleness).forEach(refreshAnswers),
};

/** Keeps every screen current while the app is in front. Mount it once. */
export function useLiveUpdates(): void {
  const [inFront, setInFront] = useState(true);
  useEffect(() => onFrontChange(setInFront), []);
  useEffect(() => (inFront ? stayCurrent(parts) : undefined), [inFront]);
}
