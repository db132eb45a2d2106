import { formatMobile } from '@pickup/core/phone';
import type { Db } from '../../db/database.ts';
import type { Sheet } from '../../spreadsheet/index.ts';
import { clock } from '../../spreadsheet/words.ts';
import { sheetOf } from './sheet-of.ts';

export async function accountSheet(db: Db, userId: string): Promise<Sheet> {
  const users = await db.selectFrom('appUser').selectAll().where('id', '=', userId).execute();
  const devices = await db
    .selectFrom('pushAddress')
    .select('sessionId')
    .where('userId', '=', userId)
    .execute();
  return sheetOf('계정', users, {
    이름: (user) => user.name,
    전화번호: (user) => formatMobile(user.phone),
    이메일: (user) => user.email,
    역할: (user) => (user.role === 'admin' ? '관리자' : '동승자'),
    '위치정보 동의': (user) => (user.locationConsent ? '동의' : '미동의'),
    '푸시를 받는 기기 수': () => devices.length,
    가입: (user) => clock(user.createdAt),
  });
}

/** When this person's position was collected and who was shown it. No file carries a coordinate. */
export async function tripSheets(db: Db, userId: string): Promise<Sheet[]> {
  const own = db
    .selectFrom('trip')
    .innerJoin('route', 'route.id', 'trip.routeId')
    .select(['route.name', 'startedAt'])
    .where('chaperoneId', '=', userId);
  const [trips, viewings] = await Promise.all([
    own.select(['endedAt', 'pointCount']).orderBy('startedAt').execute(),
    own
      .innerJoin('auditEntry', 'auditEntry.subjectId', 'trip.id')
      .select(['action', 'actorName', 'auditEntry.createdAt'])
      .where('action', 'in', ['location_viewed', 'link_viewed'])
      .orderBy('auditEntry.id')
      .execute(),
  ]);
  return [
    sheetOf('위치정보 수집', trips, {
      노선: (trip) => trip.name,
      '운행 시작': (trip) => clock(trip.startedAt),
      '운행 종료': (trip) => clock(trip.endedAt),
      '수집 횟수': (trip) => trip.pointCount,
    }),
    sheetOf('위치정보 열람', viewings, {
      열람: (viewing) => clock(viewing.createdAt),
      열람자: (viewing) => (viewing.action === 'link_viewed' ? '보호자' : viewing.actorName),
      노선: (viewing) => viewing.name,
      '운행 시작': (viewing) => clock(viewing.startedAt),
    }),
  ];
}
