import type { EventType, NoticeType, Skip } from '@pickup/core/boarding/rules';
import type { TripState } from '@pickup/core/contract/trips';
import type { Day } from '@pickup/core/seoul-time';
import type { Generated, GeneratedAlways } from 'kysely';
import type { Sealed } from '../../crypto/keyring.ts';
import type { AcademyOwned, Instant, Json } from './columns.ts';

interface EventTable extends AcademyOwned {
  id: string;
  seq: GeneratedAlways<number>;
  studentId: string;
  routeId: string;
  tripId: string | null;
  type: EventType;
  day: Day;
  occurredAt: Instant;
  stopName: string;
  reason: string | null;
  createdBy: string;
  createdByName: string;
}

export interface TripTables {
  trip: AcademyOwned & {
    id: string;
    routeId: string;
    chaperoneId: string;
    chaperoneName: string;
    vehicleId: string | null;
    driverName: Generated<string>;
    startedBy: string;
    day: Day;
    startedAt: Instant;
    endedAt: Instant | null;
    state: GeneratedAlways<TripState>;
    recorded: boolean;
    pointCount: Generated<number>;
    lastPointAt: Instant | null;
    beltsConfirmedAt: Instant | null;
    beltsConfirmedByName: string | null;
    emptyConfirmedAt: Instant | null;
    emptyConfirmedByName: string | null;
  };
  tripStudent: AcademyOwned & {
    tripId: string;
    studentId: string;
    status: 'aboard' | 'alighted';
    boardedAt: Instant;
    leftAt: Instant | null;
  };
  send: AcademyOwned & {
    localId: string;
    routeId: string;
    type: NoticeType;
    studentIds: string[];
    eventIds: string[];
    skipped: Json<Skip[]>;
    createdAt: Instant;
  };
  event: EventTable;
  /** The events that have not been withdrawn. */
  standingEvent: EventTable;
  withdrawal: AcademyOwned & {
    eventId: string;
    createdBy: string;
    createdByName: string;
    createdAt: Instant;
  };
  locationPoint: AcademyOwned &
    Sealed & { tripId: string; phoneTime: Instant; recordedAt: Instant };
}
