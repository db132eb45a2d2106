import type { ImportedRoute } from '@pickup/core/contract/roster-files';
import { WEEKDAY_NAMES } from '@pickup/core/timetable/weekdays';
import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useLanguage, useText } from '@/text';
import { Button } from '@/ui/button';
import { Chip } from '@/ui/chip';
import { Inline, Section } from '@/ui/layout';
import { Text } from '@/ui/text';
import { useColors } from '@/ui/theme';
import { importText } from './text';
import { seatsOfNewVans, type PreviewProps } from './use-import';

const VANS_AT_FIRST = 4;
const MAX_ROUTES_SHOWN = 300;

interface VanWeekProps {
  name: string;
  seats: number | null;
  routes: ImportedRoute[];
  /** Indexes from Monday. */
  days: number[];
}

const isOverFull = ({ seatsUsed }: ImportedRoute, seats: number | null): boolean =>
  Math.max(...seatsUsed) > (seats ?? Infinity);

function VanWeek({ name, seats, routes, days }: VanWeekProps): ReactNode {
  const t = useText(importText);
  const colors = useColors();
  const dayNames = WEEKDAY_NAMES[useLanguage()];
  return (
    <View role="table" aria-label={name} style={styles.van}>
      <View
        role="row"
        style={[styles.row, { backgroundColor: colors.sunken, borderColor: colors.line }]}
      >
        <Text role="columnheader" variant="strong" style={styles.words}>
          {seats === null ? name : t.vanWithSeats(name, seats)}
        </Text>
        {days.map((day) => (
          <Text key={day} role="columnheader" variant="label" color="inkSoft" style={styles.day}>
            {dayNames[day]}
          </Text>
        ))}
      </View>
      {routes.map((route) => (
        <View key={route.id} role="row" style={[styles.row, { borderColor: colors.line }]}>
          <View role="rowheader" style={styles.words}>
            <Text variant="label">{route.name.replace(`${name} `, '')}</Text>
            {route.departureTime !== null && (
              <Text variant="small" color="inkSoft">
                {t.leaves(route.departureTime, route.departureStated)}
              </Text>
            )}
            {isOverFull(route, seats) && <Chip tone="danger" icon="alert" label={t.overFull} />}
          </View>
          {days.map((day) => {
            const used = route.seatsUsed[day] ?? 0;
            const over = used > (seats ?? Infinity);
            return (
              <Text
                key={day}
                role="cell"
                variant={over ? 'strong' : 'small'}
                color={over ? 'danger' : 'ink'}
                style={styles.day}
              >
                {used || '·'}
              </Text>
            );
          })}
        </View>
      ))}
    </View>
  );
}

/** The week that the import will leave: each van's runs, with the seats that they need. */
export function WeekPreview({ result, choices }: PreviewProps): ReactNode {
  const t = useText(importText);
  const dayNames = WEEKDAY_NAMES[useLanguage()];
  const [showsAll, setShowsAll] = useState(false);
  const { routes, classes, children } = result.timetable;
  const days = [...children.keys()].filter((day) => children[day]);
  if (days.length === 0) return null;

  const shown = routes.slice(0, MAX_ROUTES_SHOWN);
  const vans = [...new Set(shown.map(({ vehicleName }) => vehicleName))].map((name) => {
    const own = shown.filter(({ vehicleName }) => vehicleName === name);
    const seats = own[0]?.vehicleIsNew ? seatsOfNewVans(result, choices) : (own[0]?.seats ?? null);
    return { name: name || t.noVehicle, routes: own, seats };
  });
  const inSight = vans.filter(
    (van, index) =>
      showsAll || index < VANS_AT_FIRST || van.routes.some((it) => isOverFull(it, van.seats)),
  );

  return (
    <Section title={t.week}>
      <Text variant="strong">
        {days.map((day) => t.childrenOn(dayNames[day] ?? '', children[day] ?? 0)).join(' · ')}
      </Text>
      {classes.length > 0 && (
        <Text variant="small" color="inkSoft">
          {t.classes(classes.map(({ startTime, endTime }) => `${startTime}~${endTime}`).join(', '))}
        </Text>
      )}
      <Inline gap={24} style={styles.vans}>
        {inSight.map((van) => (
          <VanWeek key={van.name} {...van} days={days} />
        ))}
      </Inline>
      {inSight.length < vans.length && (
        <Button label={t.allVans(vans.length)} onPress={() => setShowsAll(true)} />
      )}
    </Section>
  );
}

const styles = StyleSheet.create({
  vans: { alignItems: 'flex-start' },
  van: { flexGrow: 1, flexShrink: 1, flexBasis: 400, maxWidth: 660 },
  row: { flexDirection: 'row', alignItems: 'center', padding: 8, borderBottomWidth: 1 },
  words: { flex: 1 },
  day: { minWidth: 32, textAlign: 'center' },
});
