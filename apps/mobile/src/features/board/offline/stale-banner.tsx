import { seoulDay, seoulTime } from '@pickup/core/seoul-time';
import type { ReactNode } from 'react';
import { commonText, useText } from '@/text';
import { Banner } from '@/ui/banner';
import { boardText } from '../text';

export function StaleBanner({ since }: { since: number | null }): ReactNode {
  const t = useText(boardText);
  const common = useText(commonText);
  if (since === null) return null;
  const when = `${common.day(seoulDay(since))} ${seoulTime(since)}`;
  return <Banner tone="neutral" icon="offline" title={t.stale(when)} message={t.staleAdvice} />;
}
