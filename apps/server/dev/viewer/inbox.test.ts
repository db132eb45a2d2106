import { mkdtempDisposable } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { composeMessage } from '@pickup/core/messages/compose';
import { expect, test } from 'vitest';
import { openInbox } from './inbox.ts';

test('the guardians’ phone gets a notice, and no staff alert', async () => {
  await using folder = await mkdtempDisposable(join(tmpdir(), 'inbox-'));
  const inbox = openInbox(join(folder.path, 'messages.jsonl'));
  const variables = { academy: '한빛영어', student: '김민준' };
  for (const type of ['staff_alert', 'boarding'] as const) {
    const wording = composeMessage({ type, variables, occurredAt: 0 });
    inbox.receive({ ...wording, recipient: '+821000002001' }, 'kakao');
  }
  expect(inbox.messages).toHaveLength(1);
  expect(inbox.messages[0]!.text).toContain('승차했습니다');
});
