import { refreshSession } from '@pickup/core/contract/accounts';
import type { User } from '@pickup/core/contract/user';
import { CANCEL_WINDOW } from '@pickup/core/runs/taps';
import { HOUR, millisOf, MINUTE, SECOND } from '@pickup/core/seoul-time';
import { act } from '@testing-library/react-native';
import { Platform } from 'react-native';
import {
  board,
  MINJUN,
  openBoard,
  seeStatus,
  SEOYEON,
  signIn,
  tapBoarding,
} from '../../../e2e/acceptance/steps';
import { handset } from './handset';
import { network } from './network';
import { notificationCentre } from './notification-centre';
import { inNewProcess, phone, reportFixes, reportFixIfDue, stage } from './phone-driver';

const onAndroid = Platform.OS === 'android';

let van: Awaited<ReturnType<typeof openBoard>>;

beforeEach(async () => {
  await phone.install();
  van = await openBoard(phone, stage);
});

const pointCount = async () => (await van.trip()).pointCount;
const untilPoints = (count: number) =>
  phone.eventually(async () => expect(await pointCount()).toBe(count));

async function inSystemSettings(changes: Partial<typeof handset>) {
  await phone.lock();
  Object.assign(handset, changes);
  await phone.unlock();
  await phone.pass(SECOND);
}

describe('a locked phone', () => {
  test('sends a pending alighting at once, though its timers are frozen', async () => {
    await board(phone, MINJUN, SEOYEON);
    await phone.tap({ id: `alight-${MINJUN}` });
    await phone.pass(SECOND);
    expect(await van.notices()).toHaveLength(2);
    await phone.lock();
    await phone.eventually(async () => expect(await van.notices()).toHaveLength(3));

    await phone.unlock();
    await phone.pass(CANCEL_WINDOW);
    await seeStatus(phone, MINJUN, 'alighted');
    expect(network.statusesOf(/PUT \/log-batches/)).toEqual([200, 200]);
  });

  test('records a trip whose first boarding was still pending', async () => {
    await tapBoarding(phone, MINJUN);
    await phone.pass(SECOND);
    await phone.lock();
    await untilPoints(1);
    await phone.pass(5 * MINUTE);
    expect([10, 11]).toContain(await pointCount());
  });

  test('calls for the press with a notification when the signal returns', async () => {
    await phone.setAirplaneMode(true);
    await tapBoarding(phone, MINJUN);
    await phone.pass(CANCEL_WINDOW);
    await phone.see('No connection, notice not sent');
    await phone.lock();
    await phone.setAirplaneMode(false);
    await phone.eventually(() => expect(notificationCentre.shown).toEqual(['Notices are waiting']));
    expect(await van.notices()).toEqual([]);
  });

  test('refreshes once when the token expires under a poll and an upload together', async () => {
    await board(phone, MINJUN);
    await untilPoints(1);
    await phone.lock();
    await phone.setAirplaneMode(true);
    await phone.pass(MINUTE);
    jest.setSystemTime(await stage.advance(20 * MINUTE));

    // Nothing is answered until both have left with the old token.
    const { promise: bothLeft, resolve } = Promise.withResolvers<null>();
    const left = new Set<string>();
    network.hold = (call) => {
      left.add(call.split('/').at(-1)!);
      if (left.has('board') && left.has('points')) resolve(null);
      return bothLeft;
    };
    network.answered = [];
    await phone.setAirplaneMode(false);
    const uploading = reportFixIfDue();
    await phone.eventually(() => expect(left).toContain('points'));
    await phone.unlock();
    await untilPoints(4);
    await uploading;

    await phone.eventually(() =>
      expect(network.statusesOf(/board$/)).toEqual(expect.arrayContaining([401, 200])),
    );
    expect(network.statusesOf(/points$/)).toEqual([401, 200]);
    expect(network.statusesOf(/refresh$/)).toEqual([200]);
  });

  test('loses neither fixes nor the sign-in when it is woken with no screen and no keychain', async () => {
    await board(phone, MINJUN);
    await untilPoints(1);
    await phone.lock();
    await phone.pass(29 * SECOND);
    const before = await pointCount();

    handset.keychainThrows = true;
    await inNewProcess(async () => {
      await phone.pass(90 * SECOND);
      expect(await pointCount()).toBe(before);
      handset.keychainThrows = false;
      await phone.pass(30 * SECOND);
      expect(await pointCount()).toBe(before + 3 + 1);
    });
  });

  test('ends a fix’s job within a second, and its upload goes on', async () => {
    await board(phone, MINJUN);
    await untilPoints(1);
    await phone.lock();
    jest.setSystemTime(await stage.advance(30 * SECOND));
    const signal = Promise.withResolvers<null>();
    const hold = jest.fn(() => signal.promise);
    network.hold = hold;

    const jobEnded = jest.fn();
    void reportFixes([{ timestamp: Date.now() }]).then(jobEnded);
    await phone.eventually(() =>
      expect(hold).toHaveBeenCalledWith(expect.stringMatching(/points$/)),
    );
    // Timers do run while a job is open.
    await jest.advanceTimersByTimeAsync(SECOND);
    const endedInTime = jobEnded.mock.calls.length > 0;
    signal.resolve(null);
    expect(endedInTime).toBe(true);
    await untilPoints(2);
  });

  test('keeps its queue, sealed, through a kill', async () => {
    await board(phone, MINJUN);
    await untilPoints(1);
    await phone.lock();
    await phone.setAirplaneMode(true);
    await phone.pass(MINUTE);
    for (const file of handset.files.values()) expect(file + atob(file)).not.toContain('37.4996');

    await phone.setAirplaneMode(false);
    await inNewProcess(() => untilPoints(3));
  });
});

