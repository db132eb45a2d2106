import type { TripEvent } from '@pickup/core/contract/trips';
import type { Day } from '@pickup/core/seoul-time';
import type { ReactNode } from 'react';
import { commonText, textNow } from '@/text';
import { momentText } from '@/text/moment';
import { Chip } from '@/ui/chip';
import { Text } from '@/ui/text';
import type { TimelineStop } from '@/ui/timeline';
import { tripText } from './text';

/** An event on a timeline of `day`, with its reason and its withdrawal. */
export function eventStop(event: TripEvent, day: Day, details: ReactNode): TimelineStop {
  const { id, type, occurredAt, reason, createdByName, withdrawnAt, withdrawnByName } = event;
  const withdrawal =
    withdrawnAt && textNow(tripText).withdrawn(momentText(withdrawnAt, day), withdrawnByName ?? '');
  return {
    key: id,
    time: momentText(occurredAt, day),
    title: textNow(commonText).event[type],
    look: withdrawal ? 'void' : undefined,
    children: (
      <>
        {details}
        {reason !== null && (
          <Text variant="small" color="inkSoft">
            {reason} · {createdByName}
          </Text>
        )}
        {withdrawal !== null && <Chip tone="caution" icon="undo" label={withdrawal} />}
      </>
    ),
  };
}
