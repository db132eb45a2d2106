import type { TripDetail } from '@pickup/core/contract/trips';
import { millisOf } from '@pickup/core/seoul-time';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useIncidentStops } from '@/features/ladder';
import { useText } from '@/text';
import { momentText } from '@/text/moment';
import { Button } from '@/ui/button';
import { Inline, Section } from '@/ui/layout';
import { Text } from '@/ui/text';
import { Timeline, type TimelineStop } from '@/ui/timeline';
import { eventStop } from './event-stop';
import { tripText } from './text';
import type { TripStory } from './trip-story';

interface Happening extends Pick<TimelineStop, 'title' | 'look'> {
  at: string;
  studentNames?: string[];
  remark?: string;
  action?: ReactNode;
}

type TripWords = typeof tripText.ko;

function crewSteps(trip: TripDetail, t: TripWords): Happening[] {
  const steps = [
    { title: t.departure, at: trip.departedAt, byName: trip.departedByName },
    { title: t.belts, at: trip.beltsConfirmedAt, byName: trip.beltsConfirmedByName },
    { title: t.emptyVan, at: trip.emptyConfirmedAt, byName: trip.emptyConfirmedByName },
  ];
  return steps.flatMap(({ title, at, byName }) =>
    at ? { title, at, remark: t.recordedBy(byName ?? '') } : [],
  );
}

function alertsAndAnswers({ day, alerts, sightings }: TripDetail, t: TripWords): Happening[] {
  const raised = alerts.map(
    ({ kind, studentNames, raisedAt, escalatedAt, clearedAt }): Happening => {
      const fate = [
        escalatedAt && t.escalated(momentText(escalatedAt, day)),
        clearedAt ? t.cleared(momentText(clearedAt, day)) : t.stillOpen,
      ];
      return {
        at: raisedAt,
        title: `${t.alert}: ${t.alertKind[kind]}`,
        look: clearedAt ? undefined : 'alarm',
        studentNames,
        remark: fate.filter(Boolean).join(' · '),
      };
    },
  );
  const seen = sightings.map(({ at, studentNames, byName }) => ({
    at,
    title: t.sighting,
    studentNames,
    remark: t.recordedBy(byName),
  }));
  return [...raised, ...seen];
}

function vanChanges(trip: TripDetail, t: TripWords): Happening[] {
  return trip.vanChanges.map((change) => {
    const otherId = change.fromTripId === trip.id ? change.toTripId : change.fromTripId;
    const vans = [change.fromVehicleName, change.toVehicleName].filter(Boolean);
    return {
      at: change.at,
      title: `${t.vanChange}: ${vans.join(' → ')}`,
      studentNames: change.studentNames,
      remark: t.recordedBy(change.byName),
      action: <Button label={t.otherTrip} onPress={() => router.push(`/admin/trips/${otherId}`)} />,
    };
  });
}

function Details({ studentNames = [], remark, action }: Happening): ReactNode {
  return (
    <>
      {studentNames.length > 0 && <Text>{studentNames.join(', ')}</Text>}
      {remark !== undefined && (
        <Text variant="small" color="inkSoft">
          {remark}
        </Text>
      )}
      {action !== undefined && <Inline>{action}</Inline>}
    </>
  );
}

/** All that happened on a trip, with who did it and where. */
export function TripTimeline({ trip, story }: { trip: TripDetail; story: TripStory }): ReactNode {
  const t = useText(tripText);
  const reaching = useIncidentStops(trip);
  const taps = story.halts.map(({ first, names }) => ({
    ...eventStop(first, trip.day, names.join(', ')),
    at: first.occurredAt,
  }));
  const gaps = story.gaps.map(({ from, minutes }): Happening => ({
    at: from,
    title: t.gap(minutes),
    look: 'faint',
  }));
  const others = [vanChanges(trip, t), alertsAndAnswers(trip, t), crewSteps(trip, t), gaps]
    .flat()
    .map((happening, index) => ({
      ...happening,
      key: String(index),
      time: momentText(happening.at, trip.day),
      children: <Details {...happening} />,
    }));
  return (
    <Section title={t.timeline}>
      <Timeline
        stops={[...taps, ...others, ...reaching].sort((a, b) => millisOf(a.at) - millisOf(b.at))}
      />
    </Section>
  );
}
