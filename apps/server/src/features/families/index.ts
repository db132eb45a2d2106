import { SECOND } from '@pickup/core/seoul-time';
import type { Feature } from '../../http/feature.ts';
import { repeating } from '../../workers.ts';
import { serveAdminEndpoints } from './admin-endpoints.ts';
import { serveFamilyEndpoints } from './family-endpoints.ts';
import { serveLinkEndpoints } from './link-endpoints.ts';
import { servePage } from './page.ts';
import { tellApproaches } from './tell-approaches.ts';

export { sweepFamilySignIns } from './sign-ins.ts';
export { admitVanWatcher } from './van-watchers.ts';

export const families: Feature = (api, services) => {
  servePage(api.app);
  serveLinkEndpoints(api, services);
  serveFamilyEndpoints(api, services);
  serveAdminEndpoints(api, services);
};

export const startApproaches = repeating('telling of approaches', 5 * SECOND, tellApproaches);
