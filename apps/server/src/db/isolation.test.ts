import { sql } from 'kysely';
import { afterAll, expect, onTestFinished, test } from 'vitest';
import { addAcademy } from '../../test/academy.ts';
import { startTestServer } from '../../test/server.ts';
import { ACADEMY_ROLE, openDatabase, type Db } from './database.ts';

const server = await startTestServer();
afterAll(server.close);
const { withAcademy } = server.services.database;

const ours = await addAcademy(server);
const theirs = await addAcademy(server);
await ours.addVan(['김민준']);
const theirVan = await theirs.addVan(['이서연']);

/** Tables and views through which the academy role could see more than one academy. */
async function unprotected(db: Db) {
  const { rows } = await sql<{ name: string }>`
    select relname as name from pg_class
    where relnamespace = 'public'::regnamespace and relkind in ('r', 'p', 'v', 'm')
      and (has_any_column_privilege(${ACADEMY_ROLE}, oid, 'select, insert, update')
        or exists (select from pg_attribute where attrelid = pg_class.oid and attname = 'academy_id')
        or exists (select from pg_constraint where conrelid = pg_class.oid and contype = 'f'
          and confrelid not in ('app_user'::regclass, 'session'::regclass)))
      and not coalesce('security_invoker=true' = any(reloptions), false)
      and not (relrowsecurity and coalesce((
        select bool_and(qual ~ '^\\((academy_)?id = current_academy\\(\\)\\)$')
        from pg_policies where tablename = relname), false))`.execute(db);
  return rows.map(({ name }) => name);
}

test('a query with no academy in its conditions finds only its own', async () => {
  const students = await withAcademy(ours.id, (db) =>
    db.selectFrom('student').select('name').execute(),
  );
  expect(students).toEqual([{ name: '김민준' }]);
});

test('a query that forgets its academy finds nothing', async () => {
  const students = await server.db.transaction().execute(async (db) => {
    await sql`set local role ${sql.id(ACADEMY_ROLE)}`.execute(db);
    return db.selectFrom('student').selectAll().execute();
  });
  expect(students).toEqual([]);
});

test('work whose opening statement failed finds nothing', async () => {
  const seen = Promise.withResolvers<unknown>();
  // PostgreSQL refuses a statement with a zero byte whole, so no transaction begins.
  const work = withAcademy('\0', (db) =>
    db.selectFrom('student').select('name').execute().then(seen.resolve, seen.reject),
  );
  await expect(work).rejects.toThrow();
  expect(await seen.promise).toEqual([]);
});

test('work that has lost its transaction finds nothing', async () => {
  const students = await withAcademy(ours.id, async (db) => {
    await sql`rollback`.execute(db);
    return db.selectFrom('student').select('name').execute();
  });
  expect(students).toEqual([]);
});

test('a transaction is confined even if its session has forgotten the role', async () => {
  const database = openDatabase(server.databaseUrl, server.services.log);
  onTestFinished(database.close);
  await database.withAcademy(ours.id, (db) => sql`reset role`.execute(db));
  const students = await database.withAcademy(ours.id, (db) =>
    db.selectFrom('student').select('name').execute(),
  );
  expect(students).toEqual([{ name: '김민준' }]);
});

test('a row can be neither written into another academy nor pointed at one', async () => {
  await expect(
    withAcademy(ours.id, (db) =>
      db.insertInto('vehicle').values({ academyId: theirs.id, name: 'x' }).execute(),
    ),
  ).rejects.toThrow(/row-level security/);

  const { id: studentId } = await ours.addStudent({ name: '박서준' }, []);
  const ride = { studentId, routeId: theirVan.route.id };
  await expect(
    withAcademy(ours.id, (db) => db.insertInto('ride').values(ride).execute()),
  ).rejects.toThrow(/foreign key/);
});

test('no academy query can read a password hash', async () => {
  await expect(
    withAcademy(ours.id, (db) => db.selectFrom('credential').selectAll().execute()),
  ).rejects.toThrow(/permission denied/);
});

test('a query that outlives its transaction is refused', async () => {
  const escaped = await withAcademy(ours.id, (db) => Promise.resolve({ db }));
  await expect(escaped.db.selectFrom('student').selectAll().execute()).rejects.toThrow(/has ended/);
});

test('every table is protected', async () => {
  expect(await unprotected(server.db)).toEqual([]);
});

test.each([
  'create table forgotten (academy_id uuid)',
  'create table forgotten (student_id uuid references student)',
  `create view forgotten as select name from student; grant select on forgotten to ${ACADEMY_ROLE}`,
])('the check above notices: %s', async (statement) => {
  const db = await server.db.startTransaction().execute();
  await sql.raw(statement).execute(db);
  const names = await unprotected(db);
  await db.rollback().execute();
  expect(names).toEqual(['forgotten']);
});

test('every reference between academy tables includes the academy', async () => {
  const { rows } = await sql`
    select conname from pg_constraint
    join pg_attribute own on own.attrelid = conrelid and own.attname = 'academy_id'
    join pg_attribute target on target.attrelid = confrelid and target.attname = 'academy_id'
    where contype = 'f' and own.attnum <> all(conkey)`.execute(server.db);
  expect(rows).toEqual([]);
});
