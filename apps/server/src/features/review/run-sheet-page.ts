import type { Rider } from '@pickup/core/contract/board';
import type { RunPlan } from '@pickup/core/contract/plan';
import { fullName, namesakeMarks } from '@pickup/core/namesakes';
import { formatMobile } from '@pickup/core/phone';
import { routeLine } from '@pickup/core/runs/route-line';
import { seoulDay, seoulTime, weekdayOf, type Day } from '@pickup/core/seoul-time';
import { formatSeats, lacksSeats, loadOf } from '@pickup/core/timetable/seats';
import { departureLabel } from '@pickup/core/timetable/times';
import { formatWeekdays } from '@pickup/core/timetable/weekdays';
import type { FleetVehicle } from '../timetable/index.ts';
import { element } from './html.ts';
import { SHEET_WORDS, type SheetWords } from './run-sheet-words.ts';

interface SheetRun {
  plan: RunPlan;
  /** Those who are away that day too, so that nobody waits for them. */
  riders: Rider[];
  chaperones: string[];
}

interface VanSheet {
  vehicle: FleetVehicle | null;
  runs: SheetRun[];
}

export interface RunSheets {
  academy: { name: string; phone: string };
  day: Day;
  printedAt: Date;
  vans: VanSheet[];
}

const COLUMN_WIDTHS = ['17mm', '37mm', '13mm', '27mm', '31mm', 'auto', '10mm', '10mm'];

const STYLE = `
  @page { size: A4; margin: 12mm 12mm 14mm;
    @bottom-right { content: counter(page) " / " counter(pages); font: 8pt system-ui, sans-serif } }
  body { margin: 0; font: 10pt/1.25 system-ui, sans-serif; color: #000; background: #fff;
    word-break: keep-all; overflow-wrap: anywhere; font-variant-numeric: tabular-nums }
  section + section { break-before: page }
  h1 { display: flex; justify-content: space-between; gap: 6mm; font-size: 19pt; margin: 0 }
  p { margin: 1mm 0 0 }
  small { font-size: 8.5pt; font-weight: 400 }
  table { width: 100%; margin-top: 4mm; border-collapse: collapse; table-layout: fixed }
  table + table, tbody { break-inside: avoid }
  th, td { padding: 0.4mm 1mm; text-align: left; vertical-align: top }
  thead tr:first-child th { border-bottom: 1.5pt solid #000 }
  thead tr:last-child th { font-size: 8pt; font-weight: 400 }
  thead div { display: flex; justify-content: space-between; align-items: baseline; gap: 4mm }
  h2 { font-size: 13pt; margin: 0 }
  mark { margin-left: 2mm; padding: 0 1.5mm; border: 1.5pt solid #000; background: none }
  tbody { border-top: 0.5pt solid #555; border-bottom: 0.5pt solid #555 }
  tr + tr td { border-top: 0.25pt solid #ccc }
  .box::before { content: ""; display: block; width: 3.4mm; height: 3.4mm; margin: 0.3mm 0 0 0.6mm;
    border: 0.75pt solid #000 }`;

const dotted = (...parts: (string | false | null | undefined)[]): string =>
  parts.filter(Boolean).join(' · ');

function remarksOn(rider: Rider, t: SheetWords): string {
  const { attendance, exceptions, handoverTo, direction, stated, note } = rider;
  const reasons = exceptions.map((exception) => exception.note);
  if (attendance !== 'expected' && attendance !== 'not_today') {
    return dotted(t.away[attendance], ...reasons);
  }
  const handover =
    handoverTo && (handoverTo.length > 0 ? t.handTo(handoverTo.join(', ')) : t.alone);
  return dotted(
    exceptions.some(({ kind }) => kind === 'other_ride') && t.onlyToday,
    !stated && t.guess.weekdays,
    direction !== 'to_academy' && handover,
    ...new Set(reasons),
    note,
  );
}

