import { sql } from 'kysely';
import { afterAll, expect, test } from 'vitest';
import { addAcademy } from '../../test/academy.ts';
import { startTestServer } from '../../test/server.ts';

const server = await startTestServer();
afterAll(server.close);
const { withAcademy } = server.services.database;

test('queries issued together run in the order they were issued, however they were built', async () => {
  const { id } = await addAcademy(server);
  const [, , , academy] = await withAcademy(id, (db) =>
    Promise.all([
      db.updateTable('academy').set({ name: '1' }).executeTakeFirstOrThrow(),
      sql`update academy set name = name || '2'`.execute(db),
      db
        .updateTable('academy')
        .set({ name: sql`name || '3'` })
        .execute(),
      sql`select name from academy`.execute(db),
    ]),
  );
  expect(academy.rows).toEqual([{ name: '123' }]);
});

test('work that fails leaves nothing behind, even if it swallows the failure', async () => {
  const { id, name } = await addAcademy(server);
  const work = withAcademy(id, async (db) => {
    await db.updateTable('academy').set({ name: 'changed' }).execute();
    await sql`select 1 / 0`.execute(db).catch(() => undefined);
  });
  await expect(work).rejects.toThrow(/aborted/);
  const academies = await withAcademy(id, (db) =>
    db.selectFrom('academy').select('name').execute(),
  );
  expect(academies).toEqual([{ name }]);
});
