// A phone that is updated with no signal still opens the answers that release 0.1.0 saved.
import { getBoard, listRuns, Rider, Run, type VanState } from '@pickup/core/contract/board';
import { Day } from '@pickup/core/contract/fields';
import { DayException, Ride, Route } from '@pickup/core/contract/roster-entities';
import { Trip } from '@pickup/core/contract/trips';
import { placeOf } from '@pickup/core/runs/place';
import { isAboard } from '@pickup/core/runs/standing';
import { isActive } from '@pickup/core/runs/trip-rules';
import * as z from '@pickup/core/shaken/zod';
import { expectationOf } from '@pickup/core/timetable/plan';
import { usualRun } from './next-day';

const FirstRoute = Route.pick({
  id: true,
  academyId: true,
  name: true,
  chaperoneIds: true,
  active: true,
  direction: true,
  departureTime: true,
  vehicleId: true,
  stops: true,
}).transform((route): Route => ({
  ...route,
  timetableId: '',
  weekdayTimes: [],
  bringsClassId: null,
  takesHomeClassId: null,
  departureStated: true,
  ridersConfirmed: false,
  visits: route.stops.map((name) => ({
    id: name,
    stopId: name,
    stopName: name,
    plannedTime: null,
    orderStated: false,
  })),
}));

const FirstTrip = Trip.pick({
  id: true,
  academyId: true,
  routeId: true,
  routeName: true,
  chaperoneId: true,
  chaperoneName: true,
  startedBy: true,
  state: true,
  day: true,
  startedAt: true,
  endedAt: true,
  recorded: true,
  pointCount: true,
  lastPointAt: true,
  studentCount: true,
  beltsConfirmedAt: true,
  emptyConfirmedAt: true,
}).transform((trip): Trip => ({
  ...trip,
  routeIds: [trip.routeId],
  vehicleId: null,
  vehicleName: '',
  departedAt: null,
  continuesTripId: null,
}));

const FirstRide = Ride.pick({ routeId: true, stopName: true, weekdays: true }).transform(
  (ride): Ride => ({ ...ride, visitId: null, direction: null, weekdaysStated: false }),
);

const FirstException = DayException.omit({
  visitId: true,
  direction: true,
  carried: true,
}).transform((exception): DayException => ({
  ...exception,
  visitId: null,
  direction: null,
  carried: false,
}));

const FirstRider = Rider.pick({
  id: true,
  academyId: true,
  name: true,
  nameInitials: true,
  grade: true,
  guardians: true,
  deleted: true,
  status: true,
  expectedToday: true,
  onActiveTrip: true,
  aboardElsewhere: true,
  lastEventAt: true,
}).extend({
  rides: z.array(FirstRide),
  exceptions: z.array(FirstException),
  statusEvent: Rider.shape.statusEvent.unwrap().omit({ place: true }).nullable(),
});

/** Each route was its own van. */
const ownVan = (trip: Trip | null, headCount: number): VanState => ({
  headCount,
  aboardOtherRuns: 0,
  activeTrips: trip && isActive(trip) ? [trip] : [],
  uncheckedTrip: trip?.endedAt && !trip.emptyConfirmedAt ? trip : null,
});

const FirstBoard = z
  .object({
    route: FirstRoute,
    day: Day,
    closed: z.boolean(),
    trip: FirstTrip.nullable(),
    students: z.array(FirstRider),
    // A later release's board would also fit, and would lose its directions and handovers.
    van: z.never().optional(),
  })
  .transform(({ route, day, closed, trip, students }): z.infer<typeof getBoard.response> => {
    const run = usualRun(route, day, closed);
    const riders = students.map(({ statusEvent, ...student }): Rider => {
      const expectation = expectationOf(student, run);
      return {
        ...student,
        ...expectation,
        note: '',
        handoverTo: null,
        statusEvent: statusEvent && {
          ...statusEvent,
          place: placeOf(statusEvent.type, expectation),
        },
        elsewhere: null,
        correctedAt: null,
      };
    });
    const van = ownVan(trip, riders.filter(isAboard).length);
    return { ...run, duty: 'chaperone', trip, van, students: riders };
  });

const FirstRun = Run.pick({ expected: true, aboard: true, waiting: true })
  .extend({ route: FirstRoute, trip: FirstTrip.nullable() })
  .transform((run): Run => ({
    ...run,
    duty: 'chaperone',
    vehicleId: run.route.vehicleId,
    departureTime: run.route.departureTime,
    van: ownVan(run.trip, run.aboard),
  }));

export const SavedBoard = getBoard.response.or(FirstBoard);

export const SavedRuns = listRuns.response.extend({ runs: z.array(Run.or(FirstRun)) });
