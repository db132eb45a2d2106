import { listRouteStudents } from '@pickup/core/contract/board';
import { createException, deleteException, listExceptions } from '@pickup/core/contract/exceptions';
import { afterAll, beforeAll, expect, test } from 'vitest';
import { addAcademy } from '../../../test/academy.ts';
import { startTestServer, type TestServer } from '../../../test/server.ts';

let server: TestServer;
beforeAll(async () => void (server = await startTestServer()));
afterAll(() => server.close());

const TODAY = '2027-03-08';

/** 김민준 comes on the first van and leaves on the second; the third is not his. */
async function threeVans() {
  const { admin, addVan, addStudent } = await addAcademy(server);
  const vans = [await addVan(), await addVan(), await addVan()] as const;
  const { id: studentId } = await addStudent({ name: '김민준', stopName: '푸른초' }, [
    vans[0].route.id,
    vans[1].route.id,
  ]);
  /** The stop at which each van expects him. */
  const expectedAt = () =>
    Promise.all(
      vans.map(async ({ route }) => {
        const [child] = await admin.call(listRouteStudents, { params: { id: route.id } });
        return child?.expectedToday ? child.stopName : null;
      }),
    );
  return { admin, vans, studentId, expectedAt };
}

test('an absence covers its days on every route, until it is undone', async () => {
  const { admin, studentId, expectedAt } = await threeVans();
  const absent = (fromDay: string, toDay: string) =>
    admin.call(createException, { body: { kind: 'absence', studentId, fromDay, toDay } });

  await expect(absent('2027-03-01', '2027-03-07')).rejects.toMatchObject({ code: 'day_passed' });
  await expect(absent('2027-03-10', TODAY)).rejects.toMatchObject({ code: 'bad_input' });
  await absent('2027-03-09', '2027-03-12');
  expect(await expectedAt()).toEqual(['푸른초', '푸른초', null]);
  const { id } = await absent(TODAY, '2027-03-09');
  expect(await expectedAt()).toEqual([null, null, null]);
  await admin.call(deleteException, { params: { id } });
  expect(await expectedAt()).toEqual(['푸른초', '푸른초', null]);
});

test('a no-show is for one route, is recorded once, and cannot be said of a child aboard', async () => {
  const { admin, vans, studentId, expectedAt } = await threeVans();
  const noShow = ({ chaperone, route }: (typeof vans)[0]) =>
    chaperone.call(createException, { body: { kind: 'no_show', studentId, routeId: route.id } });

  await Promise.all([noShow(vans[0]), noShow(vans[0])]);
  expect(await admin.call(listExceptions)).toMatchObject([{ kind: 'no_show', fromDay: TODAY }]);
  expect(await expectedAt()).toEqual([null, '푸른초', null]);
  await vans[1].tap('boarding', [{ id: studentId }]);
  await expect(noShow(vans[1])).rejects.toMatchObject({ code: 'already_aboard' });
});

test('another van or stop for a day replaces the one ride, and the last word counts', async () => {
  const { admin, vans, studentId, expectedAt } = await threeVans();
  const ride = {
    kind: 'other_ride',
    studentId,
    day: TODAY,
    insteadOfRouteId: vans[1].route.id,
  } as const;

  await admin.call(createException, {
    body: { ...ride, routeId: vans[2].route.id, stopName: '할머니 댁' },
  });
  expect(await expectedAt()).toEqual(['푸른초', null, '할머니 댁']);
  await admin.call(createException, {
    body: { ...ride, routeId: vans[1].route.id, stopName: '도서관' },
  });
  expect(await expectedAt()).toEqual(['푸른초', '도서관', null]);
});

test('a chaperone changes nothing beyond their own routes', async () => {
  const { admin, vans, studentId, expectedAt } = await threeVans();
  const [own, , stranger] = vans;
  const days = { studentId, fromDay: TODAY, toDay: TODAY };
  const body = {
    kind: 'other_ride',
    studentId,
    day: TODAY,
    routeId: stranger.route.id,
    stopName: '',
  } as const;
  const { id } = await admin.call(createException, {
    body: { kind: 'note', note: '우산', ...days },
  });

  const attempts = await Promise.allSettled([
    own.chaperone.call(createException, { body: { kind: 'absence', ...days } }),
    own.chaperone.call(createException, { body }),
    stranger.chaperone.call(createException, { body }),
    own.chaperone.call(deleteException, { params: { id } }),
  ]);
  expect(attempts).toMatchObject(
    ['admin_only', 'not_found', 'not_found', 'not_found'].map((code) => ({ reason: { code } })),
  );
  expect(await admin.call(listExceptions)).toMatchObject([{ id }]);
  expect(await expectedAt()).toEqual(['푸른초', '푸른초', null]);
});
