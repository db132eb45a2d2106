import DataLoader from 'dataloader';

const MAX_BATCH = 100;

/**
 * Lets the requests that arrive in one turn of the event loop share one statement. A lone request
 * waits for nothing, and no answer is remembered. `run` answers in the order it was asked.
 */
export function batched<Question, Answer>(
  run: (questions: readonly Question[]) => Promise<Answer[]>,
): (question: Question) => Promise<Answer> {
  const loader = new DataLoader(run, {
    cache: false,
    maxBatchSize: MAX_BATCH,
    batchScheduleFn: setImmediate,
  });
  return (question) => loader.load(question);
}
