import type { Confirmation, SafetyRecord } from '@pickup/core/contract/safety';
import { firstDayOf, lastDayOf, partsOf } from '@pickup/core/quarter';
import { seoulDay, seoulTime, weekdayOf } from '@pickup/core/seoul-time';
import type { Sheet } from '../../spreadsheet/index.ts';
import { element } from './html.ts';

const TITLE = '어린이통학버스 안전운행기록';
const FOOTNOTE =
  '확인란에는 담당자가 앱에서 직접 확인한 시각과 이름만 적습니다. 미운행은 앱에 운행 기록이 없는 날입니다.';

/** Each heading with its width in characters. */
const COLUMNS = {
  날짜: 12,
  요일: 5,
  운행: 14,
  노선: 22,
  출발: 8,
  종료: 12,
  운전자: 10,
  동승보호자: 12,
  '승차 인원': 9,
  '좌석안전띠 확인': 20,
  '전원 하차 확인': 20,
};
const HEADINGS = Object.keys(COLUMNS);

function particulars({ academyName, quarter, vehicle }: SafetyRecord): [string, string][] {
  const { year, number } = partsOf(quarter);
  return [
    ['시설명', academyName],
    ['차량', vehicle?.name ?? '차량 미지정'],
    ['차량번호', vehicle?.plate ?? ''],
    ['기간', `${year}년 ${number}분기 (${firstDayOf(quarter)} ~ ${lastDayOf(quarter)})`],
  ];
}

function cellsOf({ day, closed, trip }: SafetyRecord['lines'][number]): (string | number)[] {
  const date = [day, '월화수목금토일'.charAt(weekdayOf(day) - 1)];
  if (!trip) return [...date, closed ? '미운행 (휴원)' : '미운행'];

  const time = (at: string): string =>
    seoulDay(at) === day ? seoulTime(at) : `${seoulDay(at).slice(5)} ${seoulTime(at)}`;
  const check = (made: Confirmation): string =>
    made ? `${time(made.at)} ${made.byName}` : '미확인';
  return [
    ...date,
    '운행',
    trip.routeName,
    time(trip.startedAt),
    trip.endedAt ? time(trip.endedAt) : '운행 중',
    trip.driverName,
    trip.chaperoneName,
    trip.studentCount,
    check(trip.belts),
    check(trip.emptyVan),
  ];
}

export const recordSheet = (record: SafetyRecord): Sheet => ({
  name: '안전운행기록',
  widths: Object.values(COLUMNS),
  rows: [
    [TITLE],
    ...particulars(record),
    [],
    HEADINGS,
    ...record.lines.map(cellsOf),
    [],
    [FOOTNOTE],
  ],
});

const STYLE = `
  @page { size: A4; margin: 14mm 12mm }
  body { font: 9pt/1.4 system-ui, sans-serif; color: #000; background: #fff; word-break: keep-all }
  h1 { font-size: 17pt; margin: 0 0 4mm }
  dl { display: grid; grid-template-columns: auto 1fr auto 2fr; gap: 1mm 4mm; margin: 0 0 4mm }
  dt { font-weight: 700 }
  dd { margin: 0 }
  table { width: 100%; border-collapse: collapse; font-variant-numeric: tabular-nums }
  th, td { border: 0.5pt solid #777; padding: 0.8mm 1.2mm; text-align: center }
  th { border-bottom: 1.5pt solid #000 }
  td:first-child { white-space: nowrap }
  tr, footer { break-inside: avoid }
  footer p:last-child { margin-top: 10mm; text-align: right; font-size: 11pt }`;

export function recordPage(record: SafetyRecord): string {
  const terms = particulars(record).map(
    ([term, text]) => element('dt', term) + element('dd', text),
  );
  const rows = record.lines
    .map(cellsOf)
    .map((cells) => `<tr>${HEADINGS.map((_, at) => element('td', cells[at])).join('')}</tr>`);
  return `<!doctype html>
<html lang="ko">
<head><meta charset="utf-8"><title>${TITLE}</title><style>${STYLE}</style></head>
<body>
<h1>${TITLE}</h1>
<dl>${terms.join('')}</dl>
<table>
<thead><tr>${HEADINGS.map((heading) => element('th', heading)).join('')}</tr></thead>
<tbody>${rows.join('\n')}</tbody>
</table>
<footer><p>${FOOTNOTE}</p><p>운영자 ____________________ (서명)</p></footer>
</body>
</html>`;
}
