import { sql } from 'kysely';
import { pino } from 'pino';
import { expect, onTestFinished, test } from 'vitest';
import { blankDatabase } from '../../../test/postgres.ts';
import { openDatabase } from '../../db/database.ts';
import { migrate } from '../../db/migrate.ts';
import { wantedLegs } from './approach-wishes.ts';

test('what a guardian asked for and reported under 0.1.0 becomes their own', async () => {
  const databaseUrl = await blankDatabase();
  await migrate(databaseUrl, '008-guardian-links');
  const { acrossAcademies: db, close } = openDatabase(databaseUrl, pino());
  onTestFinished(close);
  await sql`
    with academy as (insert into academy (name) values ('한빛영어') returning id),
    setting as (insert into link_setting select id, true from academy),
    student as (
      insert into student (academy_id, name, name_initials)
      select id, '김민준', 'ㄱㅁㅈ' from academy returning id, academy_id),
    absence as (
      insert into day_exception (academy_id, student_id, kind, from_day, to_day, source, created_by_name, created_at)
      select academy_id, id, 'absence', now(), now(), 'guardian', '어머니', now() from student),
    guardian as (
      insert into guardian (academy_id, student_id, name, phone, link_consent_at, link_consent_withdrawn)
      select academy_id, id, name, phone, case when consents then now() end, not consents
      from student, (values ('어머니', '+821000001000', true), ('아버지', '+821000001001', false))
        old (name, phone, consents)
      returning id, academy_id)
    insert into approach_request select academy_id, id, 'drop_off', gen_random_uuid() from guardian
  `.execute(db);

  await migrate(databaseUrl);
  const { rows } = await sql`
    select name, ${wantedLegs} as legs,
      exists (select from day_exception where guardian_id = guardian.id) as reported
    from guardian order by phone`.execute(db);
  expect(rows).toEqual([
    { name: '어머니', legs: ['drop_off'], reported: true },
    { name: '아버지', legs: [], reported: false },
  ]);
});
