import type { MutableType } from '@pickup/core/runs/taps';
import type { DayException, Direction, WeekdayTime } from '@pickup/core/contract/roster-entities';
import type { Duty } from '@pickup/core/contract/board';
import type { Day } from '@pickup/core/seoul-time';
import type { ColumnType, Generated } from 'kysely';
import type { AcademyOwned, DefaultInstant, Instant } from './columns.ts';

export interface RosterTables {
  academy: {
    id: Generated<string>;
    name: string;
    phone: Generated<string>;
    createdAt: DefaultInstant;
  };
  closureDay: AcademyOwned & { day: Day };
  vehicle: AcademyOwned & {
    id: Generated<string>;
    name: string;
    plate: Generated<string>;
    driverName: Generated<string>;
    seats: number | null;
    createdAt: DefaultInstant;
    deletedAt: Instant | null;
  };
  route: AcademyOwned & {
    id: Generated<string>;
    name: string;
    active: Generated<boolean>;
    direction: Direction | null;
    departureTime: string | null;
    vehicleId: string | null;
    timetableId: string;
    weekdayTimes: ColumnType<WeekdayTime[], string | undefined, string>;
    bringsClassId: string | null;
    takesHomeClassId: string | null;
    ridersConfirmed: Generated<boolean>;
    deletedAt: Instant | null;
  };
  timetable: AcademyOwned & {
    id: Generated<string>;
    name: Generated<string>;
    fromDay: Day | null;
    toDay: Day | null;
  };
  class: AcademyOwned & {
    id: Generated<string>;
    timetableId: string;
    name: string;
    startTime: string;
    endTime: string;
  };
  stop: AcademyOwned & { id: Generated<string>; name: string };
  visit: AcademyOwned & {
    id: Generated<string>;
    routeId: string;
    stopId: string;
    position: number;
    plannedTime: string | null;
    orderStated: boolean;
  };
  crewMember: AcademyOwned & { vehicleId: string; userId: string; duty: Duty };
  runException: AcademyOwned & { routeId: string; day: Day; vehicleId: string | null };
  standingException: RosterTables['dayException'];
  assignment: AcademyOwned & { routeId: string; userId: string; day: Day | null };
  student: AcademyOwned & {
    id: Generated<string>;
    name: string;
    nameInitials: string;
    grade: Generated<string>;
    note: Generated<string>;
    handoverTo: string[] | null;
    deletedAt: Instant | null;
    anonymisedAt: Instant | null;
  };
  guardian: AcademyOwned & {
    id: Generated<string>;
    studentId: string;
    position: Generated<number>;
    name: string;
    phone: string;
    mutedTypes: Generated<MutableType[]>;
    linkConsentAt: Instant | null;
    linkConsentWithdrawn: Generated<boolean>;
    removedAt: Instant | null;
  };
  ride: AcademyOwned & {
    studentId: string;
    routeId: string;
    visitId: string | null;
    direction: Direction | null;
    weekdaysStated: Generated<boolean>;
    weekdays: Generated<number[]>;
  };
  dayException: AcademyOwned & {
    id: Generated<string>;
    studentId: string;
    kind: DayException['kind'];
    fromDay: Day;
    toDay: Day;
    routeId: string | null;
    stopName: string | null;
    visitId: string | null;
    direction: Direction | null;
    carried: Generated<boolean>;
    insteadOfRouteId: string | null;
    note: Generated<string>;
    source: Generated<DayException['source']>;
    createdByName: string;
    createdAt: Instant;
  };
}
