/** One tap names several routes, whose events may come a moment apart. */
const GATHER_FOR = 30;

/** Joins calls into one, and makes one at a time. Those that come meanwhile go in the next. */
export function gathering(take: (ids: string[]) => Promise<unknown>): (ids: string[]) => void {
  const waiting: string[][] = [];
  let isBusy = false;

  function schedule(): void {
    isBusy = waiting.length > 0;
    if (isBusy) setTimeout(handOver, GATHER_FOR);
  }

  function handOver(): void {
    const ids = new Set(waiting.splice(0).flat());
    void take([...ids]).finally(schedule);
  }

  return (ids) => {
    waiting.push(ids);
    if (!isBusy) schedule();
  };
}
