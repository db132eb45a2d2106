import { listNotices } from '@pickup/core/contract/notices';
import { closeTrip } from '@pickup/core/contract/sends';
import { DAY, MINUTE } from '@pickup/core/seoul-time';
import { afterAll, expect, onTestFinished, test } from 'vitest';
import { carry, depart, GUEST, tap, type Move } from './crew';
import { aPhone, type Signal } from './phone';
import { addStage, startStillServer } from './stage';

const server = await startStillServer();
afterAll(server.close);

async function setUp(signal: Signal) {
  const stage = await addStage(server);
  const phone = aPhone(stage.chaperone, server.clock);
  onTestFinished(() => phone.log().close());
  await phone.fetchAhead();
  phone.signal = signal;
  const board = () => phone.boards()[0]!;
  return {
    ...stage,
    phone,
    board,
    make: (deedOn: Move['deedOn']) => phone.do(deedOn(board(), phone.boards())),
    phases: () => phone.entries().map(({ phase }) => phase),
    notices: () => stage.chaperone.call(listNotices, { query: {} }),
    regainSignal: () => {
      phone.signal = 'good';
      return phone.log().recheck();
    },
  };
}

test('when the signal returns the phone calls once, and a new tap waits for the same press', async () => {
  const { phone, make, phases, notices, regainSignal } = await setUp('none');
  await make(tap('boarding', '강도윤'));
  expect(phases()).toEqual(['unsent']);
  expect(phone.callsForPress).toBe(0);

  await regainSignal();
  await make(tap('alighting', '강도윤'));
  expect(phone.callsForPress).toBe(1);
  expect(await notices()).toEqual([]);

  await phone.log().sendAll();
  expect(await notices()).toMatchObject([{ type: 'boarding' }, { type: 'alighting' }]);
});

test('a send that never arrived is unknown until the server says so', async () => {
  const { make, phases, notices, regainSignal } = await setUp('deadSpot');
  await make(tap('boarding', '강도윤'));
  expect(phases()).toEqual(['unknown']);
  await regainSignal();
  expect(phases()).toEqual(['unsent']);
  expect(await notices()).toEqual([]);
});

test('a send whose reply was lost is unknown, and clears with no press', async () => {
  const { phone, make, phases, notices, regainSignal } = await setUp('repliesLost');
  await make(tap('boarding', '강도윤'));
  expect(phases()).toEqual(['unknown']);
  await regainSignal();
  expect(phases()).toEqual([]);
  expect(phone.callsForPress).toBe(0);
  expect(await notices()).toHaveLength(1);
});

test('what tells no guardian goes by itself', async () => {
  const { first, make, regainSignal } = await setUp('none');
  await make(depart);
  await regainSignal();
  expect((await first.board()).trip).toMatchObject({ state: 'active' });
});

test('a store that fails is reported, and stops no notice', async () => {
  const { phone, make, notices } = await setUp('good');
  phone.storeFails = true;
  await make(tap('boarding', '강도윤'));
  expect(phone.log().state.getState().unsaved).toBe(true);
  expect(await notices()).toHaveLength(1);
});

test('an entry that expires is reported until that is dismissed, and its child is erased', async () => {
  const { phone, make } = await setUp('none');
  const losses = () => phone.log().state.getState().losses;
  await make(tap('boarding', '강도윤', '김민준'));
  const madeAt = server.clock.now().getTime();
  server.clock.advance(3 * DAY + MINUTE);
  await phone.restart();
  await phone.restart();
  expect(losses()).toMatchObject([
    { expired: { madeAt, what: 'boarding', children: 2, mayHaveGone: false } },
  ]);
  expect(phone.stored).not.toContain('강도윤');

  phone.log().dismissLosses();
  await new Promise(setImmediate);
  await phone.restart();
  expect(losses()).toEqual([]);
});

test('an entry that cannot be read is reported, and the others go', async () => {
  const { phone, make, notices, regainSignal } = await setUp('none');
  await make(tap('no_show', '강도윤'));
  await make(tap('boarding', '김민준'));
  await new Promise(setImmediate);
  phone.stored = phone.stored.replace('no_show', 'no_shXw');
  await phone.restart();
  await regainSignal();
  await phone.log().sendAll();
  expect(phone.log().state.getState().losses).toHaveLength(1);
  expect(await notices()).toMatchObject([{ studentName: '김민준' }]);
});

test('a child whose name was mistyped is counted until it is put right, and keeps their time', async () => {
  const { phone, board, make, notices, regainSignal } = await setUp('none');
  await make(carry('한시오'));
  await make(tap('boarding', '한시오'));
  const occurredAt = server.clock.now().toISOString();
  server.clock.advance(5 * MINUTE);
  await regainSignal();
  await phone.log().sendAll();
  expect(phone.entries()).toMatchObject([{ outcome: { refusal: 'unknown_name' } }]);
  expect(board().van.headCount).toBe(1);

  const { outcome } = await phone.log().add(carry(GUEST)(board()));
  phone.log().identify(phone.entries()[0]!.localId, outcome!.madeId!);
  await phone.log().recheck();
  expect(phone.entries()).toEqual([]);
  expect(board().van.headCount).toBe(1);
  expect(await notices()).toMatchObject([{ studentName: GUEST, occurredAt }]);
});

test('a run refused for a trip that another phone left open goes once that is closed', async () => {
  const { phone, first, make, notices, regainSignal } = await setUp('none');
  const [forgotten] = await first.tap('boarding', [first.students[1]]);
  server.clock.advance(DAY);
  await make(tap('boarding', '강도윤'));
  server.clock.advance(5 * MINUTE);
  await regainSignal();
  await phone.log().sendAll();
  expect(phone.entries()).toMatchObject([{ outcome: { refusal: 'trip_left_open' } }]);

  const children = [{ studentId: forgotten!.studentId!, reason: '집에 도착' }];
  await first.chaperone.call(closeTrip, { params: { id: forgotten!.tripId! }, body: { children } });
  phone.log().repeatRefused();
  await phone.log().recheck();
  expect(await notices()).toMatchObject([{ studentName: '강도윤' }]);
});
