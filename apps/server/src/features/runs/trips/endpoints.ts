import { confirmBelts, confirmEmptyVan } from '@pickup/core/contract/safety';
import { closeTrip as tripClosure } from '@pickup/core/contract/sends';
import { changeVan, startTrip } from '@pickup/core/contract/trips';
import type { Feature } from '../../../http/feature.ts';
import { perform } from '../act.ts';
import { moveToVan } from './change-van.ts';
import { checkBelts, checkEmptyVan } from './checks.ts';
import { closeTrip } from './close-trip.ts';
import { depart } from './set-out.ts';

export const serveTrips: Feature = (api, services) => {
  api.serve(startTrip, (call) => perform(services, call, (act) => depart(act, call.body)));

  api.serve(changeVan, (call) =>
    perform(services, call, (act) => moveToVan(act, call.params.id, call.body)),
  );

  api.serve(confirmBelts, (call) =>
    perform(services, call, (act) => checkBelts(act, call.params.id)),
  );

  api.serve(confirmEmptyVan, (call) =>
    perform(services, call, (act) => checkEmptyVan(act, call.params.id)),
  );

  api.serve(tripClosure, (call) => {
    const reasons = new Map(call.body.children.map(({ studentId, reason }) => [studentId, reason]));
    return perform(services, call, (act) => closeTrip(act, call.params.id, reasons));
  });
};
