import { Pin } from '@pickup/core/contract/stops';
import type { Position } from '@pickup/core/geo';
import * as z from '@pickup/core/shaken/zod';

/** Five decimals are about a metre. */
export const pinText = (pin: Position | null): string =>
  pin ? `${pin.lat.toFixed(5)}, ${pin.lng.toFixed(5)}` : '';

/** null while it is not a latitude and a longitude. */
export function pinTyped(typed: string): Position | null {
  const [lat, lng, ...more] = (typed.match(/-?\d+(?:\.\d+)?/g) ?? []).map(Number);
  return more.length > 0 ? null : (Pin.safeParse({ lat, lng }).data ?? null);
}

export const TypedPin = z
  .string()
  .trim()
  .refine((typed) => typed === '' || pinTyped(typed) !== null, { params: { rule: 'pin' } })
  .transform(pinTyped);
