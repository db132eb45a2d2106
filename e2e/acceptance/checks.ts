import { equal, match, ok } from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { CANCEL_WINDOW } from '@pickup/core/runs/taps';
import type { SignedIn } from '@pickup/core/contract/accounts';
import { MINUTE, SECOND } from '@pickup/core/seoul-time';
import type { Driver, PhoneDriver } from './driver.ts';
import type { Stage } from './stage-client.ts';
import { board, MINJUN, openBoard, seeStatus, SEOYEON, signIn } from './steps.ts';

type Checks<App> = Record<string, (app: App, stage: Stage) => Promise<void>>;

const BACKGROUND_BANNER = 'Recording pauses when the app is closed';

const newcomer = (name: string) => ({
  name,
  phone: '010-0000-7001',
  email: `${randomUUID()}@example.com`,
  password: 'green-van-2027',
});

/** Returns the link code that the Pending screen shows. */
async function signUp(app: Driver) {
  const { name, phone, email, password } = newcomer('최은주');
  await app.install();
  await app.tap({ button: 'Sign up' });
  await app.type({ label: 'Name' }, name);
  await app.type({ label: 'Phone' }, phone);
  await app.type({ label: 'Email' }, email);
  await app.type({ label: 'Password' }, password);
  await app.type({ label: 'Confirm password' }, password);
  await app.tap({ button: 'Create account' });
  return app.read({ id: 'link-code' });
}

