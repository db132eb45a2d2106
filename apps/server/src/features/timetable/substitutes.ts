import { ApiError, found } from '@pickup/core/api-error';
import { addSubstitute, listSubstitutes, removeSubstitute } from '@pickup/core/contract/routes';
import { requireRoute } from '../../access/route-reach.ts';
import { lockRoster } from '../../db/roster-lock.ts';
import type { Api } from '../../http/api.ts';
import { requireStaff } from './crews.ts';

export function serveSubstitutes(api: Api): void {
  api.serve(listSubstitutes, ({ today, inAcademy }) =>
    inAcademy((db) =>
      db
        .selectFrom('assignment')
        .innerJoin('appUser', 'appUser.id', 'userId')
        .select(['routeId', 'userId', 'name as userName', 'day'])
        .where('day', '>=', today)
        .$narrowType<{ day: string }>()
        .orderBy('day')
        .orderBy('name')
        .execute(),
    ),
  );

  api.serve(addSubstitute, ({ params, body, caller, today, inAcademy }) =>
    inAcademy(async (db) => {
      await lockRoster(db);
      await requireRoute(db, caller, today, params.id);
      await requireStaff(db, [body.userId]);
      if (body.day < today) throw new ApiError('day_passed');
      await db
        .insertInto('assignment')
        .values({ routeId: params.id, ...body })
        .onConflict((conflict) => conflict.doNothing())
        .execute();
    }),
  );

  api.serve(removeSubstitute, ({ params: { id, userId, day }, inAcademy }) =>
    inAcademy(async (db) =>
      found(
        await db
          .deleteFrom('assignment')
          .where((row) => row.and({ routeId: id, userId, day }))
          .returning('day')
          .executeTakeFirst(),
      ),
    ),
  );
}
