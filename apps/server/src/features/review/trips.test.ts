import { randomUUID } from 'node:crypto';
import { createVehicle } from '@pickup/core/contract/academy';
import { createSighting } from '@pickup/core/contract/alerts';
import { confirmBelts } from '@pickup/core/contract/safety';
import { changeVan, getTrip, startTrip } from '@pickup/core/contract/trips';
import { MINUTE } from '@pickup/core/seoul-time';
import { afterAll, expect, test } from 'vitest';
import { addAcademy } from '../../../test/academy.ts';
import { startWatchedServer } from '../../../test/watched-server.ts';

const server = await startWatchedServer();
afterAll(server.close);

test('a trip tells who did each thing, with its alerts and its change of van', async () => {
  const academy = await addAcademy(server);
  const { admin } = academy;
  const deputy = await academy.addStaff({ name: '오수진', role: 'admin' });
  const first = await admin.call(createVehicle, { body: { name: '1호차', plate: '12가3456' } });
  const spare = await admin.call(createVehicle, { body: { name: '2호차' } });
  const van = await academy.addVan(['김민준', '이서연'], {
    direction: 'from_academy',
    vehicleId: first.id,
  });

  const params = await deputy.call(startTrip, {
    body: { localId: randomUUID(), routeId: van.route.id },
  });
  await admin.call(startTrip, { body: { localId: randomUUID(), routeId: van.route.id } });
  await van.tap('boarding', van.students);
  await admin.call(confirmBelts, { params });
  await van.tap('alighting', [van.students[0]], { by: deputy, receivedBy: '할머니' });
  await server.sweepAfter(21 * MINUTE);
  await van.chaperone.call(createSighting, { params, body: { localId: randomUUID() } });
  await server.sweepAfter(MINUTE);
  const onward = await admin.call(changeVan, {
    params,
    body: { localId: randomUUID(), vehicleId: spare.id },
  });

  const studentNames = ['이서연'];
  const vanChanges = [
    { fromVehicleName: '1호차', toVehicleName: '2호차', byName: '한원장', studentNames },
  ];
  expect(await admin.call(getTrip, { params })).toMatchObject({
    plate: '12가3456',
    departedByName: '오수진',
    beltsConfirmedByName: '한원장',
    events: [
      { place: 'academy', createdByName: '정미경' },
      { place: 'academy', createdByName: '정미경' },
      { place: 'stop', createdByName: '오수진', receivedBy: '할머니' },
    ],
    alerts: [{ kind: 'aboard_too_long', studentNames, clearedAt: expect.any(String) }],
    sightings: [{ byName: '정미경', studentNames }],
    vanChanges,
  });
  expect(await admin.call(getTrip, { params: onward })).toMatchObject({ alerts: [], vanChanges });
});
