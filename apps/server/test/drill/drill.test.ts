import { expect, test } from 'vitest';
import { drill } from './drill.ts';
import { FAULTS } from './faults.ts';
import { fleetOf, type Chooser } from './fleet.ts';
import { INVENTED_LOOPS } from './invented.ts';
import { inOrder } from './proper-runs.ts';
import { summaryOf } from './report.ts';

const RING = INVENTED_LOOPS.filter(({ route }) => route === 'a ring');

/** It needs the places that earlier days teach. */
const NOT_ON_A_FIRST_DAY = 'carried past, with no later tap';

test('on a timed loop’s first day, with the gateway down, only the faults reach anyone, and on time', async () => {
  const oneRun = (choose: Chooser) => fleetOf(RING, 1, 1, choose);
  const faults = Object.entries(FAULTS).filter(([name]) => name !== NOT_ON_A_FIRST_DAY);
  const outcomes = await drill([
    ...faults.flatMap(([name, write]) => oneRun(() => ['fault', name, write])),
    ...oneRun(() => ['proper', 'in order', inOrder]),
  ]);
  expect(outcomes.filter(({ toldAt }) => toldAt)).toHaveLength(faults.length);
  expect(summaryOf(outcomes)).toEqual({ missed: 0, late: 0, prompted: 0, escalated: 0 });
});
