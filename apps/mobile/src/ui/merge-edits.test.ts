import * as fc from 'fast-check';
import { expect, test } from 'vitest';
import { mergeEdits } from './merge-edits';

const stop = (name: string, time = '15:00') => ({ name, time, savedAs: { name } as object | null });
const [school, park, bank] = [stop('학교'), stop('공원'), stop('은행')];
const merged = (mine: (typeof park)[], theirs: (typeof park)[]) =>
  mergeEdits({ opened: [school, park, bank], mine, theirs });

const drafts = fc.record({
  name: fc.constantFrom('가', '나', null),
  weekdays: fc.subarray([1, 2, 3, 4, 5]),
  stops: fc.shuffledSubarray([school, park, bank, stop('집')]),
});

test('an untouched form becomes what the other person saved', async () => {
  await fc.assert(
    fc.property(drafts, drafts, (opened, theirs) => {
      expect(mergeEdits({ opened, mine: opened, theirs })).toEqual({ value: theirs, clashes: [] });
    }),
  );
});

test('where nobody else changed anything, every edit stays', async () => {
  await fc.assert(
    fc.property(drafts, drafts, (opened, mine) => {
      const { value, clashes } = mergeEdits({ opened, mine, theirs: opened });
      expect({ ...value, weekdays: value.weekdays.sort() }).toEqual(mine);
      expect(clashes).toEqual([]);
    }),
  );
});

test('a set takes both people’s additions and removals', () => {
  expect(mergeEdits({ opened: [1, 2, 3], mine: [2, 3, 4], theirs: [1, 3, 5] }).value).toEqual([
    3, 5, 4,
  ]);
});

test('an edit follows its row when the other person moves or renames it', () => {
  const mine = [school, stop('공원', '16:00'), bank];
  expect(merged(mine, [park, bank, school]).value).toEqual([mine[1], bank, school]);
  expect(merged(mine, [school, stop('놀이터'), bank]).value).toEqual([
    school,
    stop('놀이터', '16:00'),
    bank,
  ]);
});

test('a removed row stays removed, unless it was renamed here', () => {
  const theirs = [school, bank];
  expect(merged([school, stop('공원', '16:00'), bank], theirs).value).toEqual(theirs);
  expect(merged([school, { ...park, name: '집' }, bank], theirs).value).toEqual([
    ...theirs,
    { ...stop('집'), savedAs: null },
  ]);
});

test('removing a row does not remove what the other person put in its place', () => {
  const theirs = [school, stop('놀이터'), bank];
  expect(merged([school, bank], theirs).value).toEqual(theirs);
});

test('a field that both changed keeps this person’s value, and is named where it now stands', () => {
  expect(merged([school, park, stop('은행', '16:00')], [stop('은행', '17:00')])).toEqual({
    value: [stop('은행', '16:00')],
    clashes: [['0', 'time']],
  });
});
