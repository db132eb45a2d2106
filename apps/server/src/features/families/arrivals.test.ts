import { listVans } from '@pickup/core/contract/today';
import { putLinkSettings, revokeLinks } from '@pickup/core/contract/guardian-link';
import { setLinkConsent } from '@pickup/core/contract/students';
import type { VanPosition } from '@pickup/core/contract/link-view';
import type { Direction } from '@pickup/core/contract/roster-entities';
import { uploadPoints } from '@pickup/core/contract/trips';
import { metresBetween } from '@pickup/core/geo';
import { addDays, DAY, millisOf, MINUTE, SECOND, seoulDay } from '@pickup/core/seoul-time';
import { afterAll, expect, test } from 'vitest';
import { placeOf } from '../../../../../packages/core/test/simulated-trip.ts';
import { addAcademy } from '../../../test/academy.ts';
import { addGuardianVan, WAY_HOME } from '../../../test/guardian-van.ts';
import { linkAmong } from '../../../test/link-client.ts';
import { startTestServer } from '../../../test/server.ts';
import { tellApproaches } from './tell-approaches.ts';

const server = await startTestServer();
afterAll(server.close);
const { services, clock } = server;

const nextAfternoon = () => clock.set(`${addDays(seoulDay(clock.now()), 1)}T15:00:00+09:00`);

async function learnedVan(direction: Direction | null) {
  nextAfternoon();
  const academy = await addAcademy(server);
  const van = await addGuardianVan(server, academy, direction);
  const notices = await van.driveThreeDays();
  const allow = (approachMessages: boolean) =>
    academy.admin.call(putLinkSettings, { body: { approachMessages } });

  /** Drives a whole trip, with two servers looking at each of these moments. */
  async function approachesAt(...moments: number[]) {
    const { start, tripId, driveTo } = await van.depart();
    for (const seconds of moments) {
      await driveTo(seconds);
      await Promise.all([tellApproaches(services), tellApproaches(services)]);
    }
    await driveTo(1000);
    nextAfternoon();
    const messages = await server.db
      .selectFrom('message')
      .select(['recipient', 'variables', 'occurredAt'])
      .where('tripId', '=', tripId)
      .where('type', '=', 'approach')
      .execute();
    return messages.map(({ recipient, variables, occurredAt }) => ({
      ...variables,
      recipient,
      seconds: moments.findLast((moment) => start + moment * SECOND <= millisOf(occurredAt)),
    }));
  }
  return { academy, van, allow, approachesAt, oldLink: linkAmong(server, notices, van.guardian) };
}

test.for([{ direction: 'from_academy' }, { direction: null }] as const)(
  'after three trips the link and Today give the same, right time (direction $direction)',
  async ({ direction }) => {
    const { academy, van } = await learnedVan(direction);
    const trip = await van.depart();
    await trip.driveTo(120);
    const link = linkAmong(server, trip.notices, van.guardian);
    const { estimate, stop } = (await link.view()).van as VanPosition;

    const at = estimate.state === 'expected' ? millisOf(estimate.at) : NaN;
    expect(Math.abs(at - trip.start - 735 * SECOND)).toBeLessThan(20 * SECOND);
    expect(metresBetween(stop!, placeOf(WAY_HOME[2]!))).toBeLessThan(80);

    const onToday = async () => {
      const estimates = (await academy.admin.call(listVans)).flatMap((it) => it.estimates);
      return estimates.find(({ studentId }) => studentId === van.child.id)?.estimate;
    };
    expect(await onToday()).toEqual(estimate);

    clock.advance(2 * MINUTE);
    expect((await link.view()).van).toMatchObject({ estimate: { state: 'stale' } });
    expect(await onToday()).toEqual({ state: 'stale' });
    await van.tap('alighting', [van.child]);
    expect(await onToday()).toBeUndefined();
  },
);

