import { XLSX_TYPE } from '@pickup/core/contract/spreadsheet';
import type { Page } from '@playwright/test';
import { writeWorkbook } from '../apps/server/src/spreadsheet/write-workbook.ts';
import { boardPage } from './support/board-page.ts';
import { rosterPage } from './support/roster-page.ts';
import { DESKTOP, expect, test } from './support/test.ts';

const [TO, FROM] = ['1호차 2시 등원', '1호차 4시 하원'];
const [YOUNGER, OLDER] = ['김민준 (초3)', '김민준 (초5)'];

/** 150 children on three vans with two runs each way. The test rides with the four named. */
function excelFile() {
  const others = Array.from({ length: 146 }, (_, child) => {
    const run = 1 + (child % 5);
    const [van, hour] = [1 + (run % 3), run < 3 ? 2 : 4];
    return `원생${child},초2,${van}호차 ${hour}시 등원,${van}호차 ${hour + 2}시 하원,정류장${child % 7},월~금,010-0000-${9100 + child}`;
  });
  const rows = [
    '3월 차량 명단',
    '학생명,학년,등원 차량,하원 차량,정류장,요일,학부모HP',
    `김민준,초3,${TO},${FROM},푸른초,월~금,010-0000-9001`,
    `이서연,초2,${TO},${FROM},푸른초,월~금,010-0000-9002`,
    `김민준,초5,${TO},${FROM},중앙공원,월수금,010-0000-9003`,
    `박똠,7세,${TO},${FROM},중앙공원,화목,010-0000-9004`,
    ...others,
  ].map((row) => row.split(','));
  return {
    name: '명단.xlsx',
    mimeType: XLSX_TYPE,
    buffer: Buffer.from(writeWorkbook([{ name: '명단', rows }])),
  };
}

async function openRun(phone: Page, name: string) {
  if (phone.url().includes('/board/')) await phone.getByRole('button', { name: '뒤로' }).click();
  await phone.getByTestId(`run-${name}`).click();
}

