import { assemble, disassemble } from 'es-hangul';
import * as fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { initialsOf, nameSearch } from './search.ts';

const search = (names: string[], typed: string) =>
  nameSearch(names.map((name) => ({ name })))(typed).map(({ name }) => name);

const ROUTE = ['김민준', '김민주', '김민석', '박서준', '이서연', '이민호', '권하늘'];

describe('initialsOf', () => {
  test.each([
    ['김민준', 'ㄱㅁㅈ'],
    ['김민준A', 'ㄱㅁㅈA'],
    ['남궁 민2', 'ㄴㄱㅁ2'],
    ['이꽃님', 'ㅇㄲㄴ'],
    ['김민준'.normalize('NFD'), 'ㄱㅁㅈ'],
  ])('%s is %s', (name, initials) => expect(initialsOf(name)).toBe(initials));
});

describe('nameSearch', () => {
  test.each([
    ['', ROUTE],
    ['ㄱㅁㅈ', ['김민준', '김민주']],
    ['ㅅㅇ', ['이서연']],
    ['ㅄㅈ', ['박서준']],
    ['ㅁㅁ', []],
    ['서', ['박서준', '이서연']],
    ['민준', ['김민준']],
    [' 김 민준 ', ['김민준']],
    ['김민준'.normalize('NFD'), ['김민준']],
    ['김ㅁㅅ', ['김민석']],
    ['잇ㅇ', ['이서연']],
    ['믽', ['김민준', '김민주']],
    ['김민지', []],
    ['최', []],
    ['.*', []],
  ])('"%s" finds %j', (typed, found) => expect(search(ROUTE, typed)).toEqual(found));

  test('letters and digits tell namesakes apart, in either case', () => {
    const names = ['김민준A', '김민준B', 'Emma Kim'];
    expect(search(names, 'ㄱㅁㅈb')).toEqual(['김민준B']);
    expect(search(names, '준a')).toEqual(['김민준A']);
    expect(search(names, 'KIM')).toEqual(['Emma Kim']);
  });

  test('a name stored decomposed is found', () => {
    expect(search(['김민준'.normalize('NFD')], '김믽')).toHaveLength(1);
  });

  test.each([
    ['김민준', '두벌식', 'ㄱ 기 김 김ㅁ 김미 김민 김믽 김민주 김민준'],
    ['박서준', '두벌식', 'ㅂ 바 박 밗 박서 박섲 박서주 박서준'],
    ['이서연', '두벌식', 'ㅇ 이 잇 이서 이성 이서여 이서연'],
    ['이민호', '두벌식', 'ㅇ 이 임 이미 이민 이믾 이민호'],
    ['김민준', '천지인', 'ㄱ 기 깅 김 김ㅇ 김ㅁ 김미 김민 김믽 김민즈 김민주 김민준'],
    ['박서준', '천지인', 'ㅂ 비 바 박 밗 박ㅅㆍ 박서 박섲 박서즈 박서주 박서준'],
    ['이서연', '천지인', 'ㅇ 이 잇 이ㅅㆍ 이서 이성 이서ㅇ\u119e 이서ㅇ\u11a2 이서여 이서연'],
    ['권하늘', '천지인', 'ㄱ 그 구 규 궈 권 권ㅅ 궎 권히 권하 권한 권하느 권하는 권하늘'],
  ])('%s stays listed at every key of a %s keyboard', (name, _, steps) => {
    for (const typed of steps.split(' ')) expect(search(ROUTE, typed), typed).toContain(name);
  });
});

describe('on any route', () => {
  const syllable = fc.oneof(
    fc.constantFrom(...Array.from('김이박민서준연주석')),
    fc.integer({ min: 0xac00, max: 0xd7a3 }).map((code) => String.fromCodePoint(code)),
  );
  const name = fc.string({ unit: syllable, minLength: 2, maxLength: 4 });
  const route = fc.array(name, { minLength: 1, maxLength: 12 });

  test('a child stays listed while the name is typed key by key', async () => {
    await fc.assert(
      fc.property(route, (names) => {
        const keys = Array.from(disassemble(names[0]!));
        for (let struck = 1; struck <= keys.length; struck++) {
          expect(search(names, assemble(keys.slice(0, struck)))).toContain(names[0]);
        }
      }),
    );
  });

  test('any part of a name finds its child, and the route keeps its order', async () => {
    await fc.assert(
      fc.property(route, fc.nat(1), fc.integer({ min: 1, max: 4 }), (names, start, length) => {
        const found = search(names, names[0]!.slice(start, start + length));
        expect(found).toContain(names[0]);
        expect(found).toEqual(names.filter((each) => found.includes(each)));
      }),
    );
  });

  test('consonants alone match initials and nothing else', async () => {
    await fc.assert(
      fc.property(route, name, fc.nat(1), (names, other, start) => {
        const typed = initialsOf(other).slice(start, start + 2);
        const expected = names.filter((each) => initialsOf(each).includes(typed));
        expect(search(names, typed)).toEqual(expected);
      }),
    );
  });

  test('any text at all can be a name, and finds itself', async () => {
    await fc.assert(
      fc.property(fc.string({ unit: 'grapheme' }), (text) => {
        expect(search([text], text)).toEqual([text]);
      }),
    );
  });
});
