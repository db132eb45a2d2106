import { putLinkSettings } from '@pickup/core/contract/guardian-link';
import { makeGuardianChoices } from '@pickup/core/contract/guardians';
import { importStudents } from '@pickup/core/contract/roster-files';
import { createStudent, listStudents } from '@pickup/core/contract/students';
import type { MutableType } from '@pickup/core/runs/taps';
import { afterAll, expect, test } from 'vitest';
import { addAcademy, nextPhone } from '../../../test/academy.ts';
import { startTestServer } from '../../../test/server.ts';

const server = await startTestServer();
afterAll(server.close);

async function anAcademy() {
  const { call } = (await addAcademy(server)).admin;
  return {
    call,
    enrol: (name: string, mutedTypes?: MutableType[]) =>
      call(createStudent, {
        body: { name, guardians: [{ name: '어머니', phone: nextPhone(), mutedTypes }], rides: [] },
      }),
    muteByDefault: (...mutedByDefault: MutableType[]) =>
      call(putLinkSettings, { body: { approachMessages: false, mutedByDefault } }),
    muted: async () =>
      Object.fromEntries(
        (await call(listStudents)).map((it) => [it.name, it.guardians[0]!.mutedTypes.join()]),
      ),
  };
}

test('the academy’s default notices hold for guardians old and new, until they choose', async () => {
  const { call, enrol, muteByDefault, muted } = await anAcademy();
  const neighbour = await anAcademy();
  await neighbour.enrol('남의아이');
  await enrol('그대로');
  await enrol('양식', ['boarding']);
  const [chooser] = (await enrol('직접')).guardians;
  await call(makeGuardianChoices, { params: chooser!, body: { mutedTypes: [] } });

  // A choice stays one though the default passes through the same notices.
  await muteByDefault('boarding');
  await muteByDefault('arrival');
  await enrol('새학생');
  const file = Buffer.from('이름,모 연락처\n김파일,010-0000-3000\n');
  await call(importStudents, { file, query: {} });

  expect(await muted()).toEqual({
    그대로: 'arrival',
    새학생: 'arrival',
    김파일: 'arrival',
    양식: 'boarding',
    직접: '',
  });
  expect(await neighbour.muted()).toEqual({ 남의아이: '' });
});
