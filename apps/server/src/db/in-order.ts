type Results<Steps extends (() => unknown)[]> = {
  [Index in keyof Steps]: Awaited<ReturnType<Steps[Index]>>;
};

/**
 * Has PostgreSQL run the steps one after another, as for a lock and then a read, in one round trip.
 * Each step must issue its statements at once, without waiting for an answer in between.
 */
export function inOrder<Steps extends (() => unknown)[]>(...steps: Steps): Promise<Results<Steps>> {
  return Promise.all(steps.map((step) => step())) as Promise<Results<Steps>>;
}
