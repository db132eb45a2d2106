import { listAlerts, type AlertKind } from '@pickup/core/contract/alerts';
import { uploadPoints } from '@pickup/core/contract/trips';
import type { MessageDispatcher, OutgoingMessage } from '@pickup/core/dispatcher';
import { MINUTE, SECOND } from '@pickup/core/seoul-time';
import { expect, onTestFinished, test } from 'vitest';
import { addAcademy, type TestVan } from '../../../test/academy.ts';
import { startTestServer } from '../../../test/server.ts';
import { stoppedClock } from '../../../test/watched-server.ts';
import { apiClient } from '../../http/client.ts';
import { sweep } from './sweep.ts';

test('each kind reaches the right people once and on time, with two servers and a restart', async () => {
  const clock = stoppedClock();
  const sent: OutgoingMessage[] = [];
  const dispatcher: MessageDispatcher = {
    send(message) {
      sent.push(message);
      return Promise.resolve({ result: 'kakao' });
    },
    voice: { send: () => Promise.resolve({ result: 'call' }) },
  };
  const first = await startTestServer({ clock, dispatcher, watchdog: true });
  const { databaseUrl, services } = first;
  const another = () =>
    startTestServer({ clock, dispatcher, databaseUrl, keyring: services.keyring });
  const started = [first, await another()];
  const running = () => started.slice(-2);
  async function stop() {
    await Promise.all(running().map((server) => server.close()));
  }
  onTestFinished(stop);

  const start = clock.now().getTime();
  const instant = (millis: number) => new Date(start + millis).toISOString();
  const academy = await addAcademy(first);
  const deputy = await academy.addStaff({ role: 'admin' });
  async function boardedVan(name: string) {
    const van = await academy.addVan(['김민준', '이서연'], { name });
    const [notice] = await van.tap('boarding', van.students);
    return { ...van, trip: { id: notice!.tripId! } };
  }
  const left = await boardedVan('가호차');
  const parked = await boardedVan('나호차');
  const unchecked = await boardedVan('다호차');
  const own = await boardedVan('라호차');
  const second = await boardedVan('마호차');
  await left.tap('arrival', [left.students[1]]);
  await unchecked.tap('alighting', unchecked.students);
  const twice = await academy.addStudent({ name: '박서준' }, [own.route.id, second.route.id]);
  await own.tap('boarding', [twice]);
  await second.tap('boarding', [twice]);

  const expected: { minute: number; kind: AlertKind; van: TestVan }[] = [
    { minute: 0, kind: 'two_vans', van: own },
    { minute: 0, kind: 'two_vans', van: second },
    { minute: 1, kind: 'left_at_academy', van: left },
    { minute: 5, kind: 'empty_check_missing', van: unchecked },
    { minute: 10.5, kind: 'standing_still', van: parked },
    ...[own, second].map((van) => ({ minute: 20, kind: 'no_tap' as const, van })),
  ];
  const delivered = () => sent.filter(({ text }) => text.includes('호차'));

  /** The servers' own timers must deliver all that is due, and more sweeps must add nothing. */
  async function expectAt(minute: number) {
    clock.set(instant(minute * MINUTE + 10 * SECOND));
    const due = expected.filter((alert) => alert.minute <= minute);
    const firstOfEachVan = due.filter(
      (alert) => alert === due.find(({ van }) => van === alert.van),
    );
    const messages = firstOfEachVan.flatMap(({ van, minute: raised }) => {
      const crew = raised + 1 <= minute ? [van.chaperone] : [];
      const administrators = raised + 3 <= minute ? [academy.admin, deputy] : [];
      return [...crew, ...administrators].map(({ phone }) => `${van.route.name} ${phone}`);
    });
    await expect
      .poll(() =>
        delivered()
          .map((it) => `${/.호차/.exec(it.text)![0]} ${it.recipient}`)
          .sort(),
      )
      .toEqual(messages.sort());

    await Promise.all(running().map((server) => sweep(server.services)));
    const { db, url } = running()[0]!;
    const queued = db
      .selectFrom('message')
      .select(['routeId', 'recipient', 'medium', 'occurredAt'])
      .where('type', '=', 'staff_alert');
    expect(await queued.where('medium', '=', 'text').execute()).toHaveLength(messages.length);
    expect(await queued.distinct().execute()).toHaveLength((await queued.execute()).length);
    const open = await apiClient(url, academy.admin.token)(listAlerts);
    expect(open.map(({ routeName, kind }) => `${routeName} ${kind}`).sort()).toEqual(
      due.map(({ van, kind }) => `${van.route.name} ${kind}`).sort(),
    );
  }

  for (const minute of [0, 0.5, 1, 2.5, 3, 4, 4.5, 5, 6, 8, 10]) await expectAt(minute);
  const points = Array.from({ length: 21 }, (_, index) => ({
    lat: 37.5,
    lng: 127,
    recordedAt: instant(index * 30 * SECOND),
  }));
  const sentAt = clock.now().toISOString();
  await parked.chaperone.call(uploadPoints, { params: parked.trip, body: { sentAt, points } });
  await expectAt(10.5);

  await stop();
  clock.set(instant(13.5 * MINUTE + 10 * SECOND));
  started.push(await another(), await another());
  for (const minute of [13.5, 19.5]) await expectAt(minute);

  // Sweeps that overlap, as when one server is slow, must agree too.
  for (const minute of [20, 23]) {
    clock.set(instant(minute * MINUTE + 10 * SECOND));
    await Promise.all([...running(), ...running()].map((server) => sweep(server.services)));
    await expectAt(minute);
  }
  expect(delivered().find(({ text }) => text.includes('가호차'))?.text).toMatch(
    /도착.*김민준 학생이/,
  );
});
