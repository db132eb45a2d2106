import type { AlertKind, AlertTimes } from '@pickup/core/contract/alerts';
import type { Generated } from 'kysely';
import type { AcademyOwned, Instant, Json } from './columns.ts';

export interface AlertTables {
  /** A time that an academy has never set is missing, and takes its default. */
  alertSetting: AcademyOwned & { times: Json<Partial<AlertTimes>> };
  alert: AcademyOwned & {
    id: Generated<string>;
    tripId: string;
    kind: AlertKind;
    studentIds: string[];
    since: Instant;
    raisedAt: Instant;
    /** The staff who were messaged when it was raised. */
    firstToldIds: string[];
    escalatedAt: Instant | null;
    clearedAt: Instant | null;
  };
  sighting: AcademyOwned & {
    tripId: string;
    studentId: string;
    localId: string;
    seenAt: Instant;
    createdBy: string;
    createdByName: string;
    createdAt: Instant;
  };
  watchdogTurn: { takenAt: Instant; sweptAt: Instant };
}
