import { getBoard, type Board } from '@pickup/core/contract/board';
import { HOUR, MINUTE, SECOND } from '@pickup/core/seoul-time';
import { expect } from 'vitest';
import { endIdleTrips } from '../../../server/src/features/runs/trips/idle-trips';
import type { TestServer } from '../../../server/test/server';
import { awaitsPress } from '../../src/log/entry';
import { nextMove, tap, type Move } from './crew';
import type { Dice } from './dice';
import { doOnline } from './online';
import type { Phone, Signal } from './phone';
import type { Stage } from './stage';

const PAUSES = [5 * SECOND, 20 * SECOND, MINUTE, 4 * MINUTE];
const SIGNALS: Signal[] = ['good', 'none', 'none', 'deadSpot', 'repliesLost'];

/** What the crew goes by. */
export const sightOf = ({ students, trip, van }: Board) => ({
  children: students.map((it) => `${it.name} ${it.status} ${it.attendance}`).sort(),
  heads: van.headCount,
  trip: trip?.state,
  beltsDue: trip?.state === 'active' && !trip.beltsConfirmedAt,
  checkOwed: van.uncheckedTrip !== null,
});

type Script = (Move & { pause: number; sights: ReturnType<typeof sightOf>[]; story: string })[];

/** Drives an afternoon with no log, and returns what was done and seen. */
export async function driveOnline(stage: Stage, luck: Dice): Promise<Script> {
  const { server, chaperone, routes, spare } = stage;
  const look = () => Promise.all(routes.map((params) => chaperone.call(getBoard, { params })));
  const granted = luck.chance(0.7);
  const script: Script = [];
  let story = '';
  let boards: Board[] = await look();
  let move: Move | undefined = { loop: 0, deedOn: () => ({ kind: 'consent', granted }) };
  while (move) {
    const pause = luck.pick(PAUSES);
    const deed = move.deedOn(boards[move.loop]!, boards);
    server.clock.advance(pause);
    story += `${move.loop} ${JSON.stringify(deed, ['kind', 'type', 'children', 'name', 'reason'])}\n`;
    await doOnline(chaperone.call, deed).catch((cause: unknown) => {
      throw new Error(`Refused online:\n${story}`, { cause });
    });
    await endIdleTrips(server.services);
    boards = await look();
    script.push({ ...move, pause, sights: boards.map(sightOf), story });
    move = nextMove(boards, luck, spare.id);
  }
  return script;
}

async function changeSignal(server: TestServer, phone: Phone, signal: Signal) {
  if (signal === 'good') await endIdleTrips(server.services);
  const held = phone
    .entries()
    .filter(awaitsPress)
    .map(({ localId }) => expect.objectContaining({ localId }));
  phone.signal = signal;
  await phone.log().recheck();
  expect(phone.entries(), 'no unsent tap leaves by itself').toEqual(expect.arrayContaining(held));
}

/** Drives it again through the log, and checks after each move that the crew sees the same. */
export async function driveBadly(server: TestServer, phone: Phone, script: Script, luck: Dice) {
  phone.signal = luck.pick(SIGNALS);
  for (const { loop, deedOn, pause, sights, story } of script) {
    await phone.untilQuiet();
    server.clock.advance(pause);
    if (luck.chance(0.25)) await changeSignal(server, phone, luck.pick(SIGNALS));

    if (luck.chance(0.05)) {
      void phone.log().add(tap('boarding', '강도윤')(phone.boards()[0]!));
      phone.log().cancel(phone.entries().at(-1)!.localId);
    }
    const death = luck.chance(0.15) && luck.pick(['counting', 'sending', 'afterwards'] as const);
    const boards = phone.boards();
    void phone.log().add(deedOn(boards[loop]!, boards));
    await new Promise(setImmediate);
    if (death === 'counting') phone.log().close();
    if (death === 'sending') phone.onSend = phone.log().close;
    await phone.log().commitNow();
    if (luck.chance(0.3)) await phone.log().sendAll();
    phone.onSend = undefined;
    if (death) await phone.restart();

    expect(phone.boards().map(sightOf), story).toEqual(sights);
  }

  await phone.untilQuiet();
  server.clock.advance(luck.pick([0, 45 * MINUTE, 5 * HOUR]));
  await changeSignal(server, phone, 'good');
  await phone.log().sendAll();
  expect(phone.entries(), 'one press sends it all').toEqual([]);
}
