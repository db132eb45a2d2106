import { countAppEvent, type AppEvent } from '@pickup/core/contract/monitoring';
import { call } from './client';

/** A count that cannot reach the server is dropped. */
export function trackEvent(name: AppEvent): void {
  call(countAppEvent, { body: { name } }).catch(() => undefined);
}
