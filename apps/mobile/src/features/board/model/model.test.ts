import type { Board, Elsewhere, Run } from '@pickup/core/contract/board';
import type { Notice } from '@pickup/core/contract/notice';
import type { User } from '@pickup/core/contract/user';
import { routeLine } from '@pickup/core/runs/route-line';
import { describe, expect, test } from 'vitest';
import type { LogEntry } from '@/log/entry';
import { layOver } from '@/log/lay-over';
import { aBoard, aRider, aTap, NOW } from '../../../../test/boards';
import { cardsOf } from './cards';
import { followingRun } from './following-run';
import { groupCards, rowsOf } from './groups';
import { hintOf } from './hints';
import { nextStep, visitDue } from './steps';
import { stopsToDrive } from './stops-to-drive';
import { isTicked, lastingTicks, tickOn } from './ticks';

const ids = (children: readonly { id: string }[]) => children.map(({ id }) => id);

function viewOf(confirmed: Board, ...entries: LogEntry[]) {
  const board = layOver([confirmed], entries, {} as User)[0]!;
  const cards = cardsOf({ board, confirmed, entries }, NOW);
  const line = routeLine(board, cards);
  return {
    board,
    cards,
    groups: groupCards(board, cards, line),
    step: nextStep(visitDue(board, line)),
  };
}

describe('sends that the server does not have yet', () => {
  const board = aBoard(aRider('a'), aRider('b'), aRider('c', null, '학교', { status: 'aboard' }));
  const sends = [
    aTap('boarding', 'a', 'sending'),
    aTap('alighting', 'a', 'cancellable'),
    aTap('boarding', 'b', 'unsent'),
    aTap('alighting', 'c', 'unsent'),
  ];

  test('they apply in order, and an unsent one shows beside an unchanged status', () => {
    expect(viewOf(board, ...sends).cards).toMatchObject([
      { status: 'alighted', sending: true, unsent: undefined },
      { status: 'aboard', confirmed: 'waiting', unsent: { type: 'boarding' } },
      { status: 'alighted', confirmed: 'aboard', unsent: { type: 'alighting' } },
    ]);
  });

  test('the head count adds them to the children of the van’s other runs', () => {
    const shared = { ...board, van: { ...board.van, aboardOtherRuns: 6 } };
    expect(viewOf(shared, ...sends).board.van.headCount).toBe(7);
  });

  test('an unsent boarding counts though the child was taken off the route', () => {
    expect(viewOf(aBoard(), aTap('boarding', 'a', 'unsent')).board.van.headCount).toBe(1);
  });

  test('an unsent boarding stops counting once another phone has taken the child off', () => {
    const occurredAt = '2027-03-08T06:10:00Z';
    const statusEvent = { id: 'event', type: 'arrival', occurredAt, place: null } as const;
    const alighted = aBoard(aRider('a', null, '학교', { status: 'alighted', statusEvent }));
    expect(viewOf(alighted, aTap('boarding', 'a', 'unsent')).board.van.headCount).toBe(0);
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
  const atTheDoor = [aTap('boarding', 'goes'), aTap('boarding', 'met')];
  const taps = [
    ...atTheDoor,
    aTap('alighting', 'goes'),
    aTap('alighting', 'met'),
    aTap('boarding', 'comes'),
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
    const first = cards.slice(0, 1);
    const holding = groups.filter((group) => group.cards.some((card) => first.includes(card)));
    const keys = rowsOf(groups, new Map(holding.map((group) => [group, first]))).map(
      ({ key }) => key,
    );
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
    const left = (...sends: LogEntry[]) =>
      stopsToDrive(viewOf(loop, ...sends).board).map(({ key, off, on }) => `${key} -${off} +${on}`);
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
    const counting = viewOf(board, aTap(type, 'a', 'cancellable')).cards;
    expect(isTicked(ticks, counting[0]!)).toBe(false);
    expect(lastingTicks(ticks, counting)).toEqual(ticks);
    expect(lastingTicks(ticks, viewOf(board, aTap(type, 'a')).cards)).toEqual([]);
  },
);

test('a no-show is a hint on later runs, and not on those already made', () => {
  const elsewhere = { type: 'no_show', occurredAt: '2027-03-08T06:30:00Z' } as Elsewhere;
  const later = aRider('a', 'from_academy', '학교', { elsewhere });
  expect(hintOf(later)).toBe(elsewhere);
  expect(hintOf(viewOf(aBoard(later), aTap('boarding', 'a')).cards[0]!)).toBeNull();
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
  const board = aBoard(aRider('a'), aRider('b'));
  const cards = cardsOf({ board, confirmed: board, entries: [] }, NOW, notices);
  expect(cards.map(({ failedNotices }) => failedNotices)).toEqual([[notices[1]], []]);
});
