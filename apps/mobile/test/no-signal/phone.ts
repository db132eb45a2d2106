import { randomUUID } from 'node:crypto';
import { getBoardsAhead } from '@pickup/core/contract/board';
import { abandonBatch, sendBatch, type Deed } from '@pickup/core/contract/crew-log';
import { ConnectionError } from '../../src/api/connection-error';
import { openCrewLog, type LogPorts } from '../../src/log/crew-log';
import { layOver } from '../../src/log/lay-over';
import { readLog } from '../../src/log/stored-log';
import { boardsOn, NO_COPIES, withBoards } from '../../src/offline/copies';
import type { Call } from '../../../server/src/http/client';
import type { TestUser } from '../../../server/test/academy';
import type { TestClock } from '../../../server/test/clock';

/** `none` is known to the phone. In a `deadSpot` it thinks that it has a signal. */
export type Signal = 'good' | 'none' | 'deadSpot' | 'repliesLost';

/** The app's own log and copies, over a store and a network that can fail. */
export function aPhone(
  user: TestUser,
  clock: TestClock,
  listener?: Pick<LogPorts, 'onMade' | 'onReceipt'>,
) {
  const now = () => clock.now().getTime();
  let copies = NO_COPIES;
  const requests = new Set<Promise<unknown>>();
  /** Batches that are stuck on the way, by id. */
  const stuck = new Map<string, () => Promise<unknown>>();

  async function overTheAir<Answer>(request: () => Promise<Answer>) {
    const { signal } = phone;
    if (signal === 'none' || signal === 'deadSpot') throw new ConnectionError('offline');
    const answering = request();
    requests.add(answering);
    const answer = await answering.finally(() => requests.delete(answering));
    if (signal === 'repliesLost') throw new ConnectionError('offline');
    return answer;
  }

  const call: Call = (...request) => overTheAir(() => user.call(...request));

  const launch = () =>
    openCrewLog({
      shelf: {
        read: () => Promise.resolve(readLog(JSON.parse(phone.stored), now())),
        write: (log) =>
          phone.storeFails
            ? Promise.reject(new Error('The disk is full'))
            : Promise.resolve(void (phone.stored = JSON.stringify(log))),
      },
      send(id, entries) {
        const request = () => user.call(sendBatch, { params: { id }, body: { entries } });
        if (phone.signal === 'deadSpot') stuck.set(id, request);
        phone.onSend?.();
        return overTheAir(request);
      },
      abandon: (id, localIds) =>
        overTheAir(async () => {
          const receipt = await user.call(abandonBatch, { params: { id }, body: { localIds } });
          // It turns up after all, just too late.
          await Promise.allSettled([stuck.get(id)?.()]);
          stuck.delete(id);
          return receipt;
        }),
      seemsOutOfReach: () => phone.signal === 'none',
      newId: randomUUID,
      now,
      onReceipt(receipt, answered) {
        copies = withBoards(copies, receipt.boards, now());
        listener?.onReceipt(receipt, answered);
      },
      onReachable: () => void (phone.callsForPress += 1),
      onMade: (entry) => listener?.onMade(entry),
      onDropped: () => undefined,
      onFailed: () => undefined,
    });

  const phone = {
    signal: 'good' as Signal,
    stored: JSON.stringify({ entries: [] }),
    storeFails: false,
    callsForPress: 0,
    onSend: undefined as (() => void) | undefined,
  };
  let log = launch();

  return Object.assign(phone, {
    call,
    log: () => log,
    entries: () => log.state.getState().entries,
    /** In the order of their routes' names. */
    boards: () =>
      [...layOver(boardsOn(copies, now()), log.state.getState().entries, user)].sort((a, b) =>
        a.route.name.localeCompare(b.route.name),
      ),
    async fetchAhead() {
      const { today, tomorrow } = await user.call(getBoardsAhead);
      copies = withBoards(copies, today.boards, now());
      copies.tomorrow = { savedAt: now(), answer: tomorrow };
    },
    async do(deed: Deed) {
      void log.add(deed);
      await log.commitNow();
    },
    /** So that the clock can be moved with no request half-way. */
    async untilQuiet() {
      while (requests.size > 0) await Promise.allSettled(requests);
    },
    async restart() {
      log.close();
      log = launch();
      await log.recheck();
    },
  });
}

export type Phone = ReturnType<typeof aPhone>;
