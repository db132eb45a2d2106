import { randomUUID } from 'node:crypto';
import { getSend } from '@pickup/core/contract/sends';
import { listTrips } from '@pickup/core/contract/trips';
import { HOUR, MINUTE } from '@pickup/core/seoul-time';
import { afterAll, beforeEach, expect, test } from 'vitest';
import { addAcademy, type TestVan } from '../../../../test/academy.ts';
import { MONDAY_AFTERNOON, startTestServer } from '../../../../test/server.ts';

const server = await startTestServer();
afterAll(server.close);
beforeEach(() => server.clock.set(MONDAY_AFTERNOON));
const academy = await addAcademy(server);

const refusal = (code: string) => expect.objectContaining({ code });

/** What the van's guardians have been told, once nothing is left to tell them. */
async function textsTo({ route, students }: TestVan) {
  const queued = server.db
    .selectFrom('message')
    .select('id')
    .where('routeId', '=', route.id)
    .where('status', '=', 'queued');
  await expect.poll(() => queued.execute()).toEqual([]);
  const phones = students.flatMap(({ guardians }) => guardians.map(({ phone }) => phone));
  return server.sent.filter(({ recipient }) => phones.includes(recipient)).map(({ text }) => text);
}

test('a trip starts with the first boarding and ends with the last alighting', async () => {
  const van = await academy.addVan(['김민준', '이서연', '박서준']);
  const [minjun, seoyeon] = van.students;

  await van.tap('boarding', [minjun, seoyeon]);
  await van.tap('alighting', [minjun]);
  expect(await van.statuses()).toEqual(['alighted', 'aboard', 'waiting']);
  expect((await van.board()).trip).toMatchObject({ state: 'active', studentCount: 2 });

  await van.tap('arrival', [seoyeon]);
  expect((await van.board()).trip).toMatchObject({ state: 'ended' });
});

test('a message states the tap’s own time, and a stop only where that is true', async () => {
  const van = await academy.addVan(['김민준'], { direction: 'from_academy' });
  await van.tap('boarding', van.students, { ageMs: 20 * MINUTE });
  await van.tap('alighting', van.students, { ageMs: 5 * MINUTE });
  expect((await textsTo(van)).sort()).toEqual([
    '[한빛영어] 늦게 전해 드립니다. 김민준 학생이 14:40 하원 차량에 승차했습니다.',
    '[한빛영어] 늦게 전해 드립니다. 김민준 학생이 14:55 푸른초 정문에서 하차했습니다.',
  ]);
});

test('each guardian gets a notice, and one who opted out is recorded as muted', async () => {
  const guardians = [{}, { mutedTypes: ['boarding' as const] }];
  const van = await academy.addVan([{ name: '김민준', guardians }]);
  const notices = await van.tap('boarding', van.students);
  expect(notices.map(({ status }) => status)).toEqual(['queued', 'muted']);
  expect(await textsTo(van)).toHaveLength(1);
});

test('fifty simultaneous first boardings make one trip', async () => {
  const alone = await addAcademy(server);
  const van = await alone.addVan(Array.from({ length: 50 }, (_, index) => `학생${index}`));
  await Promise.all(van.students.map((student) => van.tap('boarding', [student])));
  expect(await alone.admin.call(listTrips, { query: {} })).toMatchObject([{ studentCount: 50 }]);
});

test('fifty copies of one send make one message per guardian', async () => {
  const van = await academy.addVan([{ name: '김민준', guardians: [{}, {}] }, '이서연']);
  const localId = randomUUID();
  const answers = await Promise.all(
    Array.from({ length: 50 }, () => van.tap('boarding', van.students, { localId })),
  );
  for (const answer of answers) expect(answer).toEqual(answers[0]);
  expect(await textsTo(van)).toHaveLength(3);
});

test('a repeat gets the first answer whatever its age, and a reused key is refused', async () => {
  const van = await academy.addVan(['김민준', '이서연']);
  const [minjun, seoyeon] = van.students;
  const localId = randomUUID();
  const first = await van.tap('boarding', [minjun], { localId });
  await van.tap('alighting', [minjun]);

  expect(await van.tap('boarding', [minjun], { localId, ageMs: 9 * HOUR })).toEqual(first);
  const reused = refusal('local_id_reused');
  await expect(van.tap('boarding', [seoyeon], { localId })).rejects.toEqual(reused);
  await expect(van.tap('arrival', [minjun], { localId })).rejects.toEqual(reused);
  expect(await van.statuses()).toEqual(['alighted', 'waiting']);
});

test('a refused send stays refused when it is repeated', async () => {
  const van = await academy.addVan(['김민준']);
  const alight = van.tap.bind(null, 'alighting', van.students, { localId: randomUUID() });
  await expect(alight()).rejects.toEqual(refusal('not_aboard'));
  await van.tap('boarding', van.students);
  await expect(alight()).rejects.toEqual(refusal('not_aboard'));
});

test('a batch goes on without a skipped child, who is named', async () => {
  const van = await academy.addVan(['김민준', '이서연']);
  const [minjun] = van.students;
  await van.tap('boarding', [minjun]);
  const localId = randomUUID();
  await van.tap('boarding', van.students, { localId });
  expect(await van.chaperone.call(getSend, { params: { id: localId } })).toMatchObject({
    notices: [{ studentName: '이서연', localId }],
    skipped: [{ studentId: minjun!.id, reason: 'already_aboard' }],
  });
});

test('one id out of reach refuses the whole send', async () => {
  const van = await academy.addVan(['김민준']);
  const other = await academy.addVan(['이서연']);
  const both = [...van.students, ...other.students];
  await expect(van.tap('boarding', both)).rejects.toEqual(refusal('not_found'));
  expect(await van.statuses()).toEqual(['waiting']);
});

test('a tap is refused after four hours, and a no-show when another route has a newer event', async () => {
  const [first, second] = [await academy.addVan(), await academy.addVan()];
  const child = await academy.addStudent({ name: '김민준' }, [first.route.id, second.route.id]);
  await expect(first.tap('boarding', [child], { ageMs: 4 * HOUR + 1 })).rejects.toEqual(
    refusal('tap_too_old'),
  );
  await second.tap('walking_departure', [child]);
  await expect(first.tap('no_show', [child], { ageMs: 5 * MINUTE })).rejects.toEqual(
    refusal('stale_tap'),
  );
});

test('boarding a second van is flagged on both boards, and takes the child off neither', async () => {
  const vans = [await academy.addVan(), await academy.addVan()];
  const child = await academy.addStudent(
    { name: '김민준' },
    vans.map(({ route }) => route.id),
  );
  for (const van of vans) await van.tap('boarding', [child]);
  for (const van of vans) {
    const { students } = await van.board();
    expect(students).toMatchObject([{ status: 'aboard', aboardElsewhere: true }]);
  }
});

test('after Seoul midnight everyone is waiting, but a child aboard stays aboard', async () => {
  const van = await academy.addVan(['김민준', '이서연', '박서준']);
  const [minjun, seoyeon, seojun] = van.students;
  server.clock.set('2027-03-08T23:50:00+09:00');
  await van.tap('boarding', [minjun, seoyeon]);
  await van.tap('walking_departure', [seojun]);

  server.clock.set('2027-03-09T00:05:00+09:00');
  await van.tap('alighting', [minjun], { ageMs: 10 * MINUTE });
  expect(await van.statuses()).toEqual(['waiting', 'aboard', 'waiting']);
  await van.tap('alighting', [seoyeon]);
  expect(await van.statuses()).toEqual(['waiting', 'alighted', 'waiting']);
});
