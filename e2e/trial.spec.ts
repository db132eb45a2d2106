import { expect, test, type Page } from '@playwright/test';
import { emptyDataDir, startCommand } from '../apps/server/test/command.ts';
import { expectAccessible } from './support/accessibility.ts';
import { boardPage } from './support/board-page.ts';

/** Runs the `trial` command, and reads what it prints. */
async function startTrial(env: Record<string, string>) {
  const command = startCommand(['trial'], env);
  await expect.poll(command.output, { timeout: 100_000 }).toContain('Ctrl-C');
  const printed = (label: string) => new RegExp(`${label} +(.*)`).exec(command.output())![1]!;
  return {
    ...command,
    url: printed('App'),
    viewerUrl: printed("Guardians' phone"),
    async signIn(page: Page, role: 'Chaperone' | 'Administrator') {
      const [email, password] = printed(role).split(/ +/);
      await page.goto(printed('App'));
      await expect(page.getByText('실제 메시지는 보내지 않습니다')).toBeVisible();
      await page.getByLabel('이메일').fill(email!);
      await page.getByLabel('비밀번호', { exact: true }).fill(password!);
      await page.keyboard.press('Enter');
    },
  };
}

test('a newcomer sees the whole loop, and it is all there after a restart', async ({
  page,
  browser,
}) => {
  test.slow();
  await using data = await emptyDataDir();
  await using first = await startTrial(data.env);

  await first.signIn(page, 'Chaperone');
  await page
    .getByRole('button', { name: /1호차 1부 하원/ })
    .first()
    .click();
  const board = boardPage(page);
  await board.search.fill('ㄱㅁㅈ');
  await expect(board.cards).toHaveText([/김민준/]);
  await board.checkbox('김민준').check();
  await board.search.fill('');
  await board.tapBoarding('김민준', '이서연');
  await expect(board.trip).toContainText('운행 중');
  await board.tapAlighting('김민준');
  await board.cancel('김민준');
  await board.tapAlighting('이서연');
  await board.tapAlighting('김민준');
  await board.foot('운행 마감').click();
  await board.sheet.getByRole('button', { name: '운행 마감' }).click();
  await expect(board.trip).toContainText('운행 종료');
  await board.checkEmptyVan();

  await page.goto(first.viewerUrl);
  const messages = async () =>
    (await page.getByRole('article').allInnerTexts())
      .map((text) =>
        text
          .replace(/\s+/g, ' ')
          .replace(/\b\d\d:\d\d\b/g, 'TIME')
          .replace(/http\S+/, 'LINK'),
      )
      .sort();
  const expected = [
    '010-0000-2001 · TIME 카카오톡 알림톡 [한빛영어] 김민준 학생이 TIME 하원 차량에 승차했습니다. 차량 위치 보기: LINK',
    '010-0000-2001 · TIME 카카오톡 알림톡 [한빛영어] 김민준 학생이 TIME 푸른초 정문에서 하차했습니다.',
    '010-0000-8002 · TIME 문자 (SMS) [한빛영어] 이서연 학생이 TIME 하원 차량에 승차했습니다.',
    '010-0000-8002 · TIME 문자 (SMS) [한빛영어] 이서연 학생이 TIME 푸른초 정문에서 하차했습니다.',
  ].sort();
  await expect.poll(messages).toEqual(expected);
  await expectAccessible(page);

  expect((await first.kill('SIGINT')).code).toBe(0);
  await using second = await startTrial(data.env);
  await page.goto(second.viewerUrl);
  expect(await messages()).toEqual(expected);

  await page.getByRole('button', { name: '모의 차량 출발' }).click();
  const opened = page.waitForEvent('popup');
  await page.getByRole('article').filter({ hasText: '송채원' }).getByRole('link').click();
  await expect((await opened).getByText('도착 예정')).toBeVisible();

  const familyOpened = page.waitForEvent('popup');
  await page.getByRole('link', { name: '가족 페이지' }).click();
  const family = await familyOpened;
  await family.getByLabel('휴대폰 번호').fill('010-0000-3002');
  await family.keyboard.press('Enter');
  const code = /\d{6}/.exec(await page.getByText('인증번호는').innerText())![0];
  await family.getByLabel('인증번호').fill(code);
  await family.keyboard.press('Enter');
  await expect(family.getByRole('article')).toContainText(/윤지아, 윤지호[^]*도착 예정/);

  await using office = await browser.newContext();
  const pc = await office.newPage();
  await second.signIn(pc, 'Administrator');
  await pc.getByRole('link', { name: '운행', exact: true }).click();
  await pc.getByRole('button', { name: /1호차 1부 하원/ }).click();
  await expect(pc.getByText('운행 종료').first()).toBeVisible();
  await expect(pc.getByText('이서연').first()).toBeVisible();
});
