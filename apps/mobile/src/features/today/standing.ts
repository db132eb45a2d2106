import type { Seat } from '@pickup/core/contract/today';
import { commonText, textNow } from '@/text';
import type { ChipProps } from '@/ui/chip';
import { todayText } from './text';

const LOOKS: Record<Seat['standing'], Omit<ChipProps, 'label'>> = {
  waiting: { tone: 'neutral', icon: 'clock' },
  aboard: { tone: 'aboard', icon: 'van' },
  alighted: { tone: 'done', icon: 'check' },
  walked: { tone: 'done', icon: 'walk' },
  absent: { tone: 'neutral', icon: 'calendar' },
  no_show: { tone: 'danger', icon: 'alert' },
};

export function standingChip(standing: Seat['standing']): ChipProps {
  const words = { ...textNow(commonText).status, ...textNow(todayText).standing };
  return { ...LOOKS[standing], label: words[standing] };
}
