import { transferRides } from '@pickup/core/contract/student-batches';
import { listStudents } from '@pickup/core/contract/students';
import { afterAll, expect, test } from 'vitest';
import { addAcademy } from '../../../test/academy.ts';
import { addClasses } from '../../../test/classes.ts';
import { startTestServer } from '../../../test/server.ts';

const server = await startTestServer();
afterAll(server.close);

test('rides move to another route with their stops and weekdays, but never onto one twice', async () => {
  const academy = await addAcademy(server);
  const { call } = academy.admin;
  const { addVan } = await addClasses(academy, 1);
  const [own, other] = [await addVan('1호차'), await addVan('2호차')];
  const [moving, staying] = [await own.enrol('김민준', 0), await own.enrol('문서하', 0)];
  const transferTo = (toRouteId: string) =>
    call(transferRides, {
      params: { id: own.loops[0]!.id },
      body: { studentIds: [moving.id], toRouteId },
    });

  await expect(transferTo(own.loops[1]!.id)).rejects.toMatchObject({ code: 'already_on_route' });
  const { id: routeId, visits } = other.loops[0]!;
  await transferTo(routeId);
  expect((await call(listStudents)).map(({ rides }) => rides)).toEqual([
    [{ ...moving.rides[0], routeId, visitId: visits[1]!.id }, moving.rides[1]],
    staying.rides,
  ]);
});
