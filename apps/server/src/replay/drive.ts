import { randomUUID } from 'node:crypto';
import { setTimeout as sleep } from 'node:timers/promises';
import { found } from '@pickup/core/api-error';
import { confirmBelts, confirmEmptyVan } from '@pickup/core/contract/safety';
import { createSend } from '@pickup/core/contract/sends';
import { uploadPoints } from '@pickup/core/contract/trips';
import type { TripState } from '@pickup/core/contract/trips';
import type { Call } from '../http/client.ts';
import type { Script, TimedFix, TimedTap } from './script.ts';

export interface Pace {
  now: () => number;
  until: (moment: number) => Promise<void> | void;
}

export const realTime = (signal?: AbortSignal): Pace => ({
  now: Date.now,
  until: (moment) => sleep(Math.max(0, moment - Date.now()), undefined, { signal }),
});

/** Makes the calls that a chaperone's phone would make on a script, and returns the trip's id. */
export async function drive(
  phone: Call,
  pace: Pace,
  script: Script,
  onSetOut?: (tripId: string) => void,
): Promise<string> {
  const { routeId, firstTap, steps } = script;

  async function tap({ at, type, studentIds }: TimedTap): Promise<string> {
    await pace.until(at);
    const ageMs = Math.max(0, pace.now() - at);
    const body = { localId: randomUUID(), routeId, type, studentIds, ageMs };
    const [notice] = await phone(createSend, { body });
    return found(notice?.tripId);
  }

  const params = { id: await tap(firstTap) };
  onSetOut?.(params.id);
  await phone(confirmBelts, { params });
  for (const step of steps) {
    await ('type' in step ? tap(step) : reportFix(phone, pace, params.id, step));
  }
  await phone(confirmEmptyVan, { params });
  return params.id;
}

export async function reportFix(
  phone: Call,
  pace: Pace,
  tripId: string,
  { at, lat, lng }: TimedFix,
): Promise<TripState> {
  await pace.until(at);
  const points = [{ recordedAt: new Date(at).toISOString(), lat, lng }];
  const body = { sentAt: new Date(pace.now()).toISOString(), points };
  const { state } = await phone(uploadPoints, { params: { id: tripId }, body });
  return state;
}
