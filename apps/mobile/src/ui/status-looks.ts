import type { Standing } from '@pickup/core/contract/board';
import type { IconName } from './icon';
import type { Tone } from './theme';

export interface StatusLook {
  icon: IconName;
  tone?: Tone;
}

export const STANDING_LOOKS: Record<Standing, StatusLook> = {
  waiting: { icon: 'clock' },
  aboard: { icon: 'van', tone: 'aboard' },
  alighted: { icon: 'check', tone: 'done' },
  walked: { icon: 'walk', tone: 'done' },
  absent: { icon: 'calendar' },
  moved: { icon: 'swap' },
  no_show: { icon: 'alert', tone: 'danger' },
  did_not_ride: { icon: 'alert', tone: 'danger' },
  missed: { icon: 'alert', tone: 'danger' },
};
