import { AlertKind } from '@pickup/core/contract/alert-kind';
import type { Acknowledgement } from '@pickup/core/contract/incidents';
import type { AlertToTell, OpenIncident } from '@pickup/core/watchdog/ladder-incidents';
import { sql } from 'kysely';
import type { Db } from '../../../db/database.ts';
import { readTogether } from '../../../db/read-together.ts';
import type { StoredSetting } from './settings.ts';

export interface AlertRow extends AlertToTell {
  academyId: string;
  routeId: string;
  tripId: string | null;
}

export interface IncidentRow extends OpenIncident, StoredSetting {
  academyId: string;
  acknowledgements: Acknowledgement[];
}

export interface OpenTrouble {
  /** The gravest first. */
  alerts: AlertRow[];
  incidents: IncidentRow[];
}

/** Those of the row `incident`: presses in the app, and keys pressed in its calls. */
const acknowledged = sql`(
  select created_by as user_id, created_by_name as name, created_at as at
  from acknowledgement where incident_id = incident.id
  union all
  select null, coalesce(variables ->> 'to', ''), updated_at
  from message where incident_id = incident.id and channel = 'call_answered')`;

/** The earliest first. */
export const acknowledgementsOfIncident = sql<Acknowledgement[]>`(
  select coalesce(json_agg(it order by at), '[]') from ${acknowledged} it)`;

/** The open alerts and incidents of every academy that `db` sees. */
export const loadOpenTrouble = (db: Db): Promise<OpenTrouble> =>
  readTogether(db, {
    alerts: sql<AlertRow>`
      select id, academy_id, kind, van_id, route_id, trip_id, student_ids, raised_at, (
        select greatest(last_point_at, (select max(occurred_at) from event where trip_id = trip.id))
        from trip where id = alert.trip_id and last_point_at is not null) as phone_heard_at
      from alert where cleared_at is null
      order by array_position(${AlertKind.options}::text[], kind), since, id`,
    incidents: sql<IncidentRow>`
      select id, academy_id, scope, ladder, alert_ids, told_of, climbed, climbed_at, opened_at,
        times, rungs, ${acknowledgementsOfIncident} as acknowledgements,
        (select min(at) from ${acknowledged} it) as first_acknowledged_at,
        (select max(at) from ${acknowledged} it) as acknowledged_at,
        (select max(cleared_at) from alert where id = any(alert_ids)) as last_cleared_at
      from incident left join alert_setting using (academy_id) where closed_at is null`,
  });
