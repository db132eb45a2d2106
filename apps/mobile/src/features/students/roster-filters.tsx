import type { Route } from '@pickup/core/contract/roster-entities';
import { listTimetables } from '@pickup/core/contract/timetables';
import type { Day } from '@pickup/core/seoul-time';
import { nextMonday, spellsFrom, timetableOn } from '@pickup/core/timetable/calendar';
import { router, useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { useAnswer } from '@/api/queries';
import { commonText, useText } from '@/text';
import { Select } from '@/ui/select';
import { studentsText } from './text';
import { useRosterDay, useRosterRoutes } from './use-roster-day';

const FIELD = { flexGrow: 1, flexShrink: 1, flexBasis: 140 };

/** The route to whose students the list is narrowed. */
export function useRouteInView(): Route | undefined {
  const { routeId } = useLocalSearchParams();
  return useRosterRoutes().find(({ id }) => id === routeId);
}

export function RosterFilters(): ReactNode {
  const t = useText(studentsText);
  const common = useText(commonText);
  const { day, today, setDay } = useRosterDay();
  const routes = useRosterRoutes();
  const route = useRouteInView();
  const { data: timetables = [] } = useAnswer(listTimetables);
  const firstDays = spellsFrom(timetables, today).map(({ fromDay }) => fromDay);
  const days = [...new Set([today, nextMonday(today), day, ...firstDays])].sort();

  function labelOf(shown: Day): string {
    const when = t.asOf(shown === today ? t.today : common.day(shown));
    return [when, timetableOn(timetables, shown)?.name].filter(Boolean).join(' · ');
  }

  return (
    <>
      <Select
        hideLabel
        label={t.routeShown}
        style={FIELD}
        options={[
          { value: undefined, label: t.allRoutes },
          ...routes.map(({ id, name }) => ({ value: id, label: name })),
        ]}
        value={route?.id}
        onChange={(routeId) => router.setParams({ routeId })}
      />
      <Select
        hideLabel
        label={t.timetableShown}
        style={FIELD}
        options={days.map((value) => ({ value, label: labelOf(value) }))}
        value={day}
        onChange={setDay}
      />
    </>
  );
}
