import { ApiError } from '@pickup/core/api-error';
import type { Point } from '@pickup/core/contract/trips';
import { DAY, millisOf, MINUTE, SECOND } from '@pickup/core/seoul-time';
import { afterEach, beforeEach, describe, expect, test, vi } from 'vitest';
import type { Ledger } from './ledger';
import { createRecorder, type Recorder } from './recorder';
import type { SeenTrip } from './trip-machine';

beforeEach(() => void vi.useFakeTimers());
afterEach(() => void vi.useRealTimers());

const settled = () => vi.advanceTimersByTimeAsync(0);
const fixNow = () => ({ timestamp: Date.now(), lat: 37.5, lng: 127, accuracy: 8 });

/** A phone whose chaperone has consented, and its server. */
function setUp() {
  const world = {
    stored: null as Ledger | null,
    updatesOn: false,
    quickenedTo: null as number | null,
    paceMs: 30 * SECOND,
    reported: 0,
    trips: new Map<string, SeenTrip>(),
    failure: null as Error | null,
    uploaded: [] as (Point & { tripId: string })[],
  };
  const answer = <Value>(give: () => Value) =>
    world.failure ? Promise.reject(world.failure) : Promise.resolve().then(give);
  const launch = () =>
    createRecorder({
      shelf: {
        read: () => Promise.resolve(structuredClone(world.stored)),
        write: (ledger) => Promise.resolve(void (world.stored = ledger)),
      },
      updates: {
        start: () => Promise.resolve(void (world.updatesOn = true)),
        stop: () => Promise.resolve(void (world.updatesOn = false)),
        quicken: (interval) => Promise.resolve(void (world.quickenedTo = interval)),
      },
      server: {
        latestTrip: (routeId) => answer(() => world.trips.get(routeId) ?? null),
        upload: (tripId, points) =>
          answer(() => {
            const trip = [...world.trips.values()].find(({ id }) => id === tripId);
            if (!trip) throw new ApiError('not_found');
            world.uploaded.push(...points.map((point) => ({ ...point, tripId })));
            return { state: trip.state, paceMs: world.paceMs };
          }),
        report: () =>
          answer(() => {
            world.reported++;
            return { state: 'active' as const, paceMs: world.paceMs };
          }),
      },
    });
  const recorder = launch();
  recorder.setConsent(true);

  function addTrip(routeId = 'a', startedBy = `tap-${routeId}`) {
    const trip: SeenTrip = { id: `trip-${routeId}`, startedBy, state: 'active' };
    world.trips.set(routeId, trip);
    return trip;
  }
  async function tap(routeId = 'a', localId = `tap-${routeId}`) {
    recorder.startTapped({ localId, routeId });
    await settled();
  }
  async function startTrip(routeId = 'a') {
    await tap(routeId);
    const trip = addTrip(routeId);
    recorder.startAnswered(trip.startedBy, trip);
    await settled();
    return trip;
  }
  async function drive(count: number, apart = 30 * SECOND) {
    for (let fix = 0; fix < count; fix++) {
      await recorder.record([fixNow()]);
      vi.setSystemTime(Date.now() + apart);
    }
  }
  return { world, recorder, launch, addTrip, tap, startTrip, drive };
}

describe('starting', () => {
  test('updates start at the tap, and Cancel stops them and drops their fixes', async () => {
    const { world, recorder, tap, drive } = setUp();
    await tap();
    expect(world.updatesOn).toBe(true);
    await drive(1);
    recorder.startDropped('tap-a');
    await settled();
    expect(world).toMatchObject({ updatesOn: false, uploaded: [], stored: { queue: [] } });
  });

  test('a boarding that joins another phone’s trip records nothing', async () => {
    const { world, recorder, addTrip, tap, drive } = setUp();
    addTrip('a', 'another phone’s tap');
    await tap();
    await drive(1);
    recorder.startAnswered('tap-a', null);
    await settled();
    expect(world).toMatchObject({ updatesOn: false, uploaded: [], stored: { queue: [] } });
  });

  test('a trip made with no signal stops recording at its end, and keeps its points', async () => {
    const { world, recorder, addTrip, tap, drive } = setUp();
    await tap();
    await drive(2);
    recorder.tripForeseen('a', false);
    await settled();
    expect(world.updatesOn).toBe(false);

    recorder.startAnswered('tap-a', Object.assign(addTrip(), { state: 'ended' }));
    await settled();
    expect(world.uploaded).toHaveLength(2);
  });

  test('a trip is found though the reply to its boarding was lost', async () => {
    const { world, addTrip, tap, drive } = setUp();
    await tap();
    await drive(1);
    addTrip();
    await drive(1);
    expect(world.uploaded).toHaveLength(2);
  });

  test('nothing is collected without consent, and withdrawing it empties the queue', async () => {
    const { world, recorder, startTrip, drive } = setUp();
    await startTrip();
    world.failure = new Error('offline');
    await drive(2);
    recorder.setConsent(false);
    await drive(2);
    expect(world).toMatchObject({ updatesOn: false, stored: { queue: [] } });
  });
});

