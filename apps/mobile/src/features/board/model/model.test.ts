import type { Board, Elsewhere, Run } from '@pickup/core/contract/board';
import type { Notice } from '@pickup/core/contract/notice';
import { routeLine } from '@pickup/core/runs/route-line';
import { describe, expect, test } from 'vitest';
import { aBoard, aRider, aSend, NOW } from '../../../../test/boards';
import type { SendRow } from '../sends/pending-send';
import { cardsOf } from './cards';
import { followingRun } from './following-run';
import { foresee, headCount, ridersInVan } from './foresee';
import { groupsOf, rowsOf } from './groups';
import { hintOf } from './hints';
import { nextStep, visitDue } from './steps';
import { stopsToDrive } from './stops-to-drive';
import { isTicked, lastingTicks, tickOn } from './ticks';

const ids = (children: readonly { id: string }[]) => children.map(({ id }) => id);

function viewOf(board: Board, ...sends: SendRow[]) {
  const cards = cardsOf(board, sends, NOW);
  const line = routeLine(board, cards);
  return {
    cards,
    groups: groupsOf(board, cards, line),
    step: nextStep(visitDue(board, line)),
  };
}

describe('sends that the server does not have yet', () => {
  const board = aBoard(aRider('a'), aRider('b'), aRider('c', null, '학교', { status: 'aboard' }));
  const sends = [
    aSend('boarding', 'a', 'sending'),
    aSend('alighting', 'a', 'cancellable'),
    aSend('boarding', 'b', 'failed'),
    aSend('alighting', 'c', 'failed'),
  ];

  test('those under way apply in order, and failed ones change no status', () => {
    const statuses = foresee(board.students, sends).map(({ status }) => status);
    expect(statuses).toEqual(['alighted', 'waiting', 'aboard']);
    expect(ids(ridersInVan(board.students, sends))).toEqual(['b', 'c']);
  });

  test('the head count adds them to the children of the van’s other runs', () => {
    expect(headCount({ ...board, van: { ...board.van, aboardOtherRuns: 6 } }, sends)).toBe(8);
  });

  test('an unsent boarding stops counting once another phone has taken the child off', () => {
    const lastEventAt = '2027-03-08T06:10:00Z';
    const alighted = aRider('a', null, '학교', { status: 'alighted', lastEventAt });
    expect(ridersInVan([alighted], [aSend('boarding', 'a', 'failed')])).toEqual([]);
  });
});

describe('a loop', () => {
  const loop = aBoard(
    aRider('comes', 'to_academy', '공원'),
    aRider('goes', 'from_academy', '공원'),
    aRider('met', 'from_academy', '공원', { handoverTo: ['할머니'] }),
    aRider('plain'),
    aRider('never', null, '', { rides: [] }),
  );
  const atTheDoor = [aSend('boarding', 'goes'), aSend('boarding', 'met')];
  const taps = [
    ...atTheDoor,
    aSend('alighting', 'goes'),
    aSend('alighting', 'met'),
    aSend('boarding', 'comes'),
  ];

  test('each child has one card, and no tap moves a row', () => {
    for (let made = 0; made <= taps.length; made++) {
      expect(
        rowsOf(viewOf(loop, ...taps.slice(0, made)).groups)
          .map(({ key }) => key)
          .join(' '),
      ).toBe(
        'departure/gettingOn 공원1/gettingOff goes met 공원1/gettingOn comes return/gettingOff plain plain notToday never',
      );
    }
  });

  test('a search keeps only the headings of those it finds', () => {
    const { cards, groups } = viewOf(loop);
    const keys = rowsOf(groups, new Set(cards.slice(0, 1))).map(({ key }) => key);
    expect(keys).toEqual(['공원1/gettingOn', 'comes']);
  });

  test.each([
    [0, 'boarding', ['goes', 'met'], true],
    [2, 'alighting', ['goes'], false],
    [3, 'alighting', ['met'], true],
    [4, 'boarding', ['comes'], true],
    [5, 'arrival', ['comes'], true],
  ])('after %i taps the next step is the %s of %j', (made, type, children, all) => {
    const { step } = viewOf(loop, ...taps.slice(0, made));
    expect({ ...step, cards: ids(step!.cards) }).toEqual({ type, cards: children, all });
  });

  test('the driver sees what is left of it', () => {
    const left = (...sends: SendRow[]) =>
      stopsToDrive({ ...loop, students: foresee(loop.students, sends) }).map(
        ({ key, off, on }) => `${key} -${off} +${on}`,
      );
    expect(left()).toEqual(['departure -0 +2', '공원1 -2 +1', 'return -1 +0']);
    expect(left(...taps.slice(0, 3))).toEqual(['공원1 -1 +1', 'return -1 +0']);
    expect(left(...taps)).toEqual(['return -1 +0']);
  });
});

