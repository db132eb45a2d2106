import { listVans } from '@pickup/core/contract/today';
import { uploadPoints } from '@pickup/core/contract/trips';
import type { Feature } from '../../http/feature.ts';
import { pathExtender } from './path.ts';
import { paceFor, servePositionReports } from './report-position.ts';
import { locateAllVans } from './vans.ts';

export type { Forecast } from './forecast.ts';
export { learnLandmarks } from './learning.ts';
export { loadPastTaps } from './past-taps.ts';
export { readPath } from './read-path.ts';
export { dropUnfoundedForecast, lastForecastOf, sharedForecast } from './shared-forecast.ts';
export { locateVans } from './vans.ts';

export const tracking: Feature = (api, services) => {
  const extendPath = pathExtender(services);

  api.serve(uploadPoints, async ({ params, body, caller, inAcademy }) => {
    const extension = await extendPath({ caller, inAcademy }, params.id, body);
    const { stored, state, routeId, pointCount, lastPointAt } = extension;
    const path = { tripId: params.id, pointCount, lastPointAt };
    const { academyId } = caller;
    if (stored > 0) services.changes.announce({ academyId, routeId, positionOnly: true, path });
    const paceMs = paceFor(services, caller, params.id);
    return { stored, dropped: body.points.length - stored, state, paceMs };
  });

  servePositionReports(api, services);

  api.serve(listVans, (context) => locateAllVans(services, context));
};
