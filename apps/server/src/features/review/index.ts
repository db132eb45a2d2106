import type { Feature } from '../../http/feature.ts';
import { serveRunSheets } from './run-sheets.ts';
import { serveSafetyRecord } from './safety-record.ts';
import { serveToday } from './today.ts';
import { serveTrips } from './trips.ts';

/** What administrators read. It writes nothing but the access log. */
export const review: Feature = (api, services) => {
  serveToday(api, services);
  serveTrips(api, services);
  serveSafetyRecord(api);
  serveRunSheets(api);
};
