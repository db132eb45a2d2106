import * as fc from 'fast-check';
import { expect, test } from 'vitest';
import { StudentInput } from '../contract/students.ts';
import { findHeader } from './find-header.ts';
import { planImport, type Roster } from './plan-import.ts';
import { formatWeekdays } from '../timetable/weekdays.ts';
import { rosterSheet } from './write-roster.ts';

let ids = 0;
const newId = () => `00000000-0000-0000-0000-${String(++ids).padStart(12, '0')}`;

const EMPTY: Roster = { students: [], routes: [] };

function imported(roster: Roster, table: string[][]) {
  const { columns, firstRow } = findHeader(table);
  const work = planImport(
    roster,
    { columns, rows: [...table.entries()].slice(firstRow), answers: new Map() },
    newId,
  );
  let step = work.next();
  while (!step.done) step = work.next();
  const plan = step.value;
  const students = [...roster.students, ...plan.drafts.map(({ after }) => after)];
  return {
    plan,
    routes: [...roster.routes, ...plan.newRoutes],
    students: [...new Map(students.map((student) => [student.id, student])).values()],
  };
}

const route = fc.constantFrom('', '1호차', '2호차', '도보');
const stop = fc.constantFrom('', '푸른초', '공원', '=1+1');
const table = fc
  .array(
    fc.tuple(
      fc.constantFrom(
        '김민준,010-0000-1001',
        '김서아,010-0000-1001',
        '<b>,010-0000-1002',
        '박똠,010',
        ',010-0000-1003',
      ),
      fc.constantFrom('', '초3', '3-1'),
      fc.constantFrom('', '010-0000-2001', '010-0000-2002'),
      fc.constantFrom('', '동의'),
      route,
      stop,
      route,
      stop,
      fc.constantFrom('', '월수금', '화목', '월~금', '가끔'),
    ),
    { maxLength: 6 },
  )
  .map((rows) => [
    [
      '이름',
      '모 연락처',
      '학년',
      '부 연락처',
      '모 링크 동의',
      '등원 차량',
      '등원 장소',
      '하원 차량',
      '하원 장소',
      '요일',
    ],
    ...rows.map((row) => row.join(',').split(',')),
  ]);
const roster = table.map((rows) => imported(EMPTY, rows));
const RUNS = { numRuns: 300 };

test('importing a file again changes nothing', async () => {
  await fc.assert(
    fc.property(roster, table, (before, rows) => {
      expect(imported(imported(before, rows), rows).plan).toMatchObject({
        drafts: [],
        newRoutes: [],
      });
    }),
    RUNS,
  );
});

test('an import loses no guardian, consent, grade or route, and leaves what the form accepts', async () => {
  const facts = ({ students }: Roster) =>
    students.flatMap(({ id, grade, guardians, rides }) =>
      [
        grade && 'grade',
        ...guardians.flatMap(({ phone, linkConsent }) => [phone, linkConsent && `link ${phone}`]),
        ...rides.flatMap(({ routeId, stopName }) => [routeId, stopName && `stop ${routeId}`]),
      ].flatMap((fact) => (fact ? `${id} ${fact}` : [])),
    );
  await fc.assert(
    fc.property(roster, table, (before, rows) => {
      const after = imported(before, rows);
      expect(facts(after)).toEqual(expect.arrayContaining(facts(before)));
      for (const student of after.students)
        expect(StudentInput.safeParse(student).error).toBeUndefined();
    }),
    RUNS,
  );
});

test('an export imports back unchanged', async () => {
  await fc.assert(
    fc.property(roster, fc.constantFrom('ko', 'en'), (before, language) => {
      const { plan } = imported(before, rosterSheet(before.students, before.routes, language).rows);
      expect(plan).toMatchObject({
        drafts: [],
        problems: [],
        remarks: [],
        unchanged: before.students.length,
      });
    }),
    RUNS,
  );
});

test.each([
  ['푸른초 월수금', '공원 ', '공원 월수금'],
  ['푸른초 월수금', ' 화목', '푸른초 화목'],
  ['푸른초 월~금', '공원 금', '푸른초 월~목|공원 금'],
  ['푸른초 월수|공원 화목', '푸른초 ', '푸른초 월수|공원 화목'],
  ['푸른초 월수', '공원 월수|도서관 수', '공원 월수'],
])('rides “%s” under rows “%s” become “%s”', (known, stated, expected) => {
  const rows = (rides: string) => [
    ['이름', '보호자 연락처', '노선', '정류장', '요일'],
    ...rides.split('|').map((ride) => ['김민준', '010-0000-1001', '1호차', ...ride.split(' ')]),
  ];
  const { rides } = imported(imported(EMPTY, rows(known)), rows(stated)).students[0]!;
  expect(
    rides.map((ride) => `${ride.stopName} ${formatWeekdays(ride.weekdays, 'ko')}`).join('|'),
  ).toBe(expected);
});
