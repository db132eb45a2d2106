import type { Outcome } from '@pickup/core/dispatcher';
import { turnedAway, type IsLate } from '../http.ts';
import type { Urgency } from '../pacer.ts';
import { refusalCode, type SolapiApi } from './api.ts';
import { failureFrom, GROUP_FAILED } from './outcomes.ts';

const MAY_BE_SENT = new Set<unknown>(['GroupInProcessing', 'AlreadySent', 'InvalidStatus']);

function certainlyUnsent(error: unknown): boolean {
  const code = refusalCode(error);
  return turnedAway(error) || (code !== undefined && !MAY_BE_SENT.has(code));
}

/** Sends a group without its withdrawn messages. Gives the failure, if any, and throws in doubt. */
export async function sendGroup(
  api: SolapiApi,
  groupId: string,
  withdrawn: string[],
  urgency: Urgency,
  isLate: IsLate,
): Promise<Outcome | undefined> {
  try {
    if (withdrawn.length > 0) await api.remove(groupId, withdrawn, urgency);
  } catch (error) {
    return failureFrom(error);
  }

  const send = async (): Promise<Outcome | undefined> => {
    const { status } = await api.sendGroup(groupId, urgency, isLate);
    return status === 'FAILED' ? GROUP_FAILED : undefined;
  };
  try {
    return await send();
  } catch (error) {
    if (certainlyUnsent(error)) return failureFrom(error);
    // A group goes only once, so asking again is safe.
    return send();
  }
}