describe('the queue', () => {
  test('an unknown trip’s points go, and block no others', async () => {
    const { world, startTrip, drive } = setUp();
    await startTrip('gone');
    await startTrip();
    world.trips.delete('gone');
    await drive(3);
    expect(world.uploaded.map(({ tripId }) => tripId)).toEqual(['trip-a', 'trip-a', 'trip-a']);
    expect(world.stored?.queue).toEqual([]);
  });

  test.each([401, 429, 500, 503])('a %i discards nothing', async (status) => {
    const { world, startTrip, drive } = setUp();
    await startTrip();
    world.failure = Object.assign(new ApiError('not_found'), { status });
    await drive(3);
    world.failure = null;
    await vi.advanceTimersByTimeAsync(30 * SECOND);
    expect(world.uploaded).toHaveLength(3);
  });

  test('drops its oldest point beyond 480', async () => {
    const { world, tap, startTrip, drive } = setUp();
    await startTrip();
    const start = Date.now();
    world.failure = new Error('offline');
    await drive(479);
    await tap('b');
    await drive(2);
    expect(world.stored?.queue).toHaveLength(480);
    expect(millisOf(world.stored!.queue[0]!.point.recordedAt)).toBe(start + 30 * SECOND);
  });
});

describe('stopping', () => {
  test('an upload’s reply ends the recording, and a reopened trip resumes it', async () => {
    const { world, recorder, startTrip, drive } = setUp();
    const trip = await startTrip();
    trip.state = 'ended';
    await drive(1);
    expect(world.updatesOn).toBe(false);
    trip.state = 'active';
    recorder.tripSeen('a', trip);
    await settled();
    expect(world.updatesOn).toBe(true);
  });

  test('a stale board stops nothing', async () => {
    const { world, recorder, startTrip } = setUp();
    await startTrip();
    recorder.tripSeen('a', null);
    await settled();
    expect(world.updatesOn).toBe(true);
  });

  test('a forgotten trip stops after four hours, even offline', async () => {
    const { world, startTrip, drive } = setUp();
    await startTrip();
    world.failure = new Error('offline');
    await drive(24, 10 * MINUTE);
    expect(world).toMatchObject({ updatesOn: true, stored: { hadSilence: true } });
    await drive(1);
    expect(world.updatesOn).toBe(false);
    world.failure = null;
    await vi.advanceTimersByTimeAsync(30 * SECOND);
    expect(world.uploaded).toHaveLength(24);
    expect(world.stored?.recordings).toEqual([]);
  });

  test.each(['active', 'ended'] as const)(
    'after a reboot, an %s trip gets its tail',
    async (state) => {
      const { world, launch, startTrip, drive } = setUp();
      const trip = await startTrip();
      world.failure = new Error('offline');
      await drive(2);
      Object.assign(world, { failure: null, updatesOn: state === 'ended' });
      trip.state = state;
      await launch().reconcile();
      expect(world.uploaded).toHaveLength(2);
      expect(world.updatesOn).toBe(state === 'active');
    },
  );
});

describe('after a sign-in that was ended from elsewhere', () => {
  async function signedOutWithTapUnsent() {
    const phone = setUp();
    await phone.tap();
    phone.recorder.setLogWaiting(true);
    await phone.drive(2);
    const left = Promise.resolve(phone.world.stored);
    await phone.recorder.forget();
    phone.recorder.setLogWaiting(false);
    return { ...phone, left };
  }

  test('points go on waiting for their unsent boarding, even overnight', async () => {
    const { world, recorder, addTrip, left } = await signedOutWithTapUnsent();
    vi.setSystemTime(Date.now() + DAY);
    recorder.setConsent(true);
    await recorder.restore(left);
    expect(world.updatesOn).toBe(false);
    recorder.startAnswered('tap-a', addTrip());
    await settled();
    expect(world.uploaded).toHaveLength(2);
  });

  test('nothing comes back once consent has been withdrawn', async () => {
    const { recorder, left } = await signedOutWithTapUnsent();
    await recorder.restore(left);
    expect(recorder.ledger()).toMatchObject({ recordings: [], queue: [] });
  });
});

describe('a watched van', () => {
  async function setOut(paceMs: number) {
    const phone = setUp();
    phone.world.paceMs = paceMs;
    await phone.startTrip();
    async function driveSeconds(seconds: number) {
      for (let second = 0; second < seconds; second++) await phone.drive(1, SECOND).then(settled);
    }
    await driveSeconds(1);
    return { ...phone, driveSeconds };
  }

  test.each([
    [30_000, 0],
    [5000, 12],
    [1000, 60],
  ])(
    'at a pace of %i ms reports %i times a minute, and keeps the same path',
    async (pace, times) => {
      const { world, driveSeconds } = await setOut(pace);
      await driveSeconds(60);
      expect(world.reported).toBe(times);
      expect(world.uploaded).toHaveLength(3);
    },
  );

  test('quickens as soon as it is told to ask, and slows when nobody looks', async () => {
    const { world, recorder, driveSeconds } = await setOut(30_000);
    world.paceMs = SECOND;
    recorder.askPace();
    await settled();
    expect(world.quickenedTo).toBe(SECOND);

    world.paceMs = 30_000;
    await driveSeconds(10);
    expect(world).toMatchObject({ reported: 2, quickenedTo: null });
  });

  test.each<[string, (recorder: Recorder) => unknown]>([
    ['a pause', (recorder) => recorder.setPaused(true)],
    ['withdrawn consent', (recorder) => recorder.setConsent(false)],
    ['four hours', () => vi.setSystemTime(Date.now() + 240 * MINUTE)],
  ])('reports nothing after %s', async (_, stop) => {
    const { world, recorder, driveSeconds } = await setOut(SECOND);
    stop(recorder);
    await driveSeconds(3);
    recorder.askPace();
    await settled();
    expect(world).toMatchObject({ reported: 0, quickenedTo: null });
  });
});
