import type { RunWatch } from '@pickup/core/contract/alerts';
import type { Route } from '@pickup/core/contract/roster-entities';
import type { Trip } from '@pickup/core/contract/trips';
import { TRIPS_TO_LEARN_FROM } from '@pickup/core/forecast/learn';
import { stopOfTap } from '@pickup/core/forecast/stops';
import type { ChildEvent } from '@pickup/core/runs/rider';
import { DEPARTURE } from '@pickup/core/runs/route-line';
import { millisOf, weekdayOf } from '@pickup/core/seoul-time';
import { departureOn } from '@pickup/core/timetable/times';
import { earliestDeparture } from '@pickup/core/watchdog/foresight';
import { sql } from 'kysely';
import type { Db } from '../../db/database.ts';
import { inMillis } from '../../db/in-millis.ts';
import { withCounterparts } from '../timetable/index.ts';

/** A trip's taps of one kind at one place, with the milliseconds of the first and the last. */
interface Taps extends Pick<ChildEvent, 'type' | 'place' | 'direction' | 'visitId'> {
  first: number;
  last: number;
}

interface PastTrip
  extends
    Pick<Trip, 'day' | 'startedAt' | 'departedAt'>,
    Pick<Route, 'departureTime' | 'weekdayTimes'> {
  taps: Taps[];
}

type StopTimes = RunWatch['pastTaps'][number];

function stopTimesOf(trip: PastTrip): StopTimes {
  const departureTime = departureOn(trip, weekdayOf(trip.day));
  const departure = earliestDeparture({ ...trip, departureTime });
  const times = new Map<string, StopTimes[string]>();
  const start = millisOf(trip.startedAt);
  for (const { type, place, direction, visitId, first, last } of trip.taps) {
    const stop = stopOfTap(type, place, { id: '', stopName: '', direction, visitId });
    if (!stop) continue;
    const earliest = stop === DEPARTURE ? departure : 0;
    const known = times.get(stop);
    times.set(stop, {
      first: known?.first ?? Math.max(first, earliest) - start,
      last: Math.max(known?.last ?? -Infinity, Math.max(last, earliest) - start),
    });
  }
  return Object.fromEntries(times);
}

/** When these routes' latest trips were at each visit. It goes by taps alone, and reads no path. */
export async function loadPastTaps(db: Db, routeIds: readonly string[]): Promise<StopTimes[]> {
  const { rows } = await sql<PastTrip>`
    select day, started_at, departed_at, departure_time, weekday_times,
      (select coalesce(json_agg(it), '[]') from (
        select type, place, direction, case when place = 'stop' then visit_id end as visit_id,
          ${inMillis(sql`min(occurred_at)`)} as first,
          ${inMillis(sql`max(occurred_at)`)} as last
        from standing_event
        where trip_id = trip.id and type in ('boarding', 'alighting', 'arrival')
          and (place = 'academy' or place = 'stop' and visit_id is not null)
        group by 1, 2, 3, 4 order by first) it
      ) as taps
    from trip join route on route.id = route_id
    where trip.id = any(array(
      select past.id from (${withCounterparts(routeIds)}) as wanted, lateral (
        select trip.id from trip_run join trip on trip.id = trip_id
        where trip_run.route_id = wanted.id and ended_at is not null and not void
        order by joined_at desc limit ${TRIPS_TO_LEARN_FROM}) past))
      and (retimed_after is null or day > retimed_after)
    order by ended_at desc limit ${TRIPS_TO_LEARN_FROM}`.execute(db);
  return rows.map(stopTimesOf);
}
