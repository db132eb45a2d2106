import { found } from '@pickup/core/api-error';
import { createException, deleteException, listExceptions } from '@pickup/core/contract/exceptions';
import type { DayException } from '@pickup/core/contract/roster-entities';
import type { Feature } from '../../http/feature.ts';
import { recordException, requireReach } from './record-exception.ts';

export const exceptions: Feature = (api, { changes }) => {
  function announce(academyId: string, { kind, routeId }: DayException): void {
    // Another ride also changes the board that the child leaves, and that of any ride it replaces.
    changes.announce(routeId && kind !== 'other_ride' ? { academyId, routeId } : { academyId });
  }

  api.serve(listExceptions, ({ today, inAcademy }) =>
    inAcademy((db) =>
      db
        .selectFrom('dayException')
        .selectAll()
        .where('toDay', '>=', today)
        .orderBy('fromDay')
        .orderBy('createdAt')
        .execute(),
    ),
  );

  api.serve(createException, async ({ body, caller, now, inAcademy }) => {
    const exception = await inAcademy((db) => recordException(db, caller, body, now));
    announce(caller.academyId, exception);
    return exception;
  });

  api.serve(deleteException, async ({ params, caller, today, inAcademy }) => {
    const exception = await inAcademy(async (db) => {
      const undone = found(
        await db
          .deleteFrom('dayException')
          .where('id', '=', params.id)
          .returningAll()
          .executeTakeFirst(),
      );
      await requireReach(db, caller, today, undone);
      return undone;
    });
    announce(caller.academyId, exception);
  });
};
