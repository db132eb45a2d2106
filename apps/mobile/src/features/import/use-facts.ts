import type { Ride } from '@pickup/core/contract/roster-entities';
import type { ImportResult, Particulars } from '@pickup/core/contract/roster-files';
import { byId } from '@pickup/core/roster/routes/records';
import { halfOfName } from '@pickup/core/roster/routes/run-name';
import { formatWeekdays } from '@pickup/core/timetable/weekdays';
import { useStudentWords } from '@/features/students';
import { useLanguage } from '@/text';

/** Gives a function that tells, in words, what one version of a student has and another lacks. */
export function useFacts({
  timetable,
  droppedRoutes,
}: ImportResult): (one: Particulars, other: Particulars | null) => string[] {
  const words = useStudentWords();
  const language = useLanguage();
  const routes = byId([...timetable.routes, ...droppedRoutes]);
  const rideText = ({ routeId, direction, stopName, weekdays }: Ride): string =>
    [
      halfOfName(routes.get(routeId)?.name ?? '', direction),
      stopName,
      formatWeekdays(weekdays, language),
    ]
      .filter(Boolean)
      .join(' · ');
  const factsOf = ({ grade, note, guardians, rides }: Particulars): string[] =>
    [
      grade,
      ...guardians.map((guardian) =>
        [words.contact(guardian), words.wishes(guardian)].filter(Boolean).join(' · '),
      ),
      ...rides.map(rideText),
      note,
    ].filter(Boolean);

  return (one, other) => {
    const shared = other ? factsOf(other) : [];
    return factsOf(one).filter((fact) => !shared.includes(fact));
  };
}
