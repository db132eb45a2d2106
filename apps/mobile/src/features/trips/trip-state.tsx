import type { Trip } from '@pickup/core/contract/trips';
import type { ReactNode } from 'react';
import { useText } from '@/text';
import { Chip } from '@/ui/chip';
import { tripText } from './text';

export function TripStateChip({ state }: Pick<Trip, 'state'>): ReactNode {
  const label = useText(tripText)[state];
  return state === 'active' ? (
    <Chip tone="aboard" icon="van" label={label} />
  ) : (
    <Chip tone="done" icon="check" label={label} />
  );
}
