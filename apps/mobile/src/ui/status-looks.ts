import type { Status } from '@pickup/core/runs/taps';
import type { ChipProps } from './chip';

export const STATUS_LOOKS: Record<Status, Omit<ChipProps, 'label'>> = {
  waiting: { icon: 'clock' },
  aboard: { icon: 'van', tone: 'aboard' },
  alighted: { icon: 'check', tone: 'done' },
  walked: { icon: 'walk', tone: 'done' },
};
