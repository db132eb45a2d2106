import { getAccessLog } from '@pickup/core/contract/audit';
import { eraseStudentData, exportMyData, exportStudentData } from '@pickup/core/contract/privacy';
import { deleteStudent } from '@pickup/core/contract/students';
import { getTrip } from '@pickup/core/contract/trips';
import { DAY } from '@pickup/core/seoul-time';
import { sql } from 'kysely';
import { afterAll, expect, test } from 'vitest';
import { addAcademy, addUser, type TestAcademy } from '../../../test/academy.ts';
import { believeClock } from '../../../test/believe-clock.ts';
import { downloadSheets } from '../../../test/download.ts';
import { startDriving } from '../../../test/driving.ts';
import { startTestServer } from '../../../test/server.ts';
import { enforceRetention } from './retention.ts';

const server = await startTestServer();
afterAll(server.close);
const { db, clock, services } = server;

const TELLING = /남궁가온|ㄴㄱㄱㅇ|남궁철수|1000009876|은행나무집|새싹반/;

/** A child who has ridden once, beside another. */
async function afterARide() {
  const academy = await addAcademy(server);
  const guardians = [{ name: '남궁철수', phone: '+821000009876' }];
  const child = { name: '남궁가온', grade: '새싹반', stopName: '은행나무집', guardians };
  const van = await academy.addVan([child, '이서연'], { direction: 'to_academy' });
  const [notice] = await van.tap('boarding', van.students);
  await van.tap('arrival', van.students);
  await expect.poll(() => rowsOf(academy)).not.toMatch('queued');
  return { academy, van, tripId: notice!.tripId!, params: { id: van.students[0]!.id } };
}

/** Every row that the academy has in any table, as text. */
async function rowsOf({ id }: TestAcademy) {
  const tables = await sql<{ name: string }>`
    select table_name as name from information_schema.columns
    where table_schema = 'public' and column_name = 'academy_id'`.execute(db);
  const selects = tables.rows.map(
    ({ name }) => sql`select it::text from ${sql.id(name)} it where academy_id = ${id}`,
  );
  return JSON.stringify((await sql.join(selects, sql` union all `).execute(db)).rows);
}

/** Days pass as they do for a running server, with no jump of the clock. */
async function pass(days: number) {
  clock.advance(days * DAY);
  await believeClock({ db, clock });
}

async function sweepAfter(days: number) {
  await pass(days);
  await enforceRetention(services);
}

test('erasure leaves no trace of a child or guardian in any table, and keeps the notices', async () => {
  const { academy, van, params, tripId } = await afterARide();
  const viewing = { action: 'link_viewed' as const, subjectId: tripId, createdAt: clock.now() };
  const actor = { actorId: van.students[0]!.guardians[0]!.id, actorName: '' };
  await db
    .insertInto('auditEntry')
    .values({ academyId: academy.id, ...viewing, ...actor })
    .execute();
  const log = async () => (await academy.admin.call(getAccessLog, { query: {} })).entries;
  expect(await log()).toMatchObject([{ actorName: '남궁철수' }]);

  await academy.admin.call(eraseStudentData, { params });
  await academy.admin.call(eraseStudentData, { params });

  expect(await rowsOf(academy)).not.toMatch(TELLING);
  const notices = db.selectFrom('message').select('status').where('studentId', '=', params.id);
  expect(await notices.execute()).toEqual([{ status: 'sent_kakao' }, { status: 'sent_kakao' }]);
  const { events } = await academy.admin.call(getTrip, { params: { id: tripId } });
  expect(new Set(events.map((event) => event.studentName))).toEqual(new Set(['○○○', '이서연']));
  expect(await log()).toMatchObject([
    { action: 'erased', actorName: '한원장', subject: { name: '○○○' } },
    { action: 'link_viewed', actorName: '○○○' },
  ]);
});

test('a child who is aboard, or of another academy, is not erased', async () => {
  const { academy, van, params } = await afterARide();
  const { admin: stranger } = await addAcademy(server);
  await expect(stranger.call(eraseStudentData, { params })).rejects.toMatchObject({ status: 404 });
  await expect(stranger.call(exportStudentData, { params })).rejects.toMatchObject({ status: 404 });
  await van.tap('boarding', van.students);
  await expect(academy.admin.call(eraseStudentData, { params })).rejects.toMatchObject({
    code: 'student_aboard',
  });
  expect(await rowsOf(academy)).toMatch('남궁가온');
});

