import { fileURLToPath } from 'node:url';
import { listRoutes } from '@pickup/core/contract/routes';
import { listStudents } from '@pickup/core/contract/students';
import { rosterPage } from './support/roster-page.ts';
import { DESKTOP, expect, expectAccessible, test } from './support/test.ts';

const fixture = (name: string) =>
  fileURLToPath(new URL(`../apps/server/test/rosters/${name}`, import.meta.url));

test('on a phone, a director adds a route and a student, and later erases them', async ({
  page,
  academy,
  signIn,
}) => {
  const { button, field, open, save, select, tick } = rosterPage(page);
  await signIn(page, academy.admin);
  await open('노선');
  await button('노선 추가').click();
  await field('노선 이름').fill('1호차');
  await field('출발 시각').fill('930');
  await button('장소 추가').click();
  await field('1번째 장소').fill('푸른초');
  await expectAccessible(page, 'route form');
  await save();

  await open('학생');
  await button('학생 추가').click();
  await field('이름').fill('<b>민준');
  await field('보호자 이름').fill('박지영');
  await field('보호자 연락처').fill('010-000-1001');
  await tick('학원 도착');
  await button('노선 추가').click();
  await select('노선', '1호차');
  await button('푸른초').click();
  await tick('일');
  await button('저장').click();
  await expect(page.getByRole('alert')).toContainText('010-0000-1234처럼');
  await expectAccessible(page, 'student form');
  await field('보호자 연락처').fill('01000001001');
  await save();

  await open('노선');
  await button(/^09:30/).click();
  await field('1번째 장소').fill('푸른초 정문');
  await save();
  expect(await academy.admin.call(listStudents)).toMatchObject([
    {
      guardians: [{ mutedTypes: ['arrival'] }],
      rides: [{ stopName: '푸른초 정문', weekdays: [1, 2, 3, 4, 5, 6] }],
    },
  ]);

  await open('학생');
  await page.getByRole('searchbox').fill('1001');
  await button(/^<b>민준/).click();
  await expectAccessible(page, 'student');
  await button('학생 삭제').click();
  await button('학생 삭제').click();
  await expect(page.getByText('아직 학생이 없습니다')).toBeVisible();
  await button('삭제한 학생').click();
  await button(/^<b>민준/).click();
  await button('개인정보 영구 삭제').click();
  await button('개인정보 영구 삭제').click();
  await expect(page.getByText('삭제한 학생이 없습니다')).toBeVisible();
});

test('on a PC, a director corrects an import, records consent, and exports', async ({
  page,
  academy,
  signIn,
}) => {
  const { button, chooseFile, open, pick, select, tick } = rosterPage(page);
  await page.setViewportSize(DESKTOP);
  await signIn(page, academy.admin);
  await button('바로 가기').click();

  await chooseFile(fixture('bad-rows.csv'));
  await expect(page.getByText('엑셀이 전화번호를 반올림해 버렸습니다')).toBeVisible();
  await expectAccessible(page, 'preview');
  expect(await academy.admin.call(listRoutes)).toEqual([]);
  await button('1명 가져오기').click();

  await button('명단 가져오기').click();
  await page
    .getByRole('textbox')
    .fill('이름\t차량\t연락처\n김민준\t1호차\t010-0000-2001\n=1+1\t1호차\t010-0000-2002');
  await button('미리 보기').click();
  await expect(button('가져올 내용이 없습니다')).toBeDisabled();
  await select('연락처', '보호자 연락처');
  await pick(/^같은 학생/);
  await expect(button('2명 가져오기')).toBeEnabled();
  await expectAccessible(page, 'preview with a question');
  await button('2명 가져오기').click();

  await button('위치 링크 동의').click();
  await tick('모두 선택 (3명)');
  await tick(/^=1\+1/);
  await expectAccessible(page, 'consent');
  await button('동의 기록 (2명)').click();
  await expect(page.getByText('동의 없음')).toHaveCount(1);

  await open('학원 설정');
  const download = page.waitForEvent('download');
  await button('학생 명단').click();
  const exported = await (await download).path();
  await open('학생');
  await button('명단 가져오기').click();
  await chooseFile(exported);
  await expect(page.getByText('그대로2', { exact: true })).toBeVisible();
});
