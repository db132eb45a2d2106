import { placeOf as plannedPlaceOf } from '@pickup/core/runs/place';
import type { EventType } from '@pickup/core/runs/taps';
import type { Route } from '@pickup/core/contract/roster-entities';
import {
  getStudentDay,
  type TodayRider,
  type StudentDay,
  type Today,
} from '@pickup/core/contract/today';
import { seoulTime } from '@pickup/core/seoul-time';
import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useAnswer } from '@/api/queries';
import { CallSheet } from '@/features/calls';
import { ExceptionList } from '@/features/exceptions';
import { NoticeStatus } from '@/features/notices';
import { eventStop } from '@/features/trips';
import { useText } from '@/text';
import { IconButton } from '@/ui/button';
import { Chip } from '@/ui/chip';
import { Column, Inline } from '@/ui/layout';
import { Loaded } from '@/ui/states';
import { Text } from '@/ui/text';
import { useColors } from '@/ui/theme';
import { Timeline, type TimelineStop } from '@/ui/timeline';
import { standingChip } from './standing';
import { todayText } from './text';
import { useVans } from './use-vans';

type Ride = TodayRider & { route: Route };

export const ridesOf = ({ runs }: Today, id: string): Ride[] =>
  runs.flatMap(({ route, seats }) =>
    seats.filter(({ studentId }) => studentId === id).map((seat) => ({ ...seat, route })),
  );

/** The ride that best says where the child is now. */
const currentOf = (rides: Ride[]): Ride | undefined =>
  rides.find(({ standing }) => standing === 'aboard') ??
  rides.findLast(({ standing }) => standing !== 'waiting' && standing !== 'absent') ??
  rides[0];

function placeOf(type: EventType, stopName: string, route?: Route): ReactNode {
  const stop = route && plannedPlaceOf(type, route) === 'stop' && stopName;
  return <Text>{[route?.name, stop].filter(Boolean).join(' · ')}</Text>;
}

function DayLine({
  today,
  rides,
  day,
}: {
  today: Today;
  rides: Ride[];
  day: StudentDay;
}): ReactNode {
  const t = useText(todayText);
  const vans = useVans();

  const past = day.events.map((event) => {
    const run = today.runs.find(({ route }) => route.id === event.routeId);
    const notices = day.notices.filter(({ eventId }) => eventId === event.id);
    return eventStop(
      event,
      today.day,
      <>
        {placeOf(event.type, event.stopName, run?.route)}
        {notices.map((notice) => (
          <Inline key={notice.id}>
            <Text variant="small" color="inkSoft">
              {day.guardians.find(({ phone }) => phone === notice.recipient)?.name || t.guardian}
            </Text>
            <NoticeStatus notice={notice} />
          </Inline>
        ))}
      </>,
    );
  });

  // The ride under way ends before any other begins, even one that was due earlier.
  const inTurn = ['aboard', 'waiting'].flatMap((it) =>
    rides.filter(({ standing }) => standing === it),
  );
  const ahead = inTurn.map(({ route, studentId, standing, stopName }): TimelineStop => {
    const estimate = vans
      .find(({ routeId }) => routeId === route.id)
      ?.estimates.find((it) => it.studentId === studentId)?.estimate;
    const leaving = route.direction === 'to_academy' ? 'arrival' : 'alighting';
    const type = standing === 'aboard' ? leaving : 'boarding';
    const note = estimate
      ? estimate.state !== 'expected' && t.noEstimate[estimate.state]
      : type === 'boarding' && route.departureTime && t.departs(route.departureTime);
    return {
      key: route.id,
      time: estimate?.state === 'expected' ? seoulTime(estimate.at) : '',
      title: t.ahead[type],
      look: estimate ? 'current' : 'faint',
      children: (
        <>
          {placeOf(type, stopName, route)}
          {Boolean(note) && (
            <Text variant="small" color="inkSoft">
              {note}
            </Text>
          )}
        </>
      ),
    };
  });

  const stops = [...past, ...ahead];
  return (
    <>
      {stops.length > 0 && <Timeline stops={stops} />}
      <ExceptionList exceptions={day.exceptions} />
    </>
  );
}

export function ChildDay({
  today,
  child,
}: {
  today: Today;
  child: Today['students'][number];
}): ReactNode {
  const t = useText(todayText);
  const { line } = useColors();
  const query = useAnswer(getStudentDay, { params: { id: child.id } });
  const [calling, setCalling] = useState(false);
  const rides = ridesOf(today, child.id);
  const current = currentOf(rides);

  return (
    <Column gap={12} testID={`day-${child.name}`} style={[styles.day, { borderColor: line }]}>
      <View style={styles.heading}>
        <Inline style={styles.name}>
          <Text variant="title" role="heading" aria-level={2}>
            {child.name}
          </Text>
          {child.grade !== '' && <Text color="inkSoft">{child.grade}</Text>}
          <View>
            <Chip {...(current ? standingChip(current.standing) : { label: t.notRiding })} />
          </View>
        </Inline>
        <IconButton
          kind="secondary"
          icon="phone"
          label={`${t.callGuardian}: ${child.name}`}
          disabled={!query.data}
          onPress={() => setCalling(true)}
        />
      </View>
      <Loaded query={query}>{(day) => <DayLine {...{ today, rides, day }} />}</Loaded>
      {calling && query.data && (
        <CallSheet student={{ ...child, ...query.data }} onClose={() => setCalling(false)} />
      )}
    </Column>
  );
}

const styles = StyleSheet.create({
  day: { paddingBottom: 16, borderBottomWidth: 1 },
  heading: { flexDirection: 'row', alignItems: 'center', gap: 8 },
  name: { flex: 1 },
});
