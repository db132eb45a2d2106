import { found } from '@pickup/core/api-error';
import type { Point, TripState } from '@pickup/core/contract/trips';
import { acceptPoints, type Upload } from '@pickup/core/points';
import { sql } from 'kysely';
import type { Staff } from '../../access/caller.ts';
import { recordAudit } from '../../audit/record.ts';
import { openPosition, sealPosition } from '../../crypto/position-cipher.ts';
import type { Db } from '../../db/database.ts';
import type { Services } from '../../services.ts';

export async function readPath(db: Db, { keyring }: Services, tripId: string): Promise<Point[]> {
  const rows = await db
    .selectFrom('locationPoint')
    .select(['academyId', 'tripId', 'recordedAt', 'keyId', 'iv', 'cipher'])
    .where('tripId', '=', tripId)
    .orderBy('recordedAt')
    .execute();
  return rows.map((row) => ({ recordedAt: row.recordedAt, ...openPosition(keyring, row) }));
}

export async function extendPath(
  db: Db,
  services: Services,
  caller: Staff,
  { tripId, ...upload }: Upload & { tripId: string },
): Promise<{ stored: number; state: TripState; routeId: string }> {
  const now = services.now();
  const { rows } = await sql<{
    routeId: string;
    state: TripState;
    startedAt: string;
    endedAt: string | null;
    pointCount: number;
  }>`
    select route_id, state, started_at, ended_at, point_count from trip
    where id = ${tripId} and chaperone_id = ${caller.id}`.execute(db);
  const trip = found(rows[0]);
  const points = caller.locationConsent ? acceptPoints(upload, trip, now) : [];
  if (points.length === 0) return { ...trip, stored: 0 };

  const owner = { academyId: caller.academyId, tripId };
  const sealed = points.map((point) => sealPosition(services.keyring, owner, point));
  const added = await sql<{ stored: number }>`
    with added as (
      insert into location_point (trip_id, phone_time, recorded_at, key_id, iv, cipher)
      select ${tripId}, * from unnest(
        ${points.map(({ phoneTime }) => phoneTime)}::timestamptz[],
        ${points.map(({ recordedAt }) => recordedAt)}::timestamptz[],
        ${sealed.map(({ keyId }) => keyId)}::text[],
        ${sealed.map(({ iv }) => iv)}::bytea[],
        ${sealed.map(({ cipher }) => cipher)}::bytea[])
      on conflict do nothing
      returning recorded_at
    )
    update trip
    set recorded = true, point_count = point_count + stored, last_point_at = greatest(last_point_at, latest)
    from (select count(*) as stored, max(recorded_at) as latest from added) batch
    where id = ${tripId}
    returning stored`.execute(db);

  if (trip.pointCount === 0) {
    await recordAudit(db, {
      action: 'location_collected',
      actor: caller,
      subjectId: tripId,
      at: now,
    });
  }
  return { ...trip, ...found(added.rows[0]) };
}
