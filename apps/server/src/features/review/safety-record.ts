import {
  exportSafetyRecord,
  getSafetyRecord,
  listSafetyRecords,
  printSafetyRecord,
  type SafetyRecord,
} from '@pickup/core/contract/safety';
import { recordAudit } from '../../audit/record.ts';
import type { Api, Context } from '../../http/api.ts';
import { downloadWorkbook } from '../../spreadsheet/index.ts';
import { loadRecord, vehiclesOnRecord } from './load-safety-record.ts';
import { recordPage, recordSheet } from './safety-record-form.ts';

function exportRecord(context: Context<typeof exportSafetyRecord>): Promise<SafetyRecord> {
  const { query, caller, now, today, inAcademy } = context;
  return inAcademy(async (db) => {
    const detail = `safety_record ${query.quarter}`;
    await recordAudit(db, { action: 'exported', actor: caller, detail, at: now });
    return loadRecord(db, query, today);
  });
}

export function serveSafetyRecord(api: Api): void {
  api.serve(listSafetyRecords, async ({ query, inAcademy }) => {
    const vehicles = await inAcademy((db) => vehiclesOnRecord(db, query.quarter));
    return vehicles.map((vehicle) => ({ vehicle }));
  });

  api.serve(getSafetyRecord, ({ query, today, inAcademy }) =>
    inAcademy((db) => loadRecord(db, query, today)),
  );

  api.serve(exportSafetyRecord, async (context) => {
    const record = await exportRecord(context);
    const name = ['안전운행기록', record.quarter, record.vehicle?.name].filter(Boolean).join('-');
    return downloadWorkbook(context.reply, name, [recordSheet(record)]);
  });

  api.serve(printSafetyRecord, async (context) => recordPage(await exportRecord(context)));
}
