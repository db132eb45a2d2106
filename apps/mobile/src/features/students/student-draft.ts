import type { Guardian, Ride, Student } from '@pickup/core/contract/roster-entities';
import { StudentInput } from '@pickup/core/contract/students';
import { formatMobile, parseMobile } from '@pickup/core/phone';
import * as z from 'zod';

interface GuardianDraft extends Pick<Guardian, 'name' | 'phone' | 'mutedTypes'> {
  /** Consent belongs to a number, so no edit or merge can pass it to another. */
  consentedNumber: string | null;
  savedAs: Pick<Guardian, 'phone'> | null;
}

/** A student as their form holds them. */
export interface StudentDraft {
  name: string;
  grade: string;
  guardians: GuardianDraft[];
  rides: (Ride & { savedAs: Pick<Ride, 'routeId' | 'stopName'> | null })[];
  savedNumbers: string[];
}

export const NEW_GUARDIAN: GuardianDraft = {
  name: '',
  phone: '',
  mutedTypes: [],
  consentedNumber: null,
  savedAs: null,
};

/** The same however it was typed. */
export const numberOf = ({ phone }: Pick<Guardian, 'phone'>): string => parseMobile(phone) ?? phone;

/** A box that was ticked before any number was typed is about the number to come. */
export const hasConsent = (guardian: Pick<GuardianDraft, 'phone' | 'consentedNumber'>): boolean =>
  guardian.consentedNumber === '' || guardian.consentedNumber === numberOf(guardian);

export function draftOfStudent(student?: Student): StudentDraft {
  if (!student)
    return { name: '', grade: '', guardians: [NEW_GUARDIAN], rides: [], savedNumbers: [] };
  return {
    name: student.name,
    grade: student.grade,
    guardians: student.guardians.map(({ name, phone, mutedTypes, linkConsent }) => ({
      name,
      phone: formatMobile(phone),
      mutedTypes,
      consentedNumber: linkConsent ? phone : null,
      savedAs: { phone: formatMobile(phone) },
    })),
    rides: student.rides.map((ride) => ({
      ...ride,
      savedAs: { routeId: ride.routeId, stopName: ride.stopName },
    })),
    savedNumbers: student.guardians.map(numberOf),
  };
}

export const StudentDraft = z
  .transform((draft: StudentDraft): z.input<typeof StudentInput> => ({
    ...draft,
    guardians: draft.guardians.map((guardian) => ({
      ...guardian,
      linkConsent: hasConsent(guardian),
    })),
  }))
  .pipe(StudentInput);