describe('the stored path', () => {
  beforeEach(async () => {
    await board(phone, MINJUN);
    await untilPoints(1);
    await phone.lock();
  });

  /** Moves both clocks with no fix, and returns the time. */
  async function skip(millis: number) {
    jest.setSystemTime(await stage.advance(millis));
    return Date.now();
  }

  async function pointsSince(start: number) {
    const { points } = await van.trip();
    return points.filter(({ recordedAt }) => millisOf(recordedAt) >= start);
  }

  /** After a silence, reports a fix at each offset, newest first. Returns the offsets stored. */
  async function thin(offsets: number[]) {
    const start = await skip(MINUTE);
    await skip(offsets.at(-1)!);
    await reportFixes(offsets.map((offset) => ({ timestamp: start + offset })).reverse());
    return (await pointsSince(start)).map(({ recordedAt }) => millisOf(recordedAt) - start);
  }

  const every = (apart: number, length: number) => Array.from({ length }, (_, at) => at * apart);

  test('has a point every 30 seconds in one spot, however often fixes come', async () => {
    expect(await thin(every(SECOND, 300))).toHaveLength(11);
    expect(await thin(every(29_900, 10))).toEqual(every(29_900, 10));
    expect(await thin(every(30 * SECOND, 10))).toEqual(every(30 * SECOND, 10));

    // The pauses grow from nothing to over a minute.
    const uneven = every(1, 70).map((at) => at * at * 500);
    const kept = await thin(uneven);
    // A fix after a silence counts as 10 s late, and any other may be 5 s early.
    kept.forEach((offset, at) => expect(offset).toBeGreaterThanOrEqual((at * 30 - 15) * SECOND));
    for (const offset of uneven) {
      expect(offset - kept.findLast((each) => each <= offset)!).toBeLessThan(30 * SECOND);
    }
  });

  test('has no unusable fix, and none takes a good one’s place', async () => {
    const now = await skip(MINUTE);
    await reportFixes([
      { timestamp: NaN },
      { timestamp: now - HOUR },
      { timestamp: now + HOUR },
      { timestamp: now, latitude: 999 },
      { timestamp: now, longitude: NaN },
      { timestamp: now, latitude: 0, longitude: 0 },
    ]);
    // An error event carries no data.
    await handset.task!({ data: null });
    await reportFixes([{ timestamp: now }, { timestamp: now }]);
    expect(await pointsSince(now)).toMatchObject([{ lat: 37.4996, lng: 127.0628 }]);
    expect(await pointCount()).toBe(2);
  });
});

