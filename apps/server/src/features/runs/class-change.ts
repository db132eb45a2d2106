import { ApiError, found } from '@pickup/core/api-error';
import { changeClass, listClassOptions } from '@pickup/core/contract/class-changes';
import type { DayException } from '@pickup/core/contract/roster-entities';
import type { Class } from '@pickup/core/contract/timetables';
import { seoulDay, type Day } from '@pickup/core/seoul-time';
import { timetableOn } from '@pickup/core/timetable/calendar';
import { ridesOn } from '@pickup/core/timetable/carry/rides';
import { movesToClass, type Move } from '@pickup/core/timetable/class-change';
import { planRun } from '@pickup/core/timetable/plan';
import type { Db } from '../../db/database.ts';
import type { Feature } from '../../http/feature.ts';
import {
  inTimetableOf,
  recordException,
  removeException,
  selectRoutes,
} from '../timetable/index.ts';
import { perform, type Act } from './act.ts';
import { loadChildren } from './load-children.ts';
import { lockChild } from './locks.ts';

interface ClassesOfDay {
  classes: (Class & { rides: Move[] })[];
  absences: DayException[];
}

async function classesOfDay(db: Db, studentId: string, day: Day): Promise<ClassesOfDay> {
  const { calendar, children } = await loadChildren(db, [studentId], day);
  const { rides, exceptions, events } = found(children[0]);
  const timetableId = found(timetableOn(calendar.timetables, day)).id;
  const [routes, classes] = await Promise.all([
    selectRoutes(db).where(inTimetableOf(calendar)).where('deletedAt', 'is', null).execute(),
    db
      .selectFrom('class')
      .selectAll()
      .where('timetableId', '=', timetableId)
      .orderBy('startTime')
      .execute(),
  ]);
  const runs = routes.map((route) => planRun(route, calendar));
  const boardedRouteIds = events
    .filter(
      ({ type, runDay, withdrawnAt }) => type === 'boarding' && runDay === day && !withdrawnAt,
    )
    .map(({ routeId }) => routeId);
  const child = { rides: ridesOn(rides, day), exceptions, boardedRouteIds };
  return {
    classes: classes.map((it) => ({ ...it, rides: movesToClass(child, runs, it.id) })),
    absences: exceptions.filter(({ kind }) => kind === 'absence'),
  };
}

/** Moves both of a child's rides, or neither. Returns the exceptions that now say so. */
export async function moveToClass(
  { db, caller, now }: Act,
  { studentId, day, classId }: { studentId: string; day: Day; classId: string },
): Promise<DayException[]> {
  const today = seoulDay(now);
  await lockChild(db, studentId);
  const { classes, absences } = await classesOfDay(db, studentId, day);
  if (day < today) throw new ApiError('day_passed');
  const moves = classes.find(({ id }) => id === classId)?.rides ?? [];
  if (moves.length === 0) throw new ApiError('no_rides_for_class');
  if (absences.some(({ routeId }) => !routeId || moves.some((it) => it.routeId === routeId))) {
    throw new ApiError('absent_that_day');
  }

  for (const { overrules } of moves) {
    if (overrules) await removeException(db, caller, today, overrules.id);
  }
  const recorded: DayException[] = [];
  for (const move of moves.filter(({ usual }) => !usual)) {
    const draft = {
      kind: 'other_ride' as const,
      studentId,
      fromDay: day,
      toDay: day,
      routeId: move.routeId,
      direction: move.direction,
      visitId: move.visitId,
      stopName: move.stopName,
      insteadOfRouteId: move.insteadOfRouteId,
      carried: false,
      note: move.overrules?.note ?? '',
    };
    recorded.push(await recordException(db, caller, draft, now));
  }
  return recorded;
}

export const serveClassChanges: Feature = (api, services) => {
  api.serve(listClassOptions, async ({ params, query, today, inAcademy }) => {
    const day = query.day || today;
    const { classes } = await inAcademy((db) => classesOfDay(db, params.id, day), 'snapshot');
    return classes.map((it) => ({
      ...it,
      current: it.rides.length > 0 && it.rides.every(({ current }) => current),
    }));
  });

  api.serve(changeClass, (call) =>
    perform(services, call, (act) => moveToClass(act, { ...call.body, studentId: call.params.id })),
  );
};