/** The stops in driving order. The line leaves out a ride with no direction, so it is lent one. */
function stopsOf({ plan, riders }: SheetRun): { time: string; name: string; riders: Rider[] }[] {
  const directed = riders.map((rider) => ({
    ...rider,
    direction: rider.direction ?? 'from_academy',
    asPlanned: rider,
  }));
  return routeLine(plan, directed)
    .filter(({ place }) => place === 'stop')
    .map(({ plannedTime, guessed, stopName, gettingOff, gettingOn }) => ({
      time: (plannedTime ?? '') + (guessed && stopName ? '?' : ''),
      name: stopName,
      riders: [...gettingOff, ...gettingOn].map(({ asPlanned }) => asPlanned),
    }));
}

function rowsOf(run: SheetRun, t: SheetWords): string[] {
  const marks = namesakeMarks(run.riders);
  return stopsOf(run).map((stop) => {
    const rows = stop.riders.map((rider, index) => {
      const { direction, expectedToday, guardians } = rider;
      const box = expectedToday ? '<td class="box"></td>' : element('td');
      const cells = [
        element('th', index === 0 ? stop.time : ''),
        element('th', index === 0 ? stop.name : ''),
        element('td', direction ? t.direction[direction] : ''),
        `<td>${element(expectedToday ? 'b' : 's', fullName(rider, marks))}</td>`,
        element('td', guardians[0] && formatMobile(guardians[0].phone)),
        `<td>${element('small', remarksOn(rider, t))}</td>`,
        box,
        box,
      ];
      return `<tr>${cells.join('')}</tr>`;
    });
    return `<tbody>${rows.join('\n')}</tbody>`;
  });
}

/** Its head names the van and the day, so that a loose page can be told from another van's. */
function runTable(run: SheetRun, { vehicle }: VanSheet, date: string, t: SheetWords): string {
  const { plan, riders, chaperones } = run;
  const expected = riders.filter(({ expectedToday }) => expectedToday);
  const load = loadOf(plan, expected);
  const title = element('h2', `${departureLabel(plan)} ${plan.route.name}`);
  const facts = dotted(
    load.fromAcademy > 0 && `${t.direction.from_academy} ${load.fromAcademy}`,
    load.toAcademy > 0 && `${t.direction.to_academy} ${load.toAcademy}`,
    t.seats(formatSeats(load) + (vehicle?.seats ? `/${vehicle.seats}` : '')),
    chaperones.length > 0 && t.chaperones(chaperones.join(', ')),
    ...load.guesses.map((guess) => t.guess[guess]),
  );
  const warning = lacksSeats(load, vehicle) ? element('mark', t.tooFewSeats) : '';
  return `<table>
${COLUMN_WIDTHS.map((width) => `<col style="width: ${width}">`).join('')}
<thead>
<tr><th colspan="${COLUMN_WIDTHS.length}">
<div>${title}${element('small', dotted(vehicle?.name, date))}</div>${element('small', facts)}${warning}
</th></tr>
<tr>${t.headings.map((heading) => element('th', heading)).join('')}</tr>
</thead>
${rowsOf(run, t).join('\n')}
</table>`;
}

/** Each van starts on a page of its own. */
export function runSheetsPage(sheets: RunSheets, language: 'ko' | 'en'): string {
  const { academy, day, printedAt, vans } = sheets;
  const t = SHEET_WORDS[language];
  const date = `${day} (${formatWeekdays([weekdayOf(day)], language)})`;
  const footnote = t.footnote(`${seoulDay(printedAt)} ${seoulTime(printedAt)}`);

  const sections = vans.map((van) => {
    const { vehicle, runs } = van;
    const driver = vehicle?.driverName && t.driver(vehicle.driverName);
    return `<section>
<h1>${element('span', `${vehicle?.name ?? t.noVehicle} ${t.title}`)}${element('span', date)}</h1>
${element('p', dotted(academy.name, academy.phone, vehicle?.plate, driver))}
<p>${element('small', `${footnote} ${t.guessNote}`)}</p>
${runs.map((run) => runTable(run, van, date, t)).join('\n') || element('p', t.noRuns)}
</section>`;
  });
  return `<!doctype html>
<html lang="${language}">
<head><meta charset="utf-8">${element('title', `${t.title} ${day}`)}<style>${STYLE}</style></head>
<body>${sections.join('\n') || element('p', `${date} ${t.noRuns}`)}</body>
</html>`;
}
