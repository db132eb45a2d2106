import type { Student } from '@pickup/core/contract/roster-entities';
import { nationalDigits } from '@pickup/core/phone';
import { nameSearch } from '@pickup/core/search';
import { useMemo } from 'react';
import { useRosterRoutes } from './use-roster-day';

/** Finds students by name; failing that, by part of a guardian's phone, a route or a stop. */
export function useStudentSearch<Listed extends Student>(
  students: readonly Listed[],
  typed: string,
): Listed[] {
  const routes = useRosterRoutes();
  const byName = useMemo(() => nameSearch(students), [students]);

  return useMemo(() => {
    const named = byName(typed);
    if (named.length > 0) return named;
    const digits = typed.replace(/[\s-]/g, '');
    if (/^\d{3,}$/.test(digits)) {
      return students.filter(({ guardians }) =>
        guardians.some(({ phone }) => nationalDigits(phone).includes(digits)),
      );
    }
    const routeIds = nameSearch(routes)(typed).map(({ id }) => id);
    const stops = [...new Set(routes.flatMap((route) => route.stops))].map((name) => ({ name }));
    const stopNames = nameSearch(stops)(typed).map(({ name }) => name);
    return students.filter(({ rides }) =>
      rides.some(
        ({ routeId, stopName }) => routeIds.includes(routeId) || stopNames.includes(stopName),
      ),
    );
  }, [byName, students, routes, typed]);
}
