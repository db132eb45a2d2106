import { setTimeout as sleep } from 'node:timers/promises';
import type { Services } from './services.ts';

export type StopWorker = () => Promise<void>;

/** Background work. It starts once the server listens, and stops after its last request. */
export type Worker = (services: Services) => StopWorker | Promise<StopWorker>;

/** A worker that does `round` again and again. A failed round is logged, and the next one follows. */
export function repeating(
  name: string,
  pause: number,
  round: (services: Services) => Promise<unknown>,
): Worker {
  return (services) => {
    const stopping = new AbortController();
    const rest = (): Promise<boolean> => sleep(pause, true, stopping).catch(() => false);

    async function work(): Promise<void> {
      while (await rest()) {
        await round(services).catch((err: unknown) =>
          services.log.error({ err }, `${name} failed`),
        );
      }
    }

    const working = work();
    return () => {
      stopping.abort();
      return working;
    };
  };
}
