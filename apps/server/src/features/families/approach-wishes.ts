import { ApiError } from '@pickup/core/api-error';
import { APPROACH } from '@pickup/core/forecast/approach';
import { Leg, type ApproachWish } from '@pickup/core/contract/guardian-link';
import { sql } from 'kysely';
import { carriesLink } from '../../access/guardian-link.ts';
import type { Db } from '../../db/database.ts';
import type { Link } from './open-link.ts';

/** Whether the row `approach_request` stands. It outlives its link's seven days, and nothing else. */
export const requestStands = sql<boolean>`exists (
  select from message where message.id = approach_request.message_id and ${carriesLink})`;

/** The messages that this guardian could ask for, and whether they have. */
export async function loadWishes(db: Db, { studentId, guardianId }: Link): Promise<ApproachWish[]> {
  const [routes, requests] = await Promise.all([
    db
      .selectFrom('ride')
      .innerJoin('route', 'route.id', 'ride.routeId')
      .innerJoin('linkSetting', 'linkSetting.academyId', 'ride.academyId')
      .select((row) => row.fn.coalesce('ride.direction', 'route.direction').as('direction'))
      .where('studentId', '=', studentId)
      .where('approachMessages', '=', true)
      .execute(),
    db
      .selectFrom('approachRequest')
      .select('leg')
      .where('guardianId', '=', guardianId)
      .where(requestStands)
      .execute(),
  ]);
  return Leg.options.flatMap((leg) => {
    const wanted = requests.some((request) => request.leg === leg);
    const offered = routes.some(
      ({ direction }) => wanted || (direction && APPROACH[direction].leg === leg),
    );
    return offered ? { leg, wanted } : [];
  });
}

export async function changeWish(db: Db, link: Link, { leg, wanted }: ApproachWish): Promise<void> {
  const { guardianId, messageId } = link;
  if (!wanted) {
    await db
      .deleteFrom('approachRequest')
      .where('guardianId', '=', guardianId)
      .where('leg', '=', leg)
      .execute();
    return;
  }
  if (!(await loadWishes(db, link)).some((wish) => wish.leg === leg)) {
    throw new ApiError('approach_not_offered');
  }
  await db
    .insertInto('approachRequest')
    .values({ guardianId, leg, messageId })
    .onConflict((it) => it.columns(['academyId', 'guardianId', 'leg']).doUpdateSet({ messageId }))
    .execute();
}
