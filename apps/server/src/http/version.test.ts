import {
  addClosure,
  createVehicle,
  getAcademy,
  updateAcademy,
  updateVehicle,
} from '@pickup/core/contract/academy';
import { getMe, setLocationConsent, updateProfile } from '@pickup/core/contract/accounts';
import { getAlertTimes, setAlertTimes } from '@pickup/core/contract/alerts';
import { createRoute, listRoutes, updateRoute } from '@pickup/core/contract/routes';
import { listStudents, updateStudent } from '@pickup/core/contract/students';
import { afterAll, beforeAll, expect, test } from 'vitest';
import { addAcademy } from '../../test/academy.ts';
import { startTestServer, type TestServer } from '../../test/server.ts';

let server: TestServer;
beforeAll(async () => void (server = await startTestServer()));
afterAll(() => server.close());

interface Named {
  name: string;
  version: string;
}
interface Form {
  read: () => Promise<Named>;
  save: (change: { name: string; version?: string }) => Promise<Named>;
}
type Academy = Awaited<ReturnType<typeof addAcademy>>;

const FORMS: Record<string, (academy: Academy) => Form | Promise<Form>> = {
  async student({ admin, addStudent }) {
    const { id, guardians } = await addStudent({ name: '김민준' }, []);
    return {
      read: async () => (await admin.call(listStudents))[0]!,
      save: (change) =>
        admin.call(updateStudent, { params: { id }, body: { ...change, guardians } }),
    };
  },
  async route({ admin }) {
    const params = await admin.call(createRoute, { body: { name: '등원' } });
    return {
      read: async () => (await admin.call(listRoutes))[0]!,
      save: (body) => admin.call(updateRoute, { params, body }),
    };
  },
  async vehicle({ admin }) {
    const params = await admin.call(createVehicle, { body: { name: '1호차' } });
    return {
      read: async () => (await admin.call(getAcademy)).vehicles[0]!,
      save: (body) => admin.call(updateVehicle, { params, body }),
    };
  },
  academy: ({ admin }) => ({
    read: () => admin.call(getAcademy),
    save: (body) => admin.call(updateAcademy, { body }),
  }),
  async 'alert times'({ admin }) {
    const times = await admin.call(getAlertTimes);
    // Each name stands for a number of minutes.
    const names = ' 가나다라마바';
    const named = ({ noTap, version }: typeof times) => ({ name: names[noTap]!, version });
    return {
      read: () => admin.call(getAlertTimes).then(named),
      save: ({ name, version }) =>
        admin
          .call(setAlertTimes, { body: { ...times, noTap: names.indexOf(name), version } })
          .then(named),
    };
  },
  profile: ({ admin }) => ({
    read: () => admin.call(getMe),
    save: (change) => admin.call(updateProfile, { body: { ...change, phone: '010-0000-1001' } }),
  }),
};

test.each(Object.entries(FORMS))(
  '%s: of saves based on one version, one is kept',
  async (_, open) => {
    const { read, save } = await open(await addAcademy(server));
    const { version } = await read();
    const saves = await Promise.allSettled(
      ['가', '나', '다', '라'].map((name) => save({ name, version })),
    );

    const kept = saves.flatMap((result) => (result.status === 'fulfilled' ? result.value : []));
    const refused = saves.flatMap((result) =>
      result.status === 'rejected' ? result.reason.code : [],
    );
    expect(refused).toEqual(['stale_form', 'stale_form', 'stale_form']);
    expect([await read()]).toEqual(kept);

    expect(await save({ name: '마', version: kept[0]!.version })).toMatchObject({ name: '마' });
    expect(await save({ name: '바' })).toMatchObject({ name: '바' });
  },
);

test('a version follows every writer of its content, and nothing else', async () => {
  const { admin, addVan, addStudent } = await addAcademy(server);
  const { route } = await addVan([]);
  const versions = async () => ({
    route: (await admin.call(listRoutes))[0]!.version,
    academy: (await admin.call(getAcademy)).version,
    profile: (await admin.call(getMe)).version,
  });
  const before = await versions();

  const student = await addStudent({ name: '김민준' }, []);
  const rides = [{ routeId: route.id, stopName: '새 정류장' }];
  await admin.call(updateStudent, { params: student, body: { ...student, rides } });
  await admin.call(addClosure, { body: { fromDay: '2027-03-10', toDay: '2027-03-10' } });
  await admin.call(setLocationConsent, { body: { granted: false } });

  const after = await versions();
  expect(after.route).not.toBe(before.route);
  expect(after).toEqual({ ...before, route: after.route });
});
