import { sql } from 'kysely';
import { pino } from 'pino';
import { expect, onTestFinished, test } from 'vitest';
import { blankDatabase } from '../../../test/postgres.ts';
import { MONDAY_AFTERNOON, startTestServer } from '../../../test/server.ts';
import { openDatabase } from '../../db/database.ts';
import { migrate } from '../../db/migrate.ts';

test('the messages that 0.1.0 left waiting go in order, and the rest keep their status', async () => {
  const databaseUrl = await blankDatabase();
  await migrate(databaseUrl, '008-guardian-links');
  const released = openDatabase(databaseUrl, pino());
  await sql`create schema pgboss create table job (id int)`.execute(released.acrossAcademies);
  await sql`
    with academy as (insert into academy (name) values ('한빛영어') returning id),
    student as (
      insert into student (academy_id, name, name_initials)
      select id, '김민준', 'ㄱㅁㅈ' from academy returning id, academy_id)
    insert into message (id, academy_id, student_id, type, recipient, variables, status, day,
      occurred_at, created_at, updated_at, due_at)
    select lpad(nth::text, 32, '0')::uuid, academy_id, id, type, '+821000001000',
      '{"academy": "한빛영어", "student": "김민준"}', status, at, at, at, at, case when waits then at end
    from student, cast(${MONDAY_AFTERNOON} as timestamptz) at, (values
      (4, 'alighting', 'queued', true),
      (3, 'boarding', 'failed', true),
      (2, 'arrival', 'sent_sms', false),
      (1, 'boarding', 'sent_kakao', false)) old (nth, type, status, waits)`
    .execute(released.acrossAcademies)
    .finally(released.close);

  const { db, sent, close } = await startTestServer({ databaseUrl });
  onTestFinished(close);
  const messages = db.selectFrom('message').select('status').orderBy('seq');
  await expect
    .poll(async () => (await messages.execute()).map(({ status }) => status))
    .toEqual(['sent_kakao', 'sent_sms', 'sent_kakao', 'sent_kakao']);
  expect(sent.map(({ variables }) => variables.type)).toEqual(['boarding', 'alighting']);
  expect(await db.introspection.getSchemas()).not.toContainEqual({ name: 'pgboss' });
});
