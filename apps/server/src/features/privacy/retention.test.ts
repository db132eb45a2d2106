import { deleteStudent } from '@pickup/core/contract/students';
import { DAY, HOUR } from '@pickup/core/seoul-time';
import { expect, test } from 'vitest';
import { addAcademy } from '../../../test/academy.ts';
import { startDriving } from '../../../test/driving.ts';
import { startTestServer } from '../../../test/server.ts';
import { enforceRetention } from './retention.ts';

const EVERYTHING = { path: true, name: true, signIn: true };
const NOTHING = { path: false, name: false, signIn: false };

/** A server that holds a path, a deleted student's name and a sign-in. */
async function serverWithData() {
  const server = await startTestServer();
  const { db, clock, services } = server;
  const academy = await addAcademy(server);
  await startDriving(academy, clock);
  const { id } = await academy.addStudent({ name: '남궁가온' }, []);
  await academy.admin.call(deleteStudent, { params: { id } });

  async function sweepAfter(millis: number) {
    clock.advance(millis);
    await enforceRetention(services);
  }
  async function runFor(millis: number) {
    for (let left = millis; left > 0; left -= 6 * HOUR) await sweepAfter(6 * HOUR);
  }
  async function kept() {
    const points = await db.selectFrom('locationPoint').select('tripId').execute();
    const students = await db.selectFrom('student').select('name').execute();
    const sessions = await db.selectFrom('session').select('id').execute();
    return {
      path: points.length > 0,
      name: students.some(({ name }) => name === '남궁가온'),
      signIn: sessions.length > 0,
    };
  }
  await sweepAfter(0);
  return { ...server, sweepAfter, runFor, kept, [Symbol.asyncDispose]: server.close };
}

test('a clock that is a year ahead destroys nothing, the second time either', async () => {
  await using server = await serverWithData();
  for (let times = 0; times < 2; times++) {
    await server.sweepAfter(365 * DAY);
    await server.runFor(2 * DAY);
    await server.sweepAfter(-365 * DAY);
  }
  await server.runFor(7 * DAY);
  expect(await server.kept()).toEqual(EVERYTHING);
});

test('a server that was off for a year catches up after three days', async () => {
  await using server = await serverWithData();
  await server.sweepAfter(365 * DAY);
  await server.runFor(3 * DAY);
  expect(await server.kept()).toEqual(NOTHING);
});

test('so does one that never runs for more than a day', async () => {
  await using server = await serverWithData();
  await server.sweepAfter(365 * DAY);
  for (let weeks = 0; weeks < 3; weeks++) {
    await server.runFor(DAY);
    await server.sweepAfter(6 * DAY);
  }
  expect(await server.kept()).toEqual(NOTHING);
});

test('a jump gains nothing from the wait that followed a holiday', async () => {
  await using server = await serverWithData();
  await server.sweepAfter(5 * DAY);
  await server.runFor(2 * DAY);
  await server.sweepAfter(365 * DAY);
  await server.runFor(2 * DAY);
  expect(await server.kept()).toEqual(EVERYTHING);
});
