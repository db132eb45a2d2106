import { expect, test } from 'vitest';
import { Fault } from './problems.ts';

test('a fault quotes only the start of a long cell, and never half a character', () => {
  const start = '가'.repeat(99);
  expect(new Fault('bad_text', `${start}나`).value).toBe(`${start}나`);
  expect(new Fault('bad_text', `${start}나다`).value).toBe(`${start}나…`);
  expect(new Fault('bad_text', `${start}🚌`).value.isWellFormed()).toBe(true);
});
