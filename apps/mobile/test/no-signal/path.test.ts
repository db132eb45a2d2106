import { getBoard } from '@pickup/core/contract/board';
import { getTrip, uploadPoints } from '@pickup/core/contract/trips';
import { POINT_INTERVAL } from '@pickup/core/points';
import { HOUR, MINUTE } from '@pickup/core/seoul-time';
import { afterAll, expect, onTestFinished, test, vi } from 'vitest';
import { endIdleTrips } from '../../../server/src/features/runs/trips/idle-trips';
import type { Call } from '../../../server/src/http/client';
import { MONDAY_AFTERNOON } from '../../../server/test/server';
import { mayStartTrip } from '../../src/log/entry';
import { tellOfAnswers, tellOfWaiting } from '../../src/log/guide-recorder';
import { isRecording } from '../../src/recording/ledger';
import { createRecorder } from '../../src/recording/recorder';
import { depart, tap, type Move } from './crew';
import { aPhone } from './phone';
import { addStage, startStillServer } from './stage';

const server = await startStillServer();
afterAll(server.close);
const { clock } = server;

const nothing = () => Promise.resolve();

const recorderOver = (call: Call) =>
  createRecorder({
    shelf: { read: () => Promise.resolve(null), write: nothing },
    updates: { start: nothing, stop: nothing, quicken: nothing },
    server: {
      latestTrip: async (id) => (await call(getBoard, { params: { id } })).trip,
      upload: (id, points) =>
        call(uploadPoints, { params: { id }, body: { sentAt: clock.now().toISOString(), points } }),
      report: () => Promise.reject(new Error('Nobody is watching')),
    },
  });

/** A phone whose log and recorder are joined as the app joins them. */
async function setUp() {
  clock.set(MONDAY_AFTERNOON);
  const phoneClock = vi.spyOn(Date, 'now').mockImplementation(() => clock.now().getTime());
  const { academy, chaperone, first } = await addStage(server);
  const phone = aPhone(chaperone, clock, {
    onMade({ localId, deed }) {
      if (mayStartTrip(deed)) recorder.startTapped({ localId, routeId: deed.routeId });
    },
    onReceipt: (receipt, answered) => tellOfAnswers(recorder, receipt, answered),
  });
  const recorder = recorderOver(phone.call);
  recorder.setConsent(true);
  phone
    .log()
    .state.subscribe((after, before) =>
      tellOfWaiting(recorder, { before: before.entries, after: after.entries }, phone.boards),
    );
  onTestFinished(async () => {
    phone.log().close();
    await recorder.forget();
    phoneClock.mockRestore();
  });
  await phone.fetchAhead();

  return {
    phone,
    recorder,
    make: (deedOn: Move['deedOn']) => phone.do(deedOn(phone.boards()[0]!, phone.boards())),
    /** Takes two fixes a minute, and hands them over together. */
    drive: async (minutes: number) => {
      const fixes = Array.from({ length: (minutes * MINUTE) / POINT_INTERVAL }, () => {
        clock.advance(POINT_INTERVAL);
        return { timestamp: Date.now(), lat: 37.5, lng: 127, accuracy: 8 };
      });
      await recorder.record(fixes);
      await recorder.reconcile();
      await endIdleTrips(server.services);
    },
    press: async () => {
      phone.signal = 'good';
      await phone.log().sendAll();
      await recorder.reconcile();
    },
    trip: async () => academy.admin.call(getTrip, { params: (await first.board()).trip! }),
  };
}

test.each(['good', 'repliesLost'] as const)(
  'a trip that seemed idle keeps every point, if the signal at its start is %s',
  async (signal) => {
    const { phone, make, drive, press, trip } = await setUp();
    phone.signal = signal;
    await make(depart);
    await drive(10);
    phone.signal = 'none';
    await make(tap('boarding', '박서준'));
    await drive(35);
    phone.signal = 'good';
    await phone.log().recheck();
    await drive(2);
    await drive(2);

    await press();
    await drive(1);
    expect(await trip()).toMatchObject({ state: 'active', pointCount: 2 * 50 });
  },
);

test('a trip that really was idle keeps no point from after its last tap, nor does the phone', async () => {
  const { recorder, make, drive, trip } = await setUp();
  await make(tap('boarding', '강도윤'));
  await drive(5);
  await make(tap('alighting', '강도윤'));
  await drive(30);
  await drive(1);
  expect(await trip()).toMatchObject({ state: 'ended', pointCount: 2 * 5 });
  expect(recorder.ledger()).toMatchObject({ queue: [], spares: [] });
});

test('a run that is sent five hours late stops recording at four, and keeps its path', async () => {
  const { phone, recorder, make, drive, press, trip } = await setUp();
  phone.signal = 'none';
  await make(tap('boarding', '강도윤'));
  await drive(10);
  clock.advance(5 * HOUR);
  await drive(1);
  expect(isRecording(recorder.ledger())).toBe(false);

  await press();
  expect(await trip()).toMatchObject({ pointCount: 2 * 10 });
  expect(recorder.ledger().recordings).toEqual([]);
});
