import type { RunPlan } from '../contract/plan.ts';
import type { DayException, Ride } from '../contract/roster-entities.ts';
import { weekdayOf } from '../seoul-time.ts';
import { expectationOf, type Expectation, type Schedule } from './plan.ts';

export interface ExpectedRider extends Omit<Expectation, 'attendance' | 'exceptions'> {
  studentId: string;
}

/** Many children's rides and exceptions, the oldest exception first. */
export interface Schedules {
  rides: readonly (Ride & { studentId: string })[];
  exceptions: readonly DayException[];
}

/** Returns the way to list whom a run expects, which asks only about children who might be. */
export function riderLister({ rides, exceptions }: Schedules): (run: RunPlan) => ExpectedRider[] {
  const ridesOf = Map.groupBy(rides, ({ studentId }) => studentId);
  const exceptionsOf = Map.groupBy(exceptions, ({ studentId }) => studentId);
  const ridesOn = Map.groupBy(rides, ({ routeId }) => routeId);
  const exceptionsOn = Map.groupBy(exceptions, ({ routeId }) => routeId);

  const scheduleOf = (studentId: string): Schedule => ({
    rides: ridesOf.get(studentId) ?? [],
    exceptions: exceptionsOf.get(studentId) ?? [],
  });

  function candidatesFor({ route, day }: RunPlan): Set<string> {
    const weekday = weekdayOf(day);
    const usual = ridesOn.get(route.id)?.filter(({ weekdays }) => weekdays.includes(weekday));
    const mentions = [...(usual ?? []), ...(exceptionsOn.get(route.id) ?? [])];
    return new Set(mentions.map(({ studentId }) => studentId));
  }

  return (run) => {
    const riders: ExpectedRider[] = [];
    for (const studentId of candidatesFor(run)) {
      const expectation = expectationOf(scheduleOf(studentId), run);
      if (expectation.attendance !== 'expected') continue;
      const { direction, visitId, stopName, plannedTime, stated } = expectation;
      riders.push({ studentId, direction, visitId, stopName, plannedTime, stated });
    }
    return riders;
  };
}
