import {
  createSighting,
  getWatchdogState,
  listAlerts,
  listRepeatedSightings,
} from '@pickup/core/contract/alerts';
import type { Feature } from '../../http/feature.ts';
import { serveAlertTimes } from './alert-times.ts';
import { serveIncidents } from './incidents/index.ts';
import { withIncidents } from './incidents/states.ts';
import { openAlerts } from './open-alerts.ts';
import { attendToSighting, recordSighting, repeatedSightings } from './sightings.ts';
import { serveRunWatch } from './trip-plans.ts';
import { MAX_WATCHDOG_LAG, watchdogLag } from './turns.ts';

export { attendToSighting, recordSighting } from './sightings.ts';
export { MAX_WATCHDOG_LAG, watchdogLag } from './turns.ts';
export { startWatchdog } from './watchdog.ts';

export const watchdog: Feature = (api, services) => {
  api.serve(listAlerts, ({ caller, today, inAcademy }) =>
    inAcademy(async (db) => withIncidents(db, services, await openAlerts(db, caller, today))),
  );

  api.serve(createSighting, async ({ params, body, caller, now, inAcademy }) => {
    const { academyId } = caller;
    await inAcademy((db) => recordSighting(db, caller, { tripId: params.id, sighting: body, now }));
    await attendToSighting(services, academyId, params.id);
  });

  api.serve(listRepeatedSightings, ({ today, inAcademy }) =>
    inAcademy((db) => repeatedSightings(db, today)),
  );

  api.serve(getWatchdogState, async ({ caller }) => {
    const lagMs = await watchdogLag(services.database.acrossAcademies, caller.academyId);
    return { behind: lagMs > MAX_WATCHDOG_LAG, lagMs };
  });

  serveAlertTimes(api);
  serveIncidents(api, services);
  serveRunWatch(api);
};
