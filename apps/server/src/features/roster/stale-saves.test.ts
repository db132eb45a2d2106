import {
  createStudent,
  getStudent,
  setLinkConsent,
  updateStudent,
  type StudentChange,
} from '@pickup/core/contract/students';
import { afterAll, beforeAll, expect, test } from 'vitest';
import { addAcademy } from '../../../test/academy.ts';
import { startTestServer, type TestServer } from '../../../test/server.ts';

let server: TestServer;
beforeAll(async () => void (server = await startTestServer()));
afterAll(() => server.close());

const MOTHER = { name: '박지영', phone: '+821000001001', linkConsent: true };
const NEW_NUMBER = { ...MOTHER, phone: '+821000001002' };
const STALE = { code: 'stale_form', status: 409 };

async function openForm() {
  const { admin } = await addAcademy(server);
  const opened = await admin.call(createStudent, { body: { name: '김민준', guardians: [MOTHER] } });
  const guardianIds = opened.guardians.map(({ id }) => id);
  return {
    opened,
    read: () => admin.call(getStudent, { params: opened }),
    save: (change: Partial<StudentChange>) =>
      admin.call(updateStudent, { params: opened, body: { ...opened, ...change } }),
    consent: (granted: boolean, versions?: string[]) =>
      admin.call(setLinkConsent, { body: { guardianIds, granted, versions } }),
  };
}

test('a withdrawn consent comes back only with the current version', async () => {
  const { opened, read, save, consent } = await openForm();
  await consent(false);
  const current = await read();

  await expect(save({ grade: '초3' })).rejects.toMatchObject(STALE);
  await expect(save({ grade: '초3', version: undefined })).rejects.toMatchObject(STALE);
  await expect(consent(true, [opened.version])).rejects.toMatchObject(STALE);
  expect(await read()).toEqual(current);

  expect(await save({ version: current.version })).toMatchObject({ guardians: [MOTHER] });
  expect(await consent(false, [(await read()).version])).toEqual({ changed: 1 });
});

test('a replaced number comes back only with the current version, and without its consent', async () => {
  const { opened, read, save, consent } = await openForm();
  const current = await save({ guardians: [NEW_NUMBER] });

  await expect(save({})).rejects.toMatchObject(STALE);
  await expect(save({ version: undefined })).rejects.toMatchObject(STALE);
  await expect(consent(true, [opened.version])).rejects.toMatchObject(STALE);
  expect(await read()).toEqual(current);

  expect(await save({ version: current.version })).toMatchObject({
    guardians: [{ ...MOTHER, linkConsent: false }],
  });
});

test.each([
  ['with', {}],
  ['without', { version: undefined }],
])('%s a version, a number that replaces another starts without consent', async (_, sent) => {
  const { save } = await openForm();
  expect(await save({ ...sent, guardians: [NEW_NUMBER] })).toMatchObject({
    guardians: [{ ...NEW_NUMBER, linkConsent: false }],
  });
});

test('a guardian who joins the others may come with consent', async () => {
  const { save } = await openForm();
  const guardians = [MOTHER, NEW_NUMBER];
  expect(await save({ guardians, version: undefined })).toMatchObject({ guardians });
});
