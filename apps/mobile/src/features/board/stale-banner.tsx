import { seoulDay, seoulTime } from '@pickup/core/seoul-time';
import type { ReactNode } from 'react';
import { useStore } from 'zustand';
import { logState } from '@/log';
import { isWaiting } from '@/log/entry';
import { commonText, useText } from '@/text';
import { Banner } from '@/ui/banner';
import { boardText } from './text';

export function StaleBanner({ since }: { since: number | null }): ReactNode {
  const t = useText(boardText);
  const common = useText(commonText);
  // Their own banner already says how the connection stands.
  const entriesWait = useStore(logState, ({ entries }) => entries.some(isWaiting));
  if (since === null || entriesWait) return null;
  const when = `${common.day(seoulDay(since))} ${seoulTime(since)}`;
  return <Banner tone="neutral" icon="offline" title={t.stale(when)} message={t.staleAdvice} />;
}
