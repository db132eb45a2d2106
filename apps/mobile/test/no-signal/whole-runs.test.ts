import { getBoard, type Board } from '@pickup/core/contract/board';
import { addDays, HOUR, MINUTE, SECOND, seoulDay, seoulMoment } from '@pickup/core/seoul-time';
import * as fc from 'fast-check';
import { afterAll, expect, test } from 'vitest';
import { endIdleTrips } from '../../../server/src/features/runs/trips/idle-trips';
import { awaitsPress } from '../../src/log/entry';
import { nextMove, tap, type Move } from './crew';
import { diceFrom, type Dice } from './dice';
import { doOnline } from './online';
import { aPhone, type Phone, type Signal } from './phone';
import { addStage, startStillServer, type Stage } from './stage';

/** Each is an afternoon of two loops. */
const RUNS = Number(process.env.RUNS ?? 10);
/** The online afternoon costs the most, so several bad ones are compared with each. */
const REPLAYS = RUNS < 1000 ? 2 : 10;

const PAUSES = [5 * SECOND, 20 * SECOND, MINUTE, 4 * MINUTE];
const SIGNALS: Signal[] = ['good', 'none', 'none', 'deadSpot', 'repliesLost'];

const server = await startStillServer();
afterAll(server.close);
const { clock } = server;

const nextAfternoon = () => clock.set(seoulMoment(addDays(seoulDay(clock.now()), 1), '15:00'));

/** What the crew goes by. */
const sightOf = ({ students, trip, van }: Board) => ({
  children: students.map((it) => `${it.name} ${it.status} ${it.attendance}`).sort(),
  heads: van.headCount,
  onTrip: trip?.state === 'active',
  beltsDue: trip?.state === 'active' && !trip.beltsConfirmedAt,
  checkOwed: van.uncheckedTrip !== null,
});

type Script = (Move & { pause: number; sight: ReturnType<typeof sightOf>; words: string })[];

async function driveOnline({ chaperone, routes, spare }: Stage, luck: Dice): Promise<Script> {
  const look = () => Promise.all(routes.map((params) => chaperone.call(getBoard, { params })));
  const granted = luck.chance(0.7);
  const script: Script = [];
  let boards: Board[] = await look();
  let move: Move | undefined = { loop: 0, deedOn: () => ({ kind: 'consent', granted }) };
  while (move) {
    const pause = luck.pick(PAUSES);
    const deed = move.deedOn(boards[move.loop]!);
    clock.advance(pause);
    await doOnline(chaperone.call, deed);
    await endIdleTrips(server.services);
    boards = await look();
    const words = JSON.stringify(deed, ['kind', 'type', 'children', 'name', 'reason']);
    script.push({ ...move, pause, sight: sightOf(boards[move.loop]!), words });
    move = nextMove(boards, luck, spare.id);
  }
  return script;
}

async function changeSignal(phone: Phone, signal: Signal) {
  if (signal === 'good') await endIdleTrips(server.services);
  const held = phone
    .entries()
    .filter(awaitsPress)
    .map(({ localId }) => expect.objectContaining({ localId }));
  phone.signal = signal;
  await phone.log().recheck();
  expect(phone.entries(), 'no unsent tap leaves by itself').toEqual(expect.arrayContaining(held));
}

async function driveBadly(phone: Phone, script: Script, luck: Dice) {
  for (const [index, { loop, deedOn, pause, sight }] of script.entries()) {
    await phone.untilQuiet();
    clock.advance(pause);
    if (luck.chance(0.25)) await changeSignal(phone, luck.pick(SIGNALS));

    if (luck.chance(0.05)) {
      void phone.log().add(tap('boarding', '강도윤')(phone.boards()[0]!));
      phone.log().cancel(phone.entries().at(-1)!.localId);
    }
    const death = luck.chance(0.15) && luck.pick(['counting', 'sending', 'afterwards'] as const);
    void phone.log().add(deedOn(phone.boards()[loop]!));
    await new Promise(setImmediate);
    if (death === 'counting') phone.log().close();
    if (death === 'sending') phone.onSend = phone.log().close;
    await phone.log().commitNow();
    if (luck.chance(0.3)) await phone.log().sendAll();
    phone.onSend = undefined;
    if (death) await phone.restart();

    const story = script
      .slice(0, index + 1)
      .map((it) => `${it.loop} ${it.words}`)
      .join(' ');
    const seen = sightOf(phone.boards()[loop]!);
    // Undoing every boarding also voids the old van's trip. The phone still asks for its check.
    if (/van_change.*(correction|closure)/.test(story)) seen.checkOwed &&= sight.checkOwed;
    expect(seen, story).toEqual(sight);
  }

  await phone.untilQuiet();
  clock.advance(luck.pick([0, 45 * MINUTE, 5 * HOUR]));
  await changeSignal(phone, 'good');
  await phone.log().sendAll();
  expect(phone.entries(), 'one press sends it all').toEqual([]);
}

test(`${RUNS} runs with a bad signal and a dying app end as they do online`, { timeout: 0 }, () =>
  fc.assert(
    fc.property(fc.gen(), async (draw) => {
      const luck = diceFrom(draw);
      const stage = await addStage(server);
      nextAfternoon();
      const script = await driveOnline(stage, luck);
      const online = await stage.record();
      expect(online).not.toEqual([]);

      for (let replay = 0; replay < REPLAYS; replay++) {
        const phone = aPhone(stage.chaperone, clock);
        // It has opened none of these runs, and may not hear from the server until they are over.
        await phone.fetchAhead();
        nextAfternoon();
        phone.signal = luck.pick(SIGNALS);
        await driveBadly(phone, script, luck).finally(() => phone.log().close());
        expect(await stage.record()).toEqual(online);
      }
    }),
    { numRuns: Math.ceil(RUNS / REPLAYS), endOnFailure: true },
  ),
);
