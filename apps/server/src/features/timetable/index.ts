import type { Feature } from '../../http/feature.ts';
import { serveAcademy } from './academy.ts';
import { servePlan } from './plan.ts';
import { serveRoutes } from './routes.ts';
import { serveSubstitutes } from './substitutes.ts';
import { serveTimetables } from './timetables.ts';
import { serveVehicles } from './vehicles.ts';

export { calendarOf, calendarSelects, loadCalendar } from './calendar.ts';
export { addRoutes } from './change-route.ts';
export { dismissFromCrews } from './crews.ts';
export {
  changeVehicleOfRuns,
  recordAbsences,
  recordException,
  removeException,
  removeExceptionsOf,
  selectExceptions,
  undoGuardianAbsences,
  type ExceptionDraft,
} from './exceptions.ts';
export { removeRidesOf, selectRides, setRides, withKnownDetails } from './rides.ts';
export { inTimetableOf, routesOn, selectRoutes } from './select-routes.ts';
export { forgetStopsOf } from './stops.ts';
export { timetableIdOn } from './timetables.ts';
export { requireVehicle } from './vehicles.ts';

export const timetable: Feature = (api) => {
  serveAcademy(api);
  serveVehicles(api);
  serveTimetables(api);
  serveRoutes(api);
  serveSubstitutes(api);
  servePlan(api);
};
