import { found } from '@pickup/core/api-error';
import { printRunSheets } from '@pickup/core/contract/week';
import type { Day } from '@pickup/core/seoul-time';
import { chaperonesOf } from '@pickup/core/timetable/crew';
import { planRun } from '@pickup/core/timetable/plan';
import { byDeparture } from '@pickup/core/timetable/times';
import type { Staff } from '../../access/caller.ts';
import { recordAudit } from '../../audit/record.ts';
import type { Db } from '../../db/database.ts';
import type { Api } from '../../http/api.ts';
import { loadBoards } from '../runs/index.ts';
import { loadCalendar, loadFleet, routesOn } from '../timetable/index.ts';
import { runSheetsPage, type RunSheets } from './run-sheet-page.ts';

/**
 * Every van's sheet, and then one for the routes that have no vehicle. Some may have no run, and
 * given `vehicleId`, none of the others has.
 */
async function loadRunSheets(
  db: Db,
  { caller, now, today }: { caller: Staff; now: Date; today: Day },
  day: Day,
  vehicleId?: string,
): Promise<RunSheets> {
  const [calendar, fleet, academy, staff] = await Promise.all([
    loadCalendar(db, day),
    loadFleet(db, { fromDay: day, toDay: day }),
    db.selectFrom('academy').select(['name', 'phone']).executeTakeFirstOrThrow(),
    db.selectFrom('appUser').select(['id', 'name']).orderBy('name').execute(),
  ]);
  const routeIds = (await routesOn(db, caller, today, calendar))
    .filter((route) => !vehicleId || planRun(route, calendar).vehicleId === vehicleId)
    .map(({ id }) => id);
  const boards = await loadBoards(db, routeIds, day, now);
  const runs = boards
    .map((board) => {
      const chaperoneIds = chaperonesOf(board, fleet);
      return {
        plan: board,
        riders: board.students.filter(({ attendance }) => attendance !== 'not_today'),
        chaperones: staff.filter(({ id }) => chaperoneIds.includes(id)).map(({ name }) => name),
      };
    })
    .filter(({ riders }) => riders.length > 0)
    .sort((a, b) => byDeparture(a.plan, b.plan));
  const vans = [...fleet.vehicles, null].map((vehicle) => ({
    vehicle,
    runs: runs.filter(({ plan }) => plan.vehicleId === (vehicle?.id ?? null)),
  }));
  return { academy, day, printedAt: now, vans };
}

export function serveRunSheets(api: Api): void {
  api.serve(printRunSheets, (context) => {
    const { query, caller, now, today, inAcademy } = context;
    const day = query.day || today;
    return inAcademy(async (db) => {
      const sheets = await loadRunSheets(db, context, day, query.vehicleId);
      const vans = query.vehicleId
        ? [found(sheets.vans.find(({ vehicle }) => vehicle?.id === query.vehicleId))]
        : sheets.vans.filter(({ runs }) => runs.length > 0);
      const detail = `run_sheets ${day}`;
      await recordAudit(db, { action: 'exported', actor: caller, detail, at: now });
      return runSheetsPage({ ...sheets, vans }, query.language);
    });
  });
}
