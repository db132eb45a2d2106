import type { Direction, Ride, Student } from '../contract/roster-entities.ts';
import type { ColumnField, NamedRoute } from '../contract/roster-files.ts';
import { formatMobile } from '../phone.ts';
import { NOTICE_NAMES } from './sheet/cells.ts';
import { COLUMN_NAMES, PER_GUARDIAN } from './column-names.ts';
import { formatWeekdays } from '../timetable/weekdays.ts';

type Language = 'ko' | 'en';
type Listed = Pick<Student, 'name' | 'grade' | 'note' | 'guardians' | 'rides'>;

interface Sheet {
  name: string;
  rows: string[][];
  widths?: number[];
}

const LEGS = new Map<Direction | null, ColumnField[]>([
  ['to_academy', ['toRoute', 'toStop', 'toWeekdays']],
  ['from_academy', ['fromRoute', 'fromStop', 'fromWeekdays']],
  [null, ['route', 'stop', 'weekdays']],
]);

const WORDS = {
  ko: {
    roster: '학생 명단',
    yes: '동의',
    guide: '작성 방법',
    advice: [
      '한 줄에 학생 한 명을 적습니다. 학생 이름과 보호자 연락처만 필수입니다.',
      '노선은 운행 한 번입니다. 예: 1호차 3시 등원. 없는 노선은 새로 만들어집니다.',
      '요일은 월수금, 월~금처럼 적습니다. 비워 두면 매일 타는 것으로 봅니다.',
      '차를 타지 않는 쪽에는 -나 도보라고 적습니다.',
      '요일마다 노선이나 장소가 다르면 같은 이름과 연락처로 줄을 더 적습니다.',
      '보호자가 차량 위치 링크를 받는 데 동의했으면 위치 링크 동의 칸에 ‘동의’라고 적습니다.',
      '받지 않을 알림은 승차, 하차, 학원 도착, 도보 하원 중에서 쉼표로 나누어 적습니다.',
    ],
  },
  en: {
    roster: 'Students',
    yes: 'Yes',
    guide: 'How to fill it in',
    advice: [
      'Write one student to a row. Only the student’s name and a guardian’s phone are required.',
      'A route is one run, such as Van 1 at 3 pm. Missing routes are created.',
      'Write days as Mon, Wed, Fri or Mon-Fri. An empty cell means every day.',
      'Write - or Walks for a direction in which the student takes no van.',
      'Where the route or stop differs by day, add a row with the same name and phone.',
      'Write Yes under link consent once a guardian has agreed to the link that shows the van.',
      'Muted notices are any of Boarding, Alighting, Arrival, Walking departure, with commas between.',
    ],
  },
};

function headerOf(legs: ColumnField[], guardians: number, language: Language): string[] {
  const nameOf = (field: ColumnField): string => COLUMN_NAMES[field][language];
  const numbered = Array.from({ length: guardians }, (_, index) =>
    PER_GUARDIAN.map((field) => `${nameOf(field)} ${index + 1}`),
  );
  return [nameOf('name'), nameOf('grade'), ...legs.map(nameOf), ...numbered.flat(), nameOf('note')];
}

/** Whether a sheet is an export, or was made from the template. */
export const isExportHeader = (columns: readonly { header: string }[]): boolean =>
  Object.values(COLUMN_NAMES.mutedTypes).some((name) =>
    columns.some(({ header }) => header === `${name} 1`),
  );

/** The roster as an import reads it. A child with several rides in one direction takes more rows. */
export function rosterSheet(
  students: readonly Listed[],
  routes: readonly NamedRoute[],
  language: Language,
): Sheet {
  const routeOf = new Map(routes.map((route) => [route.id, route]));
  const directionOf = ({ routeId, direction }: Ride): Direction | null =>
    direction ?? routeOf.get(routeId)?.direction ?? null;
  const directions = new Set([
    ...routes.flatMap(({ direction }) => direction ?? []),
    ...students.flatMap(({ rides }) => rides.map(directionOf)),
  ]);
  const legs = [...LEGS].filter(([leg]) => directions.has(leg) || (!leg && directions.size === 0));
  const mostGuardians = students.reduce(
    (most, { guardians }) => Math.max(most, guardians.length),
    1,
  );

  const rows = students.flatMap(({ name, grade, note, guardians, rides }) => {
    const ridesByLeg = legs.map(([leg]) =>
      rides
        .filter((ride) => directionOf(ride) === leg)
        .map(({ routeId, stopName, weekdays, weekdaysStated }) => [
          routeOf.get(routeId)?.name ?? '',
          stopName,
          weekdaysStated ? formatWeekdays(weekdays, language) : '',
        ]),
    );
    const guardianCells = guardians.flatMap((guardian) => [
      guardian.name,
      formatMobile(guardian.phone),
      guardian.linkConsent ? WORDS[language].yes : '',
      guardian.mutedTypes.map((type) => NOTICE_NAMES[type][language]).join(', '),
    ]);
    const padding = Array<string>(mostGuardians * PER_GUARDIAN.length - guardianCells.length).fill(
      '',
    );
    const length = Math.max(1, ...ridesByLeg.map((own) => own.length));
    return Array.from({ length }, (_, line) => [
      name,
      grade,
      ...ridesByLeg.flatMap((own) => own[line] ?? ['', '', '']),
      ...guardianCells,
      ...padding,
      note,
    ]);
  });
  const header = headerOf(
    legs.flatMap(([, fields]) => fields),
    mostGuardians,
    language,
  );
  return { name: WORDS[language].roster, rows: [header, ...rows] };
}

// Written empty but formatted as text, so that Excel keeps a phone's 0 and leaves class 3-1 alone.
const TEMPLATE_ROWS = 500;

export function templateSheets(language: Language): Sheet[] {
  const { roster, guide, advice } = WORDS[language];
  const header = headerOf(
    [...LEGS].flatMap(([leg, fields]) => (leg ? fields : [])),
    2,
    language,
  );
  const empty = Array.from({ length: TEMPLATE_ROWS }, () => header.map(() => ''));
  return [
    { name: roster, rows: [header, ...empty] },
    { name: guide, rows: advice.map((line) => [line]), widths: [100] },
  ];
}
