import type { DayException, Ride, Route } from '../src/contract/roster-entities.ts';
import type { ChildFacts } from '../src/runs/rider.ts';
import type { CalendarDay } from '../src/timetable/calendar.ts';
import { planRun } from '../src/timetable/plan.ts';

export const MONDAY = '2027-03-08';
export const TIMETABLES = [{ id: 'term', fromDay: null, toDay: null }];

/** Each visit's id is its stop's name and its place, such as `공원0`. */
export const visitsTo = (...stops: [name: string, plannedTime?: string][]) =>
  stops.map(([stopName, plannedTime = null], place) => ({
    id: `${stopName}${place}`,
    stopId: stopName,
    stopName,
    plannedTime,
    orderStated: true,
  }));

export const aRoute = (fields: Partial<Route> = {}): Route => ({
  id: 'own',
  academyId: 'academy',
  timetableId: 'term',
  name: '1호차',
  chaperoneIds: [],
  active: true,
  direction: null,
  departureTime: null,
  weekdayTimes: [],
  vehicleId: null,
  bringsClassId: null,
  takesHomeClassId: null,
  departureStated: true,
  ridersConfirmed: true,
  visits: [],
  stops: [],
  ...fields,
});

export const aRun = (route: Partial<Route> = {}, calendar: Partial<CalendarDay> = {}) =>
  planRun(aRoute(route), {
    day: MONDAY,
    closed: false,
    timetables: TIMETABLES,
    runExceptions: [],
    ...calendar,
  });

export const aRide = (fields: Partial<Ride> = {}): Ride => ({
  routeId: 'own',
  visitId: null,
  stopName: '',
  direction: null,
  weekdays: [1, 2, 3, 4, 5],
  weekdaysStated: true,
  ...fields,
});

export const anException = (fields: Partial<DayException>): DayException => ({
  id: 'exception',
  studentId: 'child',
  kind: 'absence',
  fromDay: MONDAY,
  toDay: MONDAY,
  routeId: null,
  visitId: null,
  stopName: null,
  direction: null,
  insteadOfRouteId: null,
  carried: false,
  note: '',
  source: 'staff',
  createdByName: '정미경',
  createdAt: '2027-03-08T00:00:00Z',
  ...fields,
});

export const aChild = (fields: Partial<ChildFacts> = {}): ChildFacts => ({
  id: 'child',
  academyId: 'academy',
  name: '김민준',
  nameInitials: 'ㄱㅁㅈ',
  grade: '',
  note: '',
  handoverTo: null,
  deleted: false,
  guardians: [],
  rides: [aRide()],
  exceptions: [],
  events: [],
  onTrips: [],
  ...fields,
});
