import type { Board } from '@pickup/core/contract/board';
import { millisOf, SECOND, seoulMoment } from '@pickup/core/seoul-time';
import { departureLabel } from '@pickup/core/timetable/times';
import type { ReactNode } from 'react';
import { defineText, useText } from '@/text';
import { Banner } from '@/ui/banner';
import { useNow } from '@/ui/use-now';

const text = defineText({
  ko: {
    title: (time: string) => `${time} 출발 시각입니다`,
    advice: '떠날 때 출발을 누르면 보호자에게 차량이 보입니다.',
  },
  en: {
    title: (time) => `Due to leave at ${time}`,
    advice: 'Press the button as you leave, so that guardians see the van coming.',
  },
});

/** Until a van that leaves empty says so, the family at its first stop sees nothing. */
export function DeparturePrompt({ board }: { board: Board }): ReactNode {
  const { day, departureTime, trip } = board;
  const t = useText(text);
  const now = useNow(5 * SECOND);
  if (trip || !departureTime || now < millisOf(seoulMoment(day, departureTime))) return null;
  return <Banner icon="clock" title={t.title(departureLabel(board))} message={t.advice} />;
}
