import * as fc from 'fast-check';
import { expect, test } from 'vitest';
import { formatMobile, formatPhone, parseMobile } from './phone.ts';

const fourDigits = fc.stringMatching(/^[0-9]{4}$/);

test('every usual way of typing a number gives the same one', async () => {
  const prefix = fc.constantFrom('010', '10', '(010)', '+82 10', '+82 (0)10', '8210', '０１０');
  const separator = fc.constantFrom('', '-', ' ', '.', ' - ', '–');
  await fc.assert(
    fc.property(prefix, fourDigits, fourDigits, separator, (start, middle, end, between) => {
      const parsed = parseMobile(` ${[start, middle, end].join(between)} `);
      expect(parsed).toBe(`+8210${middle}${end}`);
      expect(formatMobile(parsed!)).toBe(`010-${middle}-${end}`);
    }),
  );
});

test('a number copied from a phone’s contacts loses its invisible marks', () => {
  expect(parseMobile('\u202d010-0000-1234\u202c')).toBe('+821000001234');
});

test.each([
  ['a digit short', '010-000-1234'],
  ['a digit long', '010-0000-12345'],
  ['a land line', '02-000-1234'],
  ['foreign', '+1 202 555 0100'],
  ['rounded by a spreadsheet', '8.21E+11'],
  ['two numbers', '010-0000-1234 / 010-0000-5678'],
  ['empty', ''],
])('refuses what is %s', (_, typed) => {
  expect(parseMobile(typed)).toBeNull();
});

test.each([
  ['020001234', '02-000-1234'],
  ['+82 2 0000 1234', '02-0000-1234'],
  ['(031) 000.1234', '031-000-1234'],
  ['01000001234', '010-0000-1234'],
  ['050700001234', '0507-0000-1234'],
  ['15880000', '1588-0000'],
  ['+1 202 555 0100', '+1 202 555 0100'],
  ['', ''],
])('an academy’s number typed as %j is shown as %j', (typed, shown) => {
  expect(formatPhone(typed)).toBe(shown);
});
