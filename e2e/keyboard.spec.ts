import { setStaffRole, signOutStaff } from '@pickup/core/contract/staff';
import { rosterPage } from './support/roster-page.ts';
import { DESKTOP, expect, test } from './support/test.ts';

test.use({ viewport: DESKTOP });

test('a form works by keyboard, and keeps what was typed until its user loses the right to it', async ({
  page,
  academy,
  signIn,
}) => {
  const { button, field, open } = rosterPage(page);
  const { chaperone: deputy } = await academy.addVan(['김민준']);
  const params = { id: deputy.id };
  const appoint = (role: 'admin' | 'chaperone') =>
    academy.admin.call(setStaffRole, { params, body: { role } });
  const question = page.getByRole('dialog', { name: '입력한 내용을 버릴까요?' });
  async function startTyping() {
    await open('학생');
    await button('학생 추가').press('Enter');
    await field('이름').fill('이서연');
  }
  await appoint('admin');
  await signIn(page, deputy);
  await startTyping();

  const arrival = page.getByRole('checkbox', { name: '학원 도착' });
  await arrival.press('Space');
  await expect(arrival).not.toBeChecked();
  await arrival.press('Enter');
  await expect(arrival).toBeChecked();

  await page.keyboard.press('Escape');
  await expect(question.getByRole('button', { name: '닫기' })).toBeFocused();
  await page.keyboard.press('Escape');
  await expect(arrival).toBeFocused();

  await page.evaluate(() => history.back());
  await question.getByRole('button', { name: '취소' }).click();
  await expect(page).toHaveURL('/admin/students');
  await expect(field('이름')).toHaveValue('이서연');

  await appoint('chaperone');
  await expect(page).toHaveURL('/home');
  await appoint('admin');
  await button('뒤로').click();
  await startTyping();
  await academy.admin.call(signOutStaff, { params });
  await expect(page).toHaveURL('/login');
  await expect(page.getByRole('dialog')).toHaveCount(0);
});
