import { listVans } from '@pickup/core/contract/today';
import { uploadPoints } from '@pickup/core/contract/trips';
import type { Feature } from '../../http/feature.ts';
import { pathExtender } from './path.ts';
import { locateVans } from './vans.ts';

export { forecast, loadRidersOf } from './forecast.ts';
export { learnFromPaths } from './learning.ts';
export { loadPastTaps } from './past-taps.ts';
export { readPath } from './path.ts';

export const tracking: Feature = (api, services) => {
  const extendPath = pathExtender(services);

  api.serve(uploadPoints, async ({ params, body, caller, inAcademy }) => {
    const { stored, state, routeId } = await extendPath({ caller, inAcademy }, params.id, body);
    const { academyId } = caller;
    if (stored > 0) services.changes.announce({ academyId, routeId, positionOnly: true });
    return { stored, dropped: body.points.length - stored, state };
  });

  api.serve(listVans, ({ caller, inAcademy }) =>
    inAcademy((db) => locateVans(db, services, caller)),
  );
};
