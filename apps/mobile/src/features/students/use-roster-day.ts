import type { Route } from '@pickup/core/contract/roster-entities';
import { listRoutes } from '@pickup/core/contract/routes';
import { laterOf } from '@pickup/core/timetable/calendar';
import { useAnswer } from '@/api/queries';
import { useDayInView } from '@/ui/use-day-in-view';

const NO_ROUTES: Route[] = [];

/** The day whose rides are shown and edited. It is never a past one. */
export function useRosterDay(): ReturnType<typeof useDayInView> {
  const view = useDayInView();
  return { ...view, day: laterOf(view.today, view.day) };
}

export function useRosterRoutes(): Route[] {
  const { day } = useRosterDay();
  return useAnswer(listRoutes, { query: { day } }).data ?? NO_ROUTES;
}
