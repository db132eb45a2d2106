import type { Guardian } from '@pickup/core/contract/roster-entities';
import { formatMobile } from '@pickup/core/phone';
import { commonText, useText } from '@/text';
import { studentsText } from './text';

interface StudentWords {
  contact: (guardian: Omit<Guardian, 'id'>) => string;
  /** Their consent and muted notices; empty if there is nothing to say. */
  wishes: (guardian: Omit<Guardian, 'id'>) => string;
}

const dotted = (...parts: (string | false)[]): string => parts.filter(Boolean).join(' · ');

export function useStudentWords(): StudentWords {
  const t = useText(studentsText);
  const common = useText(commonText);
  return {
    contact: ({ name, phone }) => `${name} ${formatMobile(phone)}`,
    wishes: ({ linkConsent, mutedTypes }) =>
      dotted(
        linkConsent && t.consented,
        mutedTypes.length > 0 && t.muted(mutedTypes.map((type) => common.event[type]).join(', ')),
      ),
  };
}
