import type { PlanWarning, VanWeek } from '@pickup/core/contract/week';
import { weekdayOf } from '@pickup/core/seoul-time';
import { seatWarnings } from '@pickup/core/timetable/seats';
import { useState, type ReactNode } from 'react';
import { GridLegend, VanGrid } from '@/features/week';
import { commonText, useText } from '@/text';
import { Button } from '@/ui/button';
import { Section } from '@/ui/layout';
import { Text } from '@/ui/text';
import { importText } from './text';
import { seatsOfNewVans, type PreviewProps } from './use-import';

const VANS_AT_FIRST = 2;
/** A column that is taken for the routes by mistake makes one for each child. */
const MAX_ROUTES_OF_VAN = 100;

const warningsOf = ({ vehicle, routes }: VanWeek): PlanWarning[] =>
  routes.flatMap(({ id, runs }) => runs.flatMap((run) => seatWarnings(id, run, vehicle)));

/** The week that the import will leave: each van's runs, with the seats that they need. */
export function WeekPreview({ result, choices }: PreviewProps): ReactNode {
  const t = useText(importText);
  const common = useText(commonText);
  const [showsAll, setShowsAll] = useState(false);
  const { classes, children } = result.timetable;
  const seats = seatsOfNewVans(result, choices);
  const vans = result.timetable.vans.map(({ vehicle, isNew, routes }) => ({
    vehicle: vehicle && isNew ? { ...vehicle, seats } : vehicle,
    routes: routes.slice(0, MAX_ROUTES_OF_VAN),
  }));
  const runs = vans.flatMap(({ routes }) => routes.flatMap((route) => route.runs));
  const days = [...new Set(runs.map(({ day }) => day))].sort();
  if (days.length === 0) return null;

  const counts = days
    .map(weekdayOf)
    .map((weekday) => t.childrenOn(common.weekday(weekday), children[weekday - 1] ?? 0));
  const inSight = vans.filter(
    (van, index) => showsAll || index < VANS_AT_FIRST || warningsOf(van).length > 0,
  );

  return (
    <Section title={t.week}>
      <Text variant="strong">{counts.join(' · ')}</Text>
      {classes.length > 0 && (
        <Text variant="small" color="inkSoft">
          {t.classes(classes.map(({ startTime, endTime }) => `${startTime}~${endTime}`).join(', '))}
        </Text>
      )}
      {inSight.map((van) => (
        <VanGrid
          key={van.vehicle?.id ?? ''}
          undated
          van={van}
          days={days.map((day) => ({ day, closed: false }))}
          warnings={warningsOf(van)}
        />
      ))}
      {inSight.length < vans.length && (
        <Button label={t.allVans(vans.length)} onPress={() => setShowsAll(true)} />
      )}
      <GridLegend vans={inSight} />
    </Section>
  );
}
