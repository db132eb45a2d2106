import type { Reach, ReachResult } from '@pickup/core/contract/ladder';
import { formatMobile } from '@pickup/core/phone';
import type { ReactNode } from 'react';
import { useText } from '@/text';
import { Chip, type ChipProps } from '@/ui/chip';
import { ladderText } from './text';

const LOOKS: Record<ReachResult, Pick<ChipProps, 'tone' | 'icon'>> = {
  answered: { tone: 'done', icon: 'check' },
  delivered: { tone: 'done', icon: 'check' },
  waiting: { icon: 'clock' },
  failed: { tone: 'danger', icon: 'alert' },
  not_needed: { icon: 'minus' },
};

export function ReachChip({ reach: { medium, result, tries } }: { reach: Reach }): ReactNode {
  const t = useText(ladderText);
  const label = `${t.medium[medium]} ${t.result[result]}`;
  return <Chip {...LOOKS[result]} label={tries > 1 ? `${label} · ${t.tries(tries)}` : label} />;
}

interface Reached extends Pick<Reach, 'name' | 'phone' | 'firstAt'> {
  reaches: Reach[];
}

/** In the order in which they were first tried. Erasing a child takes the names off their alerts. */
export const byPerson = (reaches: Reach[]): Reached[] =>
  reaches
    .filter((reach) => reach === reaches.find(({ phone }) => phone === reach.phone))
    .map(({ name, phone, firstAt }) => ({
      name: name || formatMobile(phone),
      phone,
      firstAt,
      reaches: reaches.filter((it) => it.phone === phone),
    }));
