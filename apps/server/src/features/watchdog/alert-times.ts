import {
  AlertTimes,
  DEFAULT_ALERT_TIMES,
  getAlertTimes,
  setAlertTimes,
} from '@pickup/core/contract/alerts';
import { sql } from 'kysely';
import type { Api } from '../../http/api.ts';
import { requireVersion, withVersion } from '../../http/version.ts';

const withDefaults = (times?: Partial<AlertTimes>): AlertTimes => ({
  ...DEFAULT_ALERT_TIMES,
  ...times,
});

export function serveAlertTimes(api: Api): void {
  api.serve(getAlertTimes, async ({ inAcademy }) => {
    const setting = await inAcademy((db) =>
      db.selectFrom('alertSetting').select('times').executeTakeFirst(),
    );
    return withVersion(AlertTimes, withDefaults(setting?.times));
  });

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
