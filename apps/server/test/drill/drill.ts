import { setTimeout as sleep } from 'node:timers/promises';
import type { MessageDispatcher } from '@pickup/core/dispatcher';
import type { Pusher } from '@pickup/core/pusher';
import { addDays, seoulDay, seoulMoment } from '@pickup/core/seoul-time';
import { SWEEP_INTERVAL } from '@pickup/core/watchdog/deadline';
import pLimit from 'p-limit';
import { meetDeadlines, sweep } from '../../src/features/watchdog/sweep.ts';
import { TICK } from '../../src/features/watchdog/watchdog.ts';
import { startWatchedServer, type WatchedServer } from '../watched-server.ts';
import { crewFor, type Crew } from './crew.ts';
import type { DrillVan } from './fleet.ts';
import type { Outcome } from './report.ts';
import { addDrillVan, DEPARTURE_TIME } from './van.ts';

const few = pLimit(8);

/** A gateway that can be taken down, and a push service. Both note whom they have reached. */
function fakeChannels() {
  const reached = new Set<string>();
  const gateway = { isDown: false };
  const dispatcher: MessageDispatcher = {
    send({ recipient }) {
      if (gateway.isDown)
        return Promise.resolve({ result: 'failed', reason: 'gateway_unavailable' });
      reached.add(recipient);
      return Promise.resolve({ result: 'kakao' });
    },
  };
  const pusher: Pusher = {
    webKey: '',
    send(address) {
      if (address.service === 'expo') reached.add(address.token);
      return Promise.resolve({ result: 'push' });
    },
    lookup: () => Promise.resolve({ result: 'push' }),
  };
  return { reached, gateway, dispatcher, pusher };
}

/** The clock must not run ahead of the delivery worker, which works in real time. */
async function letAlertsLeave({ db, clock }: WatchedServer) {
  const untried = db
    .selectFrom('message')
    .select('id')
    .where('unfinished', '=', true)
    .where('type', '=', 'staff_alert')
    .where('occurredAt', '=', clock.now().toISOString())
    .where('failReason', 'is', null)
    .where('trouble', 'is', null);
  while (await untried.executeTakeFirst()) await sleep(5);
}

/** When the watchdog's timer would notice a deadline. */
const nextTick = (time: number) => Math.ceil(time / TICK) * TICK;

async function driveDay(server: WatchedServer, crews: Crew[], reached: Set<string>) {
  const openAlerts = server.db
    .selectFrom('alert')
    .select(['id', 'academyId', 'kind', 'studentIds'])
    .where('clearedAt', 'is', null);

  const start = server.clock.now().getTime();
  let driving = crews;
  for (let time = 0; driving.length > 0;) {
    server.clock.set(new Date(start + time));
    await few.map(driving, (crew) => crew.playUpTo(time));
    const sinceSweep = time % SWEEP_INTERVAL;
    const { nextDueAt } = await (sinceSweep === 0 ? sweep : meetDeadlines)(server.services);
    const alertsOf = Map.groupBy(await openAlerts.execute(), ({ academyId }) => academyId);
    if (alertsOf.size > 0) await letAlertsLeave(server);
    for (const { van, outcome, see } of driving) {
      see(alertsOf.get(van.academyId) ?? [], time);
      if (van.directorAddresses.some((address) => reached.has(address))) outcome.toldAt ??= time;
    }

    const finished = driving.filter((crew) => crew.isOver(time));
    await few.map(finished, (crew) => crew.tidyUp());
    driving = driving.filter((crew) => !finished.includes(crew));
    time = Math.min(time - sinceSweep + SWEEP_INTERVAL, nextTick(nextDueAt - start));
  }
}

/**
 * Drives all the vans at once, day after day, on a real server whose clock it moves. The gateway is
 * down on every third day, counted back from the last.
 */
export async function drill(fleet: readonly DrillVan[]): Promise<Outcome[]> {
  const { reached, gateway, dispatcher, pusher } = fakeChannels();
  await using cleanUp = new AsyncDisposableStack();
  // Rate limits count real minutes, and an afternoon here takes less than one.
  const options = { dispatcher, pusher, env: { RATE_LIMIT_FACTOR: '1000' } };
  const server = cleanUp.adopt(await startWatchedServer(options), (it) => it.close());
  const vans = await few.map(fleet, ({ route }) => addDrillVan(server, route));

  const outcomes: Outcome[] = [];
  const days = fleet[0]?.runs.length ?? 0;
  for (let day = 0; day < days; day++) {
    const start = seoulMoment(addDays(seoulDay(server.clock.now()), 1), DEPARTURE_TIME);
    server.clock.set(start);
    gateway.isDown = (days - 1 - day) % 3 === 0;
    reached.clear();
    const crews = await few.map(vans, (van, index) =>
      crewFor(van, fleet[index]!.runs[day]!, start.getTime()),
    );
    await driveDay(server, crews, reached);
    outcomes.push(...crews.map(({ outcome }) => outcome));
  }
  return outcomes;
}
