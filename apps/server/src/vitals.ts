import { EventEmitter } from 'node:events';

/** The background work without which a server is not doing its job. */
export const DUTIES = ['watchdog', 'delivery'] as const;
export type Duty = (typeof DUTIES)[number];

/** When each duty of this process last went well, by a clock that cannot be set. */
export interface Vitals {
  /** Call it after each round in which nothing failed. */
  beat: (duty: Duty) => void;
  /** Milliseconds since its last beat, or since the start. */
  silenceOf: (duty: Duty) => number;
  /** Returns the way to stop listening. */
  onBeat: (duty: Duty, listener: () => void) => () => void;
}

export function createVitals(): Vitals {
  const lastBeats = { watchdog: performance.now(), delivery: performance.now() };
  const beats = new EventEmitter<Record<Duty, []>>();
  return {
    beat(duty) {
      lastBeats[duty] = performance.now();
      beats.emit(duty);
    },
    silenceOf: (duty) => performance.now() - lastBeats[duty],
    onBeat(duty, listener) {
      beats.on(duty, listener);
      return () => void beats.off(duty, listener);
    },
  };
}