test('what was learned goes with the paths, even during a trip', async () => {
  const { academy, van } = await learnedVan('from_academy');
  const trip = await van.depart();
  await trip.driveTo(120);
  const link = linkAmong(server, trip.notices, van.guardian);
  expect((await link.view()).van).toMatchObject({ estimate: { state: 'expected' } });

  await server.db
    .deleteFrom('locationPoint')
    .where('academyId', '=', academy.id)
    .where('tripId', '<>', trip.tripId)
    .execute();
  expect((await link.view()).van).toMatchObject({ estimate: { state: 'learning' }, stop: null });
});

test('a van that drives on with the child aboard is said to have passed, for as long as it does', async () => {
  const { van } = await learnedVan('from_academy');
  const trip = await van.depart('푸른아파트 정문');
  const link = linkAmong(server, trip.notices, van.guardian);
  const states = [];
  for (const seconds of [720, 900, 1000]) {
    await trip.driveTo(seconds);
    states.push(((await link.view()).van as VanPosition).estimate.state);
  }
  expect(states).toEqual(['expected', 'passed', 'passed']);

  // Past the end of every trip that it has learned from, on its way to the garage.
  for (const east of [900, 1200, 1500, 1800]) {
    clock.advance(30 * SECOND);
    const sentAt = clock.now().toISOString();
    const points = [{ ...placeOf({ east, north: 1460 }), recordedAt: sentAt }];
    await van.chaperone.call(uploadPoints, {
      params: { id: trip.tripId },
      body: { sentAt, points },
    });
  }
  expect((await link.view()).van).toMatchObject({ estimate: { state: 'passed' } });
});

test('a drop-off is announced once per ride, five minutes ahead and not when the van passes by', async () => {
  const { academy, van, allow, approachesAt, oldLink } = await learnedVan('from_academy');
  const wish = { leg: 'drop_off', wanted: true };
  expect((await oldLink.view()).approach).toEqual([]);
  await expect(oldLink.ask('approach', wish)).rejects.toMatchObject({
    code: 'approach_not_offered',
  });
  await allow(true);
  expect((await oldLink.ask('approach', wish)).approach).toEqual([wish]);

  expect(await approachesAt(90, 120, 390, 420, 450, 600)).toMatchObject([
    { seconds: 420, minutes: '5', stop: '푸른아파트 정문', recipient: van.guardian.phone },
  ]);

  await oldLink.ask('approach', { ...wish, wanted: false });
  expect(await approachesAt(420)).toEqual([]);
  await oldLink.ask('approach', wish);
  await allow(false);
  expect(await approachesAt(420)).toEqual([]);

  await allow(true);
  clock.advance(7 * DAY);
  expect(await approachesAt(600)).toMatchObject([{ minutes: '2' }]);
  await academy.admin.call(revokeLinks, { params: van.child });
  expect(await approachesAt(420)).toMatchObject([{ minutes: '5' }]);
});

test('the academy’s default holds for whoever has neither chosen nor withdrawn consent', async () => {
  const { academy, van, approachesAt, oldLink } = await learnedVan('from_academy');
  const [chooser, other] = van.child.guardians.map(({ phone }) => phone);
  const told = async () => (await approachesAt(420)).map(({ recipient }) => recipient).sort();
  const body = { approachMessages: true, approachByDefault: true };
  await academy.admin.call(putLinkSettings, { body });
  expect(await told()).toEqual([chooser, other]);

  await oldLink.ask('approach', { leg: 'drop_off', wanted: false });
  expect(await told()).toEqual([other]);

  await oldLink.ask('approach', { leg: 'drop_off', wanted: true });
  const withdrawal = { guardianIds: [van.guardian.id], granted: false };
  await academy.admin.call(setLinkConsent, { body: withdrawal });
  expect(await told()).toEqual([other]);
});

test('a pick-up is announced too, unless the child is absent', async () => {
  const { allow, approachesAt, oldLink } = await learnedVan('to_academy');
  await allow(true);
  await oldLink.ask('approach', { leg: 'pick_up', wanted: true });
  expect(await approachesAt(30, 60, 720)).toMatchObject([{ seconds: 60, minutes: '2' }]);

  await oldLink.ask('absence', { days: [seoulDay(clock.now())], absent: true });
  expect(await approachesAt(30, 60)).toEqual([]);
});
