import { CANCEL_WINDOW } from '@pickup/core/runs/taps';
import { MINUTE, SECOND } from '@pickup/core/seoul-time';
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
import { inNewProcess, phone, reportFixIfDue, stage } from './phone-driver';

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
    expect(network.statusesOf(/POST \/sends/)).toEqual([200, 200]);
  });

  test('records a trip whose first boarding was still pending', async () => {
    await tapBoarding(phone, MINJUN);
    await phone.pass(SECOND);
    await phone.lock();
    await untilPoints(1);
    await phone.pass(5 * MINUTE);
    expect([10, 11]).toContain(await pointCount());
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

  test('location switched off delays no notice, and recording starts once it is on', async () => {
    await inSystemSettings({ locationOn: false, precise: false });
    await board(phone, MINJUN);
    await phone.see('The phone’s location is off');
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
