import {
  AlertTimes,
  DEFAULT_ALERT_TIMES,
  getAlertTimes,
  setAlertTimes,
} from '@pickup/core/contract/alerts';
import { sql, type Selectable } from 'kysely';
import type { Db } from '../../db/database.ts';
import type { Tables } from '../../db/tables.ts';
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

/** Locks the academy's row, making it first if there is none. */
export const lockAlertSetting = (db: Db): Promise<Selectable<Tables['alertSetting']>> =>
  db
    .insertInto('alertSetting')
    .values({ times: '{}' })
    .onConflict((conflict) =>
      conflict.column('academyId').doUpdateSet({ times: sql`alert_setting.times` }),
    )
    .returningAll()
    .executeTakeFirstOrThrow();

export function serveAlertTimes(api: Api): void {
  api.serve(getAlertTimes, async ({ inAcademy }) =>
    withVersion(AlertTimes, await inAcademy(loadAlertTimes)),
  );

  api.serve(setAlertTimes, ({ body: { version, ...change }, inAcademy }) =>
    inAcademy(async (db) => {
      const setting = await lockAlertSetting(db);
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
