import type { TodayRider, TodayRun } from '@pickup/core/contract/today';
import { commonText, textNow } from '@/text';
import type { ChipProps } from '@/ui/chip';
import { STANDING_LOOKS } from '@/ui/status-looks';
import { stateOf, type RunState } from './model/van-days';
import { todayText } from './text';

type Look = Omit<ChipProps, 'label'>;

export function standingChip({ standing, stated, seenSince }: TodayRider): ChipProps {
  const t = textNow(todayText);
  if (standing === 'missed' && !stated) return { icon: 'info', label: t.perhapsMissed };
  const words = { ...textNow(commonText).status, ...t.standing };
  const { tone, icon } = STANDING_LOOKS[standing];
  return { tone: tone === 'danger' && seenSince ? 'caution' : tone, icon, label: words[standing] };
}

const RUN_LOOKS: Record<RunState, Look> = {
  late: { tone: 'caution', icon: 'clock' },
  active: { tone: 'aboard', icon: 'van' },
  missed: { tone: 'danger', icon: 'alert' },
  planned: { icon: 'clock' },
  ended: { tone: 'done', icon: 'check' },
  unmade: { icon: 'minus' },
};

export function runChip(run: TodayRun): ChipProps {
  const t = textNow(todayText);
  const state = stateOf(run);
  const label = state === 'late' ? t.late(run.minutesLate ?? 0) : t.runState[state];
  const { tone, icon } = RUN_LOOKS[state];
  const leftSomeone = run.seats.some(({ standing }) => standing === 'missed');
  return { tone: tone === 'done' && leftSomeone ? 'neutral' : tone, icon, label };
}
