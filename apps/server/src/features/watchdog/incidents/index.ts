import type { Feature } from '../../../http/feature.ts';
import { serveAcknowledgements } from './acknowledge.ts';
import { serveDrills } from './drills.ts';
import { serveIncidentRecords } from './records.ts';
import { serveLadderSettings } from './settings.ts';

export const serveIncidents: Feature = (api, services) => {
  serveAcknowledgements(api, services);
  serveDrills(api, services);
  serveIncidentRecords(api, services);
  serveLadderSettings(api, services);
};
