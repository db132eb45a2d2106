import { expect, test } from 'vitest';
import { isTooLate } from './too-late.ts';

test.for([
  ['boarding', '03-08T15:00', '03-08T15:59', false],
  ['boarding', '03-08T15:00', '03-08T16:01', true],
  ['boarding', '03-08T15:00', '03-08T14:58', false],
  ['boarding', '12-08T15:00', '03-08T15:00', true],
  ['approach', '03-08T15:00', '03-08T15:03', true],
  ['correction', '03-08T15:00', '03-08T23:59', false],
  ['correction', '03-08T15:00', '03-09T00:00', true],
  ['correction', '03-08T23:59', '03-09T00:30', false],
] as const)('a %s of %s is too late at %s: %s', ([type, occurred, now, expected]) => {
  const inSeoul = (moment: string) => `2027-${moment}:00+09:00`;
  const message = { type, occurredAt: inSeoul(occurred), resentAt: null, alertIsOpen: null };
  expect(isTooLate(message, inSeoul(now))).toBe(expected);
});
