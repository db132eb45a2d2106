import DataLoader from 'dataloader';

const MAX_BATCH = 100;

/**
 * Lets the requests that arrive in one turn of the event loop share one statement. A lone request
 * waits for nothing, and no answer is remembered. `run` answers in the order it was asked.
 * With a `pause`, statements are so many milliseconds apart at least, and more requests share each.
 */
export function batched<Question, Answer>(
  run: (questions: readonly Question[]) => Promise<Answer[]>,
  pause = 0,
): (question: Question) => Promise<Answer> {
  let dueAt = -Infinity;
  function schedule(dispatch: () => void): void {
    const now = performance.now();
    // What overflows a batch leaves with it.
    if (dueAt <= now) dueAt = Math.max(now, dueAt + pause);
    if (dueAt > now) setTimeout(dispatch, dueAt - now);
    else setImmediate(dispatch);
  }

  const loader = new DataLoader(run, {
    cache: false,
    maxBatchSize: MAX_BATCH,
    batchScheduleFn: schedule,
  });
  return (question) => loader.load(question);
}
