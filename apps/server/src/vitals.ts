/** The background work without which a server is not doing its job. */
export type Duty = 'watchdog' | 'delivery';

/** When each duty of this process last went well, by a clock that cannot be set. */
export interface Vitals {
  /** Call it after each round in which nothing failed. */
  beat: (duty: Duty) => void;
  /** Milliseconds since its last beat, or since the start. */
  silenceOf: (duty: Duty) => number;
}

export function createVitals(): Vitals {
  const lastBeats = { watchdog: performance.now(), delivery: performance.now() };
  return {
    beat(duty) {
      lastBeats[duty] = performance.now();
    },
    silenceOf: (duty) => performance.now() - lastBeats[duty],
  };
}
