import { createVehicle } from '@pickup/core/contract/academy';
import {
  coverDay,
  createRoute,
  listOwnSubstitutions,
  listRoutes,
  uncoverDay,
} from '@pickup/core/contract/routes';
import { listStudents } from '@pickup/core/contract/students';
import { afterAll, expect, test } from 'vitest';
import { addPlannedAcademy, FRIDAY, TODAY } from '../../../test/planning.ts';
import { startTestServer } from '../../../test/server.ts';

const server = await startTestServer();
afterAll(server.close);

test('covering a day gives the chaperone’s own routes and those of her van, and no other', async () => {
  const { call, chaperone, addStaff } = await addPlannedAcademy(server);
  const van = await call(createVehicle, { body: { name: '2호차', chaperoneIds: [chaperone.id] } });
  const weekdayTimes = [{ weekday: 5, departureTime: '18:30' }];
  await call(createRoute, {
    body: { name: '저녁', vehicleId: van.id, departureTime: '19:00', weekdayTimes },
  });
  await call(createRoute, { body: { name: '남의 노선' } });
  const substitute = await addStaff();
  const userId = substitute.id;

  await call(coverDay, { body: { absentId: chaperone.id, userId, day: FRIDAY } });
  expect(await substitute.call(listOwnSubstitutions)).toMatchObject(
    ['14:00', '16:00', '18:30'].map((departureTime) => ({ day: FRIDAY, departureTime })),
  );
  expect(await substitute.call(listStudents, { query: { day: FRIDAY } })).toEqual([]);

  await call(coverDay, { body: { absentId: chaperone.id, userId, day: TODAY } });
  expect(await substitute.call(listRoutes)).toEqual(await chaperone.call(listRoutes));

  await call(uncoverDay, { params: { userId, day: TODAY } });
  expect(await substitute.call(listRoutes)).toEqual([]);
  await expect(
    call(coverDay, { body: { absentId: userId, userId: chaperone.id, day: TODAY } }),
  ).rejects.toMatchObject({ code: 'nothing_to_cover' });
});
