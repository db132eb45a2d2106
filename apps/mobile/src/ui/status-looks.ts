import type { Standing } from '@pickup/core/contract/board';
import type { Status } from '@pickup/core/runs/taps';
import type { ChipProps } from './chip';

export const STATUS_LOOKS: Record<Status, Omit<ChipProps, 'label'>> = {
  waiting: { icon: 'clock' },
  aboard: { icon: 'van', tone: 'aboard' },
  alighted: { icon: 'check', tone: 'done' },
  walked: { icon: 'walk', tone: 'done' },
};

export const STANDING_LOOKS: Record<Standing, Omit<ChipProps, 'label'>> = {
  ...STATUS_LOOKS,
  absent: { icon: 'calendar' },
  moved: { icon: 'swap' },
  no_show: { icon: 'alert', tone: 'danger' },
  did_not_ride: { icon: 'alert', tone: 'danger' },
  missed: { icon: 'alert', tone: 'danger' },
};
