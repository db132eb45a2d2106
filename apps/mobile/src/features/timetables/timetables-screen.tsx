import { listTimetables, type ListedTimetable } from '@pickup/core/contract/timetables';
import type { Day } from '@pickup/core/seoul-time';
import { spellsFrom, type Spell } from '@pickup/core/timetable/calendar';
import { router } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { useAnswer } from '@/api/queries';
import { TellTimetableButton } from '@/features/announcements/on-demand';
import { commonText, useText } from '@/text';
import { Button } from '@/ui/button';
import { Inline, Section } from '@/ui/layout';
import { Row } from '@/ui/row';
import { Screen } from '@/ui/screen';
import { Empty, Loaded } from '@/ui/states';
import { Text } from '@/ui/text';
import { useIsWide } from '@/ui/theme';
import { Timeline, type TimelineStop } from '@/ui/timeline';
import { useDayInView } from '@/ui/use-day-in-view';
import { ClassesSheet } from './classes-sheet';
import { MissedEditsBanner } from './missed-edits';
import { timetablesText } from './text';
import { NewTimetableForm, TimetableForm } from './timetable-form';

const lookAt = (screen: 'routes' | 'students', day: Day): void =>
  router.navigate({ pathname: `/admin/${screen}`, params: { day } });

function Calendar({ timetables, today }: { timetables: ListedTimetable[]; today: Day }): ReactNode {
  const t = useText(timetablesText);
  const common = useText(commonText);
  const [sheet, setSheet] = useState<{ name: 'form' | 'classes'; id: string }>();
  const opened = timetables.find(({ id }) => id === sheet?.id);
  const close = (): void => setSheet(undefined);
  const spells = spellsFrom(timetables, today);
  const over = timetables
    .filter((it) => !spells.some(({ timetable }) => timetable === it))
    .reverse();

  function stopOf({ timetable, fromDay, toDay, resumes }: Spell<ListedTimetable>): TimelineStop {
    const { id, routeCount, studentCount } = timetable;
    const time = fromDay === today ? t.now : t.from(common.day(fromDay));
    const facts = [
      toDay && t.until(common.day(toDay)),
      resumes ? t.resumes : t.size(routeCount, studentCount),
    ];
    const button = (label: string, onPress: () => void): ReactNode => (
      <Button label={label} aria-label={`${label}: ${time}`} onPress={onPress} />
    );
    return {
      key: fromDay,
      time,
      title: t.nameOf(timetable),
      look: fromDay === today ? 'current' : undefined,
      children: (
        <>
          <Text variant="small" color="inkSoft">
            {facts.filter(Boolean).join(' · ')}
          </Text>
          {!resumes && (
            <Inline style={{ marginVertical: 8 }}>
              {button(t.routes, () => lookAt('routes', fromDay))}
              {button(t.students, () => lookAt('students', fromDay))}
              {button(t.classes, () => setSheet({ name: 'classes', id }))}
              {button(common.edit, () => setSheet({ name: 'form', id }))}
            </Inline>
          )}
        </>
      ),
    };
  }

  if (timetables.length === 0)
    return <Empty icon="calendar" title={t.none} message={t.noneAdvice} />;
  return (
    <>
      <Text color="inkSoft">{t.advice}</Text>
      <MissedEditsBanner />
      <Timeline stops={spells.map(stopOf)} />
      <Inline>
        <TellTimetableButton firstDay={spells[1]?.fromDay ?? today} />
      </Inline>
      {over.length > 0 && (
        <Section title={t.over}>
          <View>
            {over.map(({ id, name, fromDay, toDay }) => (
              <Row
                key={id}
                icon="calendar"
                title={t.nameOf({ name })}
                detail={fromDay ? `${fromDay} – ${toDay ?? ''}` : undefined}
                onPress={() => setSheet({ name: 'form', id })}
              />
            ))}
          </View>
        </Section>
      )}
      {opened && sheet?.name === 'form' && <TimetableForm timetable={opened} onClose={close} />}
      {opened && sheet?.name === 'classes' && <ClassesSheet timetable={opened} onClose={close} />}
    </>
  );
}

export function TimetablesScreen(): ReactNode {
  const t = useText(timetablesText);
  const wide = useIsWide();
  const { today } = useDayInView();
  const query = useAnswer(listTimetables);
  const [adding, setAdding] = useState(false);
  const add = <Button kind="primary" icon="plus" label={t.add} onPress={() => setAdding(true)} />;

  function openAdded(day: Day | undefined): void {
    setAdding(false);
    if (day) lookAt('routes', day);
  }

  return (
    <Screen title={t.title} actions={wide && add} footer={!wide && add}>
      <Loaded query={query}>
        {(timetables) => (
          <>
            <Calendar timetables={timetables} today={today} />
            {adding && (
              <NewTimetableForm
                timetables={timetables}
                today={today}
                onAdded={openAdded}
                onClose={() => setAdding(false)}
              />
            )}
          </>
        )}
      </Loaded>
    </Screen>
  );
}
