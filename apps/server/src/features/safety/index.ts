import {
  confirmBelts,
  confirmEmptyVan,
  exportSafetyRecord,
  getSafetyRecord,
  listSafetyRecords,
  printSafetyRecord,
  type SafetyRecord,
} from '@pickup/core/contract/safety';
import { recordAudit } from '../../audit/record.ts';
import type { Context } from '../../http/api.ts';
import type { Feature } from '../../http/feature.ts';
import { downloadWorkbook } from '../../spreadsheet/index.ts';
import { beltsCheck, emptyVanCheck, recordCheck } from './checks.ts';
import { loadRecord, vehiclesOnRecord } from './load-record.ts';
import { recordPage, recordSheet } from './record-form.ts';

const CHECKS = [
  [confirmBelts, beltsCheck],
  [confirmEmptyVan, emptyVanCheck],
] as const;

function exportRecord(context: Context<typeof exportSafetyRecord>): Promise<SafetyRecord> {
  const { query, caller, now, today, inAcademy } = context;
  return inAcademy(async (db) => {
    const detail = `safety_record ${query.quarter}`;
    await recordAudit(db, { action: 'exported', actor: caller, detail, at: now });
    return loadRecord(db, query, today);
  });
}

export const safety: Feature = (api, { changes }) => {
  for (const [endpoint, check] of CHECKS) {
    api.serve(endpoint, async ({ params, caller, now, inAcademy }) => {
      const routeId = await inAcademy((db) =>
        recordCheck(db, caller, { check, tripId: params.id, now }),
      );
      changes.announce({ academyId: caller.academyId, routeId });
    });
  }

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
};