test('points that wait outlast a sign-in that is ended from elsewhere, for that person alone', async () => {
  await board(phone, MINJUN);
  await untilPoints(1);
  await phone.lock();
  await phone.setAirplaneMode(true);
  await phone.pass(MINUTE);
  const { id } = await stage.ask<User>(van.chaperone, 'GET /me');
  await stage.ask(van.admin, `DELETE /staff/${id}/sessions`);
  await phone.setAirplaneMode(false);
  await phone.unlock();
  await phone.see({ button: 'Sign in' });
  await phone.eventually(() => expect(handset.updates).toBeNull());

  network.answered = [];
  await signIn(phone, van.admin);
  await phone.pass(SECOND);
  const { keepSession, pointStore } = jest.requireActual<typeof import('@/session')>('@/session');
  await keepSession(null);
  expect(network.statusesOf(/points$/)).toEqual([]);

  await signIn(phone, van.chaperone);
  await untilPoints(3);

  // The trip is being recorded again, and their own logout leaves nothing of it.
  await phone.eventually(() => expect(handset.updates).not.toBeNull());
  await keepSession(null);
  expect(await pointStore.names()).toEqual([]);
});

describe('a logout that the server did not hear', () => {
  const kept = () =>
    jest.requireActual<typeof import('@/platform/vault')>('@/platform/vault').vault.names();

  /** Returns a check that the server has ended the sign-in, and that the phone keeps nothing of it. */
  async function logOut() {
    const { loadSession } = jest.requireActual<typeof import('@/session')>('@/session');
    const { call } = jest.requireActual<typeof import('@/api/client')>('@/api/client');
    const { signOut } = jest.requireActual<typeof import('@/features/account/sign-in')>(
      '@/features/account/sign-in',
    );
    const { refreshToken } = (await loadSession())!;
    await act(signOut);
    await phone.see({ button: 'Sign in' });
    await phone.pass(SECOND);
    expect(await kept()).not.toContain('device/session');

    return async () => {
      await phone.eventually(async () => expect(await kept()).toEqual(['device/device-token']));
      const renewal = call(refreshSession, { body: { refreshToken } });
      await expect(renewal).rejects.toMatchObject({ code: 'unauthenticated' });
    };
  }

  test('ends its sign-in as soon as the signal is back', async () => {
    await phone.setAirplaneMode(true);
    const expectEnded = await logOut();
    await phone.setAirplaneMode(false);
    await expectEnded();
  });

  test('ends its sign-in when the server is back, of which the phone gets no sign', async () => {
    network.hold = () => Promise.reject(new Error('Connection refused'));
    const expectEnded = await logOut();
    network.hold = null;
    await phone.pass(30 * SECOND);
    await expectEnded();
  });
});

