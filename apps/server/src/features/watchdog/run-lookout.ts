import { RUN_KINDS } from '@pickup/core/contract/alert-kind';
import { GIVEN_UP_AFTER } from '@pickup/core/runs/standing';
import { HOUR, MINUTE, SECOND, seoulDay } from '@pickup/core/seoul-time';
import { sql } from 'kysely';
import type { Db } from '../../db/database.ts';
import type { Services } from '../../services.ts';
import { planStamp } from './plan-stamp.ts';
import { judgeRuns, type RunKey } from './watched-runs.ts';

/** How long after its departure time a run with no trip may still be due an alert. */
const UNSTARTED_WINDOW = GIVEN_UP_AFTER + HOUR;
/** A run that has an alert, or will have, is read this often for what no stamp shows. */
const SECOND_LOOK = 5 * MINUTE;
/** After a restart there are many boards to read, and alerts must not wait for all of them. */
const READING_TIME = 2 * SECOND;

export interface RunGlance extends RunKey {
  academyId: string;
  /** It changes with the run's plan, its trip, its alerts and the academy's alert times. */
  stamp: string;
}

/**
 * Every run that has an alert, has lately ended, or is past a time of its own with no trip, the
 * latest first. That is more than can be due an alert: the rules decide.
 */
async function glanceAtRuns(acrossAcademies: Db, now: Date): Promise<RunGlance[]> {
  const unstartedSince = new Date(now.getTime() - UNSTARTED_WINDOW);
  const days = [...new Set([seoulDay(unstartedSince), seoulDay(now)])];
  const { rows } = await sql<RunGlance>`
    with run as (
      select route_id, day, raised_at as at, concat(id, student_ids, (
        select count(*) from standing_event where student_id = any(student_ids) and day >= alert.day
      )) as stamp
      from alert where cleared_at is null and kind = any(${RUN_KINDS})
      union all
      select trip_run.route_id, day, ended_at, ended_at::text
      from trip join trip_run on trip_id = trip.id
      where ended_at >= ${new Date(now.getTime() - GIVEN_UP_AFTER)}
      union all
      select route.id, planned.day, leaves_at,
        (select count(*)::text from ride where academy_id = route.academy_id and route_id = route.id)
      from route, unnest(${days}::date[]) planned (day), lateral (
        select (day + coalesce(
          (select it ->> 'departureTime' from jsonb_array_elements(weekday_times) it
            where (it -> 'weekday')::int = extract(isodow from day)),
          departure_time,
          (select min(planned_time) from visit where route_id = route.id)
        )::time + interval '1 minute' * coalesce((
          select delay_minutes from run_exception own
          where (own.academy_id, own.day, own.route_id) = (route.academy_id, planned.day, route.id)
        ), 0)) at time zone 'Asia/Seoul' as leaves_at offset 0) departure
      where active and riders_confirmed and deleted_at is null
        and (last_day is null or day <= last_day) and leaves_at between ${unstartedSince} and ${now}
        and (
          select true from trip_run join trip on trip.id = trip_id
          where trip_run.route_id = route.id and joined_at > leaves_at - interval '1 day'
            and trip.day = planned.day and not void
          limit 1) is null
    ), corrected as (
      select route_id, count(*) from withdrawal join event on event.id = event_id
      where withdrawal.created_at >= ${unstartedSince} group by route_id
    )
    select route.academy_id, route_id, day, md5(concat_ws(' ', stamps, ${planStamp(sql`day`)},
      corrected.count, (select times from alert_setting where academy_id = route.academy_id))) as stamp
    from (
      select route_id, day, max(at) as at, string_agg(stamp, ' ' order by stamp) as stamps
      from run group by route_id, day) runs
    join route on route.id = route_id
    left join corrected using (route_id)
    order by at desc`.execute(acrossAcademies);
  return rows;
}

const keyOf = ({ routeId, day }: RunKey): string => `${routeId} ${day}`;

/** Points out the runs whose alerts should change. It reads a board once, and again at its deadline. */
export function runLookout(
  services: Pick<Services, 'database'>,
): (now: Date) => Promise<RunGlance[]> {
  const { acrossAcademies, withAcademy } = services.database;
  const settled = new Map<string, { stamp: string; from: number; until: number }>();

  function isSettled(run: RunGlance, now: number): boolean {
    const known = settled.get(keyOf(run));
    return known?.stamp === run.stamp && known.from <= now && now < known.until;
  }

  async function thoseDue(academyId: string, runs: RunGlance[], now: Date): Promise<RunGlance[]> {
    const verdicts = await withAcademy(academyId, (db) => judgeRuns(db, runs, now));
    const from = now.getTime();
    for (const run of runs) {
      const verdict = verdicts.find(({ subject }) => keyOf(subject) === keyOf(run));
      if (!verdict || verdict.steps.length > 0) continue;
      const until = verdict.dueAt > from ? verdict.dueAt : from + SECOND_LOOK;
      settled.set(keyOf(run), { stamp: run.stamp, from, until });
    }
    return runs.filter((run) => !isSettled(run, from));
  }

  return async (now) => {
    const runs = await glanceAtRuns(acrossAcademies, now);
    const current = new Set(runs.map(keyOf));
    for (const key of settled.keys()) if (!current.has(key)) settled.delete(key);

    const stopAt = performance.now() + READING_TIME;
    const unsettled = runs.filter((run) => !isSettled(run, now.getTime()));
    const due: RunGlance[] = [];
    for (const [academyId, own] of Map.groupBy(unsettled, (run) => run.academyId)) {
      if (performance.now() > stopAt) break;
      // Runs that cannot be read are handed on, so that the sweep tries again and reports it.
      due.push(...(await thoseDue(academyId, own, now).catch(() => own)));
    }
    return due;
  };
}
