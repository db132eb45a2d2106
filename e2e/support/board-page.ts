import { expect, type Page } from '@playwright/test';
import { CANCEL_WINDOW, type Status } from '@pickup/core/runs/taps';

const STATUS_WORDS: Record<Status, string> = {
  waiting: '대기',
  aboard: '탑승 중',
  alighted: '하차 완료',
  walked: '도보 하원',
};

export const boardPath = (route: { id: string }) => `/board/${route.id}`;

/** The route board in Korean. A namesake is named as the board names them: `김민준 (초3)`. */
export function boardPage(page: Page) {
  const button = (name: string | RegExp) => page.getByRole('button', { name, exact: true });
  const card = (name: string) => page.getByTestId(`card-${name}`);
  const checkbox = (name: string) => card(name).getByRole('checkbox');
  const sheet = page.getByRole('dialog').last();

  const expectStatus = (name: string, status: Status) =>
    expect(page.getByTestId(`status-${name}`)).toHaveText(STATUS_WORDS[status]);
  /** Runs out the countdowns on a page whose clock is installed. */
  async function passCountdown() {
    await expect(page.getByTestId('countdown').first()).toBeVisible();
    await page.clock.fastForward(CANCEL_WINDOW);
  }
  async function tapBoarding(...names: string[]) {
    for (const name of names) await checkbox(name).check();
    await button(`승차 알림 보내기 (${names.length}명)`).click();
  }
  const tapAlighting = (name: string) => button(`${name} 하차`).click();
  async function choose(name: string, action: string | RegExp) {
    await button(`${name} 더 보기`).click();
    await sheet.getByRole('button', { name: action }).click();
  }

  return {
    ...{ button, card, checkbox, sheet, expectStatus, passCountdown },
    ...{ tapBoarding, tapAlighting, choose },
    cards: page.getByTestId(/^card-/),
    search: page.getByLabel('학생 찾기'),
    trip: page.getByTestId('trip-header'),
    countdowns: page.getByTestId('countdown'),
    redRows: page.getByTestId('red-row'),
    cancel: (name: string) =>
      page.getByTestId('countdown').filter({ hasText: name }).getByRole('button').click(),
    call: (name: string) => button(`${name} 보호자에게 전화`).click(),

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
      await button(`모두 도착 (${heads}명)`).click();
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
