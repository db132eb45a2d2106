import { fromKysely, type PgBoss } from 'pg-boss';
import { afterCommit, type Db } from '../../../db/database.ts';

const QUEUE = 'deliver';

interface DeliveryJob {
  messageIds: string[];
}

const localWorkers = new WeakMap<PgBoss, string>();

/** A job needs no retry: it holds its messages' first lease, and a sweep takes over if it is lost. */
export const createDeliveryQueue = (jobs: PgBoss): Promise<void> =>
  jobs.createQueue(QUEUE, { retryLimit: 0, expireInSeconds: 60, deleteAfterSeconds: 1 });

/**
 * Queues one job in the caller's transaction. A NOTIFY there would make every commit in the
 * database wait its turn, so this process wakes its own worker, and the others poll.
 */
export async function queueDelivery(db: Db, jobs: PgBoss, messageIds: string[]): Promise<void> {
  const workerId = localWorkers.get(jobs);
  if (workerId) afterCommit(db, () => jobs.notifyWorker(workerId));
  await jobs.send(QUEUE, { messageIds } satisfies DeliveryJob, { db: fromKysely(db) });
}

/** Hands the messages of many jobs at a time to `take`. Returns the way to stop. */
export async function workDeliveryQueue(
  jobs: PgBoss,
  take: (messageIds: string[]) => Promise<void>,
): Promise<() => Promise<void>> {
  const workerId = await jobs.work<DeliveryJob>(
    QUEUE,
    { batchSize: 200, burstWhenBatchFull: true, pollingIntervalSeconds: 1 },
    (batch) => take(batch.flatMap(({ data }) => data.messageIds)),
  );
  localWorkers.set(jobs, workerId);
  return () => jobs.offWork(QUEUE);
}