test('rides with no direction are one list in driving order, with no heading and no step', () => {
  const { groups, step } = viewOf(aBoard(aRider('last', null, '아파트'), aRider('first')));
  expect(rowsOf(groups).map(({ key }) => key)).toEqual(['first', 'last']);
  expect(step).toBeUndefined();
});

test('a child who is aboard another van is not boarded with the rest', () => {
  const away = aRider('away', 'to_academy', '학교', { aboardElsewhere: true });
  const { step } = viewOf(aBoard(away, aRider('here', 'to_academy')));
  expect(step).toMatchObject({ cards: [{ id: 'here' }], all: false });
});

test.each(['boarding', 'no_show', 'walking_departure'] as const)(
  'a %s hides a tick while it can be cancelled, and then ends it',
  (type) => {
    const board = aBoard(aRider('a'));
    const ticks = viewOf(board).cards.map(tickOn);
    const counting = viewOf(board, aSend(type, 'a', 'cancellable')).cards;
    expect(isTicked(ticks, counting[0]!)).toBe(false);
    expect(lastingTicks(ticks, counting)).toEqual(ticks);
    expect(lastingTicks(ticks, viewOf(board, aSend(type, 'a')).cards)).toEqual([]);
  },
);

test('a no-show is a hint on later runs, and not on those already made', () => {
  const elsewhere = { type: 'no_show', occurredAt: '2027-03-08T06:30:00Z' } as Elsewhere;
  const later = aRider('a', 'from_academy', '학교', { elsewhere });
  expect(hintOf(later)).toBe(elsewhere);
  expect(hintOf(foresee([later], [aSend('boarding', 'a')])[0]!)).toBeNull();
});

test('the following run is the same van’s next with anybody to collect', () => {
  const run = (departureTime: string, waiting = 3, vehicleId: string | null = null) =>
    ({ departureTime, waiting, trip: null, route: { vehicleId } }) as Run;
  const runs = [
    run('18:00'),
    run('14:00'),
    run('16:00', 0),
    run('16:30', 3, 'other'),
    run('17:00'),
  ];
  expect(followingRun(runs, { ...aBoard(), departureTime: '15:00' })?.departureTime).toBe('17:00');
});

test('a failed notice stays on the card until a later one reaches that guardian', () => {
  const notice = (recipient: string, occurredAt: string, status: string, more = {}) =>
    ({ studentId: 'a', type: 'boarding', recipient, occurredAt, status, ...more }) as Notice;
  const notices = [
    notice('mother', '15:00', 'failed'),
    notice('father', '15:00', 'failed'),
    notice('mother', '15:20', 'sent_sms'),
    notice('father', '15:20', 'queued'),
    notice('aunt', '15:00', 'failed', { withdrawn: true }),
    notice('uncle', '15:00', 'failed', { type: 'approach' }),
  ];
  const cards = cardsOf(aBoard(aRider('a'), aRider('b')), [], NOW, notices);
  expect(cards.map(({ failedNotices }) => failedNotices)).toEqual([[notices[1]], []]);
});
