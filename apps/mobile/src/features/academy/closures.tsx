import { addClosure, listHolidays, removeClosure } from '@pickup/core/contract/academy';
import type { DaySpan } from '@pickup/core/contract/day-span';
import { addDays, type Day } from '@pickup/core/seoul-time';
import { covers } from '@pickup/core/timetable/calendar';
import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { change, useAnswer, useCall } from '@/api/queries';
import { commonText, useText } from '@/text';
import { Banner, ErrorBanner } from '@/ui/banner';
import { Button, IconButton } from '@/ui/button';
import { Section } from '@/ui/layout';
import { Row } from '@/ui/row';
import { Text } from '@/ui/text';
import { HolidaysSheet } from './holidays-sheet';
import { SpanForm } from './span-form';
import { academyText } from './text';

function spansOf(days: readonly Day[]): DaySpan[] {
  const spans: DaySpan[] = [];
  for (const day of days) {
    const last = spans.at(-1);
    if (last?.toDay === addDays(day, -1)) last.toDay = day;
    else spans.push({ fromDay: day, toDay: day });
  }
  return spans;
}

export function Closures({ days }: { days: readonly Day[] }): ReactNode {
  const t = useText(academyText);
  const common = useText(commonText);
  const [adding, setAdding] = useState(false);
  const [choosing, setChoosing] = useState(false);
  const removal = useCall(removeClosure);
  const { data: holidays = [] } = useAnswer(listHolidays);
  const stillOpen = holidays.filter(({ day }) => !days.includes(day));
  const [next] = stillOpen;
  const holidaysIn = (span: DaySpan): string =>
    holidays.flatMap(({ day, name }) => (covers(span, day) ? name : [])).join(', ');

  return (
    <Section
      title={t.closures}
      action={<Button icon="plus" label={t.addClosure} onPress={() => setAdding(true)} />}
    >
      {next && (
        <Banner
          tone="neutral"
          icon="calendar"
          title={t.openOnHoliday(common.day(next.day), next.name)}
        >
          <Button label={t.holidays} onPress={() => setChoosing(true)} />
        </Banner>
      )}
      <View>
        {days.length === 0 && <Text color="inkSoft">{t.noClosures}</Text>}
        {spansOf(days).map((query) => {
          const title = [...new Set([query.fromDay, query.toDay])].map(common.day).join(' – ');
          const remove = (
            <IconButton
              icon="trash"
              label={`${common.delete}: ${title}`}
              onPress={() => removal.mutate({ query })}
            />
          );
          return (
            <Row
              key={query.fromDay}
              icon="calendar"
              title={title}
              detail={holidaysIn(query)}
              end={remove}
            />
          );
        })}
      </View>
      <ErrorBanner error={removal.error} />
      {choosing && <HolidaysSheet holidays={stillOpen} onClose={() => setChoosing(false)} />}
      {adding && (
        <SpanForm
          title={t.addClosure}
          daysBack={0}
          onSubmit={(body) => change(addClosure, { body })}
          onClose={() => setAdding(false)}
        />
      )}
    </Section>
  );
}
