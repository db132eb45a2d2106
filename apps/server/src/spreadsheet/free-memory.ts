import { setImmediate as nextLoopTurn } from 'node:timers/promises';
import { getHeapStatistics, setFlagsFromString } from 'node:v8';
import { runInNewContext } from 'node:vm';
import { MEGABYTE } from '@pickup/core/contract/spreadsheet';

const FULL_HEAP = 150 * MEGABYTE;

/**
 * V8 leaves what one large import took uncollected until this thread needs the room, and the next
 * file's reader would take as much again beside it. This frees it, at the price of a short pause.
 * A worker's `resourceLimits` cannot: the rows are compared here, inside the import's transaction.
 */
export async function freeMemory(): Promise<void> {
  // Lets the import before this one finish answering.
  await nextLoopTurn();
  if (getHeapStatistics().total_physical_size < FULL_HEAP) return;
  setFlagsFromString('--expose-gc');
  const collect = runInNewContext('gc') as NodeJS.GCFunction;
  collect({ type: 'major', flavor: 'last-resort' });
}
