import { Readable } from 'node:stream';
import {
  exportNotices,
  exportStudents,
  exportTrips,
  getRosterTemplate,
  ImportResult,
  importStudents,
  listImports,
  undoImport,
} from '@pickup/core/contract/roster-files';
import { rosterSheet, templateSheets } from '@pickup/core/roster/write-roster';
import pLimit from 'p-limit';
import { limitPerMinute } from '../../../access/rate-limit.ts';
import { recordAudit } from '../../../audit/record.ts';
import type { Work } from '../../../db/database.ts';
import type { Context, StaffContext } from '../../../http/api.ts';
import type { Feature } from '../../../http/feature.ts';
import { downloadWorkbook, type Sheet } from '../../../spreadsheet/index.ts';
import { loadCalendar, routesOn } from '../../timetable/index.ts';
import { loadStudents } from '../load-students.ts';
import { noticeSheets, tripSheets } from './history-sheets.ts';
import { importRoster } from './import-roster.ts';
import { jsonPieces } from './json-pieces.ts';
import { undoableImports, undoRosterImport } from './undo-import.ts';

const FILES_PER_MINUTE = 300;

export const rosterFiles: Feature = (api, { settings }) => {
  const limitAcademy = limitPerMinute(FILES_PER_MINUTE * settings.RATE_LIMIT_FACTOR);
  // One of each at a time: a file takes much memory, and holds a database connection for long.
  const queues = { imports: pLimit(1), exports: pLimit(1) };

  async function inTurn<Result>(
    queue: keyof typeof queues,
    { caller }: StaffContext,
    work: () => Promise<Result>,
  ): Promise<Result> {
    await limitAcademy(caller.academyId);
    return queues[queue](work);
  }

  /** Every export is written to the access log, under the words that also name its file. */
  function exported(
    context: Context<typeof exportStudents>,
    words: string[],
    load: Work<Sheet[]>,
  ): Promise<Buffer> {
    const { caller, now, reply, inAcademy } = context;
    return inTurn('exports', context, async () => {
      const sheets = await inAcademy(async (db) => {
        await recordAudit(db, {
          action: 'exported',
          actor: caller,
          detail: words.join(' '),
          at: now,
        });
        return load(db);
      }, 'snapshot');
      return downloadWorkbook(reply, words.join('_'), sheets);
    });
  }

  api.serve(importStudents, async (context) => {
    const answer = await inTurn('imports', context, async () =>
      jsonPieces(ImportResult.shape, await importRoster(context)),
    );
    context.reply.type('application/json; charset=utf-8');
    return Readable.from(answer);
  });

  api.serve(listImports, ({ now, inAcademy }) => inAcademy((db) => undoableImports(db, now)));

  api.serve(undoImport, (context) => {
    const { params, caller, now, inAcademy } = context;
    return inTurn('imports', context, () =>
      inAcademy((db) => undoRosterImport(db, params.id, { actor: caller, at: now })),
    );
  });

  api.serve(getRosterTemplate, (context) =>
    inTurn('exports', context, () =>
      downloadWorkbook(context.reply, 'roster-template', templateSheets(context.query.language)),
    ),
  );

  api.serve(exportStudents, (context) =>
    exported(context, ['students'], async (db) => {
      const { caller, today, query } = context;
      const [students, routes] = await Promise.all([
        loadStudents(db, caller, today),
        loadCalendar(db, today).then((calendar) => routesOn(db, caller, today, calendar)),
      ]);
      return [rosterSheet(students, routes, query.language)];
    }),
  );

  api.serve(exportTrips, (context) => {
    const { fromDay, toDay } = context.query;
    return exported(context, ['trips', fromDay, toDay], (db) => tripSheets(db, context.query));
  });

  api.serve(exportNotices, (context) => {
    const { fromDay, toDay } = context.query;
    return exported(context, ['notices', fromDay, toDay], (db) => noticeSheets(db, context.query));
  });
};
