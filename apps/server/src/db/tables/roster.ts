import type { NoticeType } from '@pickup/core/boarding/rules';
import type { DayException, Direction } from '@pickup/core/contract/roster-entities';
import type { Day } from '@pickup/core/seoul-time';
import type { Generated } from 'kysely';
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
    stops: Generated<string[]>;
    deletedAt: Instant | null;
  };
  assignment: AcademyOwned & { routeId: string; userId: string; day: Day | null };
  student: AcademyOwned & {
    id: Generated<string>;
    name: string;
    nameInitials: string;
    grade: Generated<string>;
    deletedAt: Instant | null;
    anonymisedAt: Instant | null;
  };
  guardian: AcademyOwned & {
    id: Generated<string>;
    studentId: string;
    position: Generated<number>;
    name: string;
    phone: string;
    mutedTypes: Generated<NoticeType[]>;
    linkConsentAt: Instant | null;
    linkConsentWithdrawn: Generated<boolean>;
    removedAt: Instant | null;
  };
  ride: AcademyOwned & {
    studentId: string;
    routeId: string;
    stopName: string;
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
    insteadOfRouteId: string | null;
    note: Generated<string>;
    source: Generated<DayException['source']>;
    createdByName: string;
    createdAt: Instant;
  };
}
