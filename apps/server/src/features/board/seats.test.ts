import { createException } from '@pickup/core/contract/exceptions';
import { deleteStudent } from '@pickup/core/contract/students';
import { afterAll, expect, test } from 'vitest';
import { addAcademy } from '../../../test/academy.ts';
import { startTestServer } from '../../../test/server.ts';
import { loadRiders } from './riders.ts';
import { loadSeats, type Seat } from './seats.ts';

const server = await startTestServer();
afterAll(server.close);

const academy = await addAcademy(server);
const van = await academy.addVan([
  '탑승',
  '하차',
  '도보',
  '결석',
  '전학',
  { name: '화요일', weekdays: [2] },
]);
const other = await academy.addVan(['방문', '퇴원']);
const [aboard, alighted, walked, absent, moved] = van.students;
const { call } = academy.admin;
const MONDAY = '2027-03-08';

await van.tap('boarding', [aboard, alighted, moved]);
await van.tap('alighting', [alighted]);
await van.tap('walking_departure', [walked]);
await server.db.deleteFrom('ride').where('studentId', '=', moved!.id).execute();
await call(createException, {
  body: { kind: 'absence', studentId: absent!.id, fromDay: MONDAY, toDay: MONDAY },
});
for (const { id: studentId } of other.students) {
  const visit = { studentId, day: MONDAY, routeId: van.route.id, stopName: '도서관' };
  await call(createException, { body: { kind: 'other_ride', ...visit } });
}
await call(deleteStudent, { params: { id: other.students[1]!.id } });

const gistOf = ({ id, status, expectedToday, stopName, rides, exceptions }: Seat) => ({
  ...{ id, status, expectedToday, stopName },
  weekdays: rides.map((ride) => ride.weekdays),
  exceptions: exceptions.map((exception) => exception.id),
});

test.each([
  [
    MONDAY,
    {
      결석: 'waiting',
      도보: 'walked',
      방문: 'waiting',
      전학: 'aboard',
      탑승: 'aboard',
      하차: 'alighted',
      화요일: 'waiting',
    },
  ],
  [
    '2027-03-09',
    {
      결석: 'waiting',
      도보: 'waiting',
      전학: 'aboard',
      탑승: 'aboard',
      하차: 'waiting',
      화요일: 'waiting',
    },
  ],
])('the board and the overview agree on %s', async (day, statuses) => {
  const [riders, seats] = await server.services.database.withAcademy(academy.id, (db) =>
    Promise.all([loadRiders(db, [van.route.id], day), loadSeats(db, [van.route.id], day)]),
  );
  expect(Object.fromEntries(riders.map(({ name, status }) => [name, status]))).toEqual(statuses);
  expect(new Set(seats.map(gistOf))).toEqual(new Set(riders.map(gistOf)));
});
