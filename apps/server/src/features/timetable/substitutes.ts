import { ApiError, found } from '@pickup/core/api-error';
import {
  addSubstitute,
  coverDay,
  listOwnSubstitutions,
  listSubstitutes,
  removeSubstitute,
  uncoverDay,
  type Substitution,
} from '@pickup/core/contract/routes';
import type { Day } from '@pickup/core/seoul-time';
import { planRun } from '@pickup/core/timetable/plan';
import { sql } from 'kysely';
import { requireRoute, withinReach } from '../../access/route-reach.ts';
import type { Db } from '../../db/database.ts';
import { lockRoster } from '../../db/roster-lock.ts';
import type { Api } from '../../http/api.ts';
import { loadCalendar } from './calendar.ts';
import { requireStaff } from './crews.ts';
import {
  inTimetableOf,
  requireCounterpart,
  selectRoutes,
  withCounterparts,
} from './select-routes.ts';
import { timetableIdOn } from './timetables.ts';

async function giveRoutes(
  db: Db,
  routeIds: readonly string[],
  { userId, day }: { userId: string; day: Day },
): Promise<void> {
  await db
    .insertInto('assignment')
    .values(routeIds.map((routeId) => ({ routeId, userId, day })))
    .onConflict((conflict) => conflict.doNothing())
    .execute();
}

async function loadSubstitutions(db: Db, userId: string, today: Day): Promise<Substitution[]> {
  const theirs = sql`assignment where user_id = ${userId} and day > ${today}`;
  const routes = await selectRoutes(db)
    .select(sql<Day[]>`(select json_agg(day) from ${theirs} and route_id = route.id)`.as('days'))
    .where(sql<boolean>`id in (select route_id from ${theirs})`)
    .execute();
  const days = [...new Set(routes.flatMap((route) => route.days))].sort();
  const calendars = await Promise.all(days.map((day) => loadCalendar(db, day)));
  return calendars
    .flatMap((calendar) => routes.map((route) => ({ ...planRun(route, calendar), route })))
    .filter(({ route, day, scheduled }) => scheduled && route.days.includes(day))
    .map(({ route, ...run }) => ({
      ...run,
      routeId: route.id,
      routeName: route.name,
      departureStated: route.departureStated,
    }));
}

export function serveSubstitutes(api: Api): void {
  api.serve(listSubstitutes, ({ today, inAcademy }) =>
    inAcademy((db) =>
      db
        .selectFrom('assignment')
        .innerJoin('appUser', 'appUser.id', 'userId')
        .select(['routeId', 'userId', 'name as userName', 'day'])
        .where('day', '>=', today)
        .$narrowType<{ day: string }>()
        .orderBy('day')
        .orderBy('name')
        .execute(),
    ),
  );

  api.serve(listOwnSubstitutions, ({ caller, today, inAcademy }) =>
    inAcademy((db) => loadSubstitutions(db, caller.id, today)),
  );

  api.serve(addSubstitute, ({ params: { id }, body, caller, today, inAcademy }) =>
    inAcademy(async (db) => {
      await lockRoster(db);
      await requireRoute(db, caller, today, id);
      await requireStaff(db, [body.userId]);
      if (body.day < today) throw new ApiError('day_passed');
      const routeId = await requireCounterpart(db, id, await timetableIdOn(db, body.day));
      await giveRoutes(db, [routeId], body);
    }),
  );

  api.serve(coverDay, ({ body, today, inAcademy }) =>
    inAcademy(async (db) => {
      await lockRoster(db);
      await requireStaff(db, [body.absentId, body.userId]);
      if (body.day < today) throw new ApiError('day_passed');
      const routes = await db
        .selectFrom('route')
        .select('id')
        .where(inTimetableOf(await loadCalendar(db, body.day)))
        .where(withinReach({ id: body.absentId, role: 'chaperone' }, body.day))
        .where('active', '=', true)
        .execute();
      const routeIds = routes.map(({ id }) => id);
      if (routeIds.length === 0) throw new ApiError('nothing_to_cover');
      await giveRoutes(db, routeIds, body);
      return { routeIds };
    }),
  );

  api.serve(removeSubstitute, ({ params: { id, userId, day }, inAcademy }) =>
    inAcademy(async (db) =>
      found(
        await db
          .deleteFrom('assignment')
          .where((row) => row.and({ userId, day }))
          .where(sql<boolean>`route_id in (${withCounterparts([id])})`)
          .returning('day')
          .executeTakeFirst(),
      ),
    ),
  );

  api.serve(uncoverDay, ({ params: { userId, day }, inAcademy }) =>
    inAcademy(async (db) =>
      found(
        await db
          .deleteFrom('assignment')
          .where((row) => row.and({ userId, day }))
          .returning('day')
          .executeTakeFirst(),
      ),
    ),
  );
}
