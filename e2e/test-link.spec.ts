import { TEST_LINK_TOKEN } from '@pickup/core/test-link';
import { expect, SMALL_PHONE, test } from './support/test.ts';

test('the link of `gateway test` says that it works only when it arrives whole', async ({
  page,
  server,
}) => {
  await page.setViewportSize(SMALL_PHONE);
  await page.goto(`${server.url}/ride#${TEST_LINK_TOKEN}`);
  await expect(page.getByRole('heading')).toHaveText('링크가 정상적으로 열립니다');

  await page.goto(`${server.url}/ride#${TEST_LINK_TOKEN.slice(0, -1)}`);
  await expect(page.getByRole('heading')).toHaveText('열 수 없는 링크입니다');
});