test('a deleted student, and a removed guardian, are anonymised after 180 days', async () => {
  const { academy, van, params } = await afterARide();
  await academy.admin.call(deleteStudent, { params });
  const removed = van.students[1]!.guardians[0]!;
  await db
    .updateTable('guardian')
    .set({ removedAt: clock.now() })
    .where('id', '=', removed.id)
    .execute();

  await sweepAfter(179);
  expect(await rowsOf(academy)).toMatch(TELLING);
  expect(await rowsOf(academy)).toMatch(removed.phone);

  await sweepAfter(2);
  const rows = await rowsOf(academy);
  expect(rows).not.toMatch(TELLING);
  expect(rows).not.toMatch(removed.phone);
  expect(rows).toMatch('이서연');
});

test('a path is destroyed after 90 days by a server that starts, and its trip stays', async () => {
  const academy = await addAcademy(server);
  const old = await startDriving(academy, clock);
  await sweepAfter(89);
  const recent = await startDriving(academy, clock);
  // The first administrator's sign-in has run out by now.
  const admin = await academy.addStaff({ role: 'admin' });
  const pathOf = async ({ tripId: id }: { tripId: string }) =>
    (await admin.call(getTrip, { params: { id } })).points;
  expect(await pathOf(old)).toHaveLength(1);

  await pass(2);
  const next = await startTestServer({
    databaseUrl: server.databaseUrl,
    clock,
    keyring: services.keyring,
  });
  await expect.poll(() => pathOf(old)).toEqual([]);
  await next.close();
  expect(await pathOf(recent)).toHaveLength(1);
});

test("a student's export has all that is theirs and nothing of another child", async () => {
  const { academy, params } = await afterARide();
  const sheets = await downloadSheets(server.url, academy.admin, exportStudentData, { params });
  expect(sheets).toMatchObject({
    학생: [{ 이름: '남궁가온', 학년: '새싹반' }],
    보호자: [{ 이름: '남궁철수', 전화번호: '010-0000-9876' }],
    노선: [{ 노선: '1호차', '승하차 장소': '은행나무집', 요일: '매일' }],
    승하차: [{ 구분: '승차' }, { 구분: '학원 도착' }],
    알림: [{ 결과: '카카오톡 전달' }, { 결과: '카카오톡 전달' }],
  });
  const { entries } = await academy.admin.call(getAccessLog, { query: { action: 'exported' } });
  expect(entries).toMatchObject([{ actorName: '한원장', subject: { name: '남궁가온' } }]);
});

test('staff can learn who has seen their position', async () => {
  const van = await startDriving(await addAcademy(server), clock);
  await van.shownPath();
  expect(await downloadSheets(server.url, van.chaperone, exportMyData)).toMatchObject({
    계정: [{ 이메일: van.chaperone.email }],
    '위치정보 수집': [{ 노선: '1호차', '수집 횟수': 1 }],
    '위치정보 열람': [{ 열람자: '한원장' }],
  });
  const unlinked = await addUser(server);
  expect(Object.keys(await downloadSheets(server.url, unlinked, exportMyData))).toEqual(['계정']);
});

test("the access log pages through its own academy's entries, newest first", async () => {
  const { admin, id: academyId } = await addAcademy(server);
  const entry = {
    academyId,
    action: 'exported' as const,
    actorName: '한원장',
    createdAt: clock.now(),
  };
  const details = Array.from({ length: 130 }, (_, index) => String(index));
  await db
    .insertInto('auditEntry')
    .values(details.map((detail) => ({ ...entry, detail })))
    .execute();

  const first = await admin.call(getAccessLog, { query: {} });
  const second = await admin.call(getAccessLog, { query: { before: first.next! } });
  expect([...first.entries, ...second.entries].map(({ detail }) => detail)).toEqual(
    details.reverse(),
  );
  expect(second.next).toBeNull();
});

test.each([
  "update audit_entry set actor_name = ''",
  'delete from audit_entry',
  'truncate audit_entry',
])('not even the server can %s', (statement) =>
  expect(sql.raw(statement).execute(db)).rejects.toThrow('append-only'),
);
