import DataLoader from 'dataloader';

/** Within both gateways' limits for one request, and for one page of reports. */
export const LARGEST_BATCH = 500;

export type Batch<Call> = readonly [Call, ...Call[]];

/** Answers together the calls that are made in one turn of the event loop and have the same key. */
export function gather<Call, Answer>(
  keyOf: (call: Call) => string,
  answer: (calls: Batch<Call>) => Promise<(Answer | Error)[]>,
): (call: Call) => Promise<Answer> {
  const gathering = new Map<string, DataLoader<Call, Answer>>();

  function startGathering(key: string): DataLoader<Call, Answer> {
    const loader = new DataLoader<Call, Answer>(
      (calls) => {
        gathering.delete(key);
        return answer(calls as Batch<Call>);
      },
      { cache: false, maxBatchSize: LARGEST_BATCH },
    );
    gathering.set(key, loader);
    return loader;
  }

  return (call) => {
    const key = keyOf(call);
    return (gathering.get(key) ?? startGathering(key)).load(call);
  };
}

/** Asks once for all who have the same question in one turn of the event loop. */
export const share = <Question, Answer>(
  ask: (question: Question) => Promise<Answer>,
): ((question: Question) => Promise<Answer>) =>
  gather<Question, Answer>(JSON.stringify, async (questions) => {
    const answer = await ask(questions[0]);
    return questions.map(() => answer);
  });
