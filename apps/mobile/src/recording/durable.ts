import { oneAtATime } from './one-at-a-time';

export interface Shelf<Value> {
  read: () => Promise<Value | null>;
  write: (value: Value) => Promise<void>;
}

export interface Durable<Value> {
  get: () => Value;
  /** Takes effect at once. `change` may be called again, on the stored value once that is read. */
  update: (change: (value: Value) => Value) => void;
  subscribe: (listener: () => void) => () => void;
  /** Reads and writes whatever is outstanding. Never rejects: the next call tries again. */
  flush: () => Promise<void>;
  isLoaded: () => boolean;
}

/** A stored value that carries on in memory while its store fails, as a locked keychain does. */
export function durable<Value>(initial: Value, shelf: Shelf<Value>): Durable<Value> {
  let value = initial;
  let stored = initial;
  let changesBeforeLoad: ((value: Value) => Value)[] | null = [];
  const listeners = new Set<() => void>();

  function set(next: Value): void {
    if (next === value) return;
    value = next;
    listeners.forEach((listener) => listener());
  }

  const flush = oneAtATime(async () => {
    if (changesBeforeLoad) {
      stored = (await shelf.read()) ?? initial;
      const loaded = changesBeforeLoad.reduce((sofar, change) => change(sofar), stored);
      changesBeforeLoad = null;
      set(loaded);
    }
    const latest = value;
    if (latest !== stored) await shelf.write(latest);
    stored = latest;
  });

  return {
    get: () => value,
    update(change) {
      changesBeforeLoad?.push(change);
      set(change(value));
    },
    subscribe(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
    flush,
    isLoaded: () => changesBeforeLoad === null,
  };
}
