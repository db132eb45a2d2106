import type { Trip } from '@pickup/core/contract/trips';
import type { ReactNode } from 'react';
import { textNow, useText } from '@/text';
import { momentText } from '@/text/moment';
import { Chip } from '@/ui/chip';
import { tripText } from './text';

export function spanText({
  day,
  startedAt,
  endedAt,
}: Pick<Trip, 'day' | 'startedAt' | 'endedAt'>): string {
  const start = momentText(startedAt, day);
  return endedAt ? `${start} – ${momentText(endedAt, day)}` : textNow(tripText).startedAt(start);
}

export function TripStateChip({ state }: Pick<Trip, 'state'>): ReactNode {
  const label = useText(tripText)[state];
  return state === 'active' ? (
    <Chip tone="aboard" icon="van" label={label} />
  ) : (
    <Chip tone="done" icon="check" label={label} />
  );
}
