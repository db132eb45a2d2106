import {
  addClosure,
  createVehicle,
  deleteVehicle,
  getAcademy,
  getSetup,
  listHolidays,
  removeClosure,
  updateAcademy,
  updateVehicle,
} from '@pickup/core/contract/academy';
import { listRuns } from '@pickup/core/contract/board';
import { createRoute, listRoutes } from '@pickup/core/contract/routes';
import { afterAll, beforeAll, expect, test } from 'vitest';
import { addAcademy } from '../../../test/academy.ts';
import { startTestServer, type TestServer } from '../../../test/server.ts';

let server: TestServer;
beforeAll(async () => void (server = await startTestServer()));
afterAll(() => server.close());

test('a name and phone change for the caller’s academy alone', async () => {
  const [{ admin }, other] = await Promise.all([addAcademy(server), addAcademy(server)]);
  const body = { name: '새빛수학', phone: '02-000-1234' };
  expect(await admin.call(updateAcademy, { body })).toMatchObject(body);
  expect(await other.admin.call(getAcademy)).toMatchObject({ name: '한빛영어', phone: '' });
  await expect(admin.call(updateAcademy, { body: { phone: '원장실' } })).rejects.toMatchObject({
    code: 'bad_input',
  });
});

test('nobody is expected on a closure day', async () => {
  const { admin, addVan } = await addAcademy(server);
  await addVan(['김민준']);
  await admin.call(addClosure, { body: { fromDay: '2027-03-08', toDay: '2027-03-10' } });
  expect(await admin.call(listRuns)).toMatchObject({ closed: true, runs: [{ expected: 0 }] });

  await admin.call(removeClosure, { query: { fromDay: '2027-03-08', toDay: '2027-03-09' } });
  expect(await admin.call(listRuns)).toMatchObject({ closed: false, runs: [{ expected: 1 }] });
  expect(await admin.call(getAcademy)).toMatchObject({ closureDays: ['2027-03-10'] });
});

test('the coming public holidays are offered, with the days that stand in for a weekend’s', async () => {
  const { admin } = await addAcademy(server);
  const holidays = (await admin.call(listHolidays)).filter(({ day }) => day < '2028');
  expect(holidays[0]).toEqual({ day: '2027-05-01', name: '노동절' });
  const standIns = holidays.filter(({ name }) => name.startsWith('대체공휴일'));
  expect(standIns.map(({ day }) => day.slice(5)).join(' ')).toBe(
    '05-03 07-19 08-16 10-04 10-11 12-27',
  );
});

test('a deleted vehicle leaves its routes without one', async () => {
  const { admin } = await addAcademy(server);
  const { id } = await admin.call(createVehicle, { body: { name: '1호차' } });
  const body = { name: '1호차', plate: '70가 0001', driverName: '김기사' };
  await admin.call(updateVehicle, { params: { id }, body });
  await admin.call(createRoute, { body: { name: '등원', vehicleId: id } });
  expect(await admin.call(getAcademy)).toMatchObject({ vehicles: [body] });

  await admin.call(deleteVehicle, { params: { id } });
  expect(await admin.call(getAcademy)).toMatchObject({ vehicles: [] });
  expect(await admin.call(listRoutes)).toMatchObject([{ vehicleId: null }]);
});

test('setting up ends when every route has a chaperone, or a van has run', async () => {
  const { admin, addVan } = await addAcademy(server);
  expect(await admin.call(getSetup)).toEqual({
    roster: false,
    academy: false,
    staff: false,
    routes: false,
  });
  const { students, tap } = await addVan(['김민준']);
  expect(await admin.call(getSetup)).toEqual({
    roster: true,
    academy: false,
    staff: true,
    routes: true,
  });

  await admin.call(createRoute, { body: { name: '2호차' } });
  expect(await admin.call(getSetup)).toMatchObject({ routes: false });
  await tap('boarding', students);
  expect(await admin.call(getSetup)).toMatchObject({ routes: true });
});
