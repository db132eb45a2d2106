import { DEFAULT_ALERT_TIMES } from '@pickup/core/contract/alerts';
import { sql } from 'kysely';
import { pino } from 'pino';
import { expect, onTestFinished, test } from 'vitest';
import { blankDatabase } from '../../../test/postgres.ts';
import { openDatabase } from '../../db/database.ts';
import { migrate } from '../../db/migrate.ts';
import { loadAlertTimes } from './alert-times.ts';

test('a time that 0.1.0 stored at its default follows the new one, and a changed time is kept', async () => {
  const databaseUrl = await blankDatabase();
  await migrate(databaseUrl, '008-guardian-links');
  const { acrossAcademies, withAcademy, close } = openDatabase(databaseUrl, pino());
  onTestFinished(close);

  const others = { standingStill: 3, noTap: 25, emptyCheckMissing: 5, escalation: 3 };
  async function academyWith(leftAtAcademy: number) {
    const { rows } = await sql<{ id: string }>`
      with academy as (insert into academy (name) values ('한빛영어') returning id)
      insert into alert_setting (academy_id, times)
      select id, ${JSON.stringify({ ...others, leftAtAcademy })} from academy
      returning academy_id as id`.execute(acrossAcademies);
    return rows[0]!.id;
  }
  const atOldDefault = await academyWith(3);
  const changed = await academyWith(4);

  await migrate(databaseUrl);
  const kept = { ...DEFAULT_ALERT_TIMES, ...others };
  expect(await withAcademy(atOldDefault, loadAlertTimes)).toEqual({ ...kept, leftAtAcademy: 1 });
  expect(await withAcademy(changed, loadAlertTimes)).toEqual({ ...kept, leftAtAcademy: 4 });
});
