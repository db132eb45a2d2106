import { found } from '@pickup/core/api-error';
import { reportPosition } from '@pickup/core/contract/positions';
import type { Trip } from '@pickup/core/contract/trips';
import { hasFix, isWithinRecording, PACES } from '@pickup/core/points';
import { sql } from 'kysely';
import type { Staff } from '../../access/caller.ts';
import { recordAudit } from '../../audit/record.ts';
import { batched } from '../../db/batched.ts';
import { compiledOnce } from '../../db/compiled-once.ts';
import { inMillis } from '../../db/in-millis.ts';
import type { Feature } from '../../http/feature.ts';
import type { Services } from '../../services.ts';

interface ReportedTrip extends Pick<
  Trip,
  'id' | 'academyId' | 'chaperoneId' | 'state' | 'pointCount'
> {
  startedAt: number;
}

const readTrips = compiledOnce<{ ids: readonly string[] }, ReportedTrip>(
  (_, { ids }) => sql`
    select id, academy_id, chaperone_id, state, point_count, ${inMillis(sql`started_at`)} as started_at
    from trip where id = any(${ids})`,
);

/** However closely a van is watched, its phone keeps the pace that its owner agreed to. */
export function paceFor(services: Services, sender: Staff, tripId: string): number {
  const agreed = sender.locationConsent && sender.liveConsent;
  const pace = agreed ? services.watchers.paceOf(sender.academyId, tripId) : PACES.unseen;
  if (!services.isOverloaded()) return pace;
  // Positions are most of a server's work, and taps and alerts matter more.
  return pace === PACES.watched ? PACES.onMap : PACES.unseen;
}

export const servePositionReports: Feature = (api, services) => {
  const { database, positions } = services;
  const findTrip = batched(async (ids: readonly string[]) => {
    const rows = await readTrips(database.acrossAcademies, { ids });
    return ids.map((id) => rows.find((trip) => trip.id === id));
  });

  api.serve(
    reportPosition,
    async ({ params, body: { ageMs, ...place }, caller, now, inAcademy }) => {
      const { academyId } = caller;
      const named = await findTrip(params.id);
      const isOwn = named?.academyId === academyId && named.chaperoneId === caller.id;
      const { id: tripId, state, startedAt, pointCount } = found(isOwn ? named : undefined);
      const mayRecord = state === 'active' && caller.locationConsent;
      if (!mayRecord || !isWithinRecording(startedAt, now)) return { state, paceMs: PACES.unseen };

      const fix = { ...place, recordedAt: now.getTime() - Math.round(ageMs) };
      if (hasFix(fix) && isWithinRecording(startedAt, fix.recordedAt)) {
        // A trip's first stored point enters its collection in the access log. This may come before it.
        if (pointCount === 0 && !positions.latestOf(tripId)) {
          const entry = { actor: caller, subjectId: tripId, at: now };
          await inAcademy((db) => recordAudit(db, { action: 'location_collected', ...entry }));
        }
        positions.report({ academyId, tripId }, fix);
      }
      return { state, paceMs: paceFor(services, caller, tripId) };
    },
  );
};
