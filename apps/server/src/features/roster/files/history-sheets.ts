import { ApiError } from '@pickup/core/api-error';
import type { DaySpan } from '@pickup/core/contract/day-span';
import { FILE_LIMITS } from '@pickup/core/contract/spreadsheet';
import { explainFailure } from '@pickup/core/messages/fail-reasons';
import { formatMobile } from '@pickup/core/phone';
import { addDays, type Day } from '@pickup/core/seoul-time';
import { sql } from 'kysely';
import type { Db } from '../../../db/database.ts';
import type { Cell, Sheet } from '../../../spreadsheet/index.ts';
import { clock, STATUSES, TYPES, type Words } from '../../../spreadsheet/words.ts';
import { isOnRecord, selectEvents, selectTrips } from '../../runs/index.ts';

type Request = DaySpan & { language: 'ko' | 'en' };

/** Loads a day at a time, so that other requests run in between and too long a span stops early. */
async function sheetOf<Item>(
  { fromDay, toDay, language }: Request,
  name: Words,
  load: (day: Day) => Promise<Item[]>,
  columns: [ko: string, en: string, cell: (item: Item) => Cell][],
): Promise<Sheet> {
  const rows: Cell[][] = [];
  for (let day = fromDay; day <= toDay; day = addDays(day, 1)) {
    for (const item of await load(day)) rows.push(columns.map(([, , cell]) => cell(item)));
    if (rows.length > FILE_LIMITS.exportedRows) throw new ApiError('export_too_large');
  }
  return {
    name: name[language],
    rows: [columns.map(([ko, en]) => ({ ko, en })[language]), ...rows],
  };
}

/** Deleted routes too, since their history stays. */
async function routeNamer(db: Db): Promise<(item: { routeId: string | null }) => Cell> {
  const routes = await db.selectFrom('route').select(['id', 'name']).execute();
  const names = new Map<string | null, string>(routes.map(({ id, name }) => [id, name]));
  return ({ routeId }) => names.get(routeId) ?? null;
}

export async function tripSheets(db: Db, request: Request): Promise<Sheet[]> {
  const routeName = await routeNamer(db);
  const trips = await sheetOf(
    request,
    { ko: '운행', en: 'Trips' },
    (day) =>
      selectTrips(db).where('day', '=', day).where(isOnRecord).orderBy('startedAt').execute(),
    [
      ['시작', 'Started', (trip) => clock(trip.startedAt)],
      ['종료', 'Ended', (trip) => clock(trip.endedAt)],
      ['노선', 'Route', (trip) => trip.routeName],
      ['동승 선생님', 'Chaperone', (trip) => trip.chaperoneName],
      ['학생 수', 'Students', (trip) => trip.studentCount],
      ['위치 기록 수', 'Points', (trip) => trip.pointCount],
      ['안전띠 확인', 'Belts confirmed', (trip) => clock(trip.beltsConfirmedAt)],
      ['빈 차 확인', 'Empty van confirmed', (trip) => clock(trip.emptyConfirmedAt)],
    ],
  );
  const taps = await sheetOf(
    request,
    { ko: '승하차', en: 'Events' },
    (day) =>
      selectEvents(db)
        .where(sql<boolean>`trip_id = any(array(select id from trip where day = ${day}))`)
        .execute(),
    [
      ['시각', 'Time', (event) => clock(event.occurredAt)],
      ['노선', 'Route', routeName],
      ['학생', 'Student', (event) => event.studentName],
      ['구분', 'Type', (event) => TYPES[event.type][request.language]],
      ['승하차 장소', 'Stop', (event) => event.stopName],
      ['기록한 사람', 'Recorded by', (event) => event.createdByName],
      ['사유', 'Reason', (event) => event.reason],
      ['정정', 'Withdrawn', (event) => clock(event.withdrawnAt)],
      ['인계받은 사람', 'Received by', (event) => event.receivedBy],
    ],
  );
  return [trips, taps];
}

export async function noticeSheets(db: Db, request: Request): Promise<Sheet[]> {
  const notices = await sheetOf(
    request,
    { ko: '알림', en: 'Notices' },
    (day) =>
      db
        .selectFrom('message')
        .select(['occurredAt', 'routeId', 'type', 'recipient', 'status', 'failReason'])
        .select(sql<string>`variables ->> 'student'`.as('studentName'))
        .where('day', '=', day)
        .where('medium', '=', 'text')
        .orderBy('occurredAt')
        .orderBy('id')
        .execute(),
    [
      ['시각', 'Time', (notice) => clock(notice.occurredAt)],
      ['노선', 'Route', await routeNamer(db)],
      ['학생', 'Student', (notice) => notice.studentName],
      ['구분', 'Type', (notice) => TYPES[notice.type][request.language]],
      ['받는 번호', 'Recipient', (notice) => formatMobile(notice.recipient)],
      ['결과', 'Status', (notice) => STATUSES[notice.status][request.language]],
      [
        '실패 사유',
        'Reason',
        ({ failReason }) => failReason && explainFailure(failReason, request.language),
      ],
    ],
  );
  return [notices];
}