/** The specification's acceptance checks that any device can pass. */
export const CHECKS: Checks<Driver> = {
  async '1. signing up shows a six-character code'(app) {
    match(await signUp(app), /^[A-Z0-9]{6}$/);
  },

  async '2. a linked chaperone leaves Pending for Route home'(app, stage) {
    const { admin } = await stage.addAcademy([]);
    // A driver has one device, so it plays each side in turn, with the other side on the API.
    await stage.ask(admin, 'POST /staff', { linkCode: await signUp(app) });
    await app.pass(5 * SECOND);
    await app.see('No route assigned yet');

    const { user } = await stage.ask<SignedIn>(admin, 'POST /auth/signup', newcomer('오세라'));
    await app.install();
    await signIn(app, admin);
    await app.tap('Staff');
    await app.type({ label: 'Link code' }, user.linkCode);
    await app.tap({ button: 'Link' });
    await app.see(user.name);
  },

  async '3. search finds by initial consonants and by part of a name'(app, stage) {
    await app.install();
    await openBoard(app, stage);
    await app.type({ id: 'search' }, 'ㄱㅁㅈ');
    await app.seeNo({ id: `card-${SEOYEON}` });
    await app.see({ id: `card-${MINJUN}` });
    await app.type({ id: 'search' }, '서');
    await app.seeNo({ id: `card-${MINJUN}` });
    await app.see({ id: `card-${SEOYEON}` });
  },

  async '4. boarding two students sends two notices and starts the trip'(app, stage) {
    await app.install();
    const van = await openBoard(app, stage);
    await app.see({ id: 'trip-state' }, 'Idle');
    await board(app, MINJUN, SEOYEON);
    equal((await van.notices()).map(({ type }) => type).join(), 'boarding,boarding');
    equal((await van.trip()).state, 'active');
  },

  async '5. a cancelled alighting leaves no notice'(app, stage) {
    await app.install();
    const van = await openBoard(app, stage);
    await board(app, MINJUN);
    await app.tap({ id: `alight-${MINJUN}` });
    await app.tap({ id: `cancel-${MINJUN}` });
    await app.pass(2 * CANCEL_WINDOW);
    await seeStatus(app, MINJUN, 'aboard');
    await app.tap({ id: 'notice-log' });
    await app.see({ id: 'notice' }, 'Boarding');
    await app.seeNo(/Alighting/);
    equal((await van.notices()).length, 1);
  },

  async '6. the last alighting ends the trip and its recording'(app, stage) {
    await app.install();
    const van = await openBoard(app, stage);
    await board(app, MINJUN);
    await app.eventually(async () => ok((await van.trip()).pointCount > 0));
    ok(await app.isUsingLocation());
    await app.tap({ id: `alight-${MINJUN}` });
    await app.see({ id: 'countdown' });
    await app.pass(CANCEL_WINDOW);
    await app.see({ id: 'trip-state' }, 'Idle');
    await app.eventually(async () => ok(!(await app.isUsingLocation())));

    await app.install();
    await signIn(app, van.admin);
    await app.tap('Trips');
    await app.see({ button: 'Previous day' });
    await app.see('Ended');
  },

  async '8. a guardian who is not on KakaoTalk gets an SMS'(app, stage) {
    await app.install();
    const van = await openBoard(app, stage, [{ name: MINJUN, guardianPhone: '+821000008001' }]);
    await board(app, MINJUN);
    await app.eventually(async () => equal((await van.notices())[0]?.status, 'sent_sms'));
    await app.tap({ id: 'notice-log' });
    await app.see('Sent by SMS');
  },

  async '9. another academy’s student is refused, and nothing is shown'(app, stage) {
    const ours = await stage.addAcademy([]);
    const theirs = await stage.addAcademy([{ name: MINJUN }]);
    const request = `GET /students/${theirs.students[0]!.id}`;
    equal((await stage.ask<{ name: string }>(theirs.admin, request)).name, MINJUN);
    equal((await stage.ask<{ code: string }>(ours.admin, request)).code, 'not_found');

    await app.install();
    await signIn(app, ours.admin);
    await app.open(`/board/${theirs.route.id}`);
    await app.see(/This was not found/);
    await app.seeNo(new RegExp(MINJUN));
  },

  async '10. an alighting in airplane mode is refused'(app, stage) {
    await app.install();
    const van = await openBoard(app, stage);
    await board(app, MINJUN);
    await app.setAirplaneMode(true);
    await app.tap({ id: `alight-${MINJUN}` });
    await app.see({ id: 'countdown' });
    await app.pass(CANCEL_WINDOW);
    await app.see('No connection, notice not sent');
    await seeStatus(app, MINJUN, 'aboard');

    await app.setAirplaneMode(false);
    await app.pass(10 * SECOND);
    equal((await van.notices()).length, 1);
  },

  async '11. the call button opens the dialler once confirmed'(app, stage) {
    await app.install();
    await openBoard(app, stage, [{ name: MINJUN, guardianPhone: '+821000001234' }]);
    await app.tap({ id: `call-${MINJUN}` });
    await app.see({ id: 'dial-0' }, '010-0000-1234');
    equal(await app.dialled(), undefined);
    await app.tap({ id: 'dial-0' });
    await app.eventually(async () => equal(await app.dialled(), 'tel:01000001234'));
  },
};

/** A browser has no lock screen, and no background permission to grant. */
export const PHONE_CHECKS: Checks<PhoneDriver> = {
  async '7. five minutes with the screen locked record about ten points'(app, stage) {
    await app.install();
    const van = await openBoard(app, stage);
    await board(app, MINJUN);
    await app.lock();
    await app.pass(5 * MINUTE);

    await app.install();
    await signIn(app, van.admin);
    await app.open(`/admin/trips/${(await van.trip()).id}`);
    await app.see(/\b1[01] points/);
  },

  async '12. without background location the trip runs under a banner'(app, stage) {
    await app.install({ backgroundLocation: false });
    const van = await openBoard(app, stage);
    await board(app, MINJUN);
    await app.see(BACKGROUND_BANNER);
    equal((await van.trip()).state, 'active');

    await app.install();
    const permitted = await openBoard(app, stage);
    await board(app, MINJUN);
    await app.eventually(async () => ok((await permitted.trip()).pointCount > 0));
    await app.seeNo(BACKGROUND_BANNER);
  },
};
