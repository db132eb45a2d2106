import type { Substitution } from '@pickup/core/contract/routes';
import { formatDeparture } from '@pickup/core/timetable/times';
import type { ReactNode } from 'react';
import { commonText, defineText, useText } from '@/text';
import { Section } from '@/ui/layout';
import { Text } from '@/ui/text';
import { Timeline } from '@/ui/timeline';

const text = defineText({
  ko: { title: (day: string) => `${day} 대체 운행`, advice: '학생 명단은 그날 열립니다.' },
  en: { title: (day) => `You stand in on ${day}`, advice: 'The students are shown on the day.' },
});

/** The runs that the user has been given for later days. */
export function ComingSubstitutions({ runs }: { runs: readonly Substitution[] }): ReactNode {
  const t = useText(text);
  const common = useText(commonText);
  const days = new Set(runs.map(({ day }) => day));
  return Array.from(days, (day) => (
    <Section key={day} title={t.title(common.day(day))}>
      <Timeline
        stops={runs
          .filter((run) => run.day === day)
          .map((run) => ({
            key: run.routeId,
            time: formatDeparture(run.departureTime, run.departureStated),
            title: run.routeName,
          }))}
      />
      <Text variant="small" color="inkSoft">
        {t.advice}
      </Text>
    </Section>
  ));
}
