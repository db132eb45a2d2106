import type { ImportResult, importStudents } from '@pickup/core/contract/roster-files';
import { resultOf } from '@pickup/core/roster/import-result';
import { carriedFromOf, importTarget, type ImportTarget } from '@pickup/core/roster/import-target';
import { planImport, type Planned } from '@pickup/core/roster/plan-import';
import { readAnswers, readFile } from '@pickup/core/roster/read-file';
import { layOut } from '@pickup/core/roster/sheet/lay-out';
import { recalled } from '@pickup/core/roster/stored-memory';
import type { Day } from '@pickup/core/seoul-time';
import { v7 as newId } from 'uuid';
import type { Db } from '../../../db/database.ts';
import { sql } from 'kysely';
import { lockRoster } from '../../../db/roster-lock.ts';
import type { Context } from '../../../http/api.ts';
import { readWorkbook } from '../../../spreadsheet/index.ts';
import {
  copyTimetable,
  loadTimetables,
  requireRoomAhead,
  timetableIdOn,
} from '../../timetable/index.ts';
import { loadMutedByDefault } from '../mute-notices.ts';
import { inSlices } from './in-slices.ts';
import { loadRoster } from './load-roster.ts';
import { loadChosenColumns, saveChosenColumns } from './memory.ts';
import { saveImport } from './save-import.ts';

export async function importRoster(context: Context<typeof importStudents>): Promise<ImportResult> {
  const { file, query, caller, now, today, inAcademy } = context;
  const sheets = await readWorkbook(file);

  return inAcademy(async (db) => {
    await lockRoster(db);
    const [chosenColumns, timetables, mutedByDefault] = await Promise.all([
      loadChosenColumns(db),
      loadTimetables(db),
      loadMutedByDefault(db),
    ]);
    const layout = layOut(sheets, query, chosenColumns);
    const target = importTarget(timetables, query, layout.main.title, today);
    const choices = {
      ...query,
      answers: readAnswers(query.answers, layout),
      isDated: target.isDated,
      mutedByDefault,
    };

    async function planFor(timetableId: string | null): Promise<Planned> {
      const roster = await loadRoster(
        db,
        { timetableId, day: target.firstDay ?? today },
        today,
        (stored) => recalled(stored, target),
      );
      const entries = await inSlices(readFile(layout, roster, today));
      return { roster, plan: await inSlices(planImport(roster, entries, choices, newId)) };
    }

    const answer = (planned: Planned, importId: string | null): ImportResult => ({
      ...resultOf(planned, layout, target, { isPreview: query.preview, today }),
      sheets: sheets.map(({ name }) => name),
      importId,
    });
    // A timetable that is still to be made will start as a copy, so its original shows what would happen.
    if (query.preview) return answer(await planFor(target.id ?? target.originalId), null);

    await sql`savepoint before_timetable`.execute(db);
    const candidateId = target.id ?? (await makeTimetable(db, target, today));
    const planned = await planFor(candidateId);
    const takesNobody = planned.plan.listed.length + planned.plan.ended.length === 0;
    if (takesNobody) await sql`rollback to savepoint before_timetable`.execute(db);
    else await saveChosenColumns(db, layout.main, now);

    const timetableId = takesNobody ? target.id : candidateId;
    const madeTimetable = target.isDated && timetableId !== target.id;
    const carriedFrom = carriedFromOf(target, madeTimetable);
    const where = { timetableId, madeTimetable, carriedFrom };
    return answer(planned, await saveImport(db, planned, where, { actor: caller, at: now }));
  });
}

async function makeTimetable(
  db: Db,
  { name, fromDay, toDay, originalId }: ImportTarget,
  today: Day,
): Promise<string> {
  if (!fromDay) return timetableIdOn(db, today);
  await requireRoomAhead(db, fromDay, today);
  return (await copyTimetable(db, originalId, { name, fromDay, toDay })).id;
}
