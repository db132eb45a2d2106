import { found } from '@pickup/core/api-error';
import { formatMobile } from '@pickup/core/phone';
import { formatWeekdays } from '@pickup/core/timetable/weekdays';
import type { Db } from '../../db/database.ts';
import type { Sheet } from '../../spreadsheet/index.ts';
import { clock, STATUSES, TYPES } from '../../spreadsheet/words.ts';
import { importRecordsOf } from '../roster/index.ts';
import { selectEvents } from '../runs/index.ts';
import { sheetOf } from './sheet-of.ts';

const EXCEPTIONS = { absence: '결석', no_show: '미탑승', other_ride: '탑승 변경', note: '메모' };

/** All that is kept about one child, in Korean, since it goes to their guardian. */
export async function studentSheets(db: Db, id: string): Promise<Sheet[]> {
  const student = found(
    await db.selectFrom('student').selectAll().where('id', '=', id).executeTakeFirst(),
  );
  const [guardians, rides, exceptions, events, sightings, messages] = await Promise.all([
    db.selectFrom('guardian').selectAll().where('studentId', '=', id).orderBy('position').execute(),
    db
      .selectFrom('ride')
      .innerJoin('route', 'route.id', 'ride.routeId')
      .leftJoin('visit', (join) =>
        join.onRef('visit.id', '=', 'visitId').onRef('visit.routeId', '=', 'route.id'),
      )
      .leftJoin('stop', 'stop.id', 'stopId')
      .innerJoin('timetable', 'timetable.id', 'timetableId')
      .select(['route.name', 'stop.name as stopName', 'weekdays'])
      .select(({ fn }) => fn.coalesce('ride.fromDay', 'timetable.fromDay').as('fromDay'))
      .select(({ fn }) => fn.coalesce('ride.toDay', 'timetable.toDay').as('toDay'))
      .where('studentId', '=', id)
      .execute(),
    db
      .selectFrom('dayException')
      .selectAll()
      .where('studentId', '=', id)
      .orderBy('toDay')
      .execute(),
    selectEvents(db).where('studentId', '=', id).execute(),
    db
      .selectFrom('sighting')
      .select('seenAt')
      .where('studentId', '=', id)
      .orderBy('seenAt')
      .execute(),
    db
      .selectFrom('message')
      .select(['occurredAt', 'type', 'recipient', 'status'])
      .where('studentId', '=', id)
      .where('guardianId', 'is not', null)
      .orderBy('occurredAt')
      .execute(),
  ]);
  const formerRides = await db
    .selectFrom('formerRide')
    .innerJoin('route', 'route.id', 'routeId')
    .select(['name', 'stopName', 'weekdays', 'fromDay', 'toDay'])
    .where('studentId', '=', id)
    .execute();
  return [
    sheetOf('학생', [student], {
      이름: ({ name }) => name,
      학년: ({ grade }) => grade,
      메모: ({ note }) => note,
      '인계받을 사람': ({ handoverTo }) => handoverTo?.join(', ') ?? null,
      삭제: ({ deletedAt }) => clock(deletedAt),
    }),
    sheetOf('보호자', guardians, {
      이름: ({ name }) => name,
      전화번호: ({ phone }) => formatMobile(phone),
      '받지 않을 알림': ({ mutedTypes }) => mutedTypes.map((type) => TYPES[type].ko).join(', '),
      '위치 링크 동의': ({ linkConsentAt }) => clock(linkConsentAt),
      삭제: ({ removedAt }) => clock(removedAt),
    }),
    sheetOf('노선', [...rides, ...formerRides], {
      노선: ({ name }) => name,
      '승하차 장소': ({ stopName }) => stopName,
      요일: ({ weekdays }) => formatWeekdays(weekdays, 'ko'),
      첫날: ({ fromDay }) => fromDay,
      '마지막 날': ({ toDay }) => toDay,
    }),
    sheetOf('결석과 메모', exceptions, {
      구분: ({ kind }) => EXCEPTIONS[kind],
      기간: ({ fromDay, toDay }) => `${fromDay} ~ ${toDay}`,
      '승하차 장소': ({ stopName }) => stopName,
      메모: ({ note }) => note,
    }),
    sheetOf('승하차', events, {
      시각: ({ occurredAt }) => clock(occurredAt),
      구분: ({ type }) => TYPES[type].ko,
      '승하차 장소': ({ stopName }) => stopName,
      사유: ({ reason }) => reason,
      '인계받은 사람': ({ receivedBy }) => receivedBy,
      정정: ({ withdrawnAt }) => clock(withdrawnAt),
    }),
    sheetOf('탑승 확인', sightings, { 시각: ({ seenAt }) => clock(seenAt) }),
    sheetOf('알림', messages, {
      시각: ({ occurredAt }) => clock(occurredAt),
      구분: ({ type }) => TYPES[type].ko,
      '받는 번호': ({ recipient }) => formatMobile(recipient),
      결과: ({ status }) => STATUSES[status].ko,
    }),
    sheetOf('가져오기 기록', await importRecordsOf(db, id), {
      시각: ({ at }) => clock(at),
      내용: ({ record }) => record,
    }),
  ];
}
