import { routeOf } from '@pickup/core/contract/crew-log';
import { recorder } from '@/recording';
import { logState } from '.';
import { knownBoards } from './aboard';
import { isUnderWay, isWaiting } from './entry';

// With no signal no server says that a trip is over, and recording must stop all the same.
logState.subscribe(({ entries }, before) => {
  const routeIds = [...entries, ...before.entries]
    .filter(isWaiting)
    .map(({ deed }) => routeOf(deed));
  if (routeIds.length === 0 || entries.some(isUnderWay)) return;
  for (const { route, trip } of knownBoards()) {
    if (routeIds.includes(route.id)) recorder.tripForeseen(route.id, trip?.state === 'active');
  }
});