test('an academy’s week, from its Excel file to the last run on Friday', async ({
  page: phone,
  academy,
  clock,
  openDevice,
  server,
  signIn,
}) => {
  const chaperone = await academy.addStaff({ name: '정미경' });
  const substitute = await academy.addStaff({ name: '오수진' });
  const pc = await openDevice({ viewport: DESKTOP });
  const [office, van] = [rosterPage(pc), boardPage(phone)];

  /** Guardians have had exactly these messages since the last check, each after its phone's last digit. */
  async function expectTold(...messages: string[]) {
    const told = () =>
      server.sent
        .filter(({ recipient }) => recipient.startsWith('+821000009'))
        .map(
          ({ recipient, text }) =>
            `${recipient.slice(-1)} ${text.replace(/\[한빛영어\] |\d\d:\d\d /g, '')}`,
        );
    await expect
      .poll(() => told().sort())
      .toEqual(messages.sort().map((start) => expect.stringContaining(start)));
    server.sent.length = 0;
  }

  await test.step('the director imports the roster and staffs two runs', async () => {
    await signIn(pc, academy.admin);
    await office.button('바로 가기').click();
    await office.chooseFile(excelFile());
    await office.button('150명 가져오기').click();
    await expect(pc.getByText('150명', { exact: true })).toBeVisible();
    await office.open('노선');
    for (const [name, time] of Object.entries({ [TO]: '1400', [FROM]: '1600' })) {
      await office.button(name).click();
      await office.field('출발 시각').fill(time);
      await office.tick('정미경');
      await office.save();
    }
  });

  await test.step('Monday: a run in each direction', async () => {
    await signIn(phone, chaperone);
    await openRun(phone, TO);
    await van.button('푸른초 모두 승차 (2명)').click();
    await van.passCountdown();
    await van.allArrived(2);
    await expectTold(
      '1 김민준 학생이 푸른초에서 등원 차량에 승차',
      '1 김민준 학생이 학원에 도착',
      '2 이서연 학생이 푸른초에서 등원 차량에 승차',
      '2 이서연 학생이 학원에 도착',
    );
    await openRun(phone, FROM);
    await van.board('이서연');
    await van.alight('이서연');
    await expect(van.trip).toContainText('운행 종료');
    await expectTold('2 이서연 학생이 하원 차량에 승차', '2 이서연 학생이 푸른초에서 하차');
  });

  await test.step('the board left open is fresh after Seoul’s midnight', async () => {
    await clock.set('2027-03-09T00:00:30+09:00');
    await van.expectStatus('이서연', 'waiting');
    await expect(van.trip).toContainText('운행 전');
  });

  await test.step('Tuesday: an absence and a no-show', async () => {
    await clock.set('2027-03-09T14:00:00+09:00');
    await openRun(phone, TO);
    await office.open('학생');
    await pc.getByRole('searchbox').fill('ㅇㅅㅇ');
    await office.button(/^이서연/).click();
    await office.button('결석').click();
    await office.field('사유 (선택)').fill('감기');
    await office.save();
    await office.button('닫기').click();
    await expect(van.card('이서연')).toContainText('감기');

    await van.button('푸른초 1명 승차').click();
    await van.untilSent();
    await van.noShow('박똠');
    await van.allArrived(1);
    await expectTold(
      '1 김민준 학생이 푸른초에서 등원 차량에 승차',
      '1 김민준 학생이 학원에 도착',
      '4 박똠 학생이 중앙공원에서 타지 않았습니다',
    );
  });

  await test.step('Wednesday: the wrong 김민준 is corrected', async () => {
    await clock.set('2027-03-10T16:00:00+09:00');
    await openRun(phone, FROM);
    await van.board(YOUNGER, OLDER);
    await van.alight(OLDER);
    await expectTold(
      '1 김민준 학생이 하원 차량에 승차',
      '3 김민준 학생이 하원 차량에 승차',
      '3 김민준 학생이 중앙공원에서 하차',
    );
    await van.correct(OLDER);
    await van.expectStatus(OLDER, 'aboard');
    await expectTold('3 정정');
    await clock.set('2027-03-10T16:02:00+09:00');
    await van.alight(YOUNGER, OLDER);
    await expect(van.trip).toContainText('운행 종료');
    await expectTold('1 김민준 학생이 푸른초에서 하차', '3 김민준 학생이 중앙공원에서 하차');
  });

  const otherPhone = await openDevice();
  await test.step('Thursday: a substitute rides', async () => {
    await office.open('노선');
    await office.button(`${TO} 더 보기`).click();
    await office.button('하루 대체 선생님').click();
    await office.field('날짜').fill('2027-03-11');
    await office.pick('오수진');
    await office.save('대체 지정');

    await clock.set('2027-03-11T14:00:00+09:00');
    await signIn(otherPhone, substitute);
    await openRun(otherPhone, TO);
    await boardPage(otherPhone).board('박똠');
    await boardPage(otherPhone).allArrived(1);
    await expectTold('4 박똠 학생이 중앙공원에서 등원 차량에 승차', '4 박똠 학생이 학원에 도착');
    await boardPage(otherPhone).button('뒤로').click();
    await expect(otherPhone.getByTestId(`run-${TO}`)).toBeVisible();
  });

  await test.step('Friday: the substitute’s day is over, and the last run loses its signal', async () => {
    await clock.set('2027-03-12T16:00:00+09:00');
    await expect(otherPhone.getByTestId(`run-${TO}`)).toBeHidden();
    await van.expectStatus(YOUNGER, 'waiting');
    await van.board('이서연');
    await expectTold('2 이서연 학생이 하원 차량에 승차');

    await phone.context().setOffline(true);
    await van.tapAlighting('이서연');
    await van.passCountdown();
    await expect(van.redRows).toContainText('연결이 없어');
    await phone.context().setOffline(false);
    await van.expectStatus('이서연', 'aboard');
    await van.redRows.getByRole('button', { name: '다시 보내기' }).click();
    await expect(van.trip).toContainText('운행 종료');
    await expectTold('2 이서연 학생이 푸른초에서 하차');
  });
});
