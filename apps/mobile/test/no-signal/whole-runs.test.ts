import { addDays, seoulDay, seoulMoment } from '@pickup/core/seoul-time';
import * as fc from 'fast-check';
import { beforeAll, describe, expect, test } from 'vitest';
import type { TestServer } from '../../../server/test/server';
import { diceFrom, type Dice } from './dice';
import { driveBadly, driveOnline } from './drive';
import { aPhone } from './phone';
import { addStage, startStillServer } from './stage';

/** Each is an afternoon of two loops. */
const RUNS = Number(process.env.RUNS ?? 10);
/** A seed gives one afternoon online, and so many bad ones to compare with it. */
const RUNS_PER_SEED = process.env.RUNS ? 10 : 2;
/** Then a fresh database, so that the last run costs no more than the first. */
const SEEDS_PER_SERVER = 50;

async function compareAfternoons(server: TestServer, luck: Dice) {
  const { clock } = server;
  const nextAfternoon = () => clock.set(seoulMoment(addDays(seoulDay(clock.now()), 1), '15:00'));
  const stage = await addStage(server);
  nextAfternoon();
  const script = await driveOnline(stage, luck);
  const online = await stage.record();
  expect(online).not.toEqual([]);

  for (let run = 0; run < RUNS_PER_SEED; run++) {
    const phone = aPhone(stage.chaperone, clock);
    // It has opened none of these runs, and may not hear from the server until they are over.
    await phone.fetchAhead();
    nextAfternoon();
    await driveBadly(server, phone, script, luck).finally(() => phone.log().close());
    expect(await stage.record(), script.at(-1)?.story).toEqual(online);
  }
}

const firstSeed = fc.readConfigureGlobal().seed!;
const seeds = Array.from({ length: Math.ceil(RUNS / RUNS_PER_SEED) }, (_, at) => firstSeed + at);
const byServer = Map.groupBy(seeds, (_, at) => Math.floor(at / SEEDS_PER_SERVER) + 1);

describe.for([...byServer])('server %i', ([, ownSeeds]) => {
  let server: TestServer;
  beforeAll(async () => {
    server = await startStillServer();
    return server.close;
  });

  test.for(ownSeeds)(
    `seed %i: ${RUNS_PER_SEED} runs with a bad signal and a dying app end as they do online`,
    { timeout: 0 },
    (seed) =>
      fc.assert(
        fc.property(fc.gen(), (draw) => compareAfternoons(server, diceFrom(draw))),
        { seed, numRuns: 1, endOnFailure: true },
      ),
  );
});
