import * as fc from 'fast-check';
import { expect, test } from 'vitest';
import { ColumnField } from '../../contract/roster-files.ts';
import { readPhones } from './cells.ts';
import { COLUMN_NAMES } from '../column-names.ts';
import { fieldOf } from './headers.ts';
import { EVERY_DAY, formatWeekdays, parseWeekdays } from '../../timetable/weekdays.ts';

test.each([
  [
    '135',
    [
      '월수금',
      '월, 수, 금',
      '월/수/금',
      '월ㆍ수ㆍ금',
      '주3회(월수금)',
      '월수금반',
      'MWF',
      'Mon, Wed and Friday',
    ],
  ],
  [
    '12345',
    [
      '월~금',
      '월 - 금',
      '월～금',
      '월요일부터 금요일까지',
      '평일',
      'Mon-Fri',
      'Monday to Friday',
      'weekdays',
    ],
  ],
  ['24', ['화목', '화요일·목요일', 'TTh', 'Tues/Thurs', 'Tuesday, Thursday']],
  ['1235', ['월~수,금']],
  ['167', ['토~월', 'Saturday Sunday Monday']],
  ['7', ['일', '일요일']],
  ['1234567', ['매일', 'every day']],
  [undefined, ['주3회', '격주', '월~', '3월', '금요일 제외', 'sometimes']],
])('weekdays %s', (days, spellings) => {
  expect(spellings.map((typed) => parseWeekdays(typed)?.join(''))).toEqual(
    spellings.map(() => days),
  );
});

test('weekdays read back as they are written', async () => {
  await fc.assert(
    fc.property(
      fc.subarray([...EVERY_DAY], { minLength: 1 }),
      fc.constantFrom('ko', 'en'),
      (days, language) => {
        expect(parseWeekdays(formatWeekdays(days, language))).toEqual(days);
      },
    ),
  );
});

test('a cell gives exactly its numbers, however they are typed and labelled', async () => {
  const typed = fc.record({
    last: fc.integer({ min: 1000, max: 9999 }),
    start: fc.constantFrom(
      '010',
      '10',
      '+82 10',
      '+82 010',
      '(010)',
      '+82 (0)10',
      "'010",
      '０１０',
    ),
    gap: fc.constantFrom('', '-', ' ', '.', ' - ', '–'),
    label: fc.constantFrom('', '(엄마)', ' 부'),
  });
  await fc.assert(
    fc.property(
      fc.array(typed, { maxLength: 3 }),
      fc.constantFrom(', ', '/', '\n', ' '),
      (phones, between) => {
        const cell = phones.map(
          ({ start, gap, last, label }) => [start, '0000', last].join(gap) + label,
        );
        expect(readPhones(cell.join(between)).phones).toEqual(
          phones.map(({ last }) => `+82100000${last}`),
        );
      },
    ),
  );
});

test.each([
  ['8.21012E+11', 'phone_rounded'],
  ['821012000000', 'phone_rounded'],
  ['010-000-1007', 'phone_too_short'],
  ['010-0000-10077', 'bad_phone'],
  ['02-000-1234', 'bad_phone'],
  ['엄마', 'bad_phone'],
])('%s is refused as %s', (cell, code) => {
  expect(() => readPhones(cell)).toThrow(expect.objectContaining({ code }));
});

test.each([
  ['name', ['학생명', '원생 이름', '성 명', '이름*', '이름(필수)', "Child's name"]],
  [
    'guardianPhone',
    ['학부모HP', '학부모 H.P', '보호자2 휴대폰 번호', '모 연락처', '연락처(부)', 'parent_mobile'],
  ],
  [
    'ignore',
    [
      '연락처',
      '학생HP',
      '연락처(학생)',
      '학생 연락처',
      '기사 연락처',
      '번호',
      '동의',
      '차량 번호',
      'Phone',
    ],
  ],
])('headers of %s', (field, headers) => {
  expect(headers.map(fieldOf)).toEqual(headers.map(() => field));
});

// An `onDays` column is headed by its weekday.
test.each(ColumnField.exclude(['onDays']).options)('the names of %s are its headers', (field) => {
  expect(Object.values(COLUMN_NAMES[field]).map(fieldOf)).toEqual([field, field]);
});

test.each(['1000001001.0', '1,000,001,001'])('%s is a phone that became a number', (cell) => {
  expect(readPhones(cell).phones).toEqual(['+821000001001']);
});
