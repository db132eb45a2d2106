import { getBoard } from '@pickup/core/contract/board';
import { listRoutes } from '@pickup/core/contract/routes';
import {
  createStudent,
  deleteStudent,
  getStudent,
  listDeletedStudents,
  listStudents,
  setLinkConsent,
  updateStudent,
} from '@pickup/core/contract/students';
import { afterAll, beforeAll, expect, test } from 'vitest';
import { addAcademy } from '../../../test/academy.ts';
import { startTestServer, type TestServer } from '../../../test/server.ts';

let server: TestServer;
beforeAll(async () => void (server = await startTestServer()));
afterAll(() => server.close());

const MOTHER = { name: '박지영', phone: '010-0000-1001' };
const FATHER = { name: '김태호', phone: '01000001002' };

test('a student is stored tidily, and their stop joins the route', async () => {
  const { admin, addVan } = await addAcademy(server);
  const { route } = await addVan([], { stops: ['중앙공원'] });
  const body = {
    name: ' 김민준 '.normalize('NFD'),
    guardians: [MOTHER],
    rides: [{ routeId: route.id, stopName: '푸른초' }],
  };
  expect(await admin.call(createStudent, { body })).toMatchObject({
    name: '김민준',
    nameInitials: 'ㄱㅁㅈ',
    guardians: [{ phone: '+821000001001', mutedTypes: [], linkConsent: false }],
    rides: [{ weekdays: [1, 2, 3, 4, 5, 6, 7] }],
  });
  expect(await admin.call(listRoutes)).toMatchObject([{ stops: ['중앙공원', '푸른초'] }]);

  for (const clash of [
    { guardians: [MOTHER, { ...MOTHER, phone: '01000001001' }] },
    { rides: [...body.rides, { routeId: route.id, stopName: '집', weekdays: [1] }] },
  ]) {
    await expect(admin.call(createStudent, { body: { ...body, ...clash } })).rejects.toMatchObject({
      code: 'bad_input',
    });
  }
});

test('a guardian keeps their identity and consent through a save, and another number is another guardian', async () => {
  const { admin } = await addAcademy(server);
  const guardians = [
    { ...MOTHER, linkConsent: true, mutedTypes: ['arrival' as const] },
    { ...FATHER, linkConsent: true },
  ];
  const before = await admin.call(createStudent, { body: { name: '김민준', guardians } });
  const consentTime = () =>
    server.db
      .selectFrom('guardian')
      .select('linkConsentAt')
      .where('id', '=', before.guardians[0]!.id)
      .execute();
  const given = await consentTime();

  server.clock.advance(1000);
  await admin.call(updateStudent, { params: before, body: before });
  const after = await admin.call(updateStudent, {
    params: before,
    body: { name: '김민준', guardians: [{ ...FATHER, phone: '010-0000-1003' }, MOTHER] },
  });
  expect(after.guardians[1]).toEqual(before.guardians[0]);
  expect(after.guardians[0]).toMatchObject({ linkConsent: false });
  expect(after.guardians[0]!.id).not.toBe(before.guardians[1]!.id);
  expect(await consentTime()).toEqual(given);
});

test('consent in bulk is all or nothing, and logged once', async () => {
  const [academy, other] = await Promise.all([addAcademy(server), addAcademy(server)]);
  const { students } = await academy.addVan(['가', '나']);
  const own = students.map(({ guardians }) => guardians[0]!.id);
  const foreign = (await other.addStudent({ name: '다' }, [])).guardians[0]!.id;
  const grant = (guardianIds: string[]) =>
    academy.admin.call(setLinkConsent, { body: { guardianIds, granted: true } });

  await expect(grant([...own, foreign])).rejects.toMatchObject({ code: 'not_found' });
  expect([await grant(own), await grant(own)]).toEqual([{ changed: 2 }, { changed: 0 }]);
  expect(
    await server.db
      .selectFrom('auditEntry')
      .select('detail')
      .where('academyId', '=', academy.id)
      .execute(),
  ).toEqual([{ detail: 'link_granted 2' }]);
});

test('a chaperone sees the students and rides of their own routes alone', async () => {
  const academy = await addAcademy(server);
  const [own, other] = [await academy.addVan(), await academy.addVan(['이서연'])];
  await academy.addStudent({ name: '김민준' }, [own.route.id, other.route.id]);

  expect(await own.chaperone.call(listStudents)).toMatchObject([
    { name: '김민준', rides: [{ routeId: own.route.id }] },
  ]);
  for (const outsider of [own.chaperone, (await addAcademy(server)).admin]) {
    await expect(
      outsider.call(getStudent, { params: { id: other.students[0]!.id } }),
    ).rejects.toMatchObject({ code: 'not_found' });
  }
});

test('a student cannot be deleted while aboard, and their notices outlast them', async () => {
  const { admin, addVan } = await addAcademy(server);
  const { students, tap } = await addVan(['김민준']);
  const params = { id: students[0]!.id };
  await tap('boarding', students);
  await expect(admin.call(deleteStudent, { params })).rejects.toMatchObject({
    code: 'student_aboard',
  });

  await tap('alighting', students);
  await admin.call(deleteStudent, { params });
  expect(await admin.call(listStudents)).toEqual([]);
  expect(await admin.call(listDeletedStudents)).toMatchObject([params]);
  expect(
    await server.db.selectFrom('message').select('id').where('studentId', '=', params.id).execute(),
  ).toHaveLength(2);
});

test('of a boarding and a deletion at the same moment, exactly one succeeds', async () => {
  const { admin, addVan } = await addAcademy(server);
  const { route, students, tap } = await addVan(
    Array.from({ length: 15 }, (_, index) => `학생${index}`),
  );
  let boarded = 0;
  for (const { id } of students) {
    const [boarding, deletion] = await Promise.allSettled([
      tap('boarding', [{ id }]),
      admin.call(deleteStudent, { params: { id } }),
    ]);
    expect(boarding.status).not.toBe(deletion.status);
    if (boarding.status === 'fulfilled') boarded++;
  }
  expect((await admin.call(getBoard, { params: { id: route.id } })).students).toHaveLength(boarded);
});
