import { isRunOver } from '@pickup/core/announcements/run-change';
import type { DayNews, getDayNews } from '@pickup/core/contract/announcements';
import type { ParsedInput } from '@pickup/core/contract/endpoint';
import { seoulDay } from '@pickup/core/seoul-time';
import { routesInReach } from '../../access/route-reach.ts';
import { loadBoards, type Act } from '../runs/index.ts';
import { loadCalendar, loadVehicles, routesOn } from '../timetable/index.ts';

export async function loadDayNews(
  { db, caller, now }: Act,
  query: ParsedInput<typeof getDayNews>['query'],
): Promise<DayNews> {
  const today = seoulDay(now);
  const day = query.day || today;
  const calendar = await loadCalendar(db, day);
  const routes = await routesOn(db, caller, today, calendar);
  const routeIds = routes
    .map(({ id }) => id)
    .filter((id) => !query.changed || calendar.runExceptions.some(({ routeId }) => routeId === id));
  const [boards, inReach, vehicles] = await Promise.all([
    loadBoards(db, routeIds, day, now),
    routesInReach(db, caller, today, routeIds),
    loadVehicles(db),
  ]);
  const runs = boards
    .filter(({ scheduled, cancelled }) => scheduled || cancelled)
    .map((run) => ({
      routeId: run.route.id,
      routeName: run.route.name,
      departureTime: run.departureTime,
      usualVehicleId: run.route.vehicleId,
      vehicleId: run.vehicleId,
      delayMinutes: run.delayMinutes,
      cancelled: run.cancelled,
      over: isRunOver(run),
      mayAnnounce: inReach.some(({ id }) => id === run.route.id),
    }));
  return { day, runs, vehicles };
}
