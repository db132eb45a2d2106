import { TEMPLATES } from '@pickup/core/messages/templates';
import { TEST_LINK_TOKEN } from '@pickup/core/test-link';
import { simulateSolapi } from '@pickup/gateways/testing/solapi';
import { expect, test } from 'vitest';
import { runCommand } from '../../../../test/command.ts';
import { packageFile } from '../../../package-file.ts';
import { loadDispatcher } from './load-dispatcher.ts';
import { explainOutcome, sendTestMessage, testWordings } from './test-message.ts';

test('`gateway test` sends one message and explains the result', async () => {
  await using gateway = simulateSolapi();
  const settings = await gateway.openDoor();
  gateway.conditions.account = 'unapproved';
  expect(await runCommand(['gateway', 'test', '010-0000-1234'], settings)).toEqual({
    code: 0,
    output: expect.stringContaining('by SMS, not by KakaoTalk. Kakao has not approved'),
  });
  expect(gateway.ledger).toMatchObject([{ recipient: '+821000001234' }]);

  gateway.conditions.account = 'unpaid';
  const outcome = await sendTestMessage(
    await loadDispatcher(settings),
    '+821000001234',
    testWordings()[0]!,
    String,
  );
  expect(explainOutcome(outcome)).toMatch(/^Not delivered.*balance is empty/);
});

test('with the server’s address, `gateway test` also sends a link to open', async () => {
  await using gateway = simulateSolapi();
  const settings = { ...(await gateway.openDoor()), PUBLIC_URL: 'https://van.example.com/' };
  expect(await runCommand(['gateway', 'test', '010-0000-8234'], settings)).toEqual({
    code: 0,
    output: expect.stringMatching(/Delivered by LMS.*open the link on the phone/s),
  });
  expect(gateway.ledger).toHaveLength(2);
  expect(gateway.ledger[1]?.shown).toContain(`https://van.example.com/ride#${TEST_LINK_TOKEN}\n`);
});

test('`templates` prints every text under its code', async () => {
  const { output } = await runCommand(['templates'], {});
  for (const [code, { kakao }] of Object.entries(TEMPLATES))
    expect(output).toContain(`${code}\n${kakao}`);
});

test.for([
  [{}, /DISPATCHER: is not set/],
  [{ DISPATCHER: 'solapy' }, /DISPATCHER: could not be loaded/],
  [{ DISPATCHER: packageFile('packages/core/src/phone.ts') }, /exports no send method/],
  [{ DISPATCHER: 'nhn', NHN_APP_KEY: '' }, /NHN_APP_KEY: is not set.*SENDER_NUMBER: is not set/s],
  [{ DISPATCHER: 'solapi', SOLAPI_URL: 'http://example.com' }, /SOLAPI_URL: must use https/],
  [{ DISPATCHER: 'solapi', SOLAPI_TEMPLATE_IDS: 'bording=KA1' }, /SOLAPI_TEMPLATE_IDS: must be/],
] as const)('the settings %o are refused by name', async ([settings, fault]) => {
  await expect(loadDispatcher(settings)).rejects.toThrow(fault);
});
