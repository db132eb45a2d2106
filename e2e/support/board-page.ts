import { expect, type Page } from '@playwright/test';
import type { Standing } from '@pickup/core/contract/board';
import { CANCEL_WINDOW } from '@pickup/core/runs/taps';

const STATUS_WORDS: Record<Standing, string> = {
  waiting: '대기',
  aboard: '탑승 중',
  alighted: '하차 완료',
  walked: '도보 하원',
  absent: '결석',
  no_show: '미탑승',
  moved: '다른 차',
  did_not_ride: '타지 않음',
  missed: '기록 없음',
};

export const boardPath = (route: { id: string }) => `/board/${route.id}`;

/** The route board in Korean. A namesake is named as the board names them: `김민준 (초3)`. */
export function boardPage(page: Page) {
  const button = (name: string | RegExp) => page.getByRole('button', { name, exact: true });
  const card = (name: string) => page.getByTestId(`card-${name}`);
  const checkbox = (name: string) => card(name).getByRole('checkbox');
  const foot = (name: string | RegExp) =>
    page.getByTestId('foot').getByRole('button', { name, exact: true });
  const sheet = page.getByRole('dialog').last();

  const expectStatus = (name: string, status: Standing) =>
    expect(page.getByTestId(`status-${name}`)).toHaveText(STATUS_WORDS[status]);
  /** Runs out the countdowns on a page whose clock is installed. */
  async function passCountdown() {
    await expect(page.getByTestId('countdown').first()).toBeVisible();
    await page.clock.fastForward(CANCEL_WINDOW);
  }
  /** Lets the taps that are counting down go, and waits until the server has them. */
  async function untilSent() {
    const answered = page.waitForResponse('**/log-batches/*');
    await passCountdown();
    await answered;
    await expect(page.getByText('보내는 중')).toHaveCount(0);
  }
  async function tapBoarding(...names: string[]) {
    for (const name of names) await checkbox(name).check();
    await button(`승차 알림 보내기 (${names.length}명)`).click();
  }
  const tapAlighting = (name: string) => page.getByTestId(`alight-${name}`).click();
  async function choose(name: string, action: string | RegExp) {
    await button(`${name} 더 보기`).click();
    await sheet.getByRole('button', { name: action }).click();
  }

  return {
    button,
    /** A button at the foot of the board. */
    foot,
    card,
    checkbox,
    sheet,
    expectStatus,
    passCountdown,
    untilSent,
    tapBoarding,
    tapAlighting,
    choose,
    cards: page.getByTestId(/^card-/),
    search: page.getByLabel('학생 찾기'),
    trip: page.getByTestId('trip-header'),
    countdowns: page.getByTestId('countdown'),
    redRows: page.getByTestId('red-row'),
    cancel: (name: string) =>
      page.getByTestId('countdown').filter({ hasText: name }).getByRole('button').click(),
    call: (name: string) => button(`${name} 보호자에게 전화`).click(),

    expectHeads: (count: number) =>
      expect(page.getByTestId('head-count')).toHaveText(`${count}명 탑승`),

    /** Stops the page's clock, so that no countdown runs out however slow the machine is. */
    async whileStill(work: () => Promise<void>) {
      await page.clock.pauseAt(await page.evaluate<number>('Date.now() + 10_000'));
      await work();
      await page.clock.resume();
    },
    /** Takes the next visit's step, such as `모두 하차 (2명)` or `김민준 승차`. */
    async step(label: string) {
      await foot(label).click();
      await untilSent();
    },
    /** Alights a child who is handed over. */
    async handOver(name: string, receivedBy: string) {
      await tapAlighting(name);
      await sheet.getByRole('button', { name: receivedBy, exact: true }).click();
      await untilSent();
    },
    async noShow(name: string) {
      await choose(name, /^미탑승/);
      await untilSent();
    },
    /** Confirms the empty-van check that is owed, however it is worded. */
    async checkEmptyVan() {
      await foot(/남은 학생 없음/).click();
      await expect(foot(/남은 학생 없음/)).toBeHidden();
    },
    /** Boards children, and waits until the server has it. */
    async board(...names: string[]) {
      await tapBoarding(...names);
      await passCountdown();
      for (const name of names) await expectStatus(name, 'aboard');
    },
    /** Alights children one by one, and waits until the server has each. */
    async alight(...names: string[]) {
      for (const name of names) {
        await tapAlighting(name);
        await passCountdown();
        await expectStatus(name, 'alighted');
      }
    },
    /** Answers the head count, and sends everyone's arrival. */
    async allArrived(heads: number) {
      // The foot's, or else the academy's own.
      await page
        .getByRole('button', { name: `모두 도착 (${heads}명)` })
        .last()
        .click();
      await button(`${heads}명 모두 내렸습니다`).click();
      await passCountdown();
      await expect(page.getByTestId('trip-header')).toContainText('운행 종료');
    },
    /** Withdraws the child's latest record. */
    async correct(name: string) {
      await choose(name, /정정/);
      await button('정정하기').click();
      await expect(sheet).toBeHidden();
    },
  };
}
