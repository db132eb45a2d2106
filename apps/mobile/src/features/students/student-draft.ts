import { Name } from '@pickup/core/contract/fields';
import type { Guardian, Ride, Student } from '@pickup/core/contract/roster-entities';
import { StudentInput } from '@pickup/core/contract/students';
import { formatMobile, parseMobile } from '@pickup/core/phone';
import * as z from '@pickup/core/shaken/zod';

interface GuardianDraft extends Pick<Guardian, 'name' | 'phone'> {
  /** null leaves a new guardian to the academy's default. */
  mutedTypes: Guardian['mutedTypes'] | null;
  /** Consent belongs to a number, so no edit or merge can pass it to another. */
  consentedNumber: string | null;
  savedAs: Pick<Guardian, 'phone'> | null;
}

export const HANDOVER_RULES = ['none', 'alone', 'named'] as const;
export type HandoverRule = (typeof HANDOVER_RULES)[number];

export function handoverRuleOf({ handoverTo }: Pick<Student, 'handoverTo'>): HandoverRule {
  if (!handoverTo) return 'none';
  return handoverTo.length === 0 ? 'alone' : 'named';
}

interface ReceiverDraft {
  name: string;
  savedAs: { name: string } | null;
}

export const NEW_RECEIVER: ReceiverDraft = { name: '', savedAs: null };

/** A student as their form holds them. */
export interface StudentDraft {
  name: string;
  grade: string;
  note: string;
  handover: HandoverRule;
  receivers: ReceiverDraft[];
  guardians: GuardianDraft[];
  rides: (Ride & {
    savedAs: Pick<Ride, 'routeId' | 'stopName' | 'visitId' | 'direction'> | null;
  })[];
  savedNumbers: string[];
}

export const NEW_GUARDIAN: GuardianDraft = {
  name: '',
  phone: '',
  mutedTypes: null,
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
    return {
      name: '',
      grade: '',
      note: '',
      handover: 'none',
      receivers: [],
      guardians: [NEW_GUARDIAN],
      rides: [],
      savedNumbers: [],
    };
  return {
    name: student.name,
    grade: student.grade,
    note: student.note,
    handover: handoverRuleOf(student),
    receivers: student.handoverTo?.map((name) => ({ name, savedAs: { name } })) ?? [],
    guardians: student.guardians.map(({ name, phone, mutedTypes, linkConsent }) => ({
      name,
      phone: formatMobile(phone),
      mutedTypes,
      consentedNumber: linkConsent ? phone : null,
      savedAs: { phone: formatMobile(phone) },
    })),
    rides: student.rides.map((ride) => ({
      ...ride,
      savedAs: {
        routeId: ride.routeId,
        stopName: ride.stopName,
        visitId: ride.visitId,
        direction: ride.direction,
      },
    })),
    savedNumbers: student.guardians.map(numberOf),
  };
}

function handoverToOf({ handover, receivers }: StudentDraft): string[] | null {
  if (handover === 'none') return null;
  return handover === 'alone' ? [] : receivers.map(({ name }) => name);
}

/** A rule that names nobody would be saved as "may get off alone". */
function checkReceivers({ handover, receivers }: StudentDraft, context: z.RefinementCtx): void {
  if (handover !== 'named') return;
  if (receivers.length === 0) context.addIssue({ code: 'custom', path: ['handover'] });
  for (const [index, { name }] of receivers.entries()) {
    for (const issue of Name.safeParse(name, { reportInput: true }).error?.issues ?? []) {
      context.addIssue({ ...issue, path: ['receivers', index, 'name'] });
    }
  }
}

export const StudentDraft = z
  .custom<StudentDraft>()
  .superRefine(checkReceivers)
  .transform((draft): z.input<typeof StudentInput> => ({
    ...draft,
    handoverTo: handoverToOf(draft),
    guardians: draft.guardians.map((guardian) => ({
      ...guardian,
      mutedTypes: guardian.mutedTypes ?? undefined,
      linkConsent: hasConsent(guardian),
    })),
  }))
  .pipe(StudentInput);
