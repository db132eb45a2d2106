import { EXAMPLE_VALUES, fillTemplate, TEMPLATES } from '@pickup/core/messages/templates';
import * as fc from 'fast-check';
import { expect, test } from 'vitest';
import { assertFitsText } from '../testing/phones.ts';
import { fitsOneSms, toSmsText } from './sms-text.ts';

test.for([
  ['박똠', '박또ㅁ'],
  ['믜샾', 'ㅁㅡㅣ샤ㅍ'],
  ['김민준'.normalize('NFD'), '김민준'],
  ['Nguyễn Đức André', 'Nguyen Duc Andre'],
  ['A–B\u00a0동\u200b', 'A-B 동'],
  ['별🌟반', '별?반'],
] as const)('%s is written as %s', ([text, written]) => {
  expect(toSmsText(text)).toBe(written);
});

test('the templates need no change', () => {
  for (const { kakao } of Object.values(TEMPLATES)) expect(toSmsText(kakao)).toBe(kakao);
});

test('every Hangul syllable stays readable', () => {
  for (let code = 0xac00; code <= 0xd7a3; code++) {
    const written = toSmsText(String.fromCharCode(code));
    assertFitsText(written, 'SMS');
    expect(written).not.toContain('?');
  }
});

test('any text can be carried', async () => {
  await fc.assert(
    fc.property(fc.string({ unit: 'grapheme', maxLength: 20 }), (text) => {
      assertFitsText(toSmsText(text), 'LMS');
    }),
  );
});

test('one SMS holds 90 bytes, two to a syllable', () => {
  expect([fitsOneSms('가'.repeat(45)), fitsOneSms(`${'가'.repeat(45)}.`)]).toEqual([true, false]);
});

test.for([
  'boarding',
  'alighting',
  'arrival',
  'walking_departure',
  'no_show',
  'correction',
] as const)('the plain wording of %s is one SMS', (code) => {
  expect(fitsOneSms(fillTemplate(TEMPLATES[code].plain, EXAMPLE_VALUES))).toBe(true);
});
