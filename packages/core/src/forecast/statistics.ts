/** A way is a usual one if this many past trips took it, or all of them where there are fewer. */
export const FEWEST_TRIPS = 3;

export interface Sample {
  value: number;
  weight: number;
}

/** The value that `share` of the others lie below; 0 if there are none. */
export const quantile = (values: readonly number[], share: number): number =>
  [...values].sort((a, b) => a - b)[Math.floor(share * values.length)] ?? 0;

export const median = (values: readonly number[]): number => quantile(values, 0.5);

/** The weighted mean of the values between two quantiles. */
export function meanBetween(samples: readonly Sample[], from: number, to: number): number {
  const total = samples.reduce((sum, { weight }) => sum + weight, 0);
  let [below, sum] = [0, 0];
  for (const { value, weight } of [...samples].sort((a, b) => a.value - b.value)) {
    const upTo = below + weight / total;
    sum += value * Math.max(0, Math.min(upTo, to) - Math.max(below, from));
    below = upTo;
  }
  return sum / (to - from);
}
