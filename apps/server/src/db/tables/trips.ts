import type { EventType, NoticeType, Skip } from '@pickup/core/runs/taps';
import type { Direction } from '@pickup/core/contract/roster-entities';
import type { Place, TripState } from '@pickup/core/contract/trips';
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
  runDay: Day;
  direction: Direction | null;
  visitId: string | null;
  place: Place | null;
  receivedBy: string | null;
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
    vehicleName: Generated<string>;
    plate: Generated<string>;
    departedAt: Instant | null;
    departedByName: string | null;
    movedByName: string | null;
    continuesTripId: string | null;
    void: Generated<boolean>;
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
    routeId: string;
    boardingId: string;
    status: 'aboard' | 'alighted';
    boardedAt: Instant;
    leftAt: Instant | null;
  };
  tripRun: AcademyOwned & { tripId: string; routeId: string; routeName: string; joinedAt: Instant };
  departure: AcademyOwned & { localId: string; routeId: string; tripId: string };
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
    linkStays: Generated<boolean>;
    createdBy: string;
    createdByName: string;
    createdAt: Instant;
  };
  locationPoint: AcademyOwned &
    Sealed & { tripId: string; phoneTime: Instant; recordedAt: Instant };
}
