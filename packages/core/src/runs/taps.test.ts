import * as fc from 'fast-check';
import { expect, test } from 'vitest';
import { aChild, aRun } from '../../test/timetable.ts';
import type { Rider } from '../contract/board.ts';
import { applyTap } from './apply-tap.ts';
import { riderOf } from './rider.ts';
import { judgeTap, NOTICE_TYPES, skipReason, type NoticeType } from './taps.ts';

const NOW = Date.parse('2027-03-08T06:00:00Z');
const LATER = NOW + 60_000;

const child = (fields: Partial<Rider> = {}): Rider => ({
  ...riderOf(aChild(), aRun(), NOW),
  ...fields,
});

const judge = (rider: Rider, type: NoticeType, ageMs = 0, studentIds = [rider.id]) =>
  skipReason(rider, { type, studentIds, tappedAt: NOW - ageMs }, NOW);

test.each([
  ['boarding', { status: 'waiting' }, null],
  ['boarding', { status: 'alighted' }, null],
  ['boarding', { status: 'walked' }, null],
  ['boarding', { aboardElsewhere: true }, null],
  ['boarding', { status: 'aboard' }, 'already_aboard'],
  ['alighting', { status: 'aboard' }, null],
  ['alighting', { status: 'waiting' }, 'not_aboard'],
  ['alighting', { aboardElsewhere: true }, 'not_aboard'],
  ['arrival', { status: 'aboard' }, null],
  ['arrival', { status: 'alighted' }, 'not_aboard'],
  ['walking_departure', { status: 'waiting' }, null],
  ['walking_departure', { status: 'alighted' }, null],
  ['walking_departure', { status: 'alighted', onActiveTrip: true }, 'trip_not_ended'],
  ['walking_departure', { status: 'aboard' }, 'aboard_a_van'],
  ['walking_departure', { aboardElsewhere: true }, 'aboard_a_van'],
  ['walking_departure', { status: 'walked' }, 'already_walked'],
  ['no_show', { status: 'waiting' }, null],
  ['no_show', { status: 'aboard' }, 'already_aboard'],
  ['no_show', { aboardElsewhere: true }, 'aboard_a_van'],
  ['no_show', { status: 'walked' }, 'not_waiting'],
] as const)('%s of %o is skipped for: %s', (type, standing, reason) => {
  expect(judge(child(standing), type)).toBe(reason);
});

test('a tap is stale once an event is more than 30 s newer', () => {
  const seen = child({ lastEventAt: new Date(NOW).toISOString() });
  expect(judge(seen, 'walking_departure', 30_000)).toBeNull();
  expect(judge(seen, 'walking_departure', 30_001)).toBe('stale_tap');
});

test('only a newer event on its own run makes a boarding stale', () => {
  const occurredAt = new Date(NOW).toISOString();
  const statusEvent = { id: 'event', type: 'arrival', occurredAt, place: null } as const;
  expect(judge(child({ lastEventAt: occurredAt }), 'boarding', 600_000)).toBeNull();
  expect(judge(child({ status: 'alighted', statusEvent }), 'boarding', 600_000)).toBe('stale_tap');
});

test('a newer event on another run never leaves aboard a child who got off', () => {
  const aboard = child({ status: 'aboard', lastEventAt: new Date(NOW).toISOString() });
  expect(judge(aboard, 'arrival', 600_000)).toBeNull();
});

test('a child with named people is not let off in bulk, unless they have long gone', () => {
  const handedOver = child({ status: 'aboard', handoverTo: ['할머니'] });
  expect(judge(handedOver, 'alighting')).toBeNull();
  expect(judge(handedOver, 'alighting', 0, ['child', 'other'])).toBe('needs_handover');
  expect(judge(handedOver, 'alighting', 600_000, ['child', 'other'])).toBeNull();
  expect(judge({ ...handedOver, handoverTo: [] }, 'alighting', 0, ['child', 'other'])).toBeNull();
});

const IDS = ['a', 'b', 'c', 'd'];
const taps = fc.record({
  type: fc.constantFrom(...NOTICE_TYPES),
  studentIds: fc.subarray(IDS, { minLength: 1 }),
  tappedAt: fc.integer({ min: NOW, max: NOW + 45_000 }),
});
const boards = fc.array(taps).map((history) =>
  history.reduce(
    (riders, tap) => applyTap(riders, tap, LATER),
    IDS.map((id) => child({ id })),
  ),
);

test('each tapped child is either accepted or skipped', async () => {
  await fc.assert(
    fc.property(boards, taps, (board, tap) => {
      const { accepted, skipped } = judgeTap(board, tap, LATER);
      const judged = [...accepted.map(({ id }) => id), ...skipped.map((it) => it.studentId)];
      expect(judged.sort()).toEqual(tap.studentIds);
    }),
  );
});

test('a child leaves the van only by their own alighting or arrival', async () => {
  await fc.assert(
    fc.property(boards, taps, (board, tap) => {
      const left = applyTap(board, tap, LATER)
        .filter(({ status }, index) => status !== 'aboard' && board[index]!.status === 'aboard')
        .map(({ id }) => id);
      const letOff = ['alighting', 'arrival'].includes(tap.type) ? tap.studentIds : [];
      expect(letOff).toEqual(expect.arrayContaining(left));
    }),
  );
});

test('a double tap tells nobody twice', async () => {
  await fc.assert(
    fc.property(boards, taps, (board, tap) => {
      expect(judgeTap(applyTap(board, tap, LATER), tap, LATER).accepted).toEqual([]);
    }),
  );
});
