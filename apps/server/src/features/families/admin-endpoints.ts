import { found } from '@pickup/core/api-error';
import { getLinkSettings, putLinkSettings, revokeLinks } from '@pickup/core/contract/guardian-link';
import type { Api } from '../../http/api.ts';

export function serveAdminEndpoints(api: Api): void {
  api.serve(getLinkSettings, async ({ inAcademy }) => {
    const chosen = await inAcademy((db) =>
      db.selectFrom('linkSetting').selectAll().executeTakeFirst(),
    );
    return chosen ?? { approachMessages: false, approachByDefault: false };
  });

  api.serve(putLinkSettings, ({ body, inAcademy }) =>
    inAcademy((db) =>
      db
        .insertInto('linkSetting')
        .values(body)
        .onConflict((conflict) => conflict.column('academyId').doUpdateSet(body))
        .returningAll()
        .executeTakeFirstOrThrow(),
    ),
  );

  api.serve(revokeLinks, ({ params, now, inAcademy }) =>
    inAcademy(async (db) => {
      const student = await db
        .selectFrom('student')
        .select('id')
        .where('id', '=', params.id)
        .where('deletedAt', 'is', null)
        .executeTakeFirst();
      await db
        .insertInto('linkRevocation')
        .values({ studentId: found(student).id, revokedAt: now })
        .onConflict((conflict) => conflict.column('studentId').doUpdateSet({ revokedAt: now }))
        .execute();
    }),
  );
}
