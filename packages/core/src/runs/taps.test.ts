import * as fc from 'fast-check';
import { expect, test } from 'vitest';
import { applyTap, judgeTap, NOTICE_TYPES, skipReason, type Standing } from './taps.ts';

const NOW = Date.parse('2027-03-08T06:00:00Z');
const child = (fields: Partial<Standing> = {}): Standing => ({
  id: 'a',
  status: 'waiting',
  onActiveTrip: false,
  aboardElsewhere: false,
  lastEventAt: null,
  ...fields,
});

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
] as const)('%s of %o is skipped for: %s', (type, standing, reason) => {
  expect(skipReason(child(standing), { type, tappedAt: NOW })).toBe(reason);
});

test('a tap is stale once an event is more than 30 s newer', () => {
  const seen = child({ lastEventAt: new Date(NOW).toISOString() });
  expect(skipReason(seen, { type: 'boarding', tappedAt: NOW - 30_000 })).toBeNull();
  expect(skipReason(seen, { type: 'boarding', tappedAt: NOW - 30_001 })).toBe('stale_tap');
});

const IDS = ['a', 'b', 'c', 'd'];
const taps = fc.record({
  type: fc.constantFrom(...NOTICE_TYPES),
  studentIds: fc.subarray(IDS, { minLength: 1 }),
  tappedAt: fc.integer({ min: NOW, max: NOW + 45_000 }),
});
const boards = fc.array(taps).map((history) =>
  history.reduce(
    applyTap<Standing>,
    IDS.map((id) => child({ id })),
  ),
);

test('each tapped child is either accepted or skipped', async () => {
  await fc.assert(
    fc.property(boards, taps, (board, tap) => {
      const { accepted, skipped } = judgeTap(board, tap);
      const judged = [...accepted.map(({ id }) => id), ...skipped.map((it) => it.studentId)];
      expect(judged.sort()).toEqual(tap.studentIds);
    }),
  );
});

test('a child leaves the van only by their own alighting or arrival', async () => {
  await fc.assert(
    fc.property(boards, taps, (board, tap) => {
      const left = applyTap(board, tap)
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
      expect(judgeTap(applyTap(board, tap), tap).accepted).toEqual([]);
    }),
  );
});
