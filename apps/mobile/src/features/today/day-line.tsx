import type { ArrivalEstimate } from '@pickup/core/contract/arrival-estimate';
import type { StudentDay, Today } from '@pickup/core/contract/today';
import type { TripEvent } from '@pickup/core/contract/trips';
import { placeOf } from '@pickup/core/runs/place';
import { millisOf, seoulMoment, seoulTime } from '@pickup/core/seoul-time';
import { departureLabel } from '@pickup/core/timetable/times';
import type { ReactNode } from 'react';
import { NoticeStatus } from '@/features/notices/on-demand';
import { eventStop, placeText } from '@/features/trips';
import { textNow, useText } from '@/text';
import { Inline } from '@/ui/layout';
import { Text } from '@/ui/text';
import { Timeline, type TimelineStop } from '@/ui/timeline';
import { standingChip } from './looks';
import { isUnaccountedFor, type RiderOnRun } from './model/children';
import { todayText } from './text';
import { useVans } from './use-vans';

function nextTapOf({ standing, direction }: RiderOnRun): 'boarding' | 'alighting' | 'arrival' {
  if (standing !== 'aboard') return 'boarding';
  return direction === 'to_academy' ? 'arrival' : 'alighting';
}

/** Where and when the timetable puts a ride's next tap. */
function Planned({ ride, remark }: { ride: RiderOnRun; remark?: string }): ReactNode {
  const t = useText(todayText);
  const { run, stopName, plannedTime } = ride;
  const type = nextTapOf(ride);
  const place = placeOf(type, ride);
  const departure = run.trip
    ? t.runState.active
    : run.departureTime && t.departs(departureLabel(run));
  const facts = [
    placeText({ place, stopName }),
    place === 'stop' && plannedTime ? t.planned(plannedTime) : departure,
    run.minutesLate !== null && t.late(run.minutesLate),
    remark,
  ].filter(Boolean);
  return (
    <>
      <Text>{run.route.name}</Text>
      {facts.length > 0 && (
        <Text variant="small" color="inkSoft">
          {facts.join(' · ')}
        </Text>
      )}
    </>
  );
}

function stopAhead(ride: RiderOnRun, estimate?: ArrivalEstimate): TimelineStop {
  const t = textNow(todayText);
  const why = estimate && estimate.state !== 'expected' ? t.noEstimate[estimate.state] : undefined;
  return {
    key: ride.run.route.id,
    time: estimate?.state === 'expected' ? seoulTime(estimate.at) : '',
    title: t.ahead[nextTapOf(ride)],
    look: estimate ? 'current' : 'faint',
    children: <Planned ride={ride} remark={why} />,
  };
}

const missedStop = (ride: RiderOnRun): TimelineStop => ({
  key: ride.run.route.id,
  time: '',
  title: standingChip(ride).label,
  look: isUnaccountedFor(ride) ? 'alarm' : 'faint',
  children: <Planned ride={ride} />,
});

interface DayLineProps {
  today: Today;
  rides: RiderOnRun[];
  day: StudentDay;
}

/** A child's day along the route line: what happened, what did not, and what is still to come. */
export function DayLine({ today, rides, day }: DayLineProps): ReactNode {
  const t = useText(todayText);
  const vans = useVans();
  const thatStand = (wanted: RiderOnRun['standing']): RiderOnRun[] =>
    rides.filter(({ standing }) => standing === wanted);

  function tappedStop(event: TripEvent): TimelineStop {
    const run = today.runs.find(({ route }) => route.id === event.routeId);
    const notices = day.notices.filter(({ eventId }) => eventId === event.id);
    return eventStop(
      event,
      today.day,
      run?.route.name ?? '',
      notices.map((notice) => (
        <Inline key={notice.id}>
          <Text variant="small" color="inkSoft">
            {day.guardians.find(({ phone }) => phone === notice.recipient)?.name || t.guardian}
          </Text>
          <NoticeStatus notice={notice} />
        </Inline>
      )),
    );
  }

  /** A missed run with no time came before the taps since, or else after all of them. */
  function dueAt({ run, seenSince }: RiderOnRun): number {
    if (run.departureTime) return millisOf(seoulMoment(today.day, run.departureTime));
    return seenSince ? 0 : millisOf(today.asOf);
  }
  const past = [
    ...thatStand('missed').map((ride) => ({ ...missedStop(ride), at: dueAt(ride) })),
    ...day.events.map((event) => ({ ...tappedStop(event), at: millisOf(event.occurredAt) })),
  ].sort((a, b) => a.at - b.at);

  // The ride under way ends before any other begins, even one that was due earlier.
  const ahead = [...thatStand('aboard'), ...thatStand('waiting')].map((ride) => {
    // An estimate is for the child's stop, and says nothing of a boarding at the academy.
    if (ride.standing === 'waiting' && ride.direction === 'from_academy') return stopAhead(ride);
    const van = vans.find(({ tripId }) => tripId === ride.run.trip?.id);
    return stopAhead(ride, van?.estimates.find((it) => it.studentId === ride.studentId)?.estimate);
  });

  const stops = [...past, ...ahead];
  return stops.length > 0 && <Timeline stops={stops} />;
}
