import { signInFamily } from '../apps/server/test/family-client.ts';
import { addVehicle, comingIn } from '../apps/server/test/loops.ts';
import { DESKTOP, expect, expectAccessible, PHONE, test } from './support/test.ts';

test('a chaperone tells of a delay, and the director cancels, takes that back and sends the times', async ({
  server,
  academy,
  openDevice,
  signIn,
}) => {
  const guardians = [{ phone: '+821000002001', linkConsentAt: new Date(0) }];
  const [first, second] = [await addVehicle(academy), await addVehicle(academy, '2호차')];
  const loop = await first.addLoop(
    [comingIn('김민준', '공원', { guardians }), comingIn('김서연', '공원', { guardians })],
    { name: '1호차 2부', departureTime: '15:10' },
  );
  await second.addLoop([comingIn('박지호', '푸른초')], {
    name: '2호차 3부',
    departureTime: '16:30',
  });
  const phone = await openDevice({ viewport: PHONE });
  const desk = await openDevice({ viewport: DESKTOP });
  const press = (page: typeof phone, name: string) =>
    page.getByRole('button', { name }).last().press('Enter');
  const templates = () =>
    server.sent
      .filter(({ variables }) => variables.type === 'announcement')
      .map(({ template_code }) => template_code);

  await signIn(phone, loop.chaperone, `/board/${loop.route.id}`);
  await signIn(desk, academy.admin);
  await press(phone, '운행 메뉴');
  await press(phone, '보호자에게 알리기');
  await phone.getByRole('radio', { name: '20분' }).press('Space');
  await press(phone, '보낼 내용 확인');
  await expect(phone.getByText('학생 2명의 보호자에게 1건을 보냅니다.')).toBeVisible();
  expect(templates()).toEqual([]);
  await press(phone, '1건 보내기');
  await expect(phone.getByText('20분 지연을 알렸습니다')).toBeVisible();
  await expect(desk.getByTestId('announced-delay')).toContainText('1호차 2부');
  await expect(desk.getByTestId('today-1호차 2부')).toContainText('15:30');

  const family = await openDevice({ viewport: PHONE });
  const { token } = await signInFamily(server, guardians[0]!.phone);
  await family.addInitScript((own) => localStorage.setItem('family.token', own), token);
  await family.goto('/family');
  await expect(family.getByRole('article')).toContainText('평소보다 20분 늦어집니다');

  await press(desk, '보호자에게 알리기');
  await desk.getByRole('radio', { name: '운행 취소' }).click();
  await desk.getByRole('checkbox', { name: '남은 운행 모두' }).click();
  await expectAccessible(desk);
  await press(desk, '보낼 내용 확인');
  await press(desk, '2건 보내기');
  await expect(phone.getByText('오늘 운행이 취소되었습니다')).toBeVisible();

  await family.reload();
  await expect(family.getByRole('region', { name: '김서연' })).toContainText('운행 취소');

  await expect(desk.getByRole('dialog')).toHaveCount(0);
  await press(desk, '운행 취소 되돌리기');
  await press(desk, '2건 보내기');
  await expect(phone.getByText('오늘 운행이 취소되었습니다')).toBeHidden();

  await desk.goto('/admin/timetables');
  await press(desk, '가정에 시간표 보내기');
  await press(desk, '2건 보내기');
  const twice = ['cancellation', 'cancellation_undone', 'timetable'].flatMap((it) => [it, it]);
  await expect.poll(templates).toEqual(['delay', ...twice]);
});
