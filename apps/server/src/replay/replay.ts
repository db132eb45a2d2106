import { randomUUID } from 'node:crypto';
import { deleteAccount } from '@pickup/core/contract/accounts';
import { getBoard } from '@pickup/core/contract/board';
import type { Direction } from '@pickup/core/contract/roster-entities';
import { createRoute } from '@pickup/core/contract/routes';
import { createStudent } from '@pickup/core/contract/students';
import { POINT_INTERVAL } from '@pickup/core/points';
import type { Call } from '../http/client.ts';
import { OperatorError } from '../operator-error.ts';
import { drive, realTime } from './drive.ts';
import { hire } from './invented-staff.ts';
import { writeScript, type Itinerary } from './script.ts';
import type { Trace } from './traces.ts';

export interface ReplayOptions {
  url: string;
  direction: Direction;
  /** Start now and take as long as the trip took, instead of ending now at once. */
  live?: boolean;
}

/** A route of the replay's own, with one invented child at each stop. */
async function addRoute(
  admin: Call,
  trace: Trace,
  direction: Direction,
  chaperoneId: string,
): Promise<string> {
  const name = `${trace.route} ${trace.trip} (기록 재생)`;
  // The depot plays the academy. Going home, one child rides all the way back to it.
  const stops = trace.stops
    .slice(1, direction === 'to_academy' ? -1 : undefined)
    .map((it) => it.name);
  const { id: routeId } = await admin(createRoute, {
    body: { name, direction, stops, chaperoneIds: [chaperoneId] },
  });
  for (const [index, stopName] of stops.entries()) {
    const guardians = [{ name: '보호자', phone: `010-0000-${5001 + index}`, linkConsent: true }];
    await admin(createStudent, {
      body: { name: `재생${index + 1}`, guardians, rides: [{ routeId, stopName }] },
    });
  }
  return routeId;
}

function itineraryOf(trace: Trace, live = false): Itinerary {
  const times = trace.arrivals.map(({ arrivedAt }) => arrivedAt);
  const [start, end] = [Math.min(...times), Math.max(...times)];
  const shift = Date.now() - (live ? start : end);
  const slots = Map.groupBy(trace.fixes, (fix) =>
    Math.floor((fix.recordedAt - start) / POINT_INTERVAL),
  );
  return {
    departsAt: start + shift,
    returnsAt: end + shift,
    fixes: [...slots.values()].flatMap(([fix]) =>
      fix ? { ...fix, at: fix.recordedAt + shift } : [],
    ),
    arrivals: new Map(
      trace.arrivals.slice(1).flatMap(({ stop, arrivedAt }) => {
        const name = trace.stops.find((it) => it.stop === stop)?.name;
        return name ? [[name, arrivedAt + shift] as const] : [];
      }),
    ),
  };
}

/** Drives a recorded trip as a chaperone who is hired for it alone, and returns the trip's id. */
export async function replay(admin: Call, trace: Trace, options: ReplayOptions): Promise<string> {
  const person = {
    name: '기록 재생',
    phone: '010-0000-5000',
    email: `${randomUUID()}@example.com`,
  };
  const { user, password, call } = await hire(options.url, admin, person);
  try {
    const params = { id: await addRoute(admin, trace, options.direction, user.id) };
    const board = await call(getBoard, { params });
    const script = writeScript(board, itineraryOf(trace, options.live));
    if (!script) throw new OperatorError(`Trip ${trace.trip} reached no stop.`);
    return await drive(call, realTime(), script);
  } finally {
    await call(deleteAccount, { body: { currentPassword: password } });
  }
}
