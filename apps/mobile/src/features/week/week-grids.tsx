import { listTimetables } from '@pickup/core/contract/timetables';
import type { Week } from '@pickup/core/contract/week';
import { weekdayOf, type Day } from '@pickup/core/seoul-time';
import { router } from 'expo-router';
import { memo, useDeferredValue, type ReactNode } from 'react';
import { useAnswer } from '@/api/queries';
import { commonText, useText } from '@/text';
import { Button } from '@/ui/button';
import { Chip } from '@/ui/chip';
import { Column, Inline } from '@/ui/layout';
import { Empty } from '@/ui/states';
import { Text } from '@/ui/text';
import { GridLegend } from './grid-legend';
import { weekText } from './text';
import { VanGrid } from './van-grid';
import { WarningList } from './warning-list';

const FRIDAY = 5;
/** They fill a window, so the rest are drawn once these have been painted. */
const VANS_AT_FIRST = 2;

function Summary({ week: { days } }: { week: Week }): ReactNode {
  const t = useText(weekText);
  const common = useText(commonText);
  const { data: timetables = [] } = useAnswer(listTimetables);
  const inForce = timetables.filter(
    ({ id, name }) => name !== '' && days.some(({ timetableId }) => timetableId === id),
  );
  const counts = days
    .filter(({ children }) => children > 0)
    .map(({ day, children }) => t.children(common.weekday(weekdayOf(day)), children));

  return (
    <Inline style={{ columnGap: 12, rowGap: 0 }}>
      {inForce.map(({ id, name }) => (
        <Chip key={id} icon="calendar" label={name} />
      ))}
      {counts.map((count) => (
        <Text key={count} variant="label">
          {count}
        </Text>
      ))}
    </Inline>
  );
}

interface WeekGridsProps {
  week: Week;
  onPrint: (day: Day, vehicleId: string) => void;
}

export const WeekGrids = memo(function WeekGrids({ week, onPrint }: WeekGridsProps): ReactNode {
  const t = useText(weekText);
  const vansDrawn = useDeferredValue(week.vans.length, VANS_AT_FIRST);
  if (week.vans.length === 0) {
    return (
      <Empty icon="calendar" title={t.none} message={t.noneAdvice}>
        <Button icon="upload" label={t.import} onPress={() => router.push('/admin/import')} />
      </Empty>
    );
  }

  const days = week.days.filter(({ day, children }) => weekdayOf(day) <= FRIDAY || children > 0);
  const openStudents = (routeId: string, day: Day): void =>
    router.push({ pathname: '/admin/students', params: { routeId, day } });

  return (
    <Column gap={16}>
      <WarningList week={week} />
      <Summary week={week} />
      {week.vans.slice(0, vansDrawn).map((van) => {
        const vehicleId = van.vehicle?.id;
        return (
          <VanGrid
            key={vehicleId ?? ''}
            van={van}
            days={days}
            warnings={week.warnings}
            onOpen={openStudents}
            onPrint={vehicleId ? (day) => onPrint(day, vehicleId) : undefined}
          />
        );
      })}
      <GridLegend opens vans={week.vans} />
    </Column>
  );
});
