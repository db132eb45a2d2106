import type { MessageType } from '@pickup/core/contract/notice';
import { afterAll, expect, test } from 'vitest';
import { addAcademy, type TestAcademy } from '../../../../test/academy.ts';
import { startTestServer } from '../../../../test/server.ts';
import { queueMessages } from '../outbox.ts';
import { claimDue } from './claims.ts';
import { findDue } from './find-due.ts';

const server = await startTestServer();
afterAll(server.close);
const [busy, quiet] = [await addAcademy(server), await addAcademy(server)];

const draft = (academy: TestAcademy, type: MessageType, student: string) => ({
  academyId: academy.id,
  type,
  recipient: academy.admin.phone,
  occurredAt: server.clock.now(),
  variables: { academy: academy.name, student },
});

test('alerts are claimed first, even with no room, and then academies take turns', async () => {
  // One transaction, so that the server's own worker sees none of it.
  await server.db.transaction().execute(async (db) => {
    await queueMessages(db, server.services, [
      ...['busy 1', 'busy 2', 'busy 3'].map((name) => draft(busy, 'boarding', name)),
      draft(quiet, 'boarding', 'quiet'),
      draft(busy, 'staff_alert', 'alert'),
    ]);
    const claim = async (hasRoom: boolean) => {
      const now = server.clock.now();
      const ids = await findDue(db, { limit: 3, forMessages: hasRoom, forReports: hasRoom }, now);
      const claims = await claimDue(db, ids, { now, mediaToPrepare: [], dailyCap: 10 });
      return claims.map(({ variables }) => variables.student);
    };
    expect(await claim(true)).toEqual(['alert', 'busy 1', 'quiet']);

    await queueMessages(db, server.services, [draft(quiet, 'staff_alert', 'second alert')]);
    expect(await claim(false)).toEqual(['second alert']);
    expect(await claim(true)).toEqual(['busy 2', 'busy 3']);
  });
});
