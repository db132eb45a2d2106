import type { TripEvent } from '@pickup/core/contract/trips';
import type { Day } from '@pickup/core/seoul-time';
import type { ReactNode } from 'react';
import { commonText, textNow } from '@/text';
import { momentText } from '@/text/moment';
import { Chip } from '@/ui/chip';
import { Text } from '@/ui/text';
import type { TimelineStop } from '@/ui/timeline';
import { tripText } from './text';

/** Empty where the place is not known. */
export function placeText({ place, stopName }: Pick<TripEvent, 'place' | 'stopName'>): string {
  if (place === null) return '';
  return place === 'academy' ? textNow(tripText).academy : stopName;
}

/** An event on a timeline of `day`: where it happened, who tapped it, and who took it back. */
export function eventStop(
  event: TripEvent,
  day: Day,
  subject: string,
  more?: ReactNode,
): TimelineStop {
  const t = textNow(tripText);
  const { id, type, occurredAt, receivedBy, withdrawnAt, withdrawnByName } = event;
  const withdrawal =
    withdrawnAt && t.withdrawn(momentText(withdrawnAt, day), withdrawnByName ?? '');
  // An arrival's own word says where it happened.
  const place = type !== 'arrival' && placeText(event);
  const facts = [
    receivedBy && t.receivedBy(receivedBy),
    type !== 'did_not_ride' && event.reason,
    t.recordedBy(event.createdByName),
  ];
  return {
    key: id,
    time: momentText(occurredAt, day),
    title: [textNow(commonText).event[type], place].filter(Boolean).join(' · '),
    look: withdrawal ? 'void' : undefined,
    children: (
      <>
        <Text>{subject}</Text>
        <Text variant="small" color="inkSoft">
          {facts.filter(Boolean).join(' · ')}
        </Text>
        {more}
        {withdrawal !== null && <Chip tone="caution" icon="undo" label={withdrawal} />}
      </>
    ),
  };
}
