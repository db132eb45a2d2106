import { randomUUID } from 'node:crypto';
import { getMe, setLocationConsent } from '@pickup/core/contract/accounts';
import { getBoardsAhead } from '@pickup/core/contract/board';
import { abandonBatch, sendBatch, type Deed, type Entry } from '@pickup/core/contract/crew-log';
import type { NoticeType } from '@pickup/core/runs/taps';
import { DAY, HOUR, millisOf, MINUTE, SECOND } from '@pickup/core/seoul-time';
import { afterAll, beforeEach, expect, test } from 'vitest';
import { addAcademy, type TestUser, type TestVan } from '../../../test/academy.ts';
import { toldOf } from '../../../test/loops.ts';
import { MONDAY_AFTERNOON, startTestServer } from '../../../test/server.ts';
import { endIdleTrips } from '../runs/trips/idle-trips.ts';

const server = await startTestServer();
afterAll(server.close);
beforeEach(() => server.clock.set(MONDAY_AFTERNOON));
const academy = await addAcademy(server);

const entry = (deed: Deed, ageMs = 0): Entry => ({ localId: randomUUID(), ageMs, deed });

function tap({ route, students }: TestVan, type: NoticeType, ageMs = 0, tapped = students): Entry {
  const children = tapped.map(({ id, name }) => ({ studentId: id, name }));
  return entry({ kind: 'tap', routeId: route.id, type, children }, ageMs);
}

const send = (user: TestUser, ...entries: Entry[]) =>
  user.call(sendBatch, { params: { id: randomUUID() }, body: { entries } });

test('a run that arrives late is told once, in order, and as late', async () => {
  const van = await academy.addVan(['김민준']);
  const entries = [tap(van, 'boarding', 20 * MINUTE), tap(van, 'arrival', 10 * MINUTE)];
  const [first, repeat] = await Promise.all([
    send(van.chaperone, ...entries),
    send(van.chaperone, ...entries),
  ]);

  expect(repeat.outcomes).toEqual(first.outcomes);
  expect(first).toMatchObject({
    boards: [{ students: [{ status: 'alighted' }] }],
    trips: [{ startedBy: entries[0]!.localId, state: 'ended' }],
  });
  expect(await toldOf(server, van.students[0])).toEqual([
    '늦게 전해 드립니다. 차량에 승차했습니다.',
    '늦게 전해 드립니다. 학원에 도착했습니다.',
  ]);
});

test('nobody sees a batch half applied', async () => {
  const van = await academy.addVan(['김민준']);
  const rides = Array.from({ length: 10 }, () => [tap(van, 'boarding'), tap(van, 'arrival')]);
  const sending = send(van.chaperone, ...rides.flat());
  const seen = new Set<string | undefined>();
  while (!seen.has('alighted')) seen.add((await van.statuses())[0]);
  const trips = server.db.selectFrom('trip').select('id').where('routeId', '=', van.route.id);
  expect(await trips.execute()).toHaveLength(10);
  expect(seen).not.toContain('aboard');
  await sending;
});

test('a tap that was corrected before it was sent tells nobody anything', async () => {
  const van = await academy.addVan(['김민준']);
  const mistake = tap(van, 'boarding', MINUTE);
  const correction = entry({
    kind: 'correction',
    routeId: van.route.id,
    studentId: van.students[0]!.id,
    type: 'boarding',
    eventId: mistake.localId,
  });
  await send(van.chaperone, mistake, correction);
  expect(await van.statuses()).toEqual(['waiting']);
  expect(await toldOf(server, van.students[0])).toEqual([]);

  // It follows the correction, though that request's slowness has made it look older.
  await send(van.chaperone, tap(van, 'boarding', 5 * SECOND));
  expect(await van.statuses()).toEqual(['aboard']);
});

test('batches that cross each other’s runs and children do not deadlock', async () => {
  const [one, other] = [await academy.addVan(), await academy.addVan()];
  const routeIds = [one.route.id, other.route.id];
  const a = [await academy.addStudent({ name: '김민준' }, routeIds)];
  const b = [await academy.addStudent({ name: '이서연' }, routeIds)];
  const second = await academy.addStaff({ role: 'admin' });
  for (const type of ['boarding', 'alighting', 'boarding', 'alighting'] as const) {
    const receipts = await Promise.all([
      send(academy.admin, tap(one, type, 0, a), tap(other, type, 0, b)),
      send(second, tap(other, type, 0, a), tap(one, type, 0, b)),
    ]);
    expect(receipts.flatMap(({ notices }) => notices)).toHaveLength(4);
  }
});

test('everyone who boarded is recorded, though the roster has changed since', async () => {
  const van = await academy.addVan(['김민준', '박서준', '이서연']);
  const [, takenOff, deleted] = van.students;
  await server.db.deleteFrom('ride').where('studentId', '=', takenOff!.id).execute();
  await server.db
    .updateTable('student')
    .set({ deletedAt: server.clock.now() })
    .where('id', '=', deleted!.id)
    .execute();

  const { outcomes } = await send(van.chaperone, tap(van, 'boarding', MINUTE));
  expect(outcomes).toMatchObject([{ skipped: [{ studentId: deleted!.id, reason: 'not_listed' }] }]);
  expect((await van.board()).students).toMatchObject([
    { status: 'aboard', exceptions: [] },
    { status: 'aboard', exceptions: [{ carried: true }] },
  ]);
});

