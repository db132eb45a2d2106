/**
 * For work that catches up with the latest state. Each call resolves after a run that began later
 * than the call, and calls that wait together share one. A failed run is left for the next call.
 * A queue such as p-limit would run once for every call, which in a dead spot is a time-out each.
 */
export function oneAtATime(work: () => Promise<void>): () => Promise<void> {
  let last = Promise.resolve();
  let waiting = false;
  return () => {
    if (!waiting) {
      waiting = true;
      last = last
        .then(() => {
          waiting = false;
          return work();
        })
        .catch(() => undefined);
    }
    return last;
  };
}
