export interface Task {
  name: string;
  /** The name of a task that must finish first. */
  after?: string;
}

/** Runs tasks `slots` at a time. A free slot takes the first task that waits for no other. */
export async function schedule<T extends Task>(
  tasks: T[],
  slots: number,
  run: (task: T) => Promise<void>,
): Promise<void> {
  const waiting = new Map(tasks.map((task) => [task.name, task]));
  const running = new Map<string, Promise<unknown>>();
  const isReady = ({ after = '' }: T): boolean => !waiting.has(after) && !running.has(after);

  while (waiting.size + running.size > 0) {
    const next = running.size < slots && waiting.values().find(isReady);
    if (next) {
      waiting.delete(next.name);
      const finished = run(next).then(() => running.delete(next.name));
      running.set(next.name, finished);
    } else {
      await Promise.race(running.values());
    }
  }
}
