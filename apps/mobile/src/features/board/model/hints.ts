import type { Elsewhere, Rider } from '@pickup/core/contract/board';
import type { EventType } from '@pickup/core/runs/taps';
import { millisOf } from '@pickup/core/seoul-time';

const MAY_NOT_COME: readonly EventType[] = ['no_show', 'did_not_ride', 'walking_departure'];

/** What an earlier run saw that suggests the child will not come. They are expected all the same. */
export function hintOf({ elsewhere, statusEvent }: Rider): Elsewhere | null {
  if (!elsewhere || !MAY_NOT_COME.includes(elsewhere.type)) return null;
  const isLater = statusEvent && millisOf(elsewhere.occurredAt) > millisOf(statusEvent.occurredAt);
  return isLater ? null : elsewhere;
}