test('what is another crew’s is refused as what does not exist, and the rest goes', async () => {
  const [own, other] = [await academy.addVan(['김민준']), await academy.addVan(['이서연'])];
  const [theirs] = await other.tap('boarding', other.students);
  const belts = (tripId: string) => entry({ kind: 'belts_check', routeId: own.route.id, tripId });
  const receipt = await send(
    own.chaperone,
    tap(other, 'alighting'),
    tap(own, 'boarding'),
    belts(theirs!.tripId!),
    belts(randomUUID()),
    tap(own, 'boarding', 0, [{ ...other.students[0]!, name: '모름' }]),
  );

  expect(receipt.outcomes).toMatchObject([
    { refusal: 'not_found' },
    { refusal: null, skipped: [] },
    { refusal: 'not_found' },
    { refusal: 'not_found' },
    { skipped: [{ reason: 'not_listed' }] },
  ]);
  expect(JSON.stringify(receipt)).not.toContain('이서연');
  expect(await other.statuses()).toEqual(['aboard']);
});

test('a belt check keeps its time, though another phone has ended the trip', async () => {
  const van = await academy.addVan(['김민준']);
  const [notice] = await van.tap('boarding', van.students);
  server.clock.advance(10 * MINUTE);
  await van.tap('arrival', van.students, { by: academy.admin });

  const check = { kind: 'belts_check', routeId: van.route.id, tripId: notice!.tripId! } as const;
  await send(van.chaperone, entry(check, 9 * MINUTE));
  const { beltsConfirmedAt, endedAt } = (await van.board()).trip!;
  expect(beltsConfirmedAt).not.toBeNull();
  expect(millisOf(endedAt!) - millisOf(beltsConfirmedAt!)).toBeGreaterThan(8 * MINUTE);
});

test('a trip that seemed idle goes on when its taps arrive', async () => {
  const van = await academy.addVan(['김민준']);
  const { trips } = await send(van.chaperone, entry({ kind: 'departure', routeId: van.route.id }));
  server.clock.advance(40 * MINUTE);
  await endIdleTrips(server.services);
  await send(van.chaperone, tap(van, 'boarding', 30 * MINUTE));
  expect((await van.board()).trip).toMatchObject({ id: trips[0]!.id, state: 'active' });
});

test('an alighting takes the child off for as long as a phone keeps it', async () => {
  const van = await academy.addVan(['김민준']);
  await van.tap('boarding', van.students);
  server.clock.advance(DAY);
  const { outcomes } = await send(
    van.chaperone,
    tap(van, 'alighting', 3 * DAY + SECOND),
    tap(van, 'alighting', 23 * HOUR),
  );
  expect(outcomes).toMatchObject([{ refusal: 'tap_too_old' }, { refusal: null }]);
  expect((await van.board()).van.headCount).toBe(0);
});

test('an abandonment tells of a tap that came singly, to its own crew alone', async () => {
  const van = await academy.addVan(['김민준']);
  const localId = randomUUID();
  await van.tap('boarding', van.students, { localId });
  const input = { params: { id: randomUUID() }, body: { localIds: [localId, randomUUID()] } };
  expect((await van.chaperone.call(abandonBatch, input)).outcomes).toMatchObject([{ localId }]);
  expect((await (await academy.addStaff()).call(abandonBatch, input)).outcomes).toEqual([]);
});

test('a late consent does not overrule a withdrawal made since', async () => {
  const user = await academy.addStaff({ locationConsent: null });
  await user.call(setLocationConsent, { body: { granted: false } });
  await send(user, entry({ kind: 'consent', granted: true }, HOUR));
  expect(await user.call(getMe)).toMatchObject({ locationConsent: false });
});

test('a phone is given tomorrow’s runs, a substitute’s too', async () => {
  const van = await academy.addVan([{ name: '김민준', weekdays: [2] }]);
  const substitute = await academy.addStaff();
  await server.db
    .insertInto('assignment')
    .values({
      academyId: academy.id,
      routeId: van.route.id,
      userId: substitute.id,
      day: '2027-03-09',
    })
    .execute();

  expect(await van.chaperone.call(getBoardsAhead)).toMatchObject({
    today: { boards: [{ students: [{ expectedToday: false }] }] },
    tomorrow: { boards: [{ students: [{ expectedToday: true }] }] },
  });
  expect(await substitute.call(getBoardsAhead)).toMatchObject({
    today: { boards: [] },
    tomorrow: { boards: [{ duty: 'chaperone' }] },
  });
});

test('a child who is known only by a typed name can be seen aboard', async () => {
  const { route, chaperone } = await academy.addVan(['김민준']);
  const { id, name } = await academy.addStudent({ name: '윤가람' }, []);
  const routeId = route.id;
  const carrying = entry({ kind: 'carrying', routeId, child: { name } }, 2 * MINUTE);
  const children = [{ studentId: carrying.localId, name }];
  const boarding = entry({ kind: 'tap', routeId, type: 'boarding', children }, MINUTE);
  const studentIds = [carrying.localId];
  const sighting = entry({ kind: 'sighting', routeId, tripId: boarding.localId, studentIds });
  await send(chaperone, carrying, boarding, sighting);

  const seen = server.db.selectFrom('sighting').where('localId', '=', sighting.localId);
  expect(await seen.select('studentId').execute()).toEqual([{ studentId: id }]);
});
