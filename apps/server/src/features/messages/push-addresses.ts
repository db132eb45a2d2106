import { getPushKey, setPushAddress, type PushAddress } from '@pickup/core/contract/push';
import { sql } from 'kysely';
import type { Db } from '../../db/database.ts';
import type { Feature } from '../../http/feature.ts';

export async function forgetPushAddress(acrossAcademies: Db, address: PushAddress): Promise<void> {
  const digest = sql`md5(${JSON.stringify(address)}::jsonb::text)`;
  await sql`delete from push_address where md5(address::text) = ${digest}`.execute(acrossAcademies);
}

export const servePushAddresses: Feature = (api, { database, pusher }) => {
  api.serve(getPushKey, () => ({ key: pusher?.webKey ?? null }));

  api.serve(setPushAddress, ({ body: { address }, caller }) =>
    database.acrossAcademies.transaction().execute(async (db) => {
      // The device may have changed hands, or academies, without the server hearing of a logout.
      await forgetPushAddress(db, address);
      await db.deleteFrom('pushAddress').where('sessionId', '=', caller.sessionId).execute();
      await sql`
        insert into push_address (session_id, academy_id, user_id, address)
        select id, ${caller.academyId}, user_id, ${JSON.stringify(address)}
        from session where id = ${caller.sessionId} for key share
        on conflict do nothing`.execute(db);
    }),
  );
};
