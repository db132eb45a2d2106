import { expect, test } from 'vitest';
import { draftOfRoute, NEW_VISIT, RouteDraft } from './route-draft';

/** One letter is one visit. */
function renamed(saved: string, typed: string) {
  const savedNames = saved.split('');
  const visits = typed
    .split('')
    .map((stopName, index) => ({ ...NEW_VISIT, stopName, savedName: savedNames[index] ?? null }));
  const { renamedStops } = RouteDraft.parse({ ...draftOfRoute(), name: '1', visits, savedNames });
  return renamedStops.map(({ from, to }) => from + to).join();
}

test.each([
  ['every visit of a stop is given a new name', 'aba', 'cbc', 'ac'],
  ['a renamed stop gains a second visit', 'ab', 'cbc', 'ac'],
  ['only one of two visits changes', 'aba', 'cba', ''],
  ['a visit becomes another stop’s second', 'ab', 'aa', ''],
  ['a visit takes the name of one that was removed', 'ab', 'b', ''],
  ['two stops are given one name', 'ab', 'cc', ''],
])('which stops are renamed when %s', (_, saved, typed, expected) => {
  expect(renamed(saved, typed)).toBe(expected);
});
