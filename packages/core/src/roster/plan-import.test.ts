import * as fc from 'fast-check';
import { expect, test } from 'vitest';
import { EMPTY, imported, ridesInWords } from '../../test/import.ts';
import { StudentInput } from '../contract/students.ts';
import type { Roster } from './plan-import.ts';
import { currentGuardians } from './student-record.ts';
import { changesTimetable, timetableChange } from './undo/timetable-change.ts';
import { rosterSheet } from './write-roster.ts';
import { anySheet } from '../../test/sheets.ts';

const roster = fc
  .array(anySheet, { maxLength: 2 })
  .map((sheets) => sheets.reduce<Roster>((known, sheet) => imported(known, sheet), EMPTY));
const RUNS = { numRuns: 100 };

test('importing a file again changes nothing', async () => {
  await fc.assert(
    fc.property(roster, anySheet, (before, sheet) => {
      expect(imported(imported(before, sheet), sheet).changes).toEqual([]);
    }),
    RUNS,
  );
});

test('an import brings back no removed guardian, and leaves what the form accepts', async () => {
  await fc.assert(
    fc.property(roster, anySheet, (before, sheet) => {
      for (const student of imported(before, sheet).students) {
        const guardians = currentGuardians(student);
        const removed = before.students
          .find(({ id }) => id === student.id)
          ?.guardians.filter((it) => it.removed);
        expect(guardians.filter(({ phone }) => removed?.some((it) => it.phone === phone))).toEqual(
          [],
        );
        expect(StudentInput.safeParse({ ...student, guardians }).error).toBeUndefined();
      }
    }),
    RUNS,
  );
});

test('an export imports back unchanged', async () => {
  await fc.assert(
    fc.property(roster, fc.constantFrom('ko', 'en'), (before, language) => {
      const students = before.students.map((it) => ({ ...it, guardians: currentGuardians(it) }));
      const { rows } = rosterSheet(students, before.timetable.routes, language);
      const after = imported(before, rows.map((row) => row.join('|')).join('\n'));
      expect(after).toMatchObject({ changes: [], told: [], missing: [] });
      expect(changesTimetable(timetableChange(before.timetable, after.timetable))).toBe(false);
    }),
    RUNS,
  );
});

/** As if typed in the app, where no import has left a memory. */
const byHand = (known: Roster): Roster => ({
  ...known,
  students: known.students.map((it) => ({ ...it, memory: {} })),
});

test.each([
  ['1호차|푸른초|월수금', '1호차|공원|', ['1호차/공원/월수금']],
  ['1호차|푸른초|월수금', '1호차||화목', ['1호차/푸른초/화목']],
  ['1호차|푸른초|월수금', '2호차||', ['2호차/푸른초/월수금']],
  ['1호차|푸른초|월~금', '1호차|공원|금', ['1호차/공원/금']],
  ['1호차|푸른초|월', '도보||', []],
  ['1호차|푸른초|월', '||', ['1호차/푸른초/월']],
  ['1호차|푸른초|월', '|공원|월화', ['1호차/공원/월화']],
  ['1호차|푸른초|월;1호차|공원|화', '1호차|푸른초|', ['1호차/푸른초/월', '1호차/공원/화']],
  ['1호차|푸른초|월수', '1호차|공원|월수;1호차|도서관|수', ['1호차/푸른초/월수']],
  ['가 등원|푸른초|월;가 하원|공원|월', '나 하원||', ['↑가 등원/푸른초/월', '↓나 하원/공원/월']],
])('rides “%s” under rows “%s” become %j', (known, stated, expected) => {
  const sheet = (rides: string) =>
    [
      '이름|보호자 연락처|노선|정류장|요일',
      ...rides.split(';').map((ride) => `김민준|#1|${ride}`),
    ].join('\n');
  const before = imported(EMPTY, sheet(known));
  for (const it of [before, byHand(before)])
    expect(ridesInWords(imported(it, sheet(stated)))).toEqual({ 김민준: expected });
});

test.each([
  ['모 연락처|부 연락처', '#1|#3', '13'],
  ['모 연락처|부 연락처', '#1|', '1'],
  ['모 연락처|부 연락처', '#1|010-000-1003', '12'],
  ['모 연락처', '#1', '12'],
  ['보호자 연락처', '#2', '12'],
  ['보호자1 연락처|보호자2 연락처', '#2|#3', '23'],
])('mother 1 and father 2 under “%s” as “%s” become %s', (header, cells, expected) => {
  const before = imported(EMPTY, '이름|모 연락처|부 연락처\n김민준|#1|#2');
  for (const it of [before, byHand(before)]) {
    const [student] = imported(it, `이름|${header}\n김민준|${cells}`).students;
    expect(
      currentGuardians(student!)
        .map(({ phone }) => phone.at(-1))
        .join(''),
    ).toBe(expected);
  }
});

test('a register that names only the van leaves a child on that van’s runs', () => {
  const before = imported(
    EMPTY,
    '이름|보호자 연락처|차량|월|화|장소\n김민준|#1|1호차|14:00|15:20|공원',
  );
  expect(imported(before, '이름|보호자 연락처|차량\n김민준|#1|1호차').changes).toEqual([]);
});

test('a new time moves a visit, unless a child whom the file leaves out counts on the old one', () => {
  const header = '이름|보호자 연락처|차량|장소|등원 시간\n';
  const before = imported(
    EMPTY,
    `${header}가|#1|1호차|공원|14:30\n나|#2|1호차|학교|14:35\n다|#3|1호차|학교|14:35`,
  );
  const after = imported(before, `${header}가|#1|1호차|공원|14:45\n나|#2|1호차|학교|14:38`);
  const [park, school] = before.timetable.routes[0]!.visits;
  expect(after.timetable.routes).toMatchObject([
    {
      visits: [
        school,
        { stopName: '학교', plannedTime: '14:38' },
        { id: park!.id, plannedTime: '14:45' },
      ],
    },
  ]);
});

test('a row that is skipped or unreadable ends none of its child’s rides', () => {
  const header = '이름|보호자 연락처|노선|요일\n';
  const before = imported(
    EMPTY,
    `${header}가|#1|1호차|월\n가|#1|2호차|화\n나|#2|1호차|월\n다|#3|1호차|월`,
  );
  const after = imported(before, `${header}가|#1|3호차|월\n가|#1|도보|\n나|010|1호차|월`, {
    answers: '3:skip',
    missing: 'end',
  });
  expect(ridesInWords(after)).toEqual({ 가: ['2호차/화', '3호차/월'], 나: ['1호차/월'], 다: [] });
});

test('a new class time with no van moves a child to their own van’s run for it', () => {
  const header = '이름|보호자 연락처|차량|월|장소\n나|#2|1호차|14:00|공원\n';
  const after = imported(
    imported(EMPTY, `${header}가|#1|2호차|14:00|공원`),
    `${header}가|#1||18:00|`,
  );
  expect(ridesInWords(after).가).toEqual([
    '↑2호차 18:00부 등원/공원/월',
    '↓2호차 18:00부 하원/공원/월',
  ]);
  expect(after.told).toEqual(['3 rides_kept']);
});
