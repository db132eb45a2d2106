import {
  createVehicle,
  getAcademy,
  updateAcademy,
  updateVehicle,
} from '@pickup/core/contract/academy';
import { getMe, updateProfile } from '@pickup/core/contract/accounts';
import { DEFAULT_ALERT_TIMES, getAlertTimes, setAlertTimes } from '@pickup/core/contract/alerts';
import { listRoutes, updateRoute } from '@pickup/core/contract/routes';
import { listStudents, setLinkConsent } from '@pickup/core/contract/students';
import type { Page } from '@playwright/test';
import { rosterPage } from './support/roster-page.ts';
import { DESKTOP, expect, test } from './support/test.ts';

const CONSENT = '차량 위치 링크 수신에 동의함';

async function expectRefused(page: Page, label = '저장') {
  await rosterPage(page).button(label).click();
  await expect(page.getByText('그사이 다른 곳에서 내용이 바뀌었습니다')).toBeVisible();
}

test('a student’s form takes in what another administrator saved, and keeps what was typed', async ({
  page,
  server,
  academy,
  signIn,
  openDevice,
}) => {
  const linkConsentAt = server.clock.now();
  const guardians = [
    { name: '엄마', linkConsentAt },
    { name: '아빠', linkConsentAt },
  ];
  await academy.addVan([{ name: '김민준', guardians }]);
  const desk = await openDevice({ viewport: DESKTOP });
  await signIn(page, academy.admin, '/admin/students');
  await signIn(desk, await academy.addStaff({ role: 'admin' }), '/admin/students');
  const [mine, theirs] = [rosterPage(page), rosterPage(desk)];
  for (const { button } of [mine, theirs]) {
    await button(/^김민준/).click();
    await button('학생 정보 수정').click();
  }
  await mine.field('학년').fill('초4');
  await mine.field('보호자 이름').fill('김태호');
  await mine.tick('일');

  const theirConsents = desk.getByRole('checkbox', { name: CONSENT });
  await theirConsents.first().uncheck();
  await theirs.field('보호자 연락처').fill('010-0000-9002');
  await expect(theirConsents.last()).not.toBeChecked();
  await expect(desk.getByText('바뀐 번호는 동의 없이 시작합니다')).toBeVisible();
  await theirs.field('학년').fill('초5');
  await theirs.tick('토');
  await theirs.save();

  await expectRefused(page);
  await expect(mine.field('보호자 연락처')).toHaveValue('010-0000-9002');
  await expect(page.getByRole('checkbox', { name: CONSENT, checked: true })).toHaveCount(0);
  await expect(page.getByText('다른 곳에서도 고친 항목입니다')).toHaveCount(1);
  await mine.field('이름').fill('김민재');
  await mine.save();
  expect(await academy.admin.call(listStudents)).toMatchObject([
    {
      name: '김민재',
      grade: '초4',
      guardians: [
        { name: '엄마', linkConsent: false },
        { name: '김태호', phone: '+821000009002', linkConsent: false },
      ],
      rides: [{ weekdays: [1, 2, 3, 4, 5] }],
    },
  ]);
});

test('nor do a route’s form and consent in bulk undo another’s change', async ({
  page,
  server,
  academy,
  signIn,
}) => {
  const { admin } = academy;
  const { route, students } = await academy.addVan(
    [{ name: '김민준', guardians: [{ linkConsentAt: server.clock.now() }] }, '이서연'],
    { stops: ['푸른초 정문', '은행 앞'] },
  );
  const { button, field, save, tick } = rosterPage(page);

  await signIn(page, admin, '/admin/routes');
  await button(/^1호차 2명/).click();
  await field('2번째 장소').fill('우체국');
  const renamedStops = [{ from: '푸른초 정문', to: '푸른초 후문' }];
  await admin.call(updateRoute, { params: route, body: { chaperoneIds: [], renamedStops } });
  await expectRefused(page);
  await save();
  expect(await admin.call(listRoutes)).toMatchObject([
    { chaperoneIds: [], stops: ['푸른초 후문', '우체국'] },
  ]);

  await page.goto('/admin/students/consent');
  await tick('모두 선택 (2명)');
  const guardianIds = [students[0]!.guardians[0]!.id];
  await admin.call(setLinkConsent, { body: { guardianIds, granted: false } });
  await expectRefused(page, '동의 기록 (2명)');
  await button('동의 기록 (1명)').click();
  await expect(button(/^동의 기록/)).toBeHidden();
  expect(await admin.call(listStudents)).toMatchObject([
    { guardians: [{ linkConsent: false }] },
    { guardians: [{ linkConsent: true }] },
  ]);
});

test('nor do the academy’s settings and the profile', async ({ page, academy, signIn }) => {
  const { admin } = academy;
  const vehicle = await admin.call(createVehicle, { body: { name: '1호차' } });
  const { button, field, save } = rosterPage(page);
  await signIn(page, admin, '/admin/academy');

  await button('수정: 기본 정보').click();
  await field('학원 이름').fill('새빛수학');
  await admin.call(updateAcademy, { body: { phone: '02-000-1234' } });
  await expectRefused(page);
  await save();

  await button('1호차').click();
  await field('기사님').fill('김기사');
  await admin.call(updateVehicle, { params: vehicle, body: { ...vehicle, plate: '70가 0001' } });
  await expectRefused(page);
  await save();
  expect(await admin.call(getAcademy)).toMatchObject({
    name: '새빛수학',
    phone: '02-000-1234',
    vehicles: [{ driverName: '김기사', plate: '70가 0001' }],
  });

  await button('수정: 안전 알림 시간').click();
  await field('학생을 태운 채 정차 (분)').fill('8');
  await button('닫기').click();
  await expect(page.getByText('입력한 내용을 버릴까요?')).toBeVisible();
  await button('취소').click();
  await admin.call(setAlertTimes, { body: { ...DEFAULT_ALERT_TIMES, noTap: 15 } });
  await expectRefused(page, '알림 시간 저장');
  await save('알림 시간 저장');
  expect(await admin.call(getAlertTimes)).toMatchObject({ noTap: 15, standingStill: 8 });

  await page.goto('/settings');
  await button('수정').click();
  await field('이름').fill('한지수');
  await admin.call(updateProfile, { body: { name: admin.name, phone: '010-0000-9003' } });
  await expectRefused(page);
  await save();
  expect(await admin.call(getMe)).toMatchObject({ name: '한지수', phone: '+821000009003' });
});
