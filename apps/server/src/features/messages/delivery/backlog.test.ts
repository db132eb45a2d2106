import type { Outcome } from '@pickup/core/dispatcher';
import type { MessageType } from '@pickup/core/contract/notice';
import { expect, onTestFinished, test } from 'vitest';
import { addAcademy } from '../../../../test/academy.ts';
import { serverWithScriptedGateway } from '../../../../test/scripted-gateway.ts';
import { queueMessages } from '../outbox.ts';
import { MAX_BATCHES_PREPARING } from './hand.ts';

const { server, dispatcher, becomes } = await serverWithScriptedGateway();
const academy = await addAcademy(server);

const queue = (...types: MessageType[]) =>
  queueMessages(
    server.db,
    server.services,
    types.map((type) => ({
      academyId: academy.id,
      type,
      recipient: academy.admin.phone,
      occurredAt: server.clock.now(),
      variables: { academy: academy.name, student: '김민준' },
    })),
  );

/** As an adapter that is at its request rate: an alert is prepared at once, and the rest wait. */
function congestGateway() {
  const room = Promise.withResolvers<undefined>();
  const makeRoom = () => room.resolve(undefined);
  onTestFinished(makeRoom);
  const waiting: string[] = [];
  dispatcher.prepare = async ({ reference, variables }): Promise<Outcome> => {
    if (variables.type !== 'staff_alert') {
      waiting.push(reference);
      await room.promise;
    }
    return { result: 'accepted', receipt: reference };
  };
  return { waiting, makeRoom };
}

test('an alert does not wait for the notices that were claimed with it', async () => {
  const { makeRoom } = congestGateway();
  const [notice, alert] = await queue('boarding', 'staff_alert');
  await becomes(alert, { status: 'sent_kakao' });
  makeRoom();
  await becomes(notice, { status: 'sent_kakao', attempt: 1 });
});

test('behind a busy gateway, notices gather in the queue, and alerts pass them', async () => {
  const { waiting, makeRoom } = congestGateway();
  for (let batches = 1; batches <= MAX_BATCHES_PREPARING; batches++) {
    await queue('boarding');
    await expect.poll(() => waiting).toHaveLength(batches);
  }

  const [notice] = await queue('boarding');
  const [alert] = await queue('staff_alert');
  await becomes(alert, { status: 'sent_kakao' });
  expect(waiting).toHaveLength(MAX_BATCHES_PREPARING);

  makeRoom();
  await becomes(notice, { status: 'sent_kakao', attempt: 1 });
});
