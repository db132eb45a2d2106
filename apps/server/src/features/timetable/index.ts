import type { Feature } from '../../http/feature.ts';
import { serveAcademy } from './academy.ts';
import { serveClasses } from './classes.ts';
import { serveHabits } from './habits.ts';
import { serveMissedEdits } from './missed-edits.ts';
import { servePlan } from './plan.ts';
import { serveRoutes } from './routes.ts';
import { serveStops } from './stop-pins.ts';
import { serveSubstitutes } from './substitutes.ts';
import { serveTimetables } from './timetable-endpoints.ts';
import { serveTransfers } from './transfers.ts';
import { serveVehicles } from './vehicles.ts';

export {
  calendarOf,
  calendarSelects,
  loadCalendar,
  loadTimetables,
  type CalendarRows,
} from './calendar.ts';
export { changeRides } from './change-rides.ts';
export { dismissFromCrews } from './crews.ts';
export {
  recordException,
  removeException,
  removeExceptionsOf,
  selectExceptions,
  type ExceptionDraft,
} from './exceptions.ts';
export { forgetFormerRides, restoreRidesOf, shelveRidesOf } from './former-rides.ts';
export { startBearingOutOrders } from './habits.ts';
export {
  beginRevision,
  finishRevision,
  loadTimetableRecord,
  removeUnusedVehicles,
  reviseRides,
  type Revision,
} from './imported.ts';
export { loadRidesByChild } from './load-rides.ts';
export { loadFleet, type FleetVehicle } from './plan-facts.ts';
export { narrowAbsences, recordAbsences, type AbsenceScope } from './reported-absences.ts';
export { notEndedBy, selectRides, setRides, withKnownDetails } from './rides.ts';
export { changeRuns, changeVehicleOfRuns, loadAnnouncedVans } from './run-exceptions.ts';
export {
  inTimetableOf,
  loadRoutes,
  routesOn,
  selectRoutes,
  withCounterparts,
} from './select-routes.ts';
export { pinnedPositions } from './stop-pins.ts';
export { forgetStopsOf } from './stops.ts';
export { copyTimetable, requireRoomAhead, timetableIdOn } from './timetables.ts';
export { loadVehicles, requireVehicle } from './vehicles.ts';

export const timetable: Feature = (api, services) => {
  serveAcademy(api);
  serveVehicles(api);
  serveTimetables(api);
  serveClasses(api);
  serveMissedEdits(api);
  serveRoutes(api);
  serveHabits(api);
  serveStops(api, services);
  serveSubstitutes(api);
  servePlan(api);
  serveTransfers(api);
};
