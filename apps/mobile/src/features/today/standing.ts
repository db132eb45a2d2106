import type { TodayRider } from '@pickup/core/contract/today';
import { commonText, textNow } from '@/text';
import type { ChipProps } from '@/ui/chip';
import { STATUS_LOOKS } from '@/ui/status-looks';
import { todayText } from './text';

const LOOKS: Record<TodayRider['standing'], Omit<ChipProps, 'label'>> = {
  ...STATUS_LOOKS,
  absent: { tone: 'neutral', icon: 'calendar' },
  no_show: { tone: 'danger', icon: 'alert' },
  moved: { icon: 'swap' },
  did_not_ride: { icon: 'minus' },
  missed: { tone: 'danger', icon: 'alert' },
};

export function standingChip(standing: TodayRider['standing']): ChipProps {
  const words = { ...textNow(commonText).status, ...textNow(todayText).standing };
  return { ...LOOKS[standing], label: words[standing] };
}
