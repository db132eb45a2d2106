import { confirmEmptyVan } from '@pickup/core/contract/safety';
import { uploadPoints } from '@pickup/core/contract/trips';
import { MINUTE } from '@pickup/core/seoul-time';
import pLimit from 'p-limit';
import { SWEEP_INTERVAL } from '../../src/features/watchdog/turns.ts';
import type { Trace } from '../../src/replay/traces.ts';
import { addAcademy } from '../academy.ts';
import { startWatchedServer, type WatchedServer } from '../watched-server.ts';
import { driveOf, SCENARIOS, type Script } from './scenarios.ts';

/** A van of its own, whose phone follows a script through the public API. */
async function stage(server: WatchedServer, script: Script) {
  const start = server.clock.now().getTime();
  const instant = (time: number) => new Date(start + time).toISOString();
  const children = new Set(script.taps.flatMap((tap) => tap.children));
  const van = await (await addAcademy(server)).addVan(Array.from(children, (n) => `학생${n}`));
  const trip = { id: '' };

  async function playUpTo(time: number) {
    const due = (at = -Infinity) => time - SWEEP_INTERVAL < at && at <= time;
    for (const tap of script.taps.filter(({ at }) => due(at))) {
      const students = tap.children.map((child) => van.students[child]);
      const [notice] = await van.tap(tap.type, students, { ageMs: time - tap.at });
      trip.id = notice!.tripId!;
    }
    for (const { at, ...position } of script.fixes.filter((fix) => due(fix.at))) {
      const body = { sentAt: instant(time), points: [{ ...position, recordedAt: instant(at) }] };
      await van.chaperone.call(uploadPoints, { params: trip, body });
    }
    if (due(script.emptyCheckAt)) await van.chaperone.call(confirmEmptyVan, { params: trip });
  }

  async function judge() {
    const { expected, until } = script;
    const rows = await server.db
      .selectFrom('alert')
      .select(['kind', 'raisedAt', 'clearedAt'])
      .where('tripId', '=', trip.id)
      .where('raisedAt', '<=', instant(until))
      .orderBy('raisedAt')
      .execute();
    const raised = rows.map(({ kind, raisedAt }) => ({ kind, at: Date.parse(raisedAt) - start }));
    const rightKind = raised.map(({ kind }) => kind).join() === (expected?.kind ?? '');
    const lateBy = expected && rightKind ? raised[0]!.at - expected.at : null;
    const lost = expected?.stays && rows.some(({ clearedAt }) => clearedAt !== null);
    const right = rightKind && !lost && Math.abs(lateBy ?? 0) <= MINUTE;
    return { expected, raised, lateBy, right };
  }

  return { playUpTo, judge, until: script.until };
}

/** Drives every trace through every scenario, all at once, on a real server whose clock it moves. */
export async function drill(traces: readonly Trace[]) {
  await using cleanUp = new AsyncDisposableStack();
  const server = cleanUp.adopt(await startWatchedServer(), (it) => it.close());
  const few = pLimit(8);

  const plans = Object.entries(SCENARIOS).flatMap(([scenario, write]) =>
    traces
      .filter(({ arrivals }) => arrivals.length > 2)
      .map((trace, seed) => ({ scenario, trip: trace.trip, script: write(driveOf(trace, seed)) })),
  );
  const vans = await few.map(plans, async ({ script, ...plan }) => ({
    plan,
    ...(await stage(server, script)),
  }));

  for (let time = 0; vans.some(({ until }) => time <= until); time += SWEEP_INTERVAL) {
    const playing = vans.filter(({ until }) => time <= until);
    await few.map(playing, (van) => van.playUpTo(time));
    await server.sweepAfter(0);
    server.clock.advance(SWEEP_INTERVAL);
  }
  return await few.map(vans, async (van) => ({ ...van.plan, ...(await van.judge()) }));
}
