import { ApiError } from '@pickup/core/api-error';
import { getOpenDrill } from '@pickup/core/contract/incidents';
import { MAX_DRILLS_PER_DAY, startDrill } from '@pickup/core/contract/ladder';
import { seoulMoment } from '@pickup/core/seoul-time';
import { sql } from 'kysely';
import type { Feature } from '../../../http/feature.ts';
import { lockWatchdog } from '../lock.ts';
import { tellPeople } from './climb.ts';

/** A drill is an incident with no alert, so it tries the very paths that a real one would. */
export const serveDrills: Feature = (api, services) => {
  api.serve(startDrill, ({ caller: { academyId, name }, now, today, inAcademy }) =>
    inAcademy(async (db) => {
      await lockWatchdog(db, academyId);
      const drills = await db
        .selectFrom('incident')
        .select('closedAt')
        .where('ladder', '=', 'drill')
        .where(sql<boolean>`(opened_at >= ${seoulMoment(today, '00:00')} or closed_at is null)`)
        .execute();
      if (drills.some(({ closedAt }) => closedAt === null)) return;
      if (drills.length >= MAX_DRILLS_PER_DAY) throw new ApiError('too_many_drills');

      await db
        .insertInto('incident')
        .values({
          scope: 'drill',
          ladder: 'drill',
          openedAt: now,
          climbedAt: now,
          openedByName: name,
        })
        .execute();
      await tellPeople({ db, services, academyId, now });
    }),
  );

  api.serve(getOpenDrill, ({ caller, inAcademy }) =>
    inAcademy(async (db) => {
      const { rows } = await sql<{ id: string; startedByName: string }>`
        select id, opened_by_name as started_by_name from incident
        where scope = 'drill' and closed_at is null and not exists (
          select from acknowledgement where incident_id = incident.id and created_by = ${caller.id})`.execute(
        db,
      );
      return { drill: rows[0] ?? null };
    }),
  );
};
