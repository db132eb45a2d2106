import { formatMobile } from '@pickup/core/phone';
import type { Db } from '../../db/database.ts';
import type { Sheet } from '../../spreadsheet/index.ts';
import { clock } from '../../spreadsheet/words.ts';
import { sheetOf } from './sheet-of.ts';

const ANSWERS = { waiting: '대기', accepted: '수락', refused: '거절' };
const LEGS = { pick_up: '등원', drop_off: '하원' };

/** What the family's page keeps about one child's guardians. */
export async function familySheets(db: Db, studentId: string): Promise<Sheet[]> {
  const guardians = db
    .selectFrom('guardian')
    .where('studentId', '=', studentId)
    .where('removedAt', 'is', null);
  const [signIns, wishes, requests] = await Promise.all([
    guardians
      .innerJoin('familySignIn', 'familySignIn.phone', 'guardian.phone')
      .select(['guardian.phone', 'device', 'createdAt', 'seenAt'])
      .execute(),
    guardians
      .innerJoin('approachRequest', 'guardianId', 'guardian.id')
      .select(['phone', 'leg', 'wanted'])
      .execute(),
    db
      .selectFrom('familyRequest')
      .selectAll()
      .where('studentId', '=', studentId)
      .orderBy('day')
      .execute(),
  ]);
  return [
    sheetOf('가족 페이지 로그인', signIns, {
      전화번호: ({ phone }) => formatMobile(phone),
      기기: ({ device }) => device,
      로그인: ({ createdAt }) => clock(createdAt),
      '마지막 사용': ({ seenAt }) => clock(seenAt),
    }),
    sheetOf('도착 5분 전 알림', wishes, {
      전화번호: ({ phone }) => formatMobile(phone),
      구분: ({ leg }) => LEGS[leg],
      선택: ({ wanted }) => (wanted ? '받음' : '받지 않음'),
    }),
    sheetOf('변경 요청', requests, {
      날짜: ({ day }) => day,
      '장소 또는 수업': ({ name }) => name,
      메모: ({ note }) => note,
      답변: ({ state }) => ANSWERS[state],
    }),
  ];
}
