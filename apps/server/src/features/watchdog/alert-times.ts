import {
  AlertTimes,
  DEFAULT_ALERT_TIMES,
  getAlertTimes,
  setAlertTimes,
} from '@pickup/core/contract/alerts';
import { sql } from 'kysely';
import type { Db } from '../../db/database.ts';
import type { Api } from '../../http/api.ts';
import { requireVersion, withVersion } from '../../http/version.ts';

export const withDefaults = (times?: Partial<AlertTimes> | null): AlertTimes => ({
  ...DEFAULT_ALERT_TIMES,
  ...times,
});

export async function loadAlertTimes(db: Db): Promise<AlertTimes> {
  const setting = await db.selectFrom('alertSetting').select('times').executeTakeFirst();
  return withDefaults(setting?.times);
}

export function serveAlertTimes(api: Api): void {
  api.serve(getAlertTimes, async ({ inAcademy }) =>
    withVersion(AlertTimes, await inAcademy(loadAlertTimes)),
  );

  api.serve(setAlertTimes, ({ body: { version, ...change }, inAcademy }) =>
    inAcademy(async (db) => {
      // Locks the academy's row, making it first if there is none.
      const setting = await db
        .insertInto('alertSetting')
        .values({ times: '{}' })
        .onConflict((conflict) =>
          conflict.column('academyId').doUpdateSet({ times: sql`alert_setting.times` }),
        )
        .returning('times')
        .executeTakeFirstOrThrow();
      const current = withDefaults(setting.times);
      requireVersion(AlertTimes, current, version);
      const times = { ...current, ...change };
      await db
        .updateTable('alertSetting')
        .set({ times: JSON.stringify(times) })
        .execute();
      return withVersion(AlertTimes, times);
    }),
  );
}
