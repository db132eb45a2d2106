import type { MessageDispatcher } from '@pickup/core/dispatcher';
import { afterAll, beforeEach, expect, vi } from 'vitest';
import { abandonUnfinished } from '../src/features/messages/outbox.ts';
import { addAcademy, type StudentPlan } from './academy.ts';
import { MONDAY_AFTERNOON, startTestServer, type TestServerOptions } from './server.ts';

type Member<Name extends keyof MessageDispatcher> = NonNullable<MessageDispatcher[Name]>;

/** A file's server, with a gateway that delivers by KakaoTalk until a test scripts it otherwise. */
export async function serverWithScriptedGateway(options: TestServerOptions = {}) {
  const send = vi.fn<Member<'send'>>(() => Promise.resolve({ result: 'kakao' }));
  const lookup = vi.fn<Member<'lookup'>>(() => Promise.resolve({ result: 'accepted' }));
  const dispatcher: MessageDispatcher = { send };
  const server = await startTestServer({ ...options, dispatcher });
  afterAll(server.close);
  beforeEach(async () => {
    await abandonUnfinished(server.db, server.clock.now());
    server.clock.set(MONDAY_AFTERNOON);
    send.mockReset();
    Object.assign(dispatcher, { lookup: lookup.mockReset(), prepare: undefined });
  });

  const stored = ({ id }: { id: string }) =>
    server.db.selectFrom('message').selectAll().where('id', '=', id).executeTakeFirstOrThrow();
  const becomes = (notice: { id: string } | undefined, state: object) =>
    expect.poll(() => stored(notice!)).toMatchObject(state);

  /** Boards children of a new academy. */
  async function board(plans: (string | StudentPlan)[] = ['김민준'], ageMs = 0) {
    const academy = await addAcademy(server);
    const van = await academy.addVan(plans);
    const notices = await van.tap('boarding', van.students, { ageMs });
    return { academy, admin: academy.admin, van, notices, notice: notices[0]! };
  }

  const sent = () => send.mock.calls.map(([message]) => message);
  return { server, dispatcher, send, lookup, sent, stored, becomes, board };
}
