import { randomUUID } from 'node:crypto';
import { CANCEL_WINDOW } from '@pickup/core/runs/taps';
import { DAY, MINUTE, SECOND } from '@pickup/core/seoul-time';
import { screen } from '@testing-library/react-native';
import {
  board,
  MINJUN,
  openBoard,
  seeStatus,
  SEOYEON,
  signIn,
  tapBoarding,
} from '../../../e2e/acceptance/steps';
import { notificationCentre } from './notification-centre';
import { phone, stage } from './phone-driver';

afterEach(() => void (notificationCentre.allowed = true));

test('with no signal, the system holds an alarm for as long as a child is aboard', async () => {
  await phone.install();
  await openBoard(phone, stage);
  await phone.setAirplaneMode(true);
  expect(notificationCentre.alarms).toEqual([]);

  await tapBoarding(phone, MINJUN);
  await phone.pass(SECOND);
  await phone.lock();
  await phone.eventually(() => expect(notificationCentre.alarms).toHaveLength(30));
  const wait = notificationCentre.alarms[0]! - Date.now();
  expect(wait).toBeGreaterThan(5 * MINUTE);
  expect(wait).toBeLessThan(60 * MINUTE);

  await phone.unlock();
  await phone.pass(SECOND);
  await phone.tap({ id: `alight-${MINJUN}` });
  await phone.pass(CANCEL_WINDOW);
  await phone.eventually(() => expect(notificationCentre.alarms).toEqual([]));
});

test('swiping the app away leaves the alarm set', async () => {
  await phone.install();
  await openBoard(phone, stage);
  await board(phone, MINJUN);
  await screen.unmount();
  await phone.pass(SECOND);
  await phone.eventually(() => expect(notificationCentre.alarms).toHaveLength(30));
});

test('on a trip that a colleague started, it is set once this phone has tapped a child', async () => {
  await phone.install();
  const { admin, route, students } = await openBoard(phone, stage);
  const tap = { routeId: route.id, type: 'boarding', studentIds: [students[0]!.id] };
  await stage.ask(admin, 'POST /sends', { ...tap, localId: randomUUID() });
  await phone.lock();
  await phone.unlock();
  await phone.pass(SECOND);
  await seeStatus(phone, MINJUN, 'aboard');
  expect(notificationCentre.alarms).toEqual([]);

  await board(phone, SEOYEON);
  await phone.eventually(() => expect(notificationCentre.alarms).toHaveLength(30));
});

test('an alarm that has rung itself out unanswered starts again when the app is opened', async () => {
  await phone.install();
  await openBoard(phone, stage);
  await board(phone, MINJUN);
  await phone.setAirplaneMode(true);
  await phone.lock();
  jest.setSystemTime(Date.now() + 60 * MINUTE);
  const ahead = () => notificationCentre.alarms.filter((moment) => moment > Date.now());
  expect(ahead()).toEqual([]);

  await phone.unlock();
  await phone.eventually(() => expect(ahead().length).toBeGreaterThanOrEqual(20));
});

test('a phone whose notifications are blocked says so, and again the next day', async () => {
  notificationCentre.allowed = false;
  await phone.install();
  await signIn(phone, (await stage.addAcademy([{ name: MINJUN }])).chaperone);
  const remedy = { button: 'Open system settings' };
  await phone.see(remedy);
  await phone.tap({ button: 'Not now' });
  await phone.seeNo(remedy);

  await phone.lock();
  jest.setSystemTime(await stage.advance(DAY));
  await phone.unlock();
  await phone.pass(MINUTE);
  await phone.see(remedy);
});
