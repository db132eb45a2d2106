import { ApiError } from '@pickup/core/api-error';
import { Leg, type ApproachWish } from '@pickup/core/contract/guardian-link';
import { APPROACH } from '@pickup/core/forecast/approach';
import { sql } from 'kysely';
import type { Db } from '../../db/database.ts';

/**
 * The legs on which the row `guardian` gets the five-minute message: by their own choice, or else
 * by the academy's default. It tells where the van is, so it stops when consent is withdrawn.
 */
export const wantedLegs = sql<Leg[]>`array(
  select leg from unnest(${Leg.options}::text[]) as legs (leg)
  join link_setting on link_setting.academy_id = guardian.academy_id and approach_messages
  where guardian.removed_at is null and not guardian.link_consent_withdrawn and coalesce((
    select wanted from approach_request request
    where (request.academy_id, request.guardian_id, request.leg)
      = (guardian.academy_id, guardian.id, legs.leg)), approach_by_default))`;

/** The five-minute messages that this guardian could have, and whether they do. */
export async function loadWishes(db: Db, guardianId: string): Promise<ApproachWish[]> {
  const rides = await db
    .selectFrom('guardian')
    .innerJoin('linkSetting', 'linkSetting.academyId', 'guardian.academyId')
    .innerJoin('ride', 'ride.studentId', 'guardian.studentId')
    .innerJoin('route', 'route.id', 'ride.routeId')
    .select((row) => row.fn.coalesce('ride.direction', 'route.direction').as('direction'))
    .select(wantedLegs.as('legs'))
    .where('guardian.id', '=', guardianId)
    .where('approachMessages', '=', true)
    .where('linkConsentWithdrawn', '=', false)
    .execute();
  return Leg.options.flatMap((leg) => {
    const ride = rides.find(({ direction }) => direction && APPROACH[direction].leg === leg);
    return ride ? { leg, wanted: ride.legs.includes(leg) } : [];
  });
}

export async function changeWish(
  db: Db,
  guardianId: string,
  { leg, wanted }: ApproachWish,
): Promise<void> {
  if (wanted && !(await loadWishes(db, guardianId)).some((wish) => wish.leg === leg)) {
    throw new ApiError('approach_not_offered');
  }
  await db
    .insertInto('approachRequest')
    .values({ guardianId, leg, wanted })
    .onConflict((it) => it.columns(['academyId', 'guardianId', 'leg']).doUpdateSet({ wanted }))
    .execute();
}
