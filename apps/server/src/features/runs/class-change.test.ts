import { randomUUID } from 'node:crypto';
import { changeClass, listClassOptions } from '@pickup/core/contract/class-changes';
import { createException, deleteException, listExceptions } from '@pickup/core/contract/exceptions';
import { getPlan } from '@pickup/core/contract/plan';
import { updateRoute } from '@pickup/core/contract/routes';
import { createSend } from '@pickup/core/contract/sends';
import { afterAll, expect, test } from 'vitest';
import { addAcademy } from '../../../test/academy.ts';
import { addClasses } from '../../../test/classes.ts';
import { startTestServer } from '../../../test/server.ts';

const server = await startTestServer();
afterAll(server.close);

const [MONDAY, TUESDAY] = ['2027-03-08', '2027-03-09'];

/** A child of the second of three classes, who comes on Monday and not on Tuesday. */
async function pupil() {
  const academy = await addAcademy(server);
  const { admin } = academy;
  const { classes, addVan } = await addClasses(academy);
  const other = await addVan('0호차');
  const { loops, enrol } = await addVan('1호차');
  const { id } = await enrol('김민준', 1);
  const move = (classIndex: number, day = MONDAY) =>
    admin.call(changeClass, { params: { id }, body: { day, classId: classes[classIndex]!.id } });
  async function ridesOn(day = MONDAY) {
    const { runs } = await admin.call(getPlan, { query: { day } });
    return runs.flatMap(({ routeId, riders }) => {
      const { name } = [...loops, ...other.loops].find((loop) => loop.id === routeId)!;
      return riders.map(({ direction, stopName }) => `${name} ${direction} ${stopName}`);
    });
  }
  return { admin, id, loops, other, move, ridesOn };
}

const ridesOfClass = (index: number) => [
  `1호차 ${index + 1}회 to_academy 푸른초`,
  `1호차 ${index + 2}회 from_academy 도서관`,
];

test('whichever class came before, a child rides to and from the last one chosen', async () => {
  const { admin, id, move, ridesOn } = await pupil();
  // Every ordered pair of classes occurs.
  for (const index of [0, 0, 1, 1, 2, 2, 0, 2, 1, 0, 1]) {
    await move(index);
    expect(await ridesOn()).toEqual(ridesOfClass(index));
    const options = await admin.call(listClassOptions, { params: { id }, query: {} });
    expect(options.map(({ current }) => current)).toEqual([0, 1, 2].map((it) => it === index));
    expect(await ridesOn('2027-03-10')).toEqual(ridesOfClass(1));
  }
  expect(await admin.call(listExceptions)).toEqual([]);
});

test('a make-up class on a free day uses the stops of the child’s other days', async () => {
  const { move, ridesOn } = await pupil();
  for (const index of [1, 2]) {
    await move(index, TUESDAY);
    expect(await ridesOn(TUESDAY)).toEqual(ridesOfClass(index));
  }
});

test('another stop that day is kept, on the van that visits it', async () => {
  const { admin, id, loops, other, move, ridesOn } = await pupil();
  await admin.call(updateRoute, { params: { id: other.loops[3]!.id }, body: { stops: ['시장'] } });
  await admin.call(createException, {
    body: {
      kind: 'other_ride',
      studentId: id,
      day: MONDAY,
      routeId: loops[2]!.id,
      stopName: '시장',
    },
  });
  await move(2);
  expect(await ridesOn()).toEqual([ridesOfClass(2)[0], '0호차 4회 from_academy 시장']);
});

test('a child who has been collected already changes only the ride home', async () => {
  const { admin, id, loops, move, ridesOn } = await pupil();
  await admin.call(createSend, {
    body: { localId: randomUUID(), routeId: loops[1]!.id, studentIds: [id], type: 'boarding' },
  });
  await move(2);
  expect(await ridesOn()).toEqual([ridesOfClass(1)[0], ridesOfClass(2)[1]]);
});

test('undoing the new ride home never leaves a child with none', async () => {
  const { admin, move, ridesOn } = await pupil();
  const [, home] = await move(2);
  await admin.call(deleteException, { params: { id: home!.id } });
  expect(await ridesOn()).toEqual(ridesOfClass(1));
});

test('neither ride moves if one cannot, or the child is absent, or the day has passed', async () => {
  const { admin, id, loops, other, move, ridesOn } = await pupil();
  for (const last of [loops[3]!, other.loops[3]!]) {
    await admin.call(updateRoute, { params: { id: last.id }, body: { active: false } });
  }
  await expect(move(2)).rejects.toMatchObject({ code: 'no_rides_for_class' });
  await expect(move(0, '2027-03-05')).rejects.toMatchObject({ code: 'day_passed' });
  expect(await ridesOn()).toEqual(ridesOfClass(1));

  await admin.call(createException, {
    body: { kind: 'absence', studentId: id, fromDay: MONDAY, toDay: MONDAY },
  });
  await expect(move(0)).rejects.toMatchObject({ code: 'absent_that_day' });
});
