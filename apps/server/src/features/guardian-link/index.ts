import { SECOND } from '@pickup/core/seoul-time';
import type { Feature } from '../../http/feature.ts';
import { serveAdminEndpoints } from './admin-endpoints.ts';
import { serveLinkEndpoints } from './link-endpoints.ts';
import { servePage } from './page.ts';
import { tellApproaches } from './tell-approaches.ts';

export { estimateArrivals } from './estimate-arrivals.ts';

export const guardianLink: Feature = (api, services) => {
  servePage(api.app);
  serveLinkEndpoints(api.app, services);
  serveAdminEndpoints(api);

  let telling: Promise<unknown> | undefined;
  const timer = setInterval(() => {
    telling ??= tellApproaches(services)
      .catch((err: unknown) => services.log.error({ err }, 'no approach was told'))
      .finally(() => (telling = undefined));
  }, 5 * SECOND);
  api.app.addHook('onClose', async () => {
    clearInterval(timer);
    await telling;
  });
};
