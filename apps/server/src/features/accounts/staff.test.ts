import { deleteAccount, getMe, setLocationConsent } from '@pickup/core/contract/accounts';
import { getAccessLog } from '@pickup/core/contract/audit';
import { listRoutes } from '@pickup/core/contract/routes';
import { linkStaff, listStaff, setStaffRole, unlinkStaff } from '@pickup/core/contract/staff';
import type { Role } from '@pickup/core/contract/user';
import { MINUTE } from '@pickup/core/seoul-time';
import { afterAll, expect, test } from 'vitest';
import { givePassword } from '../../../../../e2e/support/password.ts';
import { addAcademy, addUser, type TestUser } from '../../../test/academy.ts';
import { startTestServer } from '../../../test/server.ts';

const server = await startTestServer();
afterAll(server.close);

const link = (admin: TestUser, linkCode: string) => admin.call(linkStaff, { body: { linkCode } });
const setRole = (admin: TestUser, params: TestUser, role: Role) =>
  admin.call(setStaffRole, { params, body: { role } });
const refused = (code: string, call: Promise<unknown>) =>
  expect(call).rejects.toMatchObject({ code });

test('a code links its owner however it is typed, and only once', async () => {
  const [ours, theirs, user] = await Promise.all([
    addAcademy(server),
    addAcademy(server),
    addUser(server),
  ]);
  const typed = ` ${user.linkCode.slice(0, 3)}-${user.linkCode.slice(3)} `.toLowerCase();
  expect(await link(ours.admin, typed)).toMatchObject({
    id: user.id,
    academyId: ours.id,
    role: 'chaperone',
  });

  const { linkCode } = await user.call(getMe);
  expect(linkCode).toMatch(/^[^0OQ1IL2Z5S6G8BUV]{6}$/);
  expect(linkCode).not.toBe(user.linkCode);
  await refused('unknown_link_code', link(theirs.admin, user.linkCode));
  await refused('unknown_link_code', link(theirs.admin, linkCode));
  expect((await ours.admin.call(listStaff)).map((it) => it.linkCode)).toEqual(['', '']);
});

test('an academy gets ten wrong codes in a quarter of an hour, even all at once', async () => {
  const { admin } = await addAcademy(server);
  for (let hired = 0; hired < 11; hired++) await link(admin, (await addUser(server)).linkCode);

  const guesses = await Promise.allSettled(Array.from({ length: 25 }, () => link(admin, 'ZZZZZZ')));
  expect(
    guesses.filter((it) => it.status === 'rejected' && it.reason.code === 'unknown_link_code'),
  ).toHaveLength(10);

  const { linkCode } = await addUser(server);
  await refused('rate_limited', link(admin, linkCode));
  server.clock.advance(15 * MINUTE);
  await link(admin, linkCode);
});

test('unlinking takes role, routes and consent at once, and each change is logged', async () => {
  const { admin, addVan } = await addAcademy(server);
  const { chaperone } = await addVan();
  for (const granted of [false, false, true])
    await chaperone.call(setLocationConsent, { body: { granted } });
  await setRole(admin, chaperone, 'admin');
  await admin.call(unlinkStaff, { params: chaperone });

  await refused('no_academy', chaperone.call(listRoutes));
  const unlinked = await chaperone.call(getMe);
  expect(unlinked).toMatchObject({ academyId: null, role: 'chaperone', locationConsent: null });
  await link(admin, unlinked.linkCode);
  expect(await chaperone.call(listRoutes)).toEqual([]);

  const { entries } = await admin.call(getAccessLog, { query: {} });
  expect(entries.reverse().map(({ action, detail }) => [action, detail])).toEqual([
    ['consent_changed', 'withdrawn'],
    ['consent_changed', 'granted'],
    ['role_changed', 'admin'],
    ['staff_unlinked', ''],
    ['staff_linked', ''],
  ]);
});

test('the last administrator cannot step down, leave or delete the account', async () => {
  const { admin, addStaff } = await addAcademy(server);
  const { password: currentPassword } = await givePassword(server, admin);
  await refused('last_admin', setRole(admin, admin, 'chaperone'));
  await refused('last_admin', admin.call(unlinkStaff, { params: admin }));
  await refused('last_admin', admin.call(deleteAccount, { body: { currentPassword } }));

  await addStaff({ role: 'admin' });
  await setRole(admin, admin, 'chaperone');
  await refused('admin_only', admin.call(listStaff));
});

test('administrators who all step down at once leave one', async () => {
  const { id, admin, addStaff } = await addAcademy(server);
  const others = await Promise.all(Array.from({ length: 7 }, () => addStaff({ role: 'admin' })));
  await Promise.allSettled([admin, ...others].map((it) => setRole(it, it, 'chaperone')));
  const left = server.db
    .selectFrom('appUser')
    .select('id')
    .where('academyId', '=', id)
    .where('role', '=', 'admin');
  expect(await left.execute()).toHaveLength(1);
});
