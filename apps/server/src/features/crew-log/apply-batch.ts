import { ApiError } from '@pickup/core/api-error';
import { MAX_ENTRY_AGE, routeOf, type Entry, type Receipt } from '@pickup/core/contract/crew-log';
import type { Notice } from '@pickup/core/contract/notice';
import { entryTimes } from '@pickup/core/runs/entry-times';
import { sql } from 'kysely';
import { inOrder } from '../../db/in-order.ts';
import { childrenNamed, lockOwnRuns, resumeLapsedTrip, type Act } from '../runs/index.ts';
import { applyDeed, type Effect } from './apply-deed.ts';
import { keepOutcomes, lockLog, readLog, type KeptOutcome } from './outcomes.ts';
import { receiptFor } from './receipt.ts';
import { idMeant, referencesIn, studentIdsIn, type Earlier } from './references.ts';

/** Taken entry by entry, the locks of two batches could cross. So all are taken first, in order. */
async function lockAll(
  act: Act,
  entries: readonly (Entry & { at: Date })[],
  earlier: Earlier,
): Promise<void> {
  const last = entries.findLast(({ deed }) => routeOf(deed));
  if (!last) return;
  const deeds = entries.map(({ deed }) => deed);
  const names = deeds.flatMap((deed) => (deed.kind === 'carrying' ? deed.child.name : []));
  const named = await Promise.all(names.map((name) => childrenNamed(act.db, name)));
  // As of the entry's own day, which a substitute's right may not have outlasted.
  const then = { ...act, now: last.at };
  await lockOwnRuns(then, {
    routeIds: deeds.flatMap((deed) => routeOf(deed) ?? []),
    vehicleIds: deeds.flatMap((deed) => (deed.kind === 'van_change' ? deed.vehicleId : [])),
    studentIds: [
      ...deeds.flatMap(studentIdsIn).map((id) => idMeant(earlier, id)),
      ...named.flat().map(({ id }) => id),
    ],
  });
}

/** An entry that is refused leaves nothing behind, and the rest go on. */
async function attempt(act: Act, entry: Entry, earlier: Earlier): Promise<Effect> {
  if (entry.ageMs > MAX_ENTRY_AGE) return { refusal: 'tap_too_old' };
  const routeId = routeOf(entry.deed);
  try {
    const [, , effect] = await inOrder(
      () => sql`savepoint entry`.execute(act.db),
      () => routeId && resumeLapsedTrip(act, routeId),
      () => applyDeed(act, entry, earlier),
    );
    return effect;
  } catch (error) {
    if (!(error instanceof ApiError) || error.status >= 500) throw error;
    await sql`rollback to savepoint entry`.execute(act.db);
    return { refusal: error.code };
  }
}

/** Applies each entry as if it had arrived when it was made. */
export async function applyBatch(
  act: Act & { batchId: string },
  entries: readonly Entry[],
): Promise<Receipt> {
  const keys = entries.flatMap(({ localId, deed }) => [localId, ...referencesIn(deed)]);
  const [, { isAbandoned, latestAt, outcomes: kept }] = await inOrder(
    () => lockLog(act),
    () => readLog(act, act.batchId, keys),
  );
  if (isAbandoned) throw new ApiError('batch_abandoned');
  const outcomes = new Map(kept.map((outcome) => [outcome.localId, outcome]));

  const unseen = entries.filter(({ localId }) => !outcomes.has(localId));
  const timed = entryTimes(unseen, latestAt, act.now);
  await lockAll(act, timed, outcomes);

  let { caller } = act;
  const applied: (KeptOutcome & { at: Date })[] = [];
  const notices: Notice[] = [];
  for (const { at, ...entry } of timed) {
    const { localId, deed } = entry;
    if (outcomes.has(localId)) continue;
    const effect = await attempt({ ...act, caller, now: at, holdsLocks: true }, entry, outcomes);
    const { refusal = null, skipped = [], madeId = null, namesakes } = effect;
    const routeId = effect.routeId ?? routeOf(deed);
    const outcome = { localId, routeId, at, refusal, skipped, madeId, namesakes };
    outcomes.set(localId, outcome);
    applied.push(outcome);
    notices.push(...(effect.notices ?? []));
    caller = effect.caller ?? caller;
  }

  const answered = entries.flatMap(({ localId }) => outcomes.get(localId) ?? []);
  const [, receipt] = await inOrder(
    () => keepOutcomes(act, applied),
    () => receiptFor(act, answered, notices),
  );
  return receipt;
}
