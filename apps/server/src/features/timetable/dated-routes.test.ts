import { getBoard } from '@pickup/core/contract/board';
import { deleteRoute, updateRoute } from '@pickup/core/contract/routes';
import { createClass, listTimetables, updateClass } from '@pickup/core/contract/timetables';
import { addDays, seoulMoment } from '@pickup/core/seoul-time';
import { afterAll, beforeEach, expect, test } from 'vitest';
import {
  addPlannedAcademy,
  AFTER_VACATION,
  FRIDAY,
  NEXT_MONDAY,
  NEXT_TERM,
  TODAY,
  VACATION,
} from '../../../test/planning.ts';
import { startTestServer } from '../../../test/server.ts';

const server = await startTestServer();
afterAll(server.close);
const turnTo = (day: string) => server.clock.set(seoulMoment(day, '09:00'));
beforeEach(() => turnTo(TODAY));

const fromDay = NEXT_MONDAY;

test('two edits from next Monday, each sent as a whole form, both hold then and not before', async () => {
  const { call, addStaff, chaperone, brings, routesOn, planOn } = await addPlannedAcademy(server);
  const successor = await addStaff();
  const visits = [{ ...brings.visits[0]!, plannedTime: '14:40' }];
  const forms = [{ departureTime: '14:30', visits }, { chaperoneIds: [successor.id] }];
  for (const form of forms) {
    await call(updateRoute, { params: brings, body: { ...brings, ...form, fromDay } });
  }

  expect((await routesOn(FRIDAY))[0]).toEqual(brings);
  expect((await routesOn(fromDay))[0]).toMatchObject({ ...forms[0], ...forms[1] });
  expect(await planOn(fromDay)).toEqual(['민준 푸른초 14:40', '민준 공원 16:10']);
  expect(await call(listTimetables)).toHaveLength(2);

  const restopped = { visits: [...brings.visits, { stopName: '역' }], fromDay };
  await expect(call(updateRoute, { params: brings, body: restopped })).rejects.toMatchObject({
    code: 'differs_on_that_day',
  });

  turnTo(addDays(fromDay, 1));
  await expect(chaperone.call(getBoard, { params: brings })).rejects.toMatchObject({
    code: 'not_found',
  });
});

test('an edit reaches a copy, at the copy’s own times, and leaves what was planned there', async () => {
  const { call, copy, brings, routesOn, missed } = await addPlannedAcademy(server);
  await copy(VACATION);
  const inVacation = async () => (await routesOn(VACATION.fromDay))[0]!;
  await call(updateRoute, { params: await inVacation(), body: { departureTime: '10:00' } });
  expect((await routesOn(AFTER_VACATION))[0]).toEqual(brings);

  const body = {
    name: '1부',
    visits: [{ stopName: '역', plannedTime: '14:05' }, ...brings.visits],
  };
  const { visits } = await call(updateRoute, { params: brings, body });
  expect(await inVacation()).toMatchObject({
    name: '1부',
    visits: [
      { ...visits[0], plannedTime: '10:05' },
      { ...visits[1], plannedTime: '10:10' },
    ],
  });
  expect(await missed()).toEqual([]);

  await call(updateRoute, { params: brings, body: { departureTime: '14:20' } });
  expect(await inVacation()).toMatchObject({ departureTime: '10:00' });
  expect(await missed()).toEqual([`1부 ${VACATION.fromDay}`]);
});

test('a deleted route goes from the next term too, unless other children ride it there', async () => {
  const { call, copy, enrol, brings, takesHome, routesOn, missed } =
    await addPlannedAcademy(server);
  await copy(NEXT_TERM);
  await enrol('서연', [{ routeId: takesHome.id, stopName: '공원' }], NEXT_TERM.fromDay);
  await call(deleteRoute, { params: brings, query: { fromDay } });
  await call(deleteRoute, { params: takesHome });

  expect(await routesOn(FRIDAY)).toMatchObject([{ name: '등원' }]);
  expect(await routesOn(fromDay)).toEqual([]);
  expect(await routesOn(NEXT_TERM.fromDay)).toMatchObject([{ name: '하원' }]);
  expect(await missed()).toEqual([`하원 ${NEXT_TERM.fromDay}`]);
});

test('a class, its times and its route follow into the next term', async () => {
  const { call, copy, timetableId, brings, routesOn } = await addPlannedAcademy(server);
  await copy(NEXT_TERM);
  const body = { name: '1부', startTime: '14:30', endTime: '15:30' };
  const lesson = await call(createClass, { params: { id: timetableId }, body });
  await call(updateClass, { params: lesson, body: { ...body, endTime: '15:50' } });
  await call(updateRoute, { params: brings, body: { bringsClassId: lesson.id, fromDay } });

  const { classes } = (await call(listTimetables)).at(-1)!;
  expect(classes).toMatchObject([{ name: '1부', endTime: '15:50' }]);
  expect((await routesOn(NEXT_TERM.fromDay))[0]).toMatchObject({ bringsClassId: classes[0]!.id });
});
