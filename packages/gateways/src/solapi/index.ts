import type { MessageDispatcher } from '@pickup/core/dispatcher';
import { solapiApi } from './api.ts';
import { groupCarrier } from './carrier.ts';
import { asCall, asTalkOrText } from './drafts.ts';
import { groupInterval } from './rhythm.ts';
import { SolapiSettings } from './settings.ts';

/** Throws a ZodError for faulty settings. */
export function createDispatcher(
  environment: object,
  now = (): Date => new Date(),
): Required<MessageDispatcher> {
  const settings = SolapiSettings.parse(environment);
  const api = solapiApi(settings, now);
  const from = settings.SENDER_NUMBER;
  return {
    ...groupCarrier({ api, from, draft: (message) => asTalkOrText(settings, message) }, now),
    voice: groupCarrier({ api, from, draft: asCall }, now),
    batchInterval: groupInterval(settings),
  };
}