describe('consent and permission', () => {
  async function tapFirstBoarding() {
    await phone.tap({ id: `tick-${MINJUN}` });
    await phone.tap({ id: 'send-boarding' });
  }

  test('consent comes before the system’s prompt, and the boarding then goes on', async () => {
    await stage.forgetConsent(van.chaperone);
    await phone.install();
    handset.foreground = 'undetermined';
    await signIn(phone, van.chaperone);
    await phone.open(`/board/${van.route.id}`);
    await tapFirstBoarding();
    await phone.see('Record your location during trips?');
    expect(handset.prompts).toBe(0);
    await phone.tap({ button: 'I agree' });
    await phone.see({ id: 'countdown' });
    expect(handset.prompts).toBe(1);
    await phone.pass(CANCEL_WINDOW);
    await untilPoints(1);
  });

  test('points whose consent has yet to be sent outlast an ended sign-in too', async () => {
    await stage.forgetConsent(van.chaperone);
    await phone.install();
    await signIn(phone, van.chaperone);
    await phone.open(`/board/${van.route.id}`);
    await phone.see({ id: `tick-${MINJUN}` });
    await phone.setAirplaneMode(true);
    await tapFirstBoarding();
    await phone.tap({ button: 'I agree' });
    await phone.see({ id: 'countdown' });
    await phone.pass(CANCEL_WINDOW);
    const { id } = await stage.ask<User>(van.chaperone, 'GET /me');
    await stage.ask(van.admin, `DELETE /staff/${id}/sessions`);
    await phone.setAirplaneMode(false);
    await phone.see({ button: 'Sign in' });

    await signIn(phone, van.chaperone);
    const { recorder } = jest.requireActual<typeof import('@/recording')>('@/recording');
    await phone.eventually(() => expect(recorder.ledger().queue).not.toEqual([]));
  });

  test('a refused permission blocks boarding until it is granted', async () => {
    await inSystemSettings({ foreground: 'undetermined', answer: 'denied' });
    await tapFirstBoarding();
    await phone.see('The boarding notice was not sent.');
    await phone.see({ button: 'Open settings' });
    await phone.pass(CANCEL_WINDOW);
    expect(await van.notices()).toEqual([]);

    await inSystemSettings({ foreground: 'granted' });
    await phone.seeNo('The boarding notice was not sent.');
    await phone.tap({ button: 'Send boarding (1)' });
    await phone.pass(CANCEL_WINDOW);
    await untilPoints(1);
  });

  test('the prompt that blocks a boarding offers to withdraw consent, and then sends it', async () => {
    await inSystemSettings({ foreground: 'denied' });
    await tapFirstBoarding();
    await phone.tap({ button: 'Withdraw consent and go on' });
    await phone.see({ id: 'countdown' });
    await phone.pass(CANCEL_WINDOW);
    await seeStatus(phone, MINJUN, 'aboard');
    await phone.seeNo('The boarding notice was not sent.');
    expect(await stage.ask(van.chaperone, 'GET /me')).toMatchObject({ locationConsent: false });
    expect(handset.updates).toBeNull();
  });

  if (onAndroid) {
    test('a dismissed prompt comes again at the next boarding', async () => {
      await inSystemSettings({ foreground: 'undetermined', answer: 'dismissed' });
      await tapFirstBoarding();
      await phone.see('The boarding notice was not sent.');
      await phone.tap({ button: 'Close' });

      handset.answer = 'granted';
      await phone.tap({ id: 'send-boarding' });
      await phone.see({ id: 'countdown' });
      expect(handset.prompts).toBe(2);
      await phone.pass(CANCEL_WINDOW);
      await untilPoints(1);
    });
  }

  test('location switched off delays no notice, and recording starts once it is on', async () => {
    await inSystemSettings({ locationOn: false, precise: false });
    await board(phone, MINJUN);
    await phone.see('The phone’s location is off');
    // An iPhone lets no app open the page that has the switch.
    await phone.see(onAndroid ? { button: 'Open settings' } : /Location Services/);
    if (!onAndroid) await phone.seeNo({ button: 'Open settings' });
    handset.locationOn = true;
    await phone.pass(15 * SECOND);
    await phone.see('Only an approximate path is recorded');
    await untilPoints(1);
  });

  test('pausing and withdrawing stop the recording, and notices still go', async () => {
    await board(phone, MINJUN);
    await phone.open('/settings');
    await phone.tap({ button: 'Pause' });
    await phone.eventually(() => expect(handset.updates).toBeNull());
    await phone.tap({ button: 'Resume' });
    await phone.eventually(() => expect(handset.updates).not.toBeNull());
    await phone.tap({ button: 'Withdraw consent' });
    await phone.tap({ button: 'Withdraw' });
    await phone.see('Not agreed');

    await inSystemSettings({ foreground: 'denied' });
    await phone.tap({ button: 'Back' });
    await board(phone, SEOYEON);
    expect(handset.updates).toBeNull();
  });
});
