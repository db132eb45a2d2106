import { updateRoute } from '@pickup/core/contract/routes';
import { createStop, listStops, updateStop } from '@pickup/core/contract/stops';
import { afterAll, expect, test } from 'vitest';
import { rowsOf } from '../../../test/busy-academy.ts';
import { addPlannedAcademy, NEXT_TERM, TODAY } from '../../../test/planning.ts';
import { startTestServer } from '../../../test/server.ts';
import { pinnedPositions } from './stop-pins.ts';

const server = await startTestServer();
afterAll(server.close);
const pin = { lat: 37.51234, lng: 127.04321 };

test('a pin is stored sealed, and stays when a route that has been copied renames its stop', async () => {
  const { id, call, copy, brings, takesHome, planOn } = await addPlannedAcademy(server);
  const stopIds = [brings, takesHome].map(({ visits }) => visits[0]!.stopId);
  await call(updateStop, { params: { id: stopIds[0]! }, body: { pin } });
  await copy(NEXT_TERM);
  const renamedStops = [{ from: '푸른초', to: '푸른초 정문' }];
  const { visits } = await call(updateRoute, { params: brings, body: { renamedStops } });

  const { database, keyring } = server.services;
  const pins = await database.withAcademy(id, (db) => pinnedPositions(db, keyring, stopIds));
  expect([...pins]).toEqual([[visits[0]!.stopId, pin]]);
  expect(await planOn(NEXT_TERM.fromDay)).toContain('민준 푸른초 정문 14:10');
  expect(JSON.stringify(await rowsOf(server, id))).not.toMatch(/37\.51234|127\.04321/);
});

test('a stop is renamed on every route, and its namesake is not', async () => {
  const { call, brings, takesHome, routesOn } = await addPlannedAcademy(server);
  const school = { id: brings.visits[0]!.stopId };
  const namesake = await call(createStop, { body: { name: '푸른초', pin } });
  const visits = [school, namesake].map(({ id }) => ({ stopId: id, stopName: '푸른초' }));
  await call(updateRoute, { params: takesHome, body: { visits } });

  await call(updateStop, { params: school, body: { name: '새빛초' } });
  expect(await routesOn(TODAY)).toMatchObject([
    { stops: ['새빛초'] },
    { stops: ['새빛초', '푸른초', '공원'] },
  ]);
  expect(await call(updateStop, { params: namesake, body: { name: '후문' } })).toMatchObject({
    pin,
  });
  await call(updateStop, { params: namesake, body: { pin: null } });
  expect((await call(listStops)).map((stop) => stop.pin)).toEqual([null, null, null]);
});
