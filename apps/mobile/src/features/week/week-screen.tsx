import { getWeek, printRunSheets, type Week } from '@pickup/core/contract/week';
import { addDays, type Day } from '@pickup/core/seoul-time';
import { mondayOf } from '@pickup/core/timetable/week-days';
import { useCallback, type ReactNode } from 'react';
import { print } from '@/api/download';
import { useAnswer } from '@/api/queries';
import { keepPreviousData, useMutation } from '@/shaken/react-query';
import { commonText, useLanguage, useText } from '@/text';
import { Banner, ErrorBanner } from '@/ui/banner';
import { Button, IconButton } from '@/ui/button';
import { DayField } from '@/ui/day-field';
import { Inline } from '@/ui/layout';
import { Screen } from '@/ui/screen';
import { Loaded } from '@/ui/states';
import { useIsWide } from '@/ui/theme';
import { useDayInView } from '@/ui/use-day-in-view';
import { weekText } from './text';
import { WeekGrids } from './week-grids';

/** The chosen day if it has runs, or else the week's next that has, or else its last. */
function dayToPrint({ days }: Week, chosen: Day): Day | undefined {
  const driven = days.filter(({ children }) => children > 0).map(({ day }) => day);
  return driven.find((day) => day >= chosen) ?? driven.at(-1);
}

export function WeekScreen(): ReactNode {
  const t = useText(weekText);
  const common = useText(commonText);
  const language = useLanguage();
  const wide = useIsWide();
  const { day, today, setDay } = useDayInView();
  const query = useAnswer(getWeek, { query: { day } }, { placeholderData: keepPreviousData });
  const printing = useMutation({
    mutationFn: (choice: { day: Day; vehicleId?: string }) =>
      print(printRunSheets, { query: { ...choice, language } }),
  });
  const { mutate: startPrinting } = printing;
  const printVan = useCallback(
    (chosen: Day, vehicleId: string) => startPrinting({ day: chosen, vehicleId }),
    [startPrinting],
  );

  const printDay = query.data && dayToPrint(query.data, day);
  const printAll = printDay !== undefined && (
    <Button
      kind="primary"
      icon="print"
      label={t.printAll(common.day(printDay))}
      busy={printing.isPending}
      disabled={query.isPlaceholderData}
      onPress={() => printing.mutate({ day: printDay })}
    />
  );
  const failure = printing.error && <ErrorBanner error={printing.error} />;
  const footer = (
    <>
      {failure}
      {printAll}
    </>
  );

  return (
    <Screen
      title={t.title}
      width="full"
      actions={wide && printAll}
      footer={wide ? failure : footer}
    >
      <Inline>
        <IconButton
          repeats
          kind="secondary"
          icon="back"
          label={t.previous}
          onPress={() => setDay(addDays(mondayOf(day), -7))}
        />
        <DayField hideLabel label={t.day} value={day} onChange={setDay} />
        <IconButton
          repeats
          kind="secondary"
          icon="forward"
          label={t.next}
          onPress={() => setDay(addDays(mondayOf(day), 7))}
        />
        {mondayOf(day) !== mondayOf(today) && (
          <Button kind="plain" label={t.thisWeek} onPress={() => setDay(today)} />
        )}
      </Inline>
      {day < mondayOf(today) && <Banner tone="neutral" title={t.past} />}
      <Loaded query={query}>
        {(week) => <WeekGrids key={week.days[0]?.day} week={week} onPrint={printVan} />}
      </Loaded>
    </Screen>
  );
}
