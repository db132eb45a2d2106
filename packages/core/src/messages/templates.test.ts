import { describe, expect, test } from 'vitest';
import { EXAMPLE_VALUES, fillTemplate, TEMPLATES, variablesIn } from './templates.ts';

/** Who it is for, what they did to get it, and that it comes repeatedly or is internal. */
const DEMANDED_WORDS = {
  guardian: [/보호자님/, /신청하신|요청하신/, /때마다 발송/],
  staff: [/담당자님/, /담당하신|요청하신/, /사내 업무용/],
};

describe.for(Object.entries(TEMPLATES))('%s', ([code, { audience, plain, kakao }]) => {
  const fixedWords = fillTemplate(kakao, {});
  const example = fillTemplate(kakao, EXAMPLE_VALUES);

  test('has the fixed words that Kakao’s review demands', () => {
    for (const words of DEMANDED_WORDS[audience]) expect(fixedWords).toMatch(words);
    expect(fixedWords.length).toBeGreaterThan(example.length / 2);
  });

  test('is within the limits of Kakao and the gateways', () => {
    expect(code).toMatch(/^[a-z_]{1,20}$/);
    expect(variablesIn(kakao).length).toBeLessThanOrEqual(40);
    expect(example.length).toBeLessThanOrEqual(1000);
  });

  test('has the same variables in both wordings, each with an example', () => {
    expect(new Set(variablesIn(kakao))).toEqual(new Set(variablesIn(plain)));
    expect(Object.keys(EXAMPLE_VALUES)).toEqual(expect.arrayContaining(variablesIn(kakao)));
  });
});
