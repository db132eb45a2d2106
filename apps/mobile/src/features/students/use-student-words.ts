import type { Guardian, Ride } from '@pickup/core/contract/roster-entities';
import type { NamedRoute } from '@pickup/core/contract/roster-files';
import { listRoutes } from '@pickup/core/contract/routes';
import { formatMobile } from '@pickup/core/phone';
import { formatWeekdays } from '@pickup/core/timetable/weekdays';
import { useAnswer } from '@/api/queries';
import { commonText, useLanguage, useText } from '@/text';
import { studentsText } from './text';

interface StudentWords {
  ride: (ride: Ride) => string;
  contact: (guardian: Omit<Guardian, 'id'>) => string;
  /** Their consent and muted notices; empty if there is nothing to say. */
  wishes: (guardian: Omit<Guardian, 'id'>) => string;
}

const dotted = (...parts: (string | false | undefined)[]): string =>
  parts.filter(Boolean).join(' · ');

export function useStudentWords(unsavedRoutes: readonly NamedRoute[] = []): StudentWords {
  const t = useText(studentsText);
  const common = useText(commonText);
  const language = useLanguage();
  const routes = [...(useAnswer(listRoutes).data ?? []), ...unsavedRoutes];
  return {
    ride: ({ routeId, direction, stopName, weekdays }) =>
      dotted(
        routes.find(({ id }) => id === routeId)?.name,
        direction ? common.direction[direction] : '',
        stopName,
        formatWeekdays(weekdays, language),
      ),
    contact: ({ name, phone }) => `${name} ${formatMobile(phone)}`,
    wishes: ({ linkConsent, mutedTypes }) =>
      dotted(
        linkConsent && t.consented,
        mutedTypes.length > 0 && t.muted(mutedTypes.map((type) => common.event[type]).join(', ')),
      ),
  };
}
