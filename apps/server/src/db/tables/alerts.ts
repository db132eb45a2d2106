import type { AlertKind, AlertTimes } from '@pickup/core/contract/alerts';
import type { Generated } from 'kysely';
import type { AcademyOwned, Instant, Json } from './columns.ts';

export interface AlertTables {
  alertSetting: AcademyOwned & { times: Json<AlertTimes> };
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
  watchdogTurn: { takenAt: Instant; sweptAt: Instant };
}
