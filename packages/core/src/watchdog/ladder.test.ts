import * as fc from 'fast-check';
import { expect, test } from 'vitest';
import { DAY, HOUR, MINUTE, SECOND } from '../seoul-time.ts';
import { DEFAULT_RUNG_TIMES, dueRungs, LADDERS, PAUSE, ROUNDS_OF_CALLS } from './ladder.ts';
import type { Climb, Ladder, LadderTimes } from './ladder.ts';

const DEFAULTS = { ...DEFAULT_RUNG_TIMES, escalation: 3 };
const FRESH: Climb = {
  ladder: 'child',
  openedAt: 0,
  climbed: 0,
  climbedAt: 0,
  firstAcknowledgedAt: null,
  acknowledgedAt: null,
};

/** Each rung that five hours of sweeps climb, and when. */
function climbs(ladder: Ladder, times: LadderTimes, sweep: number, acknowledged: number[] = []) {
  const climb = { ...FRESH, ladder };
  const log = [];
  for (let at = 0; at < 5 * HOUR; at += sweep) {
    const earlier = acknowledged.filter((it) => it <= at);
    climb.firstAcknowledgedAt = earlier.length > 0 ? Math.min(...earlier) : null;
    climb.acknowledgedAt = earlier.length > 0 ? Math.max(...earlier) : null;
    for (const rung of dueRungs(climb, times, at)) {
      log.push({ rung, at });
      climb.climbed += 1;
      climb.climbedAt = at;
    }
  }
  return log;
}

const minutes = (max: number) => fc.integer({ min: 1, max });
const anyTimes = fc.record({ crew: minutes(10), escalation: minutes(60), calls: minutes(10) });
const anySweep = fc.integer({ min: 9 * SECOND, max: 12 * SECOND });
const anyLadder = fc.constantFrom<Ladder>('child', 'empty_check', 'late_runs');
const anyAcknowledgements = fc.array(fc.nat(HOUR), { maxLength: 4 });

test('by default the phone asks, then the crew and the administrators are told, then all are called', () => {
  const log = climbs('child', DEFAULTS, 10 * SECOND);
  expect(log.slice(0, 5).map(({ rung, at }) => [rung, at / SECOND])).toEqual([
    ['prompt', 0],
    ['crew', 60],
    ['administrators', 170],
    ['calls', 290],
    ['calls', 410],
  ]);
  expect(log.filter(({ rung }) => rung === 'calls')).toHaveLength(ROUNDS_OF_CALLS);
});

test('the administrators are told within their time, sweeps included', async () => {
  await fc.assert(
    fc.property(anyLadder, anyTimes, anySweep, (ladder, times, sweep) => {
      const told = climbs(ladder, times, sweep).find(({ rung }) => rung === 'administrators');
      expect(told?.at).toBeLessThan(times.escalation * MINUTE);
      expect(told?.at).toBeGreaterThan((times.escalation - 0.5) * MINUTE);
    }),
  );
});

test('acknowledgements pause the ladder, and every rung is still climbed once, in order', async () => {
  await fc.assert(
    fc.property(
      anyLadder,
      anyTimes,
      anySweep,
      anyAcknowledgements,
      (ladder, times, sweep, said) => {
        const log = climbs(ladder, times, sweep, said);
        expect(log.map(({ rung }) => rung)).toEqual(LADDERS[ladder]);
        const duringPause = log.filter(({ rung, at }) => {
          const pausing = rung === 'calls' ? said : [Math.min(...said)];
          return pausing.some((it) => it <= at && at < it + PAUSE);
        });
        expect(duringPause).toEqual([]);
      },
    ),
  );
});

test('pressing again and again holds back the calls, but not the word to the administrators', () => {
  const everyMinute = Array.from({ length: 300 }, (_, minute) => (minute + 0.5) * MINUTE);
  const log = climbs('child', DEFAULTS, 10 * SECOND, everyMinute);
  expect(log.at(-1)).toEqual({ rung: 'administrators', at: 5.5 * MINUTE });
});

test('a round of calls always leaves time to answer what went before', async () => {
  await fc.assert(
    fc.property(anyTimes, anySweep, anyAcknowledgements, (times, sweep, said) => {
      const log = climbs('child', times, sweep, said);
      const gaps = log.flatMap(({ rung, at }, n) => (rung === 'calls' ? at - log[n - 1]!.at : []));
      expect(Math.min(...gaps)).toBeGreaterThanOrEqual(times.calls * MINUTE);
    }),
  );
});

test.for(['empty_check', 'late_runs'] as const)('%s places no call', (ladder) => {
  expect(climbs(ladder, DEFAULTS, 10 * SECOND).at(-1)?.rung).toBe('administrators');
});

test('with no crew, the administrators are told at once', () => {
  expect(dueRungs(FRESH, DEFAULTS, 0, false)).toEqual(['prompt', 'crew', 'administrators']);
});

test('stamps from a clock that was a year ahead hold nothing up', () => {
  const ahead = 365 * DAY;
  const climb = {
    ...FRESH,
    openedAt: ahead,
    climbedAt: ahead,
    firstAcknowledgedAt: ahead,
    acknowledgedAt: ahead,
  };
  expect(dueRungs({ ...climb, climbed: 2 }, DEFAULTS, 0)).toEqual(['administrators']);
  expect(dueRungs({ ...climb, climbed: 3 }, DEFAULTS, 0)).toEqual(['calls']);
});
