import type { Student } from '@pickup/core/contract/roster-entities';
import { listRoutes } from '@pickup/core/contract/routes';
import { nationalDigits } from '@pickup/core/phone';
import { nameSearch } from '@pickup/core/search';
import { useMemo } from 'react';
import { useAnswer } from '@/api/queries';

/** Finds students by name; failing that, by part of a guardian's phone or of a route's name. */
export function useStudentSearch<Listed extends Student>(
  students: readonly Listed[],
  typed: string,
): Listed[] {
  const routes = useAnswer(listRoutes).data;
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
    const routeIds = nameSearch(routes ?? [])(typed).map(({ id }) => id);
    return students.filter(({ rides }) => rides.some(({ routeId }) => routeIds.includes(routeId)));
  }, [byName, students, routes, typed]);
}
